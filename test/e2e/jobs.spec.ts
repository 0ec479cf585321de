import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { AppPage } from './AppPage';
import { test } from './fixtures';

const LEAF = 'dc1-leaf-01';
const PEER_LEAF = 'dc1-leaf-02';
const STACK = 'hq-floor2';
const DAY_MS = 86_400_000;

function readConfigs({ page }: AppPage, switchName: string) {
  return page.evaluate((name) => {
    const { device } = trunklineDev.network.getSwitch(name);
    return { running: device.getRunningConfig(), startup: device.getStartupConfig() };
  }, switchName);
}

/** The lines below `heading` in an NX-OS configuration, without their indentation. */
function listSectionLines(config: string, heading: string): string[] {
  const section = config.split(/\n(?=\S)/).find((text) => text.startsWith(`${heading}\n`)) ?? '';
  return section.trim().split(/\n\s*/).slice(1);
}

/** One GigabitEthernet entry of an IOS-XE native datastore. */
function findGigabitPort(config: string, portNumber: string) {
  const ports: { name: string }[] =
    JSON.parse(config)['Cisco-IOS-XE-native:native'].interface.GigabitEthernet;
  return ports.find(({ name }) => name === portNumber);
}

async function openPort(app: AppPage, searchText: string, rowName: RegExp): Promise<void> {
  await app.openTab('Interfaces');
  await app.fillField('Name, description or VLAN', searchText);
  await app.pressButton(rowName);
}

async function confirmAndApply(app: AppPage, objectName: string): Promise<void> {
  await expect(app.getControl('button', 'Apply')).toBeDisabled();
  await app.fillField(`To confirm, type ${objectName}`, objectName);
  await app.pressButton('Apply');
}

async function createVlan(app: AppPage): Promise<void> {
  await app.pressButton('VLANs');
  await app.pressButton('Add VLAN');
  await app.fillField('VLAN ID', '30');
  await app.fillField('Name', 'USERS');
  await app.pressButton('Preview change');
  await app.pressButton('Apply');
  await app.pressButton('Done');
  await app.pressButton('Back');
}

test('finds a host and shuts its port down', async ({ app, page }) => {
  await app.loadSwitches();

  await app.openTab('Find');
  await app.fillField('IP, MAC, description or name', '198.51.100.87');
  await page.keyboard.press('Enter');
  await app.pressButton('Open port');
  await app.pressButton('Shut down');
  await confirmAndApply(app, 'Gi1/0/14');
  await app.pressButton('Done');

  await app.expectText('Shut down in the configuration');
  expect(findGigabitPort((await readConfigs(app, STACK)).running, '1/0/14')).toHaveProperty('shutdown');
});

test('recovers an err-disabled port from its alarm', async ({ app, page }) => {
  await app.openSwitch(LEAF);

  await app.pressButton(/Eth1\/9 is err-disabled/);
  await app.pressButton('Bounce port');
  await confirmAndApply(app, 'Eth1/9');
  await app.pressButton('Done');

  await app.expectText(/^Up · 10G/);
  await app.pressButton('Back');
  await app.expectText('Running configuration');
  await expect(page.getByText('Eth1/9 is err-disabled')).toHaveCount(0);
});

test('cycles the PoE of an access point', async ({ app, page }) => {
  await app.openSwitch(STACK);
  const { running: expectedConfig } = await readConfigs(app, STACK);

  await openPort(app, 'ap-2-01', /^Gi1\/0\/45 /);
  await app.pressButton('Cycle PoE');
  await confirmAndApply(app, 'Gi1/0/45');
  await app.pressButton('Done');

  const writes = await page.evaluate(
    (name) => trunklineDev.network.getSwitch(name).requestLog.filter(({ kind }) => kind === 'config'),
    STACK,
  );
  expect(writes).toMatchObject([
    { method: 'PATCH', body: expect.stringContaining('never-choice') },
    { method: 'DELETE', path: expect.stringMatching(/1%2F0%2F45.*never-choice$/) },
  ]);
  expect((await readConfigs(app, STACK)).running).toBe(expectedConfig);
});

test('adds a VLAN to a trunk and saves', async ({ app }) => {
  await app.openSwitch(LEAF);

  await app.openTab('Interfaces');
  await app.pressButton(/^Eth1\/1 /);
  await app.pressButton('Add VLAN');
  await app.chooseOption(/^110 /);
  await app.pressButton('Apply');
  await app.pressButton('Save config');
  await app.pressButton('Apply');
  await app.pressButton('Done');

  await app.expectText('esx-01 · trunk 10,20,110');
  const { startup } = await readConfigs(app, LEAF);
  expect(listSectionLines(startup, 'interface Ethernet1/1')).toContain(
    'switchport trunk allowed vlan 10,20,110',
  );
});

