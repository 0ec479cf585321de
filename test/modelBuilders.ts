import type { LiveState } from '../src/lib/config/impact';
import type { InterfaceCounters, SwitchInterface } from '../src/lib/model/interfaces';
import type { Overview } from '../src/lib/model/overview';

export function buildInterface(
  overrides: Partial<Omit<SwitchInterface, 'counters'>> & { counters?: Partial<InterfaceCounters> } = {},
): SwitchInterface {
  return {
    name: 'Ethernet1/1',
    kind: 'physical',
    description: null,
    status: 'up',
    statusReason: null,
    speedMbps: 10_000,
    duplex: 'full',
    mtu: 1500,
    macAddress: null,
    secondsSinceLastFlap: null,
    inBitsPerSecond: 0,
    outBitsPerSecond: 0,
    ...overrides,
    counters: {
      inOctets: 0n,
      outOctets: 0n,
      inErrors: 0n,
      outErrors: 0n,
      crcErrors: 0n,
      inDiscards: 0n,
      outDiscards: 0n,
      inBroadcasts: 0n,
      ...overrides.counters,
    },
  };
}

export function buildOverview(interfaces: SwitchInterface[], overrides: Partial<Overview> = {}): Overview {
  const platformInfo = {
    hostname: 'leaf',
    model: 'N9K',
    osVersion: '10.3(5)',
    serial: 'FDO1',
    uptimeSeconds: 1_000_000,
    lastReloadReason: null,
  };
  return {
    capturedAt: 0,
    platformInfo: { data: platformInfo, error: null },
    interfaces: { data: interfaces, error: null },
    resources: { data: { cpuPercent: 5, memoryUsedBytes: 1, memoryTotalBytes: 4 }, error: null },
    environment: { data: { fans: [], powerSupplies: [], temperatureSensors: [] }, error: null },
    deviceAlarms: [],
    savedState: 'saved',
    ...overrides,
  };
}

export function buildLiveState(overrides: Partial<LiveState> = {}): LiveState {
  return {
    interfaces: [],
    switchports: [],
    ipInterfaces: [],
    portChannels: [],
    neighbours: [],
    spanningTree: { mode: 'rapidPvst', instances: [] },
    vpcStatus: null,
    macEntries: [],
    ...overrides,
  };
}
