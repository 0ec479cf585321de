import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

async function scrollToText(app: AppPage, text: string): Promise<void> {
  const element = app.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  // Without `container`, Chromium also scrolls the views that clip a sheet.
  const scrollOptions = { block: 'center', container: 'nearest' } as const;
  await element.evaluate((node, options) => node.scrollIntoView(options), scrollOptions);
}

test('the Interfaces list', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.openTab('Interfaces');
  await app.captureScreen('interfaces-first-reading');
  await app.simulatePolls(12);
  await app.captureScreen('interfaces');
  await app.pressButton('Sort by');
  await app.captureScreen('interfaces-sort');
  await app.chooseOption(/^Broadcast rate/);
  await app.pressButton('Edit');
  await app.page.getByRole('checkbox').first().click();
  await app.captureScreen('interfaces-selection');
});

test('a filter and a search without results', async ({ app }) => {
  await app.openSwitch('dc1-leaf-02');
  await app.openTab('Interfaces');
  await app.chooseOption(/^Problems/);
  await app.captureScreen('interfaces-no-problems');
  await app.chooseOption(/^All/);
  await app.fillField('Name, description or VLAN', 'spine');
  await app.expectText('No results');
  await app.captureScreen('interfaces-no-results');
});

test('the sheet of a port with weak light', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.openTab('Interfaces');
  await app.simulatePolls(20);
  await app.pressButton(/^Eth1\/7 /);
  await app.expectText(/Too little light/);
  await app.captureScreen('port-sheet');
  await scrollToText(app, 'Switching');
  await app.captureScreen('port-sheet-switching');
  await app.pressButton('More');
  await scrollToText(app, 'Recent log lines');
  await app.captureScreen('port-sheet-more');
});

test('the screen of an err-disabled port, with one failed part', async ({ app, page }) => {
  await app.openSwitch('hq-floor2');
  await page.evaluate(() => {
    trunklineDev.network.getSwitch('hq-floor2').faults.selectRequestFault = ({ path }) =>
      path.includes('matm') ? 'truncatedBody' : null;
  });
  await app.pressButton(/is err-disabled/);
  await app.expectText('Retry');
  await app.captureScreen('port-err-disabled');
  await app.pressButton('More');
  await scrollToText(app, 'Recent log lines');
  await app.captureScreen('port-err-disabled-log');
});

test('a port-channel and a routed port', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.openTab('Interfaces');
  await app.fillField('Name, description or VLAN', 'po10');
  await app.pressButton(/^Po10 /);
  await scrollToText(app, 'Member');
  await app.captureScreen('port-sheet-channel');
  await app.getControl('button', 'Close').click({ position: { x: 200, y: 10 } });
  await app.fillField('Name, description or VLAN', 'edge');
  await app.pressButton(/^Eth1\/51 /);
  await scrollToText(app, 'VRF');
  await app.captureScreen('port-sheet-routed');
});

test('adding a VLAN to a trunk', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.openTab('Interfaces');
  await app.pressButton(/^Eth1\/1 /);
  await app.pressButton('Add VLAN');
  await app.captureScreen('port-add-vlan');
});

test('the front panel', async ({ app }) => {
  await app.openSwitch('hq-floor2');
  await app.pressButton('Status');
  await app.chooseOption('VLAN');
  await app.expectText(/^VLAN 110/);
  await app.captureScreen('dashboard-vlan-colours');
  await app.pressButton('Front panel');
  await app.captureScreen('front-panel-vlan');
  await app.chooseOption('PoE');
  await app.captureScreen('front-panel-poe');
});

test('selecting ports on the front panel', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.pressButton('Front panel');
  await app.chooseOption('Utilisation');
  await app.captureScreen('front-panel-utilisation');
  await app.chooseOption('Status');
  await app.pressButton('Edit');
  for (const name of [/^Eth1\/3,/, /^Eth1\/5,/]) await app.getControl('checkbox', name).click();
  await app.captureScreen('front-panel-selection');
});
