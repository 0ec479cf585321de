import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import ListEnd from 'lucide-react-native/icons/list-end';
import ListStart from 'lucide-react-native/icons/list-start';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { type AclDraft, deleteEntry, moveEntry, suggestSequence } from '../../lib/config/acl/draft';
import type { EntryTarget } from './EntrySheet';
import type { EntryRowData } from './useEntryRows';

interface EntryActionSheetProps {
  row: EntryRowData | null;
  draft: AclDraft;
  onChange: (draft: AclDraft) => void;
  onOpenForm: (target: EntryTarget) => void;
  onStartMove: (row: EntryRowData) => void;
  onClose: () => void;
}

export function EntryActionSheet({
  row,
  draft,
  onChange,
  onOpenForm,
  onStartMove,
  onClose,
}: EntryActionSheetProps) {
  const { t } = useTranslation('translation', { keyPrefix: 'policyAreas.acl.entry' });
  const index = row?.index ?? 0;
  const sequence = row?.entry.sequence ?? 0;
  const lastIndex = draft.entries.length - 1;
  const moveToIndex = (toIndex: number) => onChange(moveEntry(draft, index, toIndex));
  const insertAtIndex = (newIndex: number) =>
    onOpenForm({ sequence: suggestSequence(draft.entries, newIndex) });

  const actions: SheetAction[] = [
    { label: t('moveUp'), icon: ArrowUp, isDisabled: index === 0, onPress: () => moveToIndex(index - 1) },
    {
      label: t('moveDown'),
      icon: ArrowDown,
      isDisabled: index === lastIndex,
      onPress: () => moveToIndex(index + 1),
    },
    {
      label: t('moveTo'),
      icon: ChevronsUpDown,
      isDisabled: lastIndex === 0,
      onPress: () => row && onStartMove(row),
    },
    { label: t('insertAbove'), icon: ListStart, onPress: () => insertAtIndex(index) },
    { label: t('insertBelow'), icon: ListEnd, onPress: () => insertAtIndex(index + 1) },
    {
      label: t('delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => onChange(deleteEntry(draft, sequence)),
    },
  ];
  return (
    <ActionSheet
      isOpen={row !== null}
      onClose={onClose}
      title={t('title', { sequence })}
      subtitle={row?.entry.text}
      actions={actions}
    />
  );
}
