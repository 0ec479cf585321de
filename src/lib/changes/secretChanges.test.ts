import { applyConfigChange, applyRequest, prepareConfigChange } from '../../../test/applyConfigChange';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../test/createTestEnvironment';
import { listRecords } from '../../../test/vlanChanges';
import { getConfigArea } from '../config/configAreas';
import { listObjectChanges, setObject } from '../config/objectChanges';
import { NATIVE_PATH } from '../drivers/iosxe/paths';
import { matchNodes } from '../drivers/nxos/configTree';
import { SECRET_MASK } from '../model/secret';
import { SwitchError } from '../model/switchError';
import { formatHistoryText } from './history/formatHistoryText';

jest.mock('../config/configAreas', () => ({ getConfigArea: jest.fn() }));

const TYPED_PASSWORD = 'Typed-Passw0rd-73';

const createUsersConfig = (usernames) => ({
  users: Object.fromEntries(usernames.map((name) => [name, { password: { secret: SECRET_MASK } }])),
});
const listUserChanges = (currentConfig, desiredConfig) =>
  listObjectChanges(currentConfig.users, desiredConfig.users);

/** The smallest area with a write-only secret. */
const passwordArea = {
  id: 'aaa',
  nxos: {
    readConfig: async (reader) =>
      createUsersConfig(
        matchNodes(await reader.readRunningConfig(), /^username (\S+) password/).map(
          ({ groups }) => groups[0],
        ),
      ),
    planChange: (...configs) =>
      listUserChanges(...configs).map(
        ({ key, after }) => `username ${key} password ${after.password.secret}`,
      ),
  },
  iosxe: {
    readConfig: async (reader) =>
      createUsersConfig((await reader.readNode(`${NATIVE_PATH}/username`)).map(({ name }) => name)),
    planChange: (...configs) =>
      listUserChanges(...configs).map(({ key, after }) => ({
        method: 'PATCH',
        path: NATIVE_PATH,
        body: {
          'Cisco-IOS-XE-native:native': {
            username: [{ name: key, secret: { encryption: '0', secret: after.password.secret } }],
          },
        },
      })),
  },
  formatConfig: ({ users }) =>
    Object.entries(users).map(([name, { password }]) => `username ${name} ${password.secret}`),
  describeChange(...configs) {
    const usernames = listUserChanges(...configs).map(({ key }) => key);
    return { title: 'Edit users', objectName: 'users', isDestructive: false, scope: { usernames } };
  },
};

const setPassword = (username) => (config) =>
  setObject(config, 'users', username, { password: { secret: TYPED_PASSWORD } });

describe.each(PLATFORM_SWITCHES)('a change with a secret on $platform', ({ switchName }) => {
  let context;
  beforeEach(async () => {
    getConfigArea.mockReturnValue(passwordArea);
    context = await createTestConnection(switchName);
  });

  it('sends the secret to the switch and keeps it out of storage and shared text', async () => {
    const { record } = await applyConfigChange(context, passwordArea, setPassword('guest'));
    await applyRequest(context, { type: 'saveConfig' });
    await applyRequest(context, { type: 'rollback', checkpointName: record.checkpointName });

    expect(context.simulatedSwitch.requestLog.find(({ kind }) => kind === 'config').body).toContain(
      TYPED_PASSWORD,
    );
    const keptText =
      context.services.keyValueStorage.getAllText() + formatHistoryText(listRecords(context), switchName);
    expect(keptText).not.toMatch(new RegExp(`${TYPED_PASSWORD}|\\$\\d\\$`));
  });

  it('masks the secret where the switch echoes it', async () => {
    const failure = new SwitchError('rejected', 'The command failed', `"${TYPED_PASSWORD}" is too simple`);
    context.connection.driver.sendOperations = async () => ({ appliedCount: 0, failure });

    const { record } = await applyConfigChange(context, passwordArea, setPassword('guest'));

    expect(record.error.switchMessage).toBe(`"${SECRET_MASK}" is too simple`);
  });

  it('treats the user’s own password as the management path', async () => {
    const plan = await prepareConfigChange(context, passwordArea, setPassword(context.connection.username));

    expect(plan).toMatchObject({ managementPath: { status: 'onPath' }, confirmationText: 'users' });
  });

  it('recognises the user’s own account in another letter case', async () => {
    const { username } = context.connection;
    context.connection.username = username.toUpperCase();
    const plan = await prepareConfigChange(context, passwordArea, setPassword(username));
    expect(plan).toMatchObject({
      managementPath: { status: 'onPath' },
      draft: { newLoginPassword: TYPED_PASSWORD },
    });
  });

  it('continues with the user’s own new password once it logs in', async () => {
    const { runtime, connection, profile } = context;

    const { record } = await applyConfigChange(context, passwordArea, setPassword(connection.username));

    expect(record).toMatchObject({ state: 'applied', loginCheck: 'passwordUpdated' });
    expect((await runtime.credentialStore.loadCredential(profile)).password).toBe(TYPED_PASSWORD);
  });

  it('records a refused login and keeps the saved password', async () => {
    const { runtime, connection, profile, simulatedSwitch } = context;
    const isAfterWrite = () => simulatedSwitch.requestLog.some(({ kind }) => kind === 'config');
    simulatedSwitch.faults.selectRequestFault = ({ kind, headers }) =>
      kind === 'read' && isAfterWrite() && !headers.cookie ? 'http401' : null;

    const { record } = await applyConfigChange(context, passwordArea, setPassword(connection.username));

    expect(record.loginCheck).toBe('refused');
    expect((await runtime.credentialStore.loadCredential(profile)).password).not.toBe(TYPED_PASSWORD);
  });

  it('does not call a password change partly applied after a 403', async () => {
    await applyConfigChange(context, passwordArea, setPassword('guest'));
    context.simulatedSwitch.faults.selectRequestFault = ({ kind }) => (kind === 'config' ? 'http403' : null);
    const { record } = await applyConfigChange(context, passwordArea, setPassword('guest'));
    expect(record).toMatchObject({ state: 'failed', readBack: 'unchanged' });
  });

  it('leaves a password change unknown when its reply is lost', async () => {
    await applyConfigChange(context, passwordArea, setPassword('guest'));
    context.simulatedSwitch.faults.selectRequestFault = ({ kind }) =>
      kind === 'config' ? 'lostReply' : null;

    const { record } = await applyConfigChange(context, passwordArea, setPassword('guest'));

    expect(record).toMatchObject({ state: 'outcomeUnknown', readBack: 'unverifiable' });
  });
});
