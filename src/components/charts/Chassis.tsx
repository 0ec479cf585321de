import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PanelPort, PanelUnit, PortGroup } from '../../lib/model/frontPanel';
import { countColumns, wrapPortGroups } from '../../lib/model/frontPanelRows';
import { darkColors, fixedColors } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../theme/metrics';
import { Text } from '../Text';
import type { PortSize } from './PortFace';

/** At 320 pt, 14 compact columns still hold two digits and 6 full columns are still 44 pt wide. */
const LAYOUTS = {
  compact: { groupColumnCount: 12, rowColumnCount: 14, maxColumnWidth: 26 },
  full: { groupColumnCount: 6, rowColumnCount: 6, maxColumnWidth: 64 },
};

/** The space between two groups, in columns. */
const GROUP_GAP = 0.25;

interface ChassisProps {
  unit: PanelUnit;
  size: PortSize;
  hasTitle: boolean;
  renderPort: (port: PanelPort) => ReactNode;
}

export function Chassis({ unit, size, hasTitle, renderPort }: ChassisProps) {
  const { t } = useTranslation();
  const rows = wrapPortGroups(unit.groups, LAYOUTS[size]);
  const widthInColumns = Math.max(...rows.map((row) => countColumns(row) + (row.length - 1) * GROUP_GAP));
  const getPercentWidth = (columnCount: number) => `${(100 * columnCount) / widthInColumns}%` as const;
  return (
    <View style={styles.chassis}>
      <View
        style={[
          styles.faceplate,
          size === 'full' && styles.fullFaceplate,
          { maxWidth: widthInColumns * LAYOUTS[size].maxColumnWidth },
        ]}
      >
        {hasTitle && (
          <Text variant="caption" weight="medium" style={styles.label}>
            {t(`components.portMap.${unit.kind}`, { number: unit.number })}
          </Text>
        )}
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map((group, groupIndex) => (
              <View
                key={groupIndex}
                style={{
                  width: getPercentWidth(group.columns.length),
                  marginLeft: getPercentWidth(groupIndex > 0 ? GROUP_GAP : 0),
                }}
              >
                <PortColumns group={group} size={size} renderPort={renderPort} />
              </View>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

function PortColumns({
  group,
  size,
  renderPort,
}: { group: PortGroup } & Pick<ChassisProps, 'size' | 'renderPort'>) {
  return (
    <>
      {size === 'full' && group.label !== null && (
        <Text variant="caption" numberOfLines={1} allowFontScaling={false} style={styles.label}>
          {group.label}
        </Text>
      )}
      <View style={styles.row}>
        {group.columns.map((column, columnIndex) => (
          <View key={columnIndex} style={styles.column}>
            {column.map((port, portIndex) => (
              <View key={portIndex} style={size === 'full' ? styles.fullCell : styles.compactCell}>
                {port && renderPort(port)}
              </View>
            ))}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chassis: {
    padding: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: darkColors.border,
    backgroundColor: fixedColors.chassis,
  },
  faceplate: { width: '100%', alignSelf: 'center', gap: spacing.xs },
  fullFaceplate: { gap: spacing.sm },
  label: { paddingHorizontal: 2, color: darkColors.textMuted },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1 },
  compactCell: { height: 20, padding: 1.5 },
  fullCell: { height: MIN_TOUCH_SIZE + 2 },
});
