import { applyRequest } from '../../../../test/applyConfigChange';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import {
  createDataResponse,
  createScriptedIosxeDriver,
  respondByPath,
} from '../../../../test/fakes/scriptedRestconf';
import { applyVlanChange, listRecords, readVlanName } from '../../../../test/vlanChanges';
import { createManualCheckpoint, deleteCheckpoint } from '../checkpoints/checkpointCommands';
import { classifyOutcome } from '../history/classifyOutcome';
import { prepareChange } from '../prepareChange';
import { findFileProtection } from './deleteFile';
import { parseContextDiff } from './parseContextDiff';

let context;
const rollBackTo = (checkpointName) => applyRequest(context, { type: 'rollback', checkpointName });
const prepareOffer = (checkpointName) =>
  prepareChange(context.runtime, context.connection, {
    type: 'rollback',
    checkpointName,
    isResultOffer: true,
  });
/** Oldest first. */
const listVlanStates = () =>
  listRecords(context)
    .filter(({ area }) => area === 'vlan')
    .map(({ state }) => state)
    .reverse();

describe.each(PLATFORM_SWITCHES)('actions on $platform', ({ switchName }) => {
  let device;
  beforeEach(async () => {
    context = await createTestConnection(switchName);
    ({ device } = context.simulatedSwitch);
  });

  it('restores the configuration exactly with a rollback', async () => {
    const originalConfig = device.getRunningConfig();
    const { checkpointName } = await applyVlanChange(context, { 300: 'A' });

    const { record } = await rollBackTo(checkpointName);

    expect(record).toMatchObject({ state: 'applied', readBack: 'matches', checkpointName: null });
    expect(device.getRunningConfig()).toBe(originalConfig);
  });

  it('marks every change since the checkpoint as rolled back', async () => {
    await applyVlanChange(context, { 300: 'A' });
    const { checkpointName } = await applyVlanChange(context, { 301: 'B' });
    await applyVlanChange(context, { 301: null });

    await rollBackTo(checkpointName);

    expect(listVlanStates()).toEqual(['applied', 'rolledBack', 'rolledBack']);
  });

  it('marks a change as applied again when a later checkpoint restores it', async () => {
    const first = await applyVlanChange(context, { 300: 'A' });
    const second = await applyVlanChange(context, { 301: 'B' });
    await rollBackTo(first.checkpointName);
    await applyVlanChange(context, { 302: 'C' });

    await rollBackTo(second.checkpointName);

    expect(listVlanStates()).toEqual(['applied', 'rolledBack', 'rolledBack']);
  });

  it('keeps a change rolled back when the checkpoint was taken after its rollback', async () => {
    await rollBackTo((await applyVlanChange(context, { 300: 'A' })).checkpointName);
    const checkpointName = await createManualCheckpoint(context, '');
    await applyVlanChange(context, { 301: 'B' });

    await rollBackTo(checkpointName);

    expect(listVlanStates()).toEqual(['rolledBack', 'rolledBack']);
  });

  it('marks records by reading the switch after a rollback to another operator’s checkpoint', async () => {
    await applyVlanChange(context, { 300: 'A' });
    device.addCheckpoint('app-20200101-000000');
    await applyVlanChange(context, { 300: 'B' });

    await rollBackTo('app-20200101-000000');

    expect(listVlanStates()).toEqual(['applied', 'rolledBack']);
  });

  it('marks nothing and keeps the switch’s log when a rollback fails', async () => {
    const { checkpointName } = await applyVlanChange(context, { 300: 'A' });
    context.simulatedSwitch.faults.failRollback = true;

    const { record } = await rollBackTo(checkpointName);

    expect(record).toMatchObject({ state: 'failed', error: { switchMessage: expect.any(String) } });
    expect(listVlanStates()).toEqual(['applied']);
  });

  it('refuses a rollback to a checkpoint that no longer exists', async () => {
    const { checkpointName } = await applyVlanChange(context, { 300: 'A' });
    await deleteCheckpoint(context, checkpointName);

    await expect(rollBackTo(checkpointName)).rejects.toThrow('is no longer on the switch');
  });

  it.each([{ 300: 'A' }, { 20: 'RENAMED' }, { 20: null }])(
    'offers to roll back %j without a typed confirmation',
    async (namesById) => {
      const { checkpointName } = await applyVlanChange(context, namesById);

      expect((await prepareOffer(checkpointName)).confirmationText).toBeNull();
    },
  );

  it('requires the typed confirmation after five minutes', async () => {
    const { checkpointName } = await applyVlanChange(context, { 300: 'A' });
    context.services.clock.advanceTime(300_001);

    expect((await prepareOffer(checkpointName)).confirmationText).toBe(checkpointName);
  });

  it('copies running-config to startup-config with a save', async () => {
    await applyVlanChange(context, { 300: 'A' });

    const { record } = await applyRequest(context, { type: 'saveConfig' });

    expect(record).toMatchObject({ state: 'applied', readBack: 'matches' });
    expect(device.getStartupConfig()).toBe(device.getRunningConfig());
  });

  it('records a failed save', async () => {
    await applyVlanChange(context, { 300: 'A' });
    context.simulatedSwitch.faults.failSave = true;

    expect((await applyRequest(context, { type: 'saveConfig' })).record.state).toBe('failed');
  });

  it('deletes an unused image', async () => {
    const { driver } = context.connection;
    const [bootInfo, { files }] = await Promise.all([driver.getBootInfo(), driver.getFlashListing()]);
    const fileName = files.find(
      ({ name }) => name.endsWith('.bin') && !findFileProtection(name, bootInfo),
    ).name;

    const { record } = await applyRequest(context, { type: 'deleteFile', fileName });

    expect(record).toMatchObject({ state: 'applied', readBack: 'matches', isDestructive: true });
  });

  it('refuses a wildcard as a file name', async () => {
    await expect(applyRequest(context, { type: 'deleteFile', fileName: '*' })).rejects.toThrow(
      'no file named',
    );
  });
});

