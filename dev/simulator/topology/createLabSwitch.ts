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

const BENCH_COUNT = 6;

function createBenchPort(portNumber: number): CabledInterface {
  const name = `GigabitEthernet1/0/${portNumber}`;
  if (portNumber > BENCH_COUNT) return { name, switchport: { mode: 'access', vlanId: 1 } };
  return {
    name,
    description: `bench-0${portNumber}`,
    switchport: { mode: 'access', vlanId: 200 },
    link: createLink(1000, portNumber / 2, portNumber),
    endpoints: [{ vlanId: 200, ipAddresses: [`203.0.113.${20 + portNumber}`] }],
  };
}

export function createLabSwitch(): CabledSwitch {
  const { leaf1, leaf2, floor2, lab } = SWITCH_IDENTITIES;
  const uplinkName = 'TenGigabitEthernet1/1/1';
  return {
    ...lab,
    site: 'Head office',
    platform: 'iosxe',
    osVersion: '17.12.1',
    serial: 'FOC00000004',
    uptimeSeconds: 9.125 * SECONDS_PER_DAY,
    cpuPercent: 3,
    memoryPercent: 29,
    vtpMode: 'server',
    hasUnpoweredSupply: true,
    vlans: createVlans(10, 20, 200),
    interfaces: [
      { name: 'GigabitEthernet0/0', vrfName: 'Mgmt-vrf', isShutdown: true },
      ...createRange(1, 24).map(createBenchPort),
      {
        name: uplinkName,
        description: floor2.name,
        switchport: { mode: 'trunk', allowedVlans: '1,200' },
        link: createLink(10_000, 14, 6, {
          receiveDbm: -2.7,
          neighbour: createSwitchNeighbour('floor2', 'TenGigabitEthernet1/1/2'),
        }),
      },
      ...createRange(2, 4).map((portNumber): CabledInterface => ({
        name: `TenGigabitEthernet1/1/${portNumber}`,
        switchport: { mode: 'access', vlanId: 1 },
      })),
      { name: 'Vlan200', description: 'Management', addresses: [`${lab.host}/26`] },
    ],
    routes: [{ vrfName: 'default', prefix: '0.0.0.0/0', protocol: 'static', nextHops: ['203.0.113.1'] }],
    bridgeMacAddress: createMacAddress(4),
    stpRoot: { ...ROOT_BRIDGE, interfaceName: uplinkName },
    interfaceNamesBySwitch: { [leaf1.name]: uplinkName, [leaf2.name]: uplinkName, [floor2.name]: uplinkName },
  };
}
