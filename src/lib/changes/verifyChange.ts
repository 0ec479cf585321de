import { hasErrorKind } from '../model/switchError';
import type { ChangeContext } from './ChangeDefinition';
import { getChangeDefinition } from './changeDefinitions';
import type { ChangeRecord, ReadBack } from './history/ChangeRecord';

/** Some settings, such as private VLAN associations, apply seconds after the reply. */
export const READ_BACK_TIMEOUT_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 8000;

/** Reads until the switch agrees or `deadline` passes, at least once. Returns null if the last read failed. */
export async function readBackUntil(
  context: ChangeContext,
  record: ChangeRecord,
  deadline: number,
): Promise<ReadBack | null> {
  const { clock } = context.runtime.services;
  for (let delayMs = FIRST_RETRY_DELAY_MS; ; delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)) {
    let readBack: ReadBack | null = null;
    try {
      readBack = await getChangeDefinition(record.request).verifyOutcome(context, record.request, record);
    } catch (error) {
      // These last until the user acts, and repeated logins would lock the account.
      if (hasErrorKind(error, 'unauthorized', 'pinMismatch', 'cancelled')) return null;
    }
    const remainingMs = deadline - clock.getCurrentTime();
    if (readBack === 'matches' || readBack === 'unverifiable' || remainingMs <= 0) return readBack;
    await clock.waitForDelay(Math.min(delayMs, remainingMs));
  }
}

function decideState(
  { reply, readBack, settlesAt }: ChangeRecord,
  currentTime: number,
): ChangeRecord['state'] {
  if (reply === 'refused') return 'failed';
  if (readBack === 'matches') return 'applied';
  if (readBack === 'unverifiable') return reply === 'accepted' ? 'applied' : 'outcomeUnknown';
  return readBack === null || currentTime < settlesAt ? 'outcomeUnknown' : 'failed';
}

/** Stores the outcome that the record's reply and read-back support. */
export async function concludeChange(
  context: ChangeContext,
  readRecord: ChangeRecord,
): Promise<ChangeRecord> {
  const currentTime = context.runtime.services.clock.getCurrentTime();
  const state = decideState(readRecord, currentTime);
  const record = {
    ...readRecord,
    state,
    error: state === 'applied' ? null : readRecord.error,
    finishedAt: readRecord.finishedAt ?? currentTime,
  };
  try {
    if (record.readBack !== null)
      await getChangeDefinition(record.request).reconcileHistory?.(context, record.request, record);
  } catch {
    // Recovery repeats the reconciliation for as long as the record awaits a read-back.
    record.state = 'outcomeUnknown';
    record.readBack = null;
  }
  context.runtime.changeStore.saveOutcome(record);
  return record;
}
