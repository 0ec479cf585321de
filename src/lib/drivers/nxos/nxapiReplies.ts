import type { ReadResult } from '../../model/readResult';
import { SwitchError } from '../../model/switchError';
import type { SwitchResponse } from '../../transport/SwitchTransport';
import { parseJsonReply } from '../parseJsonReply';
import {
  createShapeError,
  getMember,
  readNumber,
  readRows,
  readString,
  type ReplyObject,
} from '../replyValues';
import { createCommandError } from './commandErrors';

export interface RpcOutcome {
  /** The text of each leading command that NX-API accepted. */
  outputs: string[];
  /** Why the next command was refused. */
  failure: SwitchError | null;
}

/** NX-OS reports these empty tables as errors. */
const EMPTY_TABLE_PATTERN =
  /no neighbou?r information|neighbou?r entry not found|no spanning tree instance|no mac entries/i;
/** A refusal that arrives as the text of a successful read. */
const REFUSAL_BODY_PATTERN =
  /^[\s^]*(% ?(permission denied|invalid command)|syntax error while|error: AAA authorization)/i;

export function parseNxapiJson(text: string): unknown {
  // Octet counters can be bare numbers, which JSON.parse rounds above 2^53.
  const hasOctetCounters = text.includes('"eth_inbytes"');
  return parseJsonReply(hasOctetCounters ? text.replace(/(bytes\w*"\s*:\s*)(\d{16,})/g, '$1"$2"') : text);
}

/** A rejected command has HTTP status 500 or 400 and an ordinary envelope. */
export function parseEnvelope({ status, body }: SwitchResponse): unknown {
  // nginx refuses a login with HTML. A 401 with JSON comes from NX-API, after the login.
  if (status === 401 && !/^\s*[[{]/.test(body))
    throw new SwitchError('unauthorized', 'NX-API refused the login');
  if (status !== 200 && !/"(ins_api|jsonrpc)"/.test(body)) {
    const message = `NX-API replied with HTTP ${status}`;
    if (status === 401 || status === 403) throw new SwitchError('privilege', message);
    if (status === 409 || status === 429) throw new SwitchError('busy', message);
    if (status === 413) throw new SwitchError('responseTooLarge', message);
    if (body.trim() === '') throw new SwitchError('unexpectedReply', message);
  }
  const reply = parseNxapiJson(body);
  const firstElement: unknown = Array.isArray(reply) ? reply[0] : reply;
  if (!getMember(firstElement, 'ins_api') && !getMember(firstElement, 'jsonrpc')) {
    throw createShapeError('The reply', 'an ins_api or JSON-RPC envelope');
  }
  return reply;
}

function parseShowOutput(output: ReplyObject, command: string): ReadResult<unknown> {
  const code = readString(output.code);
  if (code === null) throw createShapeError('ins_api output code', 'present');
  const text = readString(output.clierror) ?? readString(output.body) ?? readString(output.msg) ?? '';
  if (code === '200' && !REFUSAL_BODY_PATTERN.test(text)) return { data: output.body || {}, error: null };
  if (EMPTY_TABLE_PATTERN.test(text)) return { data: {}, error: null };
  return { data: null, error: createCommandError(command, text, code) };
}

/** Maps at least one command to its result. Some releases run nothing after the first failure. */
export function parseShowReply(reply: unknown, commands: string[]): Map<string, ReadResult<unknown>> {
  const outputs = readRows(getMember(reply, 'ins_api', 'outputs', 'output'), 'ins_api.outputs.output');
  const resultByCommand = new Map<string, ReadResult<unknown>>();
  for (const [index, output] of outputs.entries()) {
    const command = commands.find((candidate) => candidate === readString(output.input)) ?? commands[index];
    if (command === undefined) break;
    const result = parseShowOutput(output, command);
    if (result.error?.switchMessage?.includes('due to previous failure')) break;
    resultByCommand.set(command, result);
  }
  if (resultByCommand.size === 0) throw createShapeError('ins_api.outputs.output', 'present');
  return resultByCommand;
}

/** Empty text output arrives as `{}`. */
export function readBodyText(body: unknown): string {
  if (typeof body === 'string') return body;
  if (JSON.stringify(body) === '{}') return '';
  throw createShapeError('The cli_show_ascii body', 'text');
}

export function parseRpcReply(reply: unknown, commands: string[]): RpcOutcome {
  const elements = readRows(reply, 'The JSON-RPC reply').filter((element) => 'jsonrpc' in element);
  const elementById = new Map(elements.map((element) => [readNumber(element.id), element]));
  const outputs: string[] = [];
  for (const [index, command] of commands.entries()) {
    // A request that is refused as a whole has one element, whose id is null.
    const { error, result } = elementById.get(index + 1) ?? elementById.get(null) ?? {};
    if (error) {
      const text = readString(getMember(error, 'data', 'msg')) ?? readString(getMember(error, 'message'));
      return { outputs, failure: createCommandError(command, text ?? '') };
    }
    if (result === undefined) throw createShapeError(`The JSON-RPC result with id ${index + 1}`, 'present');
    outputs.push(readString(getMember(result, 'msg')) ?? readString(getMember(result, 'body')) ?? '');
  }
  return { outputs, failure: null };
}
