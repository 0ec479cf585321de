import { createNxosDriver } from '../../src/lib/drivers/nxos/createNxosDriver';
import { redactConfigText } from '../../src/lib/drivers/redactConfigText';
import { SECRET_MASK } from '../../src/lib/model/secret';
import {
  createResponse,
  createRpcResponse,
  createScriptedSwitch,
  createShowResponse,
} from '../fakes/scriptedNxapi';
import { removeCommandArguments } from './nxosCaptureParsers';
import { listCaptures, readCapture } from './nxosCaptures';

const ROLLBACK = { type: 'rollback', checkpointName: 'netops-c6-2' };

function createDriver(...responses) {
  return createNxosDriver(createScriptedSwitch((_request, index) => responses[index]).options);
}

function createEnvelopeDriver(capturePath, status = 200) {
  return createDriver(createResponse(status, readCapture(capturePath)));
}

function createTextResponse(...capturePaths) {
  return createShowResponse(capturePaths.map((capturePath) => ({ body: readCapture(capturePath) })));
}

function createWriteResponse(...capturePaths) {
  return createRpcResponse(capturePaths.map(readCapture));
}

describe('envelopes', () => {
  it('unwraps a structured read', async () => {
    const { configReader } = createEnvelopeDriver('envelope_success/greenpau-ins_api_cli_show.json');
    expect(await configReader.readStructured(['show version'])).toMatchObject([{ host_name: 'macsec2' }]);
  });

  it('unwraps a text read', async () => {
    const driver = createEnvelopeDriver('envelope_success/greenpau-ins_api_cli_show_ascii.json');
    expect(await driver.getRunningConfig()).toMatch(/hostname ny-sw01$/);
  });

  it.each([
    ['napalm-jsonrpc_config_single.json', 1],
    ['napalm-jsonrpc_config_batch.json', 3],
    ['napalm-jsonrpc_cli_ascii.json', 1],
    ['napalm-jsonrpc_show_single.json', 1],
    ['napalm-jsonrpc_show_batch.json', 2],
  ])('counts the accepted commands of %s', async (fileName, appliedCount) => {
    const driver = createEnvelopeDriver(`envelope_success/${fileName}`);
    expect(await driver.sendOperations(Array(appliedCount).fill('vlan 30'))).toEqual({
      appliedCount,
      failure: null,
    });
  });

  it.each([
    [
      'greenpau-http200_invalid_request.json',
      200,
      'rejected',
      'JSON-RPC version structure was not found in request',
    ],
    ['greenpau-http401_html.txt', 401, 'unauthorized', null],
    ['napalm-jsonrpc_invalid_command.json', 500, 'rejected', '% Invalid command'],
    [
      'pynxos-jsonrpc_overwrite_refused.json',
      500,
      'rejected',
      'Permission denied. Cannot overwrite existing file.',
    ],
  ])('classifies %s', async (fileName, status, kind, switchMessage) => {
    const { failure } = await createEnvelopeDriver(`envelope_error/${fileName}`, status).sendOperations([
      'vlan 30',
    ]);
    expect([failure.kind, failure.switchMessage]).toEqual([kind, switchMessage]);
  });
});

it.each([
  ['netops-access_vlan_reserved.txt', 'rejected'],
  ['netops-feature_disabled_hsrp.txt', 'featureDisabled'],
  ['netops-invalid_interface_range.txt', 'rejected'],
  ['netops-role_denied.txt', 'privilege'],
  ['netops-vlan_not_found.txt', 'rejected'],
])('classifies the CLI error %s as %s', async (fileName, kind) => {
  const driver = createDriver(
    createShowResponse([{ code: '400', clierror: readCapture(`cli_error/${fileName}`) }]),
  );
  await expect(driver.configReader.readStructured(['show hsrp'])).rejects.toMatchObject({ kind });
});

