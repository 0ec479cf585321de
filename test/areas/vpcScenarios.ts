import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { vpcArea } from '../../src/lib/config/vpc/area';
import { setDomain, type VpcConfig } from '../../src/lib/config/vpc/schema';
import type { AreaScenario } from './runAreaScenario';

const DOMAIN = {
  domainId: 20,
  rolePriority: 100,
  destination: '192.0.2.12',
  source: '192.0.2.11',
  vrfName: 'management',
  peerLinkName: 'port-channel1',
  hasPeerGateway: true,
  hasAutoRecovery: false,
};

export const vpcDomainScenario: AreaScenario<VpcConfig> = {
  name: 'a vPC domain',
  area: vpcArea,
  prepareSwitch: ({ simulatedSwitch }) => simulatedSwitch.device.applyOperatorEdit(['no feature vpc']),
  steps: [
    { name: 'create', editConfig: (config) => setDomain(config, DOMAIN), isDestructive: true },
    {
      name: 'edit the priority, keepalive and auto-recovery',
      editConfig: (config) =>
        setDomain(config, { ...DOMAIN, rolePriority: 32_667, source: null, hasAutoRecovery: true }),
      isDestructive: false,
      unmodelledSetting: {
        nxos: { operations: ['vpc domain 20', 'peer-switch'], expectedText: 'peer-switch' },
      },
    },
    { name: 'delete', editConfig: (config) => removeObject(config, 'domains', '20'), isDestructive: true },
  ],
};

export const vpcMemberScenario: AreaScenario<VpcConfig> = {
  name: 'a vPC member channel',
  area: vpcArea,
  prepareSwitch: ({ simulatedSwitch }) =>
    simulatedSwitch.device.applyOperatorEdit(['interface port-channel20', 'interface port-channel21']),
  steps: [
    {
      name: 'create',
      editConfig: (config) => setObject(config, 'members', '20', { interfaceName: 'port-channel20' }),
      isDestructive: false,
    },
    {
      name: 'move to another port-channel',
      editConfig: (config) => setObject(config, 'members', '20', { interfaceName: 'port-channel21' }),
      isDestructive: true,
      unmodelledSetting: {
        nxos: {
          operations: ['interface port-channel20', 'description storage'],
          expectedText: 'description storage',
        },
      },
    },
    { name: 'delete', editConfig: (config) => removeObject(config, 'members', '20'), isDestructive: true },
  ],
};
