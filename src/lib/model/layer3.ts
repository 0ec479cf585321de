/** The model's name for the global routing table on both platforms. */
export const DEFAULT_VRF_NAME = 'default';

export type AddressFamily = 'ipv4' | 'ipv6';

/** An ARP entry or an IPv6 neighbour. */
export interface ArpEntry {
  ipAddress: string;
  /** null while the entry is incomplete. */
  macAddress: string | null;
  interfaceName: string | null;
  vrfName: string | null;
  ageSeconds: number | null;
}

export interface NextHop {
  ipAddress: string | null;
  interfaceName: string | null;
}

export interface Route {
  prefix: string;
  /** Lower case without the process tag: `connected`, `local`, `static`, `ospf`, `bgp`. */
  protocol: string | null;
  distance: number | null;
  metric: number | null;
  nextHops: NextHop[];
}

export interface Vrf {
  name: string;
  isUp: boolean | null;
  routeDistinguisher: string | null;
  interfaceNames: string[];
}
