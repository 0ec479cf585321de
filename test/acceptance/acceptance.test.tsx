import { act, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { adminCredential } from '../../dev/testCredentials';
import { createAppRuntime } from '../../src/lib/createAppRuntime';
import { storeProfiles } from '../../src/lib/store/profilesSlice';
import { createTestEnvironment, createTestSwitch } from '../createTestEnvironment';
import { renderApp, renderSwitch } from '../renderApp';
import { advanceTime, chooseOption, fillField, openTab, pressButton } from '../userActions';

const DAY_MS = 24 * 60 * 60 * 1000;

const SWITCHES = [
  { platform: 'NX-OS', switchName: 'dc1-leaf-01', uptime: 'Up 142 d 6 h', portWithErrors: 'Eth1/7' },
  { platform: 'IOS-XE', switchName: 'hq-floor2', uptime: 'Up 63 d 9 h', portWithErrors: 'Gi1/0/18' },
];

async function previewVlanCreation() {
  await pressButton('VLANs');
  await pressButton('Add VLAN');
  await fillField('VLAN ID', '30');
  await fillField('Name', 'USERS');
  await pressButton('Preview change');
  await screen.findByRole('button', { name: 'Apply' });
}

async function applyPreviewedChange() {
  await pressButton('Apply');
  await pressButton('Done');
}

function readStoredRecords({ services, profile }) {
  return createAppRuntime(services).changeStore.records.listDocuments(profile.id);
}

it('check 1: a fresh install shows the empty state in Read-only mode', async () => {
  await renderApp(createTestEnvironment({ isSubscriber: false }));

  expect(screen.getByText('No switches yet')).toBeVisible();
  expect(screen.getByText('Read-only')).toBeVisible();
});

it('check 2: a saved profile is listed, and its stored record has no password', async () => {
  const environment = createTestEnvironment({ isSubscriber: false });
  await renderApp(environment);

  await pressButton('Add switch');
  await fillField('Name', 'core-01');
  await fillField('Host', '192.0.2.11');
  await fillField('Username', adminCredential.username);
  await fillField('Password', adminCredential.password);
  await chooseOption(/Trust on first use/);
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /core-01/ })).toBeVisible();
  const storedText = environment.services.keyValueStorage.getAllText();
  expect(storedText).toContain('192.0.2.11');
  expect(storedText).not.toContain(adminCredential.password);
});

