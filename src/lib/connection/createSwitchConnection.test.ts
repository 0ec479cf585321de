import { createTestConnection, PLATFORM_SWITCHES } from '../../../test/createTestEnvironment';
import { setLinkState } from '../store/connectionSlice';

const DAY_MS = 24 * 60 * 60 * 1000;

describe.each(PLATFORM_SWITCHES)('the write guard on $platform', ({ switchName }) => {
  it('sends no write without an entitlement', async () => {
    const { connection, simulatedSwitch } = await createTestConnection(switchName, { isSubscriber: false });
    await expect(connection.driver.runAction({ type: 'saveConfig' })).rejects.toMatchObject({
      kind: 'readOnly',
    });
    expect(simulatedSwitch.requestLog.filter(({ kind }) => kind !== 'read')).toEqual([]);
  });

  it('allows a write when the entitlement expired less than 3 days ago', async () => {
    const { connection, services, simulatedSwitch } = await createTestConnection(switchName);
    services.clock.advanceTime((365 + 2.9) * DAY_MS);
    await connection.driver.runAction({ type: 'saveConfig' });
    expect(simulatedSwitch.requestLog.map(({ kind }) => kind)).toContain('save');
  });

  it('rejects a write when the entitlement expired more than 3 days ago', async () => {
    const { connection, services } = await createTestConnection(switchName);
    services.clock.advanceTime((365 + 3.1) * DAY_MS);
    await expect(connection.driver.runAction({ type: 'saveConfig' })).rejects.toMatchObject({
      kind: 'readOnly',
    });
  });

  it('rejects a write while the link is down', async () => {
    const { connection, runtime } = await createTestConnection(switchName);
    runtime.store.dispatch(setLinkState(false));
    await expect(connection.driver.runAction({ type: 'saveConfig' })).rejects.toMatchObject({
      kind: 'offline',
    });
  });
});
