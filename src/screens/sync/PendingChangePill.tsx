import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { hasPendingChange } from '../../lib/profiles/pendingChange';
import type { SwitchProfile } from '../../lib/profiles/SwitchProfile';

export function PendingChangePill({ profile }: { profile: SwitchProfile }) {
  const { t } = useTranslation();
  return (
    hasPendingChange(profile) && <Pill tone="warning" icon={ShieldAlert} label={t('sync.pending.title')} />
  );
}
