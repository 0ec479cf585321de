import { adminCredential } from '../../testCredentials';
import type { DeviceFaults } from '../SimulatedDevice';
import type { SwitchDefinition } from '../SwitchDefinition';
import { createDefaultTopology } from '../topology/createDefaultTopology';
import { createIosxeDevice } from './createIosxeDevice';
import type { JsonObject } from './datastore/json';

/** For tests: hq-floor2 with `overrides`, a manual clock and RESTCONF calls that bypass the network. */
export function createTestClient(overrides: Partial<SwitchDefinition> = {}) {
  const officeStack = createDefaultTopology().find(({ name }) => name === 'hq-floor2');
  if (!officeStack) throw new Error('the default topology has no switch named hq-floor2');
  const clock = { timeMs: Date.UTC(2027, 0, 8) };
  const faults: DeviceFaults = {
    failCheckpoint: false,
    failRollback: false,
    failSave: false,
    failAfterOperationCount: null,
    discardConfig: false,
  };
  const device = createIosxeDevice({
    definition: { ...officeStack, ...overrides },
    faults,
    getCurrentTime: () => clock.timeMs,
  });

  /** `path` is relative to `/restconf/`. */
  function sendRequest(
    method: string,
    path: string,
    body?: object,
    { username, password } = adminCredential,
  ) {
    const response = device.handleRequest({
      method,
      path: `/restconf/${path}`,
      headers: {
        authorization: `Basic ${btoa(`${username}:${password}`)}`,
        'content-type': 'application/yang-data+json',
      },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      body: response.body ? (JSON.parse(response.body) as JsonObject) : undefined,
    };
  }

  /** Returns the value of the reply's only member, or undefined unless the status is 200. */
  function readValue(path: string) {
    const { status, body = {} } = sendRequest('GET', path);
    return status === 200 ? Object.values(body)[0] : undefined;
  }

  function invokeRpc(rpcName: string, input?: object) {
    return sendRequest(
      'POST',
      `operations/${rpcName}`,
      input && { [`${rpcName.split(':')[0]}:input`]: input },
    );
  }

  return { device, faults, clock, sendRequest, readValue, invokeRpc };
}
