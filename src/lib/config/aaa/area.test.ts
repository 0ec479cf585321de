import { applyConfigChange, applyRequest, prepareConfigChange } from '../../../../test/applyConfigChange';
import { addServerGroup } from '../../../../test/areas/aaaScenarios';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { ChangeRefusedError } from '../../changes/ChangeRefusedError';
import { prepareChange } from '../../changes/prepareChange';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { removeObject, setObject } from '../objectChanges';
import { vlanArea } from '../vlan/area';
import { aaaArea } from './area';
import { parseIosxeAaaConfig } from './iosxeReading';
import { parseNxosAaaConfig } from './nxosReading';

describe('refusals', () => {
  const config = parseNxosAaaConfig(
    parseConfigTree(`
username ops password 5 $5$a$b  role network-admin
username keyonly password 5 !  role network-admin
username viewer password 5 $5$a$b  role network-operator
tacacs-server host 192.0.2.40
aaa group server tacacs+ OPS
    server 192.0.2.40
aaa accounting default group OPS`),
  );

  it.each([
    ['deleting the logged-in user', removeObject(config, 'users', 'viewer'), /logged in as Viewer/],
    [
      'deleting the last administrator with a password',
      removeObject(config, 'users', 'ops'),
      /last local administrator/,
    ],
    [
      'demoting the last administrator',
      setObject(config, 'users', 'ops', config.users.viewer),
      /last local administrator/,
    ],
    [
      'deleting a server of a group',
      removeObject(config, 'servers', 'tacacs 192.0.2.40'),
      /from group OPS first/,
    ],
    ['deleting a group that accounting uses', removeObject(config, 'groups', 'OPS'), /uses this group/],
    [
      'a group after the fallback on NX-OS',
      setObject(config, 'methodLists', 'default', ['local', 'group OPS']),
      /groups first/,
    ],
  ])('refuses %s', (_name, desiredConfig, expectedRefusal) => {
    expect(aaaArea.findRefusal(config, desiredConfig, { username: 'Viewer' })).toMatch(expectedRefusal);
  });

  it('allows deleting one of two administrators', () => {
    const currentConfig = setObject(config, 'users', 'second', config.users.ops);
    expect(aaaArea.findRefusal(currentConfig, config, { username: 'ops' })).toBeNull();
  });

  it('refuses demoting the logged-in user', () => {
    const currentConfig = setObject(config, 'users', 'viewer', config.users.ops);
    expect(aaaArea.findRefusal(currentConfig, config, { username: 'viewer' })).toMatch(/could not undo/);
  });

  it('refuses a server edit that would stay pending until it is distributed', () => {
    const currentConfig = parseNxosAaaConfig(
      parseConfigTree('tacacs+ distribute\ntacacs-server host 192.0.2.40'),
    );
    expect(
      aaaArea.findRefusal(currentConfig, { ...currentConfig, servers: {} }, { username: 'ops' }),
    ).toContain('“tacacs+ distribute”');
  });

  it('refuses local-only logins without a local administrator', () => {
    const currentConfig = { ...config, users: {} };
    const desiredConfig = setObject(currentConfig, 'methodLists', 'console', ['local']);
    expect(aaaArea.findRefusal(currentConfig, desiredConfig, { username: 'remote' })).toMatch(
      /No local administrator/,
    );
  });
});

describe.each(PLATFORM_SWITCHES)('on $platform', ({ switchName }) => {
  it('treats a method list without a local fallback as a management-path change', async () => {
    const testConnection = await createTestConnection(switchName);
    await addServerGroup(testConnection);

    const plan = await prepareConfigChange(testConnection, aaaArea, (config) =>
      setObject(config, 'methodLists', 'default', ['group OPS']),
    );

    expect(plan.managementPath.status).toBe('onPath');
    expect(plan.impacts).toContainEqual(
      expect.objectContaining({ severity: 'danger', title: 'No local fallback' }),
    );
  });

  it('adopts a new password of the logged-in user', async () => {
    const { record } = await applyConfigChange(await createTestConnection(switchName), aaaArea, (config) =>
      setObject(config, 'users', 'admin', { ...config.users.admin, password: { secret: 'New-Phrase-1' } }),
    );
    expect(record).toMatchObject({ state: 'applied', loginCheck: 'passwordUpdated' });
  });

  it('does not recreate a deleted user without its password', async () => {
    const testConnection = await createTestConnection(switchName);
    const { request } = await prepareConfigChange(testConnection, aaaArea, (config) =>
      setObject(config, 'users', 'viewer', config.users.admin),
    );
    await applyConfigChange(testConnection, aaaArea, (config) => removeObject(config, 'users', 'viewer'));

    await expect(prepareChange(testConnection.runtime, testConnection.connection, request)).rejects.toThrow(
      ChangeRefusedError,
    );
  });
});

it('changes the VRF and source interface of an IOS-XE group in one request', () => {
  const group = { protocol: 'tacacs', serverNames: [], vrfName: 'default', sourceInterface: 'Vlan99' };
  const config = setObject(parseIosxeAaaConfig({}), 'groups', 'OPS', group);
  const movedGroup = { ...group, vrfName: 'Mgmt-vrf', sourceInterface: 'GigabitEthernet0/0' };
  expect(
    aaaArea.iosxe.planChange(
      { ...config, context: { needsNewModel: false } },
      setObject(config, 'groups', 'OPS', movedGroup),
    ),
  ).toEqual([
    {
      method: 'PUT',
      path: `${NATIVE_PATH}/aaa/Cisco-IOS-XE-aaa:group/server/tacacsplus=OPS/ip`,
      body: {
        'Cisco-IOS-XE-aaa:ip': {
          vrf: { forwarding: 'Mgmt-vrf' },
          tacacs: { 'source-interface': { GigabitEthernet: '0/0' } },
        },
      },
    },
  ]);
});

describe('logins through a server group', () => {
  async function applyLoginMethods(methods, vrfName) {
    const testConnection = await createTestConnection('dc1-leaf-01');
    await addServerGroup(testConnection, { vrfName });
    const { record } = await applyConfigChange(testConnection, aaaArea, (config) =>
      setObject(config, 'methodLists', 'default', methods),
    );
    return { testConnection, record };
  }

  it('reports a lockout and rolls it back with the existing session', async () => {
    const { testConnection, record } = await applyLoginMethods(['group OPS'], 'management');
    expect(record.loginCheck).toBe('refused');

    await applyRequest(testConnection, { type: 'rollback', checkpointName: record.checkpointName });

    expect(await testConnection.connection.driver.verifyLogin()).toBe(true);
  });

  it.each([
    ['management', 'offPath'],
    ['LAB', 'onPath'],
  ])('with servers in VRF %s, assesses the VLAN of VRF LAB as %s', async (vrfName, expectedStatus) => {
    const { testConnection } = await applyLoginMethods(['group OPS', 'local'], vrfName);
    const plan = await prepareConfigChange(testConnection, vlanArea, (config) =>
      removeObject(config, 'vlans', '200'),
    );
    expect(plan.managementPath.status).toBe(expectedStatus);
  });
});
