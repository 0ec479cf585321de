import Crown from 'lucide-react-native/icons/crown';
import GitFork from 'lucide-react-native/icons/git-fork';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Pill } from '../../../components/Pill';
import { useSpanningTree } from '../../../hooks/useSpanningTree';
import type { StpInstance } from '../../../lib/model/layer2';
import { formatInstanceName, stpTable } from '../../../lib/tables/stpTable';
import type { RouteProps } from '../../navigation/routeParams';
import { EditAreaButton } from '../editButtons';
import { type RowSheetProps, type TableRowProps, TableScreen } from '../TableScreen';
import { StpInstanceDetails } from './StpInstanceDetails';
import { StpInstanceRow } from './StpInstanceRow';
import { StpSummary } from './StpSummary';

export function SpanningTreeScreen({ route }: RouteProps<'SpanningTree'>) {
  const { t } = useTranslation();
  const query = useSpanningTree();
  const instanceCount = query.data?.instances.length ?? 0;
  const [searchText, setSearchText] = useState(route.params?.searchText ?? '');
  const renderRow = useCallback(
    (rowProps: TableRowProps<StpInstance>) => <StpInstanceRow {...rowProps} searchText={searchText} />,
    [searchText],
  );

  function getSheetProps(instance: StpInstance): RowSheetProps {
    return {
      title: formatInstanceName(instance),
      accessory: instance.isRoot && <Pill label={t('tables.stp.root')} tone="accent" icon={Crown} />,
      footer: <EditAreaButton areaId="stp" label={t('tables.stp.edit')} />,
      children: <StpInstanceDetails instance={instance} />,
    };
  }

  return (
    <TableScreen
      title={t('tables.stp.title')}
      table={stpTable}
      query={query}
      rows={query.data?.instances}
      rowCountText={t('tables.stp.count', { count: instanceCount })}
      renderRow={renderRow}
      getSheetProps={getSheetProps}
      editAreaId="stp"
      searchPlaceholder={t('tables.stp.searchPlaceholder')}
      initialSearchText={route.params?.searchText}
      onSearchTextChange={setSearchText}
      listHeader={
        query.data && searchText === '' && instanceCount > 0 && <StpSummary spanningTree={query.data} />
      }
      emptyState={
        <EmptyState icon={GitFork} title={t('tables.stp.emptyTitle')} detail={t('tables.stp.emptyDetail')} />
      }
    />
  );
}
