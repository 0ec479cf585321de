import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { formatCount } from '../../lib/format/numbers';
import type { Selection } from './useSelection';

interface SelectionBarProps extends Selection {
  /** The IDs that "Select all" applies to. A search narrows them. */
  listedIds: readonly string[];
  selectedCount: number;
  totalCount: number;
}

export function SelectionBar({
  selectedIds,
  setSelected,
  listedIds,
  selectedCount,
  totalCount,
}: SelectionBarProps) {
  const { t } = useTranslation();
  const isAllSelected = listedIds.every((id) => selectedIds.has(id));
  const action = {
    label: isAllSelected ? t('inventory.deselectAll') : t('inventory.selectAll'),
    onPress: () => setSelected(listedIds, !isAllSelected),
  };
  return (
    <Section
      title={t('inventory.selectedCount', {
        selectedCount: formatCount(selectedCount),
        totalCount: formatCount(totalCount),
      })}
      action={listedIds.length > 0 ? action : undefined}
    />
  );
}
