import type { PortGroup } from './frontPanel';

/** Groups, or slices of them, drawn side by side. */
export type PanelRow = PortGroup[];

export interface RowLimits {
  /** The most columns of one group in a row. */
  groupColumnCount: number;
  /** The most columns in a row, uplinks included. */
  rowColumnCount: number;
}

export function countColumns(row: readonly PortGroup[]): number {
  return row.reduce((columnCount, { columns }) => columnCount + columns.length, 0);
}

function sliceGroup(group: PortGroup, columnCount: number): PortGroup[] {
  return Array.from({ length: Math.ceil(group.columns.length / columnCount) }, (_, index) => ({
    ...group,
    label: index === 0 ? group.label : null,
    columns: group.columns.slice(index * columnCount, (index + 1) * columnCount),
  }));
}

/** Returns the rows with a lone uplink group at their right, as on the chassis, or null if it does not fit. */
function arrangeUplinksBeside(groups: readonly PortGroup[], limits: RowLimits): PanelRow[] | null {
  const [mainGroup, uplinkGroup] = groups;
  if (groups.length !== 2 || mainGroup?.kind !== 'main' || uplinkGroup?.kind !== 'uplink') return null;
  const mainSlices = sliceGroup(mainGroup, limits.groupColumnCount);
  const uplinkSlices = sliceGroup(
    { ...uplinkGroup, label: null },
    Math.ceil(uplinkGroup.columns.length / mainSlices.length),
  );
  const rows = mainSlices.map((mainSlice, index) => [mainSlice, ...uplinkSlices.slice(index, index + 1)]);
  return rows.every((row) => countColumns(row) <= limits.rowColumnCount) ? rows : null;
}

/** Wraps a faceplate, which is far wider than a phone, into rows within `limits`. */
export function wrapPortGroups(groups: readonly PortGroup[], limits: RowLimits): PanelRow[] {
  const rowsWithUplinks = arrangeUplinksBeside(groups, limits);
  if (rowsWithUplinks) return rowsWithUplinks;

  const rows: PanelRow[] = [];
  for (const slice of groups.flatMap((group) => sliceGroup(group, limits.groupColumnCount))) {
    const lastRow = rows.at(-1);
    // One column stays free for the gaps between groups.
    if (lastRow && countColumns([...lastRow, slice]) < limits.groupColumnCount) lastRow.push(slice);
    else rows.push([slice]);
  }
  return rows;
}
