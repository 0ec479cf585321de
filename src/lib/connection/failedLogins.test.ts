import { createTestConnection, PLATFORM_SWITCHES } from '../../../test/createTestEnvironment';

async function connectAndRefuseLogins(switchName) {
  const { connection, simulatedSwitch, services } = await createTestConnection(switchName);
  const { driver } = connection;
  await driver.getOverview();
  simulatedSwitch.requestLog.length = 0;
  simulatedSwitch.faults.selectRequestFault = () => 'http401';
  const readConcurrently = () =>
    Promise.allSettled([driver.getVlans(), driver.getSpanningTree(), driver.getRunningConfig()]);
  return { driver, clock: services.clock, requestLog: simulatedSwitch.requestLog, readConcurrently };
}

it.each(PLATFORM_SWITCHES)(
  'does not multiply failed logins on $platform when the password changes between polls',
  async ({ platform, switchName }) => {
    const { clock, requestLog, readConcurrently } = await connectAndRefuseLogins(switchName);
    clock.advanceTime(600_000);
    await readConcurrently();
    // IOS-XE needs a second request to tell a refused login from a refused path.
    expect(requestLog).toHaveLength(platform === 'nxos' ? 1 : 2);
  },
);

it('fails only one more IOS-XE login after a login check was refused', async () => {
  const { driver, requestLog, readConcurrently } = await connectAndRefuseLogins('hq-floor2');
  await driver.verifyLogin();
  await readConcurrently();
  expect(requestLog).toHaveLength(2);
});
