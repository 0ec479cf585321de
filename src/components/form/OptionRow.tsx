import { ListRow } from '../ListRow';
import type { Option } from '../option';
import type { SelectionRole } from '../SelectionIndicator';

interface OptionRowProps<Value> {
  option: Option<Value>;
  selectionRole: SelectionRole;
  isSelected: boolean;
  isMono?: boolean;
  onSelect: (value: Value) => void;
}

export function OptionRow<Value>({
  option,
  selectionRole,
  isSelected,
  isMono,
  onSelect,
}: OptionRowProps<Value>) {
  return (
    <ListRow
      title={option.label}
      subtitle={option.detail}
      icon={option.icon}
      iconTone={isSelected ? 'accent' : 'muted'}
      isTitleMono={isMono}
      isDisabled={option.isDisabled}
      selectionRole={selectionRole}
      isSelected={isSelected}
      onPress={() => onSelect(option.value)}
    />
  );
}
