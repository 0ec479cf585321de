import { applyConfigChange } from '../../../../test/applyConfigChange';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { multicastScenarios } from '../../../../test/areas/multicastScenarios';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { buildLiveState } from '../../../../test/modelBuilders';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { setObject } from '../objectChanges';
import { multicastArea } from './area';
import { parseMulticastNodes } from './iosxeReading';
import { parseMulticastConfig } from './nxos';
import {
  createRendezvousPointFormSchema,
  createSsmFormSchema,
  interfaceFormSchema,
  setPimInterface,
  setRendezvousPoint,
  setSsmRange,
} from './schema';
import { listMulticastProblems, readMulticastStatus } from './status';

const nxosConfig = parseMulticastConfig(
  parseConfigTree(`
feature pim
ip pim rp-address 192.0.2.9 group-list 239.9.0.0/16 bidir
ip pim ssm range 232.0.0.0/8
vrf context BLUE
  ip pim ssm route-map SSM
interface Vlan10
  ip address 192.0.2.1/24
  ip pim sparse-mode
interface Vlan20
  ip address 203.0.113.1/24
interface Ethernet1/1
  ip unnumbered loopback0
`),
);
const iosxeConfig = parseMulticastNodes({
  interfaces: { Vlan: [{ name: 20, ip: { address: {} } }] },
  pim: {
    'Cisco-IOS-XE-multicast:rp-address-list': [
      { 'access-list': 9, 'rp-address': '192.0.2.9', override: [null] },
    ],
  },
});
const point = { vrfName: 'default', address: '192.0.2.10', groups: null };

function addInterface(config, interfaceName, drPriority = null) {
  return setPimInterface(config, { interfaceName, mode: 'sparse', drPriority });
}

multicastScenarios.forEach(describeAreaLifecycle);

describe('the NX-OS planner', () => {
  it('adds a rendezvous point inside its VRF', () => {
    expect(
      multicastArea.nxos.planChange(
        nxosConfig,
        setRendezvousPoint(nxosConfig, { ...point, vrfName: 'BLUE' }),
      ),
    ).toEqual(['vrf context BLUE', '  ip pim rp-address 192.0.2.10 group-list 224.0.0.0/4', 'exit']);
  });

  it('sets the priority before it starts PIM on an interface', () => {
    expect(multicastArea.nxos.planChange(nxosConfig, addInterface(nxosConfig, 'Vlan20', 10))).toEqual([
      'interface Vlan20',
      '  ip pim dr-priority 10',
      '  ip pim sparse-mode',
    ]);
  });

  it('turns SSM off', () => {
    expect(
      multicastArea.nxos.planChange(
        nxosConfig,
        setSsmRange(nxosConfig, 'default', { mode: 'off', groups: null }),
      ),
    ).toEqual(['ip pim ssm range none']);
  });

  it('reads the printed standard SSM range as the default', () => {
    expect(nxosConfig.ssmRanges).toEqual({});
  });

  it('lists the settings that the forms lack', () => {
    expect(nxosConfig.context.unmodelledLines).toEqual([
      'ip pim rp-address 192.0.2.9 group-list 239.9.0.0/16 bidir',
      'vrf context BLUE',
      '  ip pim ssm route-map SSM',
    ]);
  });
});

describe('the IOS-XE planner', () => {
  it('turns routing on before it starts PIM on an interface', () => {
    expect(multicastArea.iosxe.planChange(iosxeConfig, addInterface(iosxeConfig, 'Vlan20'))).toEqual([
      {
        method: 'PUT',
        path: `${NATIVE_PATH}/ip/Cisco-IOS-XE-multicast:mcr-conf/multicast-routing`,
        body: { 'Cisco-IOS-XE-multicast:multicast-routing': [null] },
      },
      {
        method: 'PUT',
        path: `${NATIVE_PATH}/interface/Vlan=20/ip/pim/Cisco-IOS-XE-multicast:pim-mode-choice-cfg`,
        body: { 'Cisco-IOS-XE-multicast:pim-mode-choice-cfg': { 'sparse-mode': {} } },
      },
    ]);
  });

  it('turns routing on in a VRF that gains its first rendezvous point', () => {
    const [, ...writes] = multicastArea.iosxe.planChange(
      iosxeConfig,
      setRendezvousPoint(iosxeConfig, { ...point, vrfName: 'BLUE', groups: '10' }),
    );
    expect(writes.map(({ body }) => body['Cisco-IOS-XE-native:native'].ip)).toEqual([
      { 'Cisco-IOS-XE-multicast:multicast-routing': { vrf: [{ name: 'BLUE' }] } },
      {
        pim: {
          'Cisco-IOS-XE-multicast:vrf': [
            { id: 'BLUE', 'rp-address-list': [{ 'access-list': 10, 'rp-address': '192.0.2.10' }] },
          ],
        },
      },
    ]);
  });
});

