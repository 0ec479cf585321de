import type { ReadResult } from '../../model/readResult';
import { hasErrorKind } from '../../model/switchError';
import type { DriverOptions } from '../SwitchDriver';
import { createNxapiSession } from './createNxapiSession';
import { parseRpcReply, parseShowReply, readBodyText, type RpcOutcome } from './nxapiReplies';
import {
  createRpcRequest,
  createShowRequest,
  PROBE_COMMAND,
  type RpcMethod,
  type ShowType,
} from './nxapiRequests';
import type { NxosConfigReader } from './NxosConfigReader';

const MAX_SHOW_COMMAND_COUNT = 10;

/** Returns one command's body, or throws that command's error. */
type BodyGetter = (command: string) => unknown;

export interface NxapiClient extends Pick<NxosConfigReader, 'readStructured' | 'readText'> {
  readBody(command: string): Promise<unknown>;
  /** Reads structured output; a failed command does not fail the others. */
  readIndependently(commands: string[]): Promise<BodyGetter>;
  runCommands(commands: string[], method: RpcMethod, timeoutMs?: number): Promise<RpcOutcome>;
  verifyLogin(): Promise<boolean>;
}

function requireBody(result: ReadResult<unknown> | undefined): unknown {
  if (result?.error) throw result.error;
  return result?.data;
}

export function createNxapiClient(options: DriverOptions): NxapiClient {
  const session = createNxapiSession(options);

  async function readCommands(
    commands: string[],
    type: ShowType,
    onFailure: 'throw' | 'continue',
  ): Promise<BodyGetter> {
    const resultByCommand = new Map<string, ReadResult<unknown>>();
    let pendingCommands = commands;
    while (pendingCommands.length > 0) {
      const batch = pendingCommands.slice(0, MAX_SHOW_COMMAND_COUNT);
      const reply = await session.sendRequest(createShowRequest(batch, type));
      for (const [command, result] of parseShowReply(reply, batch)) {
        if (result.error && onFailure === 'throw') throw result.error;
        resultByCommand.set(command, result);
      }
      pendingCommands = pendingCommands.filter((command) => !resultByCommand.has(command));
    }
    return (command) => requireBody(resultByCommand.get(command));
  }

  async function readStructured(commands: string[]): Promise<unknown[]> {
    return commands.map(await readCommands(commands, 'cli_show', 'throw'));
  }

  return {
    readStructured,
    readBody: async (command) => (await readStructured([command]))[0],
    readIndependently: (commands) => readCommands(commands, 'cli_show', 'continue'),

    async readText(commands) {
      const getBody = await readCommands(commands, 'cli_show_ascii', 'throw');
      return commands.map((command) => readBodyText(getBody(command)));
    },

    async runCommands(commands, method, timeoutMs) {
      const reply = await session.sendRequest({ ...createRpcRequest(commands, method), timeoutMs });
      return parseRpcReply(reply, commands);
    },

    async verifyLogin() {
      try {
        const reply = await session.sendWithoutCookie(createShowRequest([PROBE_COMMAND], 'cli_show'));
        requireBody(parseShowReply(reply, [PROBE_COMMAND]).get(PROBE_COMMAND));
        return true;
      } catch (error) {
        if (hasErrorKind(error, 'unauthorized', 'privilege')) return false;
        throw error;
      }
    },
  };
}
