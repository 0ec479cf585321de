import { t } from '../../i18n/i18n';
import type { Impact } from '../impact';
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
  if (!isApplicable) return [];
  return [
    {
      severity: IMPACT_SEVERITIES[name],
      title: t(`managementAreas.aaa.impact.${name}`),
      detail: t(`managementAreas.aaa.impact.${name}Detail`),
    },
  ];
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
