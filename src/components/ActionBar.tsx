import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { type Action, type ButtonVariant, getButtonColors } from './Button';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_BUTTON_WIDTH = 52;
const MAX_FONT_SCALE = 1.5;

/** Up to five ActionBarButtons of equal width. With enlarged text, they wrap to a second row. */
export function ActionBar({ children }: { children: ReactNode }) {
  return (
    <HStack gap="xs" align="stretch" canWrap>
      {children}
    </HStack>
  );
}

interface ActionBarButtonProps extends Action {
  icon: LucideIcon;
  /** Shown in place of a long `label`, which screen readers still announce. */
  shortLabel?: string;
  variant?: ButtonVariant;
  /** Set on a button that shows and hides further actions. */
  isExpanded?: boolean;
}

export function ActionBarButton({
  label,
  shortLabel = label,
  icon,
  onPress,
  variant = 'secondary',
  isDisabled = false,
  isExpanded,
}: ActionBarButtonProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_BUTTON_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const { backgroundColor, color } = getButtonColors(colors, variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor, flexBasis }]}
    >
      <Icon icon={icon} color={color} />
      <Text
        variant="caption"
        weight="medium"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ color }}
      >
        {shortLabel}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
