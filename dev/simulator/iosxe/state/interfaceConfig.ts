import { getInterfaceKind, parseInterfaceName } from '../../../../src/lib/model/interfaceName';
import { parseIpPrefix } from '../../../../src/lib/model/ipAddress';
import { ALL_VLANS } from '../../../../src/lib/model/vlanList';
import type { InterfaceDefinition, SwitchDefinition } from '../../SwitchDefinition';
import {
  getEntries,
  getNode,
  getNumber,
  getObject,
  getText,
  hasNode,
  type Json,
  type JsonObject,
} from '../datastore/json';

export const DEFAULT_VRF = 'default';

export interface Switchport {
  /** `dynamic` is the default, and operates as an access port. */
  mode: 'access' | 'trunk' | 'dynamic' | 'privateVlanHost' | 'privateVlanPromiscuous';
  accessVlanId: number;
  voiceVlanId: number | undefined;
  nativeVlanId: number;
  /** `10,20-22`; empty for none. */
  allowedVlans: string;
}

/** Returns every entry below `native/interface` by the interface's long name. */
export function listInterfaceEntries(config: JsonObject): Map<string, JsonObject> {
  const lists = getObject(config, 'interface') ?? {};
  return new Map(
    Object.keys(lists).flatMap((listName) =>
      getEntries(lists, listName).map((entry) => [`${listName}${entry.name}`, entry] as const),
    ),
  );
}

/** Builds initial configuration from the members that `createMembers` returns for each defined interface. */
export function createInterfaceConfig(
  definition: SwitchDefinition,
  createMembers: (interfaceDefinition: InterfaceDefinition) => JsonObject | undefined,
): JsonObject {
  const lists: Record<string, JsonObject[]> = {};
  for (const interfaceDefinition of definition.interfaces) {
    const members = createMembers(interfaceDefinition);
    if (!members) continue;
    const parsedName = parseInterfaceName(interfaceDefinition.name);
    if (!parsedName) throw new Error(`name must be an interface name; received ${interfaceDefinition.name}`);
    const { type, number } = parsedName;
    const hasNumericKey = ['portChannel', 'svi', 'loopback'].includes(type.kind);
    (lists[type.longName] ??= []).push({ name: hasNumericKey ? Number(number) : number, ...members });
  }
  return { interface: lists };
}

export function getSwitchportNode(entry: Json): JsonObject | undefined {
  return getObject(entry, 'switchport-config/switchport') ?? getObject(entry, 'switchport');
}

export function isLayer2Interface(name: string, entry: JsonObject): boolean {
  const kind = getInterfaceKind(name);
  return (
    (kind === 'physical' || kind === 'portChannel') && getNode(entry, 'switchport-conf/switchport') !== false
  );
}

function readAllowedVlans(allowed: Json): string {
  if (hasNode(allowed, 'vlan/none') || hasNode(allowed, 'vlan-v2/vlan-choices/none')) return '';
  const firstLine = getText(allowed, 'vlan-v2/vlan-choices/vlans') ?? getText(allowed, 'vlan/vlans');
  if (firstLine === undefined) return ALL_VLANS;
  return [firstLine, ...getEntries(allowed, 'vlan-v2/add-vlans/add').map(({ vlans }) => vlans)].join(',');
}

function readSwitchportMode(mode: Json): Switchport['mode'] {
  if (hasNode(mode, 'access')) return 'access';
  if (hasNode(mode, 'trunk')) return 'trunk';
  if (hasNode(mode, 'private-vlan/host')) return 'privateVlanHost';
  return hasNode(mode, 'private-vlan/promiscuous') ? 'privateVlanPromiscuous' : 'dynamic';
}

export function readSwitchport(entry: JsonObject): Switchport {
  const switchport = getSwitchportNode(entry);
  return {
    mode: readSwitchportMode(getNode(switchport, 'mode')),
    accessVlanId: getNumber(switchport, 'access/vlan/vlan') ?? 1,
    voiceVlanId: getNumber(switchport, 'voice/vlan/vlan'),
    nativeVlanId:
      getNumber(switchport, 'trunk/native/vlan/vlan-id') ??
      getNumber(switchport, 'trunk/native/vlan-id/vlan-id') ??
      1,
    allowedVlans: readAllowedVlans(getNode(switchport, 'trunk/allowed')),
  };
}

export function readChannelGroupId(entry: Json): number | undefined {
  return getNumber(entry, 'Cisco-IOS-XE-ethernet:channel-group/number');
}

export function readVrfName(entry: Json): string {
  return getText(entry, 'vrf/forwarding') ?? DEFAULT_VRF;
}

export function isPoeDisabled(entry: JsonObject): boolean {
  return hasNode(entry, 'power/inline/never-choice') || hasNode(entry, 'power/inline/never');
}

/** Returns IPv4 addresses, the primary first, then IPv6 addresses, each with its prefix length. */
export function readAddresses(entry: JsonObject): string[] {
  const primaryAddress = getObject(entry, 'ip/address/primary');
  const ipv4Addresses = primaryAddress ? [primaryAddress, ...getEntries(entry, 'ip/address/secondary')] : [];
  return [
    ...ipv4Addresses.map(({ address, mask }) => `${address} ${mask}`),
    ...getEntries(entry, 'ipv6/address/prefix-list').map(({ prefix }) => String(prefix)),
  ].flatMap((text) => parseIpPrefix(text) ?? []);
}
