import type { AppPage } from '../e2e/AppPage';
import { test } from '../e2e/fixtures';

async function openArea(app: AppPage, areaTitle: string, commands: string[] = []): Promise<void> {
  await app.page.evaluate(
    (operations) => trunklineDev.network.getSwitch('dc1-leaf-01').device.applyOperatorEdit(operations),
    commands,
  );
  await app.openSwitch('dc1-leaf-01');
  await app.openTab('Configure');
  await app.pressButton(new RegExp(`^${areaTitle}`));
}

test('the fabric areas before they are configured', async ({ app }) => {
  await openArea(app, 'vPC', ['no feature vpc']);
  await app.captureScreen('vpc-empty');
  await app.pressButton('Create domain');
  await app.captureScreen('vpc-domain-new');
  await app.pressButton('Back');
  for (const areaTitle of ['FEX', 'Multicast', 'VXLAN']) {
    await app.pressButton('Back');
    await app.pressButton(new RegExp(`^${areaTitle}`));
    await app.captureScreen(`${areaTitle.toLowerCase()}-empty`);
  }
  await app.pressButton('Create NVE interface');
  await app.captureScreen('vxlan-nve-form');
});

test('vPC', async ({ app }) => {
  await openArea(app, 'vPC', [
    'interface port-channel20',
    'description storage-01',
    'vpc 20',
    'vpc domain 10',
    'peer-switch',
  ]);
  await app.captureScreen('vpc');
  await app.pressButton('Add vPC');
  await app.captureScreen('vpc-member-form');
  await app.pressButton('Back');
  await app.pressButton('Edit');
  await app.captureScreen('vpc-domain-form');
  await app.fillField('Keepalive source', '192.0.2.99');
  await app.pressButton('Preview change');
  await app.captureScreen('vpc-preview');
});

test('VXLAN', async ({ app }) => {
  await openArea(app, 'VXLAN', [
    'feature nv overlay',
    'feature vn-segment-vlan-based',
    'nv overlay evpn',
    'vrf context TENANT-B',
    'vlan 10',
    'vn-segment 10010',
    'vlan 20',
    'vn-segment 10020',
    'vlan 900',
    'vn-segment 50900',
    'vrf context LAB',
    'vni 50900',
    'rd auto',
    'interface nve1',
    'source-interface loopback0',
    'host-reachability protocol bgp',
    'no shutdown',
    'member vni 10010',
    'ingress-replication protocol bgp',
    'member vni 10020',
    'mcast-group 239.1.1.20',
    'member vni 10030',
    'ingress-replication protocol static',
    'peer-ip 192.0.2.61',
    'peer-ip 192.0.2.62',
    'member vni 50900 associate-vrf',
  ]);
  await app.captureScreen('vxlan');
  await app.pressButton(/^50900/);
  await app.captureScreen('vxlan-layer3-form');
  await app.pressButton('Back');
  await app.chooseOption('Peers');
  await app.captureScreen('vxlan-peers');
  await app.pressButton('Add VNI');
  await app.captureScreen('vxlan-add-sheet');
  await app.pressButton(/^Extend a VLAN/);
  await app.chooseOption('Multicast');
  await app.pressButton('Preview change');
  await app.captureScreen('vxlan-layer2-form-errors');
});

test('FEX', async ({ app }) => {
  await openArea(app, 'FEX', [
    'install feature-set fex',
    'feature-set fex',
    'fex 101',
    'description Rack 4 top',
    'fex 102',
    'fex 103',
    ...[
      [101, 46],
      [102, 9],
    ].flatMap(([fexId, portNumber]) => [
      `interface port-channel${fexId}`,
      'switchport mode fex-fabric',
      `fex associate ${fexId}`,
      `interface Ethernet1/${portNumber}`,
      `channel-group ${fexId} force`,
    ]),
  ]);
  await app.captureScreen('fex');
  await app.pressButton('Add FEX');
  await app.captureScreen('fex-new');
  await app.pressButton('Back');
  await app.pressButton(/Rack 4 top/);
  await app.captureScreen('fex-form');
  await app.pressButton('Delete FEX');
  await app.captureScreen('fex-preview');
});

test('multicast', async ({ app }) => {
  await openArea(app, 'Multicast', [
    'feature pim',
    'ip pim rp-address 192.0.2.48',
    'ip pim anycast-rp 192.0.2.48 192.0.2.49',
    ...['Ethernet1/51', 'Vlan10', 'Vlan200'].flatMap((name) => [`interface ${name}`, 'ip pim sparse-mode']),
  ]);
  await app.captureScreen('multicast');
  for (const [sceneName, rowName] of Object.entries({
    interface: /^Vlan10/,
    rp: /^192\.0\.2\.48/,
    ssm: /^VRF default/,
    settings: /^IGMP snooping/,
  })) {
    await app.pressButton(rowName);
    await app.captureScreen(`multicast-${sceneName}-form`);
    await app.pressButton('Back');
  }
});
