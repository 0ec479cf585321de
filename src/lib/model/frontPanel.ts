import { getInterfaceKind, parseInterfaceName } from './interfaceName';
import { sortNaturally } from './naturalSort';

export interface PanelPort {
  name: string;
  /** The number printed on the chassis, or the lane of a breakout. */
  number: number;
}

/** The odd port above the even one; null where the switch has no such interface. */
export type PortColumn = [upperPort: PanelPort | null, lowerPort: PanelPort | null];

export interface PortGroup {
  kind: 'main' | 'uplink' | 'breakout';
  /** The names' shared prefix, such as `Te1/1` or `Eth1/49`; null where the main numbering continues. */
  label: string | null;
  columns: PortColumn[];
}

/** One faceplate: a fixed switch, a line card, a stack member or a FEX. */
export interface PanelUnit {
  kind: 'module' | 'member' | 'fex';
  /** `1`, `101`, or `2/3` for slot 3 of chassis 2. */
  number: string;
  groups: PortGroup[];
}

interface LocatedPort extends PanelPort {
  unitKind: PanelUnit['kind'];
  unitNumber: string;
  groupKind: PortGroup['kind'];
  prefix: string;
}

const MIN_FEX_ID = 100;
const PORTS_PER_BANK = 24;
const MAX_FIXED_UPLINK_COUNT = 6;

function locateNxosPort([module = 0, ...path]: number[]) {
  const isFex = module >= MIN_FEX_ID;
  return {
    unitKind: isFex ? 'fex' : 'module',
    unitNumber: String(module),
    groupKind: !isFex && path.length > 1 ? 'breakout' : 'main',
  } as const;
}

function locateIosxePort(path: number[]) {
  const [member, slot, bayOrPort] = path;
  if (path.length <= 2) {
    return {
      unitKind: 'module',
      unitNumber: path.length === 2 ? String(member) : '1',
      groupKind: 'main',
    } as const;
  }
  if (path.length === 3) {
    return {
      unitKind: 'member',
      unitNumber: String(member),
      groupKind: slot === 0 ? 'main' : 'uplink',
    } as const;
  }
  // A StackWise Virtual chassis uses chassis/slot/0/port; a breakout uses member/slot/port/lane.
  return bayOrPort === 0
    ? ({
        unitKind: 'module',
        unitNumber: `${member}/${slot}`,
        groupKind: path.length === 4 ? 'main' : 'breakout',
      } as const)
    : ({ unitKind: 'member', unitNumber: String(member), groupKind: 'breakout' } as const);
}

function locatePort(name: string): LocatedPort | null {
  const parsedName = parseInterfaceName(name);
  if (!parsedName || getInterfaceKind(name) !== 'physical') return null;
  const path = parsedName.number.split(/[/:]/).map(Number);
  const { shortName } = parsedName.type;
  return {
    name,
    number: path.at(-1) ?? 0,
    prefix: shortName + path.slice(0, -1).join('/'),
    ...(shortName === 'Eth' ? locateNxosPort(path) : locateIosxePort(path)),
  };
}

function groupPorts(ports: readonly LocatedPort[], getKey: (port: LocatedPort) => string | number) {
  const portsByKey = new Map<string | number, [LocatedPort, ...LocatedPort[]]>();
  for (const port of ports) {
    const group = portsByKey.get(getKey(port));
    if (group) group.push(port);
    else portsByKey.set(getKey(port), [port]);
  }
  return [...portsByKey.values()];
}

function buildColumns(ports: readonly LocatedPort[]): PortColumn[] {
  // Virtual switches count from 0, which then takes the upper position.
  const firstNumber = ports.some(({ number }) => number === 0) ? 0 : 1;
  const sortedPorts = [...ports].sort((left, right) => left.number - right.number);
  return groupPorts(sortedPorts, ({ number }) => Math.floor((number - firstNumber) / 2)).map((pair) => {
    const column: PortColumn = [null, null];
    for (const { name, number } of pair) column[(number - firstNumber) % 2] = { name, number };
    return column;
  });
}

/** Some Catalysts number their fixed uplinks from 1 again in the same slot: Te1/0/1 beside Gi1/0/1. */
function selectMainPorts(unitPorts: readonly LocatedPort[]): LocatedPort[] {
  const candidates = unitPorts.filter(({ groupKind }) => groupKind === 'main');
  const portsByType = groupPorts(candidates, ({ prefix }) => prefix).sort(
    (left, right) => right.length - left.length,
  );
  const mainPorts: LocatedPort[] = [];
  for (const ports of portsByType) {
    const usedNumbers = new Set(mainPorts.map(({ number }) => number));
    if (ports.every(({ number }) => !usedNumbers.has(number))) mainPorts.push(...ports);
  }
  return mainPorts;
}

/** A few ports after the last full bank of 24 are fixed uplinks, such as 49 to 54. */
function getLastAccessPortNumber(mainPorts: readonly LocatedPort[]): number {
  const lastNumber = Math.max(...mainPorts.map(({ number }) => number));
  const extraPortCount = lastNumber % PORTS_PER_BANK;
  const hasFixedUplinks = lastNumber > PORTS_PER_BANK && extraPortCount <= MAX_FIXED_UPLINK_COUNT;
  return hasFixedUplinks ? lastNumber - extraPortCount : lastNumber;
}

function buildPortGroups(unitPorts: readonly LocatedPort[]): PortGroup[] {
  const mainPorts = selectMainPorts(unitPorts);
  const otherPorts = unitPorts.filter((port) => !mainPorts.includes(port));
  const lastAccessPortNumber = getLastAccessPortNumber(mainPorts);
  const groups: PortGroup[] = [
    {
      kind: 'main',
      label: null,
      columns: buildColumns(mainPorts.filter(({ number }) => number <= lastAccessPortNumber)),
    },
    {
      kind: 'uplink',
      label: null,
      columns: buildColumns(mainPorts.filter(({ number }) => number > lastAccessPortNumber)),
    },
    ...groupPorts(otherPorts, ({ prefix }) => prefix).map((ports): PortGroup => ({
      kind: ports[0].groupKind === 'breakout' ? 'breakout' : 'uplink',
      label: ports[0].prefix,
      columns: buildColumns(ports),
    })),
  ];
  return groups.filter(({ columns }) => columns.length > 0);
}

/** Derives the faceplates from interface names alone. Logical and management interfaces are ignored. */
export function buildFrontPanel(interfaceNames: readonly string[]): PanelUnit[] {
  const ports = sortNaturally(
    interfaceNames.flatMap((name) => locatePort(name) ?? []),
    ({ unitNumber, prefix }) => `${unitNumber} ${prefix}`,
  );
  return groupPorts(ports, ({ unitKind, unitNumber }) => unitKind + unitNumber).map((unitPorts) => ({
    kind: unitPorts[0].unitKind,
    number: unitPorts[0].unitNumber,
    groups: buildPortGroups(unitPorts),
  }));
}
