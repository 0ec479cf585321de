import { getRuleLine } from './entryText';
import { type AclEntry, SEQUENCE_STEP } from './schema';

export interface DraftEntry extends AclEntry {
  /** The entry as it is on the switch; absent for a new one. */
  original?: AclEntry;
  isMoved?: boolean;
}

/** The entries of one ACL while the user edits them. Every operation returns a new draft. */
export interface AclDraft {
  /** In sequence order. */
  entries: DraftEntry[];
  originalEntries: AclEntry[];
  isInUse: boolean;
  isResequenced: boolean;
}

export function createDraftEntries(originalEntries: AclEntry[]): DraftEntry[] {
  return originalEntries.map((original) => ({ ...original, original }));
}

export function createDraft(originalEntries: AclEntry[], isInUse: boolean): AclDraft {
  return { entries: createDraftEntries(originalEntries), originalEntries, isInUse, isResequenced: false };
}

export function getEntryStatus({
  sequence,
  text,
  original,
  isMoved,
}: DraftEntry): 'new' | 'edited' | 'moved' | null {
  if (!original) return 'new';
  if (text !== original.text) return 'edited';
  return isMoved && sequence !== original.sequence ? 'moved' : null;
}

export function countDraftEdits({ entries, originalEntries, isResequenced }: AclDraft): number {
  const deletedCount = originalEntries.length - entries.filter(({ original }) => original).length;
  return entries.filter(getEntryStatus).length + deletedCount + Number(isResequenced);
}

/** The sequence number for an insertion before `entries[index]`. Without a gap it is that entry's own number. */
export function suggestSequence(entries: AclEntry[], index: number): number {
  const previousSequence = entries[index - 1]?.sequence ?? 0;
  const nextSequence = entries[index]?.sequence;
  if (nextSequence === undefined) return previousSequence + SEQUENCE_STEP;
  return Math.ceil((previousSequence + nextSequence) / 2);
}

/** Inserts `entry` at its sequence number, and shifts following entries up as far as the next gap. */
function insertEntry(entries: DraftEntry[], entry: DraftEntry): DraftEntry[] {
  const precedingEntries = entries.filter(({ sequence }) => sequence < entry.sequence);
  let previousSequence = 0;
  return [...precedingEntries, entry, ...entries.slice(precedingEntries.length)].map((nextEntry) => {
    previousSequence = Math.max(nextEntry.sequence, previousSequence + 1);
    return previousSequence === nextEntry.sequence ? nextEntry : { ...nextEntry, sequence: previousSequence };
  });
}

/** In an ACL that is in use, a rule's replacement takes an adjacent number, so that it can be added first. */
function avoidReplacedSequence(
  { entries, originalEntries, isInUse }: AclDraft,
  { sequence, text }: AclEntry,
): number {
  const replacedEntry = originalEntries.find((original) => original.sequence === sequence);
  const replacedRule = replacedEntry && getRuleLine(replacedEntry.text);
  if (!isInUse || !replacedRule || replacedRule === getRuleLine(text)) return sequence;
  if (entries.some((entry) => entry.sequence === sequence)) return sequence;
  const usedSequences = new Set([...entries, ...originalEntries].map((entry) => entry.sequence));
  return (
    [sequence - 1, sequence + 1].find((candidate) => candidate > 0 && !usedSequences.has(candidate)) ??
    sequence
  );
}

export function deleteEntry(draft: AclDraft, sequence: number): AclDraft {
  return { ...draft, entries: draft.entries.filter((entry) => entry.sequence !== sequence) };
}

/** Adds `entry`, or replaces `editedEntry` with it. */
export function saveEntry(draft: AclDraft, entry: AclEntry, editedEntry?: DraftEntry): AclDraft {
  const remainder = editedEntry ? deleteEntry(draft, editedEntry.sequence) : draft;
  const savedEntry = {
    text: entry.text,
    sequence: avoidReplacedSequence(remainder, entry),
    original: editedEntry?.original,
    isMoved: editedEntry?.isMoved || entry.sequence !== editedEntry?.sequence,
  };
  const savedDraft = { ...draft, entries: insertEntry(remainder.entries, savedEntry) };
  const isReverted =
    !savedEntry.isMoved && entry.text === editedEntry?.original?.text && entry.text !== editedEntry.text;
  if (!isReverted) return savedDraft;
  // Moving an unchanged entry to its own index returns it to its original number.
  const index = savedDraft.entries.indexOf(savedEntry);
  return moveEntry(savedDraft, index, index);
}

/** Renumbers the entry at `fromIndex` so that it ends up at `toIndex`. */
export function moveEntry(draft: AclDraft, fromIndex: number, toIndex: number): AclDraft {
  const entry = draft.entries[fromIndex];
  if (!entry) throw new RangeError(`fromIndex must be the index of an entry; received ${fromIndex}`);
  const { entries } = deleteEntry(draft, entry.sequence);
  const originalSequence = entry.text === entry.original?.text ? entry.original.sequence : 0;
  const fitsOriginalSequence =
    originalSequence > (entries[toIndex - 1]?.sequence ?? 0) &&
    originalSequence < (entries[toIndex]?.sequence ?? Infinity);
  const sequence = fitsOriginalSequence ? originalSequence : suggestSequence(entries, toIndex);
  return { ...draft, entries: insertEntry(entries, { ...entry, sequence, isMoved: true }) };
}

export function canResequence({ entries }: AclDraft): boolean {
  return entries.some(({ sequence }, index) => sequence !== (index + 1) * SEQUENCE_STEP);
}

export function resequenceEntries(draft: AclDraft): AclDraft {
  const entries = draft.entries.map((entry, index) => ({ ...entry, sequence: (index + 1) * SEQUENCE_STEP }));
  return { ...draft, entries, isResequenced: true };
}
