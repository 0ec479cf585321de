import { ALL_VLANS } from '../../model/vlanList';

export const TRUNK_ACTIONS = ['add', 'remove', 'replace', 'all', 'none'] as const;

export interface TrunkEdit {
  action: (typeof TRUNK_ACTIONS)[number];
  /** Without VLANs, `add`, `remove` and `replace` leave the trunk as it is. */
  vlans?: string | null;
}

function parseRanges(vlanList: string): { firstId: number; lastId: number }[] {
  return vlanList
    .split(',')
    .filter(Boolean)
    .map((range) => {
      const [firstId = 0, lastId = firstId] = range.split('-').map(Number);
      return { firstId, lastId };
    });
}

/** Takes and returns lists in formatVlanList's form. It works on ranges, because most ports allow all 4,094 VLANs. */
export function subtractVlans(vlanList: string, removedList: string): string {
  const removedRanges = parseRanges(removedList);
  const keptRanges: string[] = [];
  function keepRange(firstId: number, lastId: number): void {
    if (firstId <= lastId) keptRanges.push(firstId === lastId ? `${firstId}` : `${firstId}-${lastId}`);
  }

  for (const { firstId, lastId } of parseRanges(vlanList)) {
    let nextId = firstId;
    for (const removedRange of removedRanges) {
      if (removedRange.firstId > lastId) break;
      if (removedRange.lastId < nextId) continue;
      keepRange(nextId, removedRange.firstId - 1);
      nextId = removedRange.lastId + 1;
    }
    keepRange(nextId, lastId);
  }
  return keptRanges.join(',');
}

/** The union is every VLAN except those that both lists lack. */
export function addVlans(vlanList: string, addedList: string): string {
  return subtractVlans(ALL_VLANS, subtractVlans(subtractVlans(ALL_VLANS, vlanList), addedList));
}

export function applyTrunkEdit(allowedVlans: string, { action, vlans }: TrunkEdit): string {
  if (action === 'all') return ALL_VLANS;
  if (action === 'none') return '';
  if (!vlans) return allowedVlans;
  if (action === 'replace') return vlans;
  return action === 'add' ? addVlans(allowedVlans, vlans) : subtractVlans(allowedVlans, vlans);
}

/** Repeats the additions and removals between `before` and `after` on the list that the switch now has. */
export function mergeAllowedVlans(before: string, after: string, fresh: string): string {
  if (after === ALL_VLANS) return ALL_VLANS;
  return addVlans(subtractVlans(fresh, subtractVlans(before, after)), subtractVlans(after, before));
}
