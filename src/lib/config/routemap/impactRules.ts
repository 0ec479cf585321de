import { t } from '../../i18n/i18n';
import type { Impact } from '../impact';
import { createImpact } from '../shared/findings';
import { listPolicyEntries } from '../shared/policyEntries';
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
