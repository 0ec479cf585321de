import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import type { CliCommand } from '../../drivers/operation';
import { readNumber } from '../../drivers/replyValues';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges } from '../objectChanges';
import { indexPorts, readNxosPorts } from '../shared/layer2Ports';
import { planMode, planValue } from '../shared/nxos/planning';
import {
  assignPriorities,
  DEFAULT_PRIORITY,
  DEFAULT_STP_PORT,
  groupByPriority,
  MAX_LONG_COST,
  parseGuard,
  parseTreeIds,
  type StpConfig,
  type StpPortSettings,
} from './schema';

const MAX_SHORT_COST = 65_535;

function listSubcommands(runningConfig: ConfigNode[], modePattern: RegExp): ConfigNode[] {
  return matchNodes(runningConfig, modePattern).flatMap(({ children }) => children);
}

/** A long list continues on further lines of the same instance. */
function parseMstVlans(runningConfig: ConfigNode[]): Record<string, string> {
  const mstVlans: Record<string, string> = {};
  const mstLines = listSubcommands(runningConfig, /^spanning-tree mst configuration$/);
  for (const { groups } of matchNodes(mstLines, /^instance (\d+) vlan (.+)$/)) {
    const [instanceId = '', vlanList] = groups;
    mstVlans[instanceId] = [mstVlans[instanceId], vlanList].filter(Boolean).join(',');
  }
  return mstVlans;
}

function parsePortOverrides(portLines: ConfigNode[]): string[] | null {
  const lines = matchNodes(portLines, /^spanning-tree (vlan|mst) \d/).map(({ line }) => line);
  return lines.length > 0 ? lines : null;
}

export function planPortLines(before: StpPortSettings, after: StpPortSettings): CliCommand[] {
  return [
    ...planValue('spanning-tree cost', before.cost, after.cost),
    ...planValue('spanning-tree guard', before.guard, after.guard),
  ];
}

export const nxosStpPlanner: NxosPlanner<StpConfig> = {
  async readConfig(reader) {
    const { runningConfig, ports } = await readNxosPorts(reader);
    const treeKind = hasLine(runningConfig, 'spanning-tree mode mst') ? 'mst' : 'vlan';
    const hasLongCosts = treeKind === 'mst' || hasLine(runningConfig, 'spanning-tree pathcost method long');
    const assignments = matchNodes(
      runningConfig,
      new RegExp(`^spanning-tree ${treeKind} (.+) priority (\\d+)$`),
    ).map(({ groups: [treeList = '', priority] }) => ({
      treeIds: parseTreeIds(treeList),
      priority: Number(priority),
    }));
    return {
      priorities: assignPriorities({}, assignments),
      ports: indexPorts(ports, (portLines) => ({
        cost: readNumber(findValue(portLines, 'spanning-tree cost')),
        guard: parseGuard(findValue(portLines, 'spanning-tree guard')),
      })),
      context: {
        treeKind,
        mstVlans: parseMstVlans(runningConfig),
        maxCost: hasLongCosts ? MAX_LONG_COST : MAX_SHORT_COST,
        hasPeerSwitch: hasLine(listSubcommands(runningConfig, /^vpc domain /), 'peer-switch'),
        portOverrides: indexPorts(ports, parsePortOverrides),
      },
    };
  },

  planChange({ priorities, ports, context: { treeKind } }, desiredConfig) {
    const changedPriorities = Object.fromEntries(
      listObjectChanges(priorities, desiredConfig.priorities).map(({ key, after = DEFAULT_PRIORITY }) => [
        key,
        after,
      ]),
    );
    return [
      ...groupByPriority(changedPriorities).map(({ treeList, priority }) =>
        priority === DEFAULT_PRIORITY
          ? `no spanning-tree ${treeKind} ${treeList} priority`
          : `spanning-tree ${treeKind} ${treeList} priority ${priority}`,
      ),
      ...listObjectChanges(ports, desiredConfig.ports).flatMap(
        ({ key, before = DEFAULT_STP_PORT, after = DEFAULT_STP_PORT }) =>
          planMode(`interface ${key}`, planPortLines(before, after)),
      ),
    ];
  },
};
