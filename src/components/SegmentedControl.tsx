import { View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import type { Option, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_INSET = 3;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label?: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const isOptionDisabled = isDisabled || option.isDisabled;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={isOptionDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, isOptionDisabled && styles.disabled]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="footnote" weight="medium" tone={isSelected ? 'default' : 'muted'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: isDark ? colors.surface : colors.surfaceRaised,
  },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, padding: TRACK_INSET },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.input - TRACK_INSET,
  },
  selected: { backgroundColor: isDark ? colors.border : colors.surface, boxShadow: '0 1px 3px #00000026' },
  disabled: { opacity: 0.5 },
}));
