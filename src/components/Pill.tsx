import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { getTint } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';
import { useTheme, type Tone } from '../theme/theme';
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
  const { toneColors } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      hitSlop={10}
      style={[styles.pill, { backgroundColor: getTint(toneColors[tone]) }]}
    >
      {icon && <Icon icon={icon} tone={tone} size={13} />}
      <Text variant="caption" weight="medium" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
