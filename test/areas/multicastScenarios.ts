import { multicastArea } from '../../src/lib/config/multicast/area';
import {
  type MulticastConfig,
  setPimInterface,
  setRendezvousPoint,
  setSsmRange,
} from '../../src/lib/config/multicast/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { planNativeMerge } from '../../src/lib/config/shared/iosxe/planning';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';
import type { AreaScenario } from './runAreaScenario';
import { prepareUnderlay } from './vxlanScenarios';

const GROUPS = { nxos: '239.1.0.0/16', iosxe: '10' };

function replacePoint(config: MulticastConfig, vrfName: string, groups: string | null): MulticastConfig {
  return setRendezvousPoint({ ...config, rendezvousPoints: {} }, { vrfName, address: '192.0.2.48', groups });
}

const pimInterfaceScenario: AreaScenario<MulticastConfig> = {
  name: 'a PIM interface',
  area: multicastArea,
  steps: [
    {
      name: 'create',
      editConfig: (config) =>
        setPimInterface(config, { interfaceName: 'Vlan99', mode: 'sparse', drPriority: null }),
      isDestructive: false,
    },
    {
      name: 'make passive with a priority',
      editConfig: (config) =>
        setPimInterface(config, { interfaceName: 'Vlan99', mode: 'passive', drPriority: 50 }),
      isDestructive: true,
      unmodelledSetting: {
        nxos: { operations: ['interface Vlan99', 'ip pim border'], expectedText: 'ip pim border' },
        iosxe: {
          operations: [
            planNativeMerge(`${NATIVE_PATH}/interface/Vlan`, [
              { name: 99, ip: { pim: { 'Cisco-IOS-XE-multicast:bsr-border': [null] } } },
            ]),
          ],
          expectedText: 'bsr-border',
        },
      },
    },
    {
      name: 'delete',
      editConfig: (config) => removeObject(config, 'interfaces', 'Vlan99'),
      isDestructive: true,
    },
    {
      name: 'turn routing off',
      editConfig: (config) => setObject(config, 'settings', 'isRoutingEnabled', false),
      isDestructive: true,
    },
  ],
};

const rendezvousPointScenario: AreaScenario<MulticastConfig> = {
  name: 'a rendezvous point',
  area: multicastArea,
  prepareSwitch: prepareUnderlay,
  steps: [
    { name: 'create', editConfig: (config) => replacePoint(config, 'default', null), isDestructive: false },
    {
      name: 'move to some groups of a VRF',
      editConfig: (config, platform) => replacePoint(config, 'LAB', GROUPS[platform]),
      isDestructive: true,
    },
    { name: 'delete', editConfig: (config) => ({ ...config, rendezvousPoints: {} }), isDestructive: true },
  ],
};

const ssmRangeScenario: AreaScenario<MulticastConfig> = {
  name: 'an SSM range',
  area: multicastArea,
  // Both platforms then start with the standard range.
  prepareSwitch: ({ simulatedSwitch }, platform) =>
    platform === 'iosxe' &&
    simulatedSwitch.device.applyOperatorEdit([
      planNativeMerge(`${NATIVE_PATH}/ip/pim/Cisco-IOS-XE-multicast:ssm/default`, [null]),
    ]),
  steps: [
    {
      name: 'customise',
      editConfig: (config, platform) =>
        setSsmRange(config, 'default', { mode: 'custom', groups: GROUPS[platform] }),
      isDestructive: true,
    },
    {
      name: 'turn off',
      editConfig: (config) => setSsmRange(config, 'default', { mode: 'off', groups: null }),
      isDestructive: true,
    },
    {
      name: 'restore the standard range',
      editConfig: (config) => setSsmRange(config, 'default', { mode: 'standard', groups: null }),
      isDestructive: false,
    },
  ],
};

const igmpSnoopingScenario: AreaScenario<MulticastConfig> = {
  name: 'IGMP snooping',
  area: multicastArea,
  steps: [
    {
      name: 'turn off',
      editConfig: (config) => setObject(config, 'settings', 'isSnoopingEnabled', false),
      isDestructive: true,
    },
    {
      name: 'turn on',
      editConfig: (config) => setObject(config, 'settings', 'isSnoopingEnabled', true),
      isDestructive: false,
    },
  ],
};

export const multicastScenarios = [
  pimInterfaceScenario,
  rendezvousPointScenario,
  ssmRangeScenario,
  igmpSnoopingScenario,
];
