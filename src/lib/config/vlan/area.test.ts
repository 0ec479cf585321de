import { prepareConfigChange } from '../../../../test/applyConfigChange';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { vlanScenario } from '../../../../test/areas/vlanScenarios';
import { createTestConnection } from '../../../../test/createTestEnvironment';
import { buildInterface, buildLiveState } from '../../../../test/modelBuilders';
import { setObject } from '../objectChanges';
import { vlanArea } from './area';
import { createVlanFormSchema, createVlanSettings } from './schema';

const VLAN_PATH = '/restconf/data/Cisco-IOS-XE-native:native/vlan';
const usersVlan = { name: 'USERS', state: 'active' };

function buildConfig(vlans = {}, context = {}) {
  return {
    vlans,
    context: {
      vtpMode: 'off',
      allowsSpacesInName: false,
      reservedVlans: '3968-4094',
      fixedVlans: '1',
      alwaysActiveVlans: '1006-4094',
      ...context,
    },
  };
}

describeAreaLifecycle(vlanScenario);

describe('the planners', () => {
  it('creates a VLAN on NX-OS', () => {
    expect(vlanArea.nxos.planChange(buildConfig(), buildConfig({ 30: usersVlan }))).toEqual([
      'vlan 30',
      '  name USERS',
      'exit',
    ]);
  });

  it('deletes a VLAN on NX-OS', () => {
    expect(vlanArea.nxos.planChange(buildConfig({ 30: usersVlan }), buildConfig())).toEqual(['no vlan 30']);
  });

  it('activates a VLAN that is shut down on NX-OS', () => {
    const currentConfig = buildConfig({ 30: { ...usersVlan, state: 'shutdown' } });
    expect(vlanArea.nxos.planChange(currentConfig, buildConfig({ 30: usersVlan }))).toEqual([
      'vlan 30',
      '  no shutdown',
      'exit',
    ]);
  });

  it('creates a VLAN on IOS-XE', () => {
    expect(vlanArea.iosxe.planChange(buildConfig(), buildConfig({ 30: usersVlan }))).toEqual([
      {
        method: 'POST',
        path: VLAN_PATH,
        body: { 'Cisco-IOS-XE-vlan:vlan-list': [{ id: 30, name: 'USERS' }] },
      },
    ]);
  });

  it('removes a name on IOS-XE by deleting that leaf only', () => {
    const desiredConfig = buildConfig({ 30: { ...usersVlan, name: null } });
    expect(vlanArea.iosxe.planChange(buildConfig({ 30: usersVlan }), desiredConfig)).toEqual([
      { method: 'DELETE', path: `${VLAN_PATH}/Cisco-IOS-XE-vlan:vlan-list=30/name` },
    ]);
  });
});

describe('the form', () => {
  const formSchema = createVlanFormSchema(buildConfig({ 10: { name: 'WEB', state: 'active' } }));
  const validValues = { id: '30', name: 'USERS', state: 'active' };

  it.each([
    { id: '0' },
    { id: '4095' },
    { id: '10' },
    { name: 'WEB' },
    { name: 'TWO WORDS' },
    { name: 'N'.repeat(33) },
  ])('rejects %j', (invalidValue) => {
    expect(formSchema.safeParse({ ...validValues, ...invalidValue }).success).toBe(false);
  });

  it('keeps typed text from becoming a command or a path', () => {
    expectTextStaysText({
      formSchema,
      validValues,
      textFieldNames: ['id', 'name'],
      planOperations: (values) =>
        [vlanArea.nxos, vlanArea.iosxe].flatMap((planner) =>
          planner.planChange(buildConfig(), buildConfig({ [values.id]: createVlanSettings(values) })),
        ),
    });
  });
});

describe('refusals', () => {
  it.each([1, 1002, 1005])('refuses to delete VLAN %d', (vlanId) => {
    expect(vlanArea.findRefusal(buildConfig({ [vlanId]: usersVlan }), buildConfig())).toMatch(
      'cannot be deleted',
    );
  });

  it('refuses to suspend an extended-range VLAN on NX-OS', async () => {
    const plan = prepareConfigChange(await createTestConnection('dc1-leaf-01'), vlanArea, (config) =>
      setObject(config, 'vlans', '1006', { name: null, state: 'suspended' }),
    );
    await expect(plan).rejects.toThrow('cannot suspend VLANs 1006-4094');
  });

  it('refuses any change on a VTP client', () => {
    expect(
      vlanArea.findRefusal(buildConfig({}, { vtpMode: 'client' }), buildConfig({ 30: usersVlan })),
    ).toMatch('VTP client');
  });
});

describe('impact', () => {
  it('counts only the access ports that are up', () => {
    const liveState = buildLiveState({
      interfaces: [
        buildInterface({ name: 'Ethernet1/1' }),
        buildInterface({ name: 'Ethernet1/2', status: 'down' }),
      ],
      switchports: ['Ethernet1/1', 'Ethernet1/2'].map((interfaceName) => ({
        interfaceName,
        mode: 'access',
        accessVlanId: 30,
      })),
    });
    expect(vlanArea.assessImpact(buildConfig({ 30: usersVlan }), buildConfig(), liveState)).toMatchObject([
      { title: '1 active port will stop forwarding', detail: 'Eth1/1 is an access port in VLAN 30.' },
    ]);
  });

  it('says so when the ports could not be read', () => {
    const liveState = buildLiveState({ switchports: null });
    expect(vlanArea.assessImpact(buildConfig({ 30: usersVlan }), buildConfig(), liveState)).toMatchObject([
      { title: 'Affected ports could not be checked' },
    ]);
  });

  it('warns that a VTP server propagates the change', () => {
    const impacts = vlanArea.assessImpact(
      buildConfig({}, { vtpMode: 'server' }),
      buildConfig({ 30: usersVlan }),
      buildLiveState(),
    );
    expect(impacts).toMatchObject([{ title: 'This change reaches the whole VTP domain' }]);
  });

  it('warns about an ID that is reserved by default', () => {
    expect(
      vlanArea.assessImpact(buildConfig(), buildConfig({ 4000: usersVlan }), buildLiveState()),
    ).toMatchObject([{ title: 'VLAN 4000 may be reserved' }]);
  });
});
