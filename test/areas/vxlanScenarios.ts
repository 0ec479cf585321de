import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { planNativeMerge } from '../../src/lib/config/shared/iosxe/planning';
import { vxlanArea } from '../../src/lib/config/vxlan/area';
import {
  type EvpnSettings,
  NO_EVPN_SETTINGS,
  type Replication,
  type VxlanConfig,
} from '../../src/lib/config/vxlan/schema';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';
import type { Operation } from '../../src/lib/drivers/operation';
import { expandInterfaceName } from '../../src/lib/model/interfaceName';
import type { Platform } from '../../src/lib/model/platform';
import { applyConfigChange } from '../applyConfigChange';
import type { TestConnection } from '../createTestEnvironment';
import type { AreaScenario } from './runAreaScenario';

const UNDERLAY_OPERATIONS: Record<Platform, Operation[]> = {
  nxos: [
    'interface loopback1',
    'vlan 900',
    'nv overlay evpn',
    'router bgp 65000',
    'address-family l2vpn evpn',
  ],
  iosxe: [
    planNativeMerge(`${NATIVE_PATH}/interface/Loopback`, [
      { name: 0, ip: { address: { primary: { address: '192.0.2.60', mask: '255.255.255.255' } } } },
      { name: 1 },
    ]),
    planNativeMerge(`${NATIVE_PATH}/vlan/Cisco-IOS-XE-vlan:vlan-list`, [{ id: 900 }]),
    planNativeMerge(`${NATIVE_PATH}/vrf/definition`, [{ name: 'LAB', 'address-family': { ipv4: {} } }]),
    planNativeMerge(`${NATIVE_PATH}/l2vpn/Cisco-IOS-XE-l2vpn:evpn_cont/evpn`, {
      'replication-type': { ingress: [null] },
    }),
  ],
};

/** Gives both platforms two loopbacks, VLAN 900, the VRF LAB and EVPN. */
export function prepareUnderlay(
  { simulatedSwitch }: Pick<TestConnection, 'simulatedSwitch'>,
  platform: Platform,
): void {
  simulatedSwitch.device.applyOperatorEdit(UNDERLAY_OPERATIONS[platform]);
}

function setNve(
  config: VxlanConfig,
  platform: Platform,
  { source = 'Lo0', isEnabled = true, usesEvpn = true } = {},
): VxlanConfig {
  return setObject(config, 'endpoints', 'nve1', {
    sourceInterfaceName: expandInterfaceName(source, platform),
    isEnabled,
    usesEvpn,
  });
}

export async function prepareNve(
  testConnection: TestConnection,
  platform: Platform,
  usesEvpn = true,
): Promise<void> {
  prepareUnderlay(testConnection, platform);
  await applyConfigChange(testConnection, vxlanArea, (config) => setNve(config, platform, { usesEvpn }));
}

export function setLayer2Vni(
  config: VxlanConfig,
  replication: Replication,
  evpn = NO_EVPN_SETTINGS,
): VxlanConfig {
  return setObject(config, 'layer2Vnis', '10020', { vlanId: 20, replication, evpn });
}

export const EVPN_SETTINGS: EvpnSettings = {
  routeDistinguisher: '65000:1',
  importTargets: ['65000:10'],
  exportTargets: ['65000:10'],
};

export function setLayer3Vni(config: VxlanConfig, evpn: EvpnSettings): VxlanConfig {
  return setObject(config, 'vrfs', 'LAB', { layer3Vni: { vni: 50_900, vlanId: 900 }, evpn });
}

const nveScenario: AreaScenario<VxlanConfig> = {
  name: 'an NVE interface',
  area: vxlanArea,
  prepareSwitch: prepareUnderlay,
  steps: [
    { name: 'create', editConfig: setNve, isDestructive: false },
    {
      name: 'change the source',
      editConfig: (config, platform) => setNve(config, platform, { source: 'Lo1' }),
      isDestructive: true,
      unmodelledSetting: {
        nxos: {
          operations: ['interface nve1', 'advertise virtual-rmac'],
          expectedText: 'advertise virtual-rmac',
        },
        iosxe: {
          operations: [
            planNativeMerge(`${NATIVE_PATH}/interface/nve`, [{ name: 1, description: 'Overlay' }]),
          ],
          expectedText: 'Overlay',
        },
      },
    },
    {
      name: 'shut down',
      editConfig: (config, platform) => setNve(config, platform, { source: 'Lo1', isEnabled: false }),
      isDestructive: true,
    },
    {
      name: 'delete',
      editConfig: (config) => removeObject(config, 'endpoints', 'nve1'),
      isDestructive: true,
    },
  ],
};

