import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import { listObjectChanges } from '../objectChanges';
import { createImpact } from '../shared/findings';
import {
  assessPolicyUse,
  describePolicyChanges,
  isPolicyInUse,
  listEntryChanges,
  listPolicyEntries,
} from '../shared/policyEntries';
import { hasUnsafeStep } from './entrySteps';
import { assessShadowedEntries } from './impactRules';
import { iosxePrefixListPlanner } from './iosxe';
import { formatEntryCommand, nxosPrefixListPlanner } from './nxos';
import type { PrefixListConfig } from './schema';

export const prefixListArea: ConfigArea<PrefixListConfig> = {
  id: 'prefixlist',
  nxos: nxosPrefixListPlanner,
  iosxe: iosxePrefixListPlanner,

  formatConfig({ prefixLists }) {
    return Object.values(prefixLists).flatMap((list) =>
      listPolicyEntries(list).map(({ sequence, entry }) => formatEntryCommand(list, sequence, entry)),
    );
  },

  describeChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.prefixLists, desiredConfig.prefixLists);
    return {
      ...describePolicyChanges(changes, (name) => t('routingAreas.prefixList.objectName', { name })),
      isDestructive: changes.flatMap(listEntryChanges).some(({ before }) => before),
      scope: {},
    };
  },

  assessImpact({ prefixLists, context }, desiredConfig) {
    return listObjectChanges(prefixLists, desiredConfig.prefixLists).flatMap((change) => [
      ...assessPolicyUse(change, context.references, t('routingAreas.prefixList.impact.deletedDetail')),
      ...(isPolicyInUse(change.before, context.references) && hasUnsafeStep(change)
        ? [createImpact('danger', 'routingAreas.prefixList.impact.absent')]
        : []),
      ...assessShadowedEntries(change),
    ]);
  },
};
