import { expect } from '@playwright/test';
import { adminCredential } from '../../dev/testCredentials';
import { test } from './fixtures';

const SWITCHES = [
  { platform: 'NX-OS', switchName: 'dc1-leaf-01', host: '192.0.2.11' },
  { platform: 'IOS-XE', switchName: 'hq-floor2', host: '198.51.100.2' },
];

for (const { platform, switchName, host } of SWITCHES) {
  test(`adds and trusts a switch, creates VLAN 30, deletes it and rolls back on ${platform}`, async ({
    app,
    page,
  }) => {
    const readRunningConfig = () =>
      page.evaluate((name) => trunklineDev.network.getSwitch(name).device.getRunningConfig(), switchName);

    await test.step('add and trust', async () => {
      await app.pressButton('Add switch');
      await app.fillField('Name', switchName);
      await app.fillField('Host', host);
      await app.fillField('Username', adminCredential.username);
      await app.fillField('Password', adminCredential.password);
      await app.pressButton('Save');
      await app.pressButton(new RegExp(switchName));
      await app.pressButton('Trust and Pin');
    });

    await test.step('subscribe', async () => {
      await app.pressButton('VLANs');
      await app.pressButton('Add VLAN');
      await app.pressButton('Subscribe');
    });

    await test.step('create', async () => {
      await app.pressButton('Add VLAN');
      await app.fillField('VLAN ID', '30');
      await app.fillField('Name', 'USERS');
      await app.pressButton('Preview change');
      await app.pressButton('Apply');
      await app.pressButton('Done');
    });
    const configWithVlan = await readRunningConfig();
    expect(configWithVlan).toContain('USERS');

    await test.step('delete', async () => {
      await app.pressButton(/USERS/);
      await app.pressButton('Edit VLAN');
      await app.pressButton('Delete VLAN');
      await app.fillField('To confirm, type VLAN 30', 'VLAN 30');
      await app.pressButton('Apply');
      await app.expectText('Applied and verified');
    });
    expect(await readRunningConfig()).not.toContain('USERS');

    await test.step('roll back', async () => {
      await app.pressButton('Roll back');
      await app.pressButton('Apply');
      await app.pressButton('Done');
    });
    expect(await readRunningConfig()).toBe(configWithVlan);
    await expect(app.getControl('button', /USERS/)).toBeVisible();
  });
}
