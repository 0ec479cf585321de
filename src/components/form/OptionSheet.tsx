import List from 'lucide-react-native/icons/list';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../CardList';
import { EmptyState } from '../EmptyState';
import { NoResults } from '../NoResults';
import { filterOptions, type Option } from '../option';
import { RowGroup } from '../RowGroup';
import { SearchField } from '../SearchField';
import type { SelectionRole } from '../SelectionIndicator';
import { Sheet, type SheetProps } from '../Sheet';
import { OptionRow } from './OptionRow';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 9;

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children' | 'isScrollable'> {
  options: readonly Option<Value>[];
  isValueSelected: (value: Value) => boolean;
  selectionRole: SelectionRole;
  isMono?: boolean;
  onSelect: (value: Value) => void;
}

/** The sheet behind single and multiple selection. A long list is searchable and virtualised. */
export function OptionSheet<Value>({
  options,
  isValueSelected,
  selectionRole,
  isMono,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (!sheetProps.isOpen && query !== '') setQuery('');

  function renderOption(option: Option<Value>) {
    return (
      <OptionRow
        option={option}
        selectionRole={selectionRole}
        isSelected={isValueSelected(option.value)}
        isMono={isMono}
        onSelect={onSelect}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        {options.length === 0 && <EmptyState icon={List} title={t('components.form.noOptions')} />}
        <RowGroup>
          {options.map((option) => (
            <Fragment key={String(option.value)}>{renderOption(option)}</Fragment>
          ))}
        </RowGroup>
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} isScrollable={false}>
      <SearchField placeholder={t('common.search')} value={query} onChange={setQuery} />
      <CardList
        items={filterOptions(options, query)}
        getKey={({ value }) => String(value)}
        renderItem={renderOption}
        emptyState={<NoResults query={query} />}
      />
    </Sheet>
  );
}
