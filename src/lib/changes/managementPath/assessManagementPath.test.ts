import { assessManagementPath } from './assessManagementPath';

const createIpInterface = (interfaceName, address, vrfName = 'default') => ({
  interfaceName,
  vrfName,
  isUp: true,
  ipv4Addresses: [address],
  ipv6Addresses: [],
});
const createTrunk = (interfaceName, allowedVlans) => ({ interfaceName, mode: 'trunk', allowedVlans });
const createAccessPort = (interfaceName, accessVlanId) => ({ interfaceName, mode: 'access', accessVlanId });

const IN_BAND_READS = {
  host: '192.0.2.2',
  interfaces: [{ name: 'Ethernet1/7', status: 'down' }],
  ipInterfaces: [
    createIpInterface('Vlan99', '192.0.2.2/28'),
    createIpInterface('Vlan10', '198.51.100.1/25'),
    createIpInterface('Ethernet1/9.5', '198.51.100.254/30'),
    createIpInterface('mgmt0', '203.0.113.2/24', 'management'),
  ],
  switchports: [
    createTrunk('port-channel1', '10,20,99'),
    createTrunk('Ethernet1/3', '10,99'),
    createAccessPort('Ethernet1/4', 20),
    createAccessPort('Ethernet1/5', 99),
    createAccessPort('Ethernet1/6', 30),
    createTrunk('Ethernet1/7', '99'),
  ],
  portChannels: [{ name: 'port-channel1', members: [{ interfaceName: 'Ethernet1/1' }] }],
  neighbours: [{ localInterfaceName: 'Ethernet1/6', capabilities: ['accessPoint'] }],
  spanningTree: { instances: [{ vlanId: 99, rootInterfaceName: 'port-channel1' }] },
  vpcStatus: null,
  routesByVrf: new Map([
    [
      'default',
      [
        {
          prefix: '0.0.0.0/0',
          protocol: 'static',
          nextHops: [{ ipAddress: '198.51.100.253', interfaceName: null }],
        },
      ],
    ],
  ]),
  loginVrfNames: [],
};

const getStatus = (scope, overrides) =>
  assessManagementPath(scope, { ...IN_BAND_READS, ...overrides }).status;

it.each([
  ['the interface with the connected address', 'onPath', { interfaceNames: ['Vlan99'] }],
  ['its VLAN', 'onPath', { vlanIds: [99] }],
  ['its uplink', 'onPath', { interfaceNames: ['port-channel1'] }],
  ['a member of its uplink', 'onPath', { interfaceNames: ['Ethernet1/1'] }],
  ['its VLAN on the uplink', 'onPath', { trunkVlans: [{ interfaceName: 'port-channel1', vlanIds: [99] }] }],
  ['the parent port of the return route', 'onPath', { interfaceNames: ['Ethernet1/9'] }],
  ['the default route', 'onPath', { routes: [{ vrfName: 'default', prefix: '0.0.0.0/0' }] }],
  [
    'a route that could cover the phone',
    'undetermined',
    { routes: [{ vrfName: 'default', prefix: '10.0.0.0/8' }] },
  ],
  ['a downlink that carries its VLAN', 'undetermined', { interfaceNames: ['Ethernet1/3'] }],
  ['an access port in its VLAN', 'undetermined', { interfaceNames: ['Ethernet1/5'] }],
  ['another subnet of its VRF', 'undetermined', { vlanIds: [10] }],
  ['the port of an access point', 'undetermined', { interfaceNames: ['Ethernet1/6'] }],
  ['an ordinary access port', 'offPath', { interfaceNames: ['Ethernet1/4'] }],
  ['a trunk that is down', 'offPath', { interfaceNames: ['Ethernet1/7'] }],
  [
    'another VLAN on the uplink',
    'offPath',
    { trunkVlans: [{ interfaceName: 'port-channel1', vlanIds: [20] }] },
  ],
  ['a route in another VRF', 'offPath', { routes: [{ vrfName: 'management', prefix: '0.0.0.0/0' }] }],
])('classifies %s as %s', (_description, expectedStatus, scope) => {
  expect(getStatus(scope)).toBe(expectedStatus);
});

it('treats every trunk with the VLAN as an uplink when there is no root port', () => {
  expect(getStatus({ interfaceNames: ['Ethernet1/3'] }, { spanningTree: null })).toBe('onPath');
});

it.each(['switch.example.com', '10.9.9.9'])(
  'treats every addressed interface as the path when connected to %s',
  (host) => {
    expect(getStatus({ interfaceNames: ['mgmt0'] }, { host })).toBe('onPath');
  },
);

it('keeps an ordinary access port off the path when connected by name', () => {
  expect(getStatus({ interfaceNames: ['Ethernet1/4'] }, { host: 'switch.example.com' })).toBe('offPath');
});

it.each([
  [[], 'offPath'],
  [['default'], 'onPath'],
])(
  'classifies a routed uplink with login VRFs %j as %s for an out-of-band session',
  (loginVrfNames, expectedStatus) => {
    expect(getStatus({ interfaceNames: ['Ethernet1/9'] }, { host: '203.0.113.2', loginVrfNames })).toBe(
      expectedStatus,
    );
  },
);

it.each(['ipInterfaces', 'switchports', 'portChannels', 'loginVrfNames'])(
  'claims no safety without %s',
  (name) => {
    expect(getStatus({ interfaceNames: ['Ethernet1/4'] }, { [name]: null })).toBe('undetermined');
  },
);
