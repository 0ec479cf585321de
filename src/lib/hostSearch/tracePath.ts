import type { HostPath, PathHop } from './HostResult';
import type { ArpObservation, PortObservation } from './observations';

/** The uplinks that lead to each saved switch, by its profile ID. */
function indexHopsByPeerId(observations: readonly PortObservation[]): Map<string, PathHop[]> {
  const hopsByPeerId = new Map<string, PathHop[]>();
  for (const uplink of observations) {
    if (uplink.role.type !== 'uplink') continue;
    for (const peer of uplink.role.peers) {
      if (!peer.profile) continue;
      const hops = hopsByPeerId.get(peer.profile.id) ?? [];
      hops.push({ uplink, peer });
      hopsByPeerId.set(peer.profile.id, hops);
    }
  }
  return hopsByPeerId;
}

/**
 * Returns the uplinks that lead to `destination`, starting at the nearest switch that has the ARP entry.
 * Without one, the path starts at the most distant switch.
 */
export function tracePath(
  destination: PortObservation,
  observations: readonly PortObservation[],
  arpObservations: readonly ArpObservation[],
): HostPath {
  const hopsByPeerId = indexHopsByPeerId(observations);
  // A Map visits the entries added while iterating, which makes this a breadth-first search.
  const pathsByOriginId = new Map<string, PathHop[]>([[destination.profile.id, []]]);
  let longestPath: PathHop[] = [];

  for (const [originId, hops] of pathsByOriginId) {
    const arp = arpObservations.find(({ profile }) => profile.id === originId);
    if (arp) return { arp, hops };
    if (hops.length > longestPath.length) longestPath = hops;
    for (const hop of hopsByPeerId.get(originId) ?? []) {
      const previousId = hop.uplink.profile.id;
      if (!pathsByOriginId.has(previousId)) pathsByOriginId.set(previousId, [hop, ...hops]);
    }
  }
  return { arp: arpObservations[0] ?? null, hops: longestPath };
}
