import type { TransportErrorKind } from '../../src/lib/model/switchError';
import type { PeerCertificate, SwitchTransport } from '../../src/lib/transport/SwitchTransport';
import type {
  DeviceFaults,
  RequestKind,
  SimulatedDevice,
  SimulatorRequest,
  SimulatorResponse,
} from './SimulatedDevice';
import type { SwitchDefinition } from './SwitchDefinition';

export type RequestFault =
  // The switch does not execute the request. A `timeout` fails at once instead of after the real delay.
  | TransportErrorKind
  | 'http401'
  | 'http403'
  | 'http409'
  | 'htmlBody'
  // The switch executes the request, and the reply is damaged or lost.
  | 'truncatedBody'
  | 'lostReply';

export interface LoggedRequest extends SimulatorRequest {
  kind: RequestKind;
  /** The fault that was applied to this request. */
  fault: RequestFault | null;
  /** null when no reply was delivered. */
  status: number | null;
}

export interface SwitchFaults extends DeviceFaults {
  latencyMs: number;
  /** Fails every request and handshake before it reaches the switch, so nothing is logged. */
  connectionError: TransportErrorKind | null;
  /** Chooses a fault per request. `requestIndex` is its index in requestLog. */
  selectRequestFault:
    ((request: SimulatorRequest & { kind: RequestKind }, requestIndex: number) => RequestFault | null) | null;
}

export interface SimulatedSwitch {
  definition: SwitchDefinition;
  device: SimulatedDevice;
  /** Mutate it to inject a fault. */
  faults: SwitchFaults;
  /** The newest 2,000 requests that passed the TLS handshake. Tests may empty it. */
  requestLog: LoggedRequest[];
  /** Applies latency and faults; rejects with a SwitchError where no reply is delivered. */
  receiveRequest(request: SimulatorRequest): Promise<SimulatorResponse>;
  getCertificate(): PeerCertificate;
  replaceCertificate(): void;
  resetFaults(): void;
}

export interface SimulatedNetwork {
  switches: SimulatedSwitch[];
  /** Throws for an unknown name. */
  getSwitch(name: string): SimulatedSwitch;
  /** In process. It enforces the trust policy, and finds a switch by `host` or `name` on port 443. */
  transport: SwitchTransport;
}
