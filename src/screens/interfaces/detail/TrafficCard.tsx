import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { AreaChart } from '../../../components/charts/AreaChart';
import { HStack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatBitRate } from '../../../lib/format/numbers';
import { formatDuration } from '../../../lib/format/time';
import type { InterfaceActivity } from '../../../lib/model/interfaceActivity';
import { computeSpanSeconds } from '../../../lib/model/overviewHistory';

const DIRECTIONS = [
  { direction: 'in', rateName: 'inBitsPerSecond', tone: 'accent' },
  { direction: 'out', rateName: 'outBitsPerSecond', tone: 'success' },
] as const;

interface TrafficCardProps {
  activities: readonly InterfaceActivity[];
  /** The latest rate is an average, which stays above zero for a while after the link goes down. */
  isLinkUp: boolean;
}

export function TrafficCard({ activities, isLinkUp }: TrafficCardProps) {
  const { t } = useTranslation();
  const spanSeconds = computeSpanSeconds(activities);
  const series = DIRECTIONS.map(({ direction, rateName, tone }) => ({
    direction,
    tone,
    values: activities.map((activity) =>
      !isLinkUp && activity === activities.at(-1) ? 0 : activity[rateName],
    ),
  }));
  return (
    <Card gap="sm">
      <HStack align="flex-start">
        <HStack flex={1} canWrap>
          {series.map(({ direction, tone, values }) => (
            <View key={direction} accessible style={styles.rate}>
              <Text variant="footnote" tone={tone}>
                {t(`portDetail.traffic.${direction}`)}
              </Text>
              <Text variant="title">{formatBitRate(values.at(-1) ?? null)}</Text>
            </View>
          ))}
        </HStack>
        {spanSeconds > 0 && (
          <Text variant="footnote" tone="muted">
            {formatDuration(spanSeconds)}
          </Text>
        )}
      </HStack>
      <AreaChart label={t('portDetail.traffic.chart')} series={series} height={64} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Equal columns, so that the second rate does not move when the first one changes.
  rate: { minWidth: '48%' },
});
