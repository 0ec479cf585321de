import type { Platform } from './platform';

export type InterfaceKind =
  'physical' | 'management' | 'portChannel' | 'svi' | 'loopback' | 'subinterface' | 'other';

interface InterfaceType {
  longName: string;
  shortName: string;
  kind: InterfaceKind;
}

/** A prefix selects its first match, so `Tw` is TwoGigabitEthernet and `Twe` is TwentyFiveGigE, as in IOS. */
const INTERFACE_TYPES: InterfaceType[] = [
  { longName: 'Ethernet', shortName: 'Eth', kind: 'physical' },
  { longName: 'FastEthernet', shortName: 'Fa', kind: 'physical' },
  { longName: 'GigabitEthernet', shortName: 'Gi', kind: 'physical' },
  { longName: 'TenGigabitEthernet', shortName: 'Te', kind: 'physical' },
  { longName: 'TwoGigabitEthernet', shortName: 'Tw', kind: 'physical' },
  { longName: 'FiveGigabitEthernet', shortName: 'Fi', kind: 'physical' },
  { longName: 'TwentyFiveGigE', shortName: 'Twe', kind: 'physical' },
  { longName: 'FortyGigabitEthernet', shortName: 'Fo', kind: 'physical' },
  { longName: 'FiftyGigE', shortName: 'Fif', kind: 'physical' },
  { longName: 'HundredGigE', shortName: 'Hu', kind: 'physical' },
  { longName: 'TwoHundredGigE', shortName: 'TwoH', kind: 'physical' },
  { longName: 'FourHundredGigE', shortName: 'Fou', kind: 'physical' },
  { longName: 'AppGigabitEthernet', shortName: 'Ap', kind: 'other' },
  { longName: 'Port-channel', shortName: 'Po', kind: 'portChannel' },
  { longName: 'Vlan', shortName: 'Vlan', kind: 'svi' },
  { longName: 'Loopback', shortName: 'Lo', kind: 'loopback' },
  { longName: 'Tunnel', shortName: 'Tu', kind: 'other' },
  { longName: 'mgmt', shortName: 'mgmt', kind: 'management' },
  { longName: 'nve', shortName: 'nve', kind: 'other' },
];

const NAME_PATTERN = /^([a-z][a-z-]*)\s*(\d[\d/.:]*)$/i;

/** Splits `gi1/0/1` into its type and `1/0/1`. Returns null for text that names no interface. */
export function parseInterfaceName(name: string): { type: InterfaceType; number: string } | null {
  const [, prefix, number] = NAME_PATTERN.exec(name.trim()) ?? [];
  if (!prefix || !number) return null;
  const lowerCasePrefix = prefix.toLowerCase();
  const type = INTERFACE_TYPES.find(({ longName }) => longName.toLowerCase().startsWith(lowerCasePrefix));
  return type ? { type, number } : null;
}

/** Returns the name as the platform's configuration spells it; unknown text is returned unchanged. */
export function expandInterfaceName(name: string, platform: Platform): string {
  const parsedName = parseInterfaceName(name);
  if (!parsedName) return name;
  const { type, number } = parsedName;
  const isLowerCase = platform === 'nxos' && (type.kind === 'portChannel' || type.kind === 'loopback');
  return (isLowerCase ? type.longName.toLowerCase() : type.longName) + number;
}

export function abbreviateInterfaceName(name: string): string {
  const parsedName = parseInterfaceName(name);
  return parsedName ? parsedName.type.shortName + parsedName.number : name;
}

export function getInterfaceKind(name: string): InterfaceKind {
  const parsedName = parseInterfaceName(name);
  if (!parsedName) return 'other';
  if (parsedName.number.includes('.')) return 'subinterface';
  // A Catalyst's out-of-band port is GigabitEthernet0/0.
  if (parsedName.type.shortName === 'Gi' && parsedName.number === '0/0') return 'management';
  return parsedName.type.kind;
}
