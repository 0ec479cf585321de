import { buildInterfaceConfig, buildPort } from '../../../../test/areas/interfaceBuilders';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { applyInterfaceEdit } from './applyInterfaceEdit';
import { nxosInterfacePlanner } from './nxos';
import { parseNxosInterfaces } from './nxosReading';

function planEdit(ports, interfaceNames, edit) {
  const config = buildInterfaceConfig(ports);
  return nxosInterfacePlanner
    .planChange(config, applyInterfaceEdit(config, interfaceNames, edit))
    .map((command) => command.trim());
}

function planSubcommands(settings, edit) {
  return planEdit([buildPort('Ethernet1/1', settings)], ['Ethernet1/1'], edit).slice(1);
}

function parseRoutedInterfaces(configText, disabledNames = []) {
  return parseNxosInterfaces(parseConfigTree(configText), [], new Set(disabledNames));
}

describe('trunk VLANs', () => {
  it.each([
    ['10,20', { action: 'add', vlans: '20-22' }, ['add 21-22']],
    ['10,20', { action: 'replace', vlans: '20,30' }, ['add 30', 'remove 10']],
    ['1-4094', { action: 'add', vlans: '30' }, []],
    ['1-4094', { action: 'remove', vlans: '30' }, ['remove 30']],
    ['10,20', { action: 'all' }, ['all']],
    ['10,20', { action: 'none' }, ['none']],
  ])('never replaces %s for %j', (allowedVlans, trunkEdit, expectedArguments) => {
    expect(planSubcommands({ mode: 'trunk', allowedVlans }, { allowedVlans: trunkEdit })).toEqual(
      expectedArguments.map((text) => `switchport trunk allowed vlan ${text}`),
    );
  });

  it('restricts the VLANs before the port becomes an enabled trunk', () => {
    const edit = { adminState: 'enabled', mode: 'trunk', allowedVlans: { action: 'replace', vlans: '10' } };
    expect(planSubcommands({ adminState: 'shutdown' }, edit)).toEqual([
      'switchport trunk allowed vlan remove 1-9,11-4094',
      'switchport mode trunk',
      'no shutdown',
    ]);
  });
});

it('sets an edge port', () => {
  expect(
    planSubcommands({}, { accessVlanId: 30, voiceVlanId: 40, portType: 'edge', bpduGuard: 'enable' }),
  ).toEqual([
    'switchport access vlan 30',
    'switchport voice vlan 40',
    'spanning-tree port type edge',
    'spanning-tree bpduguard enable',
  ]);
});

it('removes a fixed duplex before the speed that it needs', () => {
  expect(planSubcommands({ speed: '100', duplex: 'full' }, { speed: 'auto', duplex: 'auto' })).toEqual([
    'no duplex',
    'no speed',
  ]);
});

it('repeats the MTU and state after a change of layer', () => {
  expect(planSubcommands({ mtu: 9216 }, { mode: 'routed', ipv4Address: '10.0.0.0/31' })).toEqual([
    'no switchport',
    'ip address 10.0.0.0/31',
    'mtu 9216',
    'no shutdown',
  ]);
});

it('enables the feature before the first SVI', () => {
  expect(planEdit([], ['Vlan30'], {})).toEqual(['feature interface-vlan', 'interface Vlan30', 'no shutdown']);
});

it('sends layer 2 edits of several members once, to their channel', () => {
  const channel = { name: 'port-channel5', mode: 'active' };
  const ports = [
    buildPort('port-channel5'),
    buildPort('Ethernet1/1', {}, { channel }),
    buildPort('Ethernet1/2', {}, { channel }),
    buildPort('Ethernet1/3'),
  ];
  expect(planEdit(ports, ['Ethernet1/1', 'Ethernet1/2', 'Ethernet1/3'], { accessVlanId: 30 })).toEqual([
    'interface port-channel5',
    'switchport access vlan 30',
    'interface Ethernet1/3',
    'switchport access vlan 30',
  ]);
});

it('restores the addresses, with their tags, that a change of VRF erases', () => {
  const ports = parseRoutedInterfaces(
    'interface Vlan10\n  ip address 10.0.0.1/24 tag 12345\n  ip address 10.0.1.1/24 secondary tag 7\n  ipv6 address 2001:db8::1/64',
  );
  expect(planEdit(ports, ['Vlan10'], { vrfName: 'RED' })).toEqual([
    'interface Vlan10',
    'vrf member RED',
    'ip address 10.0.0.1/24 tag 12345',
    'ip address 10.0.1.1/24 secondary tag 7',
    'ipv6 address 2001:db8::1/64',
  ]);
});

it('takes a hidden default state from the operational state', () => {
  const [port] = parseRoutedInterfaces('interface Ethernet1/1', ['Ethernet1/1']);
  expect(port.settings).toMatchObject({ mode: 'routed', adminState: 'shutdown' });
});

it('masks secrets among the lines that it does not model', () => {
  const [port] = parseRoutedInterfaces('interface Vlan10\n  hsrp 1\n    authentication text hunter2');
  expect(port.unmodelledLines).toEqual(['hsrp 1', expect.not.stringContaining('hunter2')]);
});
