import { buildInterfaceConfig, buildPort } from '../../../../test/areas/interfaceBuilders';
import { LONG_VLAN_LIST } from '../../../../test/areas/portScenarios';
import { applyInterfaceEdit } from './applyInterfaceEdit';
import { iosxeInterfacePlanner, listPoePortNames } from './iosxe';
import { parseIosxeInterfaces } from './iosxeReading';

const NAME = 'GigabitEthernet1/0/1';
const INTERFACES_PATH = '/restconf/data/Cisco-IOS-XE-native:native/interface';
const PORT_PATH = `${INTERFACES_PATH}/GigabitEthernet=1%2F0%2F1`;
const ALLOWED_PATH = `${PORT_PATH}/switchport-config/switchport/Cisco-IOS-XE-switch:trunk/allowed`;

function planEdit(ports, edit, { minor = 15, context = {} } = {}) {
  const config = buildInterfaceConfig(ports, context);
  const desiredConfig = applyInterfaceEdit(
    config,
    ports.map(({ name }) => name),
    edit,
  );
  return iosxeInterfacePlanner.planChange(config, desiredConfig, { major: 17, minor, patch: 1 });
}

function createPatch(...entries) {
  return {
    method: 'PATCH',
    path: INTERFACES_PATH,
    body: { 'Cisco-IOS-XE-native:interface': { GigabitEthernet: entries } },
  };
}

function parsePort(members) {
  return parseIosxeInterfaces(
    { GigabitEthernet: [{ name: '1/0/1', ...members }] },
    { major: 17, minor: 15, patch: 1 },
  );
}

describe('trunk VLANs', () => {
  const trunk = buildPort(NAME, { mode: 'trunk', allowedVlans: '10,20' });

  it('keeps the VLANs that continue under add-vlans', () => {
    const allowed = {
      'vlan-v2': {
        'vlan-choices': { vlans: '10,20' },
        'add-vlans': { add: [{ vlans: '300' }, { vlans: '400' }] },
      },
    };
    const ports = parsePort({
      'switchport-config': {
        switchport: { 'Cisco-IOS-XE-switch:mode': { trunk: {} }, 'Cisco-IOS-XE-switch:trunk': { allowed } },
      },
    });
    expect(planEdit(ports, { allowedVlans: { action: 'add', vlans: '30' } })).toEqual([
      {
        method: 'PUT',
        path: `${ALLOWED_PATH}/vlan-v2`,
        body: { 'Cisco-IOS-XE-switch:vlan-v2': { 'vlan-choices': { vlans: '10,20,30,300,400' } } },
      },
    ]);
  });

  it('splits a long list at 224 and then 219 characters from 17.13', () => {
    const [{ body }] = planEdit(
      [trunk],
      { allowedVlans: { action: 'replace', vlans: LONG_VLAN_LIST } },
      { minor: 13 },
    );
    const container = body['Cisco-IOS-XE-switch:vlan-v2'];
    const parts = [container['vlan-choices'], ...container['add-vlans'].add].map(({ vlans }) => vlans);
    expect(parts.map(({ length }) => length)).toEqual([224, 219, 219, 84]);
    expect(parts.join(',')).toBe(LONG_VLAN_LIST);
  });

  it('writes the whole list on 17.12', () => {
    expect(planEdit([trunk], { allowedVlans: { action: 'add', vlans: '30' } }, { minor: 12 })).toEqual([
      {
        method: 'PUT',
        path: `${ALLOWED_PATH}/vlan`,
        body: { 'Cisco-IOS-XE-switch:vlan': { vlans: '10,20,30' } },
      },
    ]);
  });

  it('allows every VLAN by deleting the list', () => {
    expect(planEdit([trunk], { allowedVlans: { action: 'all' } })).toEqual([
      { method: 'DELETE', path: ALLOWED_PATH },
    ]);
  });

  it('restricts the VLANs before the port becomes an enabled trunk', () => {
    const edit = { adminState: 'enabled', mode: 'trunk', allowedVlans: { action: 'none' } };
    expect(planEdit([buildPort(NAME, { adminState: 'shutdown' })], edit).map(({ path }) => path)).toEqual([
      `${ALLOWED_PATH}/vlan-v2`,
      INTERFACES_PATH,
      `${PORT_PATH}/shutdown`,
    ]);
  });
});

