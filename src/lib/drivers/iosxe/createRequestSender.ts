import { SwitchError } from '../../model/switchError';
import { createSwitchHttpClient } from '../../transport/createSwitchHttpClient';
import { formatBasicAuthorization } from '../../transport/credential';
import type { SwitchResponse } from '../../transport/SwitchTransport';
import type { DriverOptions } from '../SwitchDriver';
import { describeRequest, type RestconfRequest } from './requestText';

const JSON_MEDIA_TYPE = 'application/yang-data+json';

export type RequestSender = (request: RestconfRequest) => Promise<SwitchResponse>;

/** Sends through the write guard, with the credential on every request, because RESTCONF has no session. */
export function createRequestSender(options: DriverOptions, accept = JSON_MEDIA_TYPE): RequestSender {
  const httpClient = createSwitchHttpClient({ ...options, isReadRequest: ({ method }) => method === 'GET' });
  const headers = { accept, authorization: formatBasicAuthorization(options.credential) };

  return ({ method, path, body, timeoutMs }) =>
    httpClient.sendRequest({
      method,
      path,
      headers: method === 'GET' ? headers : { ...headers, 'content-type': JSON_MEDIA_TYPE },
      body: body && JSON.stringify(body),
      timeoutMs,
    });
}

export function createLoginError(request: RestconfRequest): SwitchError {
  return new SwitchError('unauthorized', `${describeRequest(request)} returned status 401`);
}