it('requires the typed confirmation when the NX-OS patch includes another operator’s edit', async () => {
  context = await createTestConnection('dc1-leaf-01');
  const { checkpointName } = await applyVlanChange(context, { 300: 'A' });
  context.simulatedSwitch.device.setVlanName(301, 'REMOTE_EDIT');

  const plan = await prepareOffer(checkpointName);

  expect(plan.diffLines).toContainEqual({ kind: 'removed', text: 'vlan 301' });
  expect(plan.confirmationText).toBe(checkpointName);
});

it('does not claim that a failed IOS-XE rollback left the switch unchanged', async () => {
  context = await createTestConnection('hq-floor2');
  const { checkpointName } = await applyVlanChange(context, { 300: 'A' });
  context.simulatedSwitch.faults.failRollback = true;
  expect(classifyOutcome((await rollBackTo(checkpointName)).record)).toBe('incomplete');
});

it('reverses a VLAN change that survives the rollback of a VTP server', async () => {
  context = await createTestConnection('hq-floor2', { definition: { vtpMode: 'server' } });
  const { checkpointName } = await applyVlanChange(context, { 300: 'A' });

  const { record } = await rollBackTo(checkpointName);

  expect(record).toMatchObject({ state: 'applied', appliedCount: 2 });
  expect(await readVlanName(context, 300)).toBeUndefined();
});

describe('findFileProtection', () => {
  const bootInfo = {
    running: { systemImage: 'running.bin', kickstartImage: 'kickstart.bin' },
    configured: { systemImage: 'configured.bin', kickstartImage: null },
    nextReload: { systemImage: 'next.bin', kickstartImage: null },
    isInstallMode: true,
    activePackages: ['active.pkg'],
    unconfirmedImageVersion: null,
  };

  it.each(['running.bin', 'kickstart.bin', 'configured.bin', 'next.bin', 'packages.conf', 'active.pkg'])(
    'protects %s',
    (fileName) => {
      expect(findFileProtection(fileName, bootInfo)).toContain(fileName);
    },
  );

  it('allows an inactive package', () => {
    expect(findFileProtection('old.pkg', bootInfo)).toBeNull();
  });

  it('protects every package when the active ones are unknown', () => {
    expect(findFileProtection('old.pkg', { ...bootInfo, activePackages: [] })).toContain('may be in use');
  });
});

describe.each(['bundle', 'unknown'])(
  'on IOS-XE 17.15.1 in boot mode %s, about to boot packages.conf',
  (bootMode) => {
    async function findProtection(fileName) {
      const location = { 'oper-state': { 'boot-mode': `install-boot-mode-${bootMode}` } };
      const bootConfig = { 'Cisco-IOS-XE-switch:switch': { all: { flash: 'flash:packages.conf' } } };
      const { driver } = createScriptedIosxeDriver(
        respondByPath({
          'install-oper': createDataResponse('install-location-information', [location]),
          'boot/system': createDataResponse('system', bootConfig),
        }),
      );
      return findFileProtection(fileName, await driver.getBootInfo());
    }

    it.each(['cat9k_iosxe.17.15.01.SPA.bin', 'renamed.BIN'])('protects %s', async (fileName) => {
      expect(await findProtection(fileName)).toContain('may be in use');
    });

    it('allows an image of another version', async () => {
      expect(await findProtection('cat9k_iosxe.17.12.04.SPA.bin')).toBeNull();
    });
  },
);

it('reads an edited line of a context diff as a removal and an addition', () => {
  const diffText = [
    '*** Startup-config',
    '--- Running-config',
    '*** 1,2 ****',
    '  vlan 5',
    '!   name A',
    '--- 1,2 ----',
    '  vlan 5',
    '!   name B',
  ].join('\n');

  expect(parseContextDiff(diffText)).toEqual([
    { kind: 'context', text: 'vlan 5' },
    { kind: 'removed', text: '  name A' },
    { kind: 'added', text: '  name B' },
  ]);
});
