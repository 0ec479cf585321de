import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Colors } from '../theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'secondaryDanger' | 'plain';

/** An action that the receiving component renders in its own style. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isLoading?: boolean;
}

export function getButtonColors(colors: Colors, variant: ButtonVariant, isDisabled: boolean) {
  if (variant === 'plain')
    return { backgroundColor: 'transparent', color: isDisabled ? colors.textMuted : colors.accent };
  if (isDisabled) return { backgroundColor: colors.surfaceRaised, color: colors.textMuted };
  return {
    primary: { backgroundColor: colors.accent, color: colors.onAccent },
    secondary: { backgroundColor: colors.surfaceRaised, color: colors.text },
    danger: { backgroundColor: colors.danger, color: colors.onAccent },
    secondaryDanger: { backgroundColor: colors.surfaceRaised, color: colors.danger },
  }[variant];
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
}: ButtonProps) {
  const { colors } = useTheme();
  const { backgroundColor, color } = getButtonColors(colors, variant, isDisabled);
  const isPlain = variant === 'plain';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, !isPlain && styles.filled, { backgroundColor }]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text
        variant="headline"
        weight={isPlain ? 'medium' : 'semibold'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  filled: { minHeight: 50, padding: spacing.sm, borderRadius: radii.button },
  label: { fontSize: 16 },
});
