import { screen } from '@testing-library/react-native';
import { addSimulatedProfile } from '../../../dev/addSimulatedProfile';
import { adminCredential, readOnlyCredential } from '../../../dev/testCredentials';
import { createTestEnvironment, createTestSwitch } from '../../../test/createTestEnvironment';
import { renderApp } from '../../../test/renderApp';
import { advanceTime, fillField, pressButton, pressControl } from '../../../test/userActions';
import { createAppRuntime } from '../../lib/createAppRuntime';
import { selectProfiles } from '../../lib/store/profilesSlice';

const CSV = 'Name,Host\nleaf-a,192.0.2.11\nleaf-b,192.0.2.12';

const loadProfiles = (services) => selectProfiles(createAppRuntime(services).store.getState());

async function pickFile(text) {
  const environment = createTestEnvironment({ isSubscriber: false });
  environment.services.filePicker.text = text;
  await renderApp(environment);
  await pressButton('Import a list');
  await pressButton('Choose a file');
  return environment;
}

async function submitImport() {
  await pressButton('Import 2 switches');
  await fillField('Username', adminCredential.username);
  await fillField('Password', adminCredential.password);
  await pressButton('Import');
}

async function renderSavedSwitches(overrides) {
  const environment = createTestEnvironment({ isSubscriber: false });
  for (const simulatedSwitch of environment.network.switches.slice(0, 3))
    await addSimulatedProfile(environment.runtime, simulatedSwitch, overrides);
  await renderApp(environment);
  return environment;
}

async function chooseMenuAction(name) {
  await pressButton('Manage switches');
  await pressButton(name);
}

describe('import', () => {
  it('leads from a file to pinning only the selected fingerprint', async () => {
    const { services, network } = await pickFile(CSV);
    await submitImport();
    await pressButton('Fetch certificates');
    await pressControl('checkbox', /leaf-a/);
    await pressButton('Trust and pin 1 switch');

    expect(loadProfiles(services)).toMatchObject([
      { name: 'leaf-a', pinnedFingerprint: network.getSwitch('dc1-leaf-01').getCertificate().fingerprint },
      { name: 'leaf-b', pinnedFingerprint: null },
    ]);
  });

  it('explains each pasted row that it leaves out', async () => {
    await renderApp(await createTestSwitch('dc1-leaf-01'));
    await chooseMenuAction(/Import a list/);
    await fillField('Paste a list', `${CSV}\nagain,192.0.2.12\ntypo,192.0.2.300`);
    await pressButton('Preview');

    expect(screen.getByText(/Saved as dc1-leaf-01/)).toBeOnTheScreen();
    expect(screen.getByText('Same address as row 3.')).toBeOnTheScreen();
    expect(screen.getByText('Host: Enter a host name or an IP address.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import 1 switch' })).toBeEnabled();
  });

  it('refuses a file over 5 MB', async () => {
    await pickFile('x'.repeat(6_000_000));
    expect(screen.getByText(/larger than 5 MB/)).toBeOnTheScreen();
  });

  it('repeats a failed import without asking for the login again', async () => {
    const { services } = await pickFile(CSV);
    jest.spyOn(services.secureStore, 'setItem').mockRejectedValueOnce(new Error('keychain is locked'));
    await submitImport();
    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();

    await pressButton('Import 2 switches');
    await pressButton('Import');
    expect(loadProfiles(services)).toHaveLength(2);
  });
});

it('shares the saved switches as a CSV file', async () => {
  const { services } = await renderSavedSwitches();
  await chooseMenuAction(/Export the list/);
  expect(services.shareService.sharedFiles).toEqual([
    { fileName: 'trunkline-switches.csv', content: expect.stringContaining('dc1-leaf-02,192.0.2.12,443') },
  ]);
});

it('fetches the certificate of an unreachable switch on Retry', async () => {
  const { network } = await renderSavedSwitches({ pinnedFingerprint: null });
  const { faults } = network.getSwitch('dc1-leaf-02');
  faults.connectionError = 'unreachable';
  await chooseMenuAction(/Review fingerprints/);
  await pressButton('Fetch certificates');
  faults.connectionError = null;
  await pressButton('Retry');
  expect(screen.getByText('0 of 3 selected')).toBeOnTheScreen();
});

describe('password update', () => {
  async function submitPassword(switchCountText, password) {
    await pressButton(`Update ${switchCountText}`);
    await fillField('Password', password);
    await pressButton('Update');
  }

  it('applies to the switches of the selected site', async () => {
    const { services, runtime } = await renderSavedSwitches();
    await chooseMenuAction(/Update passwords/);
    await pressControl('checkbox', /Data centre 1/);
    await submitPassword('2 switches', readOnlyCredential.password);

    const updatedCredential = { ...adminCredential, password: readOnlyCredential.password };
    expect(await Promise.all(loadProfiles(services).map(runtime.credentialStore.loadCredential))).toEqual([
      updatedCredential,
      updatedCredential,
      adminCredential,
    ]);
  });

  it('limits Select all to the search results', async () => {
    await renderSavedSwitches();
    await chooseMenuAction(/Update passwords/);
    await fillField('Name, host or site', 'floor');
    await advanceTime(200);
    await pressButton('Select all');
    expect(screen.getByText('1 of 3 selected')).toBeOnTheScreen();
  });

  it('warns before saving a password for switches in lab mode', async () => {
    await renderSavedSwitches({ trustMode: 'lab' });
    await chooseMenuAction(/Update passwords/);
    await pressButton('Select all');
    await pressButton('Update 3 switches');
    expect(screen.getByText('Lab override is on for 3 switches')).toBeOnTheScreen();
  });

  it('opens from a refused login with every affected switch selected', async () => {
    await renderSavedSwitches({ credential: { ...adminCredential, password: readOnlyCredential.password } });
    await pressButton('Check all');
    await pressButton('Update the password');
    expect(screen.getByText('3 of 3 selected')).toBeOnTheScreen();
  });
});
