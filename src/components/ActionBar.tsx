import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { type Action, type ButtonVariant, getButtonColors } from './Button';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Up to five ActionBarButtons in one row. Their labels wrap to fit; with enlarged text, the row wraps instead. */
export function ActionBar({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  return (
    <HStack gap="xs" align="stretch" canWrap={fontScale > 1}>
      {children}
    </HStack>
  );
}

interface ActionBarButtonProps extends Action {
  icon: LucideIcon;
  variant?: ButtonVariant;
  /** Set on a button that shows and hides further actions. */
  isExpanded?: boolean;
}

export function ActionBarButton({
  label,
  icon,
  onPress,
  variant = 'secondary',
  isDisabled = false,
  isExpanded,
}: ActionBarButtonProps) {
  const { colors } = useTheme();
  const { backgroundColor, color } = getButtonColors(colors, variant, isDisabled);
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon icon={icon} color={color} />
      <Text variant="caption" weight="medium" align="center" maxFontSizeMultiplier={1.5} style={{ color }}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
