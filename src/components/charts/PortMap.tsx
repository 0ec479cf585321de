import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildFrontPanel, type PanelPort, type PanelUnit } from '../../lib/model/frontPanel';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import Check from 'lucide-react-native/icons/check';
import { darkColors, fixedColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { VStack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Chassis } from './Chassis';
import type { MappedPort, PortAppearance } from './portAppearance';
import { PortFace } from './PortFace';

/** A large stack would otherwise push the rest of the screen out of view. */
const MAX_COMPACT_UNIT_COUNT = 3;

interface CompactPortMapProps {
  size?: 'compact';
  ports: readonly MappedPort[];
  /** The accessibility label of the whole map. */
  label?: string;
  /** Lights only this port, and shows only its faceplate. */
  highlightedPortName?: string;
  /** Makes the map one touch target. */
  onPress?: () => void;
}

interface FullPortMapProps {
  size: 'full';
  ports: readonly MappedPort[];
  /** When set, the ports are checkboxes. */
  selectedPortNames?: readonly string[];
  onPortPress: (portName: string) => void;
  onPortLongPress?: (portName: string) => void;
}

/** Draws the physical interfaces among `ports` as on the chassis. */
export function PortMap(props: CompactPortMapProps | FullPortMapProps) {
  const units = buildFrontPanel(props.ports.map(({ name }) => name));
  const portsByName = new Map(props.ports.map((port) => [port.name, port]));
  if (units.length === 0) return null;
  return props.size === 'full' ? (
    <FullPortMap {...props} units={units} portsByName={portsByName} />
  ) : (
    <CompactPortMap {...props} units={units} portsByName={portsByName} />
  );
}

interface PanelProps {
  units: PanelUnit[];
  portsByName: Map<string, MappedPort>;
}

function hasPort({ groups }: PanelUnit, portName: string): boolean {
  return groups.some(({ columns }) => columns.flat().some((port) => port?.name === portName));
}

function CompactPortMap({
  units,
  portsByName,
  label,
  highlightedPortName,
  onPress,
}: CompactPortMapProps & PanelProps) {
  const { t } = useTranslation();
  const mapLabel = label ?? t('components.portMap.label');
  const relevantUnits = highlightedPortName
    ? units.filter((unit) => hasPort(unit, highlightedPortName))
    : units;
  const hiddenUnitCount = relevantUnits.length - MAX_COMPACT_UNIT_COUNT;

  function getAppearance(portName: string): PortAppearance {
    if (highlightedPortName) return { tone: portName === highlightedPortName ? 'success' : 'muted' };
    return portsByName.get(portName) ?? {};
  }

  return (
    <Touchable aria-label={mapLabel} onPress={onPress}>
      <VStack gap="sm" {...(!onPress && { accessible: true, role: 'img', 'aria-label': mapLabel })}>
        {relevantUnits.slice(0, MAX_COMPACT_UNIT_COUNT).map((unit) => (
          <Chassis
            key={unit.kind + unit.number}
            unit={unit}
            size="compact"
            hasTitle={units.length > 1}
            renderPort={({ name, number }) => (
              <PortFace size="compact" number={number} appearance={getAppearance(name)} />
            )}
          />
        ))}
        {hiddenUnitCount > 0 && (
          <Text variant="footnote" tone="muted" align="center">
            {t('components.portMap.moreUnits', { count: hiddenUnitCount })}
          </Text>
        )}
      </VStack>
    </Touchable>
  );
}

function FullPortMap({
  units,
  portsByName,
  selectedPortNames,
  onPortPress,
  onPortLongPress,
}: FullPortMapProps & PanelProps) {
  function renderPort({ name, number }: PanelPort) {
    const port = portsByName.get(name);
    if (!port) return null;
    const isSelected = selectedPortNames?.includes(name);
    return (
      <Touchable
        role={selectedPortNames ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={`${abbreviateInterfaceName(name)}, ${port.label}`}
        onPress={() => onPortPress(name)}
        onLongPress={onPortLongPress && (() => onPortLongPress(name))}
        style={[styles.port, isSelected && styles.selectedPort]}
      >
        <PortFace size="full" number={number} appearance={port} />
        {isSelected && (
          <View style={styles.checkBadge}>
            <Check color={fixedColors.chassis} size={10} strokeWidth={4} />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <VStack>
      {units.map((unit) => (
        <Chassis
          key={unit.kind + unit.number}
          unit={unit}
          size="full"
          hasTitle={units.length > 1}
          renderPort={renderPort}
        />
      ))}
    </VStack>
  );
}

const styles = StyleSheet.create({
  port: { padding: 1, borderRadius: 10, borderWidth: 2, borderColor: 'transparent' },
  selectedPort: { borderColor: darkColors.text },
  checkBadge: {
    position: 'absolute',
    top: -2,
    right: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: darkColors.text,
  },
});
