import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

const LEAF = 'dc1-leaf-01';
const STACK = 'hq-floor2';
const LAB_SWITCH = 'lab-9300';
const NATIVE_PATH = '/restconf/data/Cisco-IOS-XE-native:native';

async function failReads(
  app: AppPage,
  switchName: string,
  patternSource: string,
  fault: 'http403' | 'truncatedBody',
) {
  await app.page.evaluate(
    (options) => {
      trunklineDev.network.getSwitch(options.switchName).faults.selectRequestFault = ({ path, body }) =>
        new RegExp(options.patternSource).test(`${path} ${body}`) ? options.fault : null;
    },
    { switchName, patternSource, fault },
  );
}

async function delayReplies(app: AppPage, switchName: string) {
  await app.page.evaluate(
    (name) => (trunklineDev.network.getSwitch(name).faults.latencyMs = 14_000),
    switchName,
  );
}

async function deleteStackNode(app: AppPage, nodePath: string) {
  await app.page.evaluate(
    ({ name, path }) =>
      trunklineDev.network.getSwitch(name).device.applyOperatorEdit([{ method: 'DELETE', path }]),
    { name: STACK, path: `${NATIVE_PATH}/${nodePath}` },
  );
}

async function scrollToHeading(app: AppPage, name: string) {
  await app.getControl('heading', name).evaluate((heading) => heading.scrollIntoView());
}

test('hardware', async ({ app }) => {
  await app.openSwitch(LEAF);
  await app.simulatePolls(20);
  await app.pressButton('Hardware');
  await app.captureScreen('hardware');
  await scrollToHeading(app, 'Temperatures');
  await app.captureScreen('hardware-temperatures');
  await app.pressButton(/°C$/);
  await app.captureScreen('hardware-sheet');
});

test('hardware of a stack', async ({ app }) => {
  await app.openSwitch(STACK);
  await app.pressButton('Hardware');
  await scrollToHeading(app, 'Stack members');
  await app.captureScreen('hardware-stack');
  await app.fillField('Part, serial or process', 'fan');
  await app.captureScreen('hardware-search');
  await app.fillField('Part, serial or process', 'supervisor 9');
  await app.captureScreen('hardware-no-results');
});

test('hardware with an alarm', async ({ app }) => {
  await app.openSwitch(LAB_SWITCH);
  await app.pressButton('Hardware');
  await app.captureScreen('hardware-alarm');
  await failReads(app, LAB_SWITCH, 'environment|process-cpu', 'http403');
  await app.simulatePolls(1);
  await app.captureScreen('hardware-refused');
});

test('hardware while it loads', async ({ app }) => {
  await app.openSwitch(LEAF);
  await delayReplies(app, LEAF);
  await app.pressButton('Hardware');
  await scrollToHeading(app, 'Top processes');
  await app.captureScreen('hardware-loading');
});

test('logs', async ({ app }) => {
  await app.openSwitch(LEAF);
  await app.pressButton('Logs');
  await app.captureScreen('logs');
  await app.fillField('Text, port or facility', 'ospf');
  await app.captureScreen('logs-no-results');
  await app.fillField('Text, port or facility', 'eth1/9');
  await app.chooseOption(/^Errors/);
  await app.pressButton(/Ethernet1\/9/);
  await app.captureScreen('logs-sheet');
});

test('logs that lack a setting', async ({ app }) => {
  await app.openSwitch(STACK);
  await deleteStackNode(app, 'logging/history/size');
  await app.pressButton('Logs');
  await app.expectText('The switch keeps one message at most');
  await app.captureScreen('logs-history-size');
  await deleteStackNode(app, 'snmp-server');
  await app.simulatePolls(1);
  await app.expectText('Logs need SNMP');
  await app.captureScreen('logs-snmp');
});

test('an empty log', async ({ app, page }) => {
  await app.openSwitch(STACK);
  const body = { 'Cisco-IOS-XE-native:history': { 'severity-level': 'emergencies' } };
  await page.evaluate(
    ({ name, edit }) => trunklineDev.network.getSwitch(name).device.applyOperatorEdit([edit]),
    { name: STACK, edit: { method: 'PATCH', path: `${NATIVE_PATH}/logging/history`, body } },
  );
  await app.pressButton('Logs');
  await app.expectText('No messages');
  await app.captureScreen('logs-empty');
});

test('diagnostics', async ({ app }) => {
  await app.openSwitch(LEAF);
  await app.simulatePolls(1);
  await app.pressButton('Diagnostics');
  await app.expectText(/of \d+ checks passed/);
  await app.captureScreen('diagnostics');
  await app.pressButton(/^\d+ checks passed/);
  await app.captureScreen('diagnostics-passed');
});

test('diagnostics of a healthy switch', async ({ app }) => {
  await app.openSwitch('dc1-leaf-02');
  await app.simulatePolls(1);
  await app.pressButton('Diagnostics');
  await app.expectText(/of \d+ checks passed/);
  await app.captureScreen('diagnostics-healthy');
  await app.pressButton('Back');
  await delayReplies(app, 'dc1-leaf-02');
  await app.pressButton('Diagnostics');
  await app.captureScreen('diagnostics-running');
});

test('diagnostics that could not run', async ({ app, page }) => {
  await app.openSwitch(STACK);
  await failReads(app, STACK, 'native', 'http403');
  await app.pressButton('Diagnostics');
  await app.expectText(/of \d+ checks passed/);
  await app.captureScreen('diagnostics-refused');
  await app.pressButton('Back');
  await page.evaluate(() => trunklineDev.services.networkMonitor.setLinkState(false));
  await app.pressButton('Diagnostics');
  await app.captureScreen('diagnostics-offline');
});

test('the running configuration', async ({ app }) => {
  await app.openSwitch(LEAF);
  await app.pressButton('Running configuration');
  await app.captureScreen('running-config');
  await app.fillField('Command, port or address', 'acc vlan 20');
  await app.captureScreen('running-config-search');
  await app.fillField('Command, port or address', 'router isis');
  await app.captureScreen('running-config-no-results');
});

test('the running configuration as an outline', async ({ app, page }) => {
  await app.openSwitch(STACK);
  await failReads(app, STACK, 'native', 'truncatedBody');
  await app.pressButton('Running configuration');
  await app.captureScreen('running-config-error');
  await page.evaluate((name) => trunklineDev.network.getSwitch(name).resetFaults(), STACK);
  await app.pressButton('Retry');
  await app.fillField('Command, port or address', 'gi1/0/1');
  await app.captureScreen('running-config-outline');
});
