import { test } from '../e2e/fixtures';

test('the VLAN list and forms', async ({ app }) => {
  await app.openSwitch('dc1-leaf-01');
  await app.pressButton('VLANs');
  await app.captureScreen('vlans');
  await app.pressButton(/^10 /);
  await app.captureScreen('vlans-sheet');
  await app.pressButton('Edit VLAN');
  await app.captureScreen('vlans-form');
  await app.pressButton('Back');
  await app.pressButton('Add VLAN');
  await app.fillField('VLAN ID', '5000');
  await app.fillField('Name', 'TWO WORDS');
  await app.pressButton('Preview change');
  await app.captureScreen('vlans-form-errors');
});

test('the Configure tab', async ({ app }) => {
  await app.openSwitch('hq-floor2');
  await app.openTab('Configure');
  await app.captureScreen('configure');
});
