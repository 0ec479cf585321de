import { expect } from '@playwright/test';
import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

const QUERY_LABEL = 'IP, MAC, description or name';

async function submitQuery(app: AppPage, text: string, expectedText: string | RegExp) {
  await app.fillField(QUERY_LABEL, text);
  await app.page.keyboard.press('Enter');
  await app.expectText(expectedText);
}

function injectFaults(app: AppPage, switchName: string, faults: object) {
  return app.page.evaluate(
    (target) => void Object.assign(trunklineDev.network.getSwitch(target.switchName).faults, target.faults),
    { switchName, faults },
  );
}

test('Find before a result', async ({ app }) => {
  await app.openTab('Find');
  await app.captureScreen('find-no-switches');
  await app.loadSwitches({ isSubscriber: false });
  await app.captureScreen('find-intro');
  await submitQuery(app, '198.51.100.870', /not a valid IP address/);
  await app.captureScreen('find-invalid');
  await injectFaults(app, 'hq-floor2', { latencyMs: 4000 });
  await submitQuery(app, '198.51.100.87', '3 of 4');
  await app.captureScreen('find-searching');
  await app.pressButton('Cancel');
  await injectFaults(app, 'hq-floor2', { latencyMs: 0 });
  await submitQuery(app, '198.51.100.250', 'Not found');
  await app.captureScreen('find-not-found');
});

test('Find results', async ({ app }) => {
  await app.loadSwitches({ isSubscriber: false });
  await injectFaults(app, 'lab-9300', { connectionError: 'unreachable' });
  await app.openTab('Find');
  await submitQuery(app, '198.51.100.87', 'Search again');
  await app.captureScreen('find-result');
  await submitQuery(app, 'ap-2', '8 results');
  await app.captureScreen('find-several');
  await submitQuery(app, '198.51.100.70', 'Add hq-floor3');
  await app.captureScreen('find-unsaved-neighbour');
  await app.page.evaluate(() => {
    const entry = { macAddress: '0000.5e00.53ff', vlanId: 110, interfaceName: 'GigabitEthernet1/0/18' };
    trunklineDev.network.getSwitch('hq-floor2').definition.macEntries.push(entry);
    trunklineDev.network.getSwitch('dc1-leaf-02').replaceCertificate();
  });
  await submitQuery(app, '00:00:5e:00:53:ff', 'Unconfirmed');
  await app.captureScreen('find-unconfirmed');
  await submitQuery(app, '192.0.2.11', 'A switch’s own address');
  await app.pressButton('Details');
  await app.captureScreen('find-not-searched');
});

test('a found port that is then shut down', async ({ app }) => {
  await app.loadSwitches();
  await app.openTab('Find');
  await submitQuery(app, '198.51.100.87', 'Search again');
  await app.pressButton('Open port');
  await app.captureScreen('port-found');
  await app.pressButton('Shut down');
  await app.fillField('To confirm, type Gi1/0/14', 'Gi1/0/14');
  await app.pressButton('Apply');
  await app.pressButton('Done');
  await app.expectText('Enable port');
  await app.captureScreen('port-shut-down');
  await app.pressButton('Back');
  await app.captureScreen('find-changed-since');
});

test('Switch List health', async ({ app }) => {
  await app.loadSwitches({ isSubscriber: false });
  await injectFaults(app, 'lab-9300', { latencyMs: 4900 });
  await app.pressButton('Check all');
  await app.expectText('3 of 4');
  await app.captureScreen('switches-checking');
  await injectFaults(app, 'lab-9300', { latencyMs: 0, connectionError: 'unreachable' });
  await app.pressButton('Check all');
  await app.expectText('Unreachable');
  await app.captureScreen('switches-health');
  await app.getControl('button', /dc1-leaf-02/).click({ delay: 900 });
  await app.captureScreen('switches-actions');
  await app.pressButton('Cancel');
  await app.page.evaluate(() => {
    for (const { faults } of trunklineDev.network.switches) faults.selectRequestFault = () => 'http401';
  });
  await app.pressButton('Check all');
  await app.expectText(/refused the login/);
  await app.captureScreen('switches-login-refused');
});

test('a Switch List of 5,000 profiles', async ({ app }) => {
  await app.loadSwitches({ isSubscriber: false });
  await app.page.evaluate(() => {
    const { store } = trunklineDev.runtime;
    const [template] = Object.values(store.getState().profiles);
    const payload = Array.from({ length: 4996 }, (_, index) => ({
      ...template,
      id: `branch-${index}`,
      name: index === 1 ? 'branch-access-with-a-very-long-name-1.example.net' : `branch-access-${index}`,
      host: `access-${index}.branch.example.net`,
      site: `Branch ${1 + Math.floor(index / 3)}`,
      credentialRef: index % 2 === 0 ? template?.credentialRef : null,
    }));
    store.dispatch({ type: 'profiles/storeProfiles', payload });
  });
  await app.expectText('branch-access-0');
  expect(await app.page.getByText(/^branch-access/).count()).toBeLessThan(40);
  await app.captureScreen('switches-many');
});

test('searching for and deleting a switch', async ({ app }) => {
  await app.loadSwitches({ isSubscriber: false });
  await app.captureScreen('switches-unchecked');
  await app.fillField('Name, host or site', 'spine');
  await app.expectText('No results');
  await app.captureScreen('switches-no-results');
  await app.pressButton('Clear search');
  await app.getControl('button', /dc1-leaf-02/).click({ delay: 900 });
  await app.pressButton('Delete');
  await app.expectText('Delete dc1-leaf-02?');
  await app.captureScreen('switches-delete');
});

test('a failed write to storage', async ({ app, page }) => {
  await app.loadSwitches({ isSubscriber: false });
  await page.evaluate(() =>
    trunklineDev.runtime.store.dispatch({ type: 'storageNotice/setStorageNotice', payload: 'writeFailed' }),
  );
  await app.expectText('Your latest edits were not stored');
  await app.captureScreen('switches-storage-notice');
});

test('the error boundary', async ({ app, page }) => {
  await app.loadSwitches({ isSubscriber: false });
  await page.evaluate(() => {
    const { store } = trunklineDev.runtime;
    const [profile] = Object.values(store.getState().profiles);
    // SwitchCard has no icon for this trustMode, so rendering throws.
    store.dispatch({ type: 'profiles/storeProfiles', payload: [{ ...profile, trustMode: 'invalid' }] });
  });
  await app.expectText('This screen could not be shown');
  await app.captureScreen('error-boundary');
  // React logs the error that a boundary catches.
  expect(app.consoleProblems.splice(0)).toEqual([expect.stringContaining('React error #130')]);
});

test('data from a later release', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('mmkv/state', '{"schemaVersion":999,"data":{}}'));
  await page.reload();
  await app.expectText('Update Trunkline');
  await app.captureScreen('update-required');
  expect(app.consoleProblems.splice(0)).toEqual([expect.stringContaining('NewerSchemaError')]);
});
