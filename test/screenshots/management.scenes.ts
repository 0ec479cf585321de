import { snmpCommunity } from '../../dev/testCredentials';
import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

async function openArea(app: AppPage, switchName: string, title: RegExp): Promise<void> {
  await app.openSwitch(switchName);
  await app.openTab('Configure');
  await app.pressButton(title);
}

async function captureForm(app: AppPage, buttonName: string | RegExp, sceneName: string): Promise<void> {
  await app.pressButton(buttonName);
  await app.expectText('Preview change');
  await app.captureScreen(sceneName);
  await app.pressButton('Back');
}

async function applyForm(app: AppPage): Promise<void> {
  await app.pressButton('Preview change');
  await app.pressButton('Apply');
  await app.pressButton('Done');
}

test('SNMP', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', /^SNMP/);
  await app.expectText('Community 1');
  await app.captureScreen('snmp');
  await captureForm(app, 'Edit', 'snmp-details-form');
  await captureForm(app, /^Community 1/, 'snmp-community-form');
  await captureForm(app, 'Add community', 'snmp-community-new');
  await captureForm(app, 'Add user', 'snmp-user-form');
  await captureForm(app, 'Add trap host', 'snmp-host-form');
  await app.pressButton('Identify');
  await app.fillField('Community string', snmpCommunity);
  await app.pressButton('Identify');
  await app.expectText('This is Community 1');
  await app.captureScreen('snmp-identify');
});

test('NTP', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', /^NTP/);
  await captureForm(app, /^Source interface/, 'ntp-source-form');
  await app.pressButton('Add server');
  await app.fillField('Address or host name', '192.0.2.40');
  await app.captureScreen('ntp-server-form');
  await applyForm(app);
  await app.expectText('No reply');
  await app.captureScreen('ntp');
});

test('logging', async ({ app }) => {
  await openArea(app, 'hq-floor2', /^Logging/);
  await app.expectText('Syslog servers');
  await app.captureScreen('logging');
  await captureForm(app, 'Add server', 'logging-server-form');
  await captureForm(app, 'Edit', 'logging-settings-form');
});

test('local users', async ({ app }) => {
  await openArea(app, 'hq-floor2', /^Users and AAA/);
  await app.expectText('Privilege 15');
  await app.captureScreen('aaa-local');
  await captureForm(app, 'Add user', 'aaa-user-form');
  await app.pressButton(/^admin/);
  await app.pressButton('Delete user');
  await app.captureScreen('aaa-user-refusal');
});

test('AAA servers and login methods', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', /^Users and AAA/);
  await app.pressButton('Add server');
  await app.chooseOption('RADIUS');
  await app.fillField('Address or host name', '192.0.2.40');
  await app.fillField('Shared key', 'Shared-Key-1');
  await app.captureScreen('aaa-server-form');
  await applyForm(app);
  await app.pressButton('Add group');
  await app.fillField('Name', 'OPS');
  await app.pressButton(/^Servers/);
  await app.getControl('checkbox', '192.0.2.40').click();
  await app.pressButton('Done');
  await app.captureScreen('aaa-group-form');
  await applyForm(app);
  await app.expectText('Not in use');
  await app.captureScreen('aaa');
  await app.pressButton(/^default/);
  await app.pressButton(/^Ask first/);
  await app.getControl('checkbox', 'Group OPS').click();
  await app.pressButton('Done');
  await app.captureScreen('aaa-methods-form');
  await app.getControl('switch', /^Fall back/).click();
  await app.pressButton('Preview change');
  await app.expectText('No local fallback');
  await app.captureScreen('aaa-methods-preview');
  await app.fillField(/^To confirm/, 'default login');
  await app.pressButton('Apply');
  await app.expectText('Applied, but logins are refused');
  await app.captureScreen('change-result-login-refused');
});
