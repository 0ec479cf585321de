/** One small value per resource, shaped as the driver's parsers receive it. */
export const iosxeReplySamples = {
  deviceHardware: {
    'device-inventory': [
      { 'hw-type': 'hw-type-emmc', 'part-number': 'STACK', 'dev-name': 'Stack' },
      {
        'hw-type': 'hw-type-chassis',
        'part-number': 'C9200-24P  ',
        'serial-number': 'TST001',
        'dev-name': 'Switch 1',
      },
    ],
    'device-alarm': [{ 'alarm-category': 'alarm-severity-major', 'alarm-description': 'Fan tray missing' }],
    'device-system-data': {
      'current-time': '2026-03-01T10:00:00+02:00',
      'boot-time': '2026-03-01T07:00:00+00:00',
      'software-version': 'Cisco IOS Software [IOSXE], Version 26.01.1, RELEASE SOFTWARE\nCompiled',
    },
  },
  interface: {
    name: 'GigabitEthernet1/0/1',
    'admin-status': 'if-state-up',
    'oper-status': 'if-oper-state-ready',
    'last-change': '2026-03-01T07:59:00+00:00',
    speed: '1000000000',
    vrf: '',
    ipv4: '192.0.2.1',
    'ipv4-subnet-mask': '255.255.255.0',
    'ipv6-addrs': ['2001:DB8::1', 'fe80::1'],
    statistics: { 'in-octets': '18446744073709551615', 'out-octets': 7, 'in-errors': 3, 'tx-kbps': '12' },
    'ether-state': { 'negotiated-duplex-mode': 'half-duplex', 'negotiated-port-speed': 'speed-100mb' },
  },
  interfaceConfig: {
    GigabitEthernet: [
      {
        name: '1/0/1',
        'switchport-conf': { switchport: false },
        ip: { address: { secondary: [{ address: '198.51.100.1', mask: '255.255.255.128' }] } },
        ipv6: { address: { 'prefix-list': [{ prefix: '2001:DB8::1/64' }] } },
      },
      {
        name: '1/0/2',
        'Cisco-IOS-XE-ethernet:channel-group': { number: 1, mode: 'active' },
        switchport: { 'Cisco-IOS-XE-switch:trunk': { allowed: { vlan: { vlans: '10-12', add: 20 } } } },
      },
    ],
    'Port-channel-subinterface': { 'Port-channel': [{ name: '1.10' }] },
  },
  switchportState: {
    'if-name': 'GigabitEthernet1/0/2',
    enabled: [null],
    'admin-mode': 'admin-dyn-auto',
    'port-details': { 'oper-mode': 'oper-trunk', 'trunk-vlan': [{ 'start-id': 10, 'end-id': 12 }] },
  },
  sensors: [
    {
      name: 'Temp:  Inlet',
      location: 'R0',
      state: 'Normal',
      'current-reading': 60,
      'sensor-units': 'celsius',
      'high-normal-threshold': 50,
      'high-critical-threshold': 100,
      'hi-major-thrsld': 70,
    },
    { name: 'HotSwap: Power', location: 'R0', state: 'Normal', 'sensor-units': 'watts' },
    { name: 'Power Supply B', location: 'Switch 2', state: 'NotExist', 'sensor-units': 'watts' },
    { name: 'Vin', location: 'P1', state: 'Normal', 'current-reading': 0, 'sensor-units': 'volts-ac' },
  ],
  component: {
    cname: 'PowerSupplyModule0',
    state: { type: 'comp-power-supply', status: 'status-active', 'part-no': '' },
  },
  cpu: { 'five-seconds': 40, 'one-minute': 4 },
  memoryPool: { name: 'Processor', 'total-memory': '1000', 'used-memory': '250' },
  processes: [
    { pid: 1, name: 'Chunk Manager', 'five-seconds': '0.0' },
    { pid: 90, name: 'ARP Input', 'five-seconds': '12.5' },
  ],
  vlan: { id: 10, name: 'USERS', status: 'active', ports: [{ interface: 'Gi1/0/2' }] },
  macTable: {
    'table-type': 'mat-vlan',
    'vlan-id-number': 10,
    'matm-mac-entry': [{ mac: '00:00:5E:00:53:A7', port: 'Gi1/0/2', 'mat-addr-type': 'dynamic' }],
  },
  arpVrf: {
    vrf: 'Default',
    'arp-oper': [
      {
        address: '192.0.2.7',
        hardware: '00:00:5e:00:53:07',
        interface: 'Vlan10',
        mode: 'ios-arp-mode-dynamic',
        time: '2026-03-01T07:58:00+00:00',
      },
      { address: '192.0.2.8', hardware: '00:00:00:00:00:00', mode: 'ios-arp-mode-incomplete' },
    ],
  },
  ipv6Neighbour: { 'vrf-name': '', 'if-name': 'Vl10', ip: '2001:DB8::7', 'mac-address': '00:00:5e:00:53:07' },
  vrf: { 'vrf-name': 'BLUE', interface: ['Vlan10'] },
  vrfConfig: { definition: [{ name: 'BLUE', rd: '64500:1' }] },
  route: {
    'destination-prefix': '198.51.100.0/24',
    'source-protocol': 'ietf-ospf:ospfv2',
    'next-hop': {
      'cisco-xe-ietf-routing-ext:next-hop-list': [
        { 'next-hop-address': '192.0.2.2' },
        { 'next-hop-address': '192.0.2.3' },
      ],
    },
  },
  fibEntry: {
    'ip-addr': '198.51.100.0/24',
    'fib-nexthop-entries': [{ 'nh-addr': '192.0.2.2/32', ifname: 'Vlan10' }],
  },
  spanningTree: {
    'stp-detail': [
      {
        instance: 'MST0',
        'bridge-address': '00:00:5e:00:53:02',
        'designated-root-address': '00:00:5e:00:53:01',
        'root-port': 9,
        interfaces: { interface: [{ name: 'Port-channel1', 'port-num': 9, role: 'stp-root' }] },
      },
    ],
  },
  cdpNeighbour: {
    'device-name': 'leaf-1(TST002)',
    'local-intf-name': 'GigabitEthernet1/0/2',
    capability: 'Router Switch IGMP ',
    'ip-address': '192.0.2.11',
  },
  lldpInterface: {
    'if-name': 'GigabitEthernet1/0/2',
    'lldp-neighbor-details': [{ 'system-name': 'leaf-1', 'mgmt-addrs': [{ 'mgmt-addr': '192.0.2.11' }] }],
  },
  lldpEntry: { 'device-id': 'leaf-1', 'local-interface': 'Gi1/0/2', capabilities: { bridge: [null] } },
  lacp: {
    'lag-info': [{ 'channel-group': 1, 'port-channel-up': true, 'total-no-of-links-bundled': 1 }],
    'lacp-port-channel': [
      { 'channel-group': 1, 'lacp-member-state': [{ 'if-name': 'GigabitEthernet1/0/2' }] },
    ],
  },
  poe: {
    'poe-port': [
      { 'intf-name': 'Gi1/0/2', 'oper-state': 'pd-power-deny', 'power-used': '0.0', 'pd-class': 'poe-ieee3' },
    ],
  },
  transceiver: {
    name: 'TenGigabitEthernet1/1/1',
    'input-power': { instant: '-12.5' },
    'output-power': { instant: '0.0' },
    'ip-thold': { 'low-alarm': '-13.9', 'low-warn': '-9.9', 'high-warn': '0.0', 'high-alarm': '2.0' },
    'op-thold': { 'low-alarm': '0.0', 'low-warn': '0.0', 'high-warn': '0.0', 'high-alarm': '0.0' },
  },
  stackNode: { 'chassis-number': 2, role: 'role-member', 'node-state': 'state-version-mismatch' },
  syslog: {
    clogHistory: { clogHistTableMaxLength: 1 },
    clogHistoryTable: {
      clogHistoryEntry: [
        {
          clogHistIndex: 5,
          clogHistSeverity: 'notice',
          clogHistMsgText: 'logged command:snmp-server community Zq7x',
          clogHistTimestamp: 6000,
        },
      ],
    },
  },
  fileSystem: {
    fru: 'fru-rp',
    slot: 0,
    bay: 0,
    chassis: -1,
    partitions: [{ name: 'flash-2:' }, { name: 'bootflash:', 'total-size': '10', 'used-size': '4' }],
  },
  flashFile: {
    'full-path': '/flash1/user/a.bin',
    size: '9',
    type: 'file',
    'modified-time': '2026-03-01T07:00:00+00:00',
  },
  installLocation: {
    'install-version-info': [
      {
        version: '17.15.01.0.1',
        current: 'install-version-state-provisioned-uncommitted',
        'install-package-state-info': [
          { 'pkg-name': 'rpbase.pkg' },
          { 'pkg-name': 'image.bin' },
          { 'pkg-name': 'fix.smu.bin' },
        ],
      },
    ],
  },
  bootConfig: {
    bootfile: {
      'filename-list-ordered-by-user': [{ filename: 'bootflash:/a.bin' }, { filename: 'bootflash:b.bin' }],
    },
  },
  entity: { 'rommon-entry': [{ 'var-name': 'BOOT', 'var-value': 'flash:a.bin,12;flash:b.bin;' }] },
  datastore: { name: 'running', locks: { 'partial-lock': [{ 'lock-id': 1 }] } },
  rpcOutput: { result: 'RPC request successful' },
};
