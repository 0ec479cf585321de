import { t } from '../../i18n/i18n';
import { abbreviateInterfaceName } from '../../model/interfaceName';
import { isSafeText } from '../../model/safeText';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { listAclChanges, listAcls, listBindings, listReferenceLocations } from './aclObjects';
import { listRuleEntries } from './entryText';
import { planAclSteps, selectEditStrategy } from './planSteps';
import type { Acl, AclConfig } from './schema';

/** Another operator's edit, merged with the user's, can leave entries without their ACL. */
function hasOrphanedEntries(config: AclConfig): boolean {
  const listedEntryCount = listAcls(config).reduce((count, { entries }) => count + entries.length, 0);
  return listedEntryCount !== Object.keys(config.entries).length;
}

function findDuplicateSequence({ entries }: Acl): number | null {
  const earlierTexts = new Set<string>();
  for (const { sequence, text } of listRuleEntries(entries)) {
    if (earlierTexts.has(text)) return sequence;
    earlierTexts.add(text);
  }
  return null;
}

function findListRefusal(
  currentConfig: AclConfig,
  desiredConfig: AclConfig,
  { key: name, before, after }: ObjectChange<Acl>,
): string | null {
  const locations = listReferenceLocations(currentConfig, name).join(', ');
  if (!after) {
    if (locations) return t('policyAreas.acl.refusal.referenced', { name, locations });
    return listBindings(desiredConfig, name).length > 0 ? t('policyAreas.acl.refusal.editedElsewhere') : null;
  }
  if (before && before.kind !== after.kind) return t('policyAreas.acl.refusal.editedElsewhere');
  const maxSequence = currentConfig.context.maxSequences[after.kind] ?? 0;
  if ((after.entries.at(-1)?.sequence ?? 0) > maxSequence)
    return t('policyAreas.acl.refusal.sequenceRange', { maxSequence });
  const sequence = currentConfig.context.acceptsDuplicateRules ? null : findDuplicateSequence(after);
  if (sequence !== null) return t('policyAreas.acl.refusal.duplicate', { sequence });

  const isUnsafe = selectEditStrategy(currentConfig, desiredConfig, after, before) === 'unsafe';
  return isUnsafe ? t('policyAreas.acl.refusal.unsafeOrder', { name, locations }) : null;
}

function findBindingRefusal({ bindings, context }: AclConfig, desiredConfig: AclConfig): string | null {
  for (const { after } of listObjectChanges(bindings, desiredConfig.bindings)) {
    if (!after) continue;
    if (!Object.hasOwn(desiredConfig.lists, after.aclName))
      return t('policyAreas.acl.refusal.editedElsewhere');
    if (!context.bindableInterfaces[after.direction].includes(after.interfaceName))
      return t('policyAreas.acl.refusal.notBindable', {
        interfaceName: abbreviateInterfaceName(after.interfaceName),
      });
  }
  return null;
}

/** A remark typed on the command line can hold characters that the app never sends. */
function findUnsafeTextRefusal(currentConfig: AclConfig, desiredConfig: AclConfig): string | null {
  const unsafeEntry = planAclSteps(currentConfig, desiredConfig)
    .flatMap((step) => (step.type === 'create' || step.type === 'addEntries' ? step.entries : []))
    .find(({ text }) => !text.split('\n').every(isSafeText));
  return unsafeEntry ? t('policyAreas.acl.refusal.unsafeText', { sequence: unsafeEntry.sequence }) : null;
}

export function findAclRefusal(currentConfig: AclConfig, desiredConfig: AclConfig): string | null {
  if (hasOrphanedEntries(desiredConfig)) return t('policyAreas.acl.refusal.editedElsewhere');
  for (const change of listAclChanges(currentConfig, desiredConfig)) {
    const refusal = findListRefusal(currentConfig, desiredConfig, change);
    if (refusal) return refusal;
  }
  return (
    findBindingRefusal(currentConfig, desiredConfig) ?? findUnsafeTextRefusal(currentConfig, desiredConfig)
  );
}
