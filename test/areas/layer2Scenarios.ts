import { bootArea } from '../../src/lib/config/boot/area';
import type { BootConfig } from '../../src/lib/config/boot/schema';
import { dhcpSnoopingArea } from '../../src/lib/config/dhcpsnoop/area';
import { applySnoopingForm, type DhcpSnoopingConfig } from '../../src/lib/config/dhcpsnoop/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { privateVlanArea } from '../../src/lib/config/pvlan/area';
import {
  applyPrivateVlanForm,
  type PrivatePort,
  type PrivateVlanConfig,
  removePrivateVlan,
} from '../../src/lib/config/pvlan/schema';
import { createNodeBody } from '../../src/lib/config/shared/iosxe/planning';
import { setPorts } from '../../src/lib/config/shared/layer2Ports';
import { stpArea } from '../../src/lib/config/stp/area';
import {
  assignPriorities,
  DEFAULT_PRIORITY,
  DEFAULT_STP_PORT,
  type StpConfig,
} from '../../src/lib/config/stp/schema';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';
import type { RestconfWrite } from '../../src/lib/drivers/operation';
import type { Platform } from '../../src/lib/model/platform';
import type { AreaScenario } from './runAreaScenario';

export const UNUSED_PORTS = { nxos: 'Ethernet1/5', iosxe: 'GigabitEthernet1/0/30' };
const UPLINKS = { nxos: 'port-channel1', iosxe: 'Port-channel1' };

export function createNativePut(nodePath: string, value: unknown): RestconfWrite {
  const path = `${NATIVE_PATH}/${nodePath}`;
  return { method: 'PUT', path, body: createNodeBody(path, value) };
}

function setUnusedPort<Config extends { ports: Record<string, unknown> }>(settings: Config['ports'][string]) {
  return (config: Config, platform: Platform) => setPorts(config, [UNUSED_PORTS[platform]], settings);
}

function setPriority(treeIds: number[], priority: number) {
  return (config: StpConfig) => ({
    ...config,
    priorities: assignPriorities(config.priorities, [{ treeIds, priority }]),
  });
}

const vlanPriorityScenario: AreaScenario<StpConfig> = {
  name: 'a VLAN priority',
  area: stpArea,
  steps: [
    { name: 'set on VLANs without a tree', editConfig: setPriority([300, 301], 8192), isDestructive: false },
    {
      name: 'restore the default',
      editConfig: setPriority([300], DEFAULT_PRIORITY),
      isDestructive: false,
      unmodelledSetting: {
        nxos: { operations: ['spanning-tree vlan 300 hello-time 1'], expectedText: 'hello-time 1' },
        iosxe: {
          operations: [
            createNativePut('spanning-tree/Cisco-IOS-XE-spanning-tree:vlan=300', {
              id: '300',
              'hello-time': 1,
              priority: 8192,
            }),
          ],
          expectedText: 'hello-time',
        },
      },
    },
    {
      name: 'change the root',
      // The NX-OS switch is the root and the IOS-XE switch is not.
      editConfig: (config, platform) => setPriority([20], platform === 'nxos' ? 61_440 : 0)(config),
      isDestructive: true,
    },
  ],
};

const mstPriorityScenario: AreaScenario<StpConfig> = {
  name: 'an MST priority',
  area: stpArea,
  prepareSwitch: ({ simulatedSwitch }, platform) =>
    simulatedSwitch.device.applyOperatorEdit([
      platform === 'nxos'
        ? 'spanning-tree mode mst'
        : createNativePut('spanning-tree/Cisco-IOS-XE-spanning-tree:mode', 'mst'),
    ]),
  steps: [
    { name: 'set', editConfig: setPriority([2], 8192), isDestructive: false },
    { name: 'restore the default', editConfig: setPriority([2], DEFAULT_PRIORITY), isDestructive: false },
  ],
};

const stpPortScenario: AreaScenario<StpConfig> = {
  name: 'a port cost and guard',
  area: stpArea,
  steps: [
    { name: 'set', editConfig: setUnusedPort({ cost: 100, guard: 'root' }), isDestructive: false },
    { name: 'edit', editConfig: setUnusedPort({ cost: 50, guard: 'loop' }), isDestructive: false },
    {
      name: 'remove',
      editConfig: setUnusedPort(DEFAULT_STP_PORT),
      isDestructive: false,
      unmodelledSetting: {
        nxos: {
          operations: ['interface Ethernet1/5', 'spanning-tree bpduguard disable'],
          expectedText: 'bpduguard disable',
        },
        iosxe: {
          operations: [
            createNativePut(
              'interface/GigabitEthernet=1%2F0%2F30/Cisco-IOS-XE-spanning-tree:spanning-tree/port-priority',
              64,
            ),
          ],
          expectedText: 'port-priority',
        },
      },
    },
  ],
};

export const stpScenarios = [vlanPriorityScenario, mstPriorityScenario, stpPortScenario];

function setSnooping(isEnabled: boolean, vlanIds: number[], insertsOption82: boolean) {
  return (config: DhcpSnoopingConfig, platform: Platform) =>
    applySnoopingForm(config, {
      isEnabled,
      vlanIds,
      insertsOption82,
      trustedPortNames: isEnabled ? [UPLINKS[platform]] : [],
    });
}

