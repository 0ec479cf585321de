import { getInterfaceKind } from '../../../model/interfaceName';
import type { Switchport } from '../../../model/interfaces';
import { ALL_VLANS, formatVlanList, parseVlanList } from '../../../model/vlanList';
import {
  createShapeError,
  getMember,
  readNumber,
  readRows,
  readStrings,
  type ReplyObject,
} from '../../replyValues';
import { requireInterfaceName, requireNumber } from './leafValues';
import type { InterfaceConfig } from './parseInterfaceConfigs';

const DEFAULT_VLAN_ID = 1;

/** Reads `switchport-info` (17.14 and later), which has the negotiated mode of dynamic ports. */
export function parseSwitchportStates(ports: unknown): Switchport[] {
  return readRows(ports, 'switchport-info').flatMap((port) => {
    const interfaceName = requireInterfaceName(port['if-name'], 'switchport-info/if-name');
    const [details] = readRows(port['port-details'], 'port-details');
    // A routed port is not `enabled`; a port of an absent uplink module has no details.
    if (!port.enabled || !details) return [];
    return {
      interfaceName,
      mode: parseOperationalMode(port['admin-mode'], details['oper-mode']),
      // VLAN 0 means unassigned.
      accessVlanId: readNumber(details['access-mode-id']) || null,
      voiceVlanId: details['voice-state'] === 'voice-none' ? null : readNumber(details['voice-id']) || null,
      nativeVlanId: readNumber(details['trunk-nat-mode-id']) || null,
      allowedVlans: readRows(details['trunk-vlan'], 'trunk-vlan').flatMap(formatVlanRange).join(','),
    };
  });
}

/** Derives the same rows from the configuration, which omits every default. */
export function parseSwitchportConfigs(interfaceConfigs: InterfaceConfig[]): Switchport[] {
  return interfaceConfigs.filter(isSwitchport).map(({ interfaceName, config }) => {
    const trunk = getSwitchportNode(config, 'trunk');
    const accessVlan = getMember(getSwitchportNode(config, 'access'), 'vlan', 'vlan');
    return {
      interfaceName,
      mode: parseConfiguredMode(getSwitchportNode(config, 'mode'), trunk),
      accessVlanId: accessVlan === undefined ? DEFAULT_VLAN_ID : readNumber(accessVlan),
      voiceVlanId: readNumber(getMember(getSwitchportNode(config, 'voice'), 'vlan', 'vlan')),
      nativeVlanId: parseNativeVlan(getMember(trunk, 'native')),
      allowedVlans: parseAllowedVlans(getMember(trunk, 'allowed')),
    };
  });
}

function formatVlanRange(range: ReplyObject): string[] {
  const firstId = requireNumber(range['start-id'], 'trunk-vlan/start-id');
  const lastId = readNumber(range['end-id']) ?? firstId;
  if (firstId === 0) return [];
  return [lastId > firstId ? `${firstId}-${lastId}` : String(firstId)];
}

function parseOperationalMode(adminMode: unknown, operationalMode: unknown): Switchport['mode'] {
  if (adminMode === 'admin-trunk' || operationalMode === 'oper-trunk') return 'trunk';
  const accessModes: unknown[] = ['admin-stat-acc', 'admin-dyn-acc', 'admin-dyn-auto', 'admin-dyn-des'];
  return accessModes.includes(adminMode) ? 'access' : 'other';
}

function isSwitchport({ interfaceName, config }: InterfaceConfig): boolean {
  const kind = getInterfaceKind(interfaceName);
  const isPort = kind === 'physical' || kind === 'portChannel' || interfaceName.startsWith('AppGigabit');
  const isRouted =
    getMember(config, 'switchport-conf', 'switchport') === false ||
    getMember(config, 'ip', 'address', 'primary') !== undefined;
  return isPort && !isRouted;
}

/** `switchport-config` replaces `switchport` from 17.4; a reply can hold both. */
export function getSwitchportNode(config: ReplyObject, nodeName: string): unknown {
  const memberName = `Cisco-IOS-XE-switch:${nodeName}`;
  return (
    getMember(config, 'switchport-config', 'switchport', memberName) ??
    getMember(config, 'switchport', memberName)
  );
}

function parseConfiguredMode(mode: unknown, trunk: unknown): Switchport['mode'] {
  if (getMember(mode, 'trunk')) return 'trunk';
  if (getMember(mode, 'access')) return 'access';
  // The default, dynamic auto, is an access port unless its neighbour asks for a trunk.
  const isDynamicAuto = mode === undefined || getMember(mode, 'dynamic') === 'auto';
  return isDynamicAuto && trunk === undefined ? 'access' : 'other';
}

function parseNativeVlan(native: unknown): number {
  return (
    readNumber(getMember(native, 'vlan', 'vlan-id')) ??
    readNumber(getMember(native, 'vlan-config', 'vlan-id')) ??
    readNumber(getMember(native, 'vlan-id', 'vlan-id')) ??
    readNumber(getMember(native, 'vlan')) ??
    DEFAULT_VLAN_ID
  );
}

/** A long list continues in `add-vlans` (17.13 and later) or `add`; the effective list is the union. */
function parseAllowedVlans(allowed: unknown): string {
  const container = getMember(allowed, 'vlan-v2') ?? getMember(allowed, 'vlan');
  const choices = getMember(container, 'vlan-choices') ?? container;
  const addedRows = readRows(getMember(container, 'add-vlans', 'add'), 'add-vlans/add');
  const listedVlans = [
    getMember(choices, 'vlans'),
    getMember(container, 'add'),
    ...addedRows.map(({ vlans }) => vlans),
  ].flatMap(readStrings);
  const isAll = listedVlans.length === 0 && !getMember(choices, 'none');
  const excludedIds = new Set(
    readVlanIds([getMember(container, 'except'), getMember(container, 'remove')].flatMap(readStrings)),
  );
  if (isAll && excludedIds.size === 0) return ALL_VLANS;
  return formatVlanList(
    readVlanIds(isAll ? [ALL_VLANS] : listedVlans).filter((vlanId) => !excludedIds.has(vlanId)),
  );
}

function readVlanIds(vlanLists: string[]): number[] {
  const vlanIds = parseVlanList(vlanLists.join(','));
  if (!vlanIds) throw createShapeError('trunk VLAN list', 'VLAN IDs and ranges');
  return vlanIds;
}
