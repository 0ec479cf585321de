import { getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import { getMember, readNumber, readRows, readStrings, type ReplyObject } from '../../drivers/replyValues';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { planNode, planPatch } from '../shared/iosxe/planning';
import { indexPorts, parseIosxePorts } from '../shared/layer2Ports';
import { formatNativeLines } from '../shared/unmodelledOptions';
import {
  assignPriorities,
  DEFAULT_PRIORITY,
  DEFAULT_STP_PORT,
  MAX_LONG_COST,
  parseGuard,
  parseTreeIds,
  type StpConfig,
  type StpPortSettings,
  type TreeKind,
} from './schema';

const STP_PATH = `${NATIVE_PATH}/spanning-tree`;
const MODULE = 'Cisco-IOS-XE-spanning-tree';
const PORT_CONTAINER = `${MODULE}:spanning-tree`;

function parsePriorities(stpNode: unknown, treeKind: TreeKind): StpConfig['priorities'] {
  const lists =
    treeKind === 'mst'
      ? [getMember(stpNode, `${MODULE}:mst`, 'instance-range')]
      : [getMember(stpNode, `${MODULE}:vlan`), getMember(stpNode, `${MODULE}:vlan-v2`, 'vlan-v2')];
  const assignments = lists
    .flatMap((list) => readRows(list, `spanning-tree ${treeKind}`))
    .flatMap((row) => {
      const priority = readNumber(getMember(row, 'priority-root', 'priority') ?? row.priority);
      return priority === null ? [] : { treeIds: parseTreeIds(String(row.id)), priority };
    })
    // A key can be a range, and the entry of one tree overrides the range that contains it.
    .sort((left, right) => right.treeIds.length - left.treeIds.length);
  return assignPriorities({}, assignments);
}

function parseMstVlans(stpNode: unknown): Record<string, string> {
  const instances = readRows(
    getMember(stpNode, `${MODULE}:mst`, 'configuration', 'instance'),
    'mst instance',
  );
  return Object.fromEntries(
    instances.map((row) => [row.id, readStrings(row['vlan-ids'] ?? row.vlan).join(',')]),
  );
}

function parsePortOverrides(portConfig: ReplyObject): string[] | null {
  const lines = formatNativeLines({
    'spanning-tree vlan': getMember(portConfig, PORT_CONTAINER, 'vlan'),
    'spanning-tree mst': getMember(portConfig, PORT_CONTAINER, 'mst'),
  });
  return lines.length > 0 ? lines : null;
}

function createPriorityMembers(
  entries: { id: number; priority: number }[],
  treeKind: TreeKind,
  release: IosxeRelease,
): object {
  if (treeKind === 'mst') {
    const instances = isReleaseAtLeast(release, 17, 14)
      ? entries.map(({ id, priority }) => ({ id, 'priority-root': { priority } }))
      : entries;
    return { [`${MODULE}:mst`]: { 'instance-range': instances } };
  }
  return isReleaseAtLeast(release, 17, 18)
    ? { [`${MODULE}:vlan-v2`]: { 'vlan-v2': entries } }
    : { [`${MODULE}:vlan`]: entries.map(({ id, priority }) => ({ id: String(id), priority })) };
}

/** The default priority is written as a value, because deleting a VLAN's entry disables STP on that VLAN. */
function planPriorities(
  changes: ObjectChange<number>[],
  treeKind: TreeKind,
  release: IosxeRelease,
): RestconfWrite[] {
  if (changes.length === 0) return [];
  const entries = changes.map(({ key, after = DEFAULT_PRIORITY }) => ({ id: Number(key), priority: after }));
  return [planPatch(STP_PATH, createPriorityMembers(entries, treeKind, release))];
}

function planPort({
  key,
  before = DEFAULT_STP_PORT,
  after = DEFAULT_STP_PORT,
}: ObjectChange<StpPortSettings>): RestconfWrite[] {
  const path = `${getInterfacePath(key)}/${PORT_CONTAINER}`;
  return [
    ...planNode(`${path}/cost`, before.cost, after.cost),
    ...planNode(`${path}/guard`, before.guard, after.guard),
  ];
}

export const iosxeStpPlanner: IosxePlanner<StpConfig> = {
  async readConfig(reader) {
    const [stpNode, interfaceNode] = await Promise.all([
      reader.readNode(STP_PATH),
      reader.readNode(INTERFACE_CONFIG_PATH),
    ]);
    const ports = parseIosxePorts(interfaceNode);
    const treeKind = getMember(stpNode, `${MODULE}:mode`) === 'mst' ? 'mst' : 'vlan';
    return {
      priorities: parsePriorities(stpNode, treeKind),
      ports: indexPorts(ports, (portConfig) => ({
        cost: readNumber(getMember(portConfig, PORT_CONTAINER, 'cost')),
        guard: parseGuard(getMember(portConfig, PORT_CONTAINER, 'guard')),
      })),
      context: {
        treeKind,
        mstVlans: parseMstVlans(stpNode),
        maxCost: MAX_LONG_COST,
        hasPeerSwitch: false,
        portOverrides: indexPorts(ports, parsePortOverrides),
      },
    };
  },

  planChange({ priorities, ports, context }, desiredConfig, release) {
    return [
      ...planPriorities(listObjectChanges(priorities, desiredConfig.priorities), context.treeKind, release),
      ...listObjectChanges(ports, desiredConfig.ports).flatMap(planPort),
    ];
  },
};
