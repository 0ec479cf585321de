import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

async function openArea(app: AppPage, switchName: string, areaTitle: string): Promise<void> {
  await app.openSwitch(switchName);
  await app.openTab('Configure');
  await app.pressButton(new RegExp(`^${areaTitle}`));
}

test('the ACL editor', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'Access lists');
  await app.captureScreen('acl-list');
  await app.pressButton(/^OFFICE-IN/);
  await app.captureScreen('acl-detail');
  await app.pressButton('Edit access list');
  await app.pressButton('Add entry');
  await app.chooseOption('Deny');
  await app.fillField('Source', '192.0.2.0 255.255.255.0');
  await app.fillField('Destination port', '23');
  await app.pressButton('Add');
  await app.captureScreen('acl-entry-error');
  await app.fillField('Source', '');
  await app.pressButton('Add');
  await app.captureScreen('acl-editor');
});

test('moving an ACL entry', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'Access lists');
  await app.pressButton(/^OFFICE-IN/);
  await app.pressButton('Edit access list');
  await app.pressButton('Actions for entry 50');
  await app.captureScreen('acl-entry-actions');
  await app.pressButton('Move to…');
  await app.captureScreen('acl-move');
  await app.pressButton(/^40 deny/);
  await app.captureScreen('acl-shadowed');
  await app.pressButton('Bindings');
  await app.captureScreen('acl-bindings');
  await app.pressButton('Preview 1 change');
  await app.expectText('A temporary copy filters meanwhile');
  await app.captureScreen('acl-preview');
});

test('an ACL with 2,000 entries', async ({ app }) => {
  await app.page.evaluate(() => {
    const entries = Array.from(
      { length: 2000 },
      (_, index) => `${index * 10 + 10} permit tcp 10.${index >> 8}.${index % 256}.0/24 any eq 443`,
    );
    trunklineDev.network
      .getSwitch('dc1-leaf-01')
      .device.applyOperatorEdit(['ip access-list PARTNERS', ...entries]);
  });
  await openArea(app, 'dc1-leaf-01', 'Access lists');
  await app.pressButton(/^PARTNERS/);
  // A browser gives a covered screen's rows no height, so its list would mount all of them.
  await app.fillField('Address, port or sequence', '10.7.200.');
  await app.expectText('19930');
  await app.pressButton('Edit access list');
  await app.expectText('Add entry');
  await app.captureScreen('acl-large');
  await app.fillField('Address, port or sequence', '10.7.200.');
  await app.pressButton(/^19930 permit/);
  await app.captureScreen('acl-entry');
  await app.chooseOption('Deny');
  await app.getControl('button', 'Close').click({ position: { x: 20, y: 10 } });
  await app.captureScreen('acl-entry-discard');
  await app.pressButton('Keep editing');
  await app.pressButton('Done');
  await app.expectText('Edited');
});

test('a new ACL', async ({ app }) => {
  await openArea(app, 'lab-9300', 'Access lists');
  await app.captureScreen('acl-empty');
  await app.pressButton('Add access list');
  await app.pressButton('Bindings');
  await app.captureScreen('acl-new');
});

test('QoS', async ({ app }) => {
  await openArea(app, 'hq-floor2', 'QoS');
  await app.captureScreen('qos');
  await app.pressButton('Add policy-map');
  await app.captureScreen('qos-policy-map-new');
  await app.pressButton('Back');
  await app.pressButton(/^VOICE/);
  await app.captureScreen('qos-class-map');
  await app.pressButton('Back');
  await app.pressButton(/^WIRELESS-IN/);
  await app.captureScreen('qos-policy-map');
});