it.each([
  [
    'turning routing off under a PIM interface',
    nxosConfig,
    setObject(nxosConfig, 'settings', 'isRoutingEnabled', false),
    'before turning routing off',
  ],
  [
    'PIM on an interface without an address',
    nxosConfig,
    addInterface(nxosConfig, 'Vlan30'),
    'no IPv4 address',
  ],
  [
    'replacing an SSM route-map',
    nxosConfig,
    setSsmRange(nxosConfig, 'BLUE', { mode: 'off', groups: null }),
    'route-map',
  ],
  [
    'overwriting a bidirectional RP',
    nxosConfig,
    setRendezvousPoint(nxosConfig, { ...point, groups: '239.9.0.0/16' }),
    'already serves',
  ],
  [
    'a second access list for one RP',
    iosxeConfig,
    setRendezvousPoint(iosxeConfig, { ...point, address: '192.0.2.9' }),
    'Edit that entry',
  ],
])('refuses %s', (_, currentConfig, desiredConfig, expectedText) => {
  expect(multicastArea.findRefusal(currentConfig, desiredConfig)).toContain(expectedText);
});

it.each([
  ['a rendezvous point', true, setRendezvousPoint(nxosConfig, point)],
  ['PIM on an SVI', true, addInterface(nxosConfig, 'Vlan20')],
  ['a DR priority', false, addInterface(nxosConfig, 'Vlan20', 10)],
  ['PIM on a routed port', false, addInterface(nxosConfig, 'Ethernet1/1')],
])('offers %s to the vPC peer: %s', (_, isOffered, desiredConfig) => {
  const impacts = multicastArea.assessImpact(
    nxosConfig,
    desiredConfig,
    buildLiveState({ vpcStatus: { vpcs: [] } }),
  );
  expect(impacts.some(({ needsVpcPeerChange }) => needsVpcPeerChange)).toBe(isOffered);
});

describe('the SSM form', () => {
  it('sorts ranges and clears their host bits', () => {
    expect(
      createSsmFormSchema(nxosConfig).parse({ mode: 'custom', groups: ' 239.1.2.3/16,232.0.0.0/8 ' }).groups,
    ).toBe('232.0.0.0/8 239.1.0.0/16');
  });

  it.each(['', '10.0.0.0/8', '224.0.0.0/3'])('refuses the range "%s"', (groups) => {
    expect(createSsmFormSchema(nxosConfig).safeParse({ mode: 'custom', groups }).success).toBe(false);
  });
});

describe.each([
  { platform: 'nxos', config: nxosConfig, groups: '239.1.0.0/16' },
  { platform: 'iosxe', config: iosxeConfig, groups: 'GROUPS' },
])('typed text on $platform', ({ platform, config, groups }) => {
  it.each([
    [
      'an interface',
      interfaceFormSchema,
      { interfaceName: 'Vlan20', mode: 'sparse', drPriority: '5' },
      ['drPriority'],
      setPimInterface,
    ],
    [
      'a rendezvous point',
      createRendezvousPointFormSchema(config),
      { ...point, groups },
      ['address', 'groups'],
      setRendezvousPoint,
    ],
    [
      'an SSM range',
      createSsmFormSchema(config),
      { mode: 'custom', groups },
      ['groups'],
      (_, values) => setSsmRange(config, 'default', values),
    ],
  ])('stays text in %s', (_, formSchema, validValues, textFieldNames, editConfig) => {
    expectTextStaysText({
      formSchema,
      validValues,
      textFieldNames,
      planOperations: (values) => multicastArea[platform].planChange(config, editConfig(config, values)),
    });
  });
});

describe.each(PLATFORM_SWITCHES)('the status on $platform', ({ switchName }) => {
  it('is empty while multicast routing is off', async () => {
    const { connection } = await createTestConnection(switchName);
    expect(await readMulticastStatus(connection.driver)).toEqual({ interfaces: [], rendezvousPoints: [] });
  });

  it('lists interfaces and rendezvous points', async () => {
    const testConnection = await createTestConnection(switchName);
    await applyConfigChange(testConnection, multicastArea, (config) =>
      setRendezvousPoint(addInterface(config, 'Vlan99'), point),
    );
    expect(await readMulticastStatus(testConnection.connection.driver)).toMatchObject({
      interfaces: [{ interfaceName: 'Vlan99', neighbourCount: 0 }],
      rendezvousPoints: [
        { vrfName: 'default', address: '192.0.2.10', groups: ['224.0.0.0/4'], isStatic: true },
      ],
    });
  });
});

it('reports a PIM interface that is down, but not one that is shut down', () => {
  const interfaces = [
    { interfaceName: 'Ethernet1/1', state: 'down' },
    { interfaceName: 'Ethernet1/2', state: 'disabled' },
  ];
  expect(listMulticastProblems({ interfaces })).toMatchObject([{ title: 'PIM is down on Eth1/1' }]);
});
