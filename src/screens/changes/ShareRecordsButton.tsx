import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { formatHistoryText } from '../../lib/changes/history/formatHistoryText';
import { ShareTextButton } from '../shared/ShareTextButton';

export function ShareRecordsButton({
  records,
  switchName,
}: {
  records: readonly ChangeRecord[];
  switchName: string;
}) {
  return records.length > 0 && <ShareTextButton getText={() => formatHistoryText(records, switchName)} />;
}
