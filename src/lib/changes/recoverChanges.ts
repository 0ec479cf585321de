import isEqual from 'fast-deep-equal';
import type { SwitchConnection } from '../connection/createSwitchConnection';
import type { AppRuntime } from '../createAppRuntime';
import type { ChangeContext } from './ChangeDefinition';
import { getEndpointKey } from './createWriteLock';
import { type ChangeRecord, isAwaitingReadBack, type ReadBack } from './history/ChangeRecord';
import { readOptional } from './readOptional';
import { concludeChange, readBackUntil } from './verifyChange';

/** After a change of address, the record's checkpoint shows that the switch is still the same one. */
async function isSameSwitch(connection: SwitchConnection, record: ChangeRecord): Promise<boolean> {
  if (record.endpoint === getEndpointKey(connection)) return true;
  if (record.checkpointName === null) return false;
  const checkpoints = await connection.driver.getCheckpoints();
  return checkpoints.some(({ name }) => name === record.checkpointName);
}

async function readBackInterruptedChange(
  context: ChangeContext,
  record: ChangeRecord,
): Promise<ReadBack | null> {
  if (!(await isSameSwitch(context.connection, record))) return 'unverifiable';
  const isRepeated = context.runtime.changeStore.records
    .listDocuments(record.profileId)
    .filter(({ sequence, state }) => sequence > record.sequence && state === 'applied')
    .some(({ operationTexts }) => isEqual(operationTexts, record.operationTexts));
  // Once the user has repeated the change, the switch shows the second attempt, so the earlier read stands.
  return isRepeated ? (record.readBack ?? 'unverifiable') : readBackUntil(context, record, 0);
}

/** Reads back each change whose outcome is unknown, oldest first. The caller ensures that no write is running. */
export async function resolveUnknownOutcomes(context: ChangeContext): Promise<void> {
  const { records } = context.runtime.changeStore;
  const { profileId } = context.connection;
  for (const record of records.listDocuments(profileId).filter(isAwaitingReadBack).reverse()) {
    const readBack = await readOptional(readBackInterruptedChange(context, record));
    const isUnmodified = records.findDocument(profileId, record.id) === record;
    if (readBack !== null && isUnmodified) await concludeChange(context, { ...record, readBack });
  }
}

/** Settles what a lost reply or termination left open. It never writes to the switch, and sends nothing if nothing is open. */
export async function recoverChanges(runtime: AppRuntime, connection: SwitchConnection): Promise<void> {
  if (!runtime.writeLock.isLocked(connection)) await resolveUnknownOutcomes({ runtime, connection });
}
