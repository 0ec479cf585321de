import { isVlanInList } from '../../model/vlanList';

export const NVE_NAME = 'nve1';
/** The keyword for a route distinguisher or route target that the switch derives. */
export const AUTO_VALUE = 'auto';

export interface NveSettings {
  sourceInterfaceName: string | null;
  isEnabled: boolean;
  usesEvpn: boolean;
}

/** How broadcast, unknown unicast and multicast frames reach the peers. `inherited` leaves it to the NVE. */
export type Replication =
  | { type: 'bgp' | 'inherited' }
  | { type: 'static'; peerAddresses: string[] }
  | { type: 'multicast'; group: string };

/** Lists are in natural order. */
export interface EvpnSettings {
  routeDistinguisher: string | null;
  importTargets: string[];
  exportTargets: string[];
}

export const NO_EVPN_SETTINGS: EvpnSettings = {
  routeDistinguisher: null,
  importTargets: [],
  exportTargets: [],
};

export interface Layer2Vni {
  vlanId: number | null;
  /** null while the VNI is mapped to a VLAN but is no member of the NVE. */
  replication: Replication | null;
  evpn: EvpnSettings;
}

export interface VniMapping {
  vni: number;
  vlanId: number | null;
}

export interface TenantVrf {
  /** The SVI of its VLAN routes the VNI's traffic. */
  layer3Vni: VniMapping | null;
  /** The EVPN route targets of the IPv4 address family. Targets for MPLS and route leaking are not modelled. */
  evpn: EvpnSettings;
}

export interface VxlanConfig {
  /** Keyed by interface name. Switches have NVE_NAME only. */
  endpoints: Record<string, NveSettings>;
  /** Keyed by VNI. */
  layer2Vnis: Record<string, Layer2Vni>;
  /** Every VRF except the default and management ones, keyed by name. */
  vrfs: Record<string, TenantVrf>;
  context: {
    isEvpnRunning: boolean;
    minVni: number;
    maxVni: number;
    /** Without AUTO_VALUE, a layer 2 VNI derives the values that are absent and a VRF needs explicit ones. */
    hasAutoValue: boolean;
    canChangeVrfDistinguisher: boolean;
    /** VNIs and ranges, such as `10000-10009`, that are configured in a way that the forms cannot represent. */
    fixedVnis: string[];
    /** VLANs whose SVI has an address, which a layer 3 VNI would remove. */
    addressedVlanIds: number[];
    unmodelledLines: string[];
    /** NX-OS only. */
    enabledFeatures: string[];
    /** IOS-XE only: every EVPN instance, and the VNI that uses it. */
    evpnInstances: { instanceId: number; vni: number | null }[];
  };
}

/** VNI ranges have the syntax of a VLAN list. */
export function isVniInRanges(vni: number, ranges: string[]): boolean {
  return isVlanInList(vni, ranges.join(','));
}

export function isFixedVni(vni: number, { context }: VxlanConfig): boolean {
  return isVniInRanges(vni, context.fixedVnis);
}

/** Every VNI of either layer, with its VLAN. */
export function listVniMappings({ layer2Vnis, vrfs }: VxlanConfig): VniMapping[] {
  return [
    ...Object.entries(layer2Vnis).map(([vni, { vlanId }]) => ({ vni: Number(vni), vlanId })),
    ...Object.values(vrfs).flatMap(({ layer3Vni }) => layer3Vni ?? []),
  ];
}
