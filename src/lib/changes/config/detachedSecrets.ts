import { collectSecrets, maskSecrets } from '../../model/secret';
import type { ChangeRequest } from '../ChangeRequest';

/** An entry lasts as long as its masked request, and so ends with the route that holds it. */
const originalRequests = new WeakMap<ChangeRequest, ChangeRequest>();

/** Returns a masked copy for a route parameter, because navigation state can be logged or serialised. */
export function detachSecrets(request: ChangeRequest): ChangeRequest {
  if (collectSecrets(request).length === 0) return request;
  const maskedRequest = maskSecrets(request);
  originalRequests.set(maskedRequest, request);
  return maskedRequest;
}

export function attachSecrets(request: ChangeRequest): ChangeRequest {
  return originalRequests.get(request) ?? request;
}
