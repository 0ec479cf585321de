import type { LiveState } from '../config/impact';
import type { SwitchProfile } from '../profiles/SwitchProfile';

/** Matches the keepalive address, or the neighbour on the peer link. An ambiguous match gives no profile. */
export function findVpcPeerProfile(
  { vpcStatus, portChannels, neighbours }: LiveState,
  otherProfiles: SwitchProfile[],
): SwitchProfile | undefined {
  const members = portChannels?.find(({ name }) => name === vpcStatus?.peerLinkName)?.members ?? [];
  const peerNames = (neighbours ?? [])
    .filter(({ localInterfaceName }) =>
      members.some(({ interfaceName }) => interfaceName === localInterfaceName),
    )
    .flatMap(({ deviceName, managementAddress }) => [deviceName.toLowerCase(), managementAddress]);
  const matches = otherProfiles.filter(
    ({ host, name }) =>
      host === vpcStatus?.peerKeepaliveAddress ||
      peerNames.includes(host) ||
      peerNames.includes(name.toLowerCase()),
  );
  return matches.length === 1 ? matches[0] : undefined;
}
