import type { LucideIcon } from 'lucide-react-native';
import { abbreviateInterfaceName } from '../lib/model/interfaceName';

export type OptionValue = string | number;

export interface Option<Value = OptionValue> {
  value: Value;
  label: string;
  detail?: string | null;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

/** Falls back to the value, because a configuration may refer to an object that no longer exists. */
export function getOptionLabel<Value>(options: readonly Option<Value>[], value: Value): string {
  return options.find((option) => option.value === value)?.label ?? String(value ?? '');
}

/** Matches the label or detail in any letter case, and an interface by its long or short name. */
export function filterOptions<Value>(
  options: readonly Option<Value>[],
  query: string,
): readonly Option<Value>[] {
  const searchText = query.trim().toLowerCase();
  if (searchText === '') return options;
  const shortSearchText = abbreviateInterfaceName(searchText).toLowerCase();
  return options.filter(
    ({ label, detail }) =>
      `${label} ${detail ?? ''}`.toLowerCase().includes(searchText) ||
      abbreviateInterfaceName(label).toLowerCase().includes(shortSearchText),
  );
}
