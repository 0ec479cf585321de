import moment from 'moment';
import { t } from '../../i18n/i18n';
import type { ChangeRecord } from './ChangeRecord';
import { classifyOutcome } from './classifyOutcome';

const DIFF_MARKERS = { added: '+', removed: '-', context: ' ' };

function formatBlock(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? ['', `${heading}:`, ...lines] : [];
}

function formatRecordText(record: ChangeRecord, switchName: string): string {
  const { error, reply, operationTexts } = record;
  const fields = [
    [t('changes.history.switch'), `${switchName} (${record.endpoint})`],
    [t('changes.history.time'), moment.utc(record.createdAt).format('YYYY-MM-DD HH:mm:ss [UTC]')],
    [t('changes.history.user'), record.username],
    [t('changes.history.result'), t(`changes.outcomes.${classifyOutcome(record)}.title`)],
    [error?.title, error?.detail],
    [t('changes.history.checkpoint'), record.checkpointName],
    [t('changes.note.title'), record.note],
  ];
  const diffLines = record.diffLines.map(({ kind, text }) => `${DIFF_MARKERS[kind]} ${text}`);
  const refusedTexts = operationTexts.filter(
    (_text, index) => reply === 'refused' && index === record.appliedCount,
  );
  return [
    record.title,
    ...fields.filter(([, value]) => value).map(([label, value]) => `${label}: ${value}`),
    ...formatBlock(t('changes.configuration'), diffLines),
    ...formatBlock(t(reply === null ? 'changes.notSentToSwitch' : 'changes.sentToSwitch'), operationTexts),
    ...formatBlock(t('changes.result.refusedOperation'), refusedTexts),
    ...formatBlock(t('changes.result.switchMessage'), error?.switchMessage ? [error.switchMessage] : []),
  ].join('\n');
}

/** Plain text for a ticket or a chat message. */
export function formatHistoryText(records: readonly ChangeRecord[], switchName: string): string {
  return records.map((record) => formatRecordText(record, switchName)).join('\n\n----\n\n');
}
