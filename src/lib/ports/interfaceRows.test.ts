import { buildInterface } from '../../../test/modelBuilders';
import { buildAccessPort, buildPolledOverview, buildTrunkPort } from '../../../test/portBuilders';
import { createRowSearch } from '../search/createRowSearch';
import {
  buildInterfaceRows,
  filterInterfaceRows,
  getInterfaceSearchFields,
  isInterfaceInVlan,
  sortInterfaceRows,
} from './interfaceRows';

/** Each port's counters rise from zero to the given values. */
function buildRows(ports, switchports) {
  const firstPoll = ports.map(({ name }) => buildInterface({ name }));
  return buildInterfaceRows(buildPolledOverview(firstPoll, ports.map(buildInterface)), switchports);
}

const listNames = (rows) => rows.map(({ name }) => name);

describe('buildInterfaceRows', () => {
  it('lists ports in natural order before logical interfaces', () => {
    const rows = buildRows([
      { name: 'Port-channel1', kind: 'portChannel' },
      { name: 'TenGigabitEthernet1/1/10' },
      { name: 'TenGigabitEthernet1/1/2' },
    ]);
    expect(listNames(rows)).toEqual(['TenGigabitEthernet1/1/2', 'TenGigabitEthernet1/1/10', 'Port-channel1']);
  });

  it('gives a down port an equal row after a poll', () => {
    const poll = [buildInterface({ status: 'down' })];
    expect(buildInterfaceRows(buildPolledOverview(poll, poll))).toEqual(
      buildInterfaceRows(buildPolledOverview(poll)),
    );
  });
});

describe('filterInterfaceRows', () => {
  const rows = buildRows([
    { name: 'Ethernet1/1' },
    { name: 'Ethernet1/2', counters: { inErrors: 3n } },
    { name: 'Ethernet1/3', duplex: 'half' },
    { name: 'Ethernet1/4', status: 'errDisabled' },
    { name: 'Ethernet1/5', status: 'down', statusReason: 'Suspended by vPC' },
    { name: 'Ethernet1/6', status: 'down', statusReason: 'Not connected', duplex: 'half' },
    { name: 'Ethernet1/7', status: 'disabled' },
  ]);

  it.each([
    ['problems', [2, 3, 4, 5]],
    ['up', [1, 2, 3]],
    ['down', [4, 5, 6]],
    ['disabled', [7]],
  ])('selects %s', (filter, expectedPortNumbers) => {
    expect(listNames(filterInterfaceRows(rows, filter))).toEqual(
      expectedPortNumbers.map((number) => `Ethernet1/${number}`),
    );
  });
});

describe('sortInterfaceRows', () => {
  const rows = buildRows([
    { name: 'Ethernet1/1', status: 'down' },
    { name: 'Ethernet1/2', counters: { inOctets: 900n, inBroadcasts: 5n } },
    { name: 'Ethernet1/3', counters: { inOctets: 500n, outOctets: 500n } },
    { name: 'Ethernet1/4', counters: { outErrors: 1n } },
  ]);

  it.each([
    ['traffic', [3, 2, 4, 1]],
    ['broadcasts', [2, 3, 4, 1]],
    ['errors', [4, 1, 2, 3]],
  ])('sorts by %s', (sortOrder, expectedPortNumbers) => {
    expect(listNames(sortInterfaceRows(rows, sortOrder))).toEqual(
      expectedPortNumbers.map((number) => `Ethernet1/${number}`),
    );
  });

  it('puts new errors above a higher old total', () => {
    const oldErrors = buildInterface({ name: 'Ethernet1/1', counters: { inErrors: 9000n } });
    const overview = buildPolledOverview(
      [oldErrors, buildInterface({ name: 'Ethernet1/2' })],
      [oldErrors, buildInterface({ name: 'Ethernet1/2', counters: { inErrors: 1n } })],
    );
    expect(sortInterfaceRows(buildInterfaceRows(overview), 'errors')[0].name).toBe('Ethernet1/2');
  });
});

describe('searching interfaces', () => {
  const rows = buildRows(
    [
      { name: 'Ethernet1/3', description: 'Backup server' },
      { name: 'Ethernet1/4' },
      { name: 'Ethernet1/5', description: 'uplink' },
      { name: 'Ethernet1/20' },
      { name: 'Vlan20', kind: 'svi' },
    ],
    [
      buildAccessPort('Ethernet1/3', 20),
      buildAccessPort('Ethernet1/4', 200),
      buildTrunkPort('Ethernet1/5', '10-30'),
      buildAccessPort('Ethernet1/20', 1),
    ],
  );
  const searchRows = createRowSearch(rows, getInterfaceSearchFields, isInterfaceInVlan);

  it.each([
    ['eth1/4', ['Ethernet1/4']],
    ['BACKUP', ['Ethernet1/3']],
    ['200', ['Ethernet1/4']],
    ['VLAN 20', ['Ethernet1/3', 'Ethernet1/5', 'Vlan20']],
    ['uplink vlan20', ['Ethernet1/5']],
  ])('finds %s', (searchText, expectedNames) => {
    expect(listNames(searchRows(searchText))).toEqual(expectedNames);
  });
});
