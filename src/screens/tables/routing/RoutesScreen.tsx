import RouteIcon from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { Pill } from '../../../components/Pill';
import { HStack, VStack } from '../../../components/Stack';
import { useRoutes } from '../../../hooks/useRoutes';
import { DEFAULT_VRF_NAME, type Route } from '../../../lib/model/layer3';
import { createRouteLookup } from '../../../lib/tables/createRouteLookup';
import { routeTable } from '../../../lib/tables/routeTable';
import type { RouteProps } from '../../navigation/routeParams';
import { EditAreaButton } from '../editButtons';
import { type RowSheetProps, type TableRowProps, TableScreen } from '../TableScreen';
import { useAddressFamily } from '../useAddressFamily';
import { formatProtocol } from './describeRoute';
import { RouteDetails } from './RouteDetails';
import { RouteRow } from './RouteRow';
import { VrfPicker } from './VrfPicker';

export function RoutesScreen({ route: { params } }: RouteProps<'Routes'>) {
  const { t } = useTranslation();
  const [vrfName, setVrfName] = useState(params?.vrfName ?? DEFAULT_VRF_NAME);
  const { family, familyControl, typedAddress, handleSearchTextChange } = useAddressFamily();
  const query = useRoutes(vrfName, family);
  const routes = query.data;

  const findCoveringRoutes = useMemo(() => createRouteLookup(routes ?? []), [routes]);
  const coveringRoutes = useMemo(
    () => (typedAddress ? findCoveringRoutes(typedAddress) : undefined),
    [findCoveringRoutes, typedAddress],
  );
  const bestPrefix = coveringRoutes?.[0]?.prefix;
  const renderRow = useCallback(
    (rowProps: TableRowProps<Route>) => (
      <RouteRow {...rowProps} isBestMatch={rowProps.row.prefix === bestPrefix} />
    ),
    [bestPrefix],
  );

  function getSheetProps(route: Route): RowSheetProps {
    return {
      title: route.prefix,
      isTitleMono: true,
      subtitle: t('tables.vrfName', { vrfName }),
      accessory: route.protocol !== null && <Pill label={formatProtocol(route.protocol)} />,
      footer: <EditAreaButton areaId="staticroute" label={t('tables.editStaticRoutes')} />,
      children: <RouteDetails route={route} />,
    };
  }

  return (
    <TableScreen
      title={t('tables.routes.title')}
      table={routeTable}
      csvExport={{ ...routeTable, tableName: `${routeTable.tableName}-${vrfName}-${family}` }}
      query={query}
      rows={routes}
      rowCountText={t('tables.routes.count', { count: routes?.length ?? 0 })}
      pinnedRows={coveringRoutes}
      listKey={`${vrfName} ${family}`}
      renderRow={renderRow}
      getSheetProps={getSheetProps}
      editAreaId="staticroute"
      searchPlaceholder={t('tables.routes.searchPlaceholder')}
      onSearchTextChange={handleSearchTextChange}
      filters={
        <HStack>
          <VrfPicker vrfName={vrfName} onChange={setVrfName} />
          <VStack flex={2}>{familyControl}</VStack>
        </HStack>
      }
      listHeader={
        typedAddress !== null && <LookupResult address={typedAddress} prefix={bestPrefix} vrfName={vrfName} />
      }
      emptyState={
        <EmptyState
          icon={RouteIcon}
          title={t('tables.routes.emptyTitle', { family: t(`tables.fields.${family}`) })}
          detail={t('tables.routes.emptyDetail', { vrfName })}
        />
      }
    />
  );
}

function LookupResult({ address, prefix, vrfName }: { address: string; prefix?: string; vrfName: string }) {
  const { t } = useTranslation('translation', { keyPrefix: 'tables.routes' });
  if (prefix)
    return (
      <Callout icon={RouteIcon} title={t('matchTitle', { address, prefix })} detail={t('matchDetail')} />
    );
  return (
    <Callout
      tone="warning"
      icon={RouteOff}
      title={t('noMatchTitle', { address })}
      detail={t('noMatchDetail', { vrfName })}
    />
  );
}
