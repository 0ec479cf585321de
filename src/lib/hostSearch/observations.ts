import type { InterfaceStatus } from '../model/interfaces';
import type { Neighbour, Vlan } from '../model/layer2';
import type { SwitchProfile } from '../profiles/SwitchProfile';

/** The switch at the other end of an uplink. `profile` is undefined when it is not saved. */
export interface UplinkPeer {
  neighbour: Neighbour;
  profile: SwitchProfile | undefined;
}

export type PortRole =
  // `neighbour` is null where the evidence is that the port has learned one MAC address.
  | { type: 'edge'; neighbour: Neighbour | null }
  // `peers` is empty for a tunnel, or a peer link without CDP and LLDP.
  | { type: 'uplink'; peers: UplinkPeer[] }
  | { type: 'unconfirmed'; macAddressCount: number | null }
  // The address belongs to the switch itself.
  | { type: 'internal' };

export interface PortDetails {
  description: string | null;
  status: InterfaceStatus | null;
  speedMbps: number | null;
  /** The members of a port-channel. */
  memberNames: string[];
  /** Every physical port of the switch, for drawing its front panel. */
  panelPortNames: string[];
  /** Every VLAN of the switch. */
  vlans: Vlan[];
}

/** A port on which one switch has learned the MAC address, or whose text matches the query. */
export interface PortObservation {
  profile: SwitchProfile;
  interfaceName: string;
  /** null for a text match, and for the address at which a switch is saved. */
  macAddress: string | null;
  vlanId: number | null;
  role: PortRole;
  /** Not read for a port that is only a hop. */
  details?: PortDetails;
  /** Equal on the two peers of one vPC. */
  vpcKey?: string;
  /** The neighbour whose name matches a text query. */
  matchingNeighbour?: Neighbour;
}

/** An ARP entry or IPv6 neighbour on one switch. */
export interface ArpObservation {
  profile: SwitchProfile;
  ipAddress: string;
  macAddress: string;
  interfaceName: string | null;
  vrfName: string | null;
  /** null unless the entry is on an SVI. */
  vlanId: number | null;
}
