import { createResponse } from '../../../../test/fakes/scriptedNxapi';
import {
  createDataResponse,
  createErrorResponse,
  createScriptedIosxeDriver,
  respondByPath,
  respondToWrites,
} from '../../../../test/fakes/scriptedRestconf';
import { SwitchError } from '../../model/switchError';
import { NATIVE_PATH } from './paths';

const vlanPath = `${NATIVE_PATH}/vlan/Cisco-IOS-XE-vlan:vlan-list=30`;
const renameVlan = { method: 'PUT', path: `${vlanPath}/name`, body: { name: 'USERS' } };
const noContentResponse = createResponse(204, '');
const rollback = { type: 'rollback', checkpointName: 'app-20260301-081500' };

function respondWithFile(size) {
  return respondByPath({
    'partition-content=': createDataResponse('partition-content', [{ 'full-path': 'new.cfg', size }]),
  });
}

describe('sendOperations', () => {
  it('stops at the first refused operation', async () => {
    const { driver, listWrites } = createScriptedIosxeDriver(
      respondToWrites(noContentResponse, createErrorResponse(400, 'invalid-value')),
    );
    expect(await driver.sendOperations([renameVlan, renameVlan, renameVlan])).toMatchObject({
      appliedCount: 1,
      failure: { kind: 'rejected' },
    });
    expect(listWrites()).toHaveLength(2);
  });

  it('counts the deletion of an absent node as applied', async () => {
    const { driver } = createScriptedIosxeDriver(respondToWrites(createResponse(404, '')));
    expect(await driver.sendOperations([{ method: 'DELETE', path: vlanPath }])).toEqual({
      appliedCount: 1,
      failure: null,
    });
  });

  it('reports 404 for any other write as a failure', async () => {
    const { driver } = createScriptedIosxeDriver(respondToWrites(createResponse(404, '')));
    expect(await driver.sendOperations([renameVlan])).toMatchObject({
      appliedCount: 0,
      failure: { kind: 'rejected' },
    });
  });

  it('reports a refusal by the write guard as a failure', async () => {
    const assertWriteAllowed = () => {
      throw new SwitchError('readOnly', 'entitlement is not active');
    };
    const { driver } = createScriptedIosxeDriver(undefined, { assertWriteAllowed });
    expect(await driver.sendOperations([renameVlan])).toMatchObject({
      appliedCount: 0,
      failure: { kind: 'readOnly' },
    });
  });

  it('sends nothing when a later operation has unsafe text', async () => {
    const { driver, listWrites } = createScriptedIosxeDriver();
    const result = await driver.sendOperations([renameVlan, { ...renameVlan, body: { name: 'a;b' } }]);
    expect(result.failure.kind).toBe('unsafeText');
    expect(listWrites()).toEqual([]);
  });

  it('sends nothing below 17.12', async () => {
    const { driver, listWrites } = createScriptedIosxeDriver(undefined, { release: '17.9.5' });
    expect((await driver.sendOperations([renameVlan])).failure.kind).toBe('unsupported');
    expect(listWrites()).toEqual([]);
  });

  it('rejects after a gateway timeout, because the outcome is unknown', async () => {
    const { driver } = createScriptedIosxeDriver(respondToWrites(createResponse(504, '<html></html>')));
    await expect(driver.sendOperations([renameVlan])).rejects.toMatchObject({ kind: 'htmlReply' });
  });
});

describe('checkpoints', () => {
  it('deletes obsolete files before copying the running configuration', async () => {
    const { driver, listWrites } = createScriptedIosxeDriver(respondWithFile('9000'));
    await driver.createCheckpoint('new', ['old']);
    expect(listWrites().map(({ body }) => JSON.parse(body)['Cisco-IOS-XE-rpc:input'])).toEqual([
      { 'filename-drop-node-name': 'flash:old.cfg' },
      { 'source-drop-node-name': 'running-config', 'destination-drop-node-name': 'flash:new.cfg' },
    ]);
  });

  it.each([
    ['missing', undefined],
    ['empty', respondWithFile('0')],
  ])('rejects when the file is %s after a successful copy', async (_name, handleRequest) => {
    await expect(
      createScriptedIosxeDriver(handleRequest).driver.createCheckpoint('new', []),
    ).rejects.toMatchObject({ kind: 'rejected' });
  });

  it('rejects when the file still exists after a successful deletion', async () => {
    await expect(
      createScriptedIosxeDriver(respondWithFile('9000')).driver.deleteCheckpoint('new'),
    ).rejects.toMatchObject({ kind: 'rejected' });
  });
});

describe('actions', () => {
  it.each([
    rollback,
    { type: 'saveConfig' },
    { type: 'deleteFile', fileName: 'old.bin' },
    { type: 'clearCounters', interfaceName: 'GigabitEthernet1/0/1' },
  ])('sends exactly the planned request for $type', async (action) => {
    const { driver, listWrites } = createScriptedIosxeDriver();
    await driver.runAction(action);
    const sentOperations = listWrites().map(({ method, path, body }) => ({
      method,
      path,
      body: body && JSON.parse(body),
    }));
    expect(sentOperations).toEqual(await driver.planAction(action));
  });

  it.each(['*.bin', '../nvram_config', 'a.bin b.bin', ''])(
    'refuses to delete the file name %j',
    async (fileName) => {
      await expect(
        createScriptedIosxeDriver().driver.runAction({ type: 'deleteFile', fileName }),
      ).rejects.toMatchObject({ kind: 'unsafeText' });
    },
  );

  it.each([
    'Save running-config unsuccessful',
    'Copy successful\n%Error writing nvram',
    'Rollback aborted after 5 passes',
  ])('rejects the result %j of a 200 reply', async (result) => {
    const { driver } = createScriptedIosxeDriver(respondToWrites(createDataResponse('output', { result })));
    await expect(driver.runAction({ type: 'saveConfig' })).rejects.toMatchObject({
      kind: 'rejected',
      switchMessage: result,
    });
  });

  it('allows a rollback 300 seconds', async () => {
    const { driver, listWrites } = createScriptedIosxeDriver();
    await driver.runAction(rollback);
    expect(listWrites()[0].timeoutMs).toBe(300_000);
  });

  it('waits after a rollback until the datastore is unlocked', async () => {
    const lockedResponse = createDataResponse('datastore', [
      { name: 'running', locks: { 'partial-lock': [{ 'lock-id': 1 }] } },
    ]);
    const lockResponses = [lockedResponse, lockedResponse];
    const waitForDelay = jest.fn();
    const { driver } = createScriptedIosxeDriver(
      ({ path }) => (path.includes('datastores') ? lockResponses.pop() : undefined),
      { waitForDelay },
    );
    await driver.runAction(rollback);
    expect(waitForDelay).toHaveBeenCalledTimes(2);
  });

  it('does not fail a rollback whose lock check is refused', async () => {
    const { driver } = createScriptedIosxeDriver(respondByPath({ datastores: createResponse(403, '') }));
    await expect(driver.runAction(rollback)).resolves.toBeUndefined();
  });
});
