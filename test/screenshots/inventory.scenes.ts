import { expect } from '@playwright/test';
import { adminCredential } from '../../dev/testCredentials';
import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

const NETBOX_EXPORT = [
  'Name,Site,Platform,IP Address,Trust mode,Password',
  'dc1-leaf-01,Data centre 1,Cisco NX-OS,192.0.2.11/24',
  'dc1-leaf-02,Data centre 1,Cisco NX-OS,192.0.2.12/24',
  'dc1-leaf-03,Data centre 1,Cisco NX-OS,192.0.2.313/24',
  'hq-floor2,Head office,Cisco IOS-XE,198.51.100.2/24',
  'hq-floor2-with-a-very-long-name.campus.example.net,Head office,Cisco IOS-XE,198.51.100.2/24',
  'hq-floor2-member2,Head office,Cisco IOS-XE,',
  'hq-firewall,Head office,Juniper Junos,198.51.100.254/24',
  'lab-9300,Lab,Cisco IOS-XE,203.0.113.9/24,lab',
].join('\n');

async function pickFile(app: AppPage, text: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  await (
    await fileChooser
  ).setFiles({ name: 'netbox_devices.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function submitLogin(app: AppPage, confirmLabel: string) {
  await app.fillField('Username', adminCredential.username);
  await app.fillField('Password', adminCredential.password);
  await app.pressButton(confirmLabel);
}

async function chooseMenuAction(app: AppPage, name: RegExp) {
  await app.pressButton('Manage switches');
  await app.pressButton(name);
}

function delaySecureStore(app: AppPage, delayMs: number) {
  return app.page.evaluate((timeoutMs) => {
    trunklineDev.services.secureStore.setItem = () =>
      new Promise((resolve) => setTimeout(resolve, timeoutMs));
  }, delayMs);
}

function failSecureStore(app: AppPage) {
  return app.page.evaluate(() => {
    trunklineDev.services.secureStore.setItem = () => Promise.reject(new Error('keychain is locked'));
  });
}

test('choosing a list', async ({ app }) => {
  await app.captureScreen('inventory-entry');
  await app.loadSwitches({ isSubscriber: false });
  await app.pressButton('Manage switches');
  await app.captureScreen('inventory-menu');
  await app.pressButton(/Import a list/);
  await app.captureScreen('import-source');
  await pickFile(app, 'x'.repeat(6_000_000));
  await app.expectText(/larger than 5 MB/);
  await app.captureScreen('import-file-refused');
  await app.fillField('Paste a list', 'core-01,192.0.2.11');
  await app.pressButton('Preview');
  await app.captureScreen('import-paste-refused');
  await app.fillField('Paste a list', 'Name,Host\ncore-01,192.0.2.11');
  await app.pressButton('Preview');
  await app.captureScreen('import-nothing-new');
});

test('previewing a NetBox export', async ({ app }) => {
  await app.pressButton('Import a list');
  await pickFile(app, NETBOX_EXPORT);
  await app.expectText('Review the import');
  await app.captureScreen('import-preview');
  await app.chooseOption(/Skipped/);
  await app.captureScreen('import-skipped');
  await app.pressButton('Import 4 switches');
  await app.captureScreen('import-login');
  await failSecureStore(app);
  await submitLogin(app, 'Import');
  await app.expectText('Nothing was imported');
  await app.captureScreen('import-failed');
});

test('importing 5,000 rows', async ({ app }) => {
  const rows = Array.from({ length: 5000 }, (_, index) => `access-${index},access-${index}.example.net`);
  await app.pressButton('Import a list');
  await pickFile(app, ['Name,Host', ...rows].join('\n'));
  await app.pressButton('Import 5,000 switches');
  expect(await app.page.getByText(/^Row \d/).count()).toBeLessThan(40);
  await delaySecureStore(app, 10);
  await submitLogin(app, 'Import');
  await app.expectText('Saving logins');
  await app.captureScreen('import-running');
  await app.pressButton('Cancel');
  await app.expectText(/Cancelled/);
  await app.captureScreen('import-cancelled');
});

test('reviewing fingerprints after an import', async ({ app }) => {
  await app.pressButton('Import a list');
  await app.fillField('Paste a list', `${NETBOX_EXPORT}\ndc1-leaf-by-name,Data centre 1,,dc1-leaf-02`);
  await app.pressButton('Preview');
  await app.pressButton('Import 5 switches');
  await submitLogin(app, 'Import');
  await app.expectText('5 switches not trusted yet');
  await app.captureScreen('fingerprints-intro');
  await app.page.evaluate(() => void (trunklineDev.network.getSwitch('lab-9300').faults.latencyMs = 60_000));
  await app.pressButton('Fetch certificates');
  await app.expectText('4 of 5 done');
  await app.captureScreen('fingerprints-fetching');
  await app.expectText('1 switch not reached');
  await app.getControl('checkbox', /dc1-leaf-01/).click();
  await app.captureScreen('fingerprints-review');
  await app.page.evaluate(() => void (trunklineDev.network.getSwitch('lab-9300').faults.latencyMs = 0));
  await app.pressButton('Select all');
  await app.pressButton('Trust and pin 4 switches');
  await app.captureScreen('fingerprints-unreachable');
  await app.pressButton('Retry');
  await app.pressButton('Select all');
  await app.pressButton('Trust and pin 1 switch');
  await app.captureScreen('fingerprints-done');
  await app.pressButton('Done');
  await chooseMenuAction(app, /Review fingerprints/);
  await app.captureScreen('fingerprints-empty');
});

test('updating passwords', async ({ app }) => {
  await app.loadSwitches({ isSubscriber: false });
  await chooseMenuAction(app, /Update passwords/);
  await app.fillField('Name, host or site', 'spine');
  await app.expectText(/spine/);
  await app.captureScreen('passwords-no-results');
  await app.fillField('Name, host or site', '');
  await app.getControl('checkbox', /Data centre 1/).click();
  await app.captureScreen('passwords-selection');
  await app.pressButton('Update 2 switches');
  await app.captureScreen('passwords-login');
  await failSecureStore(app);
  await submitLogin(app, 'Update');
  await app.expectText('0 of 2 switches updated');
  await app.captureScreen('passwords-failed');
  await delaySecureStore(app, 60_000);
  await app.pressButton('Update 2 switches');
  await app.pressButton('Update');
  await app.expectText('Saving passwords');
  await app.captureScreen('passwords-running');
});

test('a password for a lab switch without a login', async ({ app }) => {
  await app.loadSwitches({ isSubscriber: false });
  await app.page.evaluate(() => {
    const { store } = trunklineDev.runtime;
    const profile = Object.values(store.getState().profiles).find(({ name }) => name === 'dc1-leaf-02');
    store.dispatch({
      type: 'profiles/storeProfiles',
      payload: [{ ...profile, trustMode: 'lab', credentialRef: null }],
    });
  });
  await chooseMenuAction(app, /Update passwords/);
  await app.pressButton('Select all');
  await app.captureScreen('passwords-lab-selection');
  await app.pressButton('Update 4 switches');
  await app.captureScreen('passwords-lab-login');
});

test('fingerprints without the Local Network permission', async ({ app }) => {
  await app.pressButton('Import a list');
  await pickFile(app, NETBOX_EXPORT);
  await app.pressButton('Import 4 switches');
  await submitLogin(app, 'Import');
  await app.page.evaluate(() => {
    for (const { faults } of trunklineDev.network.switches) faults.connectionError = 'localNetworkDenied';
  });
  await app.pressButton('Fetch certificates');
  await app.expectText('Open system settings');
  await app.captureScreen('fingerprints-permission-denied');
});
