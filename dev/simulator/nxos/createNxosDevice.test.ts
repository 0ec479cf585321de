import { createNxosFixture } from '../../../test/fakes/createNxosFixture';
import { readOnlyCredential } from '../../testCredentials';

let leaf;

beforeEach(() => {
  leaf = createNxosFixture();
});

describe('NX-API', () => {
  it('answers a wrong password with an HTML 401', () => {
    const response = createNxosFixture({ username: 'admin', password: 'wrong' }).sendJsonRpc('show version');
    expect(response).toMatchObject({ status: 401, body: expect.stringContaining('<html>') });
  });

  it.each([
    [599, 200],
    [600, 401],
  ])('answers a cookie that is %i s old with %i', (ageSeconds, expectedStatus) => {
    const cookie = leaf.sendInsApi('cli_show', 'show version').headers['set-cookie'].split(';')[0];
    leaf.clock.time += ageSeconds * 1000;
    expect(leaf.sendInsApi('cli_show', 'show version', { cookie, authorization: '' }).status).toBe(
      expectedStatus,
    );
  });

  it('refuses the old password after a password change', () => {
    leaf.sendJsonRpc('username admin password Another-Password-2');
    expect(leaf.sendJsonRpc('show version').status).toBe(401);
  });

  it.each(['vlan 30', 'checkpoint first', 'show boot'])('refuses "%s" for a read-only role', (command) => {
    expect(createNxosFixture(readOnlyCredential).sendJsonRpc(command).body).toContain(
      'Permission denied for the role',
    );
  });

  it('refuses eleven show commands', () => {
    expect(leaf.readOutput(Array(11).fill('show version').join(' ;')).code).toBe('413');
  });

  it('gives each show command of a batch its own code', () => {
    const outputs = leaf.readOutput('show vtp status ;show running-config ;show hostname');
    expect(outputs.map(({ code }) => code)).toEqual(['400', '501', '200']);
  });

  it('refuses configuration in a show request', () => {
    expect(leaf.readOutput('vlan 30').code).toBe('400');
  });

  it('refuses a separator in JSON-RPC', () => {
    expect(leaf.sendJsonRpc('vlan 30 ;vlan 31').body).toContain('invalid special characters');
  });

  it('keeps the commands before a refused one and skips those after it', () => {
    const { status, body } = leaf.sendJsonRpc('vlan 30', 'unknown command', 'vlan 31');
    expect(status).toBe(500);
    expect(JSON.parse(body)[2].error.data.msg).toBe('Command not ran due to previous failures');
    expect(leaf.device.getRunningConfig()).toContain('vlan 1,10,20,30,99');
  });
});

describe('checkpoints', () => {
  it('refuses an eleventh checkpoint', () => {
    for (let index = 0; index < 10; index++) leaf.device.addCheckpoint(`other-${index}`);
    expect(leaf.sendJsonRpc('checkpoint eleventh').body).toContain('limit reached');
  });

  it('restores the configuration exactly', () => {
    const initialConfig = leaf.device.getRunningConfig();
    leaf.sendJsonRpc('checkpoint first', 'no vlan 10', 'no feature vpc');
    expect(leaf.device.getRunningConfig()).not.toBe(initialConfig);
    leaf.sendJsonRpc('rollback running-config checkpoint first');
    expect(leaf.device.getRunningConfig()).toBe(initialConfig);
  });

  it('prints a rollback patch whose commands restore the configuration', () => {
    const initialConfig = leaf.device.getRunningConfig();
    leaf.device.addCheckpoint('first');
    leaf.device.applyOperatorEdit([
      'vlan 30',
      'no vlan 10',
      'no feature vpc',
      'interface Eth1/11',
      'description changed',
      'shutdown',
    ]);
    const patch = leaf.readText('show diff rollback-patch running-config checkpoint first').split('!!')[1];
    leaf.device.applyOperatorEdit(patch.split('\n').filter(Boolean));
    expect(leaf.device.getRunningConfig()).toBe(initialConfig);
  });
});

describe('saving', () => {
  it('lists an unsaved line in the diff', () => {
    leaf.device.setVlanName(30, 'USERS');
    expect(leaf.readText('show running-config diff')).toContain('+ vlan 30\n+   name USERS');
  });

  it('prints an empty diff after a save', () => {
    leaf.sendJsonRpc('vlan 30', 'copy running-config startup-config');
    expect(leaf.readText('show running-config diff')).toBe('');
  });

  it('keeps the next boot image until a save', () => {
    leaf.sendJsonRpc('boot nxos bootflash:nxos64-cs.10.4.4.M.bin');
    expect(leaf.readText('show boot')).toMatch(/10\.4\.4[^]*next reload[^]*10\.3\.5/);
  });
});

describe('faults', () => {
  it('reports a failed rollback inside a successful reply', () => {
    leaf.faults.failRollback = true;
    const response = leaf.sendJsonRpc('checkpoint first', 'rollback running-config checkpoint first');
    expect(response).toMatchObject({ status: 200, body: expect.stringContaining('Rollback failed') });
  });

  it('refuses the command after failAfterOperationCount', () => {
    leaf.faults.failAfterOperationCount = 1;
    leaf.sendJsonRpc('vlan 30', 'vlan 31');
    expect(leaf.device.getRunningConfig()).toContain('vlan 1,10,20,30,99');
  });

  it('acknowledges and drops configuration under discardConfig', () => {
    leaf.faults.discardConfig = true;
    expect(leaf.sendJsonRpc('vlan 30').status).toBe(200);
    expect(leaf.device.getRunningConfig()).toBe(leaf.device.getStartupConfig());
  });
});
