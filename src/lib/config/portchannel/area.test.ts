import { applyConfigChange, prepareConfigChange } from '../../../../test/applyConfigChange';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { buildPort } from '../../../../test/areas/interfaceBuilders';
import { portChannelScenario } from '../../../../test/areas/portScenarios';
import { createTestConnection } from '../../../../test/createTestEnvironment';
import { readAreaConfig } from '../areaAccess';
import { dhcpSnoopingArea } from '../dhcpsnoop/area';
import { applyInterfaceEdit } from '../interface/applyInterfaceEdit';
import { interfaceArea } from '../interface/area';
import { removeObject, setObject } from '../objectChanges';
import { portChannelArea } from './area';
import { createChannelFormSchema, createChannelSettings, createPortChannelConfig } from './schema';

describeAreaLifecycle(portChannelScenario);

const RELEASE = { major: 17, minor: 15, patch: 1 };
const INTERFACES_PATH = '/restconf/data/Cisco-IOS-XE-native:native/interface';

/** Channel 5 has port 1. Port 2 matches it, port 3 is in another VLAN, and port 4 has an address. */
function buildConfig(portPrefix, namePrefix) {
  const ports = [
    buildPort(`${namePrefix}5`),
    buildPort(`${portPrefix}1`, {}, { channel: { name: `${namePrefix}5`, mode: 'on' } }),
    buildPort(`${portPrefix}2`),
    buildPort(`${portPrefix}3`, { accessVlanId: 30 }),
    buildPort(`${portPrefix}4`, { mode: 'routed', ipv4Address: '10.0.0.1/30' }),
  ];
  return createPortChannelConfig(ports, { namePrefix, maxChannelId: 128, enabledFeatures: [] });
}

const nxosConfig = buildConfig('Ethernet1/', 'port-channel');
const iosxeConfig = buildConfig('GigabitEthernet1/0/', 'Port-channel');

function setMembers(config, id, members) {
  return setObject(config, 'channels', id, { members });
}

describe('NX-OS commands', () => {
  const planMembers = (members) =>
    portChannelArea.nxos.planChange(nxosConfig, setMembers(nxosConfig, '5', members));

  it('enables LACP and detaches a member before changing its mode', () => {
    expect(planMembers({ 'Ethernet1/1': 'active' })).toEqual([
      'feature lacp',
      'interface Ethernet1/1',
      '  no channel-group',
      'interface Ethernet1/1',
      '  channel-group 5 mode active',
    ]);
  });

  it('forces only a mismatched member', () => {
    expect(planMembers({ 'Ethernet1/1': 'on', 'Ethernet1/2': 'on', 'Ethernet1/3': 'on' })).toEqual([
      'interface Ethernet1/2',
      '  channel-group 5 mode on',
      'interface Ethernet1/3',
      '  channel-group 5 force mode on',
    ]);
  });
});

describe('IOS-XE requests', () => {
  const planChange = (desiredConfig) => portChannelArea.iosxe.planChange(iosxeConfig, desiredConfig, RELEASE);

  it('gives a new channel the settings of its first member before that port joins', () => {
    const writes = planChange(setMembers(iosxeConfig, '6', { 'GigabitEthernet1/0/3': 'active' }));
    const switchport = {
      'Cisco-IOS-XE-switch:access': { vlan: { vlan: 30 } },
      'Cisco-IOS-XE-switch:mode': { access: {} },
    };
    expect(writes.map(({ body }) => body['Cisco-IOS-XE-native:interface'])).toEqual([
      { 'Port-channel': [{ name: 6 }] },
      { 'Port-channel': [{ name: 6, 'switchport-config': { switchport } }] },
      {
        GigabitEthernet: [
          { name: '1/0/3', 'Cisco-IOS-XE-ethernet:channel-group': { number: 6, mode: 'active' } },
        ],
      },
    ]);
  });

  it('detaches the members before deleting the channel', () => {
    expect(planChange(removeObject(iosxeConfig, 'channels', '5'))).toEqual([
      {
        method: 'DELETE',
        path: `${INTERFACES_PATH}/GigabitEthernet=1%2F0%2F1/Cisco-IOS-XE-ethernet:channel-group`,
      },
      { method: 'DELETE', path: `${INTERFACES_PATH}/Port-channel=5` },
    ]);
  });
});

it.each([
  ['Ethernet1/1', 'Eth1/1 is in another port-channel'],
  ['Ethernet1/4', 'Eth1/4 has an IP address'],
  ['Ethernet1/9', 'This switch has no Eth1/9'],
])('refuses %s as a member of a new channel', (name, expectedMessage) => {
  expect(portChannelArea.findRefusal(nxosConfig, setMembers(nxosConfig, '6', { [name]: 'on' }))).toContain(
    expectedMessage,
  );
});

