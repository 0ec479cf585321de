import {
  createLink,
  createMacAddress,
  createRange,
  createSwitchNeighbour,
  createVlans,
  ROOT_BRIDGE,
  SECONDS_PER_DAY,
  SWITCH_IDENTITIES,
  type CabledInterface,
  type CabledSwitch,
} from './builders';

type LeafNumber = 1 | 2;

const UNCABLED_PORTS = { 1: [5, 13, 14, 24, 29, 30, 37, 43, 44], 2: [9, 10, 17, 18, 33, 34, 35] };
const SHUTDOWN_PORTS = { 1: [19, 20, 38, 39], 2: [36] };
const SERVER_TRUNK = { mode: 'trunk', allowedVlans: '10,20' } as const;
const OFFICE_TRUNK = { mode: 'trunk', allowedVlans: '1,10,20,99,110,120,130,200' } as const;

/** Ports of the first leaf whose server or load is not generated. */
const NAMED_SERVERS: Record<number, { name: string; vlanId: number; inMbps: number; outMbps: number }> = {
  3: { name: 'db-01', vlanId: 20, inMbps: 420, outMbps: 220 },
  4: { name: 'db-02', vlanId: 20, inMbps: 330, outMbps: 180 },
  6: { name: 'web-01', vlanId: 10, inMbps: 1100, outMbps: 300 },
  7: { name: 'backup-01', vlanId: 20, inMbps: 2400, outMbps: 310 },
  8: { name: 'web-02', vlanId: 10, inMbps: 950, outMbps: 250 },
  11: { name: 'web-03', vlanId: 10, inMbps: 780, outMbps: 190 },
  12: { name: 'web-04', vlanId: 10, inMbps: 810, outMbps: 210 },
  15: { name: 'web-05', vlanId: 10, inMbps: 640, outMbps: 160 },
};

function createServerEndpoint(vlanId: number, hostNumber: number) {
  const ipv4Address = `192.0.2.${(vlanId === 10 ? 64 : 128) + hostNumber}`;
  return { vlanId, ipAddresses: [ipv4Address, `2001:db8:${vlanId}::${hostNumber}`] };
}

function createServerLinkDetails(deviceName: string, portNumber: number) {
  return {
    receiveDbm: -2 - (portNumber % 9) / 4,
    neighbour: { deviceName, interfaceName: 'ens1f0', kind: 'host' as const, protocols: ['lldp' as const] },
  };
}

function createHypervisorPort(leafNumber: LeafNumber, portNumber: number): CabledInterface {
  const hypervisorNumber = (leafNumber - 1) * 2 + portNumber;
  const description = `esx-0${hypervisorNumber}`;
  return {
    name: `Ethernet1/${portNumber}`,
    description,
    switchport: SERVER_TRUNK,
    link: createLink(
      25_000,
      5400 / portNumber,
      2800 / portNumber,
      createServerLinkDetails(description, portNumber),
    ),
    endpoints: [
      createServerEndpoint(10, 40 + hypervisorNumber),
      createServerEndpoint(20, 110 + hypervisorNumber),
    ],
  };
}

function createServerPort(leafNumber: LeafNumber, portNumber: number): CabledInterface {
  const name = `Ethernet1/${portNumber}`;
  const isFirstLeaf = leafNumber === 1;
  const unusedPort = { name, switchport: { mode: 'access', vlanId: 1 } } as const;
  if (UNCABLED_PORTS[leafNumber].includes(portNumber)) return unusedPort;
  if (SHUTDOWN_PORTS[leafNumber].includes(portNumber)) return { ...unusedPort, isShutdown: true };
  if (portNumber <= 2) return createHypervisorPort(leafNumber, portNumber);
  if (isFirstLeaf && portNumber === 9) {
    const link = createLink(10_000, 12, 8, { errDisabledCause: 'bpduGuard', receiveDbm: -2.6 });
    return { name, description: 'lab-bench', switchport: { mode: 'access', vlanId: 20 }, link };
  }

  const server = (isFirstLeaf && NAMED_SERVERS[portNumber]) || {
    name: `app-${leafNumber}${String(portNumber).padStart(2, '0')}`,
    vlanId: 20,
    inMbps: 40 + ((portNumber * 137) % 900),
    outMbps: 25 + ((portNumber * 71) % 500),
  };
  const defects = isFirstLeaf && portNumber === 7 ? { crcErrorsPerSecond: 7, receiveDbm: -13.8 } : {};
  return {
    name,
    description: server.name,
    switchport: { mode: 'access', vlanId: server.vlanId },
    link: createLink(10_000, server.inMbps, server.outMbps, {
      ...createServerLinkDetails(server.name, portNumber),
      ...defects,
    }),
    endpoints: [createServerEndpoint(server.vlanId, (isFirstLeaf ? 10 : 60) + portNumber)],
  };
}

