import { createNxosFixture } from '../../../test/fakes/createNxosFixture';

let leaf;

beforeEach(() => {
  leaf = createNxosFixture();
});

function applyEdit(...commands) {
  leaf.device.applyOperatorEdit(commands);
}

function readInterface(name) {
  return leaf.readRows(`show interface ${name}`, 'interface')[0];
}

function readPrefixes(vrfName = 'default') {
  return leaf
    .readRows(`show ip route vrf ${vrfName}`, 'vrf', 'addrf', 'prefix')
    .map(({ ipprefix }) => ipprefix);
}

describe('a shutdown', () => {
  beforeEach(() => applyEdit('interface Ethernet1/48', 'shutdown'));

  it('takes down the port-channel that has no other member', () => {
    expect(readInterface('port-channel10').state_rsn_desc).toBe('No operational members');
  });

  it('takes down the vPC', () => {
    expect(leaf.readRows('show vpc', 'vpc')).toMatchObject([{ 'vpc-id': 10, 'vpc-port-state': '0' }]);
  });

  it('removes the learned MAC addresses', () => {
    expect(leaf.readRows('show mac address-table interface Po10', 'mac_address')).toEqual([]);
  });

  it('removes the neighbour', () => {
    const neighbours = leaf.readRows('show cdp neighbors detail', 'cdp_neighbor_detail_info');
    expect(neighbours.map(({ sysname }) => sysname)).toEqual(['dc1-leaf-02', 'dc1-leaf-02', 'dc1-edge-01']);
  });

  it('is logged', () => {
    expect(leaf.readText('show logging last 5')).toContain('IF_DOWN_ADMIN_DOWN: Interface Ethernet1/48');
  });
});

it('recovers an err-disabled port after a bounce', () => {
  expect(readInterface('Ethernet1/9').state_rsn_desc).toBe('BPDUGuard errDisable');
  applyEdit('interface Ethernet1/9', 'shutdown', 'no shutdown');
  expect(readInterface('Ethernet1/9').state).toBe('up');
});

it('learns a host in the new VLAN of its port', () => {
  applyEdit('interface Ethernet1/11', 'switchport access vlan 20');
  expect(leaf.readRows('show mac address-table interface Ethernet1/11', 'mac_address')).toMatchObject([
    { disp_vlan: '20' },
  ]);
});

it('makes the access ports of a deleted VLAN inactive', () => {
  applyEdit('no vlan 10');
  expect(readInterface('Ethernet1/11').state_rsn_desc).toBe('Inactive');
});

it('withdraws the connected route of a deleted VLAN', () => {
  expect(readPrefixes()).toContain('192.0.2.64/26');
  applyEdit('no vlan 10');
  expect(readPrefixes()).not.toContain('192.0.2.64/26');
});

it('installs only the static route whose next hop is reachable', () => {
  applyEdit('vrf context LAB', 'ip route 192.0.2.0/24 203.0.113.9', 'ip route 198.51.100.0/24 203.0.113.200');
  expect(readPrefixes('LAB')).toEqual(['192.0.2.0/24', '203.0.113.0/26', '203.0.113.1/32']);
});

it('erases the addresses of an interface that changes VRF', () => {
  applyEdit('interface Vlan10', 'vrf member LAB');
  expect(leaf.readText('show running-config interface Vlan10')).toMatch(/no shutdown\n {2}vrf member LAB\n$/);
});

it('copies a trunk edit from a port-channel to its members', () => {
  applyEdit('interface port-channel1', 'switchport trunk allowed vlan remove 20');
  expect(leaf.readRows('show interface Eth1/49 switchport', 'interface')).toMatchObject([
    { trunk_vlans: '1-19,21-4094' },
  ]);
});

it('creates a port-channel with its first member', () => {
  applyEdit('interface Ethernet1/11-12', 'channel-group 20 mode active');
  expect(readInterface('port-channel20')).toMatchObject({ state: 'up', eth_members: 'Eth1/11, Eth1/12' });
});

it('changes the bridge priority of one VLAN', () => {
  applyEdit('spanning-tree vlan 10 priority 8192');
  const priorities = leaf.readRows('show spanning-tree detail', 'tree').map((tree) => tree.bridge_priority);
  expect(priorities.slice(0, 3)).toEqual([4097, 8202, 4116]);
});

it('filters the ARP table by address', () => {
  expect(leaf.readRows('show ip arp 198.51.100.87 vrf all', 'vrf', 'adj')).toMatchObject([
    { 'intf-out': 'Vlan110' },
  ]);
});

it('clears the counters of an interface', () => {
  leaf.sendJsonRpc('clear counters interface Ethernet1/7');
  expect(readInterface('Ethernet1/7').eth_crc).toBe('0');
});

it('omits a deleted file from the directory', () => {
  expect(leaf.readText('dir bootflash:')).toContain('before-upgrade.cfg');
  leaf.sendJsonRpc('delete bootflash:before-upgrade.cfg no-prompt');
  expect(leaf.readText('dir bootflash:')).not.toContain('before-upgrade.cfg');
});

it.each([
  ['a reserved VLAN', ['vlan 3968'], 'reserved value'],
  ['the deletion of VLAN 1', ['no vlan 1'], 'cannot be deleted'],
  [
    'a switchport edit on a channel member',
    ['interface Eth1/48', 'switchport mode access'],
    'already in a port-channel',
  ],
  ['an incompatible channel member', ['interface Eth1/11', 'channel-group 10 mode active'], 'not compatible'],
  ['an address on a switchport', ['interface Eth1/11', 'ip address 203.0.113.65/30'], 'Invalid command'],
  ['an overlapping subnet', ['interface loopback1', 'ip address 192.0.2.70/32'], 'overlaps'],
  ['a missing boot image', ['boot nxos bootflash:missing.bin'], 'image not found'],
])('refuses %s', (_, commands, expectedMessage) => {
  expect(() => applyEdit(...commands)).toThrow(expectedMessage);
});
