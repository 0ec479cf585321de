import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listPoePortNames, POE_MODULES_PATH } from '../../src/lib/config/interface/iosxe';
import { parseIosxeInterfaces } from '../../src/lib/config/interface/iosxeReading';
import { parseNxosInterfaces } from '../../src/lib/config/interface/nxosReading';
import { setObject } from '../../src/lib/config/objectChanges';
import { portChannelArea } from '../../src/lib/config/portchannel/area';
import { parseConfigTree } from '../../src/lib/drivers/nxos/configTree';
import { applyConfigChange, applyPlan } from '../applyConfigChange';
import { prepareInterfaceEdit } from '../areas/interfaceBuilders';
import { interfaceScenarios, portChannelScenario } from '../areas/portScenarios';
import { createTestConnection } from '../createTestEnvironment';
import { parseWithAnsible } from './ansibleParse';
import { PLAYBOOK_TIMEOUT_MS } from './ansiblePlaybook';
import { describeAreaYang } from './describeAreaYang';
import { parseCapture, readCapture } from './nxosCaptures';
import { validateYang } from './validateYang';

describeAreaYang([...interfaceScenarios, portChannelScenario]);

function indexByName(interfaces) {
  return Object.fromEntries(
    interfaces.map(({ name, settings, ...details }) => [name, { ...settings, ...details }]),
  );
}

function readIosxeCapture(capturePath) {
  const filePath = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'iosxe/captures', capturePath);
  return Object.values(JSON.parse(readFileSync(filePath, 'utf8')))[0];
}

function parseCapturedInterfaces(fileName) {
  return parseIosxeInterfaces(readIosxeCapture(`Cisco-IOS-XE-native/${fileName}`), {
    major: 17,
    minor: 15,
    patch: 1,
  });
}

it.each(['17.12.1', '17.15.1', '17.18.1'])('requests PoE modules by a valid path on %s', (release) => {
  expect(
    validateYang({ mode: 'state', release, documents: [{ method: 'GET', path: POE_MODULES_PATH }] }),
  ).toEqual([]);
});

describe('captures', () => {
  it('reads an NX-OS leaf', () => {
    const runningConfig = parseConfigTree(readCapture('show_running-config/suzieq-evpn_leaf.txt'));
    expect(indexByName(parseNxosInterfaces(runningConfig, [], new Set()))).toMatchObject({
      Vlan10: { mtu: 9000, vrfName: 'evpn-vrf', ipv4Address: '172.16.1.254/24' },
      'port-channel1': { portType: 'network', isVpc: true },
      'Ethernet1/1': {
        mtu: 9216,
        ipv4Address: null,
        unmodelledLines: expect.arrayContaining(['ip unnumbered loopback0']),
      },
      'Ethernet1/3': { channel: { name: 'port-channel3', mode: 'active' } },
      mgmt0: { vrfName: 'management' },
    });
  });

  it.each([
    ['nxray-9.3.16.json', { mode: 'access', accessVlanId: 1, allowedVlans: '1-4094' }],
    [
      'omnisync-n3k_7.0.3.I2.json',
      { mode: 'trunk', accessVlanId: 2600, allowedVlans: expect.stringMatching(/^26,978,.*,3011-3012$/) },
    ],
    ['omnisync-n3k_7.0.3.I4.json', { mode: 'trunk', nativeVlanId: 26, allowedVlans: '26,2600,2712,2714' }],
  ])('reads the NX-OS switchport of %s', (fileName, expectedSettings) => {
    const switchports = parseCapture(`show_interface_switchport/${fileName}`);
    const [port] = parseNxosInterfaces(parseConfigTree('interface Ethernet1/1'), switchports, new Set());
    expect(port.settings).toMatchObject(expectedSettings);
  });

  it('reads Catalyst switchports', () => {
    expect(indexByName(parseCapturedInterfaces('discover-interface-switchport.json'))).toMatchObject({
      'TenGigabitEthernet1/0/47': {
        mode: 'trunk',
        allowedVlans: '3-4,999',
        nativeVlanId: 999,
        unmodelledLines: [],
      },
      'TwoGigabitEthernet1/0/1': { mode: 'access', accessVlanId: 2 },
      'TwoGigabitEthernet1/0/13': { mode: 'dynamic auto', accessVlanId: 1 },
    });
  });

  it('reads Catalyst channel members', () => {
    expect(indexByName(parseCapturedInterfaces('discover-interface-channel-group.json'))).toMatchObject({
      'TwoGigabitEthernet1/0/1': { channel: null },
      'TwoGigabitEthernet1/0/22': { channel: { name: 'Port-channel1', mode: 'active' } },
    });
  });

  it('finds the PoE ports of a Catalyst', () => {
    const poeModules = readIosxeCapture('Cisco-IOS-XE-poe-oper/testsuite-all.json')['poe-module'];
    expect(
      listPoePortNames(parseCapturedInterfaces('discover-interface-channel-group.json'), poeModules),
    ).toEqual([
      'TwoGigabitEthernet1/0/1',
      'TwoGigabitEthernet1/0/22',
      'TwoGigabitEthernet1/0/23',
      'TenGigabitEthernet1/0/48',
    ]);
  });
});

