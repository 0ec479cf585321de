import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { ChassisIllustration } from '../../components/charts/ChassisIllustration';
import { EmptyState } from '../../components/EmptyState';
import { useTheme } from '../../theme/theme';
import { ConnectFrame, type ConnectStepProps } from './ConnectFrame';

export function ConnectProgress({ profile, onCancel }: ConnectStepProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ConnectFrame
      profile={profile}
      onCancel={onCancel}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <EmptyState
        illustration={<ChassisIllustration />}
        title={t('connect.connecting')}
        detail={t('connect.connectingDetail')}
      >
        <ActivityIndicator color={colors.accent} aria-label={t('common.loading')} />
      </EmptyState>
    </ConnectFrame>
  );
}
