import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useRuntime } from '../../hooks/useRuntime';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { formatHistoryText } from '../../lib/changes/history/formatHistoryText';

export function ShareRecordsButton({
  records,
  switchName,
}: {
  records: readonly ChangeRecord[];
  switchName: string;
}) {
  const { t } = useTranslation();
  const { shareService } = useRuntime().services;
  const { showToast } = useToast();

  function shareRecords(): void {
    shareService
      .shareText(formatHistoryText(records, switchName))
      .catch(() => showToast(t('changes.history.shareFailed'), 'danger'));
  }

  return records.length > 0 && <IconButton icon={Share} label={t('common.share')} onPress={shareRecords} />;
}
