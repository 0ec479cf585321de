import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChartValues } from '../../../components/charts/chartPaths';
import { Sparkline } from '../../../components/charts/Sparkline';
import { Footnote } from '../../../components/Footnote';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useCopyText } from '../../../components/useCopyText';
import { formatCount } from '../../../lib/format/numbers';
import type { InterfaceActivity } from '../../../lib/model/interfaceActivity';
import type { InterfaceCounters } from '../../../lib/model/interfaces';

const ERROR_COUNTERS = [
  { labelKey: 'input', counterName: 'inErrors', deltaName: 'inErrorDelta' },
  { labelKey: 'crc', counterName: 'crcErrors', deltaName: 'crcErrorDelta' },
  { labelKey: 'output', counterName: 'outErrors', deltaName: 'outErrorDelta' },
] as const;

interface ErrorCountersProps {
  counters: InterfaceCounters;
  activities: readonly InterfaceActivity[];
}

/** Omits the counters that the switch does not keep for this interface. */
export function ErrorCounters({ counters, activities }: ErrorCountersProps) {
  const { t } = useTranslation();
  const { inDiscards, outDiscards } = counters;
  const reportedCounters = ERROR_COUNTERS.filter(({ counterName }) => counters[counterName] !== null);
  return (
    <>
      {activities.at(-1)?.wereCountersReset && (
        <Footnote icon={RotateCcw} text={t('portDetail.errors.countersReset')} />
      )}
      <RowGroup>
        {reportedCounters.map(({ labelKey, counterName, deltaName }) => (
          <CounterRow
            key={counterName}
            label={t(`portDetail.errors.${labelKey}`)}
            totals={t('portDetail.errors.total', { total: formatCount(counters[counterName]) })}
            deltas={activities.map((activity) => activity[deltaName])}
          />
        ))}
        {(inDiscards !== null || outDiscards !== null) && (
          <CounterRow
            label={t('portDetail.errors.discards')}
            totals={t('portDetail.errors.discardTotals', {
              inTotal: formatCount(inDiscards),
              outTotal: formatCount(outDiscards),
            })}
            deltas={activities.map(({ discardDelta }) => discardDelta)}
          />
        )}
      </RowGroup>
    </>
  );
}

function CounterRow({ label, totals, deltas }: { label: string; totals: string; deltas: ChartValues }) {
  const copyText = useCopyText();
  const latestDelta = deltas.at(-1) ?? null;
  const isFirstReading = deltas.length < 2;
  if (isFirstReading) return <KeyValueRow label={label} value={totals} />;
  return (
    <ListRow
      title={label}
      subtitle={totals}
      onLongPress={() => void copyText(totals)}
      trailing={
        <>
          <Sparkline values={deltas} width={72} tone={deltas.some(Boolean) ? 'warning' : 'muted'} />
          <Text
            isMono
            weight="semibold"
            align="right"
            tone={latestDelta ? 'warning' : 'default'}
            style={styles.delta}
          >
            {latestDelta ? `+${formatCount(latestDelta)}` : formatCount(latestDelta)}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  delta: { minWidth: 44 },
});
