import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

async function openArea(app: AppPage, switchName: string, areaTitle = /^Interfaces.*trunks/): Promise<void> {
  await app.openSwitch(switchName);
  await app.openTab('Configure');
  await app.pressButton(areaTitle);
}

test('the form of an access port', async ({ app }) => {
  await openArea(app, 'hq-floor2');
  await app.captureScreen('interface-area');
  await app.pressButton(/^Gi1\/0\/1\b/);
  await app.expectText('Voice VLAN');
  await app.captureScreen('interface-form-access');
  await app.fillField('MTU', '20000');
  await app.pressButton('Preview change');
  await app.page.getByText(/Enter a whole number/).scrollIntoViewIfNeeded();
  await app.captureScreen('interface-form-link');
  await app.pressButton('Copy from another port');
  await app.captureScreen('interface-form-copy');
});

test('the form of a trunk member', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01');
  await app.page.getByRole('searchbox').last().fill('hq-floor2');
  await app.pressButton(/^Eth1\/48\b/);
  await app.chooseOption('Remove');
  await app.fillField('VLANs to remove', '120, 130');
  await app.captureScreen('interface-form-member');
  await app.page.getByText('Removed', { exact: true }).scrollIntoViewIfNeeded();
  await app.captureScreen('interface-form-trunk');
  await app.pressButton('Preview change');
  await app.expectText(/will stop carrying/);
  await app.captureScreen('interface-preview-trunk');
});

test('the form of several ports', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01');
  await app.pressButton('Edit');
  for (const name of [/^Eth1\/3\b/, /^Eth1\/5\b/, /^Eth1\/6\b/])
    await app.getControl('checkbox', name).click();
  await app.pressButton(/^Edit 3/);
  await app.expectText('Voice VLAN');
  await app.captureScreen('interface-form-bulk');
});

test('a new SVI', async ({ app }) => {
  await openArea(app, 'hq-floor2');
  await app.pressButton('Add interface');
  await app.captureScreen('interface-add');
  await app.pressButton(/^New SVI/);
  await app.chooseOption(/^20 /);
  await app.fillField('IPv4 address', '10.20.0.0/24');
  await app.pressButton('Preview change');
  await app.captureScreen('interface-form-svi');
});

test('port-channels', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', /^Port-channels.*LACP/);
  await app.expectText('2 of 2 up');
  await app.captureScreen('portchannel-area');
  await app.pressButton('Add port-channel');
  await app.captureScreen('portchannel-new');
  await app.pressButton('Back');
  await app.pressButton(/^Po10/);
  await app.pressButton(/^Members/);
  await app.getControl('checkbox', /^Eth1\/5\b/).click();
  await app.pressButton('Done');
  await app.captureScreen('portchannel-form');
});

test('port actions', async ({ app }) => {
  await app.openSwitch('hq-floor2');
  await app.openTab('Interfaces');
  await app.pressButton(/^Gi1\/0\/1\b/);
  await app.pressButton('More');
  await app.pressButton(/^Bounce/);
  await app.expectText(/is up and in use/);
  await app.captureScreen('interface-preview-bounce');
  await app.pressButton('Cancel');
  await app.captureScreen('interface-actions');
  await app.pressButton('Change VLAN');
  await app.captureScreen('interface-change-vlan');
});
