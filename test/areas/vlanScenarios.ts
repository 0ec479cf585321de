import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { vlanArea } from '../../src/lib/config/vlan/area';
import type { VlanConfig } from '../../src/lib/config/vlan/schema';
import type { AreaScenario } from './runAreaScenario';

export const vlanScenario: AreaScenario<VlanConfig> = {
  name: 'a VLAN',
  area: vlanArea,
  steps: [
    {
      name: 'create',
      editConfig: (config) => setObject(config, 'vlans', '30', { name: 'GUESTS', state: 'active' }),
      isDestructive: false,
    },
    {
      name: 'rename',
      editConfig: (config) => setObject(config, 'vlans', '30', { name: 'VISITORS', state: 'active' }),
      isDestructive: false,
      unmodelledSetting: {
        iosxe: {
          operations: [
            {
              method: 'PATCH',
              path: '/restconf/data/Cisco-IOS-XE-native:native/vlan/Cisco-IOS-XE-vlan:vlan-list=30',
              body: { 'Cisco-IOS-XE-vlan:vlan-list': [{ id: 30, 'remote-span': [null] }] },
            },
          ],
          expectedText: 'remote-span',
        },
      },
    },
    {
      name: 'suspend and remove the name',
      editConfig: (config) => setObject(config, 'vlans', '30', { name: null, state: 'suspended' }),
      isDestructive: true,
    },
    { name: 'delete', editConfig: (config) => removeObject(config, 'vlans', '30'), isDestructive: true },
  ],
};
