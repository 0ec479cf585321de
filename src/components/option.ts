import type { LucideIcon } from 'lucide-react-native';

export type OptionValue = string | number;

export interface Option<Value = OptionValue> {
  value: Value;
  label: string;
  detail?: string | null;
  icon?: LucideIcon;
  isDisabled?: boolean;
}
