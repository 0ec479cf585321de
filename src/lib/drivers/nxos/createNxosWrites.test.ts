import {
  createResponse,
  createRpcResponse,
  createScriptedSwitch,
  createShowResponse,
} from '../../../../test/fakes/scriptedNxapi';
import { SwitchError } from '../../model/switchError';
import { createNxosDriver } from './createNxosDriver';

const VLAN_COMMANDS = ['vlan 30', '  name USERS', 'exit'];
const ROLLBACK = { type: 'rollback', checkpointName: 'app-1' };
const NOT_RUN = { error: 'Command not ran due to previous failures' };

function createWriter(...responses) {
  const { options, requests } = createScriptedSwitch((_request, index) => responses[index]);
  const listCommands = () => requests.map(({ body }) => JSON.parse(body).map(({ params }) => params.cmd));
  return { driver: createNxosDriver(options), requests, listCommands };
}

describe('sendOperations', () => {
  it('sends one request without the indentation', async () => {
    const { driver, listCommands } = createWriter(createRpcResponse([null, null, null]));
    await driver.sendOperations(VLAN_COMMANDS);
    expect(listCommands()).toEqual([['vlan 30', 'name USERS', 'exit']]);
  });

  it('reads the failed line and its message from an HTTP 500 reply', async () => {
    const { driver } = createWriter(createRpcResponse([null, { error: '% Invalid command\n' }, NOT_RUN]));
    expect(await driver.sendOperations(VLAN_COMMANDS)).toMatchObject({
      appliedCount: 1,
      failure: { kind: 'rejected', switchMessage: '% Invalid command' },
    });
  });

  it.each(['ERROR: VLAN creation failed', 'Hardware is not capable of supporting nv overlay'])(
    'finds the failure %j inside a successful reply',
    async (text) => {
      const { driver } = createWriter(createRpcResponse([null, text, null]));
      expect(await driver.sendOperations(VLAN_COMMANDS)).toMatchObject({
        appliedCount: 1,
        failure: { switchMessage: text },
      });
    },
  );

  it('accepts a command that prints a warning', async () => {
    const { driver } = createWriter(
      createRpcResponse(['Warning: Deleted all L3 config on interface Vlan30']),
    );
    expect(await driver.sendOperations(['vrf member LAB'])).toEqual({ appliedCount: 1, failure: null });
  });

  it.each([
    [401, 'unauthorized'],
    [403, 'privilege'],
    [409, 'busy'],
  ])('reports HTTP %d as nothing applied', async (status, kind) => {
    const { driver } = createWriter(createResponse(status, '<html></html>'));
    expect(await driver.sendOperations(VLAN_COMMANDS)).toMatchObject({ appliedCount: 0, failure: { kind } });
  });

  it.each([
    ['is truncated', createResponse(200, '[{"jsonrpc":"2.0","result":null,"id":1},'), 'truncatedReply'],
    ['omits a command', createRpcResponse([null, null]), 'unexpectedReply'],
    [
      'reports the 300-second cut-off',
      createRpcResponse([{ error: 'Back-end processing error.' }]),
      'unexpectedReply',
    ],
  ])('leaves the outcome unknown when the reply %s', async (_description, response, kind) => {
    await expect(createWriter(response).driver.sendOperations(VLAN_COMMANDS)).rejects.toMatchObject({ kind });
  });

  it.each(['description a ; reload', 'description a\nreload', 'description café', 'name a?'])(
    'refuses %j unsent',
    async (command) => {
      const { driver, requests } = createWriter();
      expect(await driver.sendOperations(['vlan 30', command])).toMatchObject({
        appliedCount: 0,
        failure: { kind: 'unsafeText' },
      });
      expect(requests).toEqual([]);
    },
  );

  it('sends nothing that the write guard blocks', async () => {
    const failure = new SwitchError('readOnly', 'No entitlement');
    const { options, requests } = createScriptedSwitch(jest.fn(), {
      assertWriteAllowed() {
        throw failure;
      },
    });
    expect(await createNxosDriver(options).sendOperations(VLAN_COMMANDS)).toEqual({
      appliedCount: 0,
      failure,
    });
    expect(requests).toEqual([]);
  });

  it('masks a secret that the switch echoes', async () => {
    const command = 'snmp-server community Hunter2 group nobody';
    const { driver } = createWriter(
      createRpcResponse([{ error: `Syntax error while parsing '${command}'` }]),
    );
    const { failure } = await driver.sendOperations([command]);
    expect(failure.message + failure.switchMessage).not.toContain('Hunter2');
  });
});

