import { ALL_VLANS, formatVlanList, parseVlanList } from '../../model/vlanList';

export const TRUNK_ACTIONS = ['add', 'remove', 'replace', 'all', 'none'] as const;

export interface TrunkEdit {
  action: (typeof TRUNK_ACTIONS)[number];
  /** Without VLANs, `add`, `remove` and `replace` leave the trunk as it is. */
  vlans?: string | null;
}

export function expandVlans(vlanList: string): number[] {
  const vlanIds = parseVlanList(vlanList);
  if (!vlanIds) throw new Error(`vlanList must hold VLAN IDs and ranges; received ${vlanList}`);
  return vlanIds;
}

export function subtractVlans(vlanList: string, removedList: string): number[] {
  if (vlanList === removedList) return [];
  const removedIds = new Set(expandVlans(removedList));
  return expandVlans(vlanList).filter((vlanId) => !removedIds.has(vlanId));
}

export function applyTrunkEdit(allowedVlans: string, { action, vlans }: TrunkEdit): string {
  if (action === 'all') return ALL_VLANS;
  if (action === 'none') return '';
  if (!vlans) return allowedVlans;
  if (action === 'replace') return vlans;
  return formatVlanList(
    action === 'add' ? expandVlans(`${allowedVlans},${vlans}`) : subtractVlans(allowedVlans, vlans),
  );
}

/** Repeats the additions and removals between `before` and `after` on the list that the switch now has. */
export function mergeAllowedVlans(before: string, after: string, fresh: string): string {
  if (after === ALL_VLANS) return ALL_VLANS;
  const removedList = formatVlanList(subtractVlans(before, after));
  return formatVlanList([...subtractVlans(fresh, removedList), ...subtractVlans(after, before)]);
}
