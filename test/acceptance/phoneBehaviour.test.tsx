import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { App } from '../../src/App';
import * as vlanHooks from '../../src/hooks/useVlans';
import * as runtimeModule from '../../src/lib/createAppRuntime';
import { updateSettings } from '../../src/lib/store/settingsSlice';
import { createTestEnvironment, createTestSwitch } from '../createTestEnvironment';
import { renderApp, renderSwitch } from '../renderApp';
import { advanceTime, fillField, openTab, pressButton, setAppState } from '../userActions';

// A module's exports are read-only, so `jest.spyOn` needs a copy.
jest.mock('../../src/hooks/useVlans', () => ({
  __esModule: true,
  ...jest.requireActual('../../src/hooks/useVlans'),
}));
jest.mock('../../src/lib/createAppRuntime', () => ({
  __esModule: true,
  ...jest.requireActual('../../src/lib/createAppRuntime'),
}));

const SWITCH_NAME = 'dc1-leaf-02';
const POLL_INTERVAL_MS = 30_000;

async function fillVlanForm() {
  await pressButton('VLANs');
  await pressButton('Add VLAN');
  await fillField('VLAN ID', '31');
}

/** Leaves the change waiting for its first reply. */
async function startSlowChange({ simulatedSwitch }) {
  await fillVlanForm();
  await pressButton('Preview change');
  await screen.findByRole('button', { name: 'Apply' });
  simulatedSwitch.faults.latencyMs = 1000;
  await pressButton('Apply');
  simulatedSwitch.faults.latencyMs = 0;
}

async function refuseNextLogin({ simulatedSwitch }) {
  simulatedSwitch.faults.selectRequestFault = () => 'http401';
  await advanceTime(POLL_INTERVAL_MS + 1000);
}

it('dismisses the keyboard when a login prompt covers the session', async () => {
  const testSwitch = await renderSwitch(SWITCH_NAME);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await refuseNextLogin(testSwitch);
  expect(dismissKeyboard).toHaveBeenCalled();
});

it('asks before a cancelled login prompt discards the form behind it', async () => {
  const { simulatedSwitch } = await renderSwitch(SWITCH_NAME);
  await fillVlanForm();
  simulatedSwitch.faults.selectRequestFault = () => 'http401';
  await pressButton('Preview change');
  await screen.findByText('Login refused');

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Add switch' })).toBeVisible();
});

it('keeps one runtime when the app is mounted again in the same process', async () => {
  const { services } = createTestEnvironment();
  const createAppRuntime = jest.spyOn(runtimeModule, 'createAppRuntime');
  render(<App services={services} />);
  await advanceTime(10);

  screen.unmount();
  render(<App services={services} />);
  await advanceTime(10);

  expect(createAppRuntime).toHaveBeenCalledTimes(1);
});

it('keeps the switches and their history after a rendering error', async () => {
  await renderSwitch(SWITCH_NAME);
  await fillVlanForm();
  await pressButton('Preview change');
  await pressButton('Apply');
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const useVlans = jest.spyOn(vlanHooks, 'useVlans').mockImplementation(() => {
    throw new Error('Injected rendering error');
  });
  await pressButton('Done');
  await screen.findByText('This screen could not be shown');
  useVlans.mockRestore();
  logError.mockRestore();

  await pressButton('Back to switches');
  await pressButton(new RegExp(SWITCH_NAME));
  await openTab('Changes');

  expect(await screen.findByText('Create VLAN 31')).toBeVisible();
});

function describeAndroidBack() {
  async function pressBack() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime(300);
  }

  it('leaves a switch from its Dashboard', async () => {
    await renderSwitch(SWITCH_NAME);
    await pressBack();
    expect(screen.getByRole('button', { name: 'Add switch' })).toBeVisible();
  });

  it('asks before discarding a form', async () => {
    await renderSwitch(SWITCH_NAME);
    await fillVlanForm();
    await pressBack();
    expect(screen.getByText('Discard your edits?')).toBeVisible();
  });

  it('closes a sheet before its screen', async () => {
    await renderSwitch(SWITCH_NAME);
    await fillVlanForm();
    await pressButton('Back');
    await pressBack();
    expect(screen.getByLabelText('VLAN ID')).toHaveDisplayValue('31');
  });

  it('ends port selection before leaving the screen', async () => {
    await renderSwitch(SWITCH_NAME);
    await openTab('Interfaces');
    await pressButton('Edit');
    await pressBack();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
  });

  it('does not leave a running change', async () => {
    await startSlowChange(await renderSwitch(SWITCH_NAME));
    await pressBack();
    expect(await screen.findByRole('button', { name: 'Done' })).toBeVisible();
  });

  it('leaves the switch from a login prompt, not one screen behind it', async () => {
    const testSwitch = await renderSwitch(SWITCH_NAME);
    await pressButton('VLANs');
    await refuseNextLogin(testSwitch);
    await pressBack();
    expect(screen.getByRole('button', { name: 'Add switch' })).toBeVisible();
  });

  it('leaves the locked app, also after a prompt has opened behind the lock', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => undefined);
    const testSwitch = await createTestSwitch(SWITCH_NAME);
    testSwitch.runtime.store.dispatch(updateSettings({ isAppLockEnabled: true }));
    await renderApp(testSwitch);
    await pressButton(new RegExp(SWITCH_NAME));
    await screen.findByText('Running configuration');
    testSwitch.services.deviceAuthenticator.result = 'refused';
    await setAppState('background');
    await setAppState('active');
    await refuseNextLogin(testSwitch);

    await pressBack();

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}

function describeIos() {
  /** In tree order, so a nested stack's screens follow the screen that holds it. */
  function listSwipeSettings() {
    return screen.root.findAllByType('RNSScreen').flatMap(({ props }) => props.gestureEnabled ?? []);
  }

  it('connects once local network access has been granted', async () => {
    const testSwitch = await createTestSwitch(SWITCH_NAME);
    testSwitch.simulatedSwitch.faults.connectionError = 'localNetworkDenied';
    await renderApp(testSwitch);
    await pressButton(new RegExp(SWITCH_NAME));
    await screen.findByRole('button', { name: 'Retry' });

    testSwitch.simulatedSwitch.resetFaults();
    await setAppState('active');

    expect(await screen.findByText('Running configuration')).toBeVisible();
  });

  it('turns the back swipe off in both stacks on the preview', async () => {
    await renderSwitch(SWITCH_NAME);
    await fillVlanForm();
    await pressButton('Preview change');
    expect(listSwipeSettings()).toEqual([true, false, true, true, true, false]);
  });

  it('turns the back swipe off only while a sheet is open', async () => {
    await renderSwitch(SWITCH_NAME);
    await fillVlanForm();
    await pressButton('Back');
    expect(listSwipeSettings()).toEqual([true, false, true, true, false]);
    await pressButton('Keep editing');
    expect(listSwipeSettings()).not.toContain(false);
  });

  it('asks before the VoiceOver escape gesture discards a form', async () => {
    await renderSwitch(SWITCH_NAME);
    await fillVlanForm();
    fireEvent(screen.getByLabelText('VLAN ID'), 'accessibilityEscape');
    expect(await screen.findByText('Discard your edits?')).toBeVisible();
  });

  it('announces a lost connection to VoiceOver', async () => {
    const { services } = await renderSwitch(SWITCH_NAME);
    await act(async () => services.networkMonitor.setLinkState(false));
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ['Disconnected', { queue: true }],
    ]);
  });
}

if (Platform.OS === 'android') describe('Android back', describeAndroidBack);
else describe('iOS', describeIos);
