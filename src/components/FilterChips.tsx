import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { formatCount } from '../lib/format/numbers';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/theme';
import type { OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Left visible before a chip that is scrolled into view. */
const PREVIOUS_CHIPS_WIDTH = 120;

interface FilterChipsProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

/** Extends into the screen margin, so that the chips scroll from edge to edge. */
export function FilterChips<Value extends OptionValue>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>) {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<Value, number>());

  function selectChip(chipValue: Value): void {
    const chipOffset = chipOffsetsRef.current.get(chipValue) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, chipOffset - PREVIOUS_CHIPS_WIDTH) });
    onChange(chipValue);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectChip(option.value)}
            onLayout={({ nativeEvent }) => chipOffsetsRef.current.set(option.value, nativeEvent.layout.x)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="footnote"
                weight="medium"
                align="center"
                style={isSelected && styles.selectedLabel}
              >
                {option.count === undefined ? option.label : `${option.label} ${formatCount(option.count)}`}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -6 },
  content: { gap: 6, paddingHorizontal: SCREEN_MARGIN },
  target: { minWidth: MIN_TOUCH_SIZE, paddingVertical: 6 },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
  selectedLabel: { color: colors.background },
}));
