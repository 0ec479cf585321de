import { View } from 'react-native';
import { darkColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/theme';
import type { PortTone } from './portAppearance';

const MAX_PORTS_PER_ROW = 56;
const MIN_SLOT_COUNT = 40;

interface PortStripProps {
  /** One per physical port, in order. */
  tones: readonly PortTone[];
  /** The accessibility label, such as `38 of 52 ports up`. */
  label: string;
}

/** A row of link lights. A port with a problem is taller, so that colour is not its only mark. */
export function PortStrip({ tones, label }: PortStripProps) {
  const styles = useStyles();
  const rowCount = Math.ceil(tones.length / MAX_PORTS_PER_ROW);
  const portsPerRow = Math.ceil(tones.length / rowCount);
  const slotCount = Math.max(MIN_SLOT_COUNT, portsPerRow);
  const rows = Array.from({ length: rowCount }, (_, index) =>
    tones.slice(index * portsPerRow, (index + 1) * portsPerRow),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.strip}>
      {rows.map((rowTones, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { width: `${(100 * rowTones.length) / slotCount}%` }]}>
          {rowTones.map((tone, index) => (
            <View key={index} style={[styles.light, styles[tone]]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { gap: 1 },
  row: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 2 },
  light: { flex: 1, height: 7, borderRadius: 2 },
  success: { backgroundColor: colors.success },
  accent: { backgroundColor: colors.accent },
  warning: { height: 12, backgroundColor: darkColors.warning },
  danger: { height: 12, backgroundColor: colors.danger },
  muted: { backgroundColor: colors.border },
  disabled: { backgroundColor: colors.surfaceRaised },
}));
