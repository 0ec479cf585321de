import Table2 from 'lucide-react-native/icons/table-2';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { useMacEntries } from '../../hooks/useMacEntries';
import type { MacEntry } from '../../lib/model/layer2';
import { macTable } from '../../lib/tables/macTable';
import type { RouteProps } from '../navigation/routeParams';
import { EditInterfaceButton, isEditableInterface } from './editButtons';
import { FindLinkRow, InterfaceLinkRow, VlanLinkRow } from './linkRows';
import { MacRow } from './MacRow';
import { type RowSheetProps, type TableRowProps, TableScreen } from './TableScreen';

const renderRow = (rowProps: TableRowProps<MacEntry>) => <MacRow {...rowProps} />;

export function MacTableScreen({ route, navigation }: RouteProps<'MacTable'>) {
  const { t } = useTranslation();
  const query = useMacEntries();

  function getSheetProps({ macAddress, vlanId, interfaceName, type }: MacEntry): RowSheetProps {
    return {
      title: macAddress,
      isTitleMono: true,
      accessory: <Pill label={t(`tables.mac.types.${type}`)} />,
      footer: isEditableInterface(interfaceName) && <EditInterfaceButton interfaceName={interfaceName} />,
      children: (
        <RowGroup>
          <KeyValueRow label={t('tables.fields.macAddress')} value={macAddress} isMono />
          <InterfaceLinkRow label={t('tables.fields.port')} interfaceName={interfaceName} />
          {vlanId !== null && <VlanLinkRow vlanId={vlanId} />}
          <KeyValueRow
            label={t('tables.mac.findInArp')}
            onPress={() => navigation.push('ArpTable', { searchText: macAddress })}
          />
          <FindLinkRow address={macAddress} />
        </RowGroup>
      ),
    };
  }

  return (
    <TableScreen
      title={t('tables.mac.title')}
      table={macTable}
      query={query}
      rows={query.data}
      rowCountText={t('tables.mac.count', { count: query.data?.length ?? 0 })}
      renderRow={renderRow}
      getSheetProps={getSheetProps}
      editAreaId="interface"
      searchPlaceholder={t('tables.mac.searchPlaceholder')}
      initialSearchText={route.params?.searchText}
      emptyState={
        <EmptyState icon={Table2} title={t('tables.mac.emptyTitle')} detail={t('tables.mac.emptyDetail')} />
      }
    />
  );
}
