import { t } from '../../i18n/i18n';
import type { ConfigArea } from '../ConfigArea';
import { listObjectChanges } from '../objectChanges';
import {
  assessPolicyUse,
  describePolicyChanges,
  listEntryChanges,
  listPolicyEntries,
} from '../shared/policyEntries';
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
      // An edited entry is removed before it is added again.
      isDestructive: changes.flatMap(listEntryChanges).some(({ before }) => before),
      scope: {},
    };
  },

  assessImpact({ prefixLists, context }, desiredConfig) {
    return listObjectChanges(prefixLists, desiredConfig.prefixLists).flatMap((change) => [
      ...assessPolicyUse(change, context.references, t('routingAreas.prefixList.impact.deletedDetail')),
      ...assessShadowedEntries(change),
    ]);
  },
};