export const snoopingScenarios: AreaScenario<DhcpSnoopingConfig>[] = [
  {
    name: 'DHCP snooping',
    area: dhcpSnoopingArea,
    steps: [
      { name: 'turn on', editConfig: setSnooping(true, [110, 111, 112], false), isDestructive: false },
      {
        name: 'replace a VLAN inside a range',
        editConfig: setSnooping(true, [110, 112, 120], true),
        isDestructive: true,
        unmodelledSetting: {
          nxos: {
            operations: ['no ip dhcp snooping verify mac-address'],
            expectedText: 'verify mac-address',
          },
          iosxe: {
            operations: [createNativePut('ip/dhcp/Cisco-IOS-XE-dhcp:snooping-conf/snooping/glean', [null])],
            expectedText: 'glean',
          },
        },
      },
      { name: 'turn off', editConfig: setSnooping(false, [], true), isDestructive: true },
    ],
  },
  {
    name: 'a DHCP rate limit',
    area: dhcpSnoopingArea,
    platforms: ['iosxe'],
    steps: [
      { name: 'set', editConfig: setUnusedPort({ isTrusted: false, rateLimit: 15 }), isDestructive: false },
      { name: 'edit', editConfig: setUnusedPort({ isTrusted: true, rateLimit: 100 }), isDestructive: false },
      {
        name: 'remove',
        editConfig: setUnusedPort({ isTrusted: false, rateLimit: null }),
        isDestructive: false,
      },
    ],
  },
];

export function createVlans(vlanIds: number[]): AreaScenario['prepareSwitch'] {
  return ({ simulatedSwitch }, platform) =>
    simulatedSwitch.device.applyOperatorEdit(
      vlanIds.map((id) =>
        platform === 'nxos'
          ? `vlan ${id}`
          : createNativePut(`vlan/Cisco-IOS-XE-vlan:vlan-list=${id}`, { id }),
      ),
    );
}

function setSecondaryVlans(isolatedVlanId: number | null, communityVlanIds: number[]) {
  return (config: PrivateVlanConfig) =>
    applyPrivateVlanForm(config, { primaryVlanId: 500, isolatedVlanId, communityVlanIds });
}

function setPrivatePort(mode: PrivatePort['mode'], secondaryVlanIds: number[]) {
  return setUnusedPort<PrivateVlanConfig>({ mode, primaryVlanId: 500, secondaryVlanIds });
}

export const privateVlanScenario: AreaScenario<PrivateVlanConfig> = {
  name: 'a private VLAN',
  area: privateVlanArea,
  prepareSwitch: createVlans([500, 501, 502, 503]),
  steps: [
    { name: 'create', editConfig: setSecondaryVlans(501, [502]), isDestructive: false },
    { name: 'add a community', editConfig: setSecondaryVlans(501, [502, 503]), isDestructive: false },
    {
      name: 'exchange two types',
      editConfig: setSecondaryVlans(502, [501, 503]),
      isDestructive: true,
      unmodelledSetting: {
        nxos: { operations: ['vlan 501', 'name TENANTS'], expectedText: 'TENANTS' },
        iosxe: {
          operations: [createNativePut('vlan/Cisco-IOS-XE-vlan:vlan-list=501/name', 'TENANTS')],
          expectedText: 'TENANTS',
        },
      },
    },
    { name: 'add a host port', editConfig: setPrivatePort('host', [501]), isDestructive: true },
    {
      name: 'make the port promiscuous',
      editConfig: setPrivatePort('promiscuous', [501]),
      isDestructive: true,
    },
    {
      name: 'extend its mapping',
      editConfig: setPrivatePort('promiscuous', [501, 503]),
      isDestructive: false,
    },
    {
      name: 'remove the port',
      editConfig: (config, platform) => removeObject(config, 'ports', UNUSED_PORTS[platform]),
      isDestructive: true,
    },
    { name: 'delete', editConfig: (config) => removePrivateVlan(config, 500), isDestructive: true },
  ],
};

function setBootImage(systemImage: string | null) {
  return (config: BootConfig) =>
    setObject(config, 'variables', 'images', { systemImage, kickstartImage: null });
}

export const bootScenarios: AreaScenario<BootConfig>[] = [
  {
    name: 'the boot variable',
    area: bootArea,
    platforms: ['nxos'],
    steps: [
      { name: 'edit', editConfig: setBootImage('nxos64-cs.10.4.4.M.bin'), isDestructive: false },
      { name: 'remove', editConfig: setBootImage(null), isDestructive: true },
      { name: 'set', editConfig: setBootImage('nxos64-cs.10.3.5.M.bin'), isDestructive: false },
    ],
  },
  {
    name: 'the boot variable',
    area: bootArea,
    platforms: ['iosxe'],
    steps: [
      {
        name: 'leave install mode',
        editConfig: setBootImage('cat9k_iosxe.16.09.08.SPA.bin'),
        isDestructive: true,
        unmodelledSetting: {
          iosxe: {
            operations: [
              createNativePut(
                'boot/system/Cisco-IOS-XE-switch:switch/all/boot-container/boot-filename=flash%3Afallback.bin',
                { filename: 'flash:fallback.bin' },
              ),
            ],
            expectedText: 'fallback.bin',
          },
        },
      },
      { name: 'remove', editConfig: setBootImage(null), isDestructive: true },
      { name: 'set', editConfig: setBootImage('packages.conf'), isDestructive: false },
    ],
  },
];
