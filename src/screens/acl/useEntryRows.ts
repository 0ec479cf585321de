import { useMemo } from 'react';
import type { DraftEntry } from '../../lib/config/acl/draft';
import type { AclKind } from '../../lib/config/acl/schema';
import { createShadowSearch } from '../../lib/config/acl/shadowedEntries';
import type { HitCounts } from '../../lib/config/acl/status';

export interface EntryRowData {
  entry: DraftEntry;
  /** Among all entries, whatever the search shows. */
  index: number;
  kind: AclKind;
  hitCount: bigint | undefined;
  /** The earlier entry that shadows this one. */
  coveringSequence: number | undefined;
}

export function getEntrySearchFields({ entry }: EntryRowData) {
  return [entry.sequence, entry.text];
}

export function useEntryRows(
  entries: DraftEntry[],
  kind: AclKind,
  hitCounts: HitCounts | undefined,
): EntryRowData[] {
  const findShadowedEntries = useMemo(() => createShadowSearch(kind), [kind]);
  const coveringSequences = useMemo(() => findShadowedEntries(entries), [findShadowedEntries, entries]);
  return useMemo(
    () =>
      entries.map((entry, index) => ({
        entry,
        index,
        kind,
        hitCount: entry.text === entry.original?.text ? hitCounts?.[entry.original.sequence] : undefined,
        coveringSequence: coveringSequences.get(entry.sequence),
      })),
    [entries, kind, hitCounts, coveringSequences],
  );
}
