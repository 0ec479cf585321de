import { t } from '../i18n/i18n';
import { DEFAULT_VRF_NAME, type Vrf } from '../model/layer3';
import { sortNaturally } from '../model/naturalSort';
import { formatUpState } from './formatUpState';
import type { TableDefinition } from './TableDefinition';

export const vrfTable: TableDefinition<Vrf> = {
  tableName: 'vrfs',
  getKey: ({ name }) => name,
  sortRows: (vrfs) => sortNaturally(vrfs, ({ name }) => (name === DEFAULT_VRF_NAME ? '' : name)),
  getSearchFields: ({ name, routeDistinguisher, interfaceNames }) => [
    name,
    routeDistinguisher,
    ...interfaceNames,
  ],
  listColumns: () => [
    { header: t('common.name'), getValue: ({ name }) => name },
    { header: t('common.status'), getValue: ({ isUp }) => formatUpState(isUp) },
    { header: t('tables.vrfs.routeDistinguisher'), getValue: ({ routeDistinguisher }) => routeDistinguisher },
    { header: t('tables.fields.interfaces'), getValue: ({ interfaceNames }) => interfaceNames.join(', ') },
  ],
};