test('inserts an ACL entry above a deny', async ({ app }) => {
  const readEntries = async () =>
    listSectionLines((await readConfigs(app, LEAF)).running, 'ip access-list OFFICE-IN');
  await app.openSwitch(LEAF);
  const expectedEntries = await readEntries();
  const denyIndex = expectedEntries.findIndex((entry) => entry.startsWith('40 deny'));
  expectedEntries.splice(denyIndex, 0, '35 permit tcp any 192.0.2.141/32 eq 5432');

  await app.openTab('Configure');
  await app.pressButton(/^Access lists/);
  await app.pressButton(/^OFFICE-IN/);
  await app.pressButton('Edit access list');
  await app.pressButton('Actions for entry 40');
  await app.pressButton('Insert above');
  await app.fillField('Destination', '192.0.2.141');
  await app.fillField('Destination port', '5432');
  await app.pressButton('Add');
  await app.pressButton('Preview 1 change');
  await app.pressButton('Apply');
  await app.pressButton('Done');

  await app.expectText(/5432/);
  expect(await readEntries()).toEqual(expectedEntries);
});

test('undoes a change of the previous day and shares the record', async ({ app, page }) => {
  await app.openSwitch(LEAF);
  const { running: expectedConfig } = await readConfigs(app, LEAF);
  await createVlan(app);
  await app.pressButton('Back');
  await page.evaluate((durationMs) => trunklineDev.services.clock.advanceTime(durationMs), DAY_MS);

  await app.pressButton(new RegExp(LEAF));
  await app.openTab('Changes');
  await app.pressButton(/Create VLAN 30/);
  await app.pressButton('Undo change');
  await confirmAndApply(app, 'VLAN 30');
  await app.expectText('Applied and verified');
  // The browser's share service downloads the text.
  const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);

  const sharedText = await readFile(await download.path(), 'utf8');
  for (const expectedText of [LEAF, 'Undoes “Create VLAN 30”', 'Applied and verified', 'no vlan 30'])
    expect(sharedText).toContain(expectedText);
  expect((await readConfigs(app, LEAF)).running).toBe(expectedConfig);
  await app.pressButton('Done');
  await expect(app.getControl('button', /^Create VLAN 30.*Undone/)).toBeVisible();
});

test('repeats a vPC change on the peer and returns to the first result', async ({ app, page }) => {
  await page.evaluate(
    (names) => names.forEach((name) => trunklineDev.network.getSwitch(name).device.setVlanName(30, 'USERS')),
    [LEAF, PEER_LEAF],
  );
  await app.openSwitch(LEAF);
  await openPort(app, 'po10', /^Po10 /);
  await app.pressButton('Add VLAN');
  await app.chooseOption('30 USERS');
  await app.pressButton('Apply');

  await app.pressButton(`Preview on ${PEER_LEAF}`);
  await app.pressButton('Apply');
  await expect(app.getControl('button', 'Done')).toBeVisible();
  await expect(page.getByText(`${LEAF} needs the same change`)).toHaveCount(0);
  await app.pressButton('Done');

  await app.expectText(`${LEAF} · 192.0.2.11`);
  await app.expectText('Applied and verified');
  await expect(page.getByText(`${PEER_LEAF} needs the same change`)).toHaveCount(0);
  for (const switchName of [LEAF, PEER_LEAF]) {
    const { running } = await readConfigs(app, switchName);
    expect(listSectionLines(running, 'interface port-channel10'), switchName).toContain(
      'switchport trunk allowed vlan 1,10,20,30,99,110,120,130,200',
    );
  }
});

test('shows Change History offline after a reload', async ({ app, page }) => {
  await app.openSwitch(LEAF);
  await createVlan(app);

  await app.openApp(page.url());
  await page.evaluate((name) => {
    trunklineDev.services.networkMonitor.setLinkState(false);
    trunklineDev.network.getSwitch(name).faults.connectionError = 'unreachable';
  }, LEAF);
  await app.pressButton(new RegExp(LEAF));
  await app.pressButton(/history/i);
  await app.pressButton(/Create VLAN 30/);

  await app.expectText('Applied and verified');
  await app.expectText('name USERS');
});
