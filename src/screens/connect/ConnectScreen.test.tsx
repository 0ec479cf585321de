import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { adminCredential } from '../../../dev/testCredentials';
import {
  createTestEnvironment,
  createTestSwitch,
  PLATFORM_SWITCHES,
} from '../../../test/createTestEnvironment';
import { renderApp, renderSwitch } from '../../../test/renderApp';
import {
  advanceTime,
  chooseOption,
  fillField,
  openTab,
  pressButton,
  setAppState,
} from '../../../test/userActions';
import { storeProfiles } from '../../lib/store/profilesSlice';

async function connectWith({ faults = {}, profileFields = {} }) {
  const testSwitch = await createTestSwitch('dc1-leaf-01');
  Object.assign(testSwitch.simulatedSwitch.faults, faults);
  testSwitch.runtime.store.dispatch(storeProfiles([{ ...testSwitch.profile, ...profileFields }]));
  await renderApp(testSwitch);
  await pressButton(/dc1-leaf-01/);
}

function countOverviewReads({ requestLog }) {
  return requestLog.filter(({ body }) => body.includes('show version')).length;
}

describe('the Profile Editor', () => {
  it.each(['https://leaf.example.com:8443/ins', 'leaf.example.com:8443'])(
    'fills host and port from %s',
    async (text) => {
      await renderApp(createTestEnvironment());
      await pressButton('Add switch');
      await fillField('Host', text);
      await act(async () => fireEvent(screen.getByLabelText('Host'), 'blur'));
      expect(screen.getByLabelText('Host')).toHaveDisplayValue('leaf.example.com');
      expect(screen.getByLabelText('Port')).toHaveDisplayValue('8443');
    },
  );

  it('asks before discarding typed text', async () => {
    await renderApp(createTestEnvironment());
    await pressButton('Add switch');
    await fillField('Name', 'core');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByText('No switches yet')).toBeVisible();
  });
});

describe('a failed connection', () => {
  it('shows the commands that enable the API when the connection is refused', async () => {
    await connectWith({
      faults: { connectionError: 'connectionRefused' },
      profileFields: { platform: 'unknown' },
    });
    expect(await screen.findByText('No management API reachable')).toBeVisible();
    expect(screen.getByText(/feature nxapi/)).toBeVisible();
  });

  it('names the stage that failed', async () => {
    await connectWith({ faults: { connectionError: 'nameLookup' } });
    expect(await screen.findByText('Name lookup')).toBeVisible();
  });

  it('links to system settings when local-network permission is denied', async () => {
    await connectWith({ faults: { connectionError: 'localNetworkDenied' } });
    await pressButton('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('a session', () => {
  it('shows the VRF note on the Dashboard', async () => {
    await connectWith({ profileFields: { vrfNote: 'management, over VPN' } });
    expect(await screen.findByText('VRF note: management, over VPN')).toBeVisible();
  });

  it('shows the Config pill to a subscriber', async () => {
    await renderSwitch('dc1-leaf-01');
    expect(screen.getByText('Config')).toBeVisible();
  });

  it('keeps the Unverified TLS banner on a form in lab mode', async () => {
    await connectWith({ profileFields: { trustMode: 'lab' } });
    await pressButton('VLANs');
    await pressButton('Add VLAN');
    expect(await screen.findByText('Unverified TLS')).toBeVisible();
  });

  it('shows the age of the data after a timeout', async () => {
    const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');
    simulatedSwitch.faults.connectionError = 'timeout';
    await advanceTime(31_000);
    expect(await screen.findByText(/Data from 3\d s ago/)).toBeVisible();
  });

  it('recovers by itself when the switch is reachable again', async () => {
    const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');
    simulatedSwitch.faults.connectionError = 'unreachable';
    await advanceTime(31_000);
    await screen.findByText(/Disconnected/);
    simulatedSwitch.resetFaults();
    await advanceTime(31_000);
    expect(screen.queryByText(/Disconnected/)).toBeNull();
  });

  it('blocks on a certificate that changes during the session', async () => {
    const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');
    simulatedSwitch.replaceCertificate();
    await advanceTime(31_000);
    expect(await screen.findByRole('button', { name: 'Replace pin' })).toBeDisabled();
  });
});

describe('polling', () => {
  it('follows the interval in Settings', async () => {
    const testSwitch = await createTestSwitch('dc1-leaf-01');
    await renderApp(testSwitch);
    await openTab('Settings');
    await pressButton(/Poll interval/);
    await chooseOption('10 s');
    await openTab('Switches');
    await pressButton(/dc1-leaf-01/);
    await advanceTime(35_000);
    expect(countOverviewReads(testSwitch.simulatedSwitch)).toBe(4);
  });

  it('stops for a view that another screen covers', async () => {
    const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');
    await pressButton('VLANs');
    await advanceTime(95_000);
    expect(countOverviewReads(simulatedSwitch)).toBe(1);
  });

  it('pauses in the background and catches up with one read', async () => {
    const { simulatedSwitch } = await renderSwitch('dc1-leaf-01');
    await setAppState('background');
    await advanceTime(95_000);
    await setAppState('active');
    await advanceTime(10);
    expect(countOverviewReads(simulatedSwitch)).toBe(2);
  });
});

describe.each(PLATFORM_SWITCHES)('a 401 during a session on $platform', ({ switchName }) => {
  async function refuseLogin() {
    const { simulatedSwitch } = await renderSwitch(switchName);
    simulatedSwitch.faults.selectRequestFault = () => 'http401';
    await advanceTime(31_000);
    await screen.findByText('Login refused');
    return simulatedSwitch;
  }

  it('stops all polling', async () => {
    const { requestLog } = await refuseLogin();
    const requestCount = requestLog.length;
    await advanceTime(120_000);
    expect(requestLog).toHaveLength(requestCount);
  });

  it('resumes with a new login', async () => {
    (await refuseLogin()).resetFaults();
    await fillField('Username', adminCredential.username);
    await fillField('Password', adminCredential.password);
    await pressButton('Save and connect');
    await advanceTime(31_000);
    expect(screen.getByText('Running configuration')).toBeVisible();
  });
});
