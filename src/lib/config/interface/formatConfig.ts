import { listOwnFields } from './editableFields';
import {
  DEFAULT_SETTINGS,
  INTERFACE_FIELDS,
  type InterfaceConfig,
  type InterfaceField,
  type InterfaceSettings,
} from './schema';

/** The fields whose command is these keywords and the value. */
export const FIELD_KEYWORDS = {
  description: 'description',
  poeMode: 'power inline',
  speed: 'speed',
  duplex: 'duplex',
  mtu: 'mtu',
  accessVlanId: 'switchport access vlan',
  voiceVlanId: 'switchport voice vlan',
  nativeVlanId: 'switchport trunk native vlan',
  allowedVlans: 'switchport trunk allowed vlan',
  portType: 'spanning-tree port type',
  bpduGuard: 'spanning-tree bpduguard',
  vrfName: 'vrf member',
  ipv4Address: 'ip address',
} satisfies Partial<Record<InterfaceField, string>>;

export type KeywordField = keyof typeof FIELD_KEYWORDS;

export function formatInterface(
  context: InterfaceConfig['context'],
  name: string,
  settings: InterfaceSettings,
): string[] {
  function formatField(field: InterfaceField): string[] {
    switch (field) {
      case 'adminState':
        return settings.adminState === 'shutdown' ? ['shutdown'] : [];
      case 'mode':
        if (!listOwnFields(context, name, settings.mode).includes('mode')) return [];
        return [settings.mode === 'routed' ? 'no switchport' : `switchport mode ${settings.mode}`];
      case 'secondaryAddresses':
        return settings.secondaryAddresses.map((prefix) => `ip address ${prefix} secondary`);
      case 'ipv6Addresses':
        return settings.ipv6Addresses.map((prefix) => `ipv6 address ${prefix}`);
      default:
        return settings[field] === DEFAULT_SETTINGS[field]
          ? []
          : [`${FIELD_KEYWORDS[field]} ${settings[field] || 'none'}`];
    }
  }
  return [`interface ${name}`, ...INTERFACE_FIELDS.flatMap(formatField).map((line) => `  ${line}`)];
}
