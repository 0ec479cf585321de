import CircleX from 'lucide-react-native/icons/circle-x';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChartValues } from '../../components/charts/chartPaths';
import { Sparkline } from '../../components/charts/Sparkline';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatBitRate, formatCompactCount, formatSpeed } from '../../lib/format/numbers';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import type { InterfaceRow, InterfaceSortOrder, PortCondition } from '../../lib/ports/interfaceRows';
import type { Tone } from '../../theme/theme';

const CONDITION_TONES: Record<PortCondition, Tone> = {
  up: 'success',
  down: 'muted',
  disabled: 'muted',
  risingErrors: 'warning',
  halfDuplex: 'warning',
  heldDown: 'warning',
  errDisabled: 'danger',
};

interface InterfaceListRowProps {
  row: InterfaceRow;
  /** The row shows the figure by which the list is sorted. */
  sortOrder: InterfaceSortOrder;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (interfaceName: string) => void;
  onLongPress?: (interfaceName: string) => void;
}

export function InterfaceListRow({
  row,
  sortOrder,
  isSelected,
  onPress,
  onLongPress,
}: InterfaceListRowProps) {
  const { t } = useTranslation();
  const { name, description, status, statusReason, speedMbps, condition, switchport } = row;
  const isSelecting = isSelected !== undefined;
  const isSortedByRate = sortOrder === 'traffic' || sortOrder === 'broadcasts';
  const hasFigure = condition === 'up' || (status === 'up' && isSortedByRate);

  function describeVlans(): string | null {
    if (switchport?.mode === 'trunk') return t('interfaces.trunk');
    return switchport?.accessVlanId ? t('interfaces.vlan', { vlanId: switchport.accessVlanId }) : null;
  }

  const subtitle =
    condition === 'errDisabled' || condition === 'heldDown'
      ? joinDetails(description, statusReason)
      : joinDetails(
          description,
          describeVlans(),
          status === 'up' && speedMbps !== null && formatSpeed(speedMbps),
        );

  return (
    <ListRow
      icon={EthernetPort}
      iconTone={CONDITION_TONES[condition]}
      title={abbreviateInterfaceName(name)}
      isTitleMono
      subtitle={subtitle}
      numberOfLines={1}
      trailing={
        hasFigure ? (
          <RowFigure row={row} sortOrder={sortOrder} isCompact={isSelecting} />
        ) : (
          <ConditionPill row={row} />
        )
      }
      selectionRole={isSelecting ? 'checkbox' : undefined}
      isSelected={isSelected}
      onPress={() => onPress(name)}
      onLongPress={onLongPress && (() => onLongPress(name))}
    />
  );
}

function RowFigure({
  row,
  sortOrder,
  isCompact,
}: Pick<InterfaceListRowProps, 'row' | 'sortOrder'> & { isCompact: boolean }) {
  const { t } = useTranslation();
  const hasSparkline = !useIsNarrowLayout() && !isCompact;

  function getFigure(): { text: string; history?: ChartValues } {
    if (sortOrder === 'errors') {
      const count = Number(row.totalErrorCount);
      return { text: t('interfaces.totalErrors', { count, errorCount: formatCompactCount(count) }) };
    }
    if (sortOrder === 'broadcasts') {
      const packetCount = formatCompactCount(row.broadcastRates.at(-1) ?? null);
      return { text: t('interfaces.packetRate', { packetCount }), history: row.broadcastRates };
    }
    return { text: formatBitRate(row.bitRates.at(-1) ?? null), history: row.bitRates };
  }

  const { text, history } = getFigure();
  return (
    <>
      {history && hasSparkline && <Sparkline values={history} width={44} />}
      <Text variant="footnote" isMono align="right" style={styles.figure}>
        {text}
      </Text>
    </>
  );
}

function ConditionPill({ row }: { row: InterfaceRow }) {
  const { t } = useTranslation();
  const { condition, statusReason, newErrorCount, areNewErrorsCrc } = row;
  switch (condition) {
    case 'errDisabled':
      return <Pill tone="danger" icon={CircleX} label={t('dashboard.portHealth.errDisabled')} />;
    case 'risingErrors': {
      const errorCount = formatCompactCount(newErrorCount);
      const label = areNewErrorsCrc
        ? t('interfaces.newCrcErrors', { errorCount })
        : t('interfaces.newErrors', { count: newErrorCount, errorCount });
      return <Pill tone="warning" icon={TriangleAlert} label={label} />;
    }
    case 'halfDuplex':
      return <Pill tone="warning" icon={TriangleAlert} label={t('interfaces.halfDuplex')} />;
    case 'heldDown':
      return <Pill tone="warning" icon={TriangleAlert} label={t('common.down')} />;
    default:
      return <Pill label={statusReason ?? t(`dashboard.portHealth.${condition}`)} />;
  }
}

const styles = StyleSheet.create({
  // Nine monospaced characters, so that the sparklines form a column.
  figure: { minWidth: 71 },
});
