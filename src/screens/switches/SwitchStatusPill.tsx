import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Save from 'lucide-react-native/icons/save';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import type { SwitchStatus } from '../../lib/fleet/switchStatus';
import { FailurePill } from '../shared/FailurePill';

const APPEARANCES = {
  healthy: { tone: 'success', icon: Check },
  unsaved: { tone: 'warning', icon: Save },
  incomplete: { tone: 'muted', icon: CircleDashed },
} as const;

export function SwitchStatusPill({ status }: { status: SwitchStatus }) {
  const { t } = useTranslation();
  if (status.type === 'failure') return <FailurePill reason={status.reason} />;
  if (status.type !== 'alarms')
    return <Pill label={t(`fleet.statuses.${status.type}`)} {...APPEARANCES[status.type]} />;
  return (
    <Pill
      tone={status.isCritical ? 'danger' : 'warning'}
      icon={TriangleAlert}
      label={t('fleet.statuses.alarms', { count: status.alarmCount })}
    />
  );
}
