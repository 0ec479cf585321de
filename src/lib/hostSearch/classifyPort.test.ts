import { classifyPort } from './classifyPort';

function buildNeighbour(capabilities, overrides = {}) {
  const defaults = {
    protocol: 'lldp',
    localInterfaceName: 'Ethernet1/1',
    deviceName: 'device',
    managementAddress: null,
    description: null,
  };
  return { ...defaults, capabilities, ...overrides };
}

const phone = buildNeighbour(['switch', 'phone']);

it.each([
  ['a phone that also advertises a bridge', { neighbours: [phone] }, 'edge'],
  ['an access point', { neighbours: [buildNeighbour(['switch', 'accessPoint'])] }, 'edge'],
  ['an ESXi host', { neighbours: [buildNeighbour(['switch'], { description: 'VMware ESX' })] }, 'edge'],
  ['an access port with one address', { isAccessPort: true, macAddressCount: 1 }, 'edge'],
  ['a trunk with only a router', { neighbours: [buildNeighbour(['router'])], macAddressCount: 1 }, 'edge'],
  [
    'a switch on an access port with one address',
    { neighbours: [buildNeighbour(['switch'])], isAccessPort: true, macAddressCount: 1 },
    'uplink',
  ],
  [
    'a saved switch that advertises only routing',
    { neighbours: [buildNeighbour(['router'], { deviceName: 'core' })] },
    'uplink',
  ],
  ['a switch that floods the CDP of a phone', { neighbours: [phone, buildNeighbour(['switch'])] }, 'uplink'],
  ['a trunk with one address', { macAddressCount: 1 }, 'unconfirmed'],
  ['an access port with several addresses', { isAccessPort: true }, 'unconfirmed'],
  ['two phones on one port', { neighbours: [phone, { ...phone, deviceName: 'other' }] }, 'unconfirmed'],
])('classifies %s', (_title, evidence, expectedType) => {
  const profiles = [{ name: 'core', host: '192.0.2.1' }];
  const role = classifyPort(
    { neighbours: [], isAccessPort: false, macAddressCount: 5, ...evidence },
    profiles,
  );
  expect(role.type).toBe(expectedType);
});
