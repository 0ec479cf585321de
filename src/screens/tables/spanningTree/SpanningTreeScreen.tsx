import Crown from 'lucide-react-native/icons/crown';
import GitFork from 'lucide-react-native/icons/git-fork';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useSpanningTree } from '../../../hooks/useSpanningTree';
import { formatAge } from '../../../lib/format/time';
import { abbreviateInterfaceName } from '../../../lib/model/interfaceName';
import type { StpInstance } from '../../../lib/model/layer2';
import {
  formatInstanceName,
  getTopologyChangeAge,
  isBlockedPort,
  isRecentTopologyChange,
  stpTable,
} from '../../../lib/tables/stpTable';
import type { RouteProps } from '../../navigation/routeParams';
import { EditAreaButton } from '../editButtons';
import { type RowSheetProps, type TableRowProps, TableScreen } from '../TableScreen';
import { StpInstanceDetails } from './StpInstanceDetails';
import { StpSummary } from './StpSummary';

const renderRow = (rowProps: TableRowProps<StpInstance>) => <StpInstanceRow {...rowProps} />;

export function SpanningTreeScreen({ route }: RouteProps<'SpanningTree'>) {
  const { t } = useTranslation();
  const query = useSpanningTree();
  const instanceCount = query.data?.instances.length ?? 0;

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
      listHeader={query.data && instanceCount > 0 && <StpSummary spanningTree={query.data} />}
      emptyState={
        <EmptyState icon={GitFork} title={t('tables.stp.emptyTitle')} detail={t('tables.stp.emptyDetail')} />
      }
    />
  );
}

function StpInstanceRow({ row: instance, onPress }: TableRowProps<StpInstance>) {
  const { t } = useTranslation();
  const { isRoot, rootInterfaceName, rootMacAddress, ports } = instance;
  const blockedCount = ports.filter(isBlockedPort).length;
  const changeAgeSeconds = getTopologyChangeAge(instance);
  const rootPath = rootInterfaceName
    ? t('tables.stp.rootThrough', { interfaceName: abbreviateInterfaceName(rootInterfaceName) })
    : rootMacAddress;
  return (
    <ListRow
      icon={isRoot ? Crown : GitFork}
      iconTone={isRoot ? 'accent' : 'muted'}
      title={formatInstanceName(instance)}
      subtitle={isRoot ? t('tables.stp.isRoot') : rootPath}
      trailing={
        blockedCount > 0 && (
          <Pill tone="warning" label={t('tables.stp.blockedCount', { count: blockedCount })} />
        )
      }
      hasChevron
      onPress={onPress}
    >
      {isRecentTopologyChange(changeAgeSeconds) && (
        <Text variant="footnote" tone="warning">
          {t('tables.stp.changed', { age: formatAge(changeAgeSeconds) })}
        </Text>
      )}
    </ListRow>
  );
}
