import Info from 'lucide-react-native/icons/info';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ErrorState } from '../../components/ErrorState';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { VStack } from '../../components/Stack';
import { useVxlanStatus } from '../../hooks/useVxlanStatus';
import { NVE_NAME, type NveSettings } from '../../lib/config/vxlan/schema';
import { joinDetails } from '../../lib/format/joinDetails';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { getUpDownPill } from '../shared/getUpDownPill';

/** `nve` is undefined when the account may not read the configuration. */
export function NveSummary({ nve }: { nve: NveSettings | undefined }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { data: status, error, refetch } = useVxlanStatus();
  const state = status?.nve;
  return (
    <VStack>
      <RowGroup>
        <ListRow
          icon={Waypoints}
          title={joinDetails(
            NVE_NAME,
            nve && t(`fabricAreas.vxlan.${nve.usesEvpn ? 'evpn' : 'floodAndLearn'}`),
          )}
          subtitle={joinDetails(
            nve?.sourceInterfaceName && abbreviateInterfaceName(nve.sourceInterfaceName),
            state?.sourceAddress,
            state?.anycastAddress && t('fabricAreas.vxlan.anycastAddress', { address: state.anycastAddress }),
          )}
          trailing={state && <Pill {...getUpDownPill(state.isUp)} />}
          hasChevron
          onPress={() => openEditor('NveForm')}
        />
      </RowGroup>
      {status === null && (
        <Callout
          icon={Info}
          tone="muted"
          title={t('fabricAreas.vxlan.noStatus')}
          detail={t('fabricAreas.vxlan.noStatusDetail')}
        />
      )}
      {status === undefined && error && <ErrorState error={error} isCompact onRetry={() => void refetch()} />}
    </VStack>
  );
}
