import { z } from 'zod';
import type { SimulatorRequest, SimulatorResponse } from '../SimulatedDevice';
import type { CliCommand, CommandResult } from './runCommands';

/** A decoded request, or the reply to one that is refused before any command runs. */
export type Envelope =
  | { commands: CliCommand[]; formatResponse(results: CommandResult[]): SimulatorResponse }
  | { refusal: SimulatorResponse };

const MAX_SHOW_COMMAND_COUNT = 10;
const TOO_MANY_COMMANDS = `Maximum ${MAX_SHOW_COMMAND_COUNT} show commands are allowed in one request`;

const insApiSchema = z.object({
  ins_api: z.object({
    type: z.enum(['cli_show', 'cli_show_ascii', 'cli_conf']),
    input: z.string(),
    output_format: z.literal('json'),
  }),
});

const jsonRpcSchema = z
  .array(
    z.object({
      jsonrpc: z.literal('2.0'),
      method: z.enum(['cli', 'cli_ascii']),
      params: z.object({ cmd: z.string() }),
      id: z.union([z.number(), z.string()]),
    }),
  )
  .min(1);

function createJsonResponse(status: number, contentType: string, body: unknown): SimulatorResponse {
  return { status, headers: { 'content-type': `${contentType}; charset=UTF-8` }, body: JSON.stringify(body) };
}

function unwrapSingleItem<Item>(items: Item[]): Item | Item[] | undefined {
  return items.length === 1 ? items[0] : items;
}

function hasTooManyShowCommands(commands: CliCommand[]): boolean {
  return commands.filter(({ text }) => text.startsWith('show ')).length > MAX_SHOW_COMMAND_COUNT;
}

function refuseRequest(msg: string, status = 200): Envelope {
  const error = { code: -32600, message: 'Invalid request', data: { msg } };
  return { refusal: createJsonResponse(status, 'application/json-rpc', { jsonrpc: '2.0', error, id: null }) };
}

function formatInsApiOutput(type: string, input: string | undefined, result: CommandResult): object {
  if ('error' in result) {
    const { code, message } = result.error;
    return code === '400'
      ? { input, msg: 'Input CLI command error', code, clierror: `${message}\n` }
      : { input, msg: message, code };
  }
  if (type === 'cli_conf') return { code: '200', msg: 'Success', body: result.output || {} };
  return { input, msg: 'Success', code: '200', body: result.output ?? '' };
}

function decodeInsApi(body: unknown): Envelope {
  const request = insApiSchema.safeParse(body).data?.ins_api;
  if (!request) return refuseRequest('Request is not a valid ins_api message', 400);
  const { type, input } = request;
  const format = type === 'cli_show' ? 'json' : 'text';
  const commands = input
    .split(/ ;|\n/)
    .map((text): CliCommand => ({ text: text.trim(), format, isShowRequest: type !== 'cli_conf' }));

  function wrapOutputs(outputs: object[], status = 200): SimulatorResponse {
    const message = { type, version: '1.0', sid: 'eoc', outputs: { output: unwrapSingleItem(outputs) } };
    return createJsonResponse(status, 'application/json', { ins_api: message });
  }
  if (hasTooManyShowCommands(commands))
    return { refusal: wrapOutputs([{ msg: TOO_MANY_COMMANDS, code: '413' }], 413) };
  return {
    commands,
    formatResponse: (results) =>
      wrapOutputs(results.map((result, index) => formatInsApiOutput(type, commands[index]?.text, result))),
  };
}

function formatJsonRpcResult(result: CommandResult | undefined): object {
  if (!result || 'error' in result) {
    const msg = result ? `${result.error.message}\n` : 'Command not ran due to previous failures';
    return { error: { code: -32602, message: 'Invalid params', data: { msg } } };
  }
  if (!result.output) return { result: null };
  return { result: typeof result.output === 'string' ? { msg: result.output } : { body: result.output } };
}

function decodeJsonRpc(body: unknown): Envelope {
  const calls = jsonRpcSchema.safeParse([body].flat()).data;
  if (!calls) return refuseRequest('JSON-RPC version structure was not found in request');
  const commands = calls.map(({ method, params }): CliCommand => ({
    text: params.cmd.trim(),
    format: method === 'cli' ? 'json' : 'text',
  }));
  if (commands.some(({ text }) => /[;?|\r\n]/.test(text)))
    return refuseRequest('Request contains invalid special characters', 400);
  if (hasTooManyShowCommands(commands)) return refuseRequest(TOO_MANY_COMMANDS, 413);
  return {
    commands,
    formatResponse(results) {
      const replies = calls.map(({ id }, index) => ({
        jsonrpc: '2.0',
        ...formatJsonRpcResult(results[index]),
        id,
      }));
      const status = results.some((result) => 'error' in result) ? 500 : 200;
      return createJsonResponse(status, 'application/json-rpc', unwrapSingleItem(replies));
    },
  };
}

/** The content type selects the format, so JSON-RPC sent as plain JSON is refused. */
export function decodeEnvelope({ headers, body = '' }: SimulatorRequest): Envelope {
  let parsedBody: unknown;
  try {
    parsedBody = JSON.parse(body);
  } catch {
    return refuseRequest('Request body is not valid JSON', 400);
  }
  return headers['content-type']?.startsWith('application/json-rpc')
    ? decodeJsonRpc(parsedBody)
    : decodeInsApi(parsedBody);
}
