import { t } from '../../i18n/i18n';
import { ALL_VLANS, formatVlanList, subtractVlanIds } from '../../model/vlanList';
import type { ConfigArea } from '../ConfigArea';
import { createVpcPeerImpact } from '../impactText';
import { listObjectChanges } from '../objectChanges';
import { formatPortsName } from '../shared/layer2Ports';
import { planMode } from '../shared/nxos/planning';
import { assessRootChanges, assessRootPaths, assessVpcGuard } from './impactRules';
import { iosxeStpPlanner } from './iosxe';
import { nxosStpPlanner, planPortLines } from './nxos';
import { DEFAULT_STP_PORT, groupByPriority, parseTreeIds, type StpConfig } from './schema';
import { listStpProblems } from './status';

function listTreeVlanIds(treeId: number, { treeKind, mstVlans }: StpConfig['context']): number[] {
  if (treeKind === 'vlan') return [treeId];
  if (treeId !== 0) return parseTreeIds(mstVlans[treeId] ?? '');
  return subtractVlanIds(parseTreeIds(ALL_VLANS), Object.values(mstVlans).flatMap(parseTreeIds));
}

export const stpArea: ConfigArea<StpConfig> = {
  id: 'stp',
  nxos: nxosStpPlanner,
  iosxe: iosxeStpPlanner,

  formatConfig({ priorities, ports, context }) {
    return [
      ...groupByPriority(priorities).map(
        ({ treeList, priority }) => `spanning-tree ${context.treeKind} ${treeList} priority ${priority}`,
      ),
      ...Object.entries(ports).flatMap(([name, port]) =>
        planMode(`interface ${name}`, planPortLines(DEFAULT_STP_PORT, port)),
      ),
    ];
  },

  describeChange({ priorities, ports, context }, desiredConfig) {
    const treeIds = listObjectChanges(priorities, desiredConfig.priorities).map(({ key }) => Number(key));
    const interfaceNames = listObjectChanges(ports, desiredConfig.ports).map(({ key }) => key);
    const objectName =
      treeIds.length > 0
        ? t(`layer2Areas.stp.trees.${context.treeKind}`, { treeList: formatVlanList(treeIds) })
        : formatPortsName(interfaceNames);
    return {
      title: t('layer2Areas.stp.changeTitle', { objectName }),
      objectName,
      // Only live state shows whether the root changes, so that is a danger impact.
      isDestructive: false,
      scope: { interfaceNames, vlanIds: treeIds.flatMap((treeId) => listTreeVlanIds(treeId, context)) },
    };
  },

  assessImpact({ priorities, ports, context }, desiredConfig, liveState) {
    const priorityChanges = listObjectChanges(priorities, desiredConfig.priorities);
    const portChanges = listObjectChanges(ports, desiredConfig.ports);
    return [
      ...assessRootChanges(priorityChanges, context.treeKind, liveState.spanningTree),
      ...assessRootPaths(portChanges, liveState.spanningTree),
      ...assessVpcGuard(portChanges, liveState),
      ...(context.hasPeerSwitch && priorityChanges.length > 0 ? [createVpcPeerImpact()] : []),
    ];
  },

  readProblems: async (driver) => listStpProblems(await driver.getSpanningTree()),
};
