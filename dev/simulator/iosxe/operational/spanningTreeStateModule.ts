import { isVlanInList } from '../../../../src/lib/model/vlanList';
import { getNumber, getObject, getText, type JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';
import { listInterfaces, type InterfaceState } from '../state/interfaceStates';
import { listStpVlanEntries, listVlans } from '../state/vlans';
import { formatDateTime, formatMacAddress } from './leafValues';

const DEFAULT_PRIORITY = 32_768;
/** The long path cost of a 1 Mbit/s link. */
const REFERENCE_COST = 20_000_000;

function getPortCost({ config, speedMbps }: InterfaceState): number {
  return getNumber(config, 'spanning-tree/cost') ?? Math.round(REFERENCE_COST / speedMbps);
}

function getBridgePriority({ config }: DeviceState, vlanId: number): number {
  const entry = listStpVlanEntries(config).find(({ id }) => isVlanInList(vlanId, String(id)));
  return getNumber(entry, 'priority') ?? DEFAULT_PRIORITY;
}

/** Returns undefined when this switch is the root: it has the better bridge ID, or no path to the defined root. */
function findRootPort(
  { definition }: DeviceState,
  priority: number,
  ports: InterfaceState[],
): InterfaceState | undefined {
  const { stpRoot, bridgeMacAddress } = definition;
  if (!stpRoot || priority < stpRoot.priority) return undefined;
  if (priority === stpRoot.priority && bridgeMacAddress < stpRoot.macAddress) return undefined;
  return (
    ports.find(({ name }) => name === stpRoot.interfaceName) ?? ports.find(({ link }) => link?.isStpBlocked)
  );
}

function createPortEntry(port: InterfaceState, rootPort: InterfaceState | undefined): JsonObject {
  const isAlternate = rootPort !== undefined && port !== rootPort && port.link?.isStpBlocked;
  const forwardingRole = port === rootPort ? 'stp-root' : 'stp-designated';
  const [bpduGuard = 'default'] = Object.keys(getObject(port.config, 'spanning-tree/bpduguard') ?? {});
  return {
    name: port.name,
    cost: String(getPortCost(port)),
    'port-priority': getNumber(port.config, 'spanning-tree/port-priority') ?? 128,
    'port-num': port.ifIndex,
    role: isAlternate ? 'stp-alternate' : forwardingRole,
    state: isAlternate ? 'stp-blocking' : 'stp-forwarding',
    'link-type': 'stp-auto',
    guard: `stp-port-guard-${getText(port.config, 'spanning-tree/guard') ?? 'default'}`,
    'bpdu-guard': `stp-port-bpduguard-${bpduGuard}`,
    'bpdu-filter': 'stp-port-bpdufilter-default',
  };
}

function createInstance(state: DeviceState, vlanId: number, ports: InterfaceState[]): JsonObject {
  const { definition, topologyChanges } = state;
  const bridge = { priority: getBridgePriority(state, vlanId), macAddress: definition.bridgeMacAddress };
  const rootPort = findRootPort(state, bridge.priority, ports);
  const rootBridge = (rootPort && definition.stpRoot) ?? bridge;
  return {
    instance: `VLAN${String(vlanId).padStart(4, '0')}`,
    'hello-time': 2,
    'max-age': 20,
    'forwarding-delay': 15,
    'bridge-priority': bridge.priority + vlanId,
    'bridge-address': formatMacAddress(bridge.macAddress),
    'designated-root-priority': rootBridge.priority + vlanId,
    'designated-root-address': formatMacAddress(rootBridge.macAddress),
    'root-port': rootPort?.ifIndex ?? 0,
    'root-cost': String(rootPort ? getPortCost(rootPort) : 0),
    'topology-changes': String(topologyChanges.count),
    // A switch encodes the elapsed time as a date counted from 1970.
    'time-of-last-topology-change': formatDateTime(state.getCurrentTime() - topologyChanges.changedAt),
    interfaces: { interface: ports.map((port) => createPortEntry(port, rootPort)) },
  };
}

function createSpanningTreeData(state: DeviceState): JsonObject {
  const interfaces = listInterfaces(state);
  return {
    'stp-detail': listVlans(state.config).flatMap(({ id }) => {
      const ports = interfaces.filter(({ vlanIds }) => vlanIds.includes(id));
      return ports.length > 0 && !state.stpDisabledVlanIds.has(id) ? createInstance(state, id, ports) : [];
    }),
    'stp-global': {
      mode: `stp-mode-${getText(state.config, 'spanning-tree/mode') ?? 'rapid-pvst'}`,
      'bridge-assurance': [null],
      'etherchannel-misconfig-guard': [null],
    },
  };
}

export const spanningTreeStateModule: DeviceModule = {
  operationalData: { 'Cisco-IOS-XE-spanning-tree-oper:stp-details': createSpanningTreeData },
};