it('edits several ports with one request', () => {
  const switchportConfig = { switchport: { 'Cisco-IOS-XE-switch:access': { vlan: { vlan: 30 } } } };
  expect(planEdit([buildPort(NAME), buildPort('GigabitEthernet1/0/2')], { accessVlanId: 30 })).toEqual([
    createPatch(
      { name: '1/0/1', 'switchport-config': switchportConfig },
      { name: '1/0/2', 'switchport-config': switchportConfig },
    ),
  ]);
});

it.each([
  [12, { 'Cisco-IOS-XE-spanning-tree:portfast': {} }],
  [15, { 'Cisco-IOS-XE-spanning-tree:portfast-v2': { access: [null] } }],
])('sets an edge port with the node of 17.%i', (minor, body) => {
  expect(planEdit([buildPort(NAME)], { portType: 'edge' }, { minor })).toMatchObject([
    { method: 'PUT', body },
  ]);
});

it('sets the layer, the VRF and the address in separate requests', () => {
  expect(planEdit([buildPort(NAME)], { mode: 'routed', vrfName: 'RED', ipv4Address: '10.0.0.1/30' })).toEqual(
    [
      createPatch({ name: '1/0/1', 'switchport-conf': { switchport: false } }),
      createPatch({ name: '1/0/1', vrf: { forwarding: 'RED' } }),
      createPatch({
        name: '1/0/1',
        ip: { address: { primary: { address: '10.0.0.1', mask: '255.255.255.252' } } },
      }),
    ],
  );
});

it('joins a VRF that was created with ip vrf through its own node', () => {
  expect(
    planEdit(
      [buildPort(NAME, { mode: 'routed' })],
      { vrfName: 'OLD' },
      { context: { legacyVrfNames: ['OLD'] } },
    ),
  ).toEqual([createPatch({ name: '1/0/1', ip: { vrf: { forwarding: { word: 'OLD' } } } })]);
});

it('deletes an IPv6 address by the key that the switch stores', () => {
  const ports = parsePort({
    'switchport-conf': { switchport: false },
    ipv6: { address: { 'prefix-list': [{ prefix: '2001:DB8:0::1/64' }] } },
  });
  expect(planEdit(ports, { ipv6Addresses: [] })).toEqual([
    { method: 'DELETE', path: `${PORT_PATH}/ipv6/address/prefix-list=2001%3ADB8%3A0%3A%3A1%2F64` },
  ]);
});

it('turns power off', () => {
  expect(planEdit([buildPort(NAME)], { poeMode: 'never' })).toEqual([
    createPatch({ name: '1/0/1', 'Cisco-IOS-XE-power:power': { inline: { 'never-choice': [null] } } }),
  ]);
});

it('keeps a static allocation when power is turned on for several ports', () => {
  const ports = [
    buildPort(NAME, { poeMode: 'never' }),
    buildPort('GigabitEthernet1/0/2', { poeMode: 'static' }),
  ];
  expect(planEdit(ports, { poeMode: 'auto' })).toEqual([
    { method: 'DELETE', path: `${PORT_PATH}/Cisco-IOS-XE-power:power/inline/never-choice` },
  ]);
});

it('offers power only on the downlinks of modules that supply it', () => {
  const ports = [NAME, 'GigabitEthernet2/0/1', 'TenGigabitEthernet1/1/1', 'GigabitEthernet0/0'].map((name) =>
    buildPort(name),
  );
  expect(listPoePortNames(ports, [{ module: 1 }])).toEqual([NAME]);
});
