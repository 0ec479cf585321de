import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { fixedColors } from '../theme/colors';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useTheme, useToneTint, type Tone } from '../theme/theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  title: string;
  detail?: string;
  /** `caution` is the solid orange reserved for Unverified TLS. */
  tone: Tone | 'caution';
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({ title, detail, tone, icon, action }: BannerProps) {
  const { toneColors } = useTheme();
  const tint = useToneTint(tone === 'caution' ? 'warning' : tone);
  const color = tone === 'caution' ? fixedColors.onCaution : toneColors[tone];
  const backgroundColor = tone === 'caution' ? fixedColors.caution : tint;
  return (
    <HStack role="status" aria-live="polite" justify="center" style={[styles.banner, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={color} size={15} />}
      <HStack canWrap style={[styles.message, action && styles.messageBesideAction]}>
        <Text variant="footnote" weight="semibold" style={{ color }}>
          {title}
        </Text>
        {detail ? (
          <Text variant="footnote" style={{ color }}>
            {detail}
          </Text>
        ) : null}
      </HStack>
      {action && (
        <Touchable disabled={action.isDisabled} onPress={action.onPress} style={styles.action}>
          <Text variant="footnote" weight="semibold" style={[styles.actionLabel, { color }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SCREEN_MARGIN },
  message: { flexShrink: 1, rowGap: 0, columnGap: spacing.sm, paddingVertical: 5 },
  messageBesideAction: { flexGrow: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
