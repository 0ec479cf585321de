import type { ChangeRecord } from './ChangeRecord';

/** Maps the ID of each undone change to the undo that is still in effect. `records` are newest first. */
export function indexUndoRecords(records: readonly ChangeRecord[]): Map<string, ChangeRecord> {
  const undoRecords = new Map<string, ChangeRecord>();
  for (const record of records) {
    const { id, state, request } = record;
    const isInEffect = state === 'applied' && !undoRecords.has(id);
    if (isInEffect && request.type === 'config' && request.undoneRecordId)
      undoRecords.set(request.undoneRecordId, record);
  }
  return undoRecords;
}
