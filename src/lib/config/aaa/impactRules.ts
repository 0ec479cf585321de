import type { Impact } from '../impact';
import { createImpact } from '../shared/findings';
import { listAdministratorNames } from './accountRules';
import { listAaaChanges } from './listAaaChanges';
import { type AaaConfig, getMethodGroupName, hasLocalFallback } from './schema';

const IMPACT_SEVERITIES = {
  noFallback: 'danger',
  noFallbackAccount: 'danger',
  newModel: 'danger',
  localAuthorisation: 'warning',
  listRemoved: 'warning',
  noKey: 'warning',
} as const;

function createImpacts(name: keyof typeof IMPACT_SEVERITIES, isApplicable: boolean): Impact[] {
  return isApplicable ? [createImpact(IMPACT_SEVERITIES[name], `managementAreas.aaa.impact.${name}`)] : [];
}

export function assessAaaImpact(currentConfig: AaaConfig, desiredConfig: AaaConfig): Impact[] {
  const { servers, methodLists, enablesNewModel } = listAaaChanges(currentConfig, desiredConfig);
  const editedLists = methodLists.flatMap(({ after }) => (after ? [after] : []));
  const hasAdministrator = listAdministratorNames(desiredConfig.users).length > 0;
  return [
    ...createImpacts('noFallback', !editedLists.every(hasLocalFallback)),
    ...createImpacts('noFallbackAccount', editedLists.some(hasLocalFallback) && !hasAdministrator),
    ...createImpacts('newModel', enablesNewModel),
    ...createImpacts(
      'localAuthorisation',
      currentConfig.context.isAuthorisationLocal && editedLists.flat().some(getMethodGroupName),
    ),
    ...createImpacts(
      'listRemoved',
      methodLists.some(({ after }) => !after),
    ),
    ...createImpacts(
      'noKey',
      servers.some(({ before, after }) => !before && !after?.key),
    ),
  ];
}
