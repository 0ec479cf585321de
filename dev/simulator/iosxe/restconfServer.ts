import { decodeBasicAuthorization } from '../authentication';
import type { RequestKind, SimulatorRequest, SimulatorResponse } from '../SimulatedDevice';
import { ADMIN_PRIVILEGE, authenticateUser } from './areas/userModule';
import { applyEdit, validateEdit } from './configLifecycle';
import { getObject, type Json } from './datastore/json';
import type { DatastoreEdit } from './datastore/nativeDatastore';
import { parseResourcePath, type PathSegment } from './datastore/resourcePath';
import {
  createMalformedError,
  createNotFoundError,
  createRefusalError,
  RestconfError,
} from './datastore/RestconfError';
import { operationalBuilders, rpcsByName } from './deviceModules';
import { isConfigPath, readResource } from './readResource';
import { isReleaseAtLeast } from './release';
import type { DeviceState } from './state/DeviceState';

const DATA_ROOT = '/restconf/data/';
const OPERATIONS_ROOT = '/restconf/operations/';
const MEDIA_TYPE = 'application/yang-data+json';
const HOST_META = `<XRD xmlns='http://docs.oasis-open.org/ns/xri/xrd-1.0'>
    <Link rel='restconf' href='/restconf'/>
</XRD>
`;
const NOT_FOUND_PAGE =
  '<html><head><title>404 Not Found</title></head><body><h1>404 Not Found</h1></body></html>';

function createResponse(status: number, body = '', contentType = MEDIA_TYPE): SimulatorResponse {
  return { status, headers: body ? { 'content-type': contentType } : {}, body };
}

function createErrorResponse(
  state: DeviceState,
  { status, tag, message, reason }: RestconfError,
): SimulatorResponse {
  const envelopeName = isReleaseAtLeast(state.definition, '17.1') ? 'ietf-restconf:errors' : 'errors';
  const error = {
    'error-type': status === 401 ? 'protocol' : 'application',
    'error-tag': tag,
    'error-message': message || undefined,
  };
  const response = createResponse(status, JSON.stringify({ [envelopeName]: { error: [error] } }));
  if (status === 401) response.headers['www-authenticate'] = 'Basic realm="restconf"';
  if (reason) response.headers['x-simulator-refusal'] = reason.replace(/[^ -~]/g, '?');
  return response;
}

export function parseDataPath(path: string): PathSegment[] {
  if (!path.startsWith(DATA_ROOT)) throw createNotFoundError();
  return parseResourcePath(path.slice(DATA_ROOT.length));
}

function getRpcName(path: string): string | null {
  return path.startsWith(OPERATIONS_ROOT) ? path.slice(OPERATIONS_ROOT.length).replace(/\/$/, '') : null;
}

/** Returns undefined for text that is not JSON. */
function parseJson(text = ''): Json {
  try {
    return JSON.parse(text) as Json;
  } catch {
    return undefined;
  }
}

function parseBody({ headers, body }: SimulatorRequest): Json {
  if (!body) return undefined;
  const contentType = headers['content-type'] ?? '';
  if (!contentType.startsWith(MEDIA_TYPE)) {
    throw new RestconfError(415, 'malformed-message', `Unsupported media type: ${contentType}`);
  }
  const value = parseJson(body);
  if (value === undefined) throw createMalformedError('malformed json');
  return value;
}

function handleRpc(state: DeviceState, rpcName: string, request: SimulatorRequest): SimulatorResponse {
  const rpc = rpcsByName.get(rpcName);
  if (!rpc || request.method !== 'POST') throw createMalformedError('invalid path');
  const output = rpc.invokeRpc(state, getObject(parseBody(request), 'input') ?? {});
  const [moduleName] = rpcName.split(':');
  return output
    ? createResponse(200, JSON.stringify({ [`${moduleName}:output`]: output }))
    : createResponse(204);
}

function handleEdit(state: DeviceState, edit: DatastoreEdit): SimulatorResponse {
  if (operationalBuilders.has(edit.segments[0]?.name ?? '')) {
    throw new RestconfError(405, 'operation-not-supported', 'object is not writable');
  }
  if (!isConfigPath(state, edit.segments)) throw createNotFoundError();

  const { faults } = state;
  if (faults.failAfterOperationCount === 0) {
    faults.failAfterOperationCount = null;
    throw createRefusalError('failAfterOperationCount reached 0');
  }
  const status = faults.discardConfig ? validateEdit(state, edit).status : applyEdit(state, edit);
  if (faults.failAfterOperationCount !== null) faults.failAfterOperationCount -= 1;
  return createResponse(status);
}

function routeRequest(state: DeviceState, request: SimulatorRequest): SimulatorResponse {
  const { method, headers } = request;
  const [path = '', query = ''] = request.path.split('?');
  const isHostMeta = path === '/.well-known/host-meta';
  if (!isHostMeta && !path.startsWith('/restconf')) return createResponse(404, NOT_FOUND_PAGE, 'text/html');

  const credential = decodeBasicAuthorization(headers.authorization);
  const privilege = credential && authenticateUser(state, credential);
  if (privilege === null) throw new RestconfError(401, 'access-denied', '');
  if (isHostMeta) return createResponse(200, HOST_META, 'application/xrd+xml');
  if (method === 'GET') {
    const body = readResource(state, parseDataPath(path), query);
    return createResponse(body ? 200 : 204, body);
  }

  // Lower privileges behave as under a NACM rule that permits reads alone.
  if (privilege < ADMIN_PRIVILEGE) throw new RestconfError(403, 'access-denied', 'access denied');
  const rpcName = getRpcName(path);
  if (rpcName !== null) return handleRpc(state, rpcName, request);
  return handleEdit(state, { method, segments: parseDataPath(path), body: parseBody(request) });
}

export function handleRequest(state: DeviceState, request: SimulatorRequest): SimulatorResponse {
  try {
    return routeRequest(state, request);
  } catch (error) {
    if (error instanceof RestconfError) return createErrorResponse(state, error);
    throw error;
  }
}

export function classifyRequest({ method, path, body }: SimulatorRequest): RequestKind {
  // A request outside RESTCONF, such as a probe for NX-API, changes nothing.
  if (method === 'GET' || !path.startsWith('/restconf')) return 'read';
  const rpcName = getRpcName(path);
  if (rpcName === null) return 'config';
  return rpcsByName.get(rpcName)?.getRequestKind(getObject(parseJson(body), 'input') ?? {}) ?? 'action';
}
