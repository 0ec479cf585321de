import { bfdArea } from '../../src/lib/config/bfd/area';
import type { BfdConfig } from '../../src/lib/config/bfd/schema';
import { fhrpArea } from '../../src/lib/config/fhrp/area';
import { setFhrpGroup } from '../../src/lib/config/fhrp/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { applyConfigChange } from '../applyConfigChange';
import type { AreaScenario } from './runAreaScenario';
import { createPut, addGatewayInterface, hsrpGroup } from './gatewaySetup';

const timers = { transmitMs: 300, receiveMs: 400, multiplier: 5 };
const slowTimers = { transmitMs: 900, receiveMs: 900, multiplier: 3 };

export const bfdScenarios: AreaScenario<BfdConfig>[] = [
  {
    name: 'BFD on an interface',
    area: bfdArea,
    async prepareSwitch(testConnection, platform) {
      addGatewayInterface(testConnection, platform);
      await applyConfigChange(testConnection, fhrpArea, (config) => setFhrpGroup(config, hsrpGroup));
      if (platform === 'nxos')
        testConnection.simulatedSwitch.device.applyOperatorEdit([
          'feature bfd',
          'interface Vlan77',
          'hsrp bfd',
        ]);
    },
    steps: [
      {
        name: 'add timers',
        editConfig: (config) => setObject(config, 'interfaces', 'Vlan77', { timers, templateName: null }),
        isDestructive: false,
      },
      {
        name: 'edit the timers',
        editConfig: (config) =>
          setObject(config, 'interfaces', 'Vlan77', { timers: slowTimers, templateName: null }),
        isDestructive: false,
        unmodelledSetting: {
          nxos: { operations: ['interface Vlan77', 'no bfd echo'], expectedText: 'no bfd echo' },
          iosxe: {
            operations: [createPut('interface/Vlan=77/bfd/Cisco-IOS-XE-bfd:local-address', '10.77.0.2')],
            expectedText: 'local-address',
          },
        },
      },
      ...['10.77.0.9', '2001:db8:77::9'].flatMap((nextHop) => [
        {
          name: `monitor ${nextHop}`,
          editConfig: (config: BfdConfig) =>
            setObject(config, 'nextHops', `Vlan77 ${nextHop}`, {
              vrfName: 'default',
              interfaceName: 'Vlan77',
              nextHop,
            }),
          isDestructive: false,
        },
        {
          name: `stop monitoring ${nextHop}`,
          editConfig: (config: BfdConfig) => removeObject(config, 'nextHops', `Vlan77 ${nextHop}`),
          isDestructive: true,
        },
      ]),
      {
        name: 'unbind HSRP',
        editConfig: (config) => setObject(config, 'hsrpBindings', 'Vlan77', false),
        isDestructive: true,
      },
      {
        name: 'bind HSRP',
        editConfig: (config) => setObject(config, 'hsrpBindings', 'Vlan77', true),
        isDestructive: false,
      },
      {
        name: 'remove the timers',
        editConfig: (config) => removeObject(config, 'interfaces', 'Vlan77'),
        isDestructive: true,
      },
    ],
  },
  {
    name: 'the global BFD timers',
    area: bfdArea,
    platforms: ['nxos'],
    steps: [
      {
        name: 'set',
        editConfig: (config) => setObject(config, 'global', 'timers', timers),
        isDestructive: false,
      },
      {
        name: 'return to the hidden default',
        editConfig: (config) =>
          setObject(config, 'global', 'timers', { transmitMs: 50, receiveMs: 50, multiplier: 3 }),
        isDestructive: false,
      },
    ],
  },
  {
    name: 'a BFD template',
    area: bfdArea,
    platforms: ['iosxe'],
    prepareSwitch: addGatewayInterface,
    steps: [
      {
        name: 'create',
        editConfig: (config) => setObject(config, 'templates', 'CORE', timers),
        isDestructive: false,
      },
      {
        name: 'attach',
        editConfig: (config) =>
          setObject(config, 'interfaces', 'Vlan77', { timers: null, templateName: 'CORE' }),
        isDestructive: false,
      },
      {
        name: 'edit',
        editConfig: (config) => setObject(config, 'templates', 'CORE', slowTimers),
        isDestructive: false,
      },
      {
        name: 'replace with timers',
        editConfig: (config) => setObject(config, 'interfaces', 'Vlan77', { timers, templateName: null }),
        isDestructive: false,
      },
      {
        name: 'delete',
        editConfig: (config) => removeObject(config, 'templates', 'CORE'),
        isDestructive: true,
      },
    ],
  },
];
