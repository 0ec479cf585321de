export const MAX_VLAN_ID = 4094;
export const ALL_VLANS = `1-${MAX_VLAN_ID}`;
/** These cannot become private or RSPAN VLANs. */
export const DEFAULT_VLAN_IDS = [1, 1002, 1003, 1004, 1005];

/** Parses `10, 20-22 30` into ascending unique IDs. Returns null for anything else. */
export function parseVlanList(text: string): number[] | null {
  return parseIdList(text, 1);
}

/** As parseVlanList, for a list that may start below 1, such as MST instances. */
export function parseIdList(text: string, minId: number): number[] | null {
  const vlanIds = new Set<number>();
  const ranges = text
    .replace(/\s*[-–]\s*/g, '-')
    .split(/[\s,;]+/)
    .filter(Boolean);
  for (const range of ranges) {
    const match = /^(\d+)(?:-(\d+))?$/.exec(range);
    if (!match) return null;
    const firstId = Number(match[1]);
    const lastId = Number(match[2] ?? match[1]);
    if (firstId < minId || lastId > MAX_VLAN_ID || firstId > lastId) return null;
    for (let vlanId = firstId; vlanId <= lastId; vlanId++) vlanIds.add(vlanId);
  }
  return [...vlanIds].sort((left, right) => left - right);
}

/** Formats IDs as a switch does: `10,20-22,30`. */
export function formatVlanList(vlanIds: Iterable<number>): string {
  const ranges: { firstId: number; lastId: number }[] = [];
  for (const vlanId of [...new Set(vlanIds)].sort((left, right) => left - right)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.lastId === vlanId - 1) lastRange.lastId = vlanId;
    else ranges.push({ firstId: vlanId, lastId: vlanId });
  }
  return ranges
    .map(({ firstId, lastId }) => (firstId === lastId ? firstId : `${firstId}-${lastId}`))
    .join(',');
}

/** Formats IDs for reading, with spaces at which a long list can wrap: `10, 20-22, 30`. */
export function describeVlanList(vlanIds: Iterable<number>): string {
  return formatVlanList(vlanIds).replaceAll(',', ', ');
}

/** Tests a list in formatVlanList's form without expanding it. */
export function isVlanInList(vlanId: number, vlanList: string): boolean {
  return vlanList.split(',').some((range) => {
    const [firstId = 0, lastId = firstId] = range.split('-').map(Number);
    return vlanId >= firstId && vlanId <= lastId;
  });
}

export function subtractVlanIds(vlanIds: number[], excludedIds: number[]): number[] {
  const excludedSet = new Set(excludedIds);
  return vlanIds.filter((vlanId) => !excludedSet.has(vlanId));
}
