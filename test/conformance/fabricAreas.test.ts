import { parseFexConfig } from '../../src/lib/config/fex/nxos';
import { multicastArea } from '../../src/lib/config/multicast/area';
import { parseMulticastConfig } from '../../src/lib/config/multicast/nxos';
import { setPimInterface, setRendezvousPoint } from '../../src/lib/config/multicast/schema';
import { PIM_STATE_PATH } from '../../src/lib/config/multicast/status';
import { createNodeBody } from '../../src/lib/config/shared/iosxe/planning';
import { readFeatureConfig } from '../../src/lib/config/shared/nxos/features';
import { parseVpcConfig } from '../../src/lib/config/vpc/nxos';
import { vxlanArea } from '../../src/lib/config/vxlan/area';
import { parseVxlanConfig } from '../../src/lib/config/vxlan/nxosReading';
import { NO_EVPN_SETTINGS } from '../../src/lib/config/vxlan/schema';
import { NVE_STATE_PATH } from '../../src/lib/config/vxlan/status';
import { parseConfigTree } from '../../src/lib/drivers/nxos/configTree';
import { applyConfigChange } from '../applyConfigChange';
import { multicastScenarios } from '../areas/multicastScenarios';
import {
  EVPN_SETTINGS,
  prepareNve,
  setLayer2Vni,
  setLayer3Vni,
  vxlanScenarios,
} from '../areas/vxlanScenarios';
import { createTestConnection } from '../createTestEnvironment';
import { parseWithAnsible } from './ansibleParse';
import { PLAYBOOK_TIMEOUT_MS } from './ansiblePlaybook';
import { describeAreaYang } from './describeAreaYang';
import { parseCapture, readCapture, readExpectedResult } from './nxosCaptures';
import { validateYang } from './validateYang';

describeAreaYang([...vxlanScenarios, ...multicastScenarios]);

it.each([
  ['17.12.1', [PIM_STATE_PATH]],
  ['17.15.1', [PIM_STATE_PATH, NVE_STATE_PATH]],
  ['17.18.1', [PIM_STATE_PATH, NVE_STATE_PATH]],
])(
  'reads valid operational paths and replies on IOS-XE %s',
  async (release, paths) => {
    const testConnection = await createTestConnection('hq-floor2', { definition: { osVersion: release } });
    await prepareNve(testConnection, 'iosxe');
    await applyConfigChange(testConnection, vxlanArea, (config) =>
      setLayer2Vni(setLayer3Vni(config, EVPN_SETTINGS), { type: 'static', peerAddresses: ['192.0.2.61'] }),
    );
    await applyConfigChange(testConnection, multicastArea, (config) =>
      setPimInterface(setRendezvousPoint(config, { vrfName: 'LAB', address: '192.0.2.48', groups: null }), {
        interfaceName: 'Vlan99',
        mode: 'sparse',
        drPriority: null,
      }),
    );
    const { configReader } = testConnection.connection.driver;

    const documents = await Promise.all(
      paths.map(async (path) => ({
        method: 'GET',
        path,
        body: createNodeBody(path, await configReader.readNode(path)),
      })),
    );

    expect(validateYang({ mode: 'state', release, documents })).toEqual([]);
  },
  60_000,
);

it(
  'produces an NX-OS VRF that Ansible parses to the same values',
  async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    await prepareNve(testConnection, 'nxos');
    await applyConfigChange(testConnection, vxlanArea, (config) => setLayer3Vni(config, EVPN_SETTINGS));
    const vrfText = testConnection.simulatedSwitch.device
      .getRunningConfig()
      .match(/^vrf context LAB(\n .*)+/m)[0];

    const parsed = await parseWithAnsible({ nxos_vrf_global: vrfText });

    expect(parsed.nxos_vrf_global.vrfs).toMatchObject([
      { name: 'LAB', rd: '65000:1', vni: { vni_number: 50_900 } },
    ]);
  },
  PLAYBOOK_TIMEOUT_MS,
);

