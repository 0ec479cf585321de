import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { VStack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useArpEntries } from '../../hooks/useArpEntries';
import { formatDuration } from '../../lib/format/time';
import type { ArpEntry } from '../../lib/model/layer3';
import { arpTable } from '../../lib/tables/arpTable';
import type { RouteProps } from '../navigation/routeParams';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { EditInterfaceButton, isEditableInterface } from './editButtons';
import { formatVrfLabel } from './formatVrfLabel';
import { InterfaceLabel } from './InterfaceLabel';
import { FindLinkRow, InterfaceLinkRow, VrfLinkRow } from './linkRows';
import { type RowSheetProps, type TableRowProps, TableScreen } from './TableScreen';
import { useAddressFamily } from './useAddressFamily';

const renderRow = (rowProps: TableRowProps<ArpEntry>) => <ArpRow {...rowProps} />;

function getSheetProps(entry: ArpEntry): RowSheetProps {
  const { ipAddress, interfaceName } = entry;
  return {
    title: ipAddress,
    isTitleMono: true,
    footer: isEditableInterface(interfaceName) && <EditInterfaceButton interfaceName={interfaceName} />,
    children: <ArpDetails entry={entry} />,
  };
}

export function ArpTableScreen({ route }: RouteProps<'ArpTable'>) {
  const { t } = useTranslation();
  const { family, familyControl, handleSearchTextChange } = useAddressFamily(route.params?.searchText);
  const query = useArpEntries(family);
  return (
    <TableScreen
      title={t(`tables.arp.${family}.title`)}
      table={arpTable}
      query={query}
      rows={query.data}
      rowCountText={t('tables.arp.count', { count: query.data?.length ?? 0 })}
      listKey={family}
      renderRow={renderRow}
      getSheetProps={getSheetProps}
      editAreaId="interface"
      searchPlaceholder={t('tables.arp.searchPlaceholder')}
      initialSearchText={route.params?.searchText}
      onSearchTextChange={handleSearchTextChange}
      filters={familyControl}
      emptyState={
        <EmptyState
          icon={ArrowLeftRight}
          title={t(`tables.arp.${family}.emptyTitle`)}
          detail={t('tables.arp.emptyDetail')}
        />
      }
    />
  );
}

function ArpRow({
  row: { ipAddress, macAddress, interfaceName, vrfName },
  onPress,
}: TableRowProps<ArpEntry>) {
  const { t } = useTranslation();
  const vrfLabel = formatVrfLabel(vrfName);
  return (
    <ListRow
      title={ipAddress}
      isTitleMono
      subtitle={macAddress}
      isSubtitleMono
      trailing={
        <VStack gap="none" align="flex-end">
          {interfaceName !== null && <InterfaceLabel interfaceName={interfaceName} />}
          {vrfLabel !== null && (
            <Text variant="caption" tone="muted" align="right">
              {vrfLabel}
            </Text>
          )}
        </VStack>
      }
      onPress={onPress}
    >
      {macAddress === null && (
        <Text variant="footnote" tone="warning">
          {t('tables.arp.incomplete')}
        </Text>
      )}
    </ListRow>
  );
}

function ArpDetails({
  entry: { ipAddress, macAddress, interfaceName, vrfName, ageSeconds },
}: {
  entry: ArpEntry;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {macAddress === null && (
        <Callout
          tone="warning"
          icon={TriangleAlert}
          title={t('tables.arp.noReply')}
          detail={t('tables.arp.incompleteDetail')}
        />
      )}
      <RowGroup>
        <KeyValueRow label={t('tables.fields.ipAddress')} value={ipAddress} isMono />
        {macAddress !== null && (
          <KeyValueRow
            label={t('tables.fields.macAddress')}
            value={macAddress}
            isMono
            onPress={() => navigation.push('MacTable', { searchText: macAddress })}
          />
        )}
        <InterfaceLinkRow label={t('tables.fields.interface')} interfaceName={interfaceName} />
        {vrfName !== null && <VrfLinkRow vrfName={vrfName} />}
        {ageSeconds !== null && (
          <KeyValueRow label={t('tables.arp.age')} value={formatDuration(ageSeconds)} />
        )}
        {macAddress !== null && <FindLinkRow address={macAddress} />}
      </RowGroup>
    </>
  );
}
