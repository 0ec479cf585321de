import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Action {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  tone = 'accent',
  size = 22,
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon icon={icon} tone={isDisabled ? 'muted' : tone} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.5 },
});
