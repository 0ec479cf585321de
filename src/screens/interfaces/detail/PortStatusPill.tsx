import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components/Pill';
import { joinDetails } from '../../../lib/format/joinDetails';
import { formatSpeed } from '../../../lib/format/numbers';
import type { SwitchInterface } from '../../../lib/model/interfaces';

export function PortStatusPill({ switchInterface }: { switchInterface: SwitchInterface }) {
  const { t } = useTranslation();
  const { status, speedMbps, duplex } = switchInterface;
  const statusLabel = t(`dashboard.portHealth.${status}`);
  if (status === 'errDisabled') return <Pill tone="danger" icon={CircleX} label={statusLabel} />;
  if (status !== 'up') return <Pill label={statusLabel} />;

  const linkParts = [speedMbps && formatSpeed(speedMbps), duplex && t(`portDetail.duplexModes.${duplex}`)];
  const label = joinDetails(statusLabel, linkParts.filter(Boolean).join(' '));
  if (duplex === 'half') return <Pill tone="warning" icon={TriangleAlert} label={label} />;
  return <Pill tone="success" icon={Check} label={label} />;
}