it('refuses a member that has its own ACL', async () => {
  const pendingPlan = prepareConfigChange(
    await createTestConnection('hq-floor2'),
    portChannelArea,
    (config) => setMembers(config, '2', { 'GigabitEthernet1/0/14': 'active' }),
  );
  await expect(pendingPlan).rejects.toThrow('Gi1/0/14 has its own access list');
});

describe('impact', () => {
  it.each([
    [
      'a mismatched member',
      (config) => setMembers(config, '10', { 'Ethernet1/48': 'active', 'Ethernet1/5': 'active' }),
      {
        title: '1 port does not match Po10 and will take its settings',
        detail: 'Eth1/5 differs in mode, allowed VLANs.',
      },
    ],
    [
      'the last active member',
      (config) => setMembers(config, '10', {}),
      { severity: 'danger', title: 'Po10 will go down' },
    ],
    [
      'the peer link',
      (config) => setMembers(config, '1', { 'Ethernet1/49': 'active' }),
      { title: 'Po1 carries the vPC peer link' },
    ],
    ['the vPC peer', (config) => removeObject(config, 'channels', '10'), { needsVpcPeerChange: true }],
    [
      'a joining port that is in use',
      (config) => setMembers(config, '20', { 'Ethernet1/3': 'active' }),
      { title: 'Eth1/3 is up and in use' },
    ],
  ])('names %s', async (_subject, editConfig, expectedImpact) => {
    const { impacts } = await prepareConfigChange(
      await createTestConnection('dc1-leaf-01'),
      portChannelArea,
      editConfig,
    );
    expect(impacts).toContainEqual(expect.objectContaining(expectedImpact));
  });
});

describe('form', () => {
  const formSchema = createChannelFormSchema(nxosConfig, undefined);
  const validValues = { id: '1', mode: 'active', memberNames: ['Ethernet1/2'] };

  it.each([{ id: '5' }, { id: '129' }, { memberNames: [] }])('refuses a new channel with %j', (values) => {
    expect(formSchema.safeParse({ ...validValues, ...values }).error.issues).toMatchObject([
      { path: Object.keys(values) },
    ]);
  });

  it('keeps mixed LACP modes when a member is added', () => {
    const before = { members: { a: 'active', b: 'passive' } };
    expect(createChannelSettings(before, ['a', 'b', 'c'], 'active').members).toEqual({
      a: 'active',
      b: 'passive',
      c: 'active',
    });
  });

  it('keeps typed text as text', () => {
    expectTextStaysText({
      formSchema,
      validValues,
      textFieldNames: ['id'],
      planOperations: ({ id, mode }) => [
        ...portChannelArea.nxos.planChange(nxosConfig, setMembers(nxosConfig, id, { 'Ethernet1/2': mode })),
        ...portChannelArea.iosxe.planChange(
          iosxeConfig,
          setMembers(iosxeConfig, id, { 'GigabitEthernet1/0/2': mode }),
          RELEASE,
        ),
      ],
    });
  });
});

it.each([
  ['dc1-leaf-01', 'Ethernet1/24'],
  ['hq-floor2', 'GigabitEthernet1/0/24'],
])('flags a trusted port of %s that joins an untrusted channel', async (switchName, name) => {
  const testConnection = await createTestConnection(switchName);
  await applyConfigChange(testConnection, dhcpSnoopingArea, (config) =>
    setObject(config, 'ports', name, { isTrusted: true, rateLimit: null }),
  );
  const { impacts } = await prepareConfigChange(testConnection, portChannelArea, (config) =>
    setObject(config, 'channels', '20', { members: { [name]: 'active' } }),
  );
  expect(impacts).toContainEqual(
    expect.objectContaining({ severity: 'danger', title: 'Po20 is not trusted for DHCP and ARP' }),
  );
});

it('gives a new IOS-XE channel the edge setting and BPDU guard of its first member', async () => {
  const name = 'GigabitEthernet1/0/24';
  const stpSettings = { portType: 'edge trunk', bpduGuard: 'enable' };
  const testConnection = await createTestConnection('hq-floor2');
  await applyConfigChange(testConnection, interfaceArea, (config) =>
    applyInterfaceEdit(config, [name], stpSettings),
  );
  await applyConfigChange(testConnection, portChannelArea, (config) =>
    setObject(config, 'channels', '20', { members: { [name]: 'active' } }),
  );
  const { interfaces } = await readAreaConfig(interfaceArea, testConnection.connection.driver);
  expect(interfaces['Port-channel20']).toMatchObject(stpSettings);
});
