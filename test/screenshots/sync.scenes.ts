import type { AppPage } from '../e2e/AppPage';
import { chooseSwitchAction, openSyncScreen, showLinkCode, submitLinkCode, test } from '../e2e/syncFixtures';

function syncProfiles({ page }: AppPage): Promise<void> {
  return page.evaluate(() => trunklineDev.runtime.syncEngine.syncProfiles());
}

test('sync statuses', async ({ openDevice, syncServer }) => {
  const app = await openDevice('iPhone');
  await app.loadSwitches();
  await openSyncScreen(app);
  await app.captureScreen('sync-off');
  await app.page.context().setOffline(true);
  await app.getControl('switch', 'Cloud sync').click();
  await app.expectText('Sync unavailable');
  await app.captureScreen('sync-unavailable');
  await app.pressButton(/Link another device/);
  await app.expectText('Check your internet connection');
  await app.captureScreen('sync-link-unavailable');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await app.captureScreen('sync-settings-unavailable');
  await app.page.context().setOffline(false);

  await app.page.evaluate(() => trunklineDev.services.clock.advanceTime(3_600_000));
  await chooseSwitchAction(app, 'dc1-leaf-01', 'Edit');
  await app.fillField('VRF note', 'management');
  await app.getControl('switch', 'Sync this switch').scrollIntoViewIfNeeded();
  await app.captureScreen('sync-profile-switch');
  await app.pressButton('Save');
  await openSyncScreen(app);
  await app.expectText('clock is ahead');
  await app.captureScreen('sync-clock-ahead');

  await app.page.route(`${syncServer.url}/**`, (route) =>
    route.fulfill({ status: 429, json: { error: { code: 'rateLimited', message: 'Injected rate limit' } } }),
  );
  await app.pressButton('Sync now');
  await app.expectText('The server is busy');
  await app.captureScreen('sync-rate-limited');
});

test('linking and unlinking', async ({ openDevice }) => {
  const app = await openDevice('iPhone');
  const joiningApp = await openDevice('Pixel 9');
  await app.loadSwitches();
  await openSyncScreen(app);
  await app.getControl('switch', 'Cloud sync').click();
  await showLinkCode(app);
  await app.page.evaluate(() => trunklineDev.services.clock.advanceTime(600_000));
  await app.expectText('This code has expired');
  await app.captureScreen('sync-link-expired');
  await app.pressButton('Back');
  const code = await showLinkCode(app);
  await app.captureScreen('sync-link-code');

  await openSyncScreen(joiningApp);
  await joiningApp.pressButton(/Enter a code/);
  await joiningApp.captureScreen('sync-join');
  await submitLinkCode(joiningApp, '7K2M-Q9XD-4TRB');
  await joiningApp.expectText('That code did not work');
  await joiningApp.captureScreen('sync-join-refused');
  await submitLinkCode(joiningApp, code);
  await app.expectText('Pixel 9 is linked');
  await app.captureScreen('sync-link-done');
  await app.pressButton('Done');
  await app.captureScreen('sync-linked');

  await app.pressButton('Erase synced data');
  await app.captureScreen('sync-erase');
  await app.pressButton('Cancel');
  await app.pressButton('Unlink Pixel 9');
  await app.captureScreen('sync-unlink');
  await app.pressButton('Unlink');
  await app.getControl('button', 'Unlink Pixel 9').waitFor({ state: 'detached' });
  await syncProfiles(joiningApp);
  await joiningApp.expectText('Sync was turned off');
  await joiningApp.captureScreen('sync-removed');
});

test('a change that awaits confirmation', async ({ openDevice }) => {
  const app = await openDevice('iPhone');
  const editingApp = await openDevice('Pixel 9');
  await app.loadSwitches();
  await app.page.evaluate(() => trunklineDev.runtime.syncEngine.setSyncEnabled(true));
  const code = await app.page.evaluate(() => trunklineDev.runtime.syncEngine.createLinkCode());
  await editingApp.page.evaluate(
    (linkCode) => trunklineDev.runtime.syncEngine.joinGroup(linkCode ?? ''),
    code,
  );
  await editingApp.pressButton(/lab-9300/);
  await editingApp.captureScreen('sync-lab-password');
  await editingApp.pressButton('Close');
  await chooseSwitchAction(editingApp, 'dc1-leaf-01', 'Edit');
  await editingApp.fillField('Host', '192.0.2.21');
  await editingApp.chooseOption(/Lab override/);
  await editingApp.pressButton('Save');
  await editingApp.expectText('192.0.2.21');
  await syncProfiles(editingApp);
  await syncProfiles(app);

  await app.captureScreen('sync-pending-card');
  await app.openTab('Settings');
  await app.captureScreen('sync-pending-settings');
  await app.pressButton(/Changed on another device/);
  await app.captureScreen('sync-pending-review');
});

test('a build without a sync server', async ({ app, page }) => {
  await page.evaluate(() => void Object.assign(trunklineDev.services, { syncApi: null }));
  await app.openTab('Settings');
  await app.captureScreen('sync-not-configured');
});
