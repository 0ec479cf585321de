import { test } from '../e2e/fixtures';

test('Settings', async ({ app }) => {
  await app.openTab('Settings');
  await app.captureScreen('settings');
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
