import { t } from '../i18n/i18n';
import type { NextHop, Route } from '../model/layer3';
import { sortByKey } from '../model/naturalSort';
import { createPrefixKey } from './createPrefixKey';
import type { TableDefinition } from './TableDefinition';

function formatNextHops(nextHops: NextHop[]): string {
  return nextHops
    .map(({ ipAddress, interfaceName }) => `${ipAddress ?? ''} ${interfaceName ?? ''}`.trim())
    .join(', ');
}

export const routeTable: TableDefinition<Route> = {
  tableName: 'routes',
  getKey: ({ prefix, protocol }) => `${prefix} ${protocol}`,
  sortRows: (routes) => sortByKey(routes, ({ prefix }) => createPrefixKey(prefix)),
  getSearchFields: ({ prefix, protocol, nextHops }) => [prefix, protocol, formatNextHops(nextHops)],
  listColumns: () => [
    { header: t('tables.routes.prefix'), getValue: ({ prefix }) => prefix },
    { header: t('tables.fields.protocol'), getValue: ({ protocol }) => protocol },
    { header: t('tables.routes.distance'), getValue: ({ distance }) => distance },
    { header: t('tables.routes.metric'), getValue: ({ metric }) => metric },
    { header: t('tables.routes.nextHops'), getValue: ({ nextHops }) => formatNextHops(nextHops) },
  ],
};
