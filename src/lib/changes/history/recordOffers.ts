import isEqual from 'fast-deep-equal';
import type { FollowUpOffer } from '../ChangeDefinition';
import { getChangeDefinition } from '../changeDefinitions';
import type { ConfigChangeRequest } from '../ChangeRequest';
import { type ChangeRecord, mayHaveChangedSwitch } from './ChangeRecord';

/** The request that reverses one change through the planner and so keeps later work, or null if there is none. */
export function createUndoRequest(record: ChangeRecord): ConfigChangeRequest | null {
  const { request, state, expectedEdits } = record;
  const isOnSwitch = (state === 'applied' || state === 'failed') && mayHaveChangedSwitch(record);
  if (request.type !== 'config' || !isOnSwitch) return null;
  // The previous value of a secret is never stored, so an edit of a secret alone has no inverse.
  const edits = expectedEdits
    .flatMap((areaEdits) => areaEdits.edits)
    .filter(({ before, after }) => !isEqual(before, after))
    .map((edit) => ({ ...edit, before: edit.after, after: edit.before }));
  return edits.length > 0
    ? { type: 'config', areaId: request.areaId, edits, undoneRecordId: record.id }
    : null;
}

export function findFollowUpOffer(record: ChangeRecord): FollowUpOffer | null {
  const isIncomplete =
    record.reply !== null && (record.state === 'failed' || record.state === 'outcomeUnknown');
  return (isIncomplete && getChangeDefinition(record.request).getFollowUp?.(record.request, record)) || null;
}
