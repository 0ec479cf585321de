import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import { useCallback, useMemo } from 'react';
import { IconButton } from '../../components/IconButton';
import { useAreaConfig } from '../../hooks/useAreaConfig';
import { staticRouteArea } from '../../lib/config/staticroute/area';
import {
  DEFAULT_DISTANCE,
  DISCARD_INTERFACE_NAME,
  getRouteKey,
  type StaticRoute,
} from '../../lib/config/staticroute/schema';
import { joinDetails } from '../../lib/format/joinDetails';
import { t } from '../../lib/i18n/i18n';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { getAddressFamily } from '../../lib/model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../lib/model/layer3';
import { sortNaturally } from '../../lib/model/naturalSort';
import { ObjectListScreen } from '../configure/ObjectListScreen';
import type { ObjectSummary } from '../configure/ObjectRow';
import { useAppNavigation, useOpenEditor } from '../navigation/useAppNavigation';

function getSortText({ vrfName, prefix, distance }: StaticRoute): string {
  return [vrfName === DEFAULT_VRF_NAME ? '' : vrfName, getAddressFamily(prefix), prefix, distance].join(' ');
}

function summarizeRoute(route: StaticRoute): ObjectSummary {
  const { vrfName, prefix, interfaceName, nextHop, distance, name } = route;
  const path = joinDetails(nextHop, interfaceName && abbreviateInterfaceName(interfaceName));
  return {
    key: getRouteKey(route),
    title: prefix,
    subtitle: joinDetails(
      interfaceName === DISCARD_INTERFACE_NAME
        ? t('routingAreas.staticRoute.discarded')
        : t('routingAreas.staticRoute.via', { path }),
      distance !== DEFAULT_DISTANCE && t('routingAreas.staticRoute.distance', { distance }),
      name,
    ),
    pill: vrfName === DEFAULT_VRF_NAME ? null : { label: vrfName, tone: 'accent' },
    searchFields: [vrfName, interfaceName ?? '', nextHop ?? ''],
  };
}

export function StaticRoutesScreen() {
  const navigation = useAppNavigation();
  const openEditor = useOpenEditor();
  const query = useAreaConfig(staticRouteArea);
  const rows = useMemo(
    () => sortNaturally(Object.values(query.data?.routes ?? {}), getSortText).map(summarizeRoute),
    [query.data],
  );
  const openForm = useCallback(
    (routeKey?: string) => openEditor('StaticRouteForm', { routeKey }),
    [openEditor],
  );
  return (
    <ObjectListScreen
      textPrefix="routingAreas.staticRoute"
      icon={Signpost}
      query={query}
      rows={rows}
      onSelect={openForm}
      onAdd={() => openForm()}
      actions={
        <IconButton
          icon={Route}
          label={t('routingAreas.staticRoute.routingTable')}
          onPress={() => navigation.navigate('Routes')}
        />
      }
    />
  );
}
