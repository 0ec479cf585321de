import { createIosxeDriver } from '../../src/lib/drivers/iosxe/createIosxeDriver';
import type { DriverOptions } from '../../src/lib/drivers/SwitchDriver';
import type { SwitchRequest, SwitchResponse } from '../../src/lib/transport/SwitchTransport';
import { createResponse, createScriptedSwitch } from './scriptedNxapi';

/** Returns undefined to leave a request to the default replies. */
type RequestHandler = (request: SwitchRequest) => SwitchResponse | undefined;

export function createDataResponse(nodeName: string, value: unknown): SwitchResponse {
  return createResponse(200, JSON.stringify({ [`example-module:${nodeName}`]: value }));
}

export function createErrorResponse(
  status: number,
  tag: string,
  message?: string,
  envelopeName = 'ietf-restconf:errors',
): SwitchResponse {
  const error = { 'error-type': 'application', 'error-tag': tag, 'error-message': message };
  return createResponse(status, JSON.stringify({ [envelopeName]: { error: [error] } }));
}

function createDefaultResponse({ path }: SwitchRequest, release: string): SwitchResponse {
  if (path.endsWith('/device-hardware')) {
    const systemData = { 'software-version': `Cisco IOS Software, Version ${release}, RELEASE SOFTWARE` };
    return createDataResponse('device-hardware', { 'device-system-data': systemData });
  }
  if (path.includes('/q-filesystem?')) {
    const location = { fru: 'fru-rp', slot: 0, bay: 0, chassis: -1, partitions: [{ name: 'flash:' }] };
    return createDataResponse('q-filesystem', [location]);
  }
  return createResponse(204, '');
}

/** An IOS-XE driver whose switch reports `release` and a flash partition, and otherwise answers 204. */
export function createScriptedIosxeDriver(
  handleRequest: RequestHandler = () => undefined,
  { release = '17.15.1', ...overrides }: Partial<DriverOptions> & { release?: string } = {},
) {
  const { options, requests } = createScriptedSwitch(
    (request) => handleRequest(request) ?? createDefaultResponse(request, release),
    overrides,
  );
  return {
    driver: createIosxeDriver(options),
    requests,
    listWrites: () => requests.filter(({ method }) => method !== 'GET'),
  };
}

/** Answers each request whose path contains a key of `responses`. */
export function respondByPath(responses: Record<string, SwitchResponse>): RequestHandler {
  return ({ path }) => Object.entries(responses).find(([pathPart]) => path.includes(pathPart))?.[1];
}

/** Answers successive writes with `responses`, and repeats the last one. */
export function respondToWrites(...responses: SwitchResponse[]): RequestHandler {
  let writeIndex = 0;
  return ({ method }) => (method === 'GET' ? undefined : (responses[writeIndex++] ?? responses.at(-1)));
}
