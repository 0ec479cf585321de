import { openSettings } from 'expo-linking';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Callout } from '../../components/Callout';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { getFailedStage } from '../../lib/connection/getFailedStage';
import { describeError } from '../../lib/format/describeError';
import { hasErrorKind } from '../../lib/model/switchError';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ApiCommands } from './ApiCommands';
import { ConnectFrame, type ConnectStepProps } from './ConnectFrame';

export function ConnectFailure({ profile, error, onRetry, onCancel }: ConnectStepProps & { error: unknown }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, detail } = describeError(error);
  const isApiMissing = hasErrorKind(error, 'apiUnavailable', 'connectionRefused');
  const failedStage = getFailedStage(error);
  const isLocalNetworkDenied = hasErrorKind(error, 'localNetworkDenied');

  // iOS fails the first request while it asks for access. The app is active again after that prompt, or Settings.
  useEffect(() => {
    if (!isLocalNetworkDenied) return;
    const subscription = AppState.addEventListener(
      'change',
      (appState) => appState === 'active' && onRetry(),
    );
    return () => subscription.remove();
  }, [isLocalNetworkDenied, onRetry]);

  return (
    <ConnectFrame
      profile={profile}
      onCancel={onCancel}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('switches.editor.editTitle')}
            onPress={() => navigation.replace('ProfileEditor', { profileId: profile.id })}
          />
          <Button label={t('common.retry')} onPress={onRetry} />
        </ButtonRow>
      }
    >
      <Callout
        isProminent
        tone="danger"
        icon={Unplug}
        title={isApiMissing ? t('errors.apiUnavailable.title') : title}
        detail={detail}
      />
      {isLocalNetworkDenied && (
        <Button variant="secondary" label={t('connect.openSettings')} onPress={() => void openSettings()} />
      )}
      <RowGroup>
        {failedStage && (
          <KeyValueRow label={t('connect.failedStage')} value={t(`connect.stages.${failedStage}`)} />
        )}
        <KeyValueRow label={t('switches.editor.apiType')} value={t(`switches.apiTypes.${profile.apiType}`)} />
        <KeyValueRow
          label={t('switches.editor.trustMode')}
          value={t(`switches.trustModes.${profile.trustMode}.label`)}
        />
        {profile.vrfNote !== '' && (
          <KeyValueRow label={t('switches.editor.vrfNote')} value={profile.vrfNote} />
        )}
      </RowGroup>
      {isApiMissing && <ApiCommands apiType={profile.apiType} />}
      <RowGroup>
        <ListRow
          title={t('connect.changeHistory')}
          subtitle={t('connect.changeHistoryDetail')}
          hasChevron
          onPress={() => navigation.navigate('ChangeHistory', { profileId: profile.id })}
        />
      </RowGroup>
    </ConnectFrame>
  );
}
