import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/theme';

interface TouchableProps extends ViewProps, Pick<PressableProps, 'disabled'> {
  onPress?: () => void;
  onLongPress?: () => void;
  /** Rows and cards change their background while pressed; other controls fade. */
  feedback?: 'opacity' | 'highlight';
}

/** A button with press feedback, or a plain view when it has no handler. */
export function Touchable({
  onPress,
  onLongPress,
  feedback = 'opacity',
  disabled,
  style,
  ...viewProps
}: TouchableProps) {
  const styles = useStyles();
  const hasHandler = Boolean(onPress ?? onLongPress ?? viewProps.onAccessibilityAction);
  if (!hasHandler) return <View style={style}>{viewProps.children}</View>;
  return (
    <Pressable
      role={onPress && 'button'}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onLongPress={onLongPress}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  opacity: { opacity: 0.6 },
  highlight: { backgroundColor: colors.surfaceRaised },
}));
