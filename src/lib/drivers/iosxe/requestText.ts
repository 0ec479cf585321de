import { isSafeText } from '../../model/safeText';
import { SECRET_MASK } from '../../model/secret';
import { SwitchError } from '../../model/switchError';
import type { HttpMethod } from '../../transport/SwitchTransport';
import { redactConfigText } from '../redactConfigText';
import { isReplyObject } from '../replyValues';
import { hasSecretKey, isSecretLeaf } from './secretNodes';

export interface RestconfRequest {
  method: HttpMethod;
  path: string;
  body?: object;
  timeoutMs?: number;
}

interface RequestValue {
  text: string;
  isSecret: boolean;
}

/** The switch names list entries as `community-config[name='x']` or `community-config{x}`. */
const COMMUNITY_KEY_PATTERN = /(community[\w-]*)(?:(?:\[[^\]]*\])+|\{[^}]*\}|='[^']*')/g;

/** Names a request in an error. List keys are left out, because some are secrets. */
export function describeRequest({ method, path }: RestconfRequest): string {
  return `${method} ${path.replace(/\?.*|=[^/]*/g, '')}`;
}

/** The switch turns list keys and string leaves into commands, so each must be safe text. */
export function assertSafeRequest(request: RestconfRequest): void {
  if (!collectRequestValues(request).every(({ text }) => isSafeText(text))) {
    throw new SwitchError(
      'unsafeText',
      `${describeRequest(request)} must contain only printable ASCII without ";", "?" and "|"`,
    );
  }
}

/** Masks secrets in the switch's text, which can quote any key or value of the request. */
export function redactSwitchMessage(message: string, request: RestconfRequest): string {
  const secrets = collectRequestValues(request)
    .filter(({ text, isSecret }) => isSecret && text !== '')
    .flatMap(({ text }) => [text, encodeURIComponent(text), JSON.stringify(text).slice(1, -1)])
    .sort((left, right) => right.length - left.length);
  const maskedMessage = secrets.reduce((text, secret) => text.replaceAll(secret, SECRET_MASK), message);
  return redactConfigText(maskedMessage.replace(COMMUNITY_KEY_PATTERN, `$1=${SECRET_MASK}`));
}

function collectRequestValues({ path, body }: RestconfRequest): RequestValue[] {
  const nodeNames: string[] = [];
  const keyValues = path.split('/').flatMap((segment) => {
    const [nodeName = '', keys] = segment.split('=');
    nodeNames.push(nodeName);
    const isSecret = hasSecretKey(nodeNames);
    return keys?.split(',').map((key) => ({ text: decodeURIComponent(key), isSecret })) ?? [];
  });
  return [...keyValues, ...collectBodyValues(body, nodeNames)];
}

function collectBodyValues(value: unknown, nodeNames: string[]): RequestValue[] {
  if (typeof value === 'string') return [{ text: value, isSecret: isSecretLeaf(nodeNames) }];
  if (Array.isArray(value)) return value.flatMap((entry) => collectBodyValues(entry, nodeNames));
  if (!isReplyObject(value)) return [];
  return Object.entries(value).flatMap(([name, member]) => collectBodyValues(member, [...nodeNames, name]));
}
