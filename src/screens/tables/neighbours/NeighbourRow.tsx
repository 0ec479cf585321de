import Network from 'lucide-react-native/icons/network';
import Phone from 'lucide-react-native/icons/phone';
import Router from 'lucide-react-native/icons/router';
import Server from 'lucide-react-native/icons/server';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import type { Neighbour } from '../../../lib/model/layer2';
import { formatRemotePort, getDeviceKind } from '../../../lib/tables/neighbourTable';
import type { TableRowProps } from '../TableScreen';
import { useNeighbourProfile } from './useNeighbourProfile';

const DEVICE_ICONS = { phone: Phone, accessPoint: Wifi, switch: Network, router: Router, host: Server };

export function NeighbourRow({ row: neighbour, onPress }: TableRowProps<Neighbour>) {
  const { t } = useTranslation();
  const profile = useNeighbourProfile(neighbour);
  const portNames = [abbreviateInterfaceName(neighbour.localInterfaceName), formatRemotePort(neighbour)];
  return (
    <ListRow
      icon={DEVICE_ICONS[getDeviceKind(neighbour) ?? 'host']}
      title={neighbour.deviceName}
      subtitle={portNames.filter(Boolean).join(' → ')}
      isSubtitleMono
      trailing={profile && <Pill label={t('tables.neighbours.saved')} tone="accent" />}
      onPress={onPress}
    />
  );
}
