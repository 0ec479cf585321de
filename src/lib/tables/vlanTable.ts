import { t } from '../i18n/i18n';
import type { Vlan } from '../model/layer2';
import type { TableDefinition } from './TableDefinition';

export const vlanTable: TableDefinition<Vlan> = {
  tableName: 'vlans',
  getKey: ({ id }) => String(id),
  sortRows: (vlans) => [...vlans].sort((left, right) => left.id - right.id),
  getSearchFields: ({ id, name, interfaceNames }) => [`vlan${id}`, name, ...interfaceNames],
  isInVlan: ({ id }, vlanId) => id === vlanId,
  listColumns: () => [
    { header: t('tables.fields.vlan'), getValue: ({ id }) => id },
    { header: t('common.name'), getValue: ({ name }) => name },
    { header: t('common.status'), getValue: ({ state }) => state },
    { header: t('tables.fields.ports'), getValue: ({ interfaceNames }) => interfaceNames.join(', ') },
  ],
};
