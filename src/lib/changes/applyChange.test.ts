import { applyPlan } from '../../../test/applyConfigChange';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../test/createTestEnvironment';
import { restartApp } from '../../../test/restartApp';
import { applyVlanChange, listRecords, prepareVlanChange, readVlanName } from '../../../test/vlanChanges';
import { WRITE_TIMEOUT_MS } from '../transport/timeouts';
import { applyChange } from './applyChange';
import { formatOperation } from './formatOperation';
import { createUndoRequest } from './history/recordOffers';
import { prepareChange } from './prepareChange';
import { recoverChanges } from './recoverChanges';

describe.each(PLATFORM_SWITCHES)('applyChange on $platform', ({ platform, switchName }) => {
  let context;
  let device;
  let faults;
  const listWrites = () => context.simulatedSwitch.requestLog.filter(({ kind }) => kind !== 'read');
  const listWriteKinds = () => listWrites().map(({ kind }) => kind);
  const startApply = (plan, options) => applyChange(context.runtime, context.connection, plan, options);

  function injectConfigFault(fault) {
    faults.selectRequestFault = ({ kind }) => (kind === 'config' ? fault : null);
  }

  function disconnectAfterConfig() {
    faults.selectRequestFault = ({ kind }) => {
      if (kind !== 'config') return null;
      faults.connectionError = 'unreachable';
      return 'lostReply';
    };
  }

  beforeEach(async () => {
    context = await createTestConnection(switchName);
    ({ device, faults } = context.simulatedSwitch);
    await context.runtime.persistor.flush();
  });

  it('takes a checkpoint, sends the change and verifies it', async () => {
    const record = await applyVlanChange(context, { 300: 'USERS' });

    expect(record).toMatchObject({ title: 'Create VLAN 300', state: 'applied', readBack: 'matches' });
    expect(record.checkpointName).toMatch(/^app-\d{8}-\d{6}$/);
    expect(listWriteKinds()).toEqual(['checkpoint', 'config']);
    expect(await readVlanName(context, 300)).toBe('USERS');
  });

  it('sends exactly the previewed text, with RESTCONF members in the previewed order', async () => {
    const { operationTexts } = await applyVlanChange(context, { 300: 'USERS' });

    const sentTexts = listWrites()
      .filter(({ kind }) => kind === 'config')
      .flatMap(({ method, path, body }) =>
        platform === 'nxos'
          ? JSON.parse(body).map(({ params }) => params.cmd)
          : formatOperation({ method, path, body: JSON.parse(body) }),
      );
    expect(sentTexts).toEqual(operationTexts.map((text) => text.trim()));
  });

  it('writes nothing while previewing', async () => {
    await prepareVlanChange(context, { 20: null });

    expect(listWrites()).toEqual([]);
  });

  it('refuses a request that changes nothing', async () => {
    await expect(prepareVlanChange(context, {})).rejects.toMatchObject({ reason: 'nothingToChange' });
  });

  it('stores the record before each step', async () => {
    const storedStates = [];
    const onProgress = ({ profileId, id }) =>
      storedStates.push(
        JSON.parse(context.services.keyValueStorage.getString(`change/${profileId}/${id}`)).data.state,
      );

    await startApply(await prepareVlanChange(context, { 300: 'USERS' }), { onProgress });

    expect(storedStates).toEqual(['checkpointing', 'applying', 'verifying']);
  });

  it('writes nothing when the record cannot be stored', async () => {
    const plan = await prepareVlanChange(context, { 300: 'USERS' });
    context.services.keyValueStorage.isFull = true;

    await expect(startApply(plan)).rejects.toMatchObject({ reason: 'storageFailed' });
    expect(listWrites()).toEqual([]);
  });

  it('still reports the outcome when storage fails after the write started', async () => {
    const onProgress = ({ state }) => (context.services.keyValueStorage.isFull = state !== 'checkpointing');

    await startApply(await prepareVlanChange(context, { 300: 'USERS' }), { onProgress });

    expect(listRecords(context)[0].state).toBe('applied');
  });

  it('keeps the phone awake until the change is verified', async () => {
    let stateAtRelease;
    context.services.runUninterrupted = (runTask) =>
      runTask().finally(() => (stateAtRelease = listRecords(context)[0].state));
    await applyVlanChange(context, { 300: 'USERS' });
    expect(stateAtRelease).toBe('applied');
  });

  it('applies a plan once when it is submitted twice', async () => {
    const plan = await prepareVlanChange(context, { 300: 'USERS' });

    await Promise.all([startApply(plan), startApply(plan)]);

    expect(listWriteKinds()).toEqual(['checkpoint', 'config']);
  });

  it('refuses a second change while one is running', async () => {
    const plans = [
      await prepareVlanChange(context, { 300: 'A' }),
      await prepareVlanChange(context, { 301: 'B' }),
    ];

    const [, secondResult] = await Promise.allSettled(plans.map((plan) => startApply(plan)));

    expect(secondResult.reason).toMatchObject({ reason: 'busy' });
  });

  it('refuses to apply without an entitlement', async () => {
    context = await createTestConnection(switchName, { isSubscriber: false });

    await expect(applyVlanChange(context, { 300: 'USERS' })).rejects.toMatchObject({ kind: 'readOnly' });
  });

  it('writes nothing when another operator edits the same object after the preview', async () => {
    const plan = await prepareVlanChange(context, { 20: 'LOCAL_EDIT' });
    device.setVlanName(20, 'REMOTE_EDIT');

    expect(await startApply(plan)).toEqual({ outcome: 'drifted' });
    expect(listWrites()).toEqual([]);
  });

  it('shows the other operator’s edit as a conflict in the updated preview', async () => {
    const { request } = await prepareVlanChange(context, { 20: 'LOCAL_EDIT' });
    device.setVlanName(20, 'REMOTE_EDIT');

    const plan = await prepareChange(context.runtime, context.connection, request);

    expect(plan.diffLines).toContainEqual({ kind: 'removed', text: '  name REMOTE_EDIT' });
    expect(plan.confirmationText).toBe('VLAN 20');
  });

  it('applies despite another operator’s edit to another object', async () => {
    const plan = await prepareVlanChange(context, { 20: 'LOCAL_EDIT' });
    device.setVlanName(301, 'REMOTE_EDIT');

    expect((await applyPlan(context, plan)).record.state).toBe('applied');
  });

  it('sends no configuration when the checkpoint fails', async () => {
    faults.failCheckpoint = true;

    const record = await applyVlanChange(context, { 300: 'USERS' });

    expect(record).toMatchObject({
      state: 'failed',
      checkpointName: null,
      error: { switchMessage: expect.any(String) },
    });
    expect(listWriteKinds()).toEqual(['checkpoint']);
  });

  it('sends no configuration when the app resumes long after the drift check', async () => {
    faults.selectRequestFault = ({ kind }) => {
      if (kind === 'checkpoint') context.services.clock.advanceTime(3_600_000);
      return null;
    };
    expect(await applyVlanChange(context, { 300: 'USERS' })).toMatchObject({ state: 'failed', reply: null });
    expect(listWriteKinds()).toEqual(['checkpoint']);
  });

  it('records the accepted operations and the switch’s message after a partial failure', async () => {
    faults.failAfterOperationCount = 1;

    const record = await applyVlanChange(context, { 10: null, 20: null });

    expect(record).toMatchObject({
      state: 'failed',
      appliedCount: 1,
      readBack: 'differs',
      error: { switchMessage: expect.any(String) },
    });
  });

  it('reports a 403 as a lack of privilege and does not retry', async () => {
    injectConfigFault('http403');

    const record = await applyVlanChange(context, { 300: 'USERS' });

    expect(record.error.title).toBe('Account lacks privilege');
    expect(listWriteKinds()).toEqual(['checkpoint', 'config']);
  });

  it('fails an acknowledged change that is still absent after 30 seconds', async () => {
    faults.discardConfig = true;

    const record = await applyVlanChange(context, { 300: 'USERS' });

    expect(record).toMatchObject({ state: 'failed', reply: 'accepted', readBack: 'unchanged' });
    expect(record.finishedAt - record.createdAt).toBeGreaterThanOrEqual(30_000);
  });

  it('verifies a setting that applies late', async () => {
    faults.discardConfig = true;
    context.services.clock.waitForDelay = async () => {
      faults.discardConfig = false;
      device.setVlanName(300, 'USERS');
    };

    expect((await applyVlanChange(context, { 300: 'USERS' })).state).toBe('applied');
  });

  it('leaves the outcome unknown when the connection is lost during the write', async () => {
    disconnectAfterConfig();

    expect((await applyVlanChange(context, { 300: 'USERS' })).state).toBe('outcomeUnknown');
  });

  it('resolves an unknown outcome on the next connection', async () => {
    disconnectAfterConfig();
    await applyVlanChange(context, { 300: 'USERS' });
    context.simulatedSwitch.resetFaults();
    context = await restartApp(context);

    await recoverChanges(context.runtime, context.connection);

    expect(listRecords(context)[0]).toMatchObject({ state: 'applied', error: null });
  });

  it('calls a timed-out write failed only once it can no longer be running', async () => {
    injectConfigFault('timeout');
    expect((await applyVlanChange(context, { 300: 'USERS' })).state).toBe('outcomeUnknown');
    context.services.clock.advanceTime(WRITE_TIMEOUT_MS);

    await recoverChanges(context.runtime, context.connection);

    expect(listRecords(context)[0].state).toBe('failed');
  });

  it('does not credit a timed-out write with the result of its repetition', async () => {
    injectConfigFault('timeout');
    await applyVlanChange(context, { 300: 'USERS' });
    injectConfigFault(null);
    await applyVlanChange(context, { 300: 'USERS' });
    context.services.clock.advanceTime(WRITE_TIMEOUT_MS);

    await recoverChanges(context.runtime, context.connection);

    expect(listRecords(context).map(({ state }) => state)).toEqual(['applied', 'failed']);
  });

  it('undoes one change and keeps another operator’s later work', async () => {
    const record = await applyVlanChange(context, { 300: 'USERS' });
    device.setVlanName(301, 'REMOTE_EDIT');

    await applyPlan(
      context,
      await prepareChange(context.runtime, context.connection, createUndoRequest(record)),
    );

    expect([await readVlanName(context, 300), await readVlanName(context, 301)]).toEqual([
      undefined,
      'REMOTE_EDIT',
    ]);
  });
});

describe('the management path of a simulated switch', () => {
  it('is named first when the management VLAN is deleted', async () => {
    const plan = await prepareVlanChange(await createTestConnection('hq-floor2'), { 99: null });

    expect(plan.impacts[0]).toMatchObject({
      severity: 'danger',
      title: 'This change may cut off your access',
    });
  });

  it('excludes a data VLAN when the session uses the management port', async () => {
    const plan = await prepareVlanChange(await createTestConnection('dc1-leaf-01'), { 20: null });

    expect(plan.managementPath).toEqual({ status: 'offPath', detail: 'You are connected through mgmt0' });
  });
});

it('waits for an IOS-XE datastore lock and then sends the write', async () => {
  const context = await createTestConnection('hq-floor2');
  const pendingFaults = ['http409'];
  context.simulatedSwitch.faults.selectRequestFault = ({ kind }) =>
    (kind === 'config' && pendingFaults.pop()) || null;

  expect((await applyVlanChange(context, { 300: 'USERS' })).state).toBe('applied');
});
