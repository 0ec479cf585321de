import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import type { NxosConfigReader } from '../../drivers/nxos/NxosConfigReader';
import { parseInterfaces } from '../../drivers/nxos/parsers/parseInterfaces';
import { parseSwitchports } from '../../drivers/nxos/parsers/parseSwitchports';
import { redactConfigText } from '../../drivers/redactConfigText';
import { createShapeError, readNumber } from '../../drivers/replyValues';
import type { Switchport } from '../../model/interfaces';
import { parseIpPrefix } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { ALL_VLANS, formatVlanList, parseVlanList } from '../../model/vlanList';
import { indentLines } from '../shared/commandText';
import { parseEnabledFeatures } from '../shared/nxos/features';
import {
  BPDU_GUARD_STATES,
  type ConfiguredInterface,
  DEFAULT_SETTINGS,
  DUPLEX_MODES,
  type InterfaceSettings,
  isConfigurableInterface,
  STANDARD_MTU,
  STP_PORT_TYPES,
} from './schema';

const MODELLED_LINE_PATTERNS = [
  /^(no )?(shutdown|switchport)$/,
  /^(description|speed|duplex|mtu|vrf member|channel-group) /,
  /^switchport (mode (access|trunk)$|(access|voice|trunk native) vlan \d|trunk allowed vlan )/,
  /^spanning-tree (port type|bpduguard) /,
  /^ip(v6)? address \S+\/\d+(?!.*eui64)/,
];

function formatNode({ line, children }: ConfigNode): string[] {
  return [line, ...indentLines(children.flatMap(formatNode))];
}

function listUnmodelledLines(nodes: ConfigNode[]): string[] {
  const lines = nodes
    .filter(({ line }) => !MODELLED_LINE_PATTERNS.some((pattern) => pattern.test(line)))
    .flatMap(formatNode);
  return lines.length === 0 ? [] : redactConfigText(lines.join('\n')).split('\n');
}

/** Maps each canonical prefix to the rest of its line. */
function parseAddresses(nodes: ConfigNode[], pattern: RegExp): Record<string, string> {
  return Object.fromEntries(
    matchNodes(nodes, pattern).flatMap(({ groups: [text = '', prefixText = ''] }) => {
      const prefix = parseIpPrefix(prefixText);
      return prefix ? [[prefix, text]] : [];
    }),
  );
}

function normalizeVlanList(vlanList: string): string {
  if (vlanList === ALL_VLANS) return ALL_VLANS;
  const vlanIds = parseVlanList(vlanList);
  if (!vlanIds) throw createShapeError('trunk_vlans', 'VLAN IDs and ranges');
  return formatVlanList(vlanIds);
}

function parseSwitching(nodes: ConfigNode[], switchport: Switchport): Partial<InterfaceSettings> {
  const hasOtherMode = matchNodes(nodes, /^switchport mode (?!access$|trunk$)/).length > 0;
  return {
    mode: hasOtherMode ? 'other' : switchport.mode,
    accessVlanId: switchport.accessVlanId ?? 1,
    voiceVlanId: readNumber(findValue(nodes, 'switchport voice vlan')),
    nativeVlanId: switchport.nativeVlanId ?? 1,
    allowedVlans: normalizeVlanList(switchport.allowedVlans ?? ALL_VLANS),
  };
}

function parseInterface(
  name: string,
  nodes: ConfigNode[],
  switchport: Switchport | undefined,
  isDisabled: boolean,
): ConfiguredInterface {
  const findKeyword = <Keyword>(keywords: string, choices: readonly Keyword[]) =>
    choices.find((choice) => choice === findValue(nodes, keywords));
  const primaryAddresses = parseAddresses(nodes, /^ip address (?!.* secondary)((\S+).*)$/);
  const secondaryAddresses = parseAddresses(nodes, /^ip address ((\S+) secondary.*)$/);
  const ipv6Addresses = parseAddresses(nodes, /^ipv6 address (?!.* eui64)((\S+).*)$/);
  const [channelId, channelMode = 'on'] =
    matchNodes(nodes, /^channel-group (\d+)(?:.* mode (\w+))?/)[0]?.groups ?? [];
  const isShutdown =
    matchNodes(nodes, /^shutdown( force)?$/).length > 0 || (isDisabled && !hasLine(nodes, 'no shutdown'));
  const mtu = readNumber(findValue(nodes, 'mtu'));

  return {
    name,
    settings: {
      ...DEFAULT_SETTINGS,
      ...(switchport && parseSwitching(nodes, switchport)),
      description: findValue(nodes, 'description'),
      adminState: isShutdown ? 'shutdown' : 'enabled',
      speed: findValue(nodes, 'speed') ?? 'auto',
      duplex: findKeyword('duplex', DUPLEX_MODES) ?? 'auto',
      mtu: mtu === STANDARD_MTU ? null : mtu,
      portType: findKeyword('spanning-tree port type', STP_PORT_TYPES) ?? 'default',
      bpduGuard: findKeyword('spanning-tree bpduguard', BPDU_GUARD_STATES) ?? 'default',
      vrfName: findValue(nodes, 'vrf member') ?? DEFAULT_VRF_NAME,
      ipv4Address: Object.keys(primaryAddresses)[0] ?? null,
      secondaryAddresses: Object.keys(secondaryAddresses).sort(),
      ipv6Addresses: Object.keys(ipv6Addresses).sort(),
    },
    channel: channelId ? { name: `port-channel${channelId}`, mode: channelMode } : null,
    isVpc: matchNodes(nodes, /^vpc( \d+| peer-link)?$/).length > 0,
    addressTexts: { ...primaryAddresses, ...secondaryAddresses, ...ipv6Addresses },
    unmodelledLines: listUnmodelledLines(nodes),
  };
}

export function parseNxosInterfaces(
  runningConfig: ConfigNode[],
  switchports: Switchport[],
  disabledNames: Set<string>,
): ConfiguredInterface[] {
  const switchportsByName = new Map(switchports.map((switchport) => [switchport.interfaceName, switchport]));
  return matchNodes(runningConfig, /^interface (\S+)$/).flatMap(({ groups: [name = ''], children }) =>
    isConfigurableInterface(name)
      ? parseInterface(name, children, switchportsByName.get(name), disabledNames.has(name))
      : [],
  );
}

/** The configuration hides the default layer, state and VLAN list, and the first two differ between models. */
export async function readNxosInterfaces(reader: NxosConfigReader) {
  const [runningConfig, [interfaceBody, switchportBody]] = await Promise.all([
    reader.readRunningConfig(),
    reader.readStructured(['show interface', 'show interface switchport']),
  ]);
  const disabledNames = parseInterfaces(interfaceBody).flatMap(({ name, status }) =>
    status === 'disabled' ? name : [],
  );
  return {
    interfaces: parseNxosInterfaces(runningConfig, parseSwitchports(switchportBody), new Set(disabledNames)),
    enabledFeatures: parseEnabledFeatures(runningConfig),
  };
}
