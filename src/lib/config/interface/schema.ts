import { getInterfaceKind, type InterfaceKind } from '../../model/interfaceName';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { ALL_VLANS } from '../../model/vlanList';

/** `other` is a mode that the form leaves alone, such as a private VLAN or FEX fabric port. */
export const PORT_MODES = [
  'access',
  'trunk',
  'routed',
  'dynamic auto',
  'dynamic desirable',
  'other',
] as const;
/** `edge` has no effect on a trunk; `edge trunk` applies in both modes. */
export const STP_PORT_TYPES = ['default', 'edge', 'edge trunk', 'normal', 'network'] as const;
export const BPDU_GUARD_STATES = ['default', 'enable', 'disable'] as const;
export const DUPLEX_MODES = ['auto', 'full', 'half'] as const;

export type PortMode = (typeof PORT_MODES)[number];
export type StpPortType = (typeof STP_PORT_TYPES)[number];

export interface InterfaceSettings {
  description: string | null;
  adminState: 'enabled' | 'shutdown';
  /** The words after `power inline`: `auto`, `never` or `static max 15400`. */
  poeMode: string;
  /** The words after `speed`: `auto`, `1000` or `nonegotiate`. */
  speed: string;
  duplex: (typeof DUPLEX_MODES)[number];
  /** null for the switch's default. */
  mtu: number | null;
  mode: PortMode;
  accessVlanId: number;
  voiceVlanId: number | null;
  nativeVlanId: number;
  /** As formatVlanList returns it: ALL_VLANS for all, and empty for none. */
  allowedVlans: string;
  portType: StpPortType;
  bpduGuard: (typeof BPDU_GUARD_STATES)[number];
  vrfName: string;
  ipv4Address: string | null;
  /** Both lists are sorted. */
  secondaryAddresses: string[];
  ipv6Addresses: string[];
}

export type InterfaceField = keyof InterfaceSettings;

/** One interface as the switch holds it. */
export interface ConfiguredInterface {
  name: string;
  settings: InterfaceSettings;
  channel: { name: string; mode: string } | null;
  /** A vPC or the peer link. */
  isVpc: boolean;
  /** The switch's own text for each address: its list key on IOS-XE, and with any tag on NX-OS. */
  addressTexts: Record<string, string>;
  /** With secrets masked. */
  unmodelledLines: string[];
}

export interface InterfaceConfig {
  /** Keyed by long name. A channel member has default values in the fields that its port-channel decides. */
  interfaces: Record<string, InterfaceSettings>;
  context: {
    details: Record<string, Omit<ConfiguredInterface, 'name' | 'settings'>>;
    poePortNames: string[];
    speedsMbps: number[];
    isSpeedChannelWide: boolean;
    /** True where the switch turns on PortFast when a port gets a voice VLAN. */
    voiceVlanEnablesEdge: boolean;
    minMtu: number;
    defaultMtu: number;
    enabledFeatures: string[];
    /** VRFs that were created with `ip vrf`, which interfaces join with another command. */
    legacyVrfNames: string[];
  };
}

export const MAX_MTU = 9216;
export const STANDARD_MTU = 1500;

export const SWITCHING_DEFAULTS = {
  accessVlanId: 1,
  voiceVlanId: null,
  nativeVlanId: 1,
  allowedVlans: ALL_VLANS,
  portType: 'default',
  bpduGuard: 'default',
} satisfies Partial<InterfaceSettings>;

export const ROUTING_DEFAULTS = {
  vrfName: DEFAULT_VRF_NAME,
  ipv4Address: null,
  secondaryAddresses: [],
  ipv6Addresses: [],
} satisfies Partial<InterfaceSettings>;

export const DEFAULT_SETTINGS: InterfaceSettings = {
  description: null,
  adminState: 'enabled',
  poeMode: 'auto',
  speed: 'auto',
  duplex: 'auto',
  mtu: null,
  mode: 'routed',
  ...SWITCHING_DEFAULTS,
  ...ROUTING_DEFAULTS,
};

export const INTERFACE_FIELDS = Object.keys(DEFAULT_SETTINGS) as InterfaceField[];

export const ADDRESS_FIELDS = ['ipv4Address', 'secondaryAddresses', 'ipv6Addresses'] as const;

const CONFIGURABLE_KINDS: InterfaceKind[] = ['physical', 'portChannel', 'svi', 'loopback', 'management'];

export function isConfigurableInterface(name: string): boolean {
  return CONFIGURABLE_KINDS.includes(getInterfaceKind(name));
}

/** The interfaces that this area creates and deletes. */
export function isVirtualInterface(name: string): boolean {
  return ['svi', 'loopback'].includes(getInterfaceKind(name));
}

export function pickSettings(
  settings: InterfaceSettings,
  fields: readonly InterfaceField[],
): Partial<InterfaceSettings> {
  return Object.fromEntries(fields.map((field) => [field, settings[field]]));
}

export function listAddresses({
  ipv4Address,
  secondaryAddresses,
  ipv6Addresses,
}: InterfaceSettings): string[] {
  return [...(ipv4Address ? [ipv4Address] : []), ...secondaryAddresses, ...ipv6Addresses];
}

export function changesLayer(before: InterfaceSettings, after: InterfaceSettings): boolean {
  return (before.mode === 'routed') !== (after.mode === 'routed');
}
