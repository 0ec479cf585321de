import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import type { CliCommand } from '../../drivers/operation';
import { readNumber } from '../../drivers/replyValues';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { planFlag, planMode, planValue } from '../shared/nxos/planning';
import { formatInVrf, listVrfBlocks, planInVrf, type VrfBlock } from '../shared/nxos/vrfBlocks';
import {
  ALL_GROUPS,
  createPimInterface,
  createSsmRange,
  DEFAULT_DR_PRIORITY,
  indexRendezvousPoints,
  type MulticastConfig,
  type PimInterface,
  type RendezvousPoint,
  type SsmRange,
  STANDARD_SSM_GROUPS,
} from './schema';

const RENDEZVOUS_POINT_PATTERN = /^ip pim rp-address (\S+)(?: group-list (\S+))?$/;
const SSM_PATTERN = /^ip pim ssm (?:range )?(none|[\d./ ]+)$/;

function parsePimInterface(lines: ConfigNode[]): PimInterface {
  return createPimInterface({
    mode: hasLine(lines, 'ip pim passive') ? 'passive' : 'sparse',
    drPriority: readNumber(findValue(lines, 'ip pim dr-priority')),
  });
}

function parseRendezvousPoints({ vrfName, nodes }: VrfBlock, pattern: RegExp): RendezvousPoint[] {
  return matchNodes(nodes, pattern).map(({ groups: [address = '', groups = ALL_GROUPS] }) => ({
    vrfName,
    address,
    groups: groups === ALL_GROUPS ? null : groups,
  }));
}

function parseSsmRange(lines: ConfigNode[]): SsmRange {
  const groups = matchNodes(lines, SSM_PATTERN)[0]?.groups[0] ?? STANDARD_SSM_GROUPS;
  return createSsmRange({ mode: groups === 'none' ? 'off' : 'custom', groups });
}

function listUnmodelledLines({ vrfName, nodes }: VrfBlock): string[] {
  const unmodelledLines = matchNodes(nodes, /^ip pim /)
    .map(({ line }) => line)
    .filter((line) => !RENDEZVOUS_POINT_PATTERN.test(line) && !SSM_PATTERN.test(line));
  return formatInVrf(vrfName, unmodelledLines);
}

export function parseMulticastConfig(runningConfig: ConfigNode[]): MulticastConfig {
  const vrfs = listVrfBlocks(runningConfig);
  const routedInterfaces = matchNodes(runningConfig, /^interface (?!mgmt)(\S+)$/)
    .map(({ groups: [name = ''], children }) => ({ name, lines: children }))
    .filter(({ lines }) => matchNodes(lines, /^ip (address|unnumbered|forward|pim)\b/).length > 0);
  return {
    settings: {
      isRoutingEnabled: hasLine(runningConfig, 'feature pim'),
      isSnoopingEnabled: !hasLine(runningConfig, 'no ip igmp snooping'),
    },
    interfaces: Object.fromEntries(
      routedInterfaces
        .filter(({ lines }) => hasLine(lines, 'ip pim sparse-mode'))
        .map(({ name, lines }) => [name, parsePimInterface(lines)]),
    ),
    rendezvousPoints: indexRendezvousPoints(
      vrfs.flatMap((vrf) => parseRendezvousPoints(vrf, RENDEZVOUS_POINT_PATTERN)),
    ),
    ssmRanges: Object.fromEntries(
      vrfs
        .map(({ vrfName, nodes }) => [vrfName, parseSsmRange(nodes)] as const)
        .filter(([, { mode }]) => mode !== 'standard'),
    ),
    context: {
      groupSyntax: 'prefix',
      accessListNames: [],
      defaultSsmMode: 'standard',
      interfaceVrfNames: Object.fromEntries(
        routedInterfaces.map(({ name, lines }) => [name, findValue(lines, 'vrf member') ?? DEFAULT_VRF_NAME]),
      ),
      routedVrfNames: null,
      fixedRendezvousPoints: vrfs.flatMap((vrf) =>
        parseRendezvousPoints(vrf, /^ip pim rp-address (\S+) group-list (\S+) /),
      ),
      fixedSsmVrfNames: vrfs
        .filter(({ nodes }) => matchNodes(nodes, /^ip pim ssm (route-map|prefix-list) /).length > 0)
        .map(({ vrfName }) => vrfName),
      unmodelledLines: vrfs.flatMap(listUnmodelledLines),
    },
  };
}

function planInterface({ key: interfaceName, before, after }: ObjectChange<PimInterface>): CliCommand[] {
  return planMode(`interface ${interfaceName}`, [
    // Before the mode, so that the first hello already has them.
    ...planValue(
      'ip pim dr-priority',
      before?.drPriority ?? DEFAULT_DR_PRIORITY,
      after?.drPriority ?? DEFAULT_DR_PRIORITY,
    ),
    ...planFlag('ip pim passive', before?.mode === 'passive', after?.mode === 'passive'),
    ...planFlag('ip pim sparse-mode', before !== undefined, after !== undefined),
  ]);
}

function planRendezvousPoint({ before, after }: ObjectChange<RendezvousPoint>): CliCommand[] {
  const point = after ?? before;
  if (!point) return [];
  const command = `ip pim rp-address ${point.address} group-list ${point.groups ?? ALL_GROUPS}`;
  return planInVrf(point.vrfName, [after ? command : `no ${command}`]);
}

function planSsmRange({ key: vrfName, after }: ObjectChange<SsmRange>): CliCommand[] {
  const groups = after?.mode === 'off' ? 'none' : (after?.groups ?? STANDARD_SSM_GROUPS);
  return planInVrf(vrfName, [`ip pim ssm range ${groups}`]);
}

export const nxosMulticastPlanner: NxosPlanner<MulticastConfig> = {
  readConfig: async (reader) => parseMulticastConfig(await reader.readRunningConfig()),

  planChange({ settings, interfaces, rendezvousPoints, ssmRanges }, desiredConfig) {
    const { isRoutingEnabled, isSnoopingEnabled } = desiredConfig.settings;
    const featureCommands = planFlag('feature pim', settings.isRoutingEnabled, isRoutingEnabled);
    const commands = [
      ...planFlag('ip igmp snooping', settings.isSnoopingEnabled, isSnoopingEnabled),
      ...listObjectChanges(rendezvousPoints, desiredConfig.rendezvousPoints).flatMap(planRendezvousPoint),
      ...listObjectChanges(ssmRanges, desiredConfig.ssmRanges).flatMap(planSsmRange),
      ...listObjectChanges(interfaces, desiredConfig.interfaces).flatMap(planInterface),
    ];
    return isRoutingEnabled ? [...featureCommands, ...commands] : [...commands, ...featureCommands];
  },
};
