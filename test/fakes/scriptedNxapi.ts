import { adminCredential } from '../../dev/testCredentials';
import type { DriverOptions } from '../../src/lib/drivers/SwitchDriver';
import type { SwitchRequest, SwitchResponse } from '../../src/lib/transport/SwitchTransport';

type RequestHandler = (request: SwitchRequest, requestIndex: number) => SwitchResponse;

/** Driver options whose transport returns scripted replies, for replies that the simulator never sends. */
export function createScriptedSwitch(handleRequest: RequestHandler, overrides: Partial<DriverOptions> = {}) {
  const requests: SwitchRequest[] = [];
  const options: DriverOptions = {
    endpoint: { host: '192.0.2.1', port: 443 },
    trustPolicy: { mode: 'strict' },
    credential: adminCredential,
    assertWriteAllowed: () => {},
    getCurrentTime: () => Date.now(),
    waitForDelay: async () => {},
    transport: {
      async sendRequest(request) {
        requests.push(request);
        return handleRequest(request, requests.length - 1);
      },
      fetchCertificate: () => Promise.reject(new Error('A driver must not call fetchCertificate')),
    },
    ...overrides,
  };
  return { options, requests };
}

export function createResponse(status: number, body: string): SwitchResponse {
  return { status, headers: {}, body };
}

/** Each output is successful unless it has its own `code`. */
export function createShowResponse(outputs: object[], status = 200): SwitchResponse {
  const elements = outputs.map((output) => ({ code: '200', msg: 'Success', ...output }));
  const output = elements.length === 1 ? elements[0] : elements;
  return createResponse(status, JSON.stringify({ ins_api: { outputs: { output } } }));
}

/** Each outcome is null for no output, the command's text, or a CLI error. */
export function createRpcResponse(outcomes: (string | null | { error: string })[]): SwitchResponse {
  const elements = outcomes.map((outcome, index) => {
    const header = { jsonrpc: '2.0', id: index + 1 };
    if (outcome === null || typeof outcome === 'string')
      return { ...header, result: outcome && { msg: outcome } };
    return { ...header, error: { code: -32602, message: 'Invalid params', data: { msg: outcome.error } } };
  });
  const status = elements.some((element) => 'error' in element) ? 500 : 200;
  return createResponse(status, JSON.stringify(elements.length === 1 ? elements[0] : elements));
}
