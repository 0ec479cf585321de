import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { type Tone, useToneTint } from '../../theme/theme';

interface IconBadgeProps {
  icon: LucideIcon;
  tone: Tone;
  iconSize?: number;
  /** For screen readers, where no adjacent text carries the meaning. */
  label?: string;
}

export function IconBadge({ icon, tone, iconSize = 20, label }: IconBadgeProps) {
  const backgroundColor = useToneTint(tone);
  return (
    <View
      accessible={label !== undefined}
      role={label ? 'img' : undefined}
      aria-label={label}
      style={{ padding: iconSize * 0.4, borderRadius: iconSize * 0.55, backgroundColor }}
    >
      <Icon icon={icon} tone={tone} size={iconSize} />
    </View>
  );
}
