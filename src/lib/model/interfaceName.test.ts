import { abbreviateInterfaceName, expandInterfaceName, getInterfaceKind } from './interfaceName';

it.each([
  ['eth1/1', 'nxos', 'Ethernet1/1'],
  ['Po43', 'nxos', 'port-channel43'],
  ['Po43', 'iosxe', 'Port-channel43'],
  ['gi 1/0/1', 'iosxe', 'GigabitEthernet1/0/1'],
  ['Tw1/0/1', 'iosxe', 'TwoGigabitEthernet1/0/1'],
  ['Twe1/1/1', 'iosxe', 'TwentyFiveGigE1/1/1'],
  ['vPC Peer-Link', 'nxos', 'vPC Peer-Link'],
])('expands %s on %s to %s', (name, platform, expectedName) => {
  expect(expandInterfaceName(name, platform)).toBe(expectedName);
});

it('abbreviates a breakout port', () => {
  expect(abbreviateInterfaceName('Ethernet1/49/2')).toBe('Eth1/49/2');
});

it.each([
  ['mgmt0', 'management'],
  ['GigabitEthernet0/0', 'management'],
  ['Ethernet1/1.100', 'subinterface'],
  ['Vlan10', 'svi'],
  ['Ethernet101/1/1', 'physical'],
])('classifies %s as %s', (name, expectedKind) => {
  expect(getInterfaceKind(name)).toBe(expectedKind);
});
