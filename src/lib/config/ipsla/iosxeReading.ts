import type { IosxeConfigReader } from '../../drivers/iosxe/IosxeConfigReader';
import { readIpAddress, requireNumber, requireString } from '../../drivers/iosxe/parsers/leafValues';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import {
  getMember,
  readNumber,
  readRows,
  readString,
  type ReplyObject,
  requireObject,
} from '../../drivers/replyValues';
import { formatUnmodelledLeaves, getLeaf } from '../shared/iosxe/leaves';
import { parseIosxeStaticRoutes, readRouteContainers } from '../staticroute/iosxeReading';
import { getSettingLeaves, PROBE_LEAF_NAMES, SLA_CONTAINER } from './iosxeModel';
import {
  createImmediateSchedule,
  getDefaultSettings,
  type IpSlaConfig,
  PROBE_TYPES,
  type ProbeType,
  type SlaOperation,
  type SlaSchedule,
} from './schema';

const START_NOW_PATHS = ['start-time/now-config', 'start-time/now'];

function parseSchedule(node: ReplyObject | undefined): SlaSchedule {
  if (!node) return { type: 'stopped' };
  const isImmediate =
    START_NOW_PATHS.some((path) => getLeaf(node, path)) &&
    formatUnmodelledLeaves(node, ['entry-number', 'life', ...START_NOW_PATHS]).length === 0;
  if (isImmediate) return createImmediateSchedule(node.life);
  const lines = formatUnmodelledLeaves(node, ['entry-number']);
  return { type: 'custom', text: lines.map((line) => line.trim()).join(' '), node };
}

function parseOperation(type: ProbeType, node: ReplyObject): Omit<SlaOperation, 'schedule'> {
  const { target, port } = PROBE_LEAF_NAMES[type];
  const defaults = getDefaultSettings(type);
  const modelledPaths = [
    target,
    port ?? target,
    'source-ip',
    'control',
    ...Object.keys(getSettingLeaves(defaults)),
  ];
  return {
    probe: {
      type,
      target: readIpAddress(node[target]) ?? requireString(node[target], `${type}/${target}`),
      port: port === null ? null : readNumber(node[port]),
      sourceAddress: readIpAddress(node['source-ip']),
      usesResponder: type !== 'icmp-echo' && node.control !== 'disable',
    },
    settings: {
      vrfName: readString(node.vrf) ?? defaults.vrfName,
      frequencySeconds: readNumber(node.frequency) ?? defaults.frequencySeconds,
      timeoutMs: readNumber(node.timeout) ?? defaults.timeoutMs,
      thresholdMs: readNumber(node.threshold) ?? defaults.thresholdMs,
    },
    unmodelledLines: formatUnmodelledLeaves(node, modelledPaths),
  };
}

function parseTracks(trackNode: unknown): IpSlaConfig['context']['tracks'] {
  const rows =
    getMember(trackNode, 'Cisco-IOS-XE-track:tracked-object-v2') ??
    getMember(trackNode, 'Cisco-IOS-XE-track:tracked-object');
  return readRows(rows, 'tracked-object').flatMap((row) => {
    const operationId = readNumber(getLeaf(row, 'ip/sla/number'));
    return operationId === null
      ? []
      : { trackId: requireNumber(row['object-number'], 'object-number'), operationId };
  });
}

export async function readIosxeIpSlaConfig(reader: IosxeConfigReader): Promise<IpSlaConfig> {
  const [slaNode, trackNode, routeContainers] = await Promise.all([
    reader.readNode(`${NATIVE_PATH}/${SLA_CONTAINER}`),
    reader.readNode(`${NATIVE_PATH}/track`),
    readRouteContainers(reader),
  ]);
  const entries = readRows(getMember(slaNode, 'entry'), 'sla/entry');
  const schedules = readRows(getMember(slaNode, 'schedule'), 'sla/schedule');

  const operations: IpSlaConfig['operations'] = {};
  const otherOperations: Record<string, string> = {};
  for (const entry of entries) {
    const id = requireNumber(entry.number, 'sla/entry/number');
    const type = PROBE_TYPES.find((name) => name in entry);
    const schedule = parseSchedule(schedules.find((row) => readNumber(row['entry-number']) === id));
    if (type) operations[id] = { ...parseOperation(type, requireObject(entry[type], type)), schedule };
    else otherOperations[id] = formatUnmodelledLeaves(entry, ['number'])[0] ?? '';
  }
  const staticRoutes = Object.values(parseIosxeStaticRoutes(routeContainers).routes);
  return {
    operations,
    context: { otherOperations, tracks: parseTracks(trackNode), staticRoutes, enabledFeatures: [] },
  };
}
