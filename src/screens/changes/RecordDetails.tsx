import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiffView } from '../../components/DiffView';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { formatDateTime } from '../../lib/format/time';
import { RecordNote } from './RecordNote';
import { RecordOperations } from './RecordOperations';
import { RecordSummary } from './RecordSummary';

/** Everything stored about one change. It needs no connection. */
export function RecordDetails({ record, children }: { record: ChangeRecord; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <RecordSummary record={record}>{children}</RecordSummary>
      <RowGroup>
        <KeyValueRow label={t('changes.history.time')} value={formatDateTime(record.createdAt)} />
        <KeyValueRow label={t('changes.history.user')} value={record.username} />
      </RowGroup>
      <RecordNote record={record} />
      {record.diffLines.length > 0 && (
        <Section title={t('changes.configuration')}>
          <DiffView lines={record.diffLines} />
        </Section>
      )}
      <RecordOperations record={record} />
    </>
  );
}
