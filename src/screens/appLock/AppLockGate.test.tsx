import { fireEvent, screen } from '@testing-library/react-native';
import { createTestSwitch } from '../../../test/createTestEnvironment';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, fillField, openTab, pressButton, setAppState } from '../../../test/userActions';
import { updateSettings } from '../../lib/store/settingsSlice';

async function launchApp({ isAppLockEnabled = true, result = 'authenticated' } = {}) {
  const testSwitch = await createTestSwitch('dc1-leaf-02');
  const { deviceAuthenticator } = testSwitch.services;
  testSwitch.runtime.store.dispatch(updateSettings({ isAppLockEnabled }));
  deviceAuthenticator.result = result;
  await renderApp(testSwitch);
  return { deviceAuthenticator, simulatedSwitch: testSwitch.simulatedSwitch };
}

async function setLockSwitch(isEnabled) {
  await openTab('Settings');
  fireEvent(await screen.findByRole('switch', { name: 'App lock' }), 'valueChange', isEnabled);
  await advanceTime(10);
}

it('hides the switches at launch while authentication is refused', async () => {
  await launchApp({ result: 'refused' });
  expect(screen.getByText('Locked')).toBeVisible();
  expect(screen.queryByText('dc1-leaf-02')).toBeNull();
});

it('covers the app-switcher snapshot', async () => {
  const { deviceAuthenticator } = await launchApp();
  expect(deviceAuthenticator.isSnapshotCovered).toBe(true);
});

it('locks in the background and keeps typed text', async () => {
  await launchApp();
  await pressButton('Add switch');
  await fillField('Name', 'core');

  await setAppState('background');
  expect(screen.getByText('Locked')).toBeVisible();
  await setAppState('active');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('core');
});

it('sends no write when authentication before Apply is refused', async () => {
  const { deviceAuthenticator, simulatedSwitch } = await launchApp();
  await pressButton(/dc1-leaf-02/);
  await pressButton('VLANs');
  await pressButton('Add VLAN');
  await fillField('VLAN ID', '31');
  await pressButton('Preview change');
  deviceAuthenticator.result = 'refused';

  await pressButton('Apply');

  expect(simulatedSwitch.requestLog.filter(({ kind }) => kind !== 'read')).toEqual([]);
});

it('stays on when authentication for turning it off is refused', async () => {
  const { deviceAuthenticator } = await launchApp();
  deviceAuthenticator.result = 'refused';
  await setLockSwitch(false);
  expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

it('cannot be turned on without a device passcode', async () => {
  await launchApp({ isAppLockEnabled: false, result: 'noDeviceLock' });
  await setLockSwitch(true);
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});