describe('the captured configuration of an EVPN leaf', () => {
  const runningConfig = parseConfigTree(readCapture('show_running-config/suzieq-evpn_leaf.txt'));

  it('has a vPC domain with two members', () => {
    expect(parseVpcConfig(runningConfig, {})).toMatchObject({
      domains: {
        12: {
          rolePriority: null,
          keepalive: { destination: '10.255.4.185', source: '10.255.4.184', vrfName: 'management' },
          peerLinkName: 'port-channel1',
          hasPeerGateway: true,
          hasAutoRecovery: true,
        },
      },
      members: { 3: { interfaceName: 'port-channel3' }, 4: { interfaceName: 'port-channel4' } },
      context: {
        unmodelledLines: ['peer-switch', 'layer3 peer-router', 'ipv6 nd synchronize', 'ip arp synchronize'],
      },
    });
  });

  it('has an EVPN endpoint with a layer 3 VNI', () => {
    expect(parseVxlanConfig(runningConfig)).toMatchObject({
      endpoints: { nve1: { sourceInterfaceName: 'loopback1', isEnabled: true, usesEvpn: true } },
      vrfs: { 'evpn-vrf': { layer3Vni: { vni: 999, vlanId: 999 } } },
      context: { isEvpnRunning: true, addressedVlanIds: [10, 30, 3960] },
    });
  });

  it('has two layer 2 VNIs', () => {
    const settings = { replication: { type: 'bgp' }, evpn: NO_EVPN_SETTINGS };
    expect(parseVxlanConfig(runningConfig).layer2Vnis).toEqual({
      10: { vlanId: 10, ...settings },
      30: { vlanId: 30, ...settings },
    });
  });

  it('has PIM available on its routed interfaces', () => {
    expect(parseMulticastConfig(runningConfig)).toMatchObject({
      settings: { isRoutingEnabled: true, isSnoopingEnabled: true },
      context: { interfaceVrfNames: { 'Ethernet1/1': 'default', Vlan10: 'evpn-vrf' } },
    });
  });

  it('has FEX turned off', () => {
    expect(parseFexConfig(runningConfig, 'Nexus9000')).toMatchObject({
      settings: { isEnabled: false },
      context: { needsInstallation: true, channelIds: [1, 3, 4] },
    });
  });
});

describe('the captured status', () => {
  it.each([
    [
      'show_nve_interface/suzieq-leaf.json',
      { isUp: true, sourceAddress: '10.0.0.201', anycastAddress: '10.0.0.112' },
    ],
    [
      'show_nve_interface/suzieq-border.json',
      { isUp: true, sourceAddress: '10.0.0.221', anycastAddress: null },
    ],
    [
      'show_nve_peers/suzieq-detail_leaf.json',
      [
        { address: '10.0.0.134', isUp: true, routerMacAddress: '4401.0203.1b08' },
        { address: '10.0.0.221', isUp: true, routerMacAddress: '4401.0301.1b08' },
        { address: '10.0.0.222', isUp: true, routerMacAddress: '4401.0302.1b08' },
      ],
    ],
    [
      'show_nve_vni/suzieq-detail_leaf.json',
      [
        { vni: 999, isUp: true, vlanId: null, vrfName: 'evpn-vrf' },
        { vni: 30, isUp: true, vlanId: 30, vrfName: null },
        { vni: 10, isUp: true, vlanId: 10, vrfName: null },
      ],
    ],
    [
      'show_ip_pim_interface/nxray-9.3.16.json',
      [{ interfaceName: 'Ethernet1/54', state: 'down', neighbourCount: 0, designatedRouter: null }],
    ],
    [
      'show_ip_pim_rp/nxray-9.3.16.json',
      [{ vrfName: 'default', address: '192.0.2.10', groups: ['224.0.0.0/4'], isStatic: true }],
    ],
  ])('%s has its values', (capturePath, expectedResult) => {
    expect(parseCapture(capturePath)).toEqual(expectedResult);
  });

  it('agrees with Genie on show fex', () => {
    const { fexes } = readExpectedResult('show_fex/genie-text.txt');
    expect(parseCapture('show_fex/genie-text.txt')).toMatchObject(
      Object.entries(fexes).map(([fexId, { state, model, serial_number }]) => ({
        fexId: Number(fexId),
        state,
        model,
        serial: serial_number,
      })),
    );
  });

  it('agrees with ntc-templates on show fex', () => {
    const { parsed_sample: rows } = readExpectedResult('show_fex/ntc-text.txt');
    expect(parseCapture('show_fex/ntc-text.txt')).toMatchObject(
      rows.map(({ number, state, model, serial }) => ({ fexId: Number(number), state, model, serial })),
    );
  });
});

describe('the captured feature list', () => {
  const reader = {
    readRunningConfig: async () => [],
    readStructuredResults: async () => [{ data: JSON.parse(readCapture('show_feature/nxray-9.3.16.json')) }],
  };

  it.each(['vpc', 'nv overlay', 'hsrp', 'vrrp', 'vrrpv3', 'bfd', 'sla sender'])(
    'has %s',
    async (featureName) => {
      await expect(readFeatureConfig(reader, [featureName])).resolves.toEqual([]);
    },
  );

  it('lacks glbp', async () => {
    await expect(readFeatureConfig(reader, ['glbp'])).rejects.toMatchObject({ kind: 'unsupported' });
  });
});
