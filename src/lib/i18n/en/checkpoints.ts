export const checkpoints = {
  title: 'Checkpoints',
  emptyTitle: 'No checkpoints yet',
  emptyDetail: 'One is taken before every change. Create your own before larger work.',
  origins: { auto: 'Auto', manual: 'Manual', foreign: 'External', system: 'System' },
  autoLabel: 'Before “{{title}}”',
  createdBy: 'by {{username}}',
  slotUsage: '{{usedCount}} of {{maxCount}} slots used.',
  retention:
    'The {{retainedCount}} newest automatic checkpoints from this phone are kept. Others stay until someone deletes them.',
  create: 'Create checkpoint',
  newTitle: 'New checkpoint',
  label: 'Label',
  labelHint: 'Optional. The label stays on this phone.',
  created: 'Checkpoint created',
  rollBackDetail: 'Preview a return to this configuration',
  deleteTitle: 'Delete this checkpoint?',
  deleteMessage: 'Nobody will be able to roll back to it.',
  deleteForeignMessage: 'It was not made on this phone, so another operator may depend on it.',
  deleted: 'Checkpoint deleted',
  tableFull:
    'The switch holds {{maxCount}} checkpoints, and none is safe to remove automatically. Delete one in Checkpoints, then try again.',
  rollback: {
    title: 'Roll back to checkpoint',
    missing: 'Checkpoint {{checkpointName}} is no longer on the switch.',
    wholeConfig: 'The whole configuration is reverted',
    patchListed:
      'It returns to {{checkpointName}}, which also undoes other operators’ work. The switch lists every difference below.',
    othersUnlisted:
      'It returns to {{checkpointName}}, which also undoes other operators’ work. This switch cannot list theirs.',
    contentUnknown:
      '{{checkpointName}} was not made on this phone, and the switch cannot list what it would change. On a VTP server, VLANs stay as they are.',
    reverts_one: 'Reverts 1 change from this phone',
    reverts_other: 'Reverts {{count}} changes from this phone',
    restores_one: 'Restores 1 change that was rolled back',
    restores_other: 'Restores {{count}} changes that were rolled back',
    vtp: 'VLAN changes are reversed separately',
    vtpDetail:
      'A VTP server can keep its VLANs through a rollback. If it does, the VLAN operations below follow and reach the whole VTP domain.',
  },
} as const;
