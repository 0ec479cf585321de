import { formatVlanList } from '../../../../src/lib/model/vlanList';
import type { InterfaceDefinition } from '../../SwitchDefinition';
import { refuseIf } from '../engine/cliError';
import { matchChildren } from '../engine/configTree';
import type { ApplyContext, CommandRule, NxosModule } from '../engine/NxosModule';
import {
  DEFAULT_PRIORITY,
  getSpanningTreeDetail,
  PRIORITY_PATTERN,
  readPriorities,
} from './spanningTreeStatus';
import { requireVlanList } from './vlans';

const PRIORITY_STEP = 4096;
const PORT_RULE = { mode: 'interface', layer: 'switched', order: 20 } satisfies Partial<CommandRule>;

/** A switch prints one line for each priority, listing all of its VLANs. */
function applyPriority({
  parent,
  isNegated,
  storeLine,
  values: [vlanList, priorityText],
}: ApplyContext): void {
  const newPriority = isNegated ? DEFAULT_PRIORITY : Number(priorityText);
  refuseIf(
    newPriority % PRIORITY_STEP !== 0,
    `ERROR: % Bridge Priority must be in increments of ${PRIORITY_STEP}`,
  );
  const priorities = readPriorities(parent);
  for (const vlanId of requireVlanList(vlanList)) priorities.set(vlanId, newPriority);

  for (const { node } of matchChildren(parent, PRIORITY_PATTERN)) parent.children.delete(node.key);
  for (const priority of new Set(priorities.values())) {
    const vlanIds = Array.from(priorities.keys()).filter((vlanId) => priorities.get(vlanId) === priority);
    if (priority !== DEFAULT_PRIORITY)
      storeLine(`spanning-tree vlan ${formatVlanList(vlanIds)} priority ${priority}`);
  }
}

function listInitialPortCommands({ name, switchport, link, channelGroupId }: InterfaceDefinition): string[] {
  if (switchport?.mode !== 'access' || !link || channelGroupId) return [];
  const hasBpduGuard = link.errDisabledCause === 'bpduGuard';
  return [
    `interface ${name}`,
    'spanning-tree port type edge',
    ...(hasBpduGuard ? ['spanning-tree bpduguard enable'] : []),
  ];
}

export const spanningTreeModule: NxosModule = {
  section: 'spanningTree',
  rules: [
    {
      mode: 'config',
      pattern: PRIORITY_PATTERN,
      noPattern: /^spanning-tree vlan ([\d,-]+) priority$/,
      ranges: [null, [0, 61_440]],
      apply: applyPriority,
    },
    {
      mode: 'config',
      pattern: /^spanning-tree vlan (\d+) hello-time (\d+)$/,
      key: 'spanning-tree vlan $1 hello-time',
    },
    {
      mode: 'config',
      pattern: /^spanning-tree mode (mst|rapid-pvst)$/,
      key: 'spanning-tree mode',
      defaultLine: 'spanning-tree mode rapid-pvst',
    },
    {
      mode: 'config',
      pattern: /^spanning-tree mst (\d+) priority (\d+)$/,
      noPattern: /^spanning-tree mst (\d+) priority$/,
      key: 'spanning-tree mst $1 priority',
      ranges: [
        [0, 4094],
        [0, 61_440],
      ],
    },
    {
      ...PORT_RULE,
      pattern: /^spanning-tree port type (edge|edge trunk|network|normal)$/,
      key: 'spanning-tree port type',
    },
    { ...PORT_RULE, pattern: /^spanning-tree bpduguard (enable|disable)$/, key: 'spanning-tree bpduguard' },
    { ...PORT_RULE, pattern: /^spanning-tree guard (root|loop|none)$/, key: 'spanning-tree guard' },
    {
      ...PORT_RULE,
      pattern: /^spanning-tree cost (?:auto|(\d+))$/,
      key: 'spanning-tree cost',
      ranges: [[1, 200_000_000]],
      defaultLine: 'spanning-tree cost auto',
    },
  ],
  showCommands: [
    { pattern: /^show spanning-tree detail$/, getJson: ({ state }) => getSpanningTreeDetail(state) },
  ],
  createInitialConfig: ({ stpPriority, interfaces }) => [
    ...(stpPriority === undefined ? [] : [`spanning-tree vlan 1-3967 priority ${stpPriority}`]),
    ...interfaces.flatMap(listInitialPortCommands),
  ],
};
