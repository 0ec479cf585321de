import type { RequestKind } from '../simulator/SimulatedDevice';
import type { RequestFault, SimulatedSwitch, SwitchFaults } from '../simulator/SimulatedSwitch';

type FaultPreset = (simulatedSwitch: SimulatedSwitch) => void;

function setFaults(faults: Partial<SwitchFaults>): FaultPreset {
  return (simulatedSwitch) => Object.assign(simulatedSwitch.faults, faults);
}

function failRequests(requestKind: RequestKind, fault: RequestFault): FaultPreset {
  return setFaults({ selectRequestFault: ({ kind }) => (kind === requestKind ? fault : null) });
}

/** The dev menu applies a preset to every simulated switch. */
export const faultPresets: Record<string, FaultPreset> = {
  'Clear all faults': (simulatedSwitch) => simulatedSwitch.resetFaults(),
  'Latency 2 s': setFaults({ latencyMs: 2000 }),
  Timeout: setFaults({ connectionError: 'timeout' }),
  'Connection refused': setFaults({ connectionError: 'connectionRefused' }),
  'Local network denied': setFaults({ connectionError: 'localNetworkDenied' }),
  '401 on reads': failRequests('read', 'http401'),
  'Truncated reads': failRequests('read', 'truncatedBody'),
  '403 on configuration': failRequests('config', 'http403'),
  '409 on configuration': failRequests('config', 'http409'),
  'Lost reply after configuration': failRequests('config', 'lostReply'),
  'Failed checkpoint': setFaults({ failCheckpoint: true }),
  'Failed rollback': setFaults({ failRollback: true }),
  'Failure at operation 2': setFaults({ failAfterOperationCount: 1 }),
  'Replace certificates': (simulatedSwitch) => simulatedSwitch.replaceCertificate(),
  'Clear counters': ({ device }) => device.clearCounters(),
  'Another operator renames VLAN 20': ({ device }) => device.setVlanName(20, 'RENAMED'),
};
