import type { Option, OptionValue } from '../option';
import type { SheetProps } from '../Sheet';
import { OptionSheet } from './OptionSheet';

interface SelectSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle'> {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: Value) => void;
  isMono?: boolean;
}

/** Calls `onClose` when an option is chosen. */
export function SelectSheet<Value extends OptionValue | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>) {
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      selectionRole="radio"
      isValueSelected={(optionValue) => optionValue === value}
      onSelect={(selectedValue) => {
        sheetProps.onClose();
        onChange(selectedValue);
      }}
    />
  );
}
