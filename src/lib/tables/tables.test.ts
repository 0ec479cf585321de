import fc from 'fast-check';
import { getNetworkPrefix, isAddressInPrefix } from '../model/ipAddress';
import { createRowSearch } from '../search/createRowSearch';
import { createRouteLookup } from './createRouteLookup';
import { macTable } from './macTable';
import { formatRemotePort, getDeviceKind, neighbourTable } from './neighbourTable';
import { getChannelHealth } from './portChannelTable';
import { routeTable } from './routeTable';
import { getTopologyChangeAge, listBlockedPortNames, stpTable } from './stpTable';

const buildRoutes = (prefixes) => prefixes.map((prefix) => ({ prefix }));
const listPrefixes = (routes) => routes.map(({ prefix }) => prefix);
const findPrefixes = (prefixes, address) => listPrefixes(createRouteLookup(buildRoutes(prefixes))(address));
const searchTable = (table, rows, searchText) =>
  createRowSearch(rows, table.getSearchFields, table.isInVlan)(searchText);

describe('macTable', () => {
  const entries = [
    { vlanId: 2, interfaceName: 'Ethernet1/2', macAddress: '0000.5e00.5309' },
    { vlanId: 2, interfaceName: 'Ethernet1/2', macAddress: '0000.5e00.530a' },
    { vlanId: 2, interfaceName: 'Ethernet1/10', macAddress: '0000.5e00.5301' },
    { vlanId: 10, interfaceName: 'Ethernet1/1', macAddress: '0000.5e00.5301' },
    { vlanId: 100, interfaceName: 'Ethernet1/1', macAddress: '0000.5e00.5301' },
    { vlanId: null, interfaceName: null, macAddress: '0000.5e00.5300' },
  ];

  it('sorts by VLAN, then port, then address', () => {
    expect(macTable.sortRows([...entries].reverse())).toEqual(entries);
  });

  it('selects exactly one VLAN', () => {
    expect(searchTable(macTable, entries, 'vlan10')).toEqual([entries[3]]);
  });
});

describe('routeTable', () => {
  it.each([
    [['0.0.0.0/0', '10.2.0.0/16', '10.2.0.0/24', '10.10.0.0/16', '192.0.2.0/24']],
    [['::/0', '2001:db8::/32', '2001:db8::1/128', '2001:db8:a::/48', '2001:DB8:10::/48', 'ff00::/8']],
  ])('sorts %j by address, then length', (prefixes) => {
    expect(listPrefixes(routeTable.sortRows(buildRoutes(prefixes).reverse()))).toEqual(prefixes);
  });
});

describe('createRouteLookup', () => {
  it('lists the longest prefix first and the default route last', () => {
    const prefixes = ['10.1.0.0/16', '0.0.0.0/0', '10.1.2.128/25', '10.1.2.0/25'];
    expect(findPrefixes(prefixes, '10.1.2.127')).toEqual(['10.1.2.0/25', '10.1.0.0/16', '0.0.0.0/0']);
  });

  it('finds nothing without a covering prefix', () => {
    expect(findPrefixes(['10.1.0.0/16'], '10.2.0.1')).toEqual([]);
  });

  it.each([
    ['2001:0DB8:0:0:0:0:0:0/64', '2001:db8::5'],
    ['::ffff:192.0.2.0/120', '::ffff:c000:205'],
  ])('accepts the spelling %s', (prefix, address) => {
    expect(findPrefixes([prefix], address)).toEqual([prefix]);
  });

  it.each([
    { family: 'IPv4', addresses: fc.ipV4(), maxLength: 32 },
    { family: 'IPv6', addresses: fc.ipV6().filter((address) => !address.includes('.')), maxLength: 128 },
  ])('agrees with ipaddr.js on $family prefixes', ({ addresses, maxLength }) => {
    const networks = fc.array(fc.tuple(addresses, fc.nat(maxLength)), { minLength: 1 });
    const property = fc.property(networks, (pairs) => {
      const prefixes = pairs.map((pair) => getNetworkPrefix(pair.join('/')));
      const [[address]] = pairs;
      const expectedPrefixes = prefixes.filter((prefix) => isAddressInPrefix(address, prefix));
      expect(findPrefixes(prefixes, address).sort()).toEqual(expectedPrefixes.sort());
    });
    fc.assert(property, { seed: 4, numRuns: 60 });
  });
});

describe('stpTable', () => {
  const instances = [
    { name: 'VLAN0010', vlanId: 10, ports: [{ interfaceName: 'Ethernet1/10', state: 'blocking' }] },
    {
      name: 'VLAN0100',
      vlanId: 100,
      ports: [
        { interfaceName: 'Ethernet1/1', state: 'forwarding' },
        { interfaceName: 'Ethernet1/2', state: 'broken' },
        { interfaceName: 'Ethernet1/10', state: 'blocking' },
      ],
    },
  ];

  it('lists each blocking or inconsistent port once', () => {
    expect(listBlockedPortNames(instances)).toEqual(['Ethernet1/2', 'Ethernet1/10']);
  });

  it('selects the instances of exactly one port', () => {
    expect(searchTable(stpTable, instances, 'Ethernet1/1')).toEqual([instances[1]]);
  });

  it('reports no change age for an instance without a topology change', () => {
    expect(getTopologyChangeAge({ topologyChangeCount: 0, secondsSinceTopologyChange: 40 })).toBeNull();
  });
});

describe('neighbourTable', () => {
  it('matches an interface name against the local port only', () => {
    const neighbours = [
      { localInterfaceName: 'Ethernet1/2', remoteInterfaceName: 'Ethernet1/1', capabilities: [] },
    ];
    expect(searchTable(neighbourTable, neighbours, 'Eth1/1')).toEqual([]);
  });

  it('treats a phone that bridges as a phone', () => {
    expect(getDeviceKind({ capabilities: ['switch', 'phone'] })).toBe('phone');
  });

  it.each([
    ['GigabitEthernet1/0/1', 'Gi1/0/1'],
    ['Port 1', 'Port 1'],
    ['eth0', 'eth0'],
  ])('shows the remote port %s as %s', (remoteInterfaceName, expectedText) => {
    expect(formatRemotePort({ remoteInterfaceName })).toBe(expectedText);
  });
});

describe('getChannelHealth', () => {
  it.each([
    [true, 'standby', 'up'],
    [true, 'suspended', 'degraded'],
    [false, 'down', 'down'],
    [null, 'unknown', 'unknown'],
  ])('with isUp %s and a %s member is %s', (isUp, state, expectedHealth) => {
    expect(getChannelHealth({ isUp, members: [{ state }] })).toBe(expectedHealth);
  });
});
