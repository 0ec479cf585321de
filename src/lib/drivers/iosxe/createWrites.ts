import { hasErrorKind, SwitchError } from '../../model/switchError';
import { ROLLBACK_TIMEOUT_MS } from '../../transport/timeouts';
import { isUnappliedWriteError } from '../isUnappliedWriteError';
import type { Operation, RestconfWrite } from '../operation';
import type { SwitchAction, SwitchWrites } from '../SwitchDriver';
import { CHECKPOINT_SUFFIX } from './createFlashReader';
import type { DriverContext } from './DriverContext';
import { parseRpcResult } from './parsers/parseRpcResult';
import { assertReleaseAtLeast } from './release';
import { assertSafeRequest } from './requestText';
import {
  createCheckpointRequest,
  createClearCountersRequest,
  createDeleteFileRequest,
  createRollbackRequest,
  createSaveRequest,
  formatFileUrl,
} from './rpcRequests';

export function createWrites({ client, system, flash }: DriverContext): SwitchWrites {
  const assertWritableRelease = async () => assertReleaseAtLeast(await system.getRelease(), 17, 12);
  const getFileUrl = async (fileName: string) => formatFileUrl(await flash.getFileSystem(), fileName);

  async function createActionRequest(action: SwitchAction): Promise<RestconfWrite> {
    await assertWritableRelease();
    switch (action.type) {
      case 'rollback':
        return createRollbackRequest(await getFileUrl(action.checkpointName + CHECKPOINT_SUFFIX));
      case 'saveConfig':
        return createSaveRequest();
      case 'deleteFile':
        return createDeleteFileRequest(await getFileUrl(action.fileName));
      case 'clearCounters':
        return createClearCountersRequest(action.interfaceName);
    }
  }

  async function runAction(action: SwitchAction): Promise<void> {
    const isRollback = action.type === 'rollback';
    const request = await createActionRequest(action);
    parseRpcResult(
      await client.sendWrite({ ...request, timeoutMs: isRollback ? ROLLBACK_TIMEOUT_MS : undefined }),
    );
    // Until the switch has rebuilt its datastore, reads return the configuration from before the rollback.
    if (isRollback) await client.waitUntilUnlocked();
  }

  return {
    runAction,
    planAction: async (action) => [await createActionRequest(action)],

    async createCheckpoint(name, obsoleteNames) {
      await assertWritableRelease();
      const fileName = name + CHECKPOINT_SUFFIX;
      const request = createCheckpointRequest(await getFileUrl(fileName));
      for (const obsoleteName of obsoleteNames) {
        await runAction({ type: 'deleteFile', fileName: obsoleteName + CHECKPOINT_SUFFIX });
      }
      parseRpcResult(await client.sendWrite(request));
      const file = await flash.findFile(fileName);
      // A rollback to an empty file would erase the configuration.
      if (!file || file.sizeBytes === 0) {
        throw new SwitchError('rejected', `checkpoint file ${fileName} is missing or empty after the copy`);
      }
    },

    async deleteCheckpoint(name) {
      const fileName = name + CHECKPOINT_SUFFIX;
      await runAction({ type: 'deleteFile', fileName });
      // The RPC reports success whether or not it deleted anything.
      if (await flash.findFile(fileName)) {
        throw new SwitchError('rejected', `checkpoint file ${fileName} still exists after its deletion`);
      }
    },

    async sendOperations(operations) {
      const requests = operations.map(requireRestconfWrite);
      try {
        // Checking all of them first keeps unsafe text from leaving a change half applied.
        requests.forEach(assertSafeRequest);
        await assertWritableRelease();
      } catch (error) {
        if (!(error instanceof SwitchError)) throw error;
        return { appliedCount: 0, failure: error };
      }
      for (const [index, request] of requests.entries()) {
        try {
          parseRpcResult(await client.sendWrite(request));
        } catch (error) {
          if (!isUnappliedWriteError(error) && !hasErrorKind(error, 'rejected', 'unsupported')) throw error;
          return { appliedCount: index, failure: error };
        }
      }
      return { appliedCount: requests.length, failure: null };
    },
  };
}

function requireRestconfWrite(operation: Operation): RestconfWrite {
  if (typeof operation === 'string')
    throw new TypeError('operation must be a RestconfWrite; received a CliCommand');
  return operation;
}
