import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme, type Tone } from '../theme/theme';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  size?: number;
}

/** Decorative: the enclosing control or adjacent text carries the meaning. */
export function Icon({ icon: Glyph, tone = 'muted', color, size = 20 }: IconProps) {
  const { toneColors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={color ?? toneColors[tone]} size={size} />
    </View>
  );
}
