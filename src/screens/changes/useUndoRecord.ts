import { useChangeRecords } from '../../hooks/useChangeRecords';
import type { ChangeRecord } from '../../lib/changes/history/ChangeRecord';
import { indexUndoRecords } from '../../lib/changes/history/indexUndoRecords';

/** The later change that undid `recordId`, if there is one. */
export function useUndoRecord(profileId: string, recordId: string): ChangeRecord | undefined {
  return indexUndoRecords(useChangeRecords(profileId)).get(recordId);
}
