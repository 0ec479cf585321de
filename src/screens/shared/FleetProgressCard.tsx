import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card } from '../../components/Card';
import { UsageBar } from '../../components/charts/UsageBar';
import { HStack, VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { formatCount } from '../../lib/format/numbers';
import { useTheme } from '../../theme/theme';

interface FleetProgressCardProps {
  title: string;
  finishedCount: number;
  switchCount: number;
  onCancel: () => void;
}

export function FleetProgressCard({ title, finishedCount, switchCount, onCancel }: FleetProgressCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Card>
      <HStack gap="md">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <VStack
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={switchCount}
          aria-valuenow={finishedCount}
          gap="none"
          flex={1}
        >
          <Text weight="medium">{title}</Text>
          <Text variant="footnote" tone="muted">
            {t('fleet.progress', {
              finishedCount: formatCount(finishedCount),
              switchCount: formatCount(switchCount),
            })}
          </Text>
        </VStack>
        <TextLink variant="body" label={t('common.cancel')} onPress={onCancel} />
      </HStack>
      <UsageBar tone="accent" percent={(100 * finishedCount) / switchCount} />
    </Card>
  );
}
