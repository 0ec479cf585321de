import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChips } from '../../../components/FilterChips';
import { NoResults } from '../../../components/NoResults';
import { useLogs } from '../../../hooks/useLogs';
import { useOverview } from '../../../hooks/useOverview';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import type { LogBuffer, LogEntry } from '../../../lib/model/system';
import {
  filterBySearchedPorts,
  getLogSearchFields,
  getSeverityGroup,
  type InterfaceNameIndex,
  listLogColumns,
  SEVERITY_GROUPS,
} from '../../../lib/tables/logTable';
import type { RouteProps } from '../../navigation/routeParams';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ResourceListScreen } from '../../shared/ResourceListScreen';
import { EditAreaButton } from '../../tables/editButtons';
import { LogRow } from './LogRow';
import { LogSheet } from './LogSheet';

const SEVERITY_FILTERS = ['all', ...SEVERITY_GROUPS] as const;
type SeverityFilter = (typeof SEVERITY_FILTERS)[number];

function filterBySeverity(entries: readonly LogEntry[], filter: SeverityFilter): readonly LogEntry[] {
  return filter === 'all' ? entries : entries.filter((entry) => getSeverityGroup(entry) === filter);
}

/** Uses the cached overview, so that this screen polls the log alone. */
function useInterfaceNameIndex(): InterfaceNameIndex {
  const interfaces = useOverview({ isEnabled: false }).data?.interfaces.data;
  return useMemo(
    () => new Map(interfaces?.map(({ name }) => [abbreviateInterfaceName(name), name])),
    [interfaces],
  );
}

export function LogsScreen({ route }: RouteProps<'Logs'>) {
  const { t } = useTranslation();
  const query = useLogs();
  const { entries, missingSetting } = query.data ?? {};
  const interfaceNames = useInterfaceNameIndex();
  const [searchText, setSearchText] = useState(route.params?.searchText ?? '');
  const [severityFilter, setSeverityFilter] = useState<SeverityFilter>('all');
  const [selectedEntry, setSelectedEntry] = useState<LogEntry>();
  const portEntries = useMemo(
    () => entries && filterBySearchedPorts(entries, searchText, interfaceNames),
    [entries, searchText, interfaceNames],
  );
  const rows = useMemo(
    () => portEntries && filterBySeverity(portEntries, severityFilter),
    [portEntries, severityFilter],
  );
  const renderRow = useCallback(
    (entry: LogEntry) => (
      <LogRow entry={entry} interfaceNames={interfaceNames} onPress={() => setSelectedEntry(entry)} />
    ),
    [interfaceNames],
  );
  const hasEntries = Boolean(entries?.length);
  const filterOptions = SEVERITY_FILTERS.map((value) => ({
    value,
    label: t(`diagnostics.logs.groups.${value}`),
    count: portEntries && filterBySeverity(portEntries, value).length,
  }));

  function renderEmptyState(): ReactNode {
    if (hasEntries) return <NoResults query={portEntries?.length ? '' : searchText} />;
    if (missingSetting) return <MissingSetting setting={missingSetting} />;
    return (
      <EmptyState
        icon={ScrollText}
        title={t('diagnostics.logs.emptyTitle')}
        detail={t('diagnostics.logs.emptyDetail')}
      />
    );
  }

  return (
    <ResourceListScreen
      title={t('diagnostics.logs.title')}
      query={query}
      rows={rows}
      rowCountText={t('diagnostics.logs.count', { count: rows?.length ?? 0 })}
      listKey={severityFilter}
      // A switch can log the same line twice within a second.
      getKey={(_entry, index) => String(index)}
      getSearchFields={getLogSearchFields}
      renderRow={renderRow}
      searchPlaceholder={t('diagnostics.logs.searchPlaceholder')}
      initialSearchText={searchText}
      onSearchTextChange={setSearchText}
      csvExport={{ tableName: 'logs', listColumns: listLogColumns }}
      actions={<EditAreaButton areaId="logging" label={t('common.edit')} variant="plain" />}
      filters={
        hasEntries && (
          <FilterChips options={filterOptions} value={severityFilter} onChange={setSeverityFilter} />
        )
      }
      listHeader={hasEntries && missingSetting && <MissingSetting setting={missingSetting} isCompact />}
      emptyState={renderEmptyState()}
    >
      <LogSheet
        entry={selectedEntry}
        interfaceNames={interfaceNames}
        onClose={() => setSelectedEntry(undefined)}
      />
    </ResourceListScreen>
  );
}

interface MissingSettingProps {
  setting: NonNullable<LogBuffer['missingSetting']>;
  isCompact?: boolean;
}

function MissingSetting({ setting, isCompact }: MissingSettingProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const key = `diagnostics.logs.missingSettings.${setting}` as const;
  const areaId = setting === 'snmp' ? 'snmp' : 'logging';
  const Container = isCompact ? Callout : EmptyState;
  return (
    <Container
      icon={isCompact ? Info : ScrollText}
      title={t(`${key}.title`)}
      detail={t(`${key}.detail`)}
      action={{ label: t(`${key}.action`), onPress: () => navigation.push('ConfigArea', { areaId }) }}
    />
  );
}
