import { test } from '../e2e/fixtures';

const FORMS = [
  { areaTitle: 'Route-maps', buttonName: 'Add route-map', sceneName: 'routing-route-map-new' },
  { areaTitle: 'QoS', buttonName: 'Add class-map', sceneName: 'qos-class-map-new' },
  { areaTitle: 'Multicast', buttonName: 'Add interface', sceneName: 'multicast-interface-new' },
  { areaTitle: 'Multicast', buttonName: 'Add rendezvous point', sceneName: 'multicast-rp-new' },
];

for (const { areaTitle, buttonName, sceneName } of FORMS) {
  test(`${areaTitle}: ${buttonName}`, async ({ app }) => {
    await app.openSwitch('dc1-leaf-01');
    await app.openTab('Configure');
    await app.pressButton(new RegExp(`^${areaTitle}`));
    await app.pressButton(buttonName);
    await app.captureScreen(sceneName);
  });
}

test('a form on a release that cannot be changed', async ({ app, page }) => {
  await page.evaluate(() => (trunklineDev.network.getSwitch('lab-9300').definition.osVersion = '16.12.1'));
  await app.openSwitch('lab-9300');
  await app.pressButton('VLANs');
  await app.pressButton('Add VLAN');
  await app.expectText('17.12 or later');
  await app.captureScreen('form-release-too-old');
});
