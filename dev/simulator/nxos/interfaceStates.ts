import { ALL_VLANS, isVlanInList } from '../../../src/lib/model/vlanList';
import type { Traffic } from '../counters';
import type { LinkDefinition } from '../SwitchDefinition';
import { getValue, matchChildren, type ConfigNode } from './engine/configTree';
import {
  getChannelName,
  getInterfaceName,
  isShutdown,
  isSwitched,
  listInterfaceNodes,
} from './engine/interfaceNodes';
import type { NxosState } from './NxosState';

/** An interface as its configuration and cabling make it. Every operational reply is derived from these. */
export interface InterfaceState {
  name: string;
  node: ConfigNode;
  /** The prefix of its InterfaceType. */
  type: string;
  link: LinkDefinition | undefined;
  isAdminUp: boolean;
  isUp: boolean;
  /** As `show interface` words it; null while the interface is up. */
  downReason: string | null;
  /** `routed`, or the argument of `switchport mode`. */
  mode: string;
  accessVlanId: number;
  nativeVlanId: number;
  allowedVlans: string;
  channelName: string | null;
  members: InterfaceState[];
  vrfName: string;
  /** IPv4 (primary first), then IPv6, each with its prefix length. */
  addresses: string[];
  /** null while there is no link. */
  speedMbps: number | null;
  traffic: Traffic | undefined;
}

const ERR_DISABLED_REASONS = { bpduGuard: 'BPDUGuard errDisable', linkFlap: 'linkFlapErrDisabled' };

export function isVlanActive(root: ConfigNode, vlanId: number): boolean {
  const node = root.children.get(`vlan ${vlanId}`);
  return node !== undefined && !node.children.has('state') && !node.children.has('shutdown');
}

export function isVlanMember(port: InterfaceState, vlanId: number): boolean {
  if (port.mode === 'trunk') return isVlanInList(vlanId, port.allowedVlans);
  const voiceVlanId = Number(getValue(port.node, 'switchport voice vlan'));
  return port.mode === 'access' && (port.accessVlanId === vlanId || voiceVlanId === vlanId);
}

function readConfiguredState(node: ConfigNode, link: LinkDefinition | undefined): InterfaceState {
  return {
    name: getInterfaceName(node),
    node,
    type: node.rule?.declaredType?.prefix ?? '',
    link,
    isAdminUp: !isShutdown(node),
    isUp: false,
    downReason: null,
    mode: isSwitched(node) ? (getValue(node, 'switchport mode') ?? 'access') : 'routed',
    accessVlanId: Number(getValue(node, 'switchport access vlan') ?? 1),
    nativeVlanId: Number(getValue(node, 'switchport trunk native vlan') ?? 1),
    allowedVlans: getValue(node, 'switchport trunk allowed vlan') ?? ALL_VLANS,
    channelName: getChannelName(node),
    members: [],
    vrfName: getValue(node, 'vrf member') ?? 'default',
    addresses: matchChildren(node, /^ip(?:v6)? address (\S+\/\d+)/).map(({ values }) => values[0]),
    speedMbps: null,
    traffic: undefined,
  };
}

function getPortDownReason(state: NxosState, port: InterfaceState, ports: InterfaceState[]): string | null {
  const { name, link, mode, accessVlanId, channelName } = port;
  if (!link) return 'Link not connected';
  if (link.errDisabledCause && state.errDisabledNames.has(name))
    return ERR_DISABLED_REASONS[link.errDisabledCause];
  if (channelName && ports.some((channel) => channel.name === channelName && !channel.isAdminUp))
    return 'Channel admin down';
  return mode === 'access' && !isVlanActive(state.config, accessVlanId) ? 'Inactive' : null;
}

function getDownReason(state: NxosState, port: InterfaceState, ports: InterfaceState[]): string | null {
  if (!port.isAdminUp) return 'Administratively down';
  if (port.node.rule?.declaredType?.isPhysical) return getPortDownReason(state, port, ports);
  if (port.type === 'port-channel')
    return port.members.some(({ isUp }) => isUp) ? null : 'No operational members';
  if (port.type !== 'Vlan') return null;
  const vlanId = Number(port.name.slice('Vlan'.length));
  if (!state.config.children.has(`vlan ${vlanId}`)) return 'VLAN/BD does not exist';
  const hasActivePort = ports.some((other) => other.isUp && isVlanMember(other, vlanId));
  return isVlanActive(state.config, vlanId) && hasActivePort ? null : 'VLAN/BD is down';
}

function resolveOperationalState(state: NxosState, port: InterfaceState, ports: InterfaceState[]): void {
  if (port.type === 'port-channel')
    port.members = ports.filter(({ channelName }) => channelName === port.name);
  port.downReason = getDownReason(state, port, ports);
  port.isUp = port.downReason === null;
  const links = [port, ...port.members].flatMap(({ isUp, link }) => (isUp && link ? [link] : []));
  if (links.length === 0) return;

  function sumLinks(field: keyof Traffic | 'speedMbps'): number {
    return links.reduce((total, link) => total + (link[field] ?? 0), 0);
  }
  port.speedMbps = sumLinks('speedMbps');
  port.traffic = {
    inBitsPerSecond: sumLinks('inBitsPerSecond'),
    outBitsPerSecond: sumLinks('outBitsPerSecond'),
    crcErrorsPerSecond: sumLinks('crcErrorsPerSecond'),
  };
}

/** Returns the interfaces in the order of `show interface`. */
export function readInterfaceStates(state: NxosState): InterfaceState[] {
  const links = new Map(state.definition.interfaces.map(({ name, link }) => [name, link]));
  const configuredPorts = listInterfaceNodes(state.config).map((node) =>
    readConfiguredState(node, links.get(getInterfaceName(node))),
  );
  // This is also the dependency order: a port-channel needs its members' state, and an SVI needs both.
  const leadingTypes = ['mgmt', 'Ethernet', 'port-channel', 'loopback'];
  const ports = [
    ...leadingTypes.flatMap((leadingType) => configuredPorts.filter(({ type }) => type === leadingType)),
    ...configuredPorts.filter(({ type }) => !leadingTypes.includes(type)),
  ];
  for (const port of ports) resolveOperationalState(state, port, ports);
  return ports;
}
