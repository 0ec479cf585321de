import { getObject, listObjectChanges } from '../objectChanges';
import { isAclInUse, listAclChanges, listReferenceLocations } from './aclObjects';
import { getRuleLine, hasRules, listRuleEntries } from './entryText';
import { type Acl, type AclBinding, type AclConfig, type AclEntry, SEQUENCE_STEP } from './schema';

export const TEMPORARY_ACL_PREFIX = 'TRUNKLINE-TEMP-';

/** IOS-XE needs one request per removal, so past this many an ACL that is mostly replaced is recreated. */
const MAX_SEPARATE_REMOVAL_COUNT = 20;

/** A platform-neutral operation. Entries are added or removed in the given order. */
export type AclStep =
  | { type: 'create' | 'addEntries' | 'removeEntries'; acl: Acl; entries: AclEntry[] }
  | { type: 'delete' | 'resequence' | 'setStatistics'; acl: Acl }
  | { type: 'bind' | 'unbind'; binding: AclBinding };

interface EntryDifference {
  removedEntries: AclEntry[];
  addedEntries: AclEntry[];
}

function subtractEntries(entries: AclEntry[], otherEntries: AclEntry[]): AclEntry[] {
  const otherTexts = new Map(otherEntries.map(({ sequence, text }) => [sequence, text]));
  return entries.filter(({ sequence, text }) => otherTexts.get(sequence) !== text);
}

function compareEntries(before: Acl, after: Acl): EntryDifference {
  return {
    removedEntries: subtractEntries(before.entries, after.entries),
    addedEntries: subtractEntries(after.entries, before.entries),
  };
}

function isResequenced(before: Acl, after: Acl): boolean {
  return (
    before.entries.length === after.entries.length &&
    before.entries.some(({ sequence }, index) => sequence !== after.entries[index]?.sequence) &&
    after.entries.every(
      ({ sequence, text }, index) =>
        sequence === (index + 1) * SEQUENCE_STEP && text === before.entries[index]?.text,
    )
  );
}

/** True when the old and the new rules can exist side by side without changing a verdict that they share. */
function canOverlapRules(before: Acl, after: Acl): boolean {
  const { removedEntries, addedEntries } = compareEntries(before, after);
  const removedRules = listRuleEntries(removedEntries);
  const addedRules = listRuleEntries(addedEntries);
  // An ACL without rules permits everything, and its first rule activates the implicit deny.
  if (!hasRules(before.entries) || !hasRules(after.entries))
    return removedRules.length + addedRules.length <= 1;

  // A switch holds each sequence number, and each rule, only once.
  const removedSequences = new Set(removedRules.map(({ sequence }) => sequence));
  const removedTexts = new Set(removedRules.map(({ text }) => text));
  return (
    !addedEntries.some(({ sequence }) => removedSequences.has(sequence)) &&
    !addedRules.some(({ text }) => removedTexts.has(text))
  );
}

/** The bindings of an ACL that exist both before and after the change. */
function listRetainedBindings(currentConfig: AclConfig, desiredConfig: AclConfig, aclName: string) {
  return Object.entries(currentConfig.bindings)
    .filter(
      ([key, binding]) => binding.aclName === aclName && desiredConfig.bindings[key]?.aclName === aclName,
    )
    .map(([, binding]) => binding);
}

/**
 * Selects how to edit an ACL so that, at every step, each packet gets either its old or its new verdict.
 * `unsafe` means that no such order exists, because a user of the ACL cannot be moved to a copy.
 */
export function selectEditStrategy(
  currentConfig: AclConfig,
  desiredConfig: AclConfig,
  after: Acl,
  before: Acl = { ...after, entries: [] },
): 'resequence' | 'direct' | 'overlap' | 'copy' | 'unsafe' {
  if (currentConfig.context.hasResequenceCommand && isResequenced(before, after)) return 'resequence';
  const isReferenced = listReferenceLocations(currentConfig, after.name).length > 0;
  const isBound = listRetainedBindings(currentConfig, desiredConfig, after.name).length > 0;
  if (!isReferenced && !isBound) return 'direct';
  if (canOverlapRules(before, after)) return 'overlap';
  return isReferenced ? 'unsafe' : 'copy';
}

