import { SwitchError } from '../../model/switchError';
import type { DriverOptions } from '../SwitchDriver';
import { createLoginError, createRequestSender } from './createRequestSender';
import type { RestconfRequest } from './requestText';

const HOST_META_REQUEST: RestconfRequest = { method: 'GET', path: '/.well-known/host-meta' };

/** Rejects with `apiUnavailable` unless the host advertises RESTCONF. A data path cannot prove its absence. */
export async function probeRestconf(options: DriverOptions): Promise<void> {
  const sendRequest = createRequestSender(options, 'application/xrd+xml, */*');
  const { status, body } = await sendRequest(HOST_META_REQUEST);
  if (status === 200 && /rel=['"]restconf['"]/.test(body)) return;
  if (status === 401) throw createLoginError(HOST_META_REQUEST);
  throw new SwitchError(
    status === 403 ? 'privilege' : 'apiUnavailable',
    `${HOST_META_REQUEST.path} returned status ${status} without a restconf link`,
  );
}
