import { countNewErrors, type InterfaceActivity } from '../model/interfaceActivity';
import { abbreviateInterfaceName, type InterfaceKind } from '../model/interfaceName';
import type { SwitchInterface, Switchport } from '../model/interfaces';
import { sortNaturally } from '../model/naturalSort';
import type { OverviewWithHistory } from '../model/overviewHistory';
import { getPortHealth, type PortHealth } from '../model/portHealth';
import { isVlanInList } from '../model/vlanList';
import type { SearchFields } from '../search/createRowSearch';
import { isHeldDown } from './statusReason';

export const INTERFACE_FILTERS = ['all', 'problems', 'up', 'down', 'disabled'] as const;
export type InterfaceFilter = (typeof INTERFACE_FILTERS)[number];

export const INTERFACE_SORT_ORDERS = ['name', 'traffic', 'errors', 'broadcasts'] as const;
export type InterfaceSortOrder = (typeof INTERFACE_SORT_ORDERS)[number];

export type PortCondition = PortHealth | 'halfDuplex' | 'heldDown';

/** Holds only what the list shows, so that a poll does not render the row of an idle port again. */
export interface InterfaceRow extends Pick<
  SwitchInterface,
  'name' | 'description' | 'status' | 'statusReason' | 'speedMbps'
> {
  condition: PortCondition;
  switchport: Switchport | undefined;
  /** In plus out, oldest first. Empty unless the port is up. */
  bitRates: (number | null)[];
  broadcastRates: (number | null)[];
  newErrorCount: number;
  areNewErrorsCrc: boolean;
  totalErrorCount: bigint;
}

const KIND_ORDER: InterfaceKind[][] = [
  ['physical', 'subinterface'],
  ['portChannel'],
  ['svi'],
  ['loopback', 'management', 'other'],
];

function getPortCondition(switchInterface: SwitchInterface, overview: OverviewWithHistory): PortCondition {
  const health = getPortHealth(switchInterface, overview);
  if (health === 'up' && switchInterface.duplex === 'half') return 'halfDuplex';
  return isHeldDown(switchInterface) ? 'heldDown' : health;
}

function sumBitRates({ inBitsPerSecond, outBitsPerSecond }: InterfaceActivity): number | null {
  if (inBitsPerSecond === null && outBitsPerSecond === null) return null;
  return (inBitsPerSecond ?? 0) + (outBitsPerSecond ?? 0);
}

/** Returns ports first, then port-channels, SVIs and the rest, each in natural order. */
export function buildInterfaceRows(
  overview: OverviewWithHistory,
  switchports: readonly Switchport[] = [],
): InterfaceRow[] {
  const switchportsByName = new Map(switchports.map((switchport) => [switchport.interfaceName, switchport]));
  const interfaces = sortNaturally(overview.interfaces.data ?? [], ({ name }) => name);

  function buildRow(switchInterface: SwitchInterface): InterfaceRow {
    const { name, description, status, statusReason, speedMbps, counters } = switchInterface;
    const activities = status === 'up' ? (overview.interfaceHistories[name]?.activities ?? []) : [];
    const newErrorCount = countNewErrors(activities.at(-1));
    return {
      name,
      description,
      status,
      statusReason,
      speedMbps,
      condition: getPortCondition(switchInterface, overview),
      switchport: switchportsByName.get(name),
      bitRates: activities.map(sumBitRates),
      broadcastRates: activities.map(({ broadcastsPerSecond }) => broadcastsPerSecond),
      newErrorCount,
      areNewErrorsCrc: newErrorCount === activities.at(-1)?.crcErrorDelta,
      totalErrorCount: (counters.inErrors ?? 0n) + (counters.outErrors ?? 0n),
    };
  }

  return KIND_ORDER.flatMap((kinds) => interfaces.filter(({ kind }) => kinds.includes(kind))).map(buildRow);
}

/** An err-disabled port counts as down, as on the Dashboard. */
const FILTER_PREDICATES: Record<InterfaceFilter, (row: InterfaceRow) => boolean> = {
  all: () => true,
  problems: ({ condition }) => condition !== 'up' && condition !== 'down' && condition !== 'disabled',
  up: ({ status }) => status === 'up',
  down: ({ status }) => status === 'down' || status === 'errDisabled',
  disabled: ({ status }) => status === 'disabled',
};

export function filterInterfaceRows(rows: readonly InterfaceRow[], filter: InterfaceFilter): InterfaceRow[] {
  return rows.filter(FILTER_PREDICATES[filter]);
}

/** A port without a rate sorts below an idle one. */
function compareLatestRates(leftRates: (number | null)[], rightRates: (number | null)[]): number {
  return (rightRates.at(-1) ?? -1) - (leftRates.at(-1) ?? -1);
}

const COMPARATORS: Record<InterfaceSortOrder, (left: InterfaceRow, right: InterfaceRow) => number> = {
  name: () => 0,
  traffic: (left, right) => compareLatestRates(left.bitRates, right.bitRates),
  broadcasts: (left, right) => compareLatestRates(left.broadcastRates, right.broadcastRates),
  errors: (left, right) =>
    right.newErrorCount - left.newErrorCount || Number(right.totalErrorCount - left.totalErrorCount),
};

/** Highest first. Ties keep the order of buildInterfaceRows. */
export function sortInterfaceRows(
  rows: readonly InterfaceRow[],
  sortOrder: InterfaceSortOrder,
): InterfaceRow[] {
  return [...rows].sort(COMPARATORS[sortOrder]);
}

export function getInterfaceSearchFields({ name, description, switchport }: InterfaceRow): SearchFields {
  const vlanIds = switchport?.mode === 'access' ? [switchport.accessVlanId, switchport.voiceVlanId] : [];
  const vlanNames = vlanIds.map((vlanId) => vlanId && `vlan${vlanId}`);
  return [name, abbreviateInterfaceName(name), description, switchport?.mode, ...vlanNames];
}

export function isInterfaceInVlan({ name, switchport }: InterfaceRow, vlanId: number): boolean {
  if (!switchport) return name === `Vlan${vlanId}`;
  if (switchport.mode === 'trunk') return isVlanInList(vlanId, switchport.allowedVlans ?? '');
  return switchport.accessVlanId === vlanId || switchport.voiceVlanId === vlanId;
}
