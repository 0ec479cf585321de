import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FilterChips } from '../../components/FilterChips';
import { useOverview } from '../../hooks/useOverview';
import { useSwitchports } from '../../hooks/useSwitchports';
import { isConfigurableInterface } from '../../lib/config/interface/schema';
import { getInterfaceKind } from '../../lib/model/interfaceName';
import {
  buildInterfaceRows,
  getInterfaceSearchFields,
  type InterfaceRow,
  isInterfaceInVlan,
  sortInterfaceRows,
} from '../../lib/ports/interfaceRows';
import { InterfaceListRow } from '../interfaces/InterfaceListRow';
import { usePortSelection } from '../interfaces/usePortSelection';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { ResourceListScreen } from '../shared/ResourceListScreen';
import { AddInterfaceButton } from './AddInterfaceButton';

const KIND_FILTERS = ['all', 'svi', 'loopback', 'portChannel'] as const;

export function InterfaceAreaScreen() {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const query = useOverview();
  const overview = query.data;
  const switchports = useSwitchports().data;
  const [kindFilter, setKindFilter] = useState<(typeof KIND_FILTERS)[number]>('all');
  const { selectedNames, togglePort, onPortLongPress, screenProps } = usePortSelection(
    t('portAreas.interface.title'),
  );

  const rows = useMemo(
    () =>
      overview &&
      sortInterfaceRows(buildInterfaceRows(overview, switchports), 'name').filter(({ name }) =>
        kindFilter === 'all' ? isConfigurableInterface(name) : getInterfaceKind(name) === kindFilter,
      ),
    [overview, switchports, kindFilter],
  );
  const renderRow = useCallback(
    (row: InterfaceRow) => (
      <InterfaceListRow
        row={row}
        sortOrder="name"
        isSelected={selectedNames?.includes(row.name)}
        onPress={
          selectedNames ? togglePort : (name) => openEditor('InterfaceForm', { interfaceNames: [name] })
        }
        onLongPress={onPortLongPress}
      />
    ),
    [selectedNames, togglePort, onPortLongPress, openEditor],
  );

  return (
    <ResourceListScreen
      {...screenProps}
      query={query}
      rows={rows}
      listKey={kindFilter}
      getKey={({ name }) => name}
      getSearchFields={getInterfaceSearchFields}
      isInVlan={isInterfaceInVlan}
      renderRow={renderRow}
      searchPlaceholder={t('interfaces.searchPlaceholder')}
      actions={
        <>
          {!selectedNames && <AddInterfaceButton />}
          {screenProps.actions}
        </>
      }
      filters={
        <FilterChips
          options={KIND_FILTERS.map((value) => ({
            value,
            label: t(`portAreas.interface.list.filters.${value}`),
          }))}
          value={kindFilter}
          onChange={setKindFilter}
        />
      }
      emptyState={
        overview?.interfaces.error ? (
          <ErrorState error={overview.interfaces.error} onRetry={() => void query.refetch()} />
        ) : (
          <EmptyState
            icon={EthernetPort}
            title={t('portAreas.interface.list.emptyTitle')}
            detail={t('portAreas.interface.list.emptyDetail')}
          />
        )
      }
    />
  );
}
