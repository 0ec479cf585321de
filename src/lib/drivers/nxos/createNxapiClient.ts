import type { ReadResult } from '../../model/readResult';
import { hasErrorKind } from '../../model/switchError';
import type { DriverOptions } from '../SwitchDriver';
import { createNxapiSession } from './createNxapiSession';
import { createReadCoalescer, type ResultByCommand } from './createReadCoalescer';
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

  async function readBatch(batch: string[], type: ShowType): Promise<ResultByCommand> {
    const results = parseShowReply(await session.sendRequest(createShowRequest(batch, type)), batch);
    const skippedCommands = batch.filter((command) => !results.has(command));
    if (skippedCommands.length === 0) return results;
    return new Map([...results, ...(await readBatch(skippedCommands, type))]);
  }

  async function readInBatches(commands: string[], type: ShowType): Promise<ResultByCommand> {
    const batches: string[][] = [];
    for (let index = 0; index < commands.length; index += MAX_SHOW_COMMAND_COUNT)
      batches.push(commands.slice(index, index + MAX_SHOW_COMMAND_COUNT));
    const batchResults = await Promise.all(batches.map((batch) => readBatch(batch, type)));
    return new Map(batchResults.flatMap((results) => [...results]));
  }

  const readerByType = {
    cli_show: createReadCoalescer((commands) => readInBatches(commands, 'cli_show')),
    cli_show_ascii: createReadCoalescer((commands) => readInBatches(commands, 'cli_show_ascii')),
  };

  async function readCommands(commands: string[], type: ShowType): Promise<BodyGetter> {
    const results = await readerByType[type](commands);
    return (command) => requireBody(results.get(command));
  }

  async function readStructured(commands: string[]): Promise<unknown[]> {
    return commands.map(await readCommands(commands, 'cli_show'));
  }

  return {
    readStructured,
    readBody: async (command) => (await readStructured([command]))[0],
    readIndependently: (commands) => readCommands(commands, 'cli_show'),

    async readText(commands) {
      const getBody = await readCommands(commands, 'cli_show_ascii');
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
