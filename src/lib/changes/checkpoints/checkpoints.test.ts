import { applyRequest } from '../../../../test/applyConfigChange';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { applyVlanChange, prepareVlanChange } from '../../../../test/vlanChanges';
import { createManualCheckpoint, deleteCheckpoint } from './checkpointCommands';

async function applyChanges(context, changeCount) {
  const records = [];
  for (let index = 0; index < changeCount; index++)
    records.push(await applyVlanChange(context, { [300 + index]: `V${index}` }));
  return records;
}

async function listCheckpointNames({ connection }) {
  return (await connection.driver.getCheckpoints())
    .filter(({ isSystem }) => !isSystem)
    .map(({ name }) => name);
}

async function fillTable(context, checkpointCount) {
  for (let index = (await listCheckpointNames(context)).length; index < checkpointCount; index++) {
    context.simulatedSwitch.device.addCheckpoint(`other-${index}`);
  }
}

describe.each(PLATFORM_SWITCHES)('checkpoints on $platform', ({ switchName }) => {
  describe('after 25 changes in a row', () => {
    let records;
    let manualName;
    let listedNames;

    beforeAll(async () => {
      const context = await createTestConnection(switchName);
      context.simulatedSwitch.device.addCheckpoint('app-20200101-000000');
      manualName = await createManualCheckpoint(context, 'Before the window');
      records = await applyChanges(context, 25);
      listedNames = await listCheckpointNames(context);
    }, 60_000);

    it('has applied every change', () => {
      expect(records.map(({ state }) => state)).toEqual(Array(25).fill('applied'));
    });

    it('has never reused a name', () => {
      expect(new Set(records.map(({ checkpointName }) => checkpointName)).size).toBe(25);
    });

    it('keeps the five newest automatic checkpoints', () => {
      expect(records.filter(({ checkpointName }) => listedNames.includes(checkpointName))).toEqual(
        records.slice(-5),
      );
    });

    it('keeps a manual checkpoint and another install’s automatic one', () => {
      expect(listedNames).toEqual(expect.arrayContaining([manualName, 'app-20200101-000000']));
    });
  });

  it('keeps the checkpoint of an unresolved change', async () => {
    const context = await createTestConnection(switchName);
    context.simulatedSwitch.faults.selectRequestFault = ({ kind }) => (kind === 'config' ? 'timeout' : null);
    const { checkpointName } = await applyVlanChange(context, { 400: 'LOST' });
    context.simulatedSwitch.resetFaults();

    await applyChanges(context, 6);

    expect(await listCheckpointNames(context)).toContain(checkpointName);
  });

  it('deletes a checkpoint on request', async () => {
    const context = await createTestConnection(switchName);
    const name = await createManualCheckpoint(context, '');

    await deleteCheckpoint(context, name);

    expect(await listCheckpointNames(context)).not.toContain(name);
  });
});

describe('the NX-OS checkpoint table', () => {
  let context;
  beforeEach(async () => {
    context = await createTestConnection('dc1-leaf-01');
  });

  it('reuses its last slot when other operators hold nine', async () => {
    await fillTable(context, 9);

    expect((await applyChanges(context, 2)).map(({ state }) => state)).toEqual(['applied', 'applied']);
  });

  it('refuses a change when other operators hold all ten', async () => {
    await fillTable(context, 10);

    await expect(prepareVlanChange(context, { 300: 'A' })).rejects.toMatchObject({
      reason: 'checkpointTableFull',
    });
  });

  it.each([{ type: 'rollback', checkpointName: 'other-9' }, { type: 'saveConfig' }])(
    'allows $type when it is full',
    async (request) => {
      await fillTable(context, 10);
      context.simulatedSwitch.device.setVlanName(300, 'REMOTE_EDIT');

      expect((await applyRequest(context, request)).record.state).toBe('applied');
    },
  );
});