function createUplinks(leafNumber: LeafNumber): CabledInterface[] {
  const peerKey = leafNumber === 1 ? 'leaf2' : 'leaf1';
  return [
    {
      name: 'Ethernet1/48',
      description: 'hq-floor2',
      switchport: OFFICE_TRUNK,
      channelGroupId: 10,
      link: createLink(10_000, 140, 520, {
        receiveDbm: -4.1,
        neighbour: createSwitchNeighbour('floor2', `TenGigabitEthernet${leafNumber}/1/1`),
      }),
    },
    ...[49, 50].map((portNumber): CabledInterface => ({
      name: `Ethernet1/${portNumber}`,
      description: 'vPC peer link',
      switchport: { mode: 'trunk' },
      channelGroupId: 1,
      link: createLink(100_000, 1800, 1800, {
        neighbour: createSwitchNeighbour(peerKey, `Ethernet1/${portNumber}`),
      }),
    })),
    {
      name: 'Ethernet1/51',
      description: 'dc1-edge-01',
      addresses: [`192.0.2.${31 + leafNumber * 2}/31`, `2001:db8:ff0${leafNumber}::2/64`],
      link: createLink(100_000, 6200, 14_500, {
        receiveDbm: -1.4,
        neighbour: {
          deviceName: 'dc1-edge-01',
          interfaceName: `HundredGigE0/1/${leafNumber}`,
          kind: 'router',
          protocols: ['lldp', 'cdp'],
          model: 'C8500-12X4QC',
          managementAddress: '192.0.2.5',
        },
      }),
    },
    ...createRange(52, 54).map((portNumber): CabledInterface => ({
      name: `Ethernet1/${portNumber}`,
      switchport: { mode: 'access', vlanId: 1 },
    })),
    { name: 'port-channel1', description: 'vPC peer link', switchport: { mode: 'trunk' } },
    { name: 'port-channel10', description: 'hq-floor2', switchport: OFFICE_TRUNK, vpcId: 10 },
  ];
}

function createGateways(leafNumber: LeafNumber): CabledInterface[] {
  return [
    { name: 'Vlan10', addresses: [`192.0.2.${64 + leafNumber}/26`, `2001:db8:10::${leafNumber}/64`] },
    { name: 'Vlan20', addresses: [`192.0.2.${128 + leafNumber}/25`, `2001:db8:20::${leafNumber}/64`] },
    { name: 'Vlan99', addresses: [`198.51.100.${leafNumber === 1 ? 1 : 14}/28`] },
    { name: 'Vlan110', addresses: [`198.51.100.${64 + leafNumber}/26`] },
    { name: 'Vlan120', addresses: [`198.51.100.${128 + leafNumber}/26`] },
    { name: 'Vlan130', addresses: [`198.51.100.${192 + leafNumber}/26`] },
    { name: 'Vlan200', vrfName: 'LAB', addresses: [`203.0.113.${leafNumber}/26`] },
    { name: 'loopback0', description: 'Router ID', addresses: [`192.0.2.${48 + leafNumber}/32`] },
  ];
}

export function createLeaf(leafNumber: LeafNumber): CabledSwitch {
  const isPrimary = leafNumber === 1;
  const { leaf1, leaf2, floor2, lab } = SWITCH_IDENTITIES;
  const [identity, peer] = isPrimary ? [leaf1, leaf2] : [leaf2, leaf1];
  const edgeAddress = `192.0.2.${30 + leafNumber * 2}`;
  return {
    ...identity,
    site: 'Data centre 1',
    platform: 'nxos',
    osVersion: '10.3(5)',
    serial: `FDO0000000${leafNumber}`,
    uptimeSeconds: 142.25 * SECONDS_PER_DAY + leafNumber * 840,
    cpuPercent: isPrimary ? 14 : 11,
    memoryPercent: isPrimary ? 41 : 39,
    vlans: createVlans(10, 20, 99, 110, 120, 130, 200),
    interfaces: [
      {
        name: 'mgmt0',
        vrfName: 'management',
        addresses: [`${identity.host}/27`],
        link: createLink(1000, 0.05, 0.2),
      },
      ...createRange(1, 47).map((portNumber) => createServerPort(leafNumber, portNumber)),
      ...createUplinks(leafNumber),
      ...createGateways(leafNumber),
    ],
    routes: [
      { vrfName: 'management', prefix: '0.0.0.0/0', protocol: 'static', nextHops: ['192.0.2.1'] },
      { vrfName: 'default', prefix: '0.0.0.0/0', protocol: 'static', nextHops: [edgeAddress] },
      { vrfName: 'default', prefix: '::/0', protocol: 'static', nextHops: [`2001:db8:ff0${leafNumber}::1`] },
      { vrfName: 'default', prefix: '192.0.2.48/32', protocol: 'ospf', nextHops: [edgeAddress] },
      {
        vrfName: 'default',
        prefix: `192.0.2.${51 - leafNumber}/32`,
        protocol: 'ospf',
        nextHops: [`192.0.2.${67 - leafNumber}`, `192.0.2.${131 - leafNumber}`],
      },
      { vrfName: 'default', prefix: '203.0.113.128/25', protocol: 'bgp', nextHops: [edgeAddress] },
    ],
    bridgeMacAddress: createMacAddress(leafNumber),
    stpPriority: ROOT_BRIDGE.priority * leafNumber,
    stpRoot: isPrimary ? undefined : { ...ROOT_BRIDGE, interfaceName: 'port-channel1' },
    vpc: {
      domainId: 10,
      role: isPrimary ? 'primary' : 'secondary',
      peerAddress: peer.host,
      peerLinkName: 'port-channel1',
    },
    interfaceNamesBySwitch: {
      [peer.name]: 'port-channel1',
      [floor2.name]: 'port-channel10',
      [lab.name]: 'port-channel10',
    },
  };
}
