import { getValue, matchChildren, type ConfigNode } from '../engine/configTree';
import { createTable } from '../formatting';
import { isVlanActive, isVlanMember, readInterfaceStates, type InterfaceState } from '../interfaceStates';
import type { NxosState } from '../NxosState';
import { listVlanIds, requireVlanList } from './vlans';

export const DEFAULT_PRIORITY = 32_768;
export const PRIORITY_PATTERN = /^spanning-tree vlan ([\d,-]+) priority (\d+)$/;

/** Returns the configured priorities by VLAN ID. */
export function readPriorities(root: ConfigNode): Map<number, number> {
  const priorities = new Map<number, number>();
  for (const {
    values: [vlanList, priority],
  } of matchChildren(root, PRIORITY_PATTERN)) {
    for (const vlanId of requireVlanList(vlanList)) priorities.set(vlanId, Number(priority));
  }
  return priorities;
}

function getPathCost({ node, speedMbps }: InterfaceState): number {
  const defaultCost = Math.min(4, Math.ceil(20_000 / (speedMbps ?? 1000)));
  return Number(getValue(node, 'spanning-tree cost') ?? defaultCost);
}

function isEdgePort({ node }: InterfaceState): boolean {
  return getValue(node, 'spanning-tree port type')?.startsWith('edge') ?? false;
}

function createPortRow(port: InterfaceState, vlanId: number, isRootPort: boolean): object {
  const forwardingRole = isRootPort ? 'root' : 'designated';
  return {
    if_index: port.name,
    port_info_tree_id: vlanId,
    state: port.link?.isStpBlocked ? 'blocking' : 'forwarding',
    role: port.link?.isStpBlocked ? 'alternate' : forwardingRole,
    port_priority: 128,
    port_protocol: 'rstp',
    path_cost: getPathCost(port),
    inconsistency: 0,
    oper_portfast: String(isEdgePort(port)),
    oper_p2p: 'true',
    oper_bpduguard: String(getValue(port.node, 'spanning-tree bpduguard') === 'enable'),
  };
}

/** Each transition of a port that is not an edge port counts as a topology change. */
function createTopologyChangeFields(state: NxosState, vlanPorts: InterfaceState[]): object {
  const changes = vlanPorts
    .filter((port) => !isEdgePort(port))
    .flatMap(({ name }) => {
      const changedAt = state.linkHistory.get(name)?.changedAt;
      return changedAt ? [{ name, changedAt }] : [];
    })
    .sort((left, right) => right.changedAt - left.changedAt);
  return {
    topology_change_count: changes.length,
    topology_change_time_since_last: Math.floor(
      (state.getCurrentTime() - (changes[0]?.changedAt ?? state.bootedAt)) / 1000,
    ),
    tc_initiator_if_index: changes[0]?.name ?? '',
  };
}

function createTreeRow(
  state: NxosState,
  vlanId: number,
  priority: number,
  vlanPorts: InterfaceState[],
): object {
  const { stpRoot, bridgeMacAddress } = state.definition;
  const activePorts = vlanPorts.filter(({ isUp }) => isUp);
  const hasBetterBridge =
    stpRoot &&
    (stpRoot.priority < priority || (stpRoot.priority === priority && stpRoot.macAddress < bridgeMacAddress));
  const rootPort = hasBetterBridge
    ? activePorts.find(({ name }) => name === stpRoot.interfaceName)
    : undefined;
  const root = rootPort && stpRoot ? stpRoot : { macAddress: bridgeMacAddress, priority };
  return {
    tree_id: vlanId,
    tree_tree_type: 'vlan',
    tree_protocol: 'rstp',
    port_count: activePorts.length,
    bridge_mac: bridgeMacAddress,
    bridge_priority: priority + vlanId,
    tree_designated_root: root.macAddress,
    tree_designated_root_priority: root.priority + vlanId,
    stp_active: 'enabled',
    root_path_cost: rootPort ? getPathCost(rootPort) : 0,
    root_port_if_index: rootPort?.name ?? '',
    ...createTopologyChangeFields(state, vlanPorts),
    ...createTable(
      'port',
      activePorts.map((port) => createPortRow(port, vlanId, port === rootPort)),
    ),
  };
}

export function getSpanningTreeDetail(state: NxosState): object {
  const priorities = readPriorities(state.config);
  const ports = readInterfaceStates(state).filter(({ channelName }) => !channelName);
  const rows = listVlanIds(state.config).flatMap((vlanId) => {
    const vlanPorts = ports.filter((port) => isVlanMember(port, vlanId));
    const hasInstance = isVlanActive(state.config, vlanId) && vlanPorts.some(({ isUp }) => isUp);
    return hasInstance
      ? [createTreeRow(state, vlanId, priorities.get(vlanId) ?? DEFAULT_PRIORITY, vlanPorts)]
      : [];
  });
  return createTable('tree', rows);
}
