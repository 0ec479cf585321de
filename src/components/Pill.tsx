import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme/metrics';
import { useToneTint, type Tone } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
}

export function Pill({ label, tone = 'muted', icon, onPress }: PillProps) {
  const backgroundColor = useToneTint(tone);
  return (
    <Touchable onPress={onPress} hitSlop={10} style={styles.container}>
      <View style={[styles.pill, { backgroundColor }]}>
        {icon && <Icon icon={icon} tone={tone} size={13} />}
        <Text variant="caption" weight="medium" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A row keeps the pill at its content's width when the parent stretches it.
  container: { maxWidth: '100%', flexDirection: 'row' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
