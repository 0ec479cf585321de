import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { CardList } from '../../components/CardList';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { NoResults } from '../../components/NoResults';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import {
  type AclDraft,
  canResequence,
  moveEntry,
  resequenceEntries,
  suggestSequence,
} from '../../lib/config/acl/draft';
import { isEntryEditable } from '../../lib/config/acl/entryText';
import { getDefaultVerdict, isCatchAll } from '../../lib/config/acl/impactRules';
import type { AclKind } from '../../lib/config/acl/schema';
import type { HitCounts } from '../../lib/config/acl/status';
import { createRowSearch } from '../../lib/search/createRowSearch';
import { EntryActionSheet } from './EntryActionSheet';
import { EntryRow } from './EntryRow';
import { EntrySheet, type EntryTarget } from './EntrySheet';
import { type EntryRowData, getEntrySearchFields, useEntryRows } from './useEntryRows';

/** A longer list gets a search field, and its Add entry row comes first. */
const MAX_SHORT_LIST_LENGTH = 20;
const ADD_ROW = 'add';

type Item = EntryRowData | typeof ADD_ROW;

interface EntryEditorProps {
  draft: AclDraft;
  kind: AclKind;
  maxSequence: number;
  hitCounts: HitCounts | undefined;
  header: ReactNode;
  onChange: (draft: AclDraft) => void;
}

export function EntryEditor({ draft, kind, maxSequence, hitCounts, header, onChange }: EntryEditorProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [formTarget, setFormTarget] = useState<EntryTarget | null>(null);
  const [actionRow, setActionRow] = useState<EntryRowData | null>(null);
  const [movedRow, setMovedRow] = useState<EntryRowData | null>(null);
  // An undo can replace the entry that was picked up, which ends the move.
  const movedIndex = movedRow ? draft.entries.indexOf(movedRow.entry) : -1;
  const isMoving = movedIndex >= 0;
  const isLongList = draft.originalEntries.length > MAX_SHORT_LIST_LENGTH;

  const rows = useEntryRows(draft.entries, kind, hitCounts);
  const searchRows = useMemo(() => createRowSearch(rows, getEntrySearchFields), [rows]);
  const items = useMemo((): readonly Item[] => {
    if (searchText.trim() !== '' || isMoving) return searchRows(searchText);
    return isLongList ? [ADD_ROW, ...rows] : [...rows, ADD_ROW];
  }, [rows, searchRows, searchText, isMoving, isLongList]);

  const renderItem = useCallback(
    (item: Item) => {
      if (item === ADD_ROW) {
        // An entry after a rule that matches everything could never match.
        const catchAllIndex = draft.entries.findIndex(isCatchAll);
        const sequence = suggestSequence(
          draft.entries,
          catchAllIndex < 0 ? draft.entries.length : catchAllIndex,
        );
        return (
          <ListRow
            icon={Plus}
            title={t('policyAreas.acl.entry.add')}
            titleTone="accent"
            onPress={() => setFormTarget({ sequence })}
          />
        );
      }
      if (isMoving) {
        const finishMove = () => {
          setMovedRow(null);
          if (item.index !== movedIndex) onChange(moveEntry(draft, movedIndex, item.index));
        };
        return <EntryRow row={item} isSelected={item.index === movedIndex} onPress={finishMove} />;
      }
      const { entry } = item;
      const openActions = () => setActionRow(item);
      const openForm = () => setFormTarget({ sequence: entry.sequence, entry });
      return (
        <EntryRow
          row={item}
          onPress={isEntryEditable(entry.text, item.kind) ? openForm : openActions}
          onOpenActions={openActions}
        />
      );
    },
    [draft, isMoving, movedIndex, onChange, t],
  );

  return (
    <>
      {movedRow && isMoving && (
        <Callout
          icon={ChevronsUpDown}
          title={t('policyAreas.acl.entry.movePrompt', { sequence: movedRow.entry.sequence })}
          action={{ label: t('common.cancel'), onPress: () => setMovedRow(null) }}
        />
      )}
      <CardList
        items={items}
        getKey={(item) => (item === ADD_ROW ? item : String(item.entry.sequence))}
        getItemType={(item) => (item === ADD_ROW ? item : 'entry')}
        renderItem={renderItem}
        header={
          <>
            {header}
            <Section
              title={t('policyAreas.acl.entries')}
              action={{
                label: t('policyAreas.acl.form.resequence'),
                isDisabled: !canResequence(draft),
                onPress: () => onChange(resequenceEntries(draft)),
              }}
            />
            {isLongList && (
              <SearchField
                placeholder={t('policyAreas.acl.entrySearchPlaceholder')}
                value={searchText}
                onChange={setSearchText}
                isMono
              />
            )}
          </>
        }
        emptyState={<NoResults query={searchText} />}
        footer={<Footnote text={t(`policyAreas.acl.defaultVerdicts.${getDefaultVerdict(draft.entries)}`)} />}
      />
      <EntryActionSheet
        row={actionRow}
        draft={draft}
        onChange={onChange}
        onOpenForm={setFormTarget}
        onStartMove={setMovedRow}
        onClose={() => setActionRow(null)}
      />
      <EntrySheet
        target={formTarget}
        draft={draft}
        kind={kind}
        maxSequence={maxSequence}
        onChange={onChange}
        onClose={() => setFormTarget(null)}
      />
    </>
  );
}
