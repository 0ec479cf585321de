import type { SpanningTree, StpInstance, StpPort } from '../../../model/layer2';
import { getMember, readNumber, readRows, requireObject, type ReplyObject } from '../../replyValues';
import { readEnum, readMacAddress, readTime, requireInterfaceName, requireString } from './leafValues';

const MODES: Record<string, SpanningTree['mode']> = {
  'stp-mode-pvst': 'pvst',
  'stp-mode-rapid-pvst': 'rapidPvst',
  'stp-mode-mst': 'mst',
};

const PORT_ROLES: Record<string, StpPort['role']> = {
  'stp-root': 'root',
  'stp-designated': 'designated',
  'stp-alternate': 'alternate',
  'stp-backup': 'backup',
  'stp-master': 'master',
};

const PORT_STATES: Record<string, StpPort['state']> = {
  'stp-forwarding': 'forwarding',
  'stp-blocking': 'blocking',
  'stp-learning': 'learning',
  'stp-listening': 'listening',
  'stp-broken': 'broken',
  'stp-disabled': 'disabled',
};

/** No switch has been up for 20 years, so a later value is a date instead of a duration. */
const MAX_DURATION_MS = Date.UTC(1990, 0);

export function parseSpanningTree(value: unknown): SpanningTree {
  const details = requireObject(value ?? {}, 'stp-details');
  return {
    mode: readEnum(getMember(details, 'stp-global', 'mode'), MODES),
    instances: readRows(details['stp-detail'], 'stp-detail').map(parseInstance),
  };
}

function parseInstance(instance: ReplyObject): StpInstance {
  const name = requireString(instance.instance, 'stp-detail/instance');
  const portRows = readRows(getMember(instance, 'interfaces', 'interface'), 'stp-detail/interfaces');
  const ports = portRows.map(parsePort);
  const rootPortNumber = readNumber(instance['root-port']);
  const rootPort =
    ports.find(({ role }) => role === 'root') ??
    ports[portRows.findIndex((row) => row['port-num'] === rootPortNumber)];
  const rootMacAddress = readMacAddress(instance['designated-root-address']);
  const bridgeMacAddress = readMacAddress(instance['bridge-address']);
  const topologyChangeCount = readNumber(instance['topology-changes']);

  return {
    name,
    vlanId: readNumber(/^VLAN(\d+)$/i.exec(name)?.[1]),
    isRoot: rootMacAddress && bridgeMacAddress ? rootMacAddress === bridgeMacAddress : rootPortNumber === 0,
    rootMacAddress,
    rootPriority: readNumber(instance['designated-root-priority']),
    rootCost: readNumber(instance['root-cost']),
    rootInterfaceName: rootPort?.interfaceName ?? null,
    bridgeMacAddress,
    bridgePriority: readNumber(instance['bridge-priority']),
    topologyChangeCount,
    secondsSinceTopologyChange:
      topologyChangeCount === 0 ? null : readDurationSeconds(instance['time-of-last-topology-change']),
    ports,
  };
}

function parsePort(port: ReplyObject): StpPort {
  return {
    interfaceName: requireInterfaceName(port.name, 'stp-detail/interfaces/interface/name'),
    role: readEnum(port.role, PORT_ROLES),
    state: readEnum(port.state, PORT_STATES),
    cost: readNumber(port.cost),
  };
}

/** The switch encodes the time since the change as a date counted from 1970; it advances between reads. */
function readDurationSeconds(value: unknown): number | null {
  const durationMs = readTime(value);
  return durationMs !== null && durationMs > 0 && durationMs < MAX_DURATION_MS
    ? Math.round(durationMs / 1000)
    : null;
}