describe('checkpoints, rollback and save', () => {
  it('confirms a created checkpoint', async () => {
    const driver = createDriver(
      createWriteResponse('checkpoint/netops-create_done.txt', 'show_checkpoint_summary/netops-user_one.txt'),
    );
    await expect(driver.createCheckpoint('netops-c6-2', [])).resolves.toBeUndefined();
  });

  it('confirms a deleted checkpoint', async () => {
    const driver = createDriver(
      createWriteResponse(
        'checkpoint/netops-delete_done.txt',
        'show_checkpoint_summary/netops-user_empty.txt',
      ),
    );
    await expect(driver.deleteCheckpoint('netops-c6-2')).resolves.toBeUndefined();
  });

  it('accepts a completed rollback', async () => {
    const driver = createDriver(createWriteResponse('rollback_running-config/netops-success.txt'));
    await expect(driver.runAction(ROLLBACK)).resolves.toBeUndefined();
  });

  it('rejects a failed rollback whose text contains "successful", with the logs', async () => {
    const driver = createDriver(
      createWriteResponse('rollback_running-config/netops-verification_failed.txt'),
      createTextResponse(
        'show_rollback_log/netops-verify_success.txt',
        'show_rollback_log/netops-exec_success.txt',
      ),
    );
    await expect(driver.runAction(ROLLBACK)).rejects.toMatchObject({
      kind: 'rejected',
      switchMessage: expect.stringMatching(
        /^Verification failed.*Verification patch contains.*Executing Patch/s,
      ),
    });
  });

  it('rejects a rollback to a missing checkpoint', async () => {
    const driver = createDriver(createWriteResponse('rollback_running-config/netops-checkpoint_missing.txt'));
    await expect(driver.runAction(ROLLBACK)).rejects.toMatchObject({
      kind: 'rejected',
      switchMessage: "% Invalid command at '^' marker.",
    });
  });

  it('accepts a save that ends its progress bar', async () => {
    const driver = createDriver(
      createWriteResponse('copy_running-config_startup-config/pynxos-progress_bar.txt'),
    );
    await expect(driver.runAction({ type: 'saveConfig' })).resolves.toBeUndefined();
  });

  it.each([
    ['netops-empty.txt', []],
    [
      'netops-changes.txt',
      [
        'interface Ethernet1/48',
        '  no shutdown',
        '  no description netops-c6-b',
        '  exit',
        'interface Ethernet1/48',
        '  no shutdown',
        'configure terminal',
        'no scheduler schedule name netops-c6-2',
        'no scheduler job name netops-c6-2',
      ],
    ],
  ])('lists the rollback patch of %s', async (fileName, expectedCommands) => {
    const driver = createDriver(createTextResponse(`show_diff_rollback-patch/${fileName}`));
    expect(await driver.getRollbackPatch('netops-c6-2')).toEqual(expectedCommands);
  });

  it.each([
    ['netops-empty.txt', 'saved'],
    ['netops-unsaved.txt', 'unsaved'],
  ])('reads the difference %s as %s', async (fileName, expectedState) => {
    const driver = createDriver(createTextResponse(`show_running-config_diff/${fileName}`));
    expect(await driver.getSavedState()).toBe(expectedState);
  });
});

describe('redaction', () => {
  it('masks only the password hash of the unsaved difference', async () => {
    const capturePath = 'show_running-config_diff/netops-unsaved.txt';
    const expectedDiff = readCapture(capturePath).replace('<REDIGOVANO>', SECRET_MASK).trim();
    expect(await createDriver(createTextResponse(capturePath)).getUnsavedDiff()).toBe(expectedDiff);
  });

  it.each(
    ['show_running-config', 'show_logging', 'show_rollback_log'].flatMap((name) =>
      listCaptures(name, '.txt'),
    ),
  )('leaves %s, which has no secret, unchanged', (capturePath) => {
    expect(redactConfigText(readCapture(capturePath))).toBe(readCapture(capturePath));
  });
});

it.each([
  ['show_ip_route_vrf_all', 'show_ip_route'],
  ['show_ip_arp_detail_vrf_all', 'show_ip_arp_detail'],
  ['show logging last 500', 'show_logging'],
  ['show_mac_address-table_vlan_10', 'show_mac_address-table'],
  ['show_diff_rollback-patch_running-config_checkpoint_a', 'show_diff_rollback-patch'],
  ['show_vrf_detail', 'show_vrf_detail'],
  ['show_interface_brief', 'show_interface_brief'],
])('replays the directory %s as %s', (directoryName, expectedName) => {
  expect(removeCommandArguments(directoryName)).toBe(expectedName);
});
