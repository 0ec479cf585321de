import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { radii } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';

export type SelectionRole = 'radio' | 'checkbox';

interface SelectionIndicatorProps {
  selectionRole: SelectionRole;
  isSelected: boolean;
}

export function SelectionIndicator({ selectionRole, isSelected }: SelectionIndicatorProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.indicator, styles[selectionRole], isSelected && styles.selected]}>
      {isSelected && <Check color={colors.onAccent} size={14} strokeWidth={3} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 6 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
