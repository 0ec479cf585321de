import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface TileProps {
  label: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

export function Tile({ label, icon, tone = 'accent', onPress }: TileProps) {
  return (
    <Card gap="xs" onPress={onPress} style={styles.tile}>
      <Icon icon={icon} tone={tone} />
      <Text variant="footnote" weight="medium">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs },
});
