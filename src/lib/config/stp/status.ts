import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { SpanningTree, StpInstance } from '../../model/layer2';
import { formatVlanList } from '../../model/vlanList';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';

export interface RootBridge extends Pick<StpInstance, 'isRoot' | 'rootMacAddress' | 'rootInterfaceName'> {
  treeList: string;
}

export function getTreeId({ name }: StpInstance): number {
  return Number(name.replace(/\D/g, ''));
}

/** One entry for each combination of root bridge and root port. */
export function listRootBridges({ instances }: SpanningTree): RootBridge[] {
  const groups = new Map<string, { instance: StpInstance; treeIds: number[] }>();
  for (const instance of instances) {
    const key = `${instance.rootMacAddress} ${instance.rootInterfaceName}`;
    const group = groups.get(key) ?? { instance, treeIds: [] };
    group.treeIds.push(getTreeId(instance));
    groups.set(key, group);
  }
  return Array.from(
    groups.values(),
    ({ instance: { isRoot, rootMacAddress, rootInterfaceName }, treeIds }) => ({
      isRoot,
      rootMacAddress,
      rootInterfaceName,
      treeList: formatVlanList(treeIds),
    }),
  );
}

export function listStpProblems({ instances }: SpanningTree): AreaProblem[] {
  const brokenPorts = instances.flatMap(({ ports }) => ports.filter(({ state }) => state === 'broken'));
  return [...new Set(brokenPorts.map(({ interfaceName }) => interfaceName))].map((interfaceName) =>
    createProblem('critical', 'layer2Areas.stp.inconsistent', {
      portName: abbreviateInterfaceName(interfaceName),
    }),
  );
}
