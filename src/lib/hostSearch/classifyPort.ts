import type { Neighbour } from '../model/layer2';
import { isSameDevice } from '../ports/portRelations';
import { findNeighbourProfile } from '../profiles/findNeighbourProfile';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { PortRole, UplinkPeer } from './observations';

export interface PortEvidence {
  /** CDP and LLDP neighbours of the port, or of a port-channel's members. */
  neighbours: readonly Neighbour[];
  isAccessPort: boolean;
  /** null when it was not read. */
  macAddressCount: number | null;
}

/** Both also advertise themselves as bridges. */
function isPhoneOrAccessPoint({ capabilities }: Neighbour): boolean {
  return capabilities.includes('phone') || capabilities.includes('accessPoint');
}

function isEndpoint(neighbour: Neighbour): boolean {
  const { capabilities, description } = neighbour;
  // An ESXi host advertises its virtual switch.
  const isHypervisor = /vmware esx/i.test(description ?? '');
  const isHost = capabilities.includes('host') && !capabilities.includes('switch');
  return isPhoneOrAccessPoint(neighbour) || isHypervisor || isHost;
}

/** An unmanaged switch floods CDP and LLDP, so several phones or access points on one port reveal it. */
function isSharedSegment(neighbours: readonly Neighbour[]): boolean {
  const linkKeys = neighbours
    .filter(isPhoneOrAccessPoint)
    .map(({ protocol, localInterfaceName }) => `${protocol} ${localInterfaceName}`);
  return new Set(linkKeys).size < linkKeys.length;
}

/** The switches among `neighbours`, each once. */
export function listUplinkPeers(
  neighbours: readonly Neighbour[],
  profiles: readonly SwitchProfile[],
): UplinkPeer[] {
  const peers = neighbours
    .filter((neighbour) => !isEndpoint(neighbour))
    .map((neighbour) => ({ neighbour, profile: findNeighbourProfile(neighbour, profiles) }))
    .filter(({ neighbour, profile }) => profile || neighbour.capabilities.includes('switch'));
  return peers.filter((peer) => peers.find((other) => isSamePeer(other, peer)) === peer);
}

export function isSamePeer(left: UplinkPeer, right: UplinkPeer): boolean {
  if (left.profile || right.profile) return left.profile === right.profile;
  const addresses = [left, right].flatMap(({ neighbour }) => neighbour.managementAddress ?? []);
  return isSameDevice(left.neighbour, right.neighbour) && new Set(addresses).size <= 1;
}

export function classifyPort(
  { neighbours, isAccessPort, macAddressCount }: PortEvidence,
  profiles: readonly SwitchProfile[],
): PortRole {
  const peers = listUplinkPeers(neighbours, profiles);
  if (peers.length > 0) return { type: 'uplink', peers };

  const endpoint = neighbours.find(isEndpoint);
  if (endpoint && !isSharedSegment(neighbours)) return { type: 'edge', neighbour: endpoint };

  // A trunk with one address may be an idle uplink, unless a router identifies itself on it.
  const router = neighbours.find(({ capabilities }) => capabilities.includes('router'));
  if (macAddressCount === 1 && (isAccessPort || router)) return { type: 'edge', neighbour: router ?? null };
  return { type: 'unconfirmed', macAddressCount };
}
