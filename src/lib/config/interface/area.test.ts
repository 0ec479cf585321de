import { applyPlan, applyRequest } from '../../../../test/applyConfigChange';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { prepareInterfaceEdit } from '../../../../test/areas/interfaceBuilders';
import { interfaceScenarios } from '../../../../test/areas/portScenarios';
import { createTestConnection } from '../../../../test/createTestEnvironment';
import { createInterfaceRequest } from '../../changes/createInterfaceRequest';
import { createUndoRequest } from '../../changes/history/recordOffers';
import { readAreaConfig } from '../areaAccess';
import { interfaceArea } from './area';
import { DEFAULT_SETTINGS } from './schema';

interfaceScenarios.forEach(describeAreaLifecycle);

async function readSettings({ connection }, name) {
  return (await readAreaConfig(interfaceArea, connection.driver)).interfaces[name];
}

async function prepareEdit(switchName, interfaceNames, edit) {
  return prepareInterfaceEdit(await createTestConnection(switchName), interfaceNames, edit);
}

describe.each([
  ['dc1-leaf-01', 'Ethernet1/1', '20,110,120'],
  ['hq-floor2', 'TenGigabitEthernet1/1/2', '110,120,200'],
])('a trunk of %s', (switchName, name, expectedVlans) => {
  it('keeps the VLANs that another operator added and removed while the form was open', async () => {
    const testConnection = await createTestConnection(switchName);
    const prepareTrunkEdit = (action, vlans) =>
      prepareInterfaceEdit(testConnection, [name], { allowedVlans: { action, vlans } });
    const { request } = await prepareTrunkEdit('add', '110');
    await applyPlan(testConnection, await prepareTrunkEdit('add', '120'));
    await applyPlan(testConnection, await prepareTrunkEdit('remove', '1,10'));

    const { plan } = await applyRequest(testConnection, request);

    expect(plan.isDestructive).toBe(false);
    expect((await readSettings(testConnection, name)).allowedVlans).toBe(expectedVlans);
  });

  it('is restored by undoing its conversion to a routed port', async () => {
    const testConnection = await createTestConnection(switchName);
    const expectedSettings = await readSettings(testConnection, name);
    const { record } = await applyPlan(
      testConnection,
      await prepareInterfaceEdit(testConnection, [name], { mode: 'routed', ipv4Address: '10.0.0.0/31' }),
    );

    await applyRequest(testConnection, createUndoRequest(record));

    expect(await readSettings(testConnection, name)).toEqual(expectedSettings);
  });
});

it.each([
  ['dc1-leaf-01', 'Ethernet1/48'],
  ['hq-floor2', 'TenGigabitEthernet1/1/1'],
])('verifies an edit of both a member and its channel on %s', async (switchName, memberName) => {
  const testConnection = await createTestConnection(switchName);
  const plan = await prepareInterfaceEdit(testConnection, [memberName], {
    description: 'Uplink A',
    allowedVlans: { action: 'add', vlans: '30' },
  });
  expect((await applyPlan(testConnection, plan)).record.readBack).toBe('matches');
});

it.each([
  ['dc1-leaf-01', 'Ethernet1/1', 'default'],
  ['hq-floor2', 'TenGigabitEthernet1/1/2', 'edge'],
])(
  'expects the port type that %s gives a port with a new voice VLAN',
  async (switchName, name, expectedType) => {
    const testConnection = await createTestConnection(switchName);
    const edit = { mode: 'access', voiceVlanId: 20, portType: 'default' };
    await applyPlan(testConnection, await prepareInterfaceEdit(testConnection, [name], edit));
    expect((await readSettings(testConnection, name)).portType).toBe(expectedType);
  },
);

it('checks the management path when an interface gets its first static address', () => {
  const buildConfig = (ipv4Address) => ({
    interfaces: { Vlan1: { ...DEFAULT_SETTINGS, ipv4Address } },
    context: { details: {} },
  });
  expect(
    interfaceArea.describeChange(buildConfig(null), buildConfig('192.0.2.5/24')).scope.interfaceNames,
  ).toEqual(['Vlan1']);
});

it('removes an NX-OS port type by its value', async () => {
  const { operations } = await prepareEdit('dc1-leaf-01', ['Ethernet1/49'], { portType: 'default' });
  expect(operations).toContain('  no spanning-tree port type network');
});