it(
  'produces NX-OS configuration that Ansible parses to the same values',
  async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    const edits = {
      'Ethernet1/5': {
        description: 'Desk 5',
        accessVlanId: 20,
        speed: '1000',
        duplex: 'full',
        mtu: 9216,
        adminState: 'shutdown',
      },
      'Ethernet1/13': {
        mode: 'trunk',
        nativeVlanId: 99,
        allowedVlans: { action: 'replace', vlans: '10,20-22' },
      },
      'Ethernet1/14': {
        mode: 'routed',
        vrfName: 'LAB',
        ipv4Address: '10.0.0.1/24',
        secondaryAddresses: ['10.0.1.1/24'],
        ipv6Addresses: ['2001:db8:ab::1/64'],
      },
    };
    for (const [name, edit] of Object.entries(edits))
      await applyPlan(testConnection, await prepareInterfaceEdit(testConnection, [name], edit));
    await applyConfigChange(testConnection, portChannelArea, (config) =>
      setObject(config, 'channels', '20', { members: { 'Ethernet1/24': 'passive' } }),
    );
    // These modules take the output of `show running-config | section ^interface`.
    const configText = testConnection.simulatedSwitch.device
      .getRunningConfig()
      .match(/^interface .*\n(?: .*\n)*/gm)
      .join('');

    const parsed = await parseWithAnsible({
      nxos_interfaces: configText,
      nxos_l2_interfaces: configText,
      nxos_l3_interfaces: configText,
      nxos_lag_interfaces: configText,
    });

    const findEntry = (moduleName, name) => parsed[moduleName].find((entry) => entry.name === name);
    expect(findEntry('nxos_interfaces', 'Ethernet1/5')).toMatchObject({
      description: 'Desk 5',
      speed: '1000',
      duplex: 'full',
      mtu: '9216',
      enabled: false,
    });
    expect(findEntry('nxos_l2_interfaces', 'Ethernet1/5')).toMatchObject({ access: { vlan: 20 } });
    expect(findEntry('nxos_l2_interfaces', 'Ethernet1/13')).toMatchObject({
      mode: 'trunk',
      trunk: { native_vlan: 99, allowed_vlans: '10,20-22' },
    });
    expect(findEntry('nxos_l3_interfaces', 'Ethernet1/14')).toMatchObject({
      ipv4: [{ address: '10.0.0.1/24' }, { address: '10.0.1.1/24', secondary: true }],
      ipv6: [{ address: '2001:db8:ab::1/64' }],
    });
    expect(findEntry('nxos_lag_interfaces', 'port-channel20').members).toEqual([
      { member: 'Ethernet1/24', mode: 'passive' },
    ]);
  },
  PLAYBOOK_TIMEOUT_MS,
);
