import { View } from 'react-native';
import { darkColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const MARKER_SIZE = 14;

export interface Zone {
  endValue: number;
  tone: 'success' | 'warning' | 'danger';
}

interface ZoneBarProps {
  value: number;
  startValue: number;
  /** In ascending order. Each begins where the previous one ends. */
  zones: readonly Zone[];
}

/** Marks a value on a scale of thresholds. Decorative: the text beside it must give the figures. */
export function ZoneBar({ value, startValue, zones }: ZoneBarProps) {
  const styles = useStyles();
  const totalSpan = Math.max(...zones.map(({ endValue }) => endValue)) - startValue;
  const markerFraction = Math.min(1, Math.max(0, (value - startValue) / totalSpan));
  return (
    <View aria-hidden style={styles.track}>
      {zones.map(({ endValue, tone }, index) => {
        const flexGrow = Math.max(0, endValue - (zones[index - 1]?.endValue ?? startValue));
        // The light theme's status colours are tuned for text, and are hard to tell apart as thin fills.
        return <View key={index} style={[styles.zone, { flexGrow, backgroundColor: darkColors[tone] }]} />;
      })}
      <View style={[styles.marker, { left: `${markerFraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: MARKER_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
  zone: { height: 5, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
