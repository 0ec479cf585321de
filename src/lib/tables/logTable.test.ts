import { abbreviateInterfaceName } from '../model/interfaceName';
import { createRowSearch } from '../search/createRowSearch';
import {
  filterBySearchedPorts,
  formatLogLine,
  getLogSearchFields,
  getSeverityGroup,
  listMentionedInterfaces,
} from './logTable';

const interfaceNames = new Map(
  ['Ethernet1/1', 'Ethernet1/10', 'Ethernet1/1.20', 'loopback2', 'Vlan10'].map((name) => [
    abbreviateInterfaceName(name),
    name,
  ]),
);

function buildEntry(message, severity = 5) {
  return { timestamp: '2027 Jan 8 07:30:00', severity, facility: 'ETHPORT', mnemonic: 'EVENT', message };
}

function searchMessages(messages, searchText) {
  const entries = filterBySearchedPorts(
    messages.map((message) => buildEntry(message)),
    searchText,
    interfaceNames,
  );
  return createRowSearch(entries, getLogSearchFields)(searchText).map(({ message }) => message);
}

describe('searching the log', () => {
  const portMessages = ['Ethernet1/1 is down', 'Link down on Eth1/1.'];
  const otherMessages = ['Ethernet1/10 is down', 'Ethernet1/1.20 is down', 'Eth1/1/2 is down'];

  it.each(['Ethernet1/1', 'eth1/1', ' E 1/1 ', 'down eth1/1'])(
    'matches only that port for %j',
    (searchText) => {
      expect(searchMessages([...portMessages, ...otherMessages], searchText)).toEqual(portMessages);
    },
  );

  it('finds a VLAN that a message names with a space', () => {
    expect(searchMessages(['Host in vlan 10 is flapping'], 'vlan 10')).toHaveLength(1);
  });

  it('finds a pasted message code', () => {
    expect(searchMessages(['Link down'], '%ETHPORT-5-EVENT')).toHaveLength(1);
  });
});

it('links only the interfaces that the switch has', () => {
  const entry = buildEntry('L2 mismatch on Eth1/1 with peer GigabitEthernet1/0/1');
  expect(listMentionedInterfaces(entry, interfaceNames)).toEqual(['Ethernet1/1']);
});

it.each([
  [0, 'errors'],
  [3, 'errors'],
  [4, 'warnings'],
  [5, 'information'],
  [null, 'information'],
])('puts severity %s in the group %s', (severity, expectedGroup) => {
  expect(getSeverityGroup(buildEntry('', severity))).toBe(expectedGroup);
});

it('keeps severity 0 in a copied line', () => {
  expect(formatLogLine(buildEntry('Halted', 0))).toBe('2027 Jan 8 07:30:00 %ETHPORT-0-EVENT: Halted');
});
