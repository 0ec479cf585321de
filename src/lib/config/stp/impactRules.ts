import { t } from '../../i18n/i18n';
import type { SpanningTree, StpInstance } from '../../model/layer2';
import { describeVlanList } from '../../model/vlanList';
import type { Impact, LiveState } from '../impact';
import { createVpcPeerImpact, formatInterfaceNames } from '../impactText';
import type { ObjectChange } from '../objectChanges';
import { createImpact } from '../shared/findings';
import { isVpcInterface } from '../shared/liveState';
import { DEFAULT_PRIORITY, PRIORITY_STEP, type StpPortSettings, type TreeKind } from './schema';
import { getTreeId } from './status';

const ROOT_CHANGES = ['becomesRoot', 'mayLoseRoot', 'rootUnknown'] as const;
type RootChange = (typeof ROOT_CHANGES)[number];

function predictRootChange(
  { isRoot, rootPriority, rootMacAddress, bridgeMacAddress }: StpInstance,
  { before = DEFAULT_PRIORITY, after = DEFAULT_PRIORITY }: ObjectChange<number>,
): RootChange | null {
  // The root has no record of the second-best bridge, so any increase can elect another root.
  if (after > before) return isRoot ? 'mayLoseRoot' : null;
  if (isRoot) return null;
  if (rootPriority === null) return 'rootUnknown';
  // A reported priority includes the tree's ID.
  const rootBasePriority = rootPriority - (rootPriority % PRIORITY_STEP);
  if (after !== rootBasePriority) return after < rootBasePriority ? 'becomesRoot' : null;
  if (!bridgeMacAddress || !rootMacAddress) return 'rootUnknown';
  return bridgeMacAddress < rootMacAddress ? 'becomesRoot' : null;
}

export function assessRootChanges(
  changes: ObjectChange<number>[],
  treeKind: TreeKind,
  spanningTree: SpanningTree | null,
): Impact[] {
  const instancesByTreeId = new Map(
    spanningTree?.instances.map((instance) => [getTreeId(instance), instance]),
  );
  function findRootChange(change: ObjectChange<number>): RootChange | null {
    if (!spanningTree) return 'rootUnknown';
    const instance = instancesByTreeId.get(Number(change.key));
    return instance ? predictRootChange(instance, change) : null;
  }

  return ROOT_CHANGES.flatMap((rootChange) => {
    const treeIds = changes
      .filter((change) => findRootChange(change) === rootChange)
      .map(({ key }) => Number(key));
    if (treeIds.length === 0) return [];
    const trees = t(`layer2Areas.stp.trees.${treeKind}`, { treeList: describeVlanList(treeIds) });
    return createImpact('danger', `layer2Areas.stp.impact.${rootChange}`, { trees });
  });
}

/** Root guard blocks a port that leads to the root, and a new cost there can move the root port. */
export function assessRootPaths(
  changes: ObjectChange<StpPortSettings>[],
  spanningTree: SpanningTree | null,
): Impact[] {
  const guardedChanges = changes.filter(
    ({ before, after }) => after?.guard === 'root' && before?.guard !== 'root',
  );
  if (!spanningTree) return createPortImpacts('danger', 'guardUnknown', guardedChanges);

  const rootPathNames = new Set(
    spanningTree.instances
      .flatMap(({ ports }) => ports)
      .filter(({ role }) => role === 'root' || role === 'alternate' || role === 'master')
      .map(({ interfaceName }) => interfaceName),
  );
  const isOnRootPath = ({ key }: ObjectChange<StpPortSettings>) => rootPathNames.has(key);
  const costChanges = changes.filter(({ before, after }) => before?.cost !== after?.cost);
  return [
    ...createPortImpacts('danger', 'guardBlocks', guardedChanges.filter(isOnRootPath)),
    ...createPortImpacts('warning', 'pathMoves', costChanges.filter(isOnRootPath)),
  ];
}

function createPortImpacts(
  severity: Impact['severity'],
  name: 'guardBlocks' | 'guardUnknown' | 'pathMoves',
  changes: ObjectChange<StpPortSettings>[],
): Impact[] {
  if (changes.length === 0) return [];
  const portNames = formatInterfaceNames(changes.map(({ key }) => key));
  return [createImpact(severity, `layer2Areas.stp.impact.${name}`, { portNames })];
}

/** The guard is a type-1 parameter: the vPC is suspended while the peers differ. */
export function assessVpcGuard(changes: ObjectChange<StpPortSettings>[], liveState: LiveState): Impact[] {
  const changesVpcGuard = changes.some(
    ({ key, before, after }) => before?.guard !== after?.guard && isVpcInterface(key, liveState),
  );
  return changesVpcGuard ? [{ ...createVpcPeerImpact(), severity: 'danger' }] : [];
}
