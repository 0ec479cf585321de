import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

const LEAF_COMMANDS = [
  'ip route 10.20.0.0/16 Vlan99 198.51.100.2 name BRANCHES',
  'ip route 10.20.0.0/16 Vlan99 198.51.100.9 track 3 200',
  'ip route 10.0.0.0/8 Null0',
  'feature bfd',
  'ip route static bfd Vlan99 198.51.100.2',
  'ip route static bfd Vlan99 198.51.100.9',
  'interface Vlan99',
  'bfd interval 250 min_rx 250 multiplier 3',
  'hsrp 99',
  'ip 198.51.100.7',
  'feature sla sender',
  'ip sla 1',
  'icmp-echo 198.51.100.2',
  'ip sla schedule 1 life forever start-time now',
  'ip sla 2',
  'tcp-connect 203.0.113.200 443 control disable',
  'tag PORTAL',
  'ip sla schedule 2 life forever start-time now',
  'ip sla 3',
  'udp-echo 192.0.2.70 7',
];

async function openArea(app: AppPage, switchName: string, title: string) {
  await app.page.evaluate(
    (commands) => trunklineDev.network.getSwitch('dc1-leaf-01').device.applyOperatorEdit(commands),
    LEAF_COMMANDS,
  );
  await app.openSwitch(switchName);
  await app.openTab('Configure');
  await app.pressButton(new RegExp(`^${title}`));
}

test('static routes', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'Static routes');
  await app.captureScreen('routing-static');
  await app.pressButton(/distance 200/);
  await app.captureScreen('routing-static-tracked');
  await app.pressButton('Back');
  await app.pressButton(/management/);
  await app.fillField('Next hop', '2001:db8::1');
  await app.pressButton('Preview change');
  await app.captureScreen('routing-static-errors');
  await app.fillField('Next hop', '10.9.9.9');
  await app.pressButton('Preview change');
  await app.captureScreen('routing-static-preview');
});

test('prefix-lists', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'Prefix-lists');
  await app.captureScreen('routing-prefix-lists');
  await app.pressButton('Add prefix-list');
  await app.captureScreen('routing-prefix-list-new');
  await app.pressButton('Back');
  await app.pressButton(/SERVER-NETS/);
  await app.captureScreen('routing-prefix-list');
  await app.pressButton(/^10 /);
  await app.captureScreen('routing-prefix-list-form');
});

test('route-maps', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'Route-maps');
  await app.captureScreen('routing-route-maps');
  await app.pressButton(/TO-EDGE/);
  await app.captureScreen('routing-route-map');
  await app.pressButton(/^10 /);
  await app.captureScreen('routing-route-map-form');
});

test('gateway groups', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'HSRP and VRRP');
  await app.captureScreen('routing-fhrp');
  await app.pressButton(/HSRP 110/);
  await app.captureScreen('routing-fhrp-form');
});

test('a switch without gateway groups', async ({ app }) => {
  await openArea(app, 'hq-floor2', 'HSRP and VRRP');
  await app.captureScreen('routing-fhrp-empty');
  await app.pressButton('Add group');
  await app.chooseOption('VRRPv3');
  await app.captureScreen('routing-fhrp-new');
});

test('BFD sessions', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'BFD');
  await app.captureScreen('routing-bfd');
  await app.pressButton(/^Global timers/);
  await app.captureScreen('routing-bfd-global');
  await app.pressButton('Back');
  await app.pressButton('Monitor a next hop');
  await app.captureScreen('routing-bfd-next-hop');
});

test('BFD with templates', async ({ app }) => {
  await openArea(app, 'hq-floor2', 'BFD');
  await app.captureScreen('routing-bfd-empty');
  await app.pressButton('Add interface timers');
  await app.captureScreen('routing-bfd-interface');
  await app.pressButton('Back');
  await app.pressButton('Add template');
  await app.captureScreen('routing-bfd-template');
});

test('IP SLA', async ({ app }) => {
  await openArea(app, 'dc1-leaf-01', 'IP SLA');
  await app.captureScreen('routing-sla');
  await app.pressButton(/TCP connect/);
  await app.captureScreen('routing-sla-form');
  await app.pressButton('Back');
  await app.pressButton('Add probe');
  await app.captureScreen('routing-sla-new');
});
