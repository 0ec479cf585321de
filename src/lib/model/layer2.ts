export interface Vlan {
  id: number;
  name: string | null;
  state: 'active' | 'suspended' | 'shutdown';
  /** NX-OS includes trunks; IOS-XE lists access ports only. */
  interfaceNames: string[];
}

export interface MacEntry {
  /** Dotted lower case, as parseMacAddress returns it. The same holds for every MAC address in the model. */
  macAddress: string;
  vlanId: number | null;
  /** A long interface name, or the switch's own label such as `vPC Peer-Link` or `nve1(192.0.2.2)`. */
  interfaceName: string | null;
  type: 'dynamic' | 'static';
}

export type NeighbourProtocol = 'lldp' | 'cdp';
export type NeighbourCapability = 'switch' | 'router' | 'phone' | 'accessPoint' | 'host';

export interface Neighbour {
  protocol: NeighbourProtocol;
  localInterfaceName: string;
  /** The advertised system name, or the chassis ID without one. NX-OS's `(serial)` suffix is removed. */
  deviceName: string;
  remoteInterfaceName: string | null;
  managementAddress: string | null;
  /** The advertised model or system description. */
  description: string | null;
  capabilities: NeighbourCapability[];
}

export interface StpPort {
  interfaceName: string;
  role: 'root' | 'designated' | 'alternate' | 'backup' | 'master' | 'disabled' | null;
  state: 'forwarding' | 'blocking' | 'learning' | 'listening' | 'broken' | 'disabled' | null;
  cost: number | null;
}

export interface StpInstance {
  /** `VLAN0010` or `MST0`. */
  name: string;
  vlanId: number | null;
  isRoot: boolean;
  rootMacAddress: string | null;
  rootPriority: number | null;
  rootCost: number | null;
  rootInterfaceName: string | null;
  bridgeMacAddress: string | null;
  bridgePriority: number | null;
  topologyChangeCount: number | null;
  secondsSinceTopologyChange: number | null;
  ports: StpPort[];
}

export interface SpanningTree {
  mode: 'pvst' | 'rapidPvst' | 'mst' | null;
  instances: StpInstance[];
}

export interface VpcStatus {
  domainId: number;
  role: string | null;
  isPeerUp: boolean;
  isKeepaliveUp: boolean;
  isConsistent: boolean;
  peerKeepaliveAddress: string | null;
  peerLinkName: string | null;
  vpcs: { id: number; interfaceName: string; isUp: boolean; isConsistent: boolean }[];
}
