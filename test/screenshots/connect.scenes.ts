import { adminCredential } from '../../dev/testCredentials';
import { test } from '../e2e/fixtures';

test('adding and trusting a switch', async ({ app }) => {
  await app.captureScreen('switches-empty');
  await app.pressButton('How to turn on NX-API or RESTCONF');
  await app.captureScreen('api-help');
  await app.pressButton('Back');
  await app.pressButton('Add switch');
  await app.pressButton('Save');
  await app.captureScreen('profile-editor-errors');
  await app.fillField('Name', 'dc1-leaf-01');
  await app.fillField('Host', '192.0.2.11');
  await app.fillField('Username', adminCredential.username);
  await app.fillField('Password', 'incorrect');
  await app.captureScreen('profile-editor');
  await app.pressButton('Back');
  await app.captureScreen('profile-editor-discard');
  await app.pressButton('Keep editing');
  await app.pressButton('Save');
  await app.pressButton(/dc1-leaf-01/);
  await app.captureScreen('connect-trust');
  await app.pressButton('Trust and Pin');
  await app.captureScreen('connect-credentials');
});

test('a changed certificate', async ({ app, page }) => {
  await app.loadSwitches();
  await page.evaluate(() => trunklineDev.network.getSwitch('dc1-leaf-02').replaceCertificate());
  await app.pressButton(/dc1-leaf-02/);
  await app.captureScreen('connect-mismatch');
});

test('failed and slow connections', async ({ app, page }) => {
  await app.loadSwitches();
  for (const kind of ['connectionRefused', 'localNetworkDenied'] as const) {
    await page.evaluate(
      (error) => (trunklineDev.network.getSwitch('dc1-leaf-02').faults.connectionError = error),
      kind,
    );
    await app.pressButton(/dc1-leaf-02/);
    await app.captureScreen(`connect-${kind}`);
    await app.pressButton('Close');
  }
  await page.evaluate(() => (trunklineDev.network.getSwitch('lab-9300').faults.latencyMs = 14_000));
  await app.pressButton(/lab-9300/);
  await app.captureScreen('connect-progress');
});
