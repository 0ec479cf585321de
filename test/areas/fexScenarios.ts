import { fexArea } from '../../src/lib/config/fex/area';
import { type FexConfig, setExtender } from '../../src/lib/config/fex/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import type { AreaScenario } from './runAreaScenario';

const EXTENDER = {
  fexId: 101,
  description: 'Rack 4 top',
  channelId: 101,
  portNames: ['Ethernet1/52', 'Ethernet1/53'],
};

export const fexScenario: AreaScenario<FexConfig> = {
  name: 'a fabric extender',
  area: fexArea,
  steps: [
    { name: 'create', editConfig: (config) => setExtender(config, EXTENDER), isDestructive: true },
    {
      name: 'remove the description',
      editConfig: (config) => setExtender(config, { ...EXTENDER, description: null }),
      isDestructive: false,
      unmodelledSetting: {
        nxos: { operations: ['fex 101', 'serial SSI00000101'], expectedText: 'serial SSI00000101' },
      },
    },
    {
      name: 'replace a fabric port',
      editConfig: (config) =>
        setExtender(config, { ...EXTENDER, portNames: ['Ethernet1/53', 'Ethernet1/54'] }),
      isDestructive: true,
    },
    { name: 'delete', editConfig: (config) => removeObject(config, 'extenders', '101'), isDestructive: true },
    {
      name: 'turn the feature set off',
      editConfig: (config) => setObject(config, 'settings', 'isEnabled', false),
      isDestructive: true,
    },
  ],
};
