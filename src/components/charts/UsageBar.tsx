import { View } from 'react-native';
import { radii } from '../../theme/metrics';
import { createThemedStyles, useTheme } from '../../theme/theme';

interface UsageBarProps {
  /** 0 to 100. */
  percent: number;
  tone: 'accent' | 'warning' | 'danger';
}

/** Hidden from screen readers, so the text beside it must give the figure. */
export function UsageBar({ percent, tone }: UsageBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[tone] }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.border },
}));
