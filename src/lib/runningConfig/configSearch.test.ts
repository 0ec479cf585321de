import fc from 'fast-check';
import { parseConfigLines, searchConfigLines } from './configLines';
import { createSearchPattern } from './createSearchPattern';

describe('createSearchPattern', () => {
  it.each([
    ['ETH 1/1', 'interface Ethernet1/1', 'Ethernet1/1'],
    ['gi1/0/1', 'GigabitEthernet 1/0/1', 'GigabitEthernet 1/0/1'],
    ['int po10', 'interface port-channel10', 'interface port-channel10'],
    ['  sw   acc vlan 20 ', 'switchport access vlan 20', 'switchport access vlan 20'],
    ['2001:DB8:0::1', 'ipv6 address 2001:db8::1/64', '2001:db8::1'],
    ['00:00:5E:00:53:01', 'mac-address 0000.5e00.5301', '0000.5e00.5301'],
    ['10.3(5', 'version 10.3(5)', '10.3(5'],
  ])('finds %j in %j', (searchText, line, expectedMatch) => {
    expect(createSearchPattern(searchText).exec(line)?.[1]).toBe(expectedMatch);
  });

  it.each([
    ['eth1/1', 'interface Ethernet1/10'],
    ['gi1/1/1', 'TenGigabitEthernet 1/1/1'],
    ['vlan 20', 'vlan 200'],
    ['192.0.2.1', 'ntp server 192.0.2.11'],
    ['n.p', 'ntp server 192.0.2.11'],
  ])('does not find %j in %j', (searchText, line) => {
    expect(line).not.toMatch(createSearchPattern(searchText));
  });

  it('returns null for blank text', () => {
    expect(createSearchPattern('  ')).toBeNull();
  });

  it('finds any line by its own text', () => {
    const lines = fc.string().filter((line) => line.trim() !== '');
    fc.assert(
      fc.property(lines, (line) => expect(line).toMatch(createSearchPattern(line))),
      { seed: 1 },
    );
  });
});

describe('searchConfigLines', () => {
  const lines = parseConfigLines(
    [
      'router bgp 65000',
      '  router-id 192.0.2.1',
      '',
      '  vrf RED',
      '    timers 3 9',
      '    neighbor 192.0.2.2',
      '  vrf BLUE',
      '    neighbor 192.0.2.3',
      'line vty',
    ].join('\r\n'),
  );

  function listLineNumbers(searchText) {
    return searchConfigLines(lines, createSearchPattern(searchText)).listedLines.map(
      ({ lineNumber }) => lineNumber,
    );
  }

  it('lists the parents of a match without its siblings', () => {
    expect(listLineNumbers('192.0.2.2')).toEqual([1, 4, 6]);
  });

  it('lists a shared parent once', () => {
    expect(listLineNumbers('neighbor')).toEqual([1, 4, 6, 7, 8]);
  });

  it('lists the section below a match across a blank line', () => {
    expect(listLineNumbers('bgp')).toEqual([1, 2, 4, 5, 6, 7, 8]);
  });

  it('counts a match inside a matching section', () => {
    expect(searchConfigLines(lines, createSearchPattern('router')).matchCount).toBe(2);
  });
});
