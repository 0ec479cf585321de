import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps extends Action {
  variant?: 'body' | 'footnote';
}

/** An action within a line of text. Negative margins keep its 44 pt target from making the line taller. */
export function TextLink({ label, onPress, icon, isDisabled, variant = 'footnote' }: TextLinkProps) {
  const tone = isDisabled ? 'muted' : 'accent';
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.link}>
      <Text variant={variant} tone={tone} weight={variant === 'body' ? 'semibold' : 'medium'}>
        {label}
      </Text>
      {icon && <Icon icon={icon} tone={tone} size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
