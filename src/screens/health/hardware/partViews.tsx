import type { LucideIcon } from 'lucide-react-native';
import CircuitBoard from 'lucide-react-native/icons/circuit-board';
import Fan from 'lucide-react-native/icons/fan';
import Server from 'lucide-react-native/icons/server';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { HStack, VStack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/metrics';
import { IconBadge } from '../IconBadge';
import { type HardwarePart, type PartKind, STATUS_TONES } from './hardwareParts';
import { PartMeter } from './PartMeter';

const PART_ICONS: Partial<Record<PartKind, LucideIcon>> = {
  powerSupplies: Zap,
  fans: Fan,
  stackMembers: Server,
  modules: CircuitBoard,
};

interface PartViewProps {
  part: HardwarePart;
  onPress: () => void;
}

function PartBadge({ part: { kind, status } }: { part: HardwarePart }) {
  const icon = PART_ICONS[kind];
  return icon && <IconBadge icon={icon} tone={status ? STATUS_TONES[status] : 'accent'} />;
}

export function PartStatusPill({ status }: Required<Pick<HardwarePart, 'status'>>) {
  const { t } = useTranslation();
  return <Pill label={t(`hardware.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function PartTile({ part, onPress }: PartViewProps) {
  const { t } = useTranslation();
  const { name, status = 'unknown', summary } = part;
  return (
    <Card gap="sm" style={styles.tile} onPress={onPress}>
      <HStack>
        <PartBadge part={part} />
        <VStack gap="none" flex={1}>
          <Text variant="footnote" weight="medium" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="footnote" tone={STATUS_TONES[status]}>
            {t(`hardware.statuses.${status}`)}
          </Text>
        </VStack>
      </HStack>
      <PartMeter part={part} />
      {summary ? (
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
      ) : null}
    </Card>
  );
}

export function SensorRow({ part, onPress }: PartViewProps) {
  const { name, status, reading, summary } = part;
  return (
    <Card gap="xs" style={styles.sensorRow} onPress={onPress}>
      <HStack>
        <Text weight="medium" style={styles.sensorName}>
          {name}
        </Text>
        {status && status !== 'ok' && <PartStatusPill status={status} />}
        <Text weight="semibold">{reading}</Text>
      </HStack>
      <PartMeter part={part} />
      <Text variant="caption" tone="muted">
        {summary}
      </Text>
    </Card>
  );
}

export function PartRow({ part, onPress }: PartViewProps) {
  const { kind, name, status, reading, summary } = part;
  return (
    <ListRow
      leading={<PartBadge part={part} />}
      title={name}
      isTitleMono={kind === 'processes'}
      subtitle={summary}
      trailing={reading ? <Text isMono>{reading}</Text> : status && <PartStatusPill status={status} />}
      onPress={onPress}
    >
      {part.loadPercent !== undefined && (
        <View style={styles.rowMeter}>
          <PartMeter part={part} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.md },
  sensorRow: { borderRadius: 0, paddingVertical: spacing.md },
  rowMeter: { paddingTop: spacing.xs },
  sensorName: { flex: 1 },
});
