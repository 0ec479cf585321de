import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native';
import { fixedColors } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { ListRow } from '../ListRow';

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
          aria-label={label}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ false: fixedColors.switchTrack, true: colors.accent }}
          thumbColor={fixedColors.switchThumb}
        />
      }
    />
  );
}
