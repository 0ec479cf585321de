import { hasErrorKind, SwitchError } from '../../model/switchError';
import { ROLLBACK_TIMEOUT_MS } from '../../transport/timeouts';
import { isUnappliedWriteError } from '../isUnappliedWriteError';
import type { CliCommand, Operation } from '../operation';
import { redactConfigText } from '../redactConfigText';
import type { SwitchAction, SwitchWrites } from '../SwitchDriver';
import { assertActionSucceeded, formatActionCommand } from './actions';
import { createCommandError, isFailureText } from './commandErrors';
import type { NxapiClient } from './createNxapiClient';
import { requireArgument } from './nxapiRequests';
import { parseCheckpoints } from './parsers/parseCheckpoints';

function requireCliCommand(operation: Operation): CliCommand {
  if (typeof operation !== 'string') throw new TypeError('operation must be a CLI command on NX-OS');
  return operation;
}

function formatCheckpointCommand(name: string): string {
  return `checkpoint ${requireArgument(name, 'name')}`;
}

export function createNxosWrites(client: NxapiClient): SwitchWrites {
  async function runTextCommands(commands: string[], timeoutMs?: number): Promise<string[]> {
    const { outputs, failure } = await client.runCommands(commands, 'cli_ascii', timeoutMs);
    if (failure) throw failure;
    return outputs;
  }

  /** Runs `commands` and lists the checkpoints in the same request. */
  async function editCheckpoints(commands: string[]): Promise<{ lastOutput: string; listedNames: string[] }> {
    const outputs = await runTextCommands([...commands, 'show checkpoint summary']);
    const [lastOutput = '', summary = ''] = outputs.slice(-2);
    return { lastOutput, listedNames: parseCheckpoints(summary).map(({ name }) => name) };
  }

  async function sendAction(action: SwitchAction, timeoutMs?: number): Promise<void> {
    const [output = ''] = await runTextCommands([formatActionCommand(action)], timeoutMs);
    assertActionSucceeded(action, output);
  }

  async function appendRollbackLog(error: unknown): Promise<never> {
    // Without this line the rollback never started, and the log describes an earlier one.
    if (!hasErrorKind(error, 'rejected') || !/Rollback failed/i.test(error.switchMessage ?? '')) throw error;
    // The rollback is known to have failed, whether or not its log can be read.
    const logs = await client
      .readText(['show rollback log verify', 'show rollback log exec'])
      .catch(() => []);
    const failureLines = error.switchMessage?.match(/^.*(failed|previous configuration).*$/gim) ?? [];
    const sections = [failureLines.join('\n'), ...logs.map((log) => redactConfigText(log).trim())];
    throw new SwitchError('rejected', error.message, sections.join('\n\n'));
  }

  return {
    async createCheckpoint(name, obsoleteNames) {
      const command = formatCheckpointCommand(name);
      const deletions = obsoleteNames.map((obsoleteName) => `no ${formatCheckpointCommand(obsoleteName)}`);
      const { lastOutput, listedNames } = await editCheckpoints([...deletions, command]);
      if (isFailureText(lastOutput) || !listedNames.includes(name))
        throw createCommandError(command, lastOutput);
    },

    async deleteCheckpoint(name) {
      const command = `no ${formatCheckpointCommand(name)}`;
      const { lastOutput, listedNames } = await editCheckpoints([command]);
      if (listedNames.includes(name)) throw createCommandError(command, lastOutput);
    },

    async sendOperations(operations) {
      if (operations.length === 0) return { appliedCount: 0, failure: null };
      const commands = operations.map(requireCliCommand);
      // One request, because NX-API does not keep the configuration mode between requests.
      const { outputs, failure } = await client.runCommands(commands, 'cli').catch((error: unknown) => {
        if (isUnappliedWriteError(error)) return { outputs: [], failure: error };
        throw error;
      });
      for (const [index, output] of outputs.entries()) {
        if (isFailureText(output))
          return { appliedCount: index, failure: createCommandError(commands[index] ?? '', output) };
      }
      if (failure?.kind === 'unexpectedReply') throw failure;
      return { appliedCount: outputs.length, failure };
    },

    planAction: async (action) => [formatActionCommand(action)],

    runAction: (action) =>
      action.type === 'rollback'
        ? sendAction(action, ROLLBACK_TIMEOUT_MS).catch(appendRollbackLog)
        : sendAction(action),
  };
}
