import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { indentLines } from '../shared/commandText';
import {
  assessPolicyUse,
  describePolicyChanges,
  isPolicyInUse,
  listEntryChanges,
  listPolicyEntries,
} from '../shared/policyEntries';
import { formatClauseLines, listClauseSteps } from './clauses';
import { assessImplicitDeny, assessUnconditionalEntries, assessUnreachableEntry } from './impactRules';
import { iosxeRouteMapPlanner } from './iosxe';
import { nxosRouteMapPlanner } from './nxos';
import type { RouteMapConfig, RouteMapEntry } from './schema';

function isRemoval({ before, after }: ObjectChange<RouteMapEntry>): boolean {
  if (!before || !after) return !after;
  return (
    before.action !== after.action ||
    listClauseSteps(before.clauses, after.clauses).some(({ type }) => type === 'remove')
  );
}

/** An IOS-XE outline separates an interface's type from its number. */
function listPolicyRoutedInterfaces({ context }: RouteMapConfig, routeMapName: string): string[] {
  return context.references
    .filter(({ name, location }) => name === routeMapName && location.startsWith('interface '))
    .map(({ location }) => location.split(' ').slice(1).join(''));
}

export const routeMapArea: ConfigArea<RouteMapConfig> = {
  id: 'routemap',
  nxos: nxosRouteMapPlanner,
  iosxe: iosxeRouteMapPlanner,

  formatConfig({ routeMaps }) {
    return Object.values(routeMaps).flatMap((routeMap) =>
      listPolicyEntries(routeMap).flatMap(({ sequence, entry: { action, description, clauses } }) => [
        `route-map ${routeMap.name} ${action} ${sequence}`,
        ...indentLines([
          ...(description ? [`description ${description}`] : []),
          ...formatClauseLines(clauses),
        ]),
      ]),
    );
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.routeMaps, desiredConfig.routeMaps);
    return {
      ...describePolicyChanges(changes, (name) => t('routingAreas.routeMap.objectName', { name })),
      isDestructive: changes.some((change) => !change.after || listEntryChanges(change).some(isRemoval)),
      scope: { interfaceNames: changes.flatMap(({ key }) => listPolicyRoutedInterfaces(currentConfig, key)) },
    };
  },

  assessImpact({ routeMaps, context }, desiredConfig) {
    return listObjectChanges(routeMaps, desiredConfig.routeMaps).flatMap((change) => [
      ...assessPolicyUse(change, context.references, t('routingAreas.routeMap.impact.deletedDetail')),
      ...(isPolicyInUse(change.after, context.references) ? assessUnconditionalEntries(change) : []),
      ...(change.after ? [...assessUnreachableEntry(change.after), ...assessImplicitDeny(change.after)] : []),
    ]);
  },
};
