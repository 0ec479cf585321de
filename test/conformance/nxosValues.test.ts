import { parseCapture } from './nxosCaptures';

const DAY = 86_400;

it.each([
  ['show_version/arcswitch-10.x.json', { uptimeSeconds: 2 * DAY + 23 * 3600 + 30 * 60 + 35 }],
  [
    'show_version/greenpau-hardware_3.json',
    { osVersion: '7.0(3)I4(1)', lastReloadReason: 'Reset due to upgrade' },
  ],
  ['show_system_resources/arcswitch-10.x.json', { cpuPercent: 16.71, memoryUsedBytes: 10_748_420 * 1024 }],
  [
    'show_system_resources/greenpau-four_cpus.json',
    { cpuPercent: 8.63, memoryTotalBytes: 16_401_224 * 1024 },
  ],
  ['show_system_resources/nxray-9.3.16.json', { cpuPercent: 10.34, memoryUsedBytes: 6_648_816 * 1024 }],
  [
    'show_environment/greenpau-hardware.json',
    { powerSupplies: [{ status: 'ok', outputWatts: 102, capacityWatts: 650 }, {}] },
  ],
  [
    'show_environment/greenpau-n9kv.json',
    { powerSupplies: [{ status: 'absent', model: null }, {}], temperatureSensors: [] },
  ],
  [
    'show_environment/nxray-9.3.16.json',
    { powerSupplies: [{ model: 'NXA-PAC-650W-PE', outputWatts: 24 }, {}] },
  ],
  [
    'show_spanning-tree_detail/nxray-9.3.16.json',
    {
      mode: 'rapidPvst',
      instances: [
        { name: 'VLAN0001', isRoot: true, rootPriority: 32769, secondsSinceTopologyChange: 14683 },
        {},
      ],
    },
  ],
  [
    'show_vpc/netops-secondary.json',
    {
      domainId: 128,
      role: 'secondary',
      vpcs: [{ id: 128, interfaceName: 'port-channel128', isUp: true, isConsistent: true }],
    },
  ],
  ['show_vpc/pschou-many_vpcs.json', { domainId: 100, peerLinkName: 'port-channel100', isConsistent: true }],
  [
    'show_vpc/suzieq-leaf.json',
    { role: 'primary', isPeerUp: true, isKeepaliveUp: true, vpcs: [{ id: 3, isUp: true }, {}] },
  ],
  [
    'show_boot/pynxos-single_image.txt',
    { nextReload: { systemImage: 'nxos.7.0.3.I2.1.bin', kickstartImage: null } },
  ],
])('reads %s', (capturePath, expectedResult) => {
  expect(parseCapture(capturePath)).toMatchObject(expectedResult);
});

