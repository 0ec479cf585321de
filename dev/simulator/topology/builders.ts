import type { InterfaceDefinition, LinkDefinition, SwitchDefinition } from '../SwitchDefinition';

/** An addressed device on a port. Every switch's MAC and ARP tables are derived from these. */
export interface Endpoint {
  ipAddresses: string[];
  vlanId: number;
  interfaceName: string;
}

export interface CabledInterface extends InterfaceDefinition {
  endpoints?: Omit<Endpoint, 'interfaceName'>[];
}

export interface CabledSwitch extends Omit<SwitchDefinition, 'interfaces' | 'macEntries' | 'arpEntries'> {
  interfaces: CabledInterface[];
  /** The local interface that leads to each other switch. */
  interfaceNamesBySwitch: Record<string, string>;
}

export const SECONDS_PER_DAY = 86_400;

const VLAN_NAMES = {
  10: 'WEB',
  20: 'DATABASE',
  99: 'MGMT',
  110: 'OFFICE',
  120: 'VOICE',
  130: 'WIFI',
  200: 'LAB',
};

export function createVlans(...vlanIds: (keyof typeof VLAN_NAMES)[]): SwitchDefinition['vlans'] {
  return [{ id: 1, name: 'default' }, ...vlanIds.map((id) => ({ id, name: VLAN_NAMES[id] }))];
}

export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** RFC 7042 reserves these 256 addresses for documentation. */
export function createMacAddress(lastOctet: number): string {
  return `0000.5e00.53${lastOctet.toString(16).padStart(2, '0')}`;
}

export function createLink(
  speedMbps: number,
  inMbps: number,
  outMbps: number,
  details: Partial<LinkDefinition> = {},
): LinkDefinition {
  return {
    speedMbps,
    inBitsPerSecond: Math.round(inMbps * 1e6),
    outBitsPerSecond: Math.round(outMbps * 1e6),
    ...details,
  };
}

export const SWITCH_IDENTITIES = {
  leaf1: { name: 'dc1-leaf-01', host: '192.0.2.11', model: 'N9K-C93180YC-FX' },
  leaf2: { name: 'dc1-leaf-02', host: '192.0.2.12', model: 'N9K-C93180YC-FX' },
  floor2: { name: 'hq-floor2', host: '198.51.100.2', model: 'C9300-48P' },
  /** Appears as a neighbour only. */
  floor3: { name: 'hq-floor3', host: '198.51.100.3', model: 'C9300-24P' },
  lab: { name: 'lab-9300', host: '203.0.113.9', model: 'C9300-24P' },
};

export const ROOT_BRIDGE = { macAddress: createMacAddress(1), priority: 4096 };

export function createSwitchNeighbour(
  switchKey: keyof typeof SWITCH_IDENTITIES,
  interfaceName: string,
): LinkDefinition['neighbour'] {
  const { name, host, model } = SWITCH_IDENTITIES[switchKey];
  return {
    deviceName: name,
    interfaceName,
    kind: 'switch',
    protocols: ['lldp', 'cdp'],
    model,
    managementAddress: host,
  };
}
