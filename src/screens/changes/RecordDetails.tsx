import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowGroup } from '../../components/RowGroup';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { formatDateTime } from '../../lib/format/time';
import { RecordDiff } from './RecordDiff';
import { RecordNote } from './RecordNote';
import { RecordOperations } from './RecordOperations';
import { RecordSummary } from './RecordSummary';
import { useUndoRecord } from './useUndoRecord';

/** Everything stored about one change. It needs no connection. */
export function RecordDetails({ record, children }: { record: ChangeRecord; children?: ReactNode }) {
  const { t } = useTranslation();
  const undoRecord = useUndoRecord(record.profileId, record.id);
  return (
    <>
      <RecordSummary record={record}>
        {undoRecord && (
          <Callout
            tone="muted"
            icon={Undo2}
            title={t('changes.history.undoneAt', { time: formatDateTime(undoRecord.createdAt) })}
          />
        )}
        {children}
      </RecordSummary>
      {record.diffLines.length > 0 && <RecordDiff record={record} />}
      <RowGroup>
        <KeyValueRow label={t('changes.history.time')} value={formatDateTime(record.createdAt)} />
        <KeyValueRow label={t('changes.history.user')} value={record.username} />
      </RowGroup>
      <RecordNote record={record} />
      <RecordOperations record={record} />
    </>
  );
}
