import fc from 'fast-check';
import { buildFrontPanel } from './frontPanel';
import { countColumns, wrapPortGroups } from './frontPanelRows';

const COMPACT_LIMITS = { groupColumnCount: 12, rowColumnCount: 14 };
const FULL_LIMITS = { groupColumnCount: 6, rowColumnCount: 6 };

function createNames(prefix, lastNumber, firstNumber = 1) {
  return Array.from(
    { length: lastNumber - firstNumber + 1 },
    (_, index) => `${prefix}/${firstNumber + index}`,
  );
}

function getColumnNumbers(names) {
  return buildFrontPanel(names)[0].groups[0].columns.map((column) =>
    column.map((port) => port?.number ?? null),
  );
}

function describeUnits(names) {
  return buildFrontPanel(names).map(({ kind, number }) => `${kind} ${number}`);
}

function describeGroups(names) {
  return buildFrontPanel(names)[0].groups.map(({ kind, label, columns }) => [kind, label, columns.length]);
}

describe('buildFrontPanel', () => {
  it('puts odd ports above even ports in numeric order', () => {
    expect(getColumnNumbers(['Ethernet1/10', 'Ethernet1/2', 'Ethernet1/9', 'Ethernet1/1'])).toEqual([
      [1, 2],
      [9, 10],
    ]);
  });

  it('leaves the position of a missing port empty', () => {
    expect(getColumnNumbers(['Ethernet1/2'])).toEqual([[null, 2]]);
  });

  it('puts port 0 in the upper position', () => {
    expect(getColumnNumbers(['Gi1/0', 'Gi1/1'])).toEqual([[0, 1]]);
  });

  it('ignores logical and management interfaces', () => {
    expect(
      buildFrontPanel([
        'mgmt0',
        'GigabitEthernet0/0',
        'Vlan10',
        'port-channel1',
        'Ethernet1/1.10',
        'Ap1/0/1',
      ]),
    ).toEqual([]);
  });

  it('gives each NX-OS module and FEX a unit', () => {
    expect(describeUnits(['Ethernet101/1/1', 'Ethernet2/1', 'Ethernet1/1'])).toEqual([
      'module 1',
      'module 2',
      'fex 101',
    ]);
  });

  it('gives each stack member a unit', () => {
    expect(describeUnits(['Gi2/0/1', 'Te1/1/1', 'Gi1/0/1'])).toEqual(['member 1', 'member 2']);
  });

  it('gives each line card of a StackWise Virtual pair a unit', () => {
    expect(describeUnits(['Te1/3/0/1', 'Te2/3/0/1'])).toEqual(['module 1/3', 'module 2/3']);
  });

  it('separates ports 49 to 54 as uplinks', () => {
    expect(describeGroups(createNames('Ethernet1', 54))).toEqual([
      ['main', null, 24],
      ['uplink', null, 3],
    ]);
  });

  it('keeps a 32-port switch in one group', () => {
    expect(describeGroups(createNames('Ethernet1', 32))).toEqual([['main', null, 16]]);
  });

  it('keeps ports of different speeds in one group when their numbers continue', () => {
    expect(describeGroups([...createNames('Tw1/0', 36), ...createNames('Te1/0', 48, 37)])).toEqual([
      ['main', null, 24],
    ]);
  });

  it.each([
    ['an uplink module', 'Gi1/0', 'Te1/1', 'uplink'],
    ['uplinks that repeat the main numbers', 'Gi1/0', 'Te1/0', 'uplink'],
    ['an NX-OS breakout', 'Eth1', 'Eth1/25', 'breakout'],
    ['an IOS-XE breakout', 'Hu1/0', 'Hu1/0/25', 'breakout'],
  ])('separates and labels %s', (_description, mainPrefix, otherPrefix, expectedKind) => {
    expect(describeGroups([...createNames(otherPrefix, 4), ...createNames(mainPrefix, 24)])).toEqual([
      ['main', null, 12],
      [expectedKind, otherPrefix, 2],
    ]);
  });
});

describe('wrapPortGroups', () => {
  it('puts the uplinks of a 52-port switch beside its two rows', () => {
    const [{ groups }] = buildFrontPanel(createNames('Ethernet1', 52));
    const firstNumbers = wrapPortGroups(groups, COMPACT_LIMITS).map((row) =>
      row.map(({ columns }) => columns[0][0].number),
    );
    expect(firstNumbers).toEqual([
      [1, 49],
      [25, 51],
    ]);
  });

  function assertForRandomPanels(assertRows) {
    const prefix = fc.constantFrom(
      'Eth1',
      'Eth1/49',
      'Eth101/1',
      'Gi1/0',
      'Te1/0',
      'Te1/1',
      'Gi2/0',
      'Te1/3/0',
    );
    const name = fc.tuple(prefix, fc.integer({ min: 0, max: 64 })).map((parts) => parts.join('/'));
    const property = fc.property(
      fc.uniqueArray(name, { maxLength: 200, size: 'max' }),
      fc.constantFrom(COMPACT_LIMITS, FULL_LIMITS),
      (names, limits) => {
        const rows = buildFrontPanel(names).flatMap(({ groups }) => wrapPortGroups(groups, limits));
        assertRows({ rows, names, limits });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 50 });
  }

  it('includes every port exactly once', () => {
    assertForRandomPanels(({ rows, names }) => {
      const drawnNames = rows
        .flat()
        .flatMap(({ columns }) => columns.flat().flatMap((port) => port?.name ?? []));
      expect(drawnNames.sort()).toEqual([...names].sort());
    });
  });

  it('keeps every row within rowColumnCount', () => {
    assertForRandomPanels(({ rows, limits }) => {
      expect(Math.max(...rows.map(countColumns))).toBeLessThanOrEqual(limits.rowColumnCount);
    });
  });
});
