import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Callout } from '../../../components/Callout';
import { usePortDetail } from '../../../hooks/usePortDetail';
import type { InterfaceActivity } from '../../../lib/model/interfaceActivity';
import type { SwitchInterface } from '../../../lib/model/interfaces';
import { diagnosePort } from '../../../lib/ports/diagnosePort';
import { AddressSection } from './AddressSection';
import { ConnectionRows } from './ConnectionRows';
import { ErrorCounters } from './ErrorCounters';
import { LinkSection } from './LinkSection';
import { LogSection } from './LogSection';
import { SwitchingSection } from './SwitchingSection';
import { TrafficCard } from './TrafficCard';
import { TransceiverSection } from './TransceiverSection';

const VERDICT_APPEARANCES = {
  critical: { tone: 'danger', icon: CircleX },
  warning: { tone: 'warning', icon: TriangleAlert },
  notice: { tone: 'muted', icon: Info },
} as const;

interface PortDetailContentProps {
  switchInterface: SwitchInterface;
  activities: readonly InterfaceActivity[];
}

/** Everything about one interface, for its sheet and its screen. Each part loads and fails by itself. */
export function PortDetailContent({ switchInterface, activities }: PortDetailContentProps) {
  const detail = usePortDetail(switchInterface);
  const activity = activities.at(-1);
  const isLinkUp = switchInterface.status === 'up';
  const hasTraffic =
    isLinkUp ||
    activities.some(({ inBitsPerSecond, outBitsPerSecond }) => inBitsPerSecond || outBitsPerSecond);
  // A port whose mode could not be read may be routed.
  const mayHaveAddresses = !detail.switchport && (detail.switchportQuery?.isFetched ?? true);

  return (
    <>
      {diagnosePort({ ...detail, activity }).map(({ severity, cause, advice }) => (
        <Callout key={cause} {...VERDICT_APPEARANCES[severity]} title={cause} detail={advice} />
      ))}
      {hasTraffic && <TrafficCard activities={activities} isLinkUp={isLinkUp} />}
      <ErrorCounters counters={switchInterface.counters} activities={activities} />
      <ConnectionRows detail={detail} />
      {detail.switchportQuery && <SwitchingSection detail={detail} />}
      {mayHaveAddresses && <AddressSection interfaceName={switchInterface.name} />}
      {detail.transceiver && <TransceiverSection transceiver={detail.transceiver} />}
      <LinkSection switchInterface={switchInterface} activity={activity} />
      <LogSection interfaceName={switchInterface.name} />
    </>
  );
}
