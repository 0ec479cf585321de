import { isSamePeer } from './classifyPort';
import { type HostResult, RESULT_KINDS, type ResultKind } from './HostResult';
import type { ArpObservation, PortObservation, PortRole } from './observations';
import { tracePath } from './tracePath';

type Conclusion = Omit<HostResult, 'path'>;
type VlanAddress = Pick<PortObservation, 'macAddress' | 'vlanId'>;

const TEXT_RESULT_KINDS: Record<PortRole['type'], ResultKind> = {
  edge: 'edge',
  uplink: 'uplinkTextMatch',
  unconfirmed: 'textMatch',
  internal: 'textMatch',
};

/** An entry without a VLAN, from a routed port or the switch's CPU, can belong to any. */
function isSameVlanAddress(left: VlanAddress, right: VlanAddress): boolean {
  const isSameVlan = left.vlanId === right.vlanId || left.vlanId === null || right.vlanId === null;
  return isSameVlan && left.macAddress === right.macAddress;
}

/**
 * One address can be on two ports only through a vPC. Otherwise one of them is stale, or is a link between
 * switches without CDP and LLDP; a neighbour then outweighs an address count, and a tie confirms neither.
 */
function concludeFromEdgePorts(edgePorts: PortObservation[]): Conclusion[] {
  const portsWithNeighbour = edgePorts.filter(({ role }) => role.type === 'edge' && role.neighbour);
  const candidates = portsWithNeighbour.length > 0 ? portsWithNeighbour : edgePorts;
  const attachmentCount = new Set(candidates.map((port) => port.vpcKey ?? port)).size;
  return candidates.map((observation) => ({
    kind: attachmentCount === 1 ? 'edge' : 'unconfirmed',
    observation,
  }));
}

function getMacAddressCount({ role }: PortObservation): number {
  return (role.type === 'unconfirmed' && role.macAddressCount) || Infinity;
}

/** The nearer a port is to the device, the fewer addresses it has learned. */
function concludeFromUnconfirmedPorts(ports: PortObservation[]): Conclusion[] {
  const lowestCount = Math.min(...ports.map(getMacAddressCount));
  return ports
    .filter((port) => getMacAddressCount(port) === lowestCount)
    .map((observation) => ({ kind: 'unconfirmed', observation }));
}

/** One conclusion per switch that an uplink leads to and that has not reported the address. */
function concludeFromUplinks(observations: PortObservation[], pendingIds: ReadonlySet<string>): Conclusion[] {
  const reportingIds = new Set(observations.map(({ profile }) => profile.id));
  const conclusions: Conclusion[] = [];
  for (const observation of observations) {
    const peers = observation.role.type === 'uplink' ? observation.role.peers : [];
    if (peers.some(({ profile }) => profile && (reportingIds.has(profile.id) || pendingIds.has(profile.id))))
      continue;
    for (const peer of peers) {
      const isListed = conclusions.some(({ nextPeer }) => nextPeer && isSamePeer(nextPeer, peer));
      if (!isListed) conclusions.push({ kind: 'incompletePath', observation, nextPeer: peer });
    }
  }
  return conclusions;
}

/** `observations` concern one MAC address in one VLAN. */
function concludeLocations(observations: PortObservation[], pendingIds: ReadonlySet<string>): Conclusion[] {
  const selectByRole = (type: PortRole['type']) => observations.filter(({ role }) => role.type === type);

  const internalPorts = selectByRole('internal');
  if (internalPorts.length > 0)
    return internalPorts.map((observation) => ({ kind: 'switchAddress', observation }));
  const edgePorts = selectByRole('edge');
  if (edgePorts.length > 0) return concludeFromEdgePorts(edgePorts);

  const conclusions = [
    ...concludeFromUnconfirmedPorts(selectByRole('unconfirmed')),
    ...concludeFromUplinks(observations, pendingIds),
  ];
  if (conclusions.length > 0 || pendingIds.size > 0) return conclusions;

  // The path ends at a tunnel or a peer link without a neighbour, or its uplinks point at each other.
  const lastUplink =
    observations.find(({ role }) => role.type === 'uplink' && role.peers.length === 0) ?? observations[0];
  return lastUplink ? [{ kind: 'incompletePath', observation: lastUplink }] : [];
}

/** One per MAC address and VLAN. An entry without a VLAN counts only where its address has no other. */
function listVlanAddresses(observations: readonly PortObservation[]): VlanAddress[] {
  const addresses = [
    ...new Map(observations.map((port) => [`${port.macAddress} ${port.vlanId}`, port])).values(),
  ];
  const addressesInVlans = new Set(
    addresses.filter(({ vlanId }) => vlanId !== null).map(({ macAddress }) => macAddress),
  );
  return addresses.filter(({ macAddress, vlanId }) => vlanId !== null || !addressesInVlans.has(macAddress));
}

function sortResults(results: HostResult[]): HostResult[] {
  return RESULT_KINDS.flatMap((kind) => results.filter((result) => result.kind === kind));
}

export function getResultKey({
  observation,
  nextPeer,
}: Pick<HostResult, 'observation' | 'nextPeer'>): string {
  const { profile, interfaceName, macAddress, vlanId } = observation;
  return [profile.id, interfaceName, macAddress, vlanId, nextPeer?.neighbour.deviceName].join();
}

/** `pendingIds` are the profiles that may still report the address; a path to one of them is not yet incomplete. */
export function resolveAddressResults(
  observations: readonly PortObservation[],
  arpObservations: readonly ArpObservation[],
  pendingIds: ReadonlySet<string>,
): HostResult[] {
  const resultsByKey = new Map<string, HostResult>();
  for (const address of listVlanAddresses(observations)) {
    const ports = observations.filter((port) => isSameVlanAddress(port, address));
    const arpEntries = arpObservations.filter((arp) => isSameVlanAddress(arp, address));
    for (const conclusion of concludeLocations(ports, pendingIds)) {
      const path = tracePath(conclusion.observation, ports, arpEntries);
      // A switch uses one address on all of its SVIs, and is listed once.
      const key =
        conclusion.kind === 'switchAddress' ? conclusion.observation.profile.id : getResultKey(conclusion);
      if (address.macAddress || !resultsByKey.has(key)) resultsByKey.set(key, { ...conclusion, path });
    }
  }
  return sortResults([...resultsByKey.values()]);
}

export function resolveTextResults(observations: readonly PortObservation[]): HostResult[] {
  return sortResults(
    observations.map((observation) => ({
      kind: TEXT_RESULT_KINDS[observation.role.type],
      observation,
      path: null,
    })),
  );
}
