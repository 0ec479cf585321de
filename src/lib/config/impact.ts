import type { IpInterface, PortChannel, SwitchInterface, Switchport } from '../model/interfaces';
import type { MacEntry, Neighbour, SpanningTree, VpcStatus } from '../model/layer2';

/**
 * What a change could interrupt. The pipeline compares it with the management path. A change that cannot affect
 * forwarding or logins, such as a name or a new unused object, has an empty scope.
 */
export interface ChangeScope {
  interfaceNames?: string[];
  vlanIds?: number[];
  /** VLANs that stop crossing one trunk, which keeps forwarding the others. */
  trunkVlans?: { interfaceName: string; vlanIds: number[] }[];
  /** Routes that are added, changed or removed. */
  routes?: { vrfName: string; prefix: string }[];
  /** AAA settings, the logged-in user, or an ACL on the HTTP server. */
  affectsLogin?: boolean;
  /** Local accounts that are edited or removed. */
  usernames?: string[];
}

/** Operational state, read when the preview opens. A member is null when it could not be read. */
export interface LiveState {
  interfaces: SwitchInterface[] | null;
  switchports: Switchport[] | null;
  ipInterfaces: IpInterface[] | null;
  portChannels: PortChannel[] | null;
  neighbours: Neighbour[] | null;
  spanningTree: SpanningTree | null;
  /** Also null without a vPC domain. */
  vpcStatus: VpcStatus | null;
  /** At least the entries on the scope's VLANs and interfaces. */
  macEntries: MacEntry[] | null;
}

/** One consequence of a change, in plain sentences. */
export interface Impact {
  /** `danger` makes the change destructive. */
  severity: 'danger' | 'warning' | 'info';
  title: string;
  detail: string;
  /** The preview offers the same change on the vPC peer, when that is a saved switch. */
  needsVpcPeerChange?: boolean;
}
