import { t } from '../i18n/i18n';
import type { MacEntry } from '../model/layer2';
import { sortByKey, sortNaturally } from '../model/naturalSort';
import type { TableDefinition } from './TableDefinition';

/** Sorts after every VLAN ID, so that the switch's own addresses come last. */
const NO_VLAN_RANK = 0xffff;

/** By VLAN, port and address. Only the distinct ports are sorted naturally, which is the slow part. */
function sortMacEntries(entries: readonly MacEntry[]): MacEntry[] {
  const portNames = sortNaturally([...new Set(entries.map(({ interfaceName }) => interfaceName))]);
  const portRanks = new Map(portNames.map((portName, index) => [portName, index]));
  return sortByKey(
    entries,
    ({ vlanId, interfaceName, macAddress }) =>
      String.fromCharCode(vlanId ?? NO_VLAN_RANK, portRanks.get(interfaceName) ?? 0) + macAddress,
  );
}

export const macTable: TableDefinition<MacEntry> = {
  tableName: 'mac',
  getKey: ({ vlanId, macAddress, interfaceName }) => `${vlanId} ${macAddress} ${interfaceName}`,
  sortRows: sortMacEntries,
  getSearchFields: ({ macAddress, vlanId, interfaceName, type }) => [
    macAddress,
    vlanId && `vlan${vlanId}`,
    interfaceName,
    type,
  ],
  isInVlan: (entry, vlanId) => entry.vlanId === vlanId,
  listColumns: () => [
    { header: t('tables.fields.vlan'), getValue: ({ vlanId }) => vlanId },
    { header: t('tables.fields.macAddress'), getValue: ({ macAddress }) => macAddress },
    { header: t('tables.fields.port'), getValue: ({ interfaceName }) => interfaceName },
    { header: t('tables.mac.type'), getValue: ({ type }) => type },
  ],
};
