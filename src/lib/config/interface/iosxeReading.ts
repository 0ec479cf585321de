import { parseInterfaceConfigs } from '../../drivers/iosxe/parsers/parseInterfaceConfigs';
import { getSwitchportNode, parseSwitchportConfigs } from '../../drivers/iosxe/parsers/parseSwitchports';
import type { IosxeRelease } from '../../drivers/iosxe/release';
import { getMember, readNumber, readRows, readString, type ReplyObject } from '../../drivers/replyValues';
import { parseIpPrefix } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { ALL_VLANS } from '../../model/vlanList';
import { formatUnmodelledLeaves, getLeaf } from '../shared/iosxe/leaves';
import { getPortfastNode, NODES } from './iosxeModel';
import {
  BPDU_GUARD_STATES,
  type ConfiguredInterface,
  DUPLEX_MODES,
  isConfigurableInterface,
  type PortMode,
  type StpPortType,
} from './schema';

const POWER_INLINE = 'Cisco-IOS-XE-power:power/inline';
/** The list key, and deprecated copies of modelled nodes. */
const REDUNDANT_NODES = [
  'name',
  'switchport',
  ...['auto', 'static', 'never'].map((name) => `${POWER_INLINE}/${name}`),
];

function isPlainIpv6Address(row: ReplyObject): boolean {
  return !row['eui-64'] && !row.anycast;
}

/** Includes a modelled node that holds a value which the form cannot represent. */
function listUnmodelledLines(entry: ReplyObject, mode: PortMode): string[] {
  const ipv6Rows = readRows(getLeaf(entry, NODES.ipv6Addresses), 'prefix-list');
  const shownNodes = [
    mode === 'other' && NODES.mode,
    !ipv6Rows.every(isPlainIpv6Address) && NODES.ipv6Addresses,
  ];
  const modelledNodes = Object.values(NODES).filter((path) => !shownNodes.includes(path));
  return formatUnmodelledLeaves(entry, [...modelledNodes, ...REDUNDANT_NODES]);
}

function parseMode(modeNode: unknown): PortMode {
  if (getMember(modeNode, 'access')) return 'access';
  if (getMember(modeNode, 'trunk')) return 'trunk';
  const dynamicMode = getMember(modeNode, 'dynamic');
  if (dynamicMode === 'desirable') return 'dynamic desirable';
  return modeNode === undefined || dynamicMode === 'auto' ? 'dynamic auto' : 'other';
}

function parsePortType(portfast: unknown): StpPortType {
  if (portfast === undefined) return 'default';
  if (getMember(portfast, 'disable')) return 'normal';
  if (getMember(portfast, 'network')) return 'network';
  return getMember(portfast, 'trunk') || getMember(portfast, 'edge', 'trunk') ? 'edge trunk' : 'edge';
}

function parsePoeMode(entry: ReplyObject): string {
  if (getLeaf(entry, NODES.poeNever)) return 'never';
  const staticNode = getLeaf(entry, NODES.poeStatic);
  const maxMilliwatts = readNumber(getMember(staticNode ?? getLeaf(entry, NODES.poeAuto), 'max'));
  return (staticNode ? 'static' : 'auto') + (maxMilliwatts ? ` max ${maxMilliwatts}` : '');
}

function parseIpv4Addresses(rows: unknown): string[] {
  return readRows(rows, 'ip/address').flatMap(
    ({ address, mask }) => parseIpPrefix(`${readString(address)} ${readString(mask)}`) ?? [],
  );
}

/** Maps each canonical prefix to its list key, which the switch spells in upper case. */
function parseIpv6Keys(rows: unknown): Record<string, string> {
  const keys = readRows(rows, 'prefix-list')
    .filter(isPlainIpv6Address)
    .flatMap(({ prefix }) => readString(prefix) ?? []);
  return Object.fromEntries(keys.map((key) => [parseIpPrefix(key) ?? key, key]));
}

function parseInterface(name: string, entry: ReplyObject, release: IosxeRelease): ConfiguredInterface {
  const [switchport] = parseSwitchportConfigs([{ interfaceName: name, config: entry }]);
  const mode = switchport ? parseMode(getSwitchportNode(entry, 'mode')) : 'routed';
  const [speedLeaf = 'auto'] = Object.keys(getLeaf(entry, NODES.speed) ?? {});
  const channelGroup = getLeaf(entry, NODES.channelGroup);
  const channelId = readNumber(getMember(channelGroup, 'number'));
  const ipv6Keys = parseIpv6Keys(getLeaf(entry, NODES.ipv6Addresses));

  return {
    name,
    settings: {
      description: readString(entry.description),
      adminState: entry.shutdown ? 'shutdown' : 'enabled',
      poeMode: parsePoeMode(entry),
      speed: speedLeaf.replace('value-', ''),
      duplex: DUPLEX_MODES.find((duplex) => duplex === getLeaf(entry, NODES.duplex)) ?? 'auto',
      mtu: readNumber(entry.mtu),
      mode,
      accessVlanId: switchport?.accessVlanId ?? 1,
      voiceVlanId: switchport?.voiceVlanId ?? null,
      nativeVlanId: switchport?.nativeVlanId ?? 1,
      allowedVlans: switchport?.allowedVlans ?? ALL_VLANS,
      portType: parsePortType(getLeaf(entry, getPortfastNode(release))),
      bpduGuard:
        BPDU_GUARD_STATES.find((state) => getLeaf(entry, `${NODES.bpduGuard}/${state}`)) ?? 'default',
      vrfName: readString(getLeaf(entry, NODES.vrf) ?? getLeaf(entry, NODES.legacyVrf)) ?? DEFAULT_VRF_NAME,
      ipv4Address: parseIpv4Addresses(getLeaf(entry, NODES.primaryAddress))[0] ?? null,
      secondaryAddresses: parseIpv4Addresses(getLeaf(entry, NODES.secondaryAddresses)).sort(),
      ipv6Addresses: Object.keys(ipv6Keys).sort(),
    },
    channel: channelId
      ? { name: `Port-channel${channelId}`, mode: readString(getMember(channelGroup, 'mode')) ?? 'on' }
      : null,
    isVpc: false,
    addressTexts: ipv6Keys,
    unmodelledLines: listUnmodelledLines(entry, mode),
  };
}

/** Parses `native/interface`. */
export function parseIosxeInterfaces(interfaceNode: unknown, release: IosxeRelease): ConfiguredInterface[] {
  return parseInterfaceConfigs(interfaceNode)
    .filter(({ interfaceName }) => isConfigurableInterface(interfaceName))
    .map(({ interfaceName, config }) => parseInterface(interfaceName, config, release));
}