const deleteLayer2Step = {
  name: 'delete',
  editConfig: (config: VxlanConfig) => removeObject(config, 'layer2Vnis', '10020'),
  isDestructive: true,
};

const floodAndLearnScenario: AreaScenario<VxlanConfig> = {
  name: 'a flood-and-learn VNI',
  area: vxlanArea,
  prepareSwitch: (testConnection, platform) => prepareNve(testConnection, platform, false),
  steps: [
    {
      name: 'create',
      editConfig: (config) => setLayer2Vni(config, { type: 'static', peerAddresses: ['192.0.2.61'] }),
      isDestructive: false,
    },
    {
      name: 'add a peer',
      editConfig: (config) =>
        setLayer2Vni(config, { type: 'static', peerAddresses: ['192.0.2.61', '192.0.2.62'] }),
      isDestructive: false,
    },
    {
      name: 'replicate by multicast',
      editConfig: (config) => setLayer2Vni(config, { type: 'multicast', group: '239.1.1.1' }),
      isDestructive: true,
    },
    deleteLayer2Step,
  ],
};

const evpnLayer2Scenario: AreaScenario<VxlanConfig> = {
  name: 'a layer 2 EVPN VNI',
  area: vxlanArea,
  prepareSwitch: prepareNve,
  steps: [
    {
      name: 'create',
      editConfig: (config) => setLayer2Vni(config, { type: 'multicast', group: '239.1.1.1' }, EVPN_SETTINGS),
      isDestructive: false,
    },
    {
      name: 'replicate by ingress and replace a target',
      editConfig: (config) =>
        setLayer2Vni(
          config,
          { type: 'bgp' },
          { ...EVPN_SETTINGS, routeDistinguisher: null, importTargets: ['65000:20'] },
        ),
      isDestructive: true,
      unmodelledSetting: {
        nxos: {
          operations: ['interface nve1', 'member vni 10020', 'suppress-arp'],
          expectedText: 'suppress-arp',
        },
        iosxe: {
          operations: [
            planNativeMerge(
              `${NATIVE_PATH}/l2vpn/Cisco-IOS-XE-l2vpn:evpn_cont/evpn-instance/evpn/instance/instance`,
              [{ 'evpn-instance-num': 20, 'vlan-based': { 'default-gateway': { advertise: 'enable' } } }],
            ),
          ],
          expectedText: 'advertise',
        },
      },
    },
    deleteLayer2Step,
  ],
};

const layer3Scenario: AreaScenario<VxlanConfig> = {
  name: 'a layer 3 VNI',
  area: vxlanArea,
  prepareSwitch: prepareNve,
  steps: [
    { name: 'create', editConfig: (config) => setLayer3Vni(config, EVPN_SETTINGS), isDestructive: false },
    {
      name: 'import another target',
      editConfig: (config) =>
        setLayer3Vni(config, { ...EVPN_SETTINGS, importTargets: ['65000:10', '65000:20'] }),
      isDestructive: false,
      unmodelledSetting: {
        nxos: {
          operations: ['vrf context LAB', 'address-family ipv4 unicast', 'route-target import 65000:77'],
          expectedText: '65000:77',
        },
      },
    },
    {
      name: 'delete',
      editConfig: (config) =>
        setObject(config, 'vrfs', 'LAB', {
          layer3Vni: null,
          evpn: { ...NO_EVPN_SETTINGS, routeDistinguisher: '65000:1' },
        }),
      isDestructive: true,
    },
  ],
};

export const vxlanScenarios = [nveScenario, floodAndLearnScenario, evpnLayer2Scenario, layer3Scenario];
