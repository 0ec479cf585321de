import { fhrpArea } from '../../src/lib/config/fhrp/area';
import {
  type FhrpConfig,
  type FhrpProtocol,
  getGroupKey,
  setFhrpGroup,
} from '../../src/lib/config/fhrp/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import type { Platform } from '../../src/lib/model/platform';
import type { AreaScenario } from './runAreaScenario';
import { createPut, addGatewayInterface, hsrpGroup } from './gatewaySetup';

const hsrpScenario: AreaScenario<FhrpConfig> = {
  name: 'an HSRP group',
  area: fhrpArea,
  prepareSwitch: addGatewayInterface,
  steps: [
    {
      name: 'create',
      editConfig: (config) =>
        setFhrpGroup(config, {
          ...hsrpGroup,
          priority: 110,
          isPreemptEnabled: true,
          helloIntervalMs: 1000,
          holdTimeMs: 3000,
        }),
      isDestructive: false,
    },
    {
      name: 'edit',
      editConfig: (config) =>
        setFhrpGroup(config, {
          ...hsrpGroup,
          priority: 100,
          isPreemptEnabled: false,
          helloIntervalMs: 250,
          holdTimeMs: 750,
        }),
      isDestructive: false,
      unmodelledSetting: {
        nxos: { operations: ['interface Vlan77', 'hsrp 300', 'name USERS-GW'], expectedText: 'USERS-GW' },
        iosxe: {
          operations: [createPut('interface/Vlan=77/standby/standby-list=300/name', 'USERS-GW')],
          expectedText: 'USERS-GW',
        },
      },
    },
    {
      name: 'move the address',
      editConfig: (config) => setFhrpGroup(config, { ...hsrpGroup, virtualAddress: '10.77.0.254' }),
      isDestructive: true,
    },
    {
      name: 'delete and return to version 1',
      editConfig: (config) =>
        setObject(removeObject(config, 'groups', getGroupKey(hsrpGroup)), 'hsrpVersions', 'Vlan77', 1),
      isDestructive: true,
    },
  ],
};

function createVrrpScenario(protocol: FhrpProtocol, platforms: Platform[]): AreaScenario<FhrpConfig> {
  const group = { protocol, interfaceName: 'Vlan77', groupId: 7, virtualAddress: '10.77.0.1' };
  return {
    name: `a ${protocol} group`,
    area: fhrpArea,
    platforms,
    prepareSwitch: addGatewayInterface,
    steps: [
      { name: 'create', editConfig: (config) => setFhrpGroup(config, group), isDestructive: false },
      {
        name: 'edit',
        editConfig: (config) =>
          setFhrpGroup(config, { ...group, priority: 120, isPreemptEnabled: false, helloIntervalMs: 2000 }),
        isDestructive: protocol === 'vrrp',
      },
      {
        name: 'shut down',
        editConfig: (config) => setFhrpGroup(config, { ...group, isShutdown: true }),
        isDestructive: true,
      },
      {
        name: 'delete',
        editConfig: (config) => removeObject(config, 'groups', getGroupKey(group)),
        isDestructive: true,
      },
    ],
  };
}

export const fhrpScenarios = [
  hsrpScenario,
  createVrrpScenario('vrrp', ['nxos']),
  createVrrpScenario('vrrpv3', ['nxos', 'iosxe']),
];
