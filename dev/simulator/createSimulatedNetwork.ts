import { SwitchError } from '../../src/lib/model/switchError';
import type {
  CertificateRequest,
  SwitchEndpoint,
  SwitchRequest,
  SwitchResponse,
  SwitchTransport,
} from '../../src/lib/transport/SwitchTransport';
import { connectToSwitch, createSimulatedSwitch } from './createSimulatedSwitch';
import type { SimulatedNetwork, SimulatedSwitch } from './SimulatedSwitch';
import type { SwitchDefinition } from './SwitchDefinition';
import { createDefaultTopology } from './topology/createDefaultTopology';

interface NetworkOptions {
  definitions?: SwitchDefinition[];
  /** Epoch milliseconds. */
  getCurrentTime?: () => number;
}

const HTTPS_PORT = 443;

function findSwitch(switches: SimulatedSwitch[], { host, port }: SwitchEndpoint): SimulatedSwitch {
  const simulatedSwitch = switches.find(({ definition }) =>
    [definition.host, definition.name].includes(host),
  );
  if (!simulatedSwitch) {
    const isAddress = /^[\d.]+$|:/.test(host);
    throw new SwitchError(isAddress ? 'unreachable' : 'nameLookup', `No simulated switch has host ${host}`);
  }
  if (port !== HTTPS_PORT)
    throw new SwitchError('connectionRefused', `${host} listens on port ${HTTPS_PORT}; received ${port}`);
  return simulatedSwitch;
}

/** As on a network, a request that is abandoned in flight still reaches the switch. */
function runWithDeadline<Result>(
  { timeoutMs, signal }: CertificateRequest,
  startOperation: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    function rejectAsCancelled(): void {
      reject(new SwitchError('cancelled', 'The request was cancelled through its signal'));
    }
    if (signal?.aborted) return rejectAsCancelled();
    const timer = setTimeout(
      () => reject(new SwitchError('timeout', `No reply within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    signal?.addEventListener('abort', rejectAsCancelled);
    startOperation()
      .finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', rejectAsCancelled);
      })
      .then(resolve, reject);
  });
}

async function deliverRequest(
  simulatedSwitch: SimulatedSwitch,
  request: SwitchRequest,
): Promise<SwitchResponse> {
  const { endpoint, trustPolicy, method, path, headers, body } = request;
  const isTrusted =
    trustPolicy.mode === 'lab' ||
    (trustPolicy.mode === 'pinned' &&
      trustPolicy.fingerprint === simulatedSwitch.getCertificate().fingerprint);
  if (isTrusted) return simulatedSwitch.receiveRequest({ method, path, headers, body });

  await connectToSwitch(simulatedSwitch);
  throw trustPolicy.mode === 'strict'
    ? new SwitchError('tls', `The certificate of ${endpoint.host} is self-signed`)
    : new SwitchError(
        'pinMismatch',
        `The certificate of ${endpoint.host} does not match the pinned fingerprint`,
      );
}

export function createSimulatedNetwork({
  definitions = createDefaultTopology(),
  getCurrentTime = () => Date.now(),
}: NetworkOptions = {}): SimulatedNetwork {
  const switches = definitions.map((definition) => createSimulatedSwitch(definition, getCurrentTime));

  const transport: SwitchTransport = {
    sendRequest: (request) =>
      runWithDeadline(request, async () => deliverRequest(findSwitch(switches, request.endpoint), request)),
    fetchCertificate: (request) =>
      runWithDeadline(request, async () => {
        const simulatedSwitch = findSwitch(switches, request.endpoint);
        await connectToSwitch(simulatedSwitch);
        return simulatedSwitch.getCertificate();
      }),
  };

  function getSwitch(name: string): SimulatedSwitch {
    const simulatedSwitch = switches.find(({ definition }) => definition.name === name);
    if (!simulatedSwitch) throw new Error(`No simulated switch has name ${name}`);
    return simulatedSwitch;
  }

  return { switches, getSwitch, transport };
}
