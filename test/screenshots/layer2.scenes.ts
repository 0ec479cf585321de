import type { Page } from '@playwright/test';
import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

async function openArea(app: AppPage, switchName: string, title: string): Promise<void> {
  await app.openSwitch(switchName);
  await app.openTab('Configure');
  await app.pressButton(new RegExp(`^${title}`));
}

async function checkOptions(app: AppPage, page: Page, label: RegExp, ...names: string[]): Promise<void> {
  await app.pressButton(label);
  for (const name of names) await page.getByRole('checkbox', { name: new RegExp(`^${name}\\b`) }).click();
  await app.pressButton('Done');
  await page.getByRole('checkbox').first().waitFor({ state: 'hidden' });
}

async function applyPreview(app: AppPage): Promise<void> {
  await app.pressButton('Apply');
  await app.expectText('Applied and verified');
  await app.pressButton('Done');
}

test('boot images on NX-OS', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'Boot & Images');
  await app.captureScreen('boot');
  await app.pressButton(/^nxos64-cs.10.4.4/);
  await app.captureScreen('boot-image-sheet');
  await app.pressButton(/^Boot from this image/);
  await app.captureScreen('boot-form');
  await app.pressButton('Preview change');
  await applyPreview(app);
  await app.expectText('The new boot image is not saved');
  await app.captureScreen('boot-unsaved');
});

test('boot images in install mode', async ({ app }) => {
  await openArea(app, 'hq-floor2', 'Boot & Images');
  await app.captureScreen('boot-install-mode');
  await app.pressButton(/^packages.conf/);
  await app.captureScreen('boot-protected-image');
});

test('spanning tree', async ({ app, page }) => {
  await openArea(app, 'dc1-leaf-02', 'Spanning Tree');
  await app.pressButton('Set cost or guard');
  await checkOptions(app, page, /^Ports/, 'Eth1/3', 'Eth1/4');
  await app.fillField('Port cost', '20');
  await app.chooseOption(/^Root guard/);
  await app.captureScreen('stp-port-form');
  await app.pressButton('Preview change');
  await applyPreview(app);
  await app.captureScreen('stp-area');
  await app.pressButton(/^VLAN 1-3967/);
  await app.pressButton(/^Priority/);
  await app.chooseOption('0');
  await app.captureScreen('stp-priority-form');
  await app.pressButton('Preview change');
  await app.expectText('This switch will become the root bridge');
  await app.captureScreen('stp-root-change');
});

test('SPAN on NX-OS', async ({ app, page }) => {
  await openArea(app, 'dc1-leaf-01', 'SPAN');
  await app.pressButton('Add session');
  await checkOptions(app, page, /^Source ports/, 'Eth1/3', 'Eth1/4');
  await checkOptions(app, page, /^Destination ports/, 'Eth1/5');
  await app.captureScreen('span-form');
  await app.pressButton('Preview change');
  await app.captureScreen('span-preview');
  await applyPreview(app);
  await app.captureScreen('span-sessions');
  await app.pressButton('Add session');
  await app.pressButton(/^Type/);
  await app.chooseOption(/^ERSPAN source/);
  await app.pressButton('Preview change');
  await app.captureScreen('span-erspan-errors');
});

test('RSPAN on IOS-XE', async ({ app }) => {
  await openArea(app, 'hq-floor2', 'SPAN');
  await app.captureScreen('span-empty');
  await app.pressButton('No RSPAN VLANs');
  await app.captureScreen('span-rspan-vlans');
});

test('private VLANs', async ({ app, page }) => {
  await openArea(app, 'dc1-leaf-01', 'Private VLANs');
  await app.captureScreen('pvlan-empty');
  await app.pressButton('Add private VLAN');
  await app.pressButton(/^Primary VLAN/);
  await app.chooseOption(/^200 /);
  await checkOptions(app, page, /^Community VLANs/, '120', '130');
  await app.captureScreen('pvlan-form');
  await app.pressButton('Preview change');
  await app.fillField(/^To confirm/, 'VLAN 200');
  await applyPreview(app);
  await app.pressButton('Add ports');
  await checkOptions(app, page, /^Ports/, 'Eth1/4', 'Eth1/5');
  await app.pressButton(/^Secondary VLAN/);
  await app.chooseOption(/^120 /);
  await app.captureScreen('pvlan-port-form');
  await app.pressButton('Preview change');
  await app.fillField(/^To confirm/, '2 ports');
  await applyPreview(app);
  await app.captureScreen('pvlan-list');
});

test('DHCP snooping', async ({ app, page }) => {
  await openArea(app, 'hq-floor2', 'DHCP snooping');
  await app.pressButton('Set up ports');
  await checkOptions(app, page, /^Ports/, 'Gi1/0/2', 'Gi1/0/3');
  await app.fillField('Rate limit', '15');
  await app.captureScreen('dhcp-port-form');
  await app.pressButton('Preview change');
  await applyPreview(app);
  await app.captureScreen('dhcp-snooping');
  await app.pressButton('Edit');
  await page.getByRole('switch', { name: /^DHCP snooping/ }).click();
  await app.fillField('VLANs', '110, 120');
  await app.captureScreen('dhcp-form');
  await app.pressButton('Preview change');
  await app.expectText('No uplink is trusted');
  await app.captureScreen('dhcp-no-trusted-uplink');
});
