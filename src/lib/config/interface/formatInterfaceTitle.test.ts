import { formatInterfaceTitle } from './formatInterfaceTitle';
import { listInterfaceChanges } from './interfaceChanges';
import { DEFAULT_SETTINGS } from './schema';

function formatTitle(before, after, names = ['Ethernet1/3']) {
  const createConfig = (settings) => ({
    interfaces: Object.fromEntries(names.map((name) => [name, { ...DEFAULT_SETTINGS, ...settings }])),
  });
  return formatInterfaceTitle(listInterfaceChanges(createConfig(before), createConfig(after)));
}

it.each([
  ['Shut down Eth1/3', {}, { adminState: 'shutdown' }],
  ['Enable Eth1/3', { adminState: 'shutdown' }, {}],
  ['Move Eth1/3 to VLAN 20', {}, { accessVlanId: 20 }],
  ['Add VLAN 11 to Eth1/3', { allowedVlans: '10' }, { allowedVlans: '10-11' }],
  ['Remove VLAN 10 from Eth1/3', { allowedVlans: '10' }, { allowedVlans: '' }],
])('formats "%s"', (expectedTitle, before, after) => {
  expect(formatTitle(before, after)).toBe(expectedTitle);
});

it.each([
  ['two fields', [{}, { adminState: 'shutdown', description: 'Spare' }]],
  ['a replaced VLAN', [{ allowedVlans: '10' }, { allowedVlans: '20' }]],
  ['two interfaces', [{}, { adminState: 'shutdown' }, ['Ethernet1/3', 'Ethernet1/4']]],
])('returns null for %s, which a specific title would understate', (_description, parameters) => {
  expect(formatTitle(...parameters)).toBeNull();
});
