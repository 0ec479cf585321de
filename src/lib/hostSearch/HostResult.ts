import type { ArpObservation, PortObservation, UplinkPeer } from './observations';

/** In the order in which results are listed. */
export const RESULT_KINDS = [
  'edge',
  'switchAddress',
  'textMatch',
  'unconfirmed',
  // The last observation is an uplink, and the switch behind it is unsaved, unread or without the address.
  'incompletePath',
  'uplinkTextMatch',
] as const;

export type ResultKind = (typeof RESULT_KINDS)[number];

export interface PathHop {
  uplink: PortObservation;
  /** The next switch on the path. */
  peer: UplinkPeer;
}

export interface HostPath {
  /** null unless the query is an IP address. */
  arp: ArpObservation | null;
  hops: PathHop[];
}

export interface HostResult {
  kind: ResultKind;
  observation: PortObservation;
  /** The switch at which an incomplete path continues, where it is known. */
  nextPeer?: UplinkPeer;
  /** null for a text query. */
  path: HostPath | null;
}
