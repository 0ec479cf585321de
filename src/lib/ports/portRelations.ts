import { abbreviateInterfaceName } from '../model/interfaceName';
import type { PortChannel, PortChannelMember } from '../model/interfaces';
import type { Neighbour, SpanningTree, StpInstance, StpPort } from '../model/layer2';
import type { LogEntry } from '../model/system';

export function findByInterfaceName<Item extends { interfaceName: string }>(
  items: readonly Item[] | undefined,
  interfaceName: string,
): Item | undefined {
  return items?.find((item) => item.interfaceName === interfaceName);
}

export interface ChannelMembership {
  channelName: string;
  state: PortChannelMember['state'];
}

export function findChannelMembership(
  portChannels: readonly PortChannel[],
  interfaceName: string,
): ChannelMembership | undefined {
  for (const { name, members } of portChannels) {
    const member = findByInterfaceName(members, interfaceName);
    if (member) return { channelName: name, state: member.state };
  }
  return undefined;
}

export interface StpStateGroup extends Pick<StpPort, 'role' | 'state'> {
  instances: Pick<StpInstance, 'name' | 'vlanId'>[];
}

/** Groups the instances in which the port has the same role and state. */
export function groupStpStates({ instances }: SpanningTree, interfaceName: string): StpStateGroup[] {
  const groups: StpStateGroup[] = [];
  for (const { name, vlanId, ports } of instances) {
    const port = findByInterfaceName(ports, interfaceName);
    if (!port) continue;
    const group = groups.find(({ role, state }) => role === port.role && state === port.state);
    if (group) group.instances.push({ name, vlanId });
    else groups.push({ role: port.role, state: port.state, instances: [{ name, vlanId }] });
  }
  return groups;
}

/** One protocol often advertises the domain name and the other does not. */
export function isSameDevice(left: Neighbour, right: Neighbour): boolean {
  const leftName = `${left.deviceName.toLowerCase()}.`;
  const rightName = `${right.deviceName.toLowerCase()}.`;
  return leftName.startsWith(rightName) || rightName.startsWith(leftName);
}

/** A device that both protocols report on one port is listed once. */
export function listPortNeighbours(
  neighbours: readonly Neighbour[],
  interfaceNames: readonly string[],
): Neighbour[] {
  return interfaceNames.flatMap((interfaceName) => {
    const portNeighbours = neighbours.filter(
      ({ localInterfaceName }) => localInterfaceName === interfaceName,
    );
    return portNeighbours.filter(
      (neighbour) => portNeighbours.find((other) => isSameDevice(other, neighbour)) === neighbour,
    );
  });
}

/** Requires two letters, so that `L2` and `v3` are not read as Loopback2 and Vlan3. */
const INTERFACE_MENTION_PATTERN = /\b[a-z][a-z-]+\d+(?:[/.:]\d+)*/gi;

/** The words of `message` that may name an interface, each in its short form. */
export function listInterfaceMentions(message: string): string[] {
  return [...new Set(message.match(INTERFACE_MENTION_PATTERN)?.map(abbreviateInterfaceName))];
}

/** Matches the long and the short name, and never Eth1/10 for Eth1/1. */
export function listPortLogEntries(entries: readonly LogEntry[], interfaceName: string): LogEntry[] {
  const shortName = abbreviateInterfaceName(interfaceName);
  return entries.filter(({ message }) => listInterfaceMentions(message).includes(shortName));
}