it.each([
  [
    'show_interface/greenpau-hardware_2.json',
    { name: 'Ethernet1/1', speedMbps: 100_000, duplex: 'full', secondsSinceLastFlap: (26 * 7 + 6) * DAY },
  ],
  [
    'show_interface/greenpau-hardware_2.json',
    { name: 'Ethernet1/9', status: 'down', statusReason: 'No transceiver', speedMbps: null },
  ],
  ['show_interface/greenpau-n9kv.json', { name: 'mgmt0', kind: 'management', inBitsPerSecond: 1104 }],
  ['show_ip_arp/greenpau-iso_durations.json', { ipAddress: '7.57.253.1', ageSeconds: 18 * 60 + 21 }],
  ['show_ip_arp/greenpau-iso_durations.json', { interfaceName: 'Ethernet1/1.50', macAddress: null }],
  ['show_ip_arp_detail/nxray-vrf_all_9.3.16.json', { interfaceName: 'mgmt0', vrfName: 'management' }],
  ['show_ip_arp_detail/suzieq-vrf_all_leaf.json', { interfaceName: 'mgmt0', vrfName: null }],
  [
    'show_ip_interface/nxray-vrf_all_9.3.16.json',
    { isUp: false, ipv4Addresses: ['198.51.100.1/24', '198.51.100.2/24'] },
  ],
  [
    'show_ip_interface/suzieq-vrf_all_leaf.json',
    { interfaceName: 'loopback1', ipv4Addresses: ['10.0.0.201/32', '10.0.0.112/32'] },
  ],
  [
    'show_ip_route/greenpau-default_vrf.json',
    { prefix: '7.57.0.0/16', nextHops: [{ ipAddress: null, interfaceName: 'Null0' }] },
  ],
  [
    'show_ip_route/greenpau-default_vrf.json',
    { prefix: '7.57.253.0/30', protocol: 'connected', distance: 0 },
  ],
  [
    'show_ip_route/suzieq-vrf_all_evpn_leaf.json',
    { prefix: '10.0.0.11/32', nextHops: [{ ipAddress: '10.0.0.11', interfaceName: 'loopback0' }] },
  ],
  [
    'show_ip_route/suzieq-vrf_all_evpn_leaf.json',
    {
      prefix: '10.0.0.12/32',
      nextHops: [{ ipAddress: '10.0.0.21', interfaceName: 'Ethernet1/1' }, expect.anything()],
    },
  ],
  [
    'show_ip_route/suzieq-vrf_all_ospf.json',
    { prefix: '1.1.1.1/32', protocol: 'ospf', distance: 110, metric: 41 },
  ],
  [
    'show_lldp_neighbors_detail/arcswitch-10.x.json',
    { localInterfaceName: 'Ethernet1/33', managementAddress: null, capabilities: ['switch', 'router'] },
  ],
  [
    'show_lldp_neighbors_detail/omnisync-n3k_7.0.3.I4.json',
    {
      deviceName: 'db02.prod.global.example.org',
      managementAddress: '203.0.113.178',
      capabilities: ['host'],
    },
  ],
  [
    'show_cdp_neighbors_detail/omnisync-n3k_7.0.3.I2.json',
    { deviceName: 'nexus02.lab01', capabilities: ['router', 'switch'] },
  ],
  [
    'show_mac_address-table/greenpau-short_flags.json',
    { macAddress: '000c.2901.7c10', vlanId: 109, interfaceName: 'Ethernet1/48', type: 'dynamic' },
  ],
  ['show_mac_address-table/pschou-vxlan.json', { interfaceName: 'nve1(10.5.5.5)', type: 'static' }],
  ['show_mac_address-table/suzieq-evpn_leaf.json', { interfaceName: 'sup-eth1(R)', vlanId: null }],
  ['show_port-channel_summary/omnisync-n3k_7.0.3.I2.json', { id: 10, isUp: true, protocol: 'static' }],
  [
    'show_port-channel_summary/omnisync-n3k_7.0.3.I4.json',
    { protocol: 'lacp', members: [{ interfaceName: 'Ethernet1/1', state: 'bundled' }] },
  ],
  [
    'show_vlan_brief/omnisync-n3k_7.0.3.I2.json',
    { id: 1, interfaceNames: expect.arrayContaining(['port-channel18', 'Ethernet1/11']) },
  ],
  ['show_vrf_detail/suzieq-border.json', { name: 'evpn-vrf', isUp: true, routeDistinguisher: '10.0.0.31:3' }],
  [
    'show_checkpoint_summary/netops-user_one.txt',
    { name: 'netops-c6-2', createdBy: 'netops-admin', createdAt: Date.parse('2026-11-16T01:10:16Z') },
  ],
  [
    'show_ip_interface/greenpau-vrf_all_table_array.json',
    { vrfName: 'management', ipv4Addresses: ['10.1.1.1/24'] },
  ],
  [
    'show_ip_interface/omnisync-n3k_7.0.3.I2.json',
    { vrfName: 'management', ipv4Addresses: ['192.168.1.1/24'] },
  ],
  ['show_ip_interface/omnisync-n3k_7.0.3.I4.json', { interfaceName: 'Vlan2800', vrfName: 'mgmt-sw' }],
])('finds a row of %s: %j', (capturePath, expectedRow) => {
  expect(parseCapture(capturePath)).toContainEqual(expect.objectContaining(expectedRow));
});

it.each([
  ['show_checkpoint_summary/netops-user_empty.txt', []],
  ['show_port-channel_summary/netops-empty.txt', []],
  ['show_interface_transceiver/nxray-9.3.16.json', []],
  ['show_vpc/netops-no_domain.json', null],
  ['show_vpc_peer-keepalive/suzieq-leaf.json', '10.255.2.188'],
])('reads %s as %j', (capturePath, expectedResult) => {
  expect(parseCapture(capturePath)).toEqual(expectedResult);
});

describe('show logging', () => {
  const { entries } = parseCapture('show_logging/netops-last_200.txt');

  it('lists the newest of 200 lines first', () => {
    expect(entries).toHaveLength(200);
    expect(entries[0]).toMatchObject({
      timestamp: '2026 Nov  9 00:49:35',
      facility: 'VSHD',
      severity: 5,
      mnemonic: 'VSHD_SYSLOG_CONFIG_I',
    });
  });

  it('keeps a line without a mnemonic', () => {
    expect(entries).toContainEqual(
      expect.objectContaining({ severity: null, message: expect.stringMatching(/^poap: Rolling back/) }),
    );
  });
});
