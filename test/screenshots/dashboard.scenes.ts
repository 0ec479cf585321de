import { test } from '../e2e/fixtures';

for (const switchName of ['dc1-leaf-01', 'hq-floor2', 'lab-9300']) {
  test(`the Dashboard of ${switchName}`, async ({ app, page }) => {
    await page.evaluate(
      (name) => trunklineDev.network.getSwitch(name).device.setVlanName(40, 'CAMERAS'),
      switchName,
    );
    await app.openSwitch(switchName);
    await app.simulatePolls(2);
    await app.captureScreen(`dashboard-${switchName}`);
  });
}

test('stale and disconnected data', async ({ app, page }) => {
  await app.openSwitch('dc1-leaf-02', { isSubscriber: false });
  await page.evaluate(
    () => (trunklineDev.network.getSwitch('dc1-leaf-02').faults.connectionError = 'timeout'),
  );
  await app.simulatePolls(1);
  await app.captureScreen('dashboard-stale');
  await page.evaluate(() => trunklineDev.services.networkMonitor.setLinkState(false));
  await app.captureScreen('dashboard-disconnected');
});

test('the views below the health summary', async ({ app, page }) => {
  await app.openSwitch('dc1-leaf-02');
  await page.setViewportSize({ width: 320, height: 640 });
  await app.getControl('button', 'Running configuration').scrollIntoViewIfNeeded();
  await app.captureScreen('dashboard-views');
});