/** For an ACL that filters nothing meanwhile. Removing first frees the sequence numbers and rules to reuse. */
function planDirectEdit(before: Acl | undefined, acl: Acl): AclStep[] {
  const creation: AclStep = { type: 'create', acl, entries: acl.entries };
  if (!before) return [creation];
  const { removedEntries, addedEntries } = compareEntries(before, acl);
  if (removedEntries.length > Math.max(MAX_SEPARATE_REMOVAL_COUNT, before.entries.length / 2))
    return [{ type: 'delete', acl }, creation];
  return [
    { type: 'removeEntries', acl, entries: removedEntries },
    { type: 'addEntries', acl, entries: addedEntries },
  ];
}

/**
 * Adds from first to last, then removes from last to first. Each state is then one version of the ACL plus a
 * leading part of the other, so a packet's first match is its first match in one of the two versions.
 */
function planOverlappingEdit(before: Acl | undefined, acl: Acl): AclStep[] {
  if (!before || !hasRules(acl.entries)) return planDirectEdit(before, acl);
  const { removedEntries, addedEntries } = compareEntries(before, acl);
  return [
    { type: 'removeEntries', acl, entries: removedEntries.filter(({ text }) => !getRuleLine(text)) },
    { type: 'addEntries', acl, entries: addedEntries },
    { type: 'removeEntries', acl, entries: removedEntries.filter(({ text }) => getRuleLine(text)).reverse() },
  ];
}

function createTemporaryName(config: AclConfig): string {
  for (let suffix = 1; ; suffix++) {
    const name = TEMPORARY_ACL_PREFIX + suffix;
    if (!getObject(config.lists, name) && !isAclInUse(config, name)) return name;
  }
}

function planBindings(bindings: AclBinding[], aclName: string): AclStep[] {
  return bindings.map((binding) => ({ type: 'bind', binding: { ...binding, aclName } }));
}

function planEdit(currentConfig: AclConfig, desiredConfig: AclConfig, acl: Acl, before?: Acl): AclStep[] {
  switch (selectEditStrategy(currentConfig, desiredConfig, acl, before)) {
    case 'resequence':
      return [{ type: 'resequence', acl }];
    case 'direct':
      return planDirectEdit(before, acl);
    case 'overlap':
      return planOverlappingEdit(before, acl);
    case 'copy': {
      const bindings = listRetainedBindings(currentConfig, desiredConfig, acl.name);
      const copy = { ...acl, name: createTemporaryName(currentConfig), hasStatistics: false };
      return [
        { type: 'create', acl: copy, entries: listRuleEntries(acl.entries) },
        ...planBindings(bindings, copy.name),
        ...planDirectEdit(before, acl),
        ...planBindings(bindings, acl.name),
        { type: 'delete', acl: copy },
      ];
    }
    case 'unsafe':
      throw new Error(`desiredConfig must pass findRefusal; ACL ${acl.name} has no safe order of operations`);
  }
}

/** An ACL is complete before it is bound, and unbound before it is deleted. */
export function planAclSteps(currentConfig: AclConfig, desiredConfig: AclConfig): AclStep[] {
  const aclChanges = listAclChanges(currentConfig, desiredConfig);
  const bindingChanges = listObjectChanges(currentConfig.bindings, desiredConfig.bindings);
  const steps: AclStep[] = [];
  for (const { before, after } of bindingChanges) {
    if (before && !after) steps.push({ type: 'unbind', binding: before });
  }
  for (const { before, after } of aclChanges) {
    if (!after) continue;
    if (before && before.hasStatistics !== after.hasStatistics)
      steps.push({ type: 'setStatistics', acl: after });
    steps.push(...planEdit(currentConfig, desiredConfig, after, before));
  }
  for (const { after } of bindingChanges) {
    if (after) steps.push({ type: 'bind', binding: after });
  }
  for (const { before, after } of aclChanges) {
    if (before && !after) steps.push({ type: 'delete', acl: before });
  }
  return steps.filter((step) => step.type === 'create' || !('entries' in step) || step.entries.length > 0);
}
