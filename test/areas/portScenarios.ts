import { applyInterfaceEdit } from '../../src/lib/config/interface/applyInterfaceEdit';
import { interfaceArea } from '../../src/lib/config/interface/area';
import type { InterfaceEdit } from '../../src/lib/config/interface/formSchema';
import type { InterfaceConfig } from '../../src/lib/config/interface/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { portChannelArea } from '../../src/lib/config/portchannel/area';
import { createChannelSettings, type PortChannelConfig } from '../../src/lib/config/portchannel/schema';
import { getInterfacePath } from '../../src/lib/drivers/iosxe/paths';
import { expandInterfaceName } from '../../src/lib/model/interfaceName';
import type { Platform } from '../../src/lib/model/platform';
import { applyConfigChange } from '../applyConfigChange';
import type { AreaScenario, ScenarioStep } from './runAreaScenario';

/** Uncabled access ports of the default topology. */
const SPARE_PORTS = {
  nxos: ['Ethernet1/5', 'Ethernet1/13', 'Ethernet1/14'],
  iosxe: ['GigabitEthernet1/0/30', 'GigabitEthernet1/0/31', 'GigabitEthernet1/0/32'],
};

/** 749 characters, which IOS-XE holds in four nodes. */
export const LONG_VLAN_LIST = Array.from({ length: 150 }, (_, index) => 2000 + index * 2).join(',');

function createPortStep(
  name: string,
  edit: InterfaceEdit,
  isDestructive: boolean,
): ScenarioStep<InterfaceConfig> {
  return {
    name,
    isDestructive,
    editConfig: (config, platform) => applyInterfaceEdit(config, SPARE_PORTS[platform].slice(0, 1), edit),
  };
}

function createRootGuardSetting(
  nxosName: string,
  iosxeName: string,
): ScenarioStep<object>['unmodelledSetting'] {
  const path = `${getInterfacePath(iosxeName)}/Cisco-IOS-XE-spanning-tree:spanning-tree/guard`;
  return {
    nxos: {
      operations: [`interface ${nxosName}`, 'spanning-tree guard root'],
      expectedText: 'spanning-tree guard root',
    },
    iosxe: {
      operations: [{ method: 'PUT', path, body: { 'Cisco-IOS-XE-spanning-tree:guard': 'root' } }],
      expectedText: '"guard"',
    },
  };
}

const accessPortScenario: AreaScenario<InterfaceConfig> = {
  name: 'an access port',
  area: interfaceArea,
  steps: [
    createPortStep(
      'set every field',
      {
        description: 'Desk 2.30',
        accessVlanId: 20,
        voiceVlanId: 10,
        portType: 'edge',
        bpduGuard: 'enable',
        speed: '100',
        duplex: 'full',
        mtu: 9000,
      },
      false,
    ),
    createPortStep('change each choice', { portType: 'normal', bpduGuard: 'disable', speed: '1000' }, false),
    {
      ...createPortStep(
        'restore the defaults',
        {
          description: null,
          accessVlanId: 1,
          voiceVlanId: null,
          portType: 'default',
          bpduGuard: 'default',
          speed: 'auto',
          duplex: 'auto',
          mtu: null,
        },
        false,
      ),
      unmodelledSetting: createRootGuardSetting('Ethernet1/5', 'GigabitEthernet1/0/30'),
    },
    createPortStep('shut down and remove the power', { adminState: 'shutdown', poeMode: 'never' }, true),
    createPortStep('enable', { adminState: 'enabled', poeMode: 'auto' }, false),
  ],
};

const trunkScenario: AreaScenario<InterfaceConfig> = {
  name: 'a trunk',
  area: interfaceArea,
  steps: [
    createPortStep(
      'create',
      {
        mode: 'trunk',
        nativeVlanId: 20,
        portType: 'edge trunk',
        allowedVlans: { action: 'replace', vlans: '10,20' },
      },
      true,
    ),
    createPortStep('add a long list', { allowedVlans: { action: 'add', vlans: LONG_VLAN_LIST } }, false),
    createPortStep('remove VLANs', { allowedVlans: { action: 'remove', vlans: '10,2002-2290' } }, true),
    createPortStep('allow none', { allowedVlans: { action: 'none' } }, true),
    createPortStep('allow all', { nativeVlanId: 1, allowedVlans: { action: 'all' } }, false),
  ],
};

