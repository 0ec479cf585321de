import { applyPlan, applyRequest } from '../../../test/applyConfigChange';
import { createTestConnection } from '../../../test/createTestEnvironment';
import { applyVlanChange, prepareVlanChange } from '../../../test/vlanChanges';
import { createInterfaceRequest } from './createInterfaceRequest';
import { prepareChange } from './prepareChange';

function injectReadFault({ simulatedSwitch }, requestText, fault) {
  simulatedSwitch.faults.selectRequestFault = ({ path, body }) =>
    `${path} ${body}`.includes(requestText) ? fault : null;
}

it('shows no preview when the connection drops before the impact is read', async () => {
  const context = await createTestConnection('hq-floor2');
  injectReadFault(context, 'interfaces-oper', 'unreachable');
  await expect(prepareVlanChange(context, { 99: null })).rejects.toMatchObject({ kind: 'unreachable' });
});

it('names a table that the impact assessment could not read', async () => {
  const context = await createTestConnection('dc1-leaf-01');
  injectReadFault(context, 'show spanning-tree', 'timeout');
  const request = createInterfaceRequest('Ethernet1/7', { accessVlanId: 10 }, { accessVlanId: 1 });
  const { impacts } = await prepareChange(context.runtime, context.connection, request);
  expect(impacts).toContainEqual(
    expect.objectContaining({ severity: 'warning', detail: expect.stringContaining('spanning tree') }),
  );
});

it('rolls back when the rollback patch times out', async () => {
  const context = await createTestConnection('dc1-leaf-01');
  const { checkpointName } = await applyVlanChange(context, { 300: 'A' });
  injectReadFault(context, 'show diff', 'timeout');
  const { record } = await applyRequest(context, { type: 'rollback', checkpointName });
  expect(record).toMatchObject({ state: 'applied', readBack: 'matches' });
});

it('requires the typed confirmation for the result’s rollback when its patch times out', async () => {
  const context = await createTestConnection('dc1-leaf-01');
  const { checkpointName } = await applyVlanChange(context, { 300: 'A' });
  injectReadFault(context, 'show diff', 'timeout');
  const request = { type: 'rollback', checkpointName, isResultOffer: true };
  const plan = await prepareChange(context.runtime, context.connection, request);
  expect(plan.confirmationText).toBe(checkpointName);
});

describe('a save on NX-OS', () => {
  let context;
  const prepareSave = () => prepareChange(context.runtime, context.connection, { type: 'saveConfig' });

  beforeEach(async () => {
    context = await createTestConnection('dc1-leaf-01');
    await applyVlanChange(context, { 300: 'A' });
  });

  it('succeeds when the difference times out', async () => {
    injectReadFault(context, 'running-config diff', 'timeout');
    expect((await applyPlan(context, await prepareSave())).record.state).toBe('applied');
  });

  it('is not called applied when it timed out and its preview had no difference', async () => {
    injectReadFault(context, 'running-config diff', 'truncatedBody');
    const plan = await prepareSave();
    const { faults, requestLog } = context.simulatedSwitch;
    faults.selectRequestFault = ({ kind }) => {
      if (kind === 'save') return 'timeout';
      return requestLog.some((request) => request.kind === 'save') ? null : 'truncatedBody';
    };
    expect((await applyPlan(context, plan)).record.state).toBe('outcomeUnknown');
  });

  it('is not called failed because one previewed line differs again', async () => {
    const { driver } = context.connection;
    const { runAction } = driver;
    context.simulatedSwitch.device.applyOperatorEdit(['interface Ethernet1/7', 'description spare']);
    driver.runAction = async (action) => {
      await runAction(action);
      context.simulatedSwitch.device.applyOperatorEdit(['interface Ethernet1/8', 'description spare']);
    };
    expect((await applyPlan(context, await prepareSave())).record.state).toBe('applied');
  });
});
