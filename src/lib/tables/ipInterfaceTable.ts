import { t } from '../i18n/i18n';
import type { IpInterface } from '../model/interfaces';
import { sortNaturally } from '../model/naturalSort';
import { formatUpState } from './formatUpState';
import type { TableDefinition } from './TableDefinition';

export const ipInterfaceTable: TableDefinition<IpInterface> = {
  tableName: 'ip-interfaces',
  getKey: ({ interfaceName }) => interfaceName,
  sortRows: (ipInterfaces) => sortNaturally(ipInterfaces, ({ interfaceName }) => interfaceName),
  getSearchFields: ({ interfaceName, vrfName, isUp, ipv4Addresses, ipv6Addresses }) => [
    interfaceName,
    vrfName,
    formatUpState(isUp),
    ...ipv4Addresses,
    ...ipv6Addresses,
  ],
  listColumns: () => [
    { header: t('tables.fields.interface'), getValue: ({ interfaceName }) => interfaceName },
    { header: t('common.status'), getValue: ({ isUp }) => formatUpState(isUp) },
    { header: t('tables.fields.vrf'), getValue: ({ vrfName }) => vrfName },
    { header: t('tables.fields.ipv4'), getValue: ({ ipv4Addresses }) => ipv4Addresses.join(', ') },
    { header: t('tables.fields.ipv6'), getValue: ({ ipv6Addresses }) => ipv6Addresses.join(', ') },
  ],
};
