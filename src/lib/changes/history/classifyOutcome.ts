import { type ChangeRecord, isRunning } from './ChangeRecord';

export type Outcome = ReturnType<typeof classifyOutcome>;

/** Refines a record's state into the cases that are worded differently. */
export function classifyOutcome(record: ChangeRecord) {
  const { state, reply, readBack, loginCheck } = record;
  if (isRunning(record)) return 'running';
  if (state === 'rolledBack') return 'rolledBack';
  if (state === 'outcomeUnknown') return readBack === 'unverifiable' ? 'unknowable' : 'unknown';
  if (state === 'failed' && reply === null) return 'notSent';
  if (state === 'failed') return readBack === 'unchanged' ? 'unchanged' : 'incomplete';
  if (loginCheck === 'refused') return 'loginRefused';
  return readBack === 'matches' ? 'verified' : 'accepted';
}
