import Info from 'lucide-react-native/icons/info';
import Network from 'lucide-react-native/icons/network';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Pill } from '../../../components/Pill';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useNeighbours } from '../../../hooks/useNeighbours';
import { useSwitchSession } from '../../../hooks/useSwitchSession';
import { joinDetails } from '../../../lib/format/joinDetails';
import type { Neighbour, NeighbourProtocol } from '../../../lib/model/layer2';
import { createRowSearch } from '../../../lib/search/createRowSearch';
import { formatCapabilities, neighbourTable } from '../../../lib/tables/neighbourTable';
import type { RouteProps } from '../../navigation/routeParams';
import { type RowSheetProps, type TableRowProps, TableScreen } from '../TableScreen';
import { NeighbourActions, NeighbourDetails } from './NeighbourDetails';
import { NeighbourRow } from './NeighbourRow';
import { useLldpNeighbours } from './useLldpNeighbours';

const PROTOCOLS: NeighbourProtocol[] = ['lldp', 'cdp'];

const renderRow = (rowProps: TableRowProps<Neighbour>) => <NeighbourRow {...rowProps} />;

function hasMatch(neighbours: Neighbour[] | undefined, searchText: string): boolean {
  return createRowSearch(neighbours ?? [], neighbourTable.getSearchFields)(searchText).length > 0;
}

export function NeighboursScreen({ route }: RouteProps<'Neighbours'>) {
  const { t } = useTranslation('translation', { keyPrefix: 'tables.neighbours' });
  const { profile } = useSwitchSession();
  const initialSearchText = route.params?.searchText ?? '';
  const lldp = useLldpNeighbours();
  const queries = { lldp: lldp.query, cdp: useNeighbours('cdp') };
  const [selectedProtocol, setSelectedProtocol] = useState<NeighbourProtocol>();
  const [isConfirming, setIsConfirming] = useState(false);

  // Chosen once, so that a later poll cannot change the tab.
  if (!selectedProtocol && !queries.lldp.isPending && !queries.cdp.isPending) {
    const isOnlyInCdp =
      !hasMatch(queries.lldp.data, initialSearchText) && hasMatch(queries.cdp.data, initialSearchText);
    setSelectedProtocol(isOnlyInCdp ? 'cdp' : 'lldp');
  }
  const protocol = selectedProtocol ?? 'lldp';
  const query = queries[protocol];
  const protocolName = t(`protocols.${protocol}`);
  const requestConfirmation = () => setIsConfirming(true);

  function confirmLldpRead(): void {
    setIsConfirming(false);
    lldp.readOnce();
  }

  function renderLldpGuard(): ReactNode {
    if (lldp.isConfirmedRead && query.isLoadingError)
      return <ErrorState error={query.error} onRetry={requestConfirmation} />;
    if (!lldp.needsConfirmation) return null;
    return (
      <EmptyState icon={TriangleAlert} tone="warning" title={t('risk.title')} detail={t('risk.detail')}>
        <Button variant="secondary" label={t('risk.read')} onPress={requestConfirmation} />
      </EmptyState>
    );
  }

  function getSheetProps(neighbour: Neighbour): RowSheetProps {
    return {
      title: neighbour.deviceName,
      subtitle: formatCapabilities(neighbour),
      accessory: <Pill label={protocolName} />,
      footer: <NeighbourActions neighbour={neighbour} />,
      children: <NeighbourDetails neighbour={neighbour} />,
    };
  }

  return (
    <TableScreen
      title={t('title')}
      table={neighbourTable}
      query={query}
      rows={query.data}
      listKey={protocol}
      renderRow={renderRow}
      getSheetProps={getSheetProps}
      editAreaId="interface"
      searchPlaceholder={t('searchPlaceholder')}
      initialSearchText={initialSearchText}
      filters={
        <SegmentedControl
          label={t('protocol')}
          options={PROTOCOLS.map((value) => ({
            value,
            label: joinDetails(t(`protocols.${value}`), queries[value].data?.length.toString()),
          }))}
          value={protocol}
          onChange={setSelectedProtocol}
        />
      }
      listHeader={
        protocol === 'lldp' &&
        lldp.isConfirmedRead && (
          <Callout
            icon={Info}
            title={t('risk.readOnce')}
            action={{ label: t('risk.readAgain'), onPress: requestConfirmation }}
          />
        )
      }
      errorState={protocol === 'lldp' && renderLldpGuard()}
      emptyState={
        <EmptyState
          icon={Network}
          title={t('emptyTitle', { protocol: protocolName })}
          detail={t('emptyDetail', { protocol: protocolName })}
        />
      }
    >
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('risk.confirmTitle', { switchName: profile.name })}
        message={t('risk.confirmMessage')}
        confirmLabel={t('risk.confirm')}
        isDestructive
        onConfirm={confirmLldpRead}
      />
    </TableScreen>
  );
}