describe('impact', () => {
  it.each([
    [
      'VLANs lost from a trunk',
      'dc1-leaf-01',
      'Ethernet1/1',
      { allowedVlans: { action: 'remove', vlans: '20' } },
      { title: 'Eth1/1 will stop carrying VLAN 20', detail: '1 MAC address is reached this way.' },
    ],
    [
      'VLANs lost by becoming an access port',
      'dc1-leaf-01',
      'Ethernet1/1',
      { mode: 'access', accessVlanId: 20 },
      { title: 'Eth1/1 will stop carrying VLAN 10' },
    ],
    [
      'BPDU guard towards a switch',
      'hq-floor2',
      'TenGigabitEthernet1/1/1',
      { bpduGuard: 'enable' },
      { severity: 'danger', title: expect.stringContaining('BPDU guard can shut down Po') },
    ],
    [
      'a network port type at one end',
      'dc1-leaf-01',
      'Ethernet1/1',
      { portType: 'network' },
      { severity: 'danger', title: 'Bridge Assurance can block Eth1/1' },
    ],
    [
      'the vPC peer of an SVI',
      'dc1-leaf-01',
      'Vlan10',
      { adminState: 'shutdown' },
      { needsVpcPeerChange: true },
    ],
    [
      'an uplink',
      'dc1-leaf-01',
      'Ethernet1/51',
      { mtu: 9216 },
      { title: 'Eth1/51 is an uplink', detail: expect.stringContaining('dc1-edge-01') },
    ],
    [
      'a member of the peer link',
      'dc1-leaf-01',
      'Ethernet1/49',
      { adminState: 'shutdown' },
      { severity: 'danger', title: 'Eth1/49 carries the vPC peer link' },
    ],
    [
      'the last active member',
      'dc1-leaf-01',
      'Ethernet1/48',
      { adminState: 'shutdown' },
      { severity: 'danger', title: 'Po10 will go down' },
    ],
    [
      'an access point',
      'hq-floor2',
      'GigabitEthernet1/0/45',
      { poeMode: 'never' },
      { title: 'Gi1/0/45 serves an access point' },
    ],
    [
      'the vPC peer',
      'dc1-leaf-01',
      'port-channel10',
      { allowedVlans: { action: 'add', vlans: '30' } },
      { needsVpcPeerChange: true },
    ],
    [
      'settings that a change of layer discards',
      'dc1-leaf-01',
      'port-channel10',
      { mode: 'routed' },
      { title: 'The switch may discard other settings of Po10' },
    ],
  ])('names %s', async (_subject, switchName, name, edit, expectedImpact) => {
    const { impacts } = await prepareEdit(switchName, [name], edit);
    expect(impacts).toContainEqual(expect.objectContaining(expectedImpact));
  });

  it('does not say that a channel goes down while another member is active', async () => {
    const { impacts } = await prepareEdit('hq-floor2', ['TenGigabitEthernet1/1/1'], {
      adminState: 'shutdown',
    });
    expect(impacts.map(({ title }) => title)).not.toContain('Po1 will go down');
  });

  it('names trunks that lose the same VLANs together', async () => {
    const { impacts } = await prepareEdit('dc1-leaf-01', ['Ethernet1/1', 'Ethernet1/2'], {
      allowedVlans: { action: 'none' },
    });
    expect(impacts).toMatchObject([{ title: 'Eth1/1 and Eth1/2 will stop carrying VLANs 10, 20' }]);
  });

  it('does not take a phone for an uplink', async () => {
    expect((await prepareEdit('hq-floor2', ['GigabitEthernet1/0/1'], { accessVlanId: 20 })).impacts).toEqual(
      [],
    );
  });

  it('has none for a description on the peer link', async () => {
    expect(await prepareEdit('dc1-leaf-01', ['port-channel1'], { description: 'Peer' })).toMatchObject({
      impacts: [],
      isDestructive: false,
    });
  });

  it('flags a type-1 parameter of a vPC as destructive', async () => {
    expect((await prepareEdit('dc1-leaf-01', ['port-channel10'], { mtu: 9216 })).isDestructive).toBe(true);
  });

  it.each([
    ['99', 'onPath'],
    ['20', 'offPath'],
  ])('judges removing VLAN %s from the uplink as %s', async (vlans, expectedStatus) => {
    const plan = await prepareEdit('hq-floor2', ['Port-channel1'], {
      allowedVlans: { action: 'remove', vlans },
    });
    expect(plan.managementPath.status).toBe(expectedStatus);
  });
});

describe('refusal', () => {
  it.each([
    ['Vlan30', { ipv4Address: '192.0.2.70/28' }, '192.0.2.70/28 overlaps the subnet of Vlan10.'],
    ['Vlan30', { secondaryAddresses: ['10.0.0.1/24'] }, 'Secondary addresses need an IPv4 address'],
    ['Ethernet9/9', { description: 'Absent' }, 'This switch has no Eth9/9.'],
  ])('of %s with %j', async (name, edit, expectedMessage) => {
    await expect(prepareEdit('dc1-leaf-01', [name], edit)).rejects.toThrow(expectedMessage);
  });

  it.each([
    ['Ethernet1/48', 'Eth1/48 is in Po10'],
    ['Ethernet1/51', 'does not apply to Eth1/51 in its present mode'],
  ])('of an access VLAN for %s, which is no longer an access port', async (name, expectedMessage) => {
    const request = createInterfaceRequest(name, { accessVlanId: 1 }, { accessVlanId: 20 });
    await expect(applyRequest(await createTestConnection('dc1-leaf-01'), request)).rejects.toThrow(
      expectedMessage,
    );
  });

  it('of a partial edit of an interface that no longer exists', async () => {
    const request = createInterfaceRequest('Vlan30', { adminState: 'shutdown' }, { adminState: 'enabled' });
    await expect(applyRequest(await createTestConnection('dc1-leaf-01'), request)).rejects.toThrow(
      'This switch has no Vlan30.',
    );
  });
});
