import { SHA256 } from 'crypto-es';
import { SwitchError } from '../../src/lib/model/switchError';
import { createIosxeDevice } from './iosxe/createIosxeDevice';
import { createNxosDevice } from './nxos/createNxosDevice';
import { createHtmlResponse } from './htmlResponse';
import type { SimulatedDevice, SimulatorRequest, SimulatorResponse } from './SimulatedDevice';
import type { LoggedRequest, RequestFault, SimulatedSwitch, SwitchFaults } from './SimulatedSwitch';
import type { SwitchDefinition } from './SwitchDefinition';

const MAX_LOGGED_REQUEST_COUNT = 2000;
const CERTIFICATE_EXPIRES_AT = Date.UTC(2035, 0, 1);

const NO_FAULTS: SwitchFaults = {
  latencyMs: 0,
  connectionError: null,
  selectRequestFault: null,
  failCheckpoint: false,
  failRollback: false,
  failSave: false,
  failAfterOperationCount: null,
  discardConfig: false,
};

const HTTP_REFUSALS = {
  http401: {
    status: 401,
    reason: 'Authorization Required',
    error: { 'error-type': 'protocol', 'error-tag': 'access-denied' },
  },
  http403: {
    status: 403,
    reason: 'Forbidden',
    error: { 'error-type': 'application', 'error-tag': 'access-denied' },
  },
  http409: {
    status: 409,
    reason: 'Conflict',
    error: {
      'error-type': 'protocol',
      'error-tag': 'lock-denied',
      'error-message': 'the configuration database is locked',
    },
  },
};

function createRefusal({ platform }: SwitchDefinition, fault: keyof typeof HTTP_REFUSALS): SimulatorResponse {
  const { status, reason, error } = HTTP_REFUSALS[fault];
  if (platform === 'nxos') return createHtmlResponse(status, reason);
  return {
    status,
    headers: { 'content-type': 'application/yang-data+json' },
    body: JSON.stringify({ 'ietf-restconf:errors': { error: [error] } }),
  };
}

function dispatchRequest(
  { definition, device }: SimulatedSwitch,
  request: SimulatorRequest,
  fault: RequestFault | null,
): SimulatorResponse {
  switch (fault) {
    case null:
      return device.handleRequest(request);
    case 'http401':
    case 'http403':
    case 'http409':
      return createRefusal(definition, fault);
    case 'htmlBody':
      return createHtmlResponse(200, 'OK');
    case 'truncatedBody': {
      const response = device.handleRequest(request);
      return { ...response, body: response.body.slice(0, Math.floor(response.body.length / 2)) };
    }
    case 'lostReply':
      device.handleRequest(request);
      throw new SwitchError('connectionLost', `${definition.name} closed the connection before replying`);
    default:
      throw new SwitchError(fault, `Injected fault ${fault} on a request to ${definition.name}`);
  }
}

/** Applies the latency and the connection fault that precede every handshake and request. */
export async function connectToSwitch({ definition, faults }: SimulatedSwitch): Promise<void> {
  if (faults.latencyMs > 0) await new Promise((resolve) => setTimeout(resolve, faults.latencyMs));
  if (faults.connectionError) {
    throw new SwitchError(
      faults.connectionError,
      `Injected fault ${faults.connectionError} on a connection to ${definition.name}`,
    );
  }
}

export function createSimulatedSwitch(
  definition: SwitchDefinition,
  getCurrentTime: () => number,
): SimulatedSwitch {
  const faults = { ...NO_FAULTS };
  const createDevice = definition.platform === 'nxos' ? createNxosDevice : createIosxeDevice;
  let device: SimulatedDevice | undefined;
  let certificateSerial = 1;

  const simulatedSwitch: SimulatedSwitch = {
    definition,
    faults,
    requestLog: [],

    // Built on first use, because most tests touch one switch of the network.
    get device() {
      device ??= createDevice({ definition, faults, getCurrentTime });
      return device;
    },

    async receiveRequest(request) {
      await connectToSwitch(simulatedSwitch);
      const { requestLog } = simulatedSwitch;
      if (requestLog.length >= MAX_LOGGED_REQUEST_COUNT) requestLog.shift();
      const classifiedRequest = { ...request, kind: simulatedSwitch.device.classifyRequest(request) };
      const fault = faults.selectRequestFault?.(classifiedRequest, requestLog.length) ?? null;
      const loggedRequest: LoggedRequest = { ...classifiedRequest, fault, status: null };
      requestLog.push(loggedRequest);
      const response = dispatchRequest(simulatedSwitch, request, fault);
      loggedRequest.status = response.status;
      return response;
    },

    getCertificate: () => ({
      fingerprint: SHA256(`${definition.name} ${certificateSerial}`).toString(),
      subject:
        definition.platform === 'nxos' ? 'CN=nxos' : `CN=IOS-Self-Signed-Certificate-${certificateSerial}`,
      expiresAt: CERTIFICATE_EXPIRES_AT,
    }),

    replaceCertificate() {
      certificateSerial++;
    },

    resetFaults() {
      Object.assign(faults, NO_FAULTS);
    },
  };
  return simulatedSwitch;
}