const ADDRESSES = {
  ipv4Address: '10.30.0.1/24',
  secondaryAddresses: ['10.31.0.1/24'],
  ipv6Addresses: ['2001:db8:ab::1/64'],
};
const OTHER_VRF_NAMES = { nxos: 'LAB', iosxe: 'Mgmt-vrf' };

const routedPortScenario: AreaScenario<InterfaceConfig> = {
  name: 'a routed port',
  area: interfaceArea,
  steps: [
    createPortStep('create', { mode: 'routed', ...ADDRESSES }, true),
    createPortStep('return to layer 2', { mode: 'access', accessVlanId: 20 }, true),
  ],
};

function createVirtualScenario(shortName: string): AreaScenario<InterfaceConfig> {
  const editInterface = (config: InterfaceConfig, platform: Platform, edit: InterfaceEdit) =>
    applyInterfaceEdit(config, [expandInterfaceName(shortName, platform)], edit);
  return {
    name: `interface ${shortName}`,
    area: interfaceArea,
    steps: [
      {
        name: 'create',
        editConfig: (config, platform) => editInterface(config, platform, ADDRESSES),
        isDestructive: false,
      },
      {
        name: 'move to a VRF',
        editConfig: (config, platform) =>
          editInterface(config, platform, { vrfName: OTHER_VRF_NAMES[platform] }),
        isDestructive: true,
      },
      {
        name: 'renumber',
        editConfig: (config, platform) =>
          editInterface(config, platform, {
            ipv4Address: '10.32.0.1/25',
            secondaryAddresses: [],
            ipv6Addresses: ['2001:db8:ac::1/64'],
          }),
        isDestructive: true,
      },
      {
        name: 'leave the VRF',
        editConfig: (config, platform) => editInterface(config, platform, { vrfName: 'default' }),
        isDestructive: true,
      },
      {
        name: 'delete',
        editConfig: (config, platform) =>
          removeObject(config, 'interfaces', expandInterfaceName(shortName, platform)),
        isDestructive: true,
      },
    ],
  };
}

export const interfaceScenarios = [
  accessPortScenario,
  trunkScenario,
  routedPortScenario,
  createVirtualScenario('Vlan30'),
  createVirtualScenario('Lo7'),
];

function createChannelStep(
  name: string,
  memberCount: number,
  mode: string,
  isDestructive: boolean,
): ScenarioStep<PortChannelConfig> {
  return {
    name,
    isDestructive,
    editConfig: (config, platform) =>
      setObject(
        config,
        'channels',
        '20',
        createChannelSettings(undefined, SPARE_PORTS[platform].slice(0, memberCount), mode),
      ),
  };
}

export const portChannelScenario: AreaScenario<PortChannelConfig> = {
  name: 'a port-channel',
  area: portChannelArea,
  prepareSwitch: (testConnection, platform) =>
    applyConfigChange(testConnection, interfaceArea, (config) =>
      applyInterfaceEdit(config, SPARE_PORTS[platform].slice(0, 2), {
        mode: 'trunk',
        allowedVlans: { action: 'replace', vlans: '10,20' },
      }),
    ),
  steps: [
    createChannelStep('create', 2, 'active', false),
    {
      ...createChannelStep('add a mismatched member', 3, 'active', true),
      unmodelledSetting: createRootGuardSetting('port-channel20', 'Port-channel20'),
    },
    createChannelStep('change to static', 3, 'on', true),
    createChannelStep('remove members', 1, 'on', true),
    { name: 'delete', editConfig: (config) => removeObject(config, 'channels', '20'), isDestructive: true },
  ],
};
