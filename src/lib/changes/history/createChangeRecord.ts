import { SwitchError } from '../../model/switchError';
import type { ChangeContext, ChangePlan } from '../ChangeDefinition';
import { describeChangeError } from '../ChangeRefusedError';
import { scrubSecrets } from '../config/secretMasking';
import { getEndpointKey } from '../createWriteLock';
import { type ChangeRecord, MAX_NOTE_LENGTH } from './ChangeRecord';

export function normalizeNote(note: string): string {
  return note.trim().slice(0, MAX_NOTE_LENGTH);
}

export function createChangeRecord(
  { runtime, connection }: ChangeContext,
  plan: ChangePlan,
  note: string,
): ChangeRecord {
  const { request, draft } = plan;
  const createdAt = runtime.services.clock.getCurrentTime();
  return {
    id: runtime.services.createUuid(),
    profileId: connection.profileId,
    sequence: runtime.changeStore.getNextSequence(connection.profileId),
    createdAt,
    endpoint: getEndpointKey(connection),
    username: connection.username,
    area: draft.area,
    title: plan.title,
    note: normalizeNote(note),
    isDestructive: plan.isDestructive,
    request: request.type === 'config' ? { ...request, edits: [] } : request,
    expectedEdits: draft.expectedEdits ?? [],
    evidence: draft.evidence,
    operationTexts: plan.operationTexts,
    diffLines: plan.diffLines,
    state: 'checkpointing',
    stateBeforeRollback: null,
    checkpointName: null,
    reply: null,
    appliedCount: 0,
    settlesAt: createdAt,
    finishedAt: null,
    readBack: null,
    loginCheck: null,
    error: null,
  };
}

/** Keeps the switch's text apart from the app's wording, so that a log can be shown in a fixed-width font. */
export function createRecordError(error: unknown, secrets: string[] = []): ChangeRecord['error'] {
  if (!(error instanceof SwitchError)) return { ...describeChangeError(error), switchMessage: null };
  const { title, detail } = describeChangeError(new SwitchError(error.kind, error.message));
  const switchMessage = error.switchMessage && scrubSecrets(error.switchMessage, secrets);
  // The switch's own reason replaces the general advice for a refusal.
  return { title, detail: error.kind === 'rejected' && switchMessage ? '' : detail, switchMessage };
}
