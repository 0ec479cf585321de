import { act, fireEvent, screen } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { createTestEnvironment, createTestSwitch } from '../../../test/createTestEnvironment';
import { renderApp } from '../../../test/renderApp';
import { createLinkedDevices, createSyncDevice } from '../../../test/sync/syncDevices';
import { advanceTime, openTab, pressButton, setAppState } from '../../../test/userActions';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const LINK_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

async function toggleSwitch(name, value) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
  await advanceTime(10);
}

async function openSyncScreen(environment) {
  await renderApp(environment);
  await openTab('Settings');
  await pressButton(/Devices and data/);
}

/** A fresh install, and a code from a device that has dc1-leaf-01. */
async function createJoiningDevice() {
  const { syncApi, remote } = await createLinkedDevices();
  return {
    syncApi,
    device: createSyncDevice(syncApi),
    code: await remote.runtime.syncEngine.createLinkCode(),
  };
}

async function renderWithRemoteEdit(fields) {
  const linkedDevices = await createLinkedDevices();
  await linkedDevices.remote.editProfile(linkedDevices.profile.id, fields);
  await linkedDevices.remote.syncProfiles();
  await renderApp(linkedDevices.local);
  return linkedDevices;
}

describe('Settings', () => {
  it('shows Sync unavailable until a foreground sync succeeds', async () => {
    const environment = createTestEnvironment();
    environment.services.syncApi.outage = 'timeout';
    await renderApp(environment);
    await openTab('Settings');
    await toggleSwitch(/Cloud sync/, true);
    expect(screen.getByText('Sync unavailable')).toBeOnTheScreen();

    environment.services.syncApi.outage = null;
    await setAppState('active');
    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  it('explains a build without a sync server', async () => {
    const environment = createTestEnvironment();
    environment.services.syncApi = null;
    await renderApp(environment);
    await openTab('Settings');
    expect(screen.getByText('Not included in this build')).toBeOnTheScreen();
  });

  it('says why sync turned itself off', async () => {
    const { local, remote } = await createLinkedDevices();
    await remote.runtime.syncEngine.eraseGroup();
    await renderApp(local);
    await openTab('Settings');
    expect(screen.getByText('Sync was turned off')).toBeOnTheScreen();
  });

  it('erases the synced data after a confirmation', async () => {
    const { local } = await createLinkedDevices();
    await openSyncScreen(local);
    await pressButton('Erase synced data');
    await pressButton('Erase');
    expect(await local.listServerRecords()).toEqual([]);
  });
});

describe('linking', () => {
  it('asks before contacting the server when a link URL launches the app', async () => {
    const { syncApi, device, code } = await createJoiningDevice();
    getLinkingURL.mockReturnValueOnce(`trunkline://link?code=${code}`);
    syncApi.requestCount = 0;
    await renderApp(device);
    expect(screen.getByText('Share your switch list?')).toBeOnTheScreen();
    expect(syncApi.requestCount).toBe(0);
  });

  it('joins through a link URL that arrives while the app is open', async () => {
    const { device, code } = await createJoiningDevice();
    await renderApp(device);
    const [, handleUrl] = addEventListener.mock.lastCall;
    await act(async () => handleUrl({ url: `trunkline://link?code=${code}` }));
    await pressButton('Link and sync');
    expect(await screen.findByText('Needs credentials')).toBeOnTheScreen();
  });

  it('replaces an expired code', async () => {
    const { local } = await createLinkedDevices();
    await openSyncScreen(local);
    await pressButton(/Link another device/);
    const expiredCode = screen.getByText(LINK_CODE_PATTERN).props.children;
    local.services.clock.advanceTime(10 * 60_000);
    await pressButton('Get a new code');
    expect(screen.getByText(LINK_CODE_PATTERN)).not.toHaveTextContent(expiredCode);
  });
});

describe('a change from another device', () => {
  it('asks for the password, showing lab mode, after lab mode is accepted', async () => {
    await renderWithRemoteEdit({ trustMode: 'lab' });
    await pressButton(/dc1-leaf-01/);
    await pressButton('Accept');
    expect(await screen.findByText('Password needed')).toBeOnTheScreen();
    expect(screen.getByText('This switch is set to Lab override')).toBeOnTheScreen();
  });

  it('connects to the saved address after Keep mine', async () => {
    await renderWithRemoteEdit({ host: '192.0.2.99' });
    await pressButton(/dc1-leaf-01/);
    await pressButton('Keep mine');
    expect(await screen.findByText('Running configuration')).toBeOnTheScreen();
  });

  it('deletes an open switch only when its session ends', async () => {
    const { local, remote, profile } = await renderWithRemoteEdit({});
    await pressButton(/dc1-leaf-01/);
    await screen.findByText('Running configuration');
    await remote.deleteProfile(profile.id);
    await remote.syncProfiles();
    await setAppState('active');
    await advanceTime(10);
    expect(local.services.secureStore.items.has(profile.credentialRef)).toBe(true);

    await pressButton('Back');
    expect(await screen.findByText('No switches yet')).toBeOnTheScreen();
  });
});

describe('network destinations', () => {
  const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
  const originalGlobals = Object.fromEntries(NETWORK_GLOBALS.map((name) => [name, globalThis[name]]));
  afterEach(() => void Object.assign(globalThis, originalGlobals));

  /** Visits each root tab and a switch, and returns everything that was contacted. */
  async function listDestinations({ isSyncEnabled }) {
    const environment = await createTestSwitch('dc1-leaf-01');
    const { switchTransport, syncApi } = environment.services;
    const transportSpies = ['sendRequest', 'fetchCertificate'].map((method) =>
      jest.spyOn(switchTransport, method),
    );
    for (const name of NETWORK_GLOBALS) globalThis[name] = jest.fn();

    await openSyncScreen(environment);
    if (isSyncEnabled) await toggleSwitch(/Cloud sync/, true);
    await pressButton('Back');
    await openTab('Find');
    const searchField = await screen.findByRole('searchbox');
    fireEvent.changeText(searchField, 'hq-floor2');
    fireEvent(searchField, 'submitEditing');
    await advanceTime(1000);
    await openTab('Switches');
    await pressButton(/dc1-leaf-01/);
    await screen.findByText('Running configuration');
    await pressButton(/^Neighbours/);
    await setAppState('background');
    await setAppState('active');
    await advanceTime(31_000);

    return new Set([
      ...transportSpies.flatMap(({ mock }) =>
        mock.calls.map(([{ endpoint }]) => `${endpoint.host}:${endpoint.port}`),
      ),
      ...NETWORK_GLOBALS.filter((name) => globalThis[name].mock.calls.length > 0),
      ...(syncApi.requestCount > 0 ? ['syncApi'] : []),
    ]);
  }

  it('contacts only the saved switch while sync is off', async () => {
    expect(await listDestinations({ isSyncEnabled: false })).toEqual(new Set(['192.0.2.11:443']));
  });

  it('contacts only the saved switch and the sync server while sync is on', async () => {
    expect(await listDestinations({ isSyncEnabled: true })).toEqual(new Set(['192.0.2.11:443', 'syncApi']));
  });
});