describe('checkpoints', () => {
  it('prunes, creates and confirms in one request', async () => {
    const { driver, listCommands } = createWriter(createRpcResponse(['.Done', '..Done', '1) app-2:\n']));
    await driver.createCheckpoint('app-2', ['app-1']);
    expect(listCommands()).toEqual([['no checkpoint app-1', 'checkpoint app-2', 'show checkpoint summary']]);
  });

  it("gives the switch's reason when the new checkpoint is not listed", async () => {
    const switchMessage = 'FCoE is enabled. Disabling rollback module';
    const { driver } = createWriter(createRpcResponse([switchMessage, '1) app-20:\n']));
    await expect(driver.createCheckpoint('app-2', [])).rejects.toMatchObject({
      kind: 'rejected',
      switchMessage,
    });
  });

  it('does not accept an older checkpoint of the same name', async () => {
    const { driver } = createWriter(
      createRpcResponse(['ERROR: ascii-cfg: Checkpoint Name already exists', '1) app-2:\n']),
    );
    await expect(driver.createCheckpoint('app-2', [])).rejects.toMatchObject({ kind: 'rejected' });
  });

  it('rejects a deletion that leaves the checkpoint listed', async () => {
    const { driver } = createWriter(createRpcResponse(['.Done', '1) app-1:\n']));
    await expect(driver.deleteCheckpoint('app-1')).rejects.toMatchObject({ kind: 'rejected' });
  });
});

describe('runAction', () => {
  it.each([
    [ROLLBACK, 'Rollback completed successfully.', 300_000],
    [{ type: 'saveConfig' }, 'Copy complete.', 120_000],
  ])('allows %j a long timeout', async (action, output, timeoutMs) => {
    const { driver, requests } = createWriter(createRpcResponse([output]));
    await driver.runAction(action);
    expect(requests).toMatchObject([{ timeoutMs }]);
  });

  it('attaches the masked log to a failed rollback', async () => {
    const { driver } = createWriter(
      createRpcResponse(['Collecting Running-Config\nRollback failed.']),
      createShowResponse([{ body: 'no snmp-server community Hunter2' }, { body: 'Status: Failed' }]),
    );
    await expect(driver.runAction(ROLLBACK)).rejects.toMatchObject({
      switchMessage: 'Rollback failed.\n\nno snmp-server community ********\n\nStatus: Failed',
    });
  });

  it('still reports a failed rollback when its log is unreadable', async () => {
    const { driver } = createWriter(
      createRpcResponse(['Rollback failed.']),
      createResponse(502, '<html></html>'),
    );
    await expect(driver.runAction(ROLLBACK)).rejects.toMatchObject({ kind: 'rejected' });
  });

  it.each([
    '[####] 100%\nConfiguration update aborted: request was aborted',
    'Copy complete, now saving to disk\nSaving failed: no space',
  ])('rejects the save output %j', async (output) => {
    const { driver } = createWriter(createRpcResponse([output]));
    await expect(driver.runAction({ type: 'saveConfig' })).rejects.toMatchObject({ kind: 'rejected' });
  });

  it.each([ROLLBACK, { type: 'saveConfig' }])(
    'leaves the outcome of %j unknown when the reply has no text',
    async (action) => {
      await expect(createWriter(createRpcResponse([null])).driver.runAction(action)).rejects.toMatchObject({
        kind: 'unexpectedReply',
      });
    },
  );

  it.each(['*.bin', 'a.bin b.bin', ''])('refuses to delete the file name %j', async (fileName) => {
    await expect(createWriter().driver.runAction({ type: 'deleteFile', fileName })).rejects.toMatchObject({
      kind: 'unsafeText',
    });
  });
});
