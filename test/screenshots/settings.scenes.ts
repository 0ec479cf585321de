import { test } from '../e2e/fixtures';

test('Settings', async ({ app }) => {
  await app.openTab('Settings');
  await app.captureScreen('settings');
  await app.page.getByText('Version').scrollIntoViewIfNeeded();
  await app.captureScreen('settings-about');
  await app.loadSwitches();
  await app.pressButton(/Poll interval/);
  await app.captureScreen('settings-poll-interval');
});

test('the Paywall', async ({ app, page }) => {
  await app.pressButton('Read-only');
  await app.captureScreen('paywall');
  for (const behaviour of ['cancelled', 'refused', 'pending', 'slow'] as const) {
    await page.evaluate((value) => (trunklineDev.services.entitlementStore.behaviour = value), behaviour);
    await app.pressButton('Subscribe');
    if (behaviour === 'slow') await app.expectText('The store is taking a while');
    await app.captureScreen(`paywall-${behaviour}`);
  }
});

for (const behaviour of ['unavailable', 'unreachable'] as const) {
  test(`the Paywall with an ${behaviour} store`, async ({ app, page }) => {
    await page.evaluate((value) => (trunklineDev.services.entitlementStore.behaviour = value), behaviour);
    await app.pressButton('Read-only');
    await app.captureScreen(`paywall-${behaviour}`);
  });
}

test('the privacy statement and licences', async ({ app }) => {
  await app.openTab('Settings');
  await app.pressButton('Privacy');
  await app.captureScreen('settings-privacy');
  await app.pressButton('Back');
  await app.pressButton('Licences');
  await app.captureScreen('settings-licences');
  await app.pressButton(/@babel\/runtime/);
  await app.captureScreen('settings-licence-text');
});

test('the app lock', async ({ app, page }) => {
  await app.openTab('Settings');
  await app.getControl('switch', 'App lock').click();
  await app.captureScreen('settings-app-lock');
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.expectText('Locked');
  await app.captureScreen('app-locked');
});
