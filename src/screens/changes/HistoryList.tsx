import History from 'lucide-react-native/icons/history';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { NoResults } from '../../components/NoResults';
import { Pill } from '../../components/Pill';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { classifyOutcome } from '../../lib/changes/history/classifyOutcome';
import { indexUndoRecords } from '../../lib/changes/history/indexUndoRecords';
import { joinDetails } from '../../lib/format/joinDetails';
import { formatDateTime } from '../../lib/format/time';
import { createRowSearch } from '../../lib/search/createRowSearch';
import { OUTCOME_APPEARANCES } from './outcomeAppearances';

interface HistoryRowProps {
  record: ChangeRecord;
  isUndone: boolean;
  onPress: () => void;
}

function HistoryRow({ record, isUndone, onPress }: HistoryRowProps) {
  const { t } = useTranslation();
  const outcome = classifyOutcome(record);
  const { icon, tone } = OUTCOME_APPEARANCES[isUndone ? 'rolledBack' : outcome];
  const stateLabel = t(
    outcome === 'incomplete' ? 'changes.history.partial' : `changes.states.${record.state}`,
  );
  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={record.title}
      subtitle={joinDetails(
        formatDateTime(record.createdAt),
        record.request.type === 'rollback' && record.request.checkpointName,
      )}
      numberOfLines={2}
      trailing={<Pill tone={tone} label={isUndone ? t('changes.history.undone') : stateLabel} />}
      onPress={onPress}
    >
      {record.note ? (
        <Text variant="footnote" numberOfLines={1}>
          {record.note}
        </Text>
      ) : null}
    </ListRow>
  );
}

interface HistoryListProps {
  records: ChangeRecord[];
  /** Must keep its identity between renders. */
  onSelectRecord: (recordId: string) => void;
}

export function HistoryList({ records, onSelectRecord }: HistoryListProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const searchRecords = useMemo(
    () => createRowSearch(records, ({ title, note, checkpointName }) => [title, note, checkpointName]),
    [records],
  );
  const undoRecords = useMemo(() => indexUndoRecords(records), [records]);
  const renderRow = useCallback(
    (record: ChangeRecord) => (
      <HistoryRow
        record={record}
        isUndone={undoRecords.has(record.id)}
        onPress={() => onSelectRecord(record.id)}
      />
    ),
    [onSelectRecord, undoRecords],
  );

  if (records.length === 0)
    return (
      <EmptyState
        icon={History}
        title={t('changes.history.emptyTitle')}
        detail={t('changes.history.emptyDetail')}
      />
    );
  return (
    <>
      <SearchField
        placeholder={t('changes.history.searchPlaceholder')}
        value={searchText}
        onChange={setSearchText}
      />
      <CardList
        items={searchRecords(searchText)}
        getKey={({ id }) => id}
        renderItem={renderRow}
        emptyState={<NoResults query={searchText} />}
      />
    </>
  );
}
