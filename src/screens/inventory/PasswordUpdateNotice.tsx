import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { formatCount } from '../../lib/format/numbers';
import type { BulkWriteState } from '../../lib/inventory/bulkWrite';
import { formatSwitchCount } from './formatSwitchCount';

/** Says how far an update got before it stopped, and why. */
export function PasswordUpdateNotice({ status, finishedCount, switchCount }: BulkWriteState) {
  const { t } = useTranslation();
  if (status === 'running' || status === 'done') return null;
  return (
    <Callout
      tone={status === 'failed' ? 'danger' : 'warning'}
      icon={CircleAlert}
      title={t('inventory.passwords.stopped', {
        finishedCount: formatCount(finishedCount),
        switches: formatSwitchCount(switchCount),
      })}
      detail={t(`inventory.passwords.stopReasons.${status}`)}
    />
  );
}
