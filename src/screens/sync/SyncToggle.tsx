import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/form/SwitchRow';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { selectSyncStatus } from '../../lib/sync/selectSyncStatus';

const STATUS_ICONS = {
  off: Cloud,
  syncing: RefreshCw,
  upToDate: CloudCheck,
  incomplete: CloudAlert,
  rateLimited: RefreshCw,
  unavailable: CloudOff,
};

export function SyncToggle() {
  const { t } = useTranslation();
  const { syncEngine } = useRuntime();
  const status = useAppSelector(selectSyncStatus);
  return (
    <SwitchRow
      icon={STATUS_ICONS[status]}
      label={t('sync.toggle')}
      detail={t(`sync.statuses.${status}`)}
      value={status !== 'off'}
      onChange={syncEngine.setSyncEnabled}
    />
  );
}
