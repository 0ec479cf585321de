import type { ObjectChange } from '../objectChanges';
import { listEntryChanges } from '../shared/policyEntries';
import { formatPrefixRange, MAX_PREFIX_LIST_SEQUENCE, type PrefixList, type PrefixListEntry } from './schema';

export interface EntryStep {
  type: 'add' | 'remove';
  sequence: number;
  entry: PrefixListEntry;
}

const UNSPECIFIED_HOSTS = { ipv4: '0.0.0.0/32', ipv6: '::/128' };

function splitEntryChanges(change: ObjectChange<PrefixList>) {
  const entryChanges = listEntryChanges(change);
  const removals = entryChanges.flatMap(({ key, before }): EntryStep[] =>
    before ? [{ type: 'remove', sequence: Number(key), entry: before }] : [],
  );
  const additions = entryChanges.flatMap(({ key, after }): EntryStep[] =>
    after ? [{ type: 'add', sequence: Number(key), entry: after }] : [],
  );
  return { removals, additions };
}

function hasSameRange(left: EntryStep, right: EntryStep): boolean {
  return formatPrefixRange(left.entry) === formatPrefixRange(right.entry);
}

/** Neither platform edits an entry in place, or accepts a sequence number or a range twice. */
function areConflicting(left: EntryStep, right: EntryStep): boolean {
  return left.sequence === right.sequence || hasSameRange(left, right);
}

/**
 * True when some route can get a verdict between two steps that neither version of the list gives it. An entry
 * whose action alone changes is exempt, because its routes have one verdict in each version.
 */
export function hasUnsafeStep(change: ObjectChange<PrefixList>): boolean {
  const { removals, additions } = splitEntryChanges(change);
  return removals.some((removal) =>
    additions.some(
      (addition) => (removal.sequence === addition.sequence) !== hasSameRange(removal, addition),
    ),
  );
}

/**
 * Additions come first where the switch accepts that. Otherwise removals do; a list without entries does not exist
 * and then matches every route, so a last entry without effect keeps it defined while all others are replaced.
 */
export function listEntrySteps(change: ObjectChange<PrefixList>): EntryStep[] {
  const { removals, additions } = splitEntryChanges(change);
  if (!removals.some((removal) => additions.some((addition) => areConflicting(removal, addition))))
    return [...additions, ...removals.reverse()];

  const { before, after } = change;
  if (!before || !after || removals.length < Object.keys(before.entries).length)
    return [...removals, ...additions];

  let sequence = MAX_PREFIX_LIST_SEQUENCE;
  while (sequence in before.entries || sequence in after.entries) sequence -= 1;
  const entry: PrefixListEntry = {
    action: 'deny',
    prefix: UNSPECIFIED_HOSTS[after.family],
    minLength: null,
    maxLength: null,
  };
  return [{ type: 'add', sequence, entry }, ...removals, ...additions, { type: 'remove', sequence, entry }];
}
