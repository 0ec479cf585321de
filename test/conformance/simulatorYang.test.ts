import { createTestClient } from '../../dev/simulator/iosxe/createTestClient';
import { operationalBuilders, rpcsByName } from '../../dev/simulator/iosxe/deviceModules';
import { createDefaultTopology } from '../../dev/simulator/topology/createDefaultTopology';
import { validateYang } from './validateYang';

const definitions = createDefaultTopology().filter(({ platform }) => platform === 'iosxe');
const link = { speedMbps: 1000, inBitsPerSecond: 1e6, outBitsPerSecond: 1e6 };

/** Uses the members of SwitchDefinition that the default topology leaves out. */
const distributionSwitch = {
  interfaces: [
    { name: 'GigabitEthernet1/0/1', addresses: ['192.0.2.1/28', '192.0.2.17/28', '2001:db8::1/64'], link },
    { name: 'GigabitEthernet1/0/2', vrfName: 'GUEST', addresses: ['192.0.2.1/28'], link },
    {
      name: 'GigabitEthernet1/0/3',
      switchport: { mode: 'trunk', allowedVlans: '10', nativeVlanId: 10 },
      link: { ...link, isStpBlocked: true },
    },
    { name: 'Loopback0', addresses: ['203.0.113.1/32'] },
  ],
  routes: [
    { vrfName: 'default', prefix: '198.51.100.0/25', protocol: 'ospf', nextHops: ['192.0.2.2', '192.0.2.3'] },
    { vrfName: 'default', prefix: '198.51.100.128/25', protocol: 'bgp', nextHops: ['192.0.2.2'] },
    { vrfName: 'default', prefix: '::/0', protocol: 'static', nextHops: ['2001:db8::2'] },
    { vrfName: 'GUEST', prefix: '0.0.0.0/0', protocol: 'static', nextHops: ['192.0.2.2'] },
  ],
  stpPriority: 8192,
  vtpMode: 'off',
  hasFailedFan: true,
  hasUnpoweredSupply: true,
};

const RPC_INPUTS = {
  'Cisco-IOS-XE-rpc:copy': {
    'source-drop-node-name': 'running-config',
    'destination-drop-node-name': 'flash:a.cfg',
  },
  'Cisco-IOS-XE-rpc:delete': { 'filename-drop-node-name': 'flash:a.cfg' },
  'Cisco-IOS-XE-rpc:clear': { count: 'GigabitEthernet1/0/1' },
  'cisco-ia:rollback': { 'target-url': 'nvram:startup-config' },
};

describe.each(['16.12.1', '17.12.1', '17.15.1', '17.18.1'])('simulated IOS-XE %s', (release) => {
  const clients = [...definitions, distributionSwitch].map((definition) =>
    createTestClient({ ...definition, osVersion: release }),
  );

  it('holds a complete, valid datastore', () => {
    const documents = clients.map(({ device }) => JSON.parse(device.getRunningConfig()));

    expect(validateYang({ mode: 'config', release, documents, isComplete: true })).toEqual([]);
  });

  it('sends valid data for every operational module', () => {
    const documents = clients
      .flatMap(({ sendRequest }) =>
        [...operationalBuilders.keys()].map((name) => sendRequest('GET', `data/${name}`)),
      )
      .flatMap(({ status, body }) => (status === 200 ? body : []));

    expect(documents.length).toBeGreaterThan(50);
    expect(validateYang({ mode: 'state', release, documents })).toEqual([]);
  });

  it('sends a valid reply for every RPC', () => {
    const { sendRequest, invokeRpc } = createTestClient({ osVersion: release });
    sendRequest('PUT', 'data/Cisco-IOS-XE-native:native/archive/path', { path: 'flash:archive' });

    const replies = [...rpcsByName.keys()].map((name) => ({ name, ...invokeRpc(name, RPC_INPUTS[name]) }));

    expect(replies.filter(({ status }) => status >= 300)).toEqual([]);
    const documents = replies.map(({ name, body }) => ({
      method: 'POST',
      path: `/restconf/operations/${name}`,
      body,
    }));
    expect(validateYang({ mode: 'reply', release, documents })).toEqual([]);
  });
});
