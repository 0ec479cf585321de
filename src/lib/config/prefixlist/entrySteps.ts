import type { ObjectChange } from '../objectChanges';
import { listEntryChanges } from '../shared/policyEntries';
import { MAX_PREFIX_LIST_SEQUENCE, type PrefixList, type PrefixListEntry } from './schema';

export interface EntryStep {
  type: 'add' | 'remove';
  sequence: number;
  entry: PrefixListEntry;
}

const UNSPECIFIED_HOSTS = { ipv4: '0.0.0.0/32', ipv6: '::/128' };

/**
 * Neither platform edits an entry in place or accepts a duplicate, so removals come first. A list without entries
 * does not exist and then matches every route, so a harmless last entry holds it while all others are replaced.
 */
export function listEntrySteps(change: ObjectChange<PrefixList>): EntryStep[] {
  const entryChanges = listEntryChanges(change);
  const removals = entryChanges.flatMap(({ key, before }): EntryStep[] =>
    before ? [{ type: 'remove', sequence: Number(key), entry: before }] : [],
  );
  const additions = entryChanges.flatMap(({ key, after }): EntryStep[] =>
    after ? [{ type: 'add', sequence: Number(key), entry: after }] : [],
  );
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
