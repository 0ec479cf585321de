import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { useIpInterfaces } from '../../hooks/useIpInterfaces';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import type { IpInterface } from '../../lib/model/interfaces';
import { ipInterfaceTable } from '../../lib/tables/ipInterfaceTable';
import { EditInterfaceButton, isEditableInterface } from './editButtons';
import { formatVrfLabel } from './formatVrfLabel';
import { InterfaceLinkRow, VrfLinkRow } from './linkRows';
import { type RowSheetProps, type TableRowProps, TableScreen } from './TableScreen';
import { UpStatePill } from './UpStatePill';

const renderRow = (rowProps: TableRowProps<IpInterface>) => <IpInterfaceRow {...rowProps} />;

export function IpInterfacesScreen() {
  const { t } = useTranslation();
  const query = useIpInterfaces();

  function getSheetProps({
    interfaceName,
    vrfName,
    isUp,
    ipv4Addresses,
    ipv6Addresses,
  }: IpInterface): RowSheetProps {
    return {
      title: interfaceName,
      isTitleMono: true,
      accessory: <UpStatePill isUp={isUp} />,
      footer: isEditableInterface(interfaceName) && <EditInterfaceButton interfaceName={interfaceName} />,
      children: (
        <>
          <RowGroup>
            {ipv4Addresses.map((address, index) => (
              <KeyValueRow
                key={address}
                label={t(index === 0 ? 'tables.fields.ipv4' : 'tables.ipInterfaces.secondaryIpv4')}
                value={address}
                isMono
              />
            ))}
            {ipv6Addresses.map((address) => (
              <KeyValueRow key={address} label={t('tables.fields.ipv6')} value={address} isMono />
            ))}
          </RowGroup>
          <RowGroup>
            <InterfaceLinkRow label={t('tables.fields.interface')} interfaceName={interfaceName} />
            <VrfLinkRow vrfName={vrfName} />
          </RowGroup>
        </>
      ),
    };
  }

  return (
    <TableScreen
      title={t('tables.ipInterfaces.title')}
      table={ipInterfaceTable}
      query={query}
      rows={query.data}
      rowCountText={t('tables.ipInterfaces.count', { count: query.data?.length ?? 0 })}
      renderRow={renderRow}
      getSheetProps={getSheetProps}
      editAreaId="interface"
      searchPlaceholder={t('tables.ipInterfaces.searchPlaceholder')}
      emptyState={
        <EmptyState
          icon={Globe}
          title={t('tables.ipInterfaces.emptyTitle')}
          detail={t('tables.ipInterfaces.emptyDetail')}
        />
      }
    />
  );
}

function IpInterfaceRow({ row, onPress }: TableRowProps<IpInterface>) {
  const { t } = useTranslation();
  const vrfLabel = formatVrfLabel(row.vrfName);
  const addressLines = [row.ipv4Addresses, row.ipv6Addresses]
    .filter((addresses) => addresses.length > 0)
    .map(([text = '', ...others]) =>
      others.length > 0 ? t('tables.andMore', { text, count: others.length }) : text,
    );
  return (
    <ListRow
      title={abbreviateInterfaceName(row.interfaceName)}
      isTitleMono
      subtitle={addressLines.join('\n') || t('tables.ipInterfaces.noAddress')}
      isSubtitleMono={addressLines.length > 0}
      trailing={<UpStatePill isUp={row.isUp} />}
      onPress={onPress}
    >
      {vrfLabel !== null && (
        <Text variant="footnote" tone="muted">
          {vrfLabel}
        </Text>
      )}
    </ListRow>
  );
}
