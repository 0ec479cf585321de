import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';
import { fixedColors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { ListRow } from '../ListRow';

// react-native-web has a separate colour for the on state, which defaults to teal.
const THUMB_COLORS = { thumbColor: fixedColors.switchThumb, activeThumbColor: fixedColors.switchThumb };

interface SwitchRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row for a RowGroup. */
export function SwitchRow({ label, detail, icon, value, onChange, isDisabled }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      title={label}
      subtitle={detail}
      icon={icon}
      isDisabled={isDisabled}
      trailing={
        <Switch
          // Unlike View, Switch does not translate aria-label for the native side.
          accessibilityLabel={label}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: fixedColors.switchTrack, true: colors.accent }}
          {...THUMB_COLORS}
        />
      }
    />
  );
}
