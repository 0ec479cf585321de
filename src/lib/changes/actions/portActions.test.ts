import { applyPlan, applyRequest } from '../../../../test/applyConfigChange';
import { createTestConnection } from '../../../../test/createTestEnvironment';
import { readAreaConfig } from '../../config/areaAccess';
import { interfaceArea } from '../../config/interface/area';
import { createInterfaceRequest } from '../createInterfaceRequest';
import { findFollowUpOffer } from '../history/recordOffers';
import { prepareChange } from '../prepareChange';

const PHONE_PORT = 'GigabitEthernet1/0/1';

async function readInterface({ connection }, interfaceName) {
  return (await connection.driver.getInterfaces()).find(({ name }) => name === interfaceName);
}

function prepareAction({ runtime, connection }, type, interfaceName) {
  return prepareChange(runtime, connection, { type, interfaceName });
}

describe.each([
  ['dc1-leaf-01', 'Ethernet1/9', 'Ethernet1/7'],
  ['hq-floor2', 'GigabitEthernet1/0/21', 'GigabitEthernet1/0/18'],
])('on %s', (switchName, errDisabledName, erroredName) => {
  it('recovers an err-disabled port with a bounce', async () => {
    const testConnection = await createTestConnection(switchName);
    const { record } = await applyRequest(testConnection, {
      type: 'bouncePort',
      interfaceName: errDisabledName,
    });
    expect(record).toMatchObject({
      state: 'applied',
      isDestructive: true,
      checkpointName: expect.any(String),
    });
    expect((await readInterface(testConnection, errDisabledName)).status).toBe('up');
  });

  it('offers to enable a port that an interrupted bounce left down', async () => {
    const testConnection = await createTestConnection(switchName);
    const plan = await prepareAction(testConnection, 'bouncePort', erroredName);
    testConnection.simulatedSwitch.faults.failAfterOperationCount = plan.operations.length - 1;
    const offer = findFollowUpOffer((await applyPlan(testConnection, plan)).record);
    testConnection.simulatedSwitch.resetFaults();
    expect(offer.title).toMatch(/may still be down$/);

    await applyRequest(testConnection, offer.request);

    expect((await readInterface(testConnection, erroredName)).status).toBe('up');
  });

  it('offers nothing when the switch refused the whole bounce', async () => {
    const testConnection = await createTestConnection(switchName);
    testConnection.simulatedSwitch.faults.failAfterOperationCount = 0;
    const { record } = await applyRequest(testConnection, { type: 'bouncePort', interfaceName: erroredName });
    expect([record.state, findFollowUpOffer(record)]).toEqual(['failed', null]);
  });

  it('clears counters without a checkpoint', async () => {
    const { record } = await applyRequest(await createTestConnection(switchName), {
      type: 'clearCounters',
      interfaceName: erroredName,
    });
    expect(record).toMatchObject({
      state: 'applied',
      readBack: 'matches',
      isDestructive: false,
      checkpointName: null,
    });
  });
});

it('does not claim that a bounce happened when its reply is lost', async () => {
  const testConnection = await createTestConnection('dc1-leaf-01');
  testConnection.simulatedSwitch.faults.selectRequestFault = ({ body }) =>
    body?.includes('no shutdown') ? 'lostReply' : null;
  const { record } = await applyRequest(testConnection, { type: 'bouncePort', interfaceName: 'Ethernet1/7' });
  expect([record.state, findFollowUpOffer(record).actionLabel]).toEqual(['outcomeUnknown', 'Enable Eth1/7']);
});

describe('a power cycle', () => {
  async function connectWithStaticPower() {
    const testConnection = await createTestConnection('hq-floor2');
    await applyRequest(
      testConnection,
      createInterfaceRequest(PHONE_PORT, { poeMode: 'auto' }, { poeMode: 'static max 15400' }),
    );
    return testConnection;
  }

  it('removes the power and restores it', async () => {
    const testConnection = await createTestConnection('hq-floor2');
    const { plan, record } = await applyRequest(testConnection, {
      type: 'cyclePoe',
      interfaceName: PHONE_PORT,
    });
    expect(plan.operationTexts).toEqual([
      expect.stringMatching(/^PATCH[^]*never-choice/),
      expect.stringMatching(/^DELETE.*never-choice/),
    ]);
    expect(record).toMatchObject({ state: 'applied', appliedCount: 2 });
  });

  it('keeps a static allocation', async () => {
    const testConnection = await connectWithStaticPower();
    const expectedConfig = testConnection.simulatedSwitch.device.getRunningConfig();
    await applyRequest(testConnection, { type: 'cyclePoe', interfaceName: PHONE_PORT });
    expect(testConnection.simulatedSwitch.device.getRunningConfig()).toBe(expectedConfig);
  });

  it('offers to restore the allocation after an interruption', async () => {
    const testConnection = await connectWithStaticPower();
    testConnection.simulatedSwitch.faults.selectRequestFault = ({ method, path }) =>
      method === 'DELETE' && path.endsWith('never-choice') ? 'timeout' : null;
    const { record } = await applyRequest(testConnection, { type: 'cyclePoe', interfaceName: PHONE_PORT });
    testConnection.simulatedSwitch.resetFaults();

    await applyRequest(testConnection, findFollowUpOffer(record).request);

    const { interfaces } = await readAreaConfig(interfaceArea, testConnection.connection.driver);
    expect(interfaces[PHONE_PORT].poeMode).toBe('static max 15400');
  });

  it('warns that this phone may be behind the access point', async () => {
    const { impacts } = await prepareAction(
      await createTestConnection('hq-floor2'),
      'cyclePoe',
      'GigabitEthernet1/0/45',
    );
    expect(impacts.map(({ title }) => title)).toEqual(
      expect.arrayContaining(['Gi1/0/45 serves an access point', 'The port could stay off']),
    );
  });
});

it.each([
  ['bouncePort', 'dc1-leaf-01', 'mgmt0', 'A bounce could cut you off'],
  ['bouncePort', 'hq-floor2', 'TenGigabitEthernet1/1/1', 'A bounce could cut you off'],
  ['bouncePort', 'dc1-leaf-01', 'Ethernet1/19', 'Eth1/19 is shut down'],
  ['cyclePoe', 'dc1-leaf-01', 'Ethernet1/7', 'Eth1/7 does not supply power'],
  ['clearCounters', 'dc1-leaf-01', 'all', 'This switch has no all'],
])('refuses %s on %s %s', async (type, switchName, interfaceName, expectedMessage) => {
  await expect(prepareAction(await createTestConnection(switchName), type, interfaceName)).rejects.toThrow(
    expectedMessage,
  );
});
