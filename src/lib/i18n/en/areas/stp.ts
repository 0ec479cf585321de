export const stp = {
  title: 'Spanning Tree',
  summary: 'Bridge priority, port cost, root guard',
  changeTitle: 'Edit STP for {{objectName}}',
  trees: { vlan: 'VLAN {{treeList}}', mst: 'MST {{treeList}}' },
  rootBridge: 'Root bridge',
  noTrees: 'No spanning tree is running',
  thisSwitch: 'This switch',
  root: 'Root',
  throughPort: 'via {{portName}}',
  priorities: 'Bridge priority',
  noPriorities: 'The default, 32768, applies everywhere',
  prioritiesFootnote: 'The switch with the lowest priority becomes the root.',
  setPriority: 'Set a priority',
  noPorts: 'No port has its own cost or guard',
  addPorts: 'Set cost or guard',
  cost: 'Cost {{cost}}',
  guards: { default: 'Default', root: 'Root guard', loop: 'Loop guard', none: 'Guards off' },
  inconsistent: 'Spanning Tree has blocked {{portName}} as inconsistent',
  inconsistentEvidence:
    'A root guard, loop guard or native VLAN mismatch causes this. Check the switch at the other end.',
  form: {
    portTitle: 'Cost and guard',
    trees: { vlan: 'VLANs', mst: 'MST instances' },
    treesHint: {
      vlan: 'One ID or a list, such as 10, 20-25. Other VLANs keep their priority.',
      mst: 'One number or a list, such as 0-2. Other instances keep their priority.',
    },
    invalidInstances: 'Enter instance numbers from 0 to 4094, such as 0-2.',
    priority: 'Priority',
    primaryRoot: 'Usual for the root',
    secondaryRoot: 'Usual for the backup root',
    resetPriority: 'Remove this priority',
    cost: 'Port cost',
    costHint: 'Traffic takes the path with the lowest cost. Leave it empty to follow the port’s speed.',
    guard: 'Guard',
    guardDetails: {
      default: 'Follows the switch-wide loop guard setting.',
      root: 'Blocks the port if a switch behind it tries to become the root.',
      loop: 'Blocks the port if it stops receiving BPDUs.',
      none: 'No guard, even when loop guard is on switch-wide.',
    },
    resetPort: 'Remove cost and guard',
  },
  impact: {
    becomesRoot: 'This switch will become the root bridge',
    becomesRootDetail:
      'Every switch in {{trees}} recalculates its paths, and traffic can pause while they do.',
    mayLoseRoot: 'This switch may stop being the root bridge',
    mayLoseRootDetail:
      'Any switch with a lower priority takes over {{trees}}, and traffic can pause while paths change.',
    rootUnknown: 'The root bridge may change',
    rootUnknownDetail: 'The current root of {{trees}} could not be read.',
    guardBlocks: 'Root guard will block {{portNames}}',
    guardBlocksDetail:
      'The root bridge is reached that way. Use root guard only on ports that lead away from the root.',
    guardUnknown: 'Root guard may block {{portNames}}',
    guardUnknownDetail:
      'Port roles could not be read. A port that leads to the root bridge stops forwarding.',
    pathMoves: 'Traffic may move to or from {{portNames}}',
    pathMovesDetail:
      'The cost of a path to the root bridge changes, so the switch may choose another root port.',
  },
} as const;
