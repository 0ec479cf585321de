import type { LiveState } from '../../config/impact';
import type { IpInterface, Switchport } from '../../model/interfaces';
import { isAddressInPrefix, parseIpAddress, splitIpPrefix } from '../../model/ipAddress';
import type { NeighbourCapability } from '../../model/layer2';
import type { Route } from '../../model/layer3';
import { isVlanInList } from '../../model/vlanList';

/** Routes to the switch's own addresses and subnets. */
const ATTACHED_PROTOCOLS = ['connected', 'direct', 'local', 'hsrp', 'vrrp', 'am'];

export interface PathReads extends LiveState {
  /** The address or name that the phone connects to. */
  host: string;
  /** null for a VRF whose routes could not be read. A VRF with one addressed interface needs no entry. */
  routesByVrf: Map<string, Route[] | null>;
  /** The VRFs through which logins reach TACACS+ or RADIUS servers; null when unknown. */
  loginVrfNames: string[] | null;
}

export interface PathSegment {
  /** The last three only might carry the session, since the phone's location is unknown. */
  role:
    | 'address'
    | 'candidateAddress'
    | 'returnRoute'
    | 'loginRoute'
    | 'uplink'
    | 'sameVrf'
    | 'sameVlan'
    | 'accessPoint';
  interfaceName: string;
  /** The VLAN in which the interface carries the session; null for any. */
  vlanId: number | null;
}

function listAddresses({ ipv4Addresses, ipv6Addresses }: IpInterface): string[] {
  return [...ipv4Addresses, ...ipv6Addresses];
}

export function listAddressedInterfaces(ipInterfaces: IpInterface[] | null): IpInterface[] {
  return (
    ipInterfaces?.filter(
      (ipInterface) => ipInterface.isUp !== false && listAddresses(ipInterface).length > 0,
    ) ?? []
  );
}

/** The interface that holds `host`. For a host name or an address behind NAT, every addressed interface could. */
export function findEntryInterfaces(host: string, ipInterfaces: IpInterface[] | null): IpInterface[] {
  const hostAddress = parseIpAddress(host);
  const candidates = listAddressedInterfaces(ipInterfaces);
  const holders = candidates.filter((candidate) =>
    listAddresses(candidate).some(
      (prefix) => hostAddress && parseIpAddress(splitIpPrefix(prefix).address) === hostAddress,
    ),
  );
  return holders.length > 0 ? holders : candidates;
}

function hasNextHop(ipInterface: IpInterface, routes: Route[]): boolean {
  const subnets = listAddresses(ipInterface);
  return routes.some(
    ({ protocol, nextHops }) =>
      !ATTACHED_PROTOCOLS.includes(protocol ?? '') &&
      nextHops.some(({ interfaceName, ipAddress }) =>
        interfaceName
          ? interfaceName === ipInterface.interfaceName
          : subnets.some((subnet) => isAddressInPrefix(ipAddress ?? '', subnet)),
      ),
  );
}

function traceRoutedInterfaces(reads: PathReads, entryInterfaces: IpInterface[]): PathSegment[] {
  function findRole(ipInterface: IpInterface): PathSegment['role'] | null {
    if (entryInterfaces.includes(ipInterface))
      return entryInterfaces.length === 1 ? 'address' : 'candidateAddress';
    const isEntryVrf = entryInterfaces.some(({ vrfName }) => vrfName === ipInterface.vrfName);
    if (!isEntryVrf && !reads.loginVrfNames?.includes(ipInterface.vrfName)) return null;
    const routes = reads.routesByVrf.get(ipInterface.vrfName);
    if (routes !== undefined && !hasNextHop(ipInterface, routes ?? [])) return 'sameVrf';
    return isEntryVrf ? 'returnRoute' : 'loginRoute';
  }

  return listAddressedInterfaces(reads.ipInterfaces).flatMap((ipInterface) => {
    const { interfaceName } = ipInterface;
    const role = findRole(ipInterface);
    const vlanNumber = /^Vlan(\d+)$/.exec(interfaceName)?.[1];
    return role ? [{ role, interfaceName, vlanId: vlanNumber ? Number(vlanNumber) : null }] : [];
  });
}

function carriesVlan(port: Switchport, vlanId: number): boolean {
  const isAssigned = port.accessVlanId === vlanId || port.voiceVlanId === vlanId;
  if (port.mode === 'access') return isAssigned;
  const isAllowed = port.allowedVlans === null || isVlanInList(vlanId, port.allowedVlans);
  return isAllowed || (port.mode === 'other' && isAssigned);
}

function listNeighbourPorts({ neighbours }: PathReads, ...capabilities: NeighbourCapability[]): string[] {
  return (neighbours ?? [])
    .filter((neighbour) => neighbour.capabilities.some((capability) => capabilities.includes(capability)))
    .map(({ localInterfaceName }) => localInterfaceName);
}

/** The uplink is the spanning-tree root port. On the root bridge, any trunk or link to a switch or router can be. */
function traceVlanPorts(reads: PathReads, vlanId: number): PathSegment[] {
  const downNames = new Set(
    reads.interfaces?.filter(({ status }) => status !== 'up').map(({ name }) => name),
  );
  const ports = (reads.switchports ?? []).filter(
    (port) => carriesVlan(port, vlanId) && !downNames.has(port.interfaceName),
  );
  const rootPortNames = (reads.spanningTree?.instances ?? [])
    .filter((instance) => instance.vlanId === vlanId || instance.vlanId === null)
    .map(({ rootInterfaceName }) => rootInterfaceName);
  const hasRootPort = ports.some(({ interfaceName }) => rootPortNames.includes(interfaceName));
  const networkPortNames = listNeighbourPorts(reads, 'switch', 'router');

  return ports.map(({ interfaceName, mode }) => {
    const isUplink = hasRootPort
      ? rootPortNames.includes(interfaceName) || interfaceName === reads.vpcStatus?.peerLinkName
      : mode === 'trunk' || networkPortNames.includes(interfaceName) || ports.length === 1;
    return { role: isUplink ? 'uplink' : 'sameVlan', interfaceName, vlanId };
  });
}

function traceAccessPoints(reads: PathReads): PathSegment[] {
  return listNeighbourPorts(reads, 'accessPoint').map((interfaceName) => {
    const port = reads.switchports?.find((switchport) => switchport.interfaceName === interfaceName);
    return { role: 'accessPoint', interfaceName, vlanId: port?.mode === 'access' ? port.accessVlanId : null };
  });
}

/** A subinterface depends on its parent, and a port-channel on its members. */
function addUnderlyingPorts(segment: PathSegment, { portChannels }: PathReads): PathSegment[] {
  const parentName = segment.interfaceName.replace(/\.\d+$/, '');
  const members = portChannels?.find(({ name }) => name === parentName)?.members ?? [];
  const names = new Set([
    segment.interfaceName,
    parentName,
    ...members.map(({ interfaceName }) => interfaceName),
  ]);
  return [...names].map((interfaceName) => ({ ...segment, interfaceName }));
}

/** Lists every interface and VLAN that carries the management session, or might. */
export function tracePath(reads: PathReads, entryInterfaces: IpInterface[]): PathSegment[] {
  const routedSegments = traceRoutedInterfaces(reads, entryInterfaces);
  const switchedSegments = routedSegments.flatMap(({ role, vlanId }) =>
    vlanId === null || role === 'sameVrf' ? [] : traceVlanPorts(reads, vlanId),
  );
  return [...routedSegments, ...switchedSegments, ...traceAccessPoints(reads)].flatMap((segment) =>
    addUnderlyingPorts(segment, reads),
  );
}
