import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FilterChips } from '../../components/FilterChips';
import { Footnote } from '../../components/Footnote';
import { SelectSheet } from '../../components/form/SelectSheet';
import { IconButton } from '../../components/IconButton';
import { NoResults } from '../../components/NoResults';
import { useIsNarrowLayout } from '../../components/useIsNarrowLayout';
import { useOverview } from '../../hooks/useOverview';
import { useSwitchports } from '../../hooks/useSwitchports';
import {
  buildInterfaceRows,
  filterInterfaceRows,
  getInterfaceSearchFields,
  INTERFACE_FILTERS,
  INTERFACE_SORT_ORDERS,
  type InterfaceFilter,
  type InterfaceRow,
  type InterfaceSortOrder,
  isInterfaceInVlan,
  sortInterfaceRows,
} from '../../lib/ports/interfaceRows';
import { listInterfaceColumns } from '../../lib/ports/listInterfaceColumns';
import { ResourceListScreen } from '../shared/ResourceListScreen';
import { PortSheet } from './detail/PortSheet';
import { InterfaceListRow } from './InterfaceListRow';
import { usePortSelection } from './usePortSelection';

export function InterfacesScreen() {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const query = useOverview();
  const overview = query.data;
  const switchportQuery = useSwitchports();
  const switchports = switchportQuery.data;
  const [filter, setFilter] = useState<InterfaceFilter>('all');
  const [sortOrder, setSortOrder] = useState<InterfaceSortOrder>('name');
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);
  const [openPortName, setOpenPortName] = useState<string>();
  const { selectedNames, togglePort, onPortLongPress, screenProps } = usePortSelection(t('interfaces.title'));

  const allRows = useMemo(
    () => overview && buildInterfaceRows(overview, switchports),
    [overview, switchports],
  );
  const rows = useMemo(
    () => allRows && sortInterfaceRows(filterInterfaceRows(allRows, filter), sortOrder),
    [allRows, filter, sortOrder],
  );
  const renderRow = useCallback(
    (row: InterfaceRow) => (
      <InterfaceListRow
        row={row}
        sortOrder={sortOrder}
        isSelected={selectedNames?.includes(row.name)}
        onPress={selectedNames ? togglePort : setOpenPortName}
        onLongPress={onPortLongPress}
      />
    ),
    [sortOrder, selectedNames, togglePort, onPortLongPress],
  );
  const filterOptions = INTERFACE_FILTERS.map((value) => ({
    value,
    label: t(`interfaces.filters.${value}`),
    count: allRows?.length ? filterInterfaceRows(allRows, value).length : undefined,
  }));
  const sortOptions = INTERFACE_SORT_ORDERS.map((value) => ({
    value,
    label: t(`interfaces.sortOrders.${value}.label`),
    detail: t(`interfaces.sortOrders.${value}.detail`),
  }));
  const listNotes = [
    sortOrder !== 'name' && t(`interfaces.sortOrders.${sortOrder}.detail`),
    switchportQuery.isFetched && !switchports && t('interfaces.vlansUnread'),
  ].filter((note) => note !== false);

  return (
    <ResourceListScreen
      {...screenProps}
      query={query}
      rows={rows}
      listKey={`${filter} ${sortOrder}`}
      getKey={({ name }) => name}
      getSearchFields={getInterfaceSearchFields}
      isInVlan={isInterfaceInVlan}
      renderRow={renderRow}
      csvExport={{ tableName: 'interfaces', listColumns: listInterfaceColumns }}
      searchPlaceholder={t(isNarrowLayout ? 'common.search' : 'interfaces.searchPlaceholder')}
      searchAccessory={
        <IconButton
          icon={ArrowDownWideNarrow}
          label={t('interfaces.sortBy')}
          onPress={() => setIsSortSheetOpen(true)}
        />
      }
      filters={<FilterChips options={filterOptions} value={filter} onChange={setFilter} />}
      listHeader={listNotes.length > 0 && listNotes.map((note) => <Footnote key={note} text={note} />)}
      emptyState={<NoInterfaces filter={filter} />}
    >
      <SelectSheet
        isOpen={isSortSheetOpen}
        onClose={() => setIsSortSheetOpen(false)}
        title={t('interfaces.sortBy')}
        options={sortOptions}
        value={sortOrder}
        onChange={setSortOrder}
      />
      <PortSheet interfaceName={openPortName} onClose={() => setOpenPortName(undefined)} />
    </ResourceListScreen>
  );
}

function NoInterfaces({ filter }: { filter: InterfaceFilter }) {
  const { t } = useTranslation();
  const { data: overview, refetch } = useOverview();
  if (overview?.interfaces.error)
    return <ErrorState error={overview.interfaces.error} onRetry={() => void refetch()} />;
  if (filter === 'all')
    return (
      <EmptyState
        icon={EthernetPort}
        title={t('interfaces.emptyTitle')}
        detail={t('interfaces.emptyDetail')}
      />
    );
  if (filter !== 'problems') return <NoResults />;
  const hasErrorDeltas = Object.values(overview?.interfaceHistories ?? {}).some(
    ({ activities }) => activities.length > 1,
  );
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('interfaces.noProblemsTitle')}
      detail={hasErrorDeltas ? t('interfaces.noProblemsDetail') : t('interfaces.noProblemsYetDetail')}
    />
  );
}
