import { test } from '../e2e/fixtures';

test('the MAC and ARP tables', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.pressButton('MAC');
  await app.captureScreen('mac');
  await app.fillField('MAC, port or VLAN', 'ff:ff:ff');
  await app.captureScreen('mac-no-results');
  await app.fillField('MAC, port or VLAN', 'eth 1/3');
  await app.expectText(/^\d+ of \d+ entries/);
  await app.pressButton(/Eth1\/3$/);
  await app.captureScreen('mac-sheet');
  await app.pressButton('Look up in ARP');
  await app.pressButton(/Vlan\d+$/);
  await app.captureScreen('arp-sheet');
});

test('ARP entries and IPv6 neighbours', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.pressButton('ARP');
  await app.captureScreen('arp');
  await app.chooseOption('IPv6');
  await app.captureScreen('arp-ipv6');
});

test('an empty and a failed table', async ({ app, page }) => {
  await app.openSwitch('lab-9300');
  await app.pressButton('ARP');
  await app.chooseOption('IPv6');
  await app.captureScreen('arp-empty');
  await app.pressButton('Back');
  await page.evaluate(() => {
    trunklineDev.network.getSwitch('lab-9300').faults.selectRequestFault = () => 'truncatedBody';
  });
  await app.pressButton('MAC');
  await app.captureScreen('mac-error');
});

test('routes', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.pressButton('Routes');
  await app.captureScreen('routes');
  await app.pressButton('VRF default');
  await app.captureScreen('routes-vrf');
  await app.chooseOption('default');
  await app.chooseOption('IPv6');
  await app.captureScreen('routes-ipv6');
  await app.fillField('Address, prefix or protocol', '198.51.100.87');
  await app.expectText('Best match');
  await app.captureScreen('routes-match');
  await app.pressButton(/^0\.0\.0\.0\/0/);
  await app.captureScreen('routes-sheet');
});

const SIMPLE_TABLES = [
  { viewName: 'VRFs', sceneName: 'vrfs', rowName: /^default/ },
  { viewName: 'IP interfaces', sceneName: 'ip-interfaces', rowName: /^Vlan10 / },
  { viewName: 'Port-channels', sceneName: 'port-channels', rowName: /^Po1 / },
];

for (const { viewName, sceneName, rowName } of SIMPLE_TABLES) {
  test(`the ${viewName} table`, async ({ app }) => {
    await app.openSwitch('dc1-leaf-01');
    await app.pressButton(viewName);
    await app.captureScreen(`${sceneName}-table`);
    await app.pressButton(rowName);
    await app.captureScreen(`${sceneName}-sheet`);
  });
}

test('Spanning Tree instances with a blocked port', async ({ app, page }) => {
  await page.evaluate(() => {
    const { interfaces } = trunklineDev.network.getSwitch('hq-floor2').definition;
    const link = interfaces.find(({ name }) => name === 'GigabitEthernet1/0/3')?.link;
    if (link) link.isStpBlocked = true;
  });
  await app.openSwitch('hq-floor2');
  await app.pressButton('STP');
  await app.captureScreen('stp-instances');
  await app.fillField('VLAN, port or root bridge', 'gi1/0/3');
  await app.captureScreen('stp-port');
  await app.pressButton(/Blocking$/);
  await app.captureScreen('stp-sheet');
});

test('neighbours', async ({ app }) => {
  await app.openSwitch('hq-floor2');
  await app.pressButton('Neighbours');
  await app.captureScreen('neighbours');
  await app.fillField('Name, port or address', 'leaf');
  await app.captureScreen('neighbours-saved');
  await app.pressButton(/^dc1-leaf-01/);
  await app.captureScreen('neighbours-sheet');
});

test('the LLDP confirmation on 26.1.1', async ({ app, page }) => {
  await page.evaluate(() => {
    trunklineDev.network.getSwitch('lab-9300').definition.osVersion = '26.1.1';
  });
  await app.openSwitch('lab-9300');
  await app.pressButton('Neighbours');
  await app.chooseOption('LLDP');
  await app.captureScreen('neighbours-lldp-risk');
  await app.pressButton('Read LLDP anyway');
  await app.captureScreen('neighbours-lldp-confirm');
  await app.pressButton('Read LLDP');
  await app.expectText('Read again');
  await app.captureScreen('neighbours-lldp-read');
});

test('a table without data', async ({ app, page }) => {
  await app.openSwitch('dc1-leaf-01');
  await page.evaluate(() => (trunklineDev.network.getSwitch('dc1-leaf-01').faults.latencyMs = 14_000));
  await app.pressButton('Routes');
  await app.captureScreen('routes-loading');
  await page.evaluate(() => trunklineDev.services.networkMonitor.setLinkState(false));
  await app.captureScreen('routes-offline');
});

test('a table that the account may not read', async ({ app, page }) => {
  await app.openSwitch('hq-floor2');
  await page.evaluate(() => {
    trunklineDev.network.getSwitch('hq-floor2').faults.selectRequestFault = () => 'http403';
  });
  await app.pressButton('ARP');
  await app.expectText('Account lacks privilege');
  await app.captureScreen('arp-refused');
});
