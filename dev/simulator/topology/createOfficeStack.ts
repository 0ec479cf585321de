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

const UPLINK_TRUNK = { mode: 'trunk', allowedVlans: '1,10,20,99,110,120,130,200' } as const;
const OFFICE_ACCESS = { mode: 'access', vlanId: 110 } as const;
const DESK_ACCESS = { ...OFFICE_ACCESS, voiceVlanId: 120 };

function createAccessPointPort(name: string, accessPointNumber: number): CabledInterface {
  const deviceName = `ap-2-0${accessPointNumber}`;
  const managementAddress = `198.51.100.${200 + accessPointNumber}`;
  return {
    name,
    description: deviceName,
    switchport: { mode: 'access', vlanId: 130 },
    link: createLink(1000, 18 + accessPointNumber * 4, 60 + accessPointNumber * 17, {
      poeWatts: 19.5 + accessPointNumber / 2,
      neighbour: {
        deviceName,
        interfaceName: 'GigabitEthernet0',
        kind: 'accessPoint',
        protocols: ['lldp', 'cdp'],
        model: 'C9120AXI-E',
        managementAddress,
      },
    }),
    endpoints: [managementAddress, `198.51.100.${220 + accessPointNumber}`].map((ipAddress) => ({
      vlanId: 130,
      ipAddresses: [ipAddress],
    })),
  };
}

function createDeskPort(name: string, deskNumber: number): CabledInterface {
  const deskLabel = String(deskNumber).padStart(2, '0');
  const computer = { vlanId: 110, ipAddresses: [`198.51.100.${73 + deskNumber}`] };
  const directPort = { name, switchport: OFFICE_ACCESS, endpoints: [computer] };
  switch (deskNumber) {
    case 14:
      return { ...directPort, description: 'Printer, room 2.14', link: createLink(1000, 0.1, 1.4) };
    case 18:
      return {
        ...directPort,
        description: 'Meeting room display',
        link: createLink(1000, 2, 24, { crcErrorsPerSecond: 2 }),
      };
    case 21:
      return {
        ...directPort,
        description: 'Hot desk',
        link: createLink(1000, 1, 4, { errDisabledCause: 'bpduGuard' }),
        endpoints: [],
      };
    case 23:
      return {
        ...directPort,
        description: 'Door controller',
        link: createLink(100, 0.05, 0.08, { isHalfDuplex: true }),
      };
  }

  const phoneAddress = `198.51.100.${137 + deskNumber}`;
  return {
    name,
    description: `Desk 2.${deskLabel}`,
    switchport: DESK_ACCESS,
    link: createLink(1000, 1 + (deskNumber % 5), 4 + ((deskNumber * 7) % 23), {
      poeWatts: 5 + (deskNumber % 4) / 2,
      neighbour: {
        deviceName: `phone-2${deskLabel}`,
        interfaceName: 'Port 1',
        kind: 'phone',
        protocols: ['lldp', 'cdp'],
        model: 'Cisco IP Phone 8845',
        managementAddress: phoneAddress,
      },
    }),
    endpoints: [computer, { vlanId: 120, ipAddresses: [phoneAddress] }],
  };
}

function createAccessPort(memberNumber: number, portNumber: number): CabledInterface {
  const name = `GigabitEthernet${memberNumber}/0/${portNumber}`;
  if (portNumber >= 45) return createAccessPointPort(name, (memberNumber - 1) * 4 + portNumber - 44);
  if (portNumber >= 43) return { name, switchport: { mode: 'access', vlanId: 1 }, isShutdown: true };
  if (portNumber > 26 || portNumber % 10 === 0) return { name, switchport: DESK_ACCESS };
  return createDeskPort(name, (memberNumber - 1) * 26 + portNumber);
}

function createMemberPorts(memberNumber: 1 | 2, downlink: Omit<CabledInterface, 'name'>): CabledInterface[] {
  const leafKey = memberNumber === 1 ? 'leaf1' : 'leaf2';
  return [
    ...createRange(1, 48).map((portNumber) => createAccessPort(memberNumber, portNumber)),
    {
      name: `TenGigabitEthernet${memberNumber}/1/1`,
      description: SWITCH_IDENTITIES[leafKey].name,
      switchport: UPLINK_TRUNK,
      channelGroupId: 1,
      link: createLink(10_000, 520, 140, {
        receiveDbm: -3.9,
        neighbour: createSwitchNeighbour(leafKey, 'Ethernet1/48'),
      }),
    },
    { name: `TenGigabitEthernet${memberNumber}/1/2`, ...downlink },
    ...[3, 4].map((portNumber): CabledInterface => ({
      name: `TenGigabitEthernet${memberNumber}/1/${portNumber}`,
      switchport: { mode: 'access', vlanId: 1 },
    })),
  ];
}

export function createOfficeStack(): CabledSwitch {
  const { leaf1, leaf2, floor2, floor3, lab } = SWITCH_IDENTITIES;
  return {
    ...floor2,
    site: 'Head office',
    platform: 'iosxe',
    osVersion: '17.15.1',
    serial: 'FOC00000003',
    uptimeSeconds: 63.4 * SECONDS_PER_DAY,
    cpuPercent: 6,
    memoryPercent: 34,
    vtpMode: 'transparent',
    vlans: createVlans(10, 20, 99, 110, 120, 130, 200),
    interfaces: [
      { name: 'GigabitEthernet0/0', vrfName: 'Mgmt-vrf', isShutdown: true },
      ...createMemberPorts(1, {
        description: lab.name,
        switchport: { mode: 'trunk', allowedVlans: '1,200' },
        link: createLink(10_000, 6, 14, {
          receiveDbm: -2.8,
          neighbour: createSwitchNeighbour('lab', 'TenGigabitEthernet1/1/1'),
        }),
      }),
      ...createMemberPorts(2, {
        description: floor3.name,
        switchport: { mode: 'trunk', allowedVlans: '99,110,120,130' },
        link: createLink(10_000, 45, 160, {
          receiveDbm: -3.2,
          neighbour: createSwitchNeighbour('floor3', 'TenGigabitEthernet1/1/1'),
        }),
        endpoints: [
          { vlanId: 99, ipAddresses: [floor3.host] },
          { vlanId: 110, ipAddresses: ['198.51.100.70'] },
          { vlanId: 110, ipAddresses: ['198.51.100.71'] },
        ],
      }),
      { name: 'Port-channel1', description: 'Uplink to data centre 1', switchport: UPLINK_TRUNK },
      { name: 'Vlan99', description: 'Management', addresses: [`${floor2.host}/28`, '2001:db8:99::2/64'] },
    ],
    routes: [{ vrfName: 'default', prefix: '0.0.0.0/0', protocol: 'static', nextHops: ['198.51.100.1'] }],
    bridgeMacAddress: createMacAddress(3),
    stpRoot: { ...ROOT_BRIDGE, interfaceName: 'Port-channel1' },
    interfaceNamesBySwitch: {
      [leaf1.name]: 'Port-channel1',
      [leaf2.name]: 'Port-channel1',
      [lab.name]: 'TenGigabitEthernet1/1/2',
    },
  };
}
