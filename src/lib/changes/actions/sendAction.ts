import { isUnappliedWriteError } from '../../drivers/isUnappliedWriteError';
import type { WriteResult } from '../../drivers/operation';
import type { SwitchAction, SwitchDriver } from '../../drivers/SwitchDriver';
import { hasErrorKind } from '../../model/switchError';

/** Runs an action with the contract of sendOperations: a refusal resolves, and an unknown outcome rejects. */
export async function sendAction(driver: SwitchDriver, action: SwitchAction): Promise<WriteResult> {
  try {
    await driver.runAction(action);
    return { appliedCount: 1, failure: null };
  } catch (error) {
    if (isUnappliedWriteError(error) || hasErrorKind(error, 'rejected', 'unsupported'))
      return { appliedCount: 0, failure: error };
    throw error;
  }
}
