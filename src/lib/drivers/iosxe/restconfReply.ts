import { SwitchError, type SwitchErrorKind } from '../../model/switchError';
import type { SwitchResponse } from '../../transport/SwitchTransport';
import { parseJsonReply } from '../parseJsonReply';
import { createShapeError, getMember, readRows, readString, requireObject } from '../replyValues';
import { describeRequest, redactSwitchMessage, type RestconfRequest } from './requestText';

interface RestconfError {
  tag: string | null;
  message: string | null;
}

const LOCK_MESSAGE_PATTERN = /failed to acquire datastore lock|database is locked/i;
const UNKNOWN_NODE_PATTERN = /unknown element|invalid path/i;

/** Returns the value of the reply's single member, or null for no data. Throws for every failure. */
export function parseRestconfReply(request: RestconfRequest, response: SwitchResponse): unknown {
  const { status, body } = response;
  if (status === 201 || status === 204) return null;
  if (status === 200) return parseReplyMember(request, response);

  const errors = parseErrorBody(body);
  const isRefusal =
    errors.length > 0 || isPrivilegeStatus(status) || (isClientError(status) && body.trim() === '');
  if (!isRefusal) {
    // The web server in front of RESTCONF answered, so the outcome of a write is unknown.
    if (body.trim() !== '') parseJsonReply(body);
    throw new SwitchError('unexpectedReply', `${describeRequest(request)} returned status ${status}`);
  }
  if (status === 404 && (request.method === 'GET' || request.method === 'DELETE')) return null;
  throw createRefusal(request, status, errors);
}

/** False for the reply of another web server or API. A 404 without a body proves nothing. */
export function isRestconfReply({ status, headers, body }: SwitchResponse): boolean {
  if (status === 201 || status === 204 || status === 403) return true;
  if (status !== 200) return parseErrorBody(body).length > 0;
  const isYangMediaType = headers['content-type']?.includes('yang-data+json') ?? false;
  return /^\s*\{\s*"[\w-]+:/.test(body) || (isYangMediaType && !/^\s*</.test(body));
}

/** A 401 reaches the parser only after the login has been found to work. */
function isPrivilegeStatus(status: number): boolean {
  return status === 401 || status === 403;
}

function isClientError(status: number): boolean {
  return status >= 400 && status < 500;
}

function parseReplyMember(request: RestconfRequest, { status, body }: SwitchResponse): unknown {
  const document = requireObject(parseJsonReply(body), 'RESTCONF reply');
  const errors = readErrors(document);
  if (errors.length > 0) throw createRefusal(request, status, errors);
  const members = Object.values(document);
  if (members.length > 1) throw createShapeError('RESTCONF reply', 'an object with one member');
  return members[0] ?? null;
}

function parseErrorBody(body: string): RestconfError[] {
  try {
    return readErrors(JSON.parse(body));
  } catch {
    return [];
  }
}

function readErrors(document: unknown): RestconfError[] {
  // Older releases omit the module name.
  const envelope = getMember(document, 'ietf-restconf:errors') ?? getMember(document, 'errors');
  return readRows(getMember(envelope, 'error'), 'error').map((error) => ({
    tag: readString(error['error-tag']),
    message: readString(error['error-message']),
  }));
}

function createRefusal(request: RestconfRequest, status: number, errors: RestconfError[]): SwitchError {
  const switchMessage = errors
    .flatMap(({ tag, message }) => message ?? tag ?? [])
    .join('\n')
    .replaceAll('\r', '');
  return new SwitchError(
    classifyRefusal(status, errors, switchMessage),
    `${describeRequest(request)} was refused with status ${status}`,
    switchMessage ? redactSwitchMessage(switchMessage, request) : null,
  );
}

function classifyRefusal(status: number, errors: RestconfError[], message: string): SwitchErrorKind {
  const tags = errors.map(({ tag }) => tag);
  if (isPrivilegeStatus(status) || tags.includes('access-denied')) return 'privilege';
  if (tags.includes('lock-denied') || tags.includes('in-use') || LOCK_MESSAGE_PATTERN.test(message)) {
    return 'busy';
  }
  return tags.includes('unknown-element') || UNKNOWN_NODE_PATTERN.test(message) ? 'unsupported' : 'rejected';
}
