import { t } from '../i18n/i18n';
import type { ArpEntry } from '../model/layer3';
import { sortByKey } from '../model/naturalSort';
import { createPrefixKey } from './createPrefixKey';
import type { TableDefinition } from './TableDefinition';

export const arpTable: TableDefinition<ArpEntry> = {
  tableName: 'arp',
  getKey: ({ vrfName, ipAddress, interfaceName }) => `${vrfName} ${ipAddress} ${interfaceName}`,
  sortRows: (entries) => sortByKey(entries, ({ ipAddress }) => createPrefixKey(ipAddress)),
  getSearchFields: ({ ipAddress, macAddress, interfaceName, vrfName }) => [
    ipAddress,
    macAddress ?? t('tables.arp.incomplete'),
    interfaceName,
    vrfName,
  ],
  listColumns: () => [
    { header: t('tables.fields.ipAddress'), getValue: ({ ipAddress }) => ipAddress },
    { header: t('tables.fields.macAddress'), getValue: ({ macAddress }) => macAddress },
    { header: t('tables.fields.interface'), getValue: ({ interfaceName }) => interfaceName },
    { header: t('tables.fields.vrf'), getValue: ({ vrfName }) => vrfName },
    { header: t('tables.arp.ageSeconds'), getValue: ({ ageSeconds }) => ageSeconds },
  ],
};
