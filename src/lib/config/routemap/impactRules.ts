import { t } from '../../i18n/i18n';
import type { Impact } from '../impact';
import type { ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { listEntryChanges, listPolicyEntries } from '../shared/policyEntries';
import { matchesEveryRoute, type RouteMap, type RouteMapEntry } from './schema';

function endsEvaluation(entry: RouteMapEntry): boolean {
  return matchesEveryRoute(entry) && !entry.unmodelledLines.some((line) => line.startsWith('continue'));
}

export function assessUnreachableEntry(routeMap: RouteMap): Impact[] {
  const entries = listPolicyEntries(routeMap);
  const finalEntry = entries.find(({ entry }) => endsEvaluation(entry));
  const unreachableEntry = finalEntry && entries[entries.indexOf(finalEntry) + 1];
  if (!unreachableEntry) return [];
  return [
    {
      severity: 'warning',
      title: t('routingAreas.policy.shadowed', { sequence: unreachableEntry.sequence }),
      detail: t('routingAreas.routeMap.impact.matchesAllDetail', { sequence: finalEntry.sequence }),
    },
  ];
}

export function assessImplicitDeny({ entries }: RouteMap): Impact[] {
  if (Object.values(entries).some(({ action }) => action === 'permit')) return [];
  return [createImpact('warning', 'routingAreas.routeMap.impact.deniesAll')];
}

/** An entry exists before its first match clause, and loses its access list before it gains the next clause. */
export function assessUnconditionalEntries(change: ObjectChange<RouteMap>): Impact[] {
  return listEntryChanges(change)
    .filter(({ before, after }) => {
      if (!after || matchesEveryRoute(after)) return false;
      const aclName = before?.clauses.matchAccessList;
      return !before || (aclName !== undefined && aclName !== after.clauses.matchAccessList);
    })
    .map(({ key }) =>
      createImpact('warning', 'routingAreas.routeMap.impact.unconditional', { sequence: key }),
    );
}
