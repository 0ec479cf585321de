import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import type { NxosConfigReader } from '../../drivers/nxos/NxosConfigReader';
import { readNumber } from '../../drivers/replyValues';
import { sortNaturally } from '../../model/naturalSort';
import { MAX_VLAN_ID, parseVlanList } from '../../model/vlanList';
import { indentLines } from '../shared/commandText';
import { readNxosPorts } from '../shared/layer2Ports';
import {
  EMPTY_SESSION,
  indexDirections,
  parseDirection,
  type SessionType,
  type SpanConfig,
  type SpanSession,
} from './schema';

const MAX_SESSION_ID = 32;
const SESSION_TYPES_BY_KEYWORD: Record<string, SessionType> = {
  local: 'local',
  'erspan-source': 'erspanSource',
};

const SOURCE_PORT_PATTERN = /^source interface (\S+)(?: (rx|tx|both))?$/;
const SOURCE_VLAN_PATTERN = /^source vlan ([\d, -]+?)(?: (rx|tx|both))?$/;
const DESTINATION_PORT_PATTERN = /^destination interface (\S+)$/;
const SETTING_PATTERN = /^(no shut|(destination ip|erspan-id|vrf) \S+)$/;
const MODELLED_PATTERNS = [
  SOURCE_PORT_PATTERN,
  SOURCE_VLAN_PATTERN,
  DESTINATION_PORT_PATTERN,
  SETTING_PATTERN,
];

function parseSession(type: SessionType, sessionLines: ConfigNode[]): SpanSession {
  return {
    ...EMPTY_SESSION,
    type,
    isEnabled: hasLine(sessionLines, 'no shut'),
    sourcePorts: indexDirections(
      matchNodes(sessionLines, SOURCE_PORT_PATTERN).map(({ groups: [name = '', direction] }) => [
        name,
        parseDirection(direction),
      ]),
    ),
    sourceVlans: indexDirections(
      matchNodes(sessionLines, SOURCE_VLAN_PATTERN).flatMap(({ groups: [vlanList = '', direction] }) =>
        (parseVlanList(vlanList) ?? []).map((vlanId) => [vlanId, parseDirection(direction)] as const),
      ),
    ),
    destinationPortNames: sortNaturally(
      matchNodes(sessionLines, DESTINATION_PORT_PATTERN).flatMap(({ groups }) => groups),
    ),
    destinationAddress: findValue(sessionLines, 'destination ip'),
    erspanId: readNumber(findValue(sessionLines, 'erspan-id')),
    vrfName: findValue(sessionLines, 'vrf'),
  };
}

export async function readNxosSpan(reader: NxosConfigReader): Promise<SpanConfig> {
  const { runningConfig, ports } = await readNxosPorts(reader);
  const sessions: SpanConfig['sessions'] = {};
  const unmodelledLines: Record<string, string[]> = {};
  for (const node of matchNodes(runningConfig, /^monitor session (\d+)(?: type (\S+))?$/)) {
    const [sessionId = '', keyword = 'local'] = node.groups;
    const type = SESSION_TYPES_BY_KEYWORD[keyword];
    const lines = node.children.map(({ line }) => line);
    if (type) sessions[sessionId] = parseSession(type, node.children);
    unmodelledLines[sessionId] = type
      ? lines.filter((line) => !MODELLED_PATTERNS.some((pattern) => pattern.test(line)))
      : [node.line, ...indentLines(lines)];
  }

  const [originNode] = matchNodes(runningConfig, /^monitor erspan origin ip-address (\S+)/);
  const monitorPorts = ports.filter(({ config }) => hasLine(config, 'switchport monitor'));
  return {
    sessions,
    settings: { remoteVlanIds: [], originAddress: originNode?.groups[0] ?? null },
    context: {
      sessionTypes: ['local', 'erspanSource'],
      // Some models number sessions beyond the Nexus 9000's range.
      maxSessionId: Math.max(MAX_SESSION_ID, ...Object.keys(sessions).map(Number)),
      maxSourceVlanCount: MAX_VLAN_ID,
      minDestinationVlanId: 2,
      canMixSources: true,
      canDisableSessions: true,
      switchportNames: ports.map(({ interfaceName }) => interfaceName),
      monitorPortNames: monitorPorts.map(({ interfaceName }) => interfaceName),
      destinationNodes: {},
      unmodelledLines,
    },
  };
}
