import { type ConfigNode, findValue, matchNodes } from '../../drivers/nxos/configTree';
import { redactConfigText } from '../../drivers/redactConfigText';
import { readNumber } from '../../drivers/replyValues';
import { parseIpAddress } from '../../model/ipAddress';
import { parseEnabledFeatures } from '../shared/nxos/features';
import { parseNxosStaticRoutes } from '../staticroute/nxos';
import {
  createImmediateSchedule,
  getDefaultSettings,
  type IpSlaConfig,
  PROBE_TYPES,
  type ProbeType,
  type SlaOperation,
  type SlaSchedule,
} from './schema';

function parseSchedule(runningConfig: ConfigNode[], id: string): SlaSchedule {
  const [text] = matchNodes(runningConfig, new RegExp(`^ip sla schedule ${id}(?: |$)(.*)`))[0]?.groups ?? [];
  if (text === undefined) return { type: 'stopped' };
  const match = /^(?:life (\S+) )?start-time now$/.exec(text);
  return match ? createImmediateSchedule(match[1]) : { type: 'custom', text };
}

function parseOperation(type: ProbeType, { line, children }: ConfigNode): Omit<SlaOperation, 'schedule'> {
  const [, target = '', port, optionText = ''] = /^\S+ (\S+)(?: (\d+))?(.*)$/.exec(line) ?? [];
  const options = (optionText.match(/\S+ \S+/g) ?? []).map((option): ConfigNode => ({
    line: option,
    children: [],
  }));
  const nodes = [...options, ...children];
  const defaults = getDefaultSettings(type);
  return {
    probe: {
      type,
      target: parseIpAddress(target) ?? target,
      port: readNumber(port),
      sourceAddress: parseIpAddress(findValue(nodes, 'source-ip') ?? ''),
      usesResponder: type !== 'icmp-echo' && findValue(nodes, 'control') !== 'disable',
    },
    settings: {
      vrfName: findValue(nodes, 'vrf') ?? defaults.vrfName,
      frequencySeconds: readNumber(findValue(nodes, 'frequency')) ?? defaults.frequencySeconds,
      timeoutMs: readNumber(findValue(nodes, 'timeout')) ?? defaults.timeoutMs,
      thresholdMs: readNumber(findValue(nodes, 'threshold')) ?? defaults.thresholdMs,
    },
    unmodelledLines: nodes
      .map((node) => node.line)
      .filter((text) => !/^(source-ip|control|vrf|frequency|timeout|threshold) /.test(text)),
  };
}

export function parseNxosIpSlaConfig(runningConfig: ConfigNode[]): IpSlaConfig {
  const operations: IpSlaConfig['operations'] = {};
  const otherOperations: Record<string, string> = {};
  for (const { groups, children } of matchNodes(runningConfig, /^ip sla (\d+)$/)) {
    const [id = ''] = groups;
    const [probeNode] = children;
    const type = PROBE_TYPES.find((name) => probeNode?.line.startsWith(`${name} `));
    if (type && probeNode)
      operations[id] = { ...parseOperation(type, probeNode), schedule: parseSchedule(runningConfig, id) };
    else otherOperations[id] = redactConfigText(probeNode?.line ?? '');
  }
  return {
    operations,
    context: {
      otherOperations,
      tracks: matchNodes(runningConfig, /^track (\d+) ip sla (\d+)/).map(
        ({ groups: [trackId, operationId] }) => ({
          trackId: Number(trackId),
          operationId: Number(operationId),
        }),
      ),
      staticRoutes: parseNxosStaticRoutes(runningConfig),
      enabledFeatures: parseEnabledFeatures(runningConfig),
    },
  };
}
