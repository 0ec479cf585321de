import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { AreaChart } from '../../../components/charts/AreaChart';
import { type ChartValues, getMaxValue } from '../../../components/charts/chartPaths';
import { Gauge } from '../../../components/charts/Gauge';
import { ErrorState } from '../../../components/ErrorState';
import { Section } from '../../../components/Section';
import { HStack, VStack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TileGrid } from '../../../components/TileGrid';
import { useRefreshSwitch } from '../../../hooks/useRefreshSwitch';
import { formatBytes, formatPercent } from '../../../lib/format/numbers';
import { formatDuration } from '../../../lib/format/time';
import {
  computeSpanSeconds,
  HIGH_USAGE_PERCENT,
  type OverviewWithHistory,
} from '../../../lib/model/overviewHistory';

/** The top of a chart, relative to its peak. A fixed 100% would flatten the changes of an idle switch. */
const SCALE_FACTOR = 1.5;

export function UsageSection({
  overview: { resources, resourceSamples },
}: {
  overview: OverviewWithHistory;
}) {
  const { t } = useTranslation();
  const refreshSwitch = useRefreshSwitch();
  const spanSeconds = computeSpanSeconds(resourceSamples);
  const cpuPercents = resourceSamples.map(({ cpuPercent }) => cpuPercent);
  const peakPercent = cpuPercents.some((percent) => percent !== null) ? getMaxValue(cpuPercents) : null;
  return (
    <Section
      footnote={resourceSamples.length < 2 && !resources.error ? t('components.chart.collecting') : undefined}
      title={
        spanSeconds >= 1 && !resources.error
          ? t('hardware.usageHistory', { duration: formatDuration(spanSeconds) })
          : t('hardware.usage')
      }
    >
      {resources.error ? (
        <ErrorState error={resources.error} isCompact onRetry={refreshSwitch} />
      ) : (
        <TileGrid columnCount={2}>
          <UsageCard
            label={t('dashboard.cpu')}
            percents={cpuPercents}
            detail={t('hardware.peak', { percent: formatPercent(peakPercent) })}
          />
          <UsageCard
            label={t('dashboard.memory')}
            percents={resourceSamples.map(({ memoryPercent }) => memoryPercent)}
            detail={t('hardware.usedOfTotal', {
              used: formatBytes(resources.data.memoryUsedBytes),
              total: formatBytes(resources.data.memoryTotalBytes),
            })}
          />
        </TileGrid>
      )}
    </Section>
  );
}

function UsageCard({ label, percents, detail }: { label: string; percents: ChartValues; detail: string }) {
  const { t } = useTranslation();
  const percent = percents.at(-1) ?? null;
  const tone = percent !== null && percent >= HIGH_USAGE_PERCENT ? 'warning' : 'accent';
  return (
    <Card gap="sm" style={styles.card}>
      <HStack>
        <VStack accessible gap="none" flex={1}>
          <Text variant="footnote" tone="muted">
            {label}
          </Text>
          <Text variant="title">{formatPercent(percent)}</Text>
        </VStack>
        <Gauge percent={percent} tone={tone} size={40} />
      </HStack>
      {percents.length > 1 && (
        <AreaChart
          label={t('hardware.usageChart', { resource: label })}
          series={[{ values: percents, tone }]}
          maxValue={Math.min(100, getMaxValue(percents) * SCALE_FACTOR)}
          height={60}
        />
      )}
      <Text variant="caption" tone="muted">
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
});