describe.each(SWITCHES)('on $platform', ({ switchName, uptime, portWithErrors }) => {
  it('check 3: the first connection prompts for trust, then shows the platform', async () => {
    const testSwitch = await createTestSwitch(switchName, { isSubscriber: false });
    const { model, osVersion, serial } = testSwitch.simulatedSwitch.definition;
    testSwitch.runtime.store.dispatch(
      storeProfiles([{ ...testSwitch.profile, pinnedFingerprint: null, platform: 'unknown' }]),
    );
    await renderApp(testSwitch);

    await pressButton(new RegExp(switchName));
    expect(await screen.findByText('SHA-256 fingerprint')).toBeVisible();
    await pressButton('Trust and Pin');

    for (const text of [model, osVersion, serial, uptime]) {
      expect(await screen.findByText(text, { exact: false })).toBeVisible();
    }
  });

  it('check 4: a replaced certificate blocks the connection, and no data loads', async () => {
    const testSwitch = await createTestSwitch(switchName);
    testSwitch.simulatedSwitch.replaceCertificate();
    await renderApp(testSwitch);

    await pressButton(new RegExp(switchName));

    expect(await screen.findByText('This switch’s certificate has changed')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Replace pin' })).toBeDisabled();
    expect(testSwitch.simulatedSwitch.requestLog).toEqual([]);
  });

  it('check 5: Edit opens the Paywall for a free user and sends no request', async () => {
    const { simulatedSwitch } = await renderSwitch(switchName, { isSubscriber: false });
    await pressButton('VLANs');
    await screen.findByText('default');
    simulatedSwitch.requestLog.length = 0;

    await pressButton('Edit');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
    expect(simulatedSwitch.requestLog).toEqual([]);
  });

  it('check 6: creating VLAN 30 is previewed, checkpointed and then listed', async () => {
    const { simulatedSwitch } = await renderSwitch(switchName);

    await previewVlanCreation();
    expect(screen.getByText(/^\s*exit$|"name": "USERS"/)).toBeVisible();
    await applyPreviewedChange();

    expect(simulatedSwitch.device.getCheckpointNames()).toEqual([expect.stringMatching(/^app-\d{8}-\d{6}$/)]);
    const vlanRow = await screen.findByRole('button', { name: 'USERS' });
    expect(within(vlanRow).getByText('30')).toBeVisible();
  });

  it('check 7: deleting VLAN 30 keeps Apply disabled until "VLAN 30" is typed', async () => {
    const { simulatedSwitch } = await renderSwitch(switchName);
    simulatedSwitch.device.setVlanName(30, 'USERS');
    await pressButton('VLANs');
    await pressButton(/USERS/);
    await pressButton('Edit VLAN');
    await pressButton('Delete VLAN');
    notificationAsync.mockClear();

    await fillField('To confirm, type VLAN 30', 'VLAN 3');
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    await fillField('To confirm, type VLAN 30', 'VLAN 30');

    expect(screen.getByRole('button', { name: 'Apply' })).toBeEnabled();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('check 8: a rollback restores the checkpoint and marks the change rolledBack', async () => {
    const testSwitch = await renderSwitch(switchName);
    const { device } = testSwitch.simulatedSwitch;
    const originalConfig = device.getRunningConfig();
    await previewVlanCreation();
    await applyPreviewedChange();
    const [checkpointName] = device.getCheckpointNames();

    await pressButton('Back');
    await openTab('Changes');
    await chooseOption('Checkpoints');
    await pressButton(new RegExp(checkpointName));
    await pressButton('Roll back');
    await fillField(`To confirm, type ${checkpointName}`, checkpointName);
    await applyPreviewedChange();

    expect(device.getRunningConfig()).toBe(originalConfig);
    expect(readStoredRecords(testSwitch)).toContainEqual(
      expect.objectContaining({ area: 'vlan', state: 'rolledBack' }),
    );
  });

  it('check 9: a failed checkpoint fails the change, and no configuration is sent', async () => {
    const testSwitch = await renderSwitch(switchName);
    testSwitch.simulatedSwitch.faults.failCheckpoint = true;
    await previewVlanCreation();

    await pressButton('Apply');

    expect(await screen.findByText('Change failed')).toBeVisible();
    expect(readStoredRecords(testSwitch)).toMatchObject([{ state: 'failed' }]);
    expect(testSwitch.simulatedSwitch.requestLog.map(({ kind }) => kind)).not.toContain('config');
  });

  it('check 10: going offline shows Disconnected, keeps the data and disables Apply', async () => {
    const { services, simulatedSwitch } = await renderSwitch(switchName);
    await previewVlanCreation();

    await act(async () => services.networkMonitor.setLinkState(false));

    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
    for (const name of ['Cancel', 'Back', 'Discard', 'Back']) await pressButton(name);
    expect(screen.getByText(/Disconnected/)).toBeVisible();
    expect(screen.getByText(simulatedSwitch.definition.model)).toBeVisible();
  });

  it('check 11: lower error counters show "counters reset", not a negative delta', async () => {
    const { simulatedSwitch } = await renderSwitch(switchName);
    await openTab('Interfaces');
    await fillField('Name, description or VLAN', portWithErrors);
    simulatedSwitch.device.clearCounters();
    await advanceTime(31_000);

    await pressButton(new RegExp(portWithErrors));

    expect(await screen.findAllByText(/counters reset/)).not.toEqual([]);
    expect(screen.queryByText(/^[-−][\d,]+$/)).toBeNull();
  });

  it('check 12: offline, an entitlement that expired over 3 days ago gives Read-only and the Paywall', async () => {
    const { services } = await renderSwitch(switchName);
    services.entitlementStore.behaviour = 'unreachable';
    services.clock.advanceTime((365 + 4) * DAY_MS);
    await act(async () => services.networkMonitor.setLinkState(false));
    expect(screen.getByText('Read-only')).toBeVisible();

    await pressButton('VLANs');
    await pressButton('Add VLAN');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeVisible();
  });
});
