import { isSafeText } from '../../model/safeText';
import { SwitchError } from '../../model/switchError';
import type { HttpRequest } from '../../transport/createSwitchHttpClient';
import { getMember } from '../replyValues';

export type ShowType = 'cli_show' | 'cli_show_ascii';
export type RpcMethod = 'cli' | 'cli_ascii';

const NXAPI_PATH = '/ins';
/** Every role may run it, and its reply is small. */
export const PROBE_COMMAND = 'show hostname';

function isReadCommand(command: unknown): boolean {
  return typeof command === 'string' && isSafeText(command) && /^ *(show|dir)( [^<>]*)?$/.test(command);
}

/** For a name placed inside a command: a space would add keywords, `*` is a wildcard and `>` redirects. */
export function requireArgument(argument: string, parameterName: string): string {
  if (!isSafeText(argument) || !/^[^ *<>]+$/.test(argument)) {
    throw new SwitchError('unsafeText', `${parameterName} must be one word without CLI metacharacters`);
  }
  return argument;
}

/** Reads use ins_api, because JSON-RPC wraps them in `configure terminal`, which TACACS+ denies to read-only accounts. */
export function createShowRequest(commands: string[], type: ShowType): HttpRequest {
  if (!commands.every(isReadCommand)) {
    throw new SwitchError('unsafeText', 'commands must be show or dir commands without CLI metacharacters');
  }
  // NX-API requires `type` before `input`.
  const envelope = {
    version: '1.0',
    type,
    chunk: '0',
    sid: '1',
    input: commands.join(' ;'),
    output_format: 'json',
  };
  return {
    method: 'POST',
    path: NXAPI_PATH,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ins_api: envelope }),
  };
}

export function createRpcRequest(commands: string[], method: RpcMethod): HttpRequest {
  const unsafeIndex = commands.findIndex((command) => !isSafeText(command));
  if (unsafeIndex >= 0) {
    throw new SwitchError('unsafeText', `commands[${unsafeIndex}] must be printable ASCII without ; ? or |`);
  }
  const elements = commands.map((command, index) => ({
    jsonrpc: '2.0',
    method,
    params: { cmd: command.trimStart(), version: 1 },
    id: index + 1,
  }));
  return {
    method: 'POST',
    path: NXAPI_PATH,
    headers: { 'content-type': 'application/json-rpc' },
    body: JSON.stringify(elements),
  };
}

/** The write guard's classifier. It inspects the serialised body, so anything unrecognised counts as a write. */
export function isNxapiReadRequest({ method, path, body = '' }: HttpRequest): boolean {
  if (method !== 'POST' || path !== NXAPI_PATH) return false;
  let payload: unknown;
  try {
    payload = JSON.parse(body);
  } catch {
    return false;
  }
  if (Array.isArray(payload))
    return payload.every((element) => isReadCommand(getMember(element, 'params', 'cmd')));
  const type = getMember(payload, 'ins_api', 'type');
  const input = getMember(payload, 'ins_api', 'input');
  const isShowType = type === 'cli_show' || type === 'cli_show_ascii';
  return isShowType && typeof input === 'string' && input.split(';').every(isReadCommand);
}
