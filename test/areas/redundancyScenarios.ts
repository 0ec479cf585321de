import { bfdArea } from '../../src/lib/config/bfd/area';
import type { BfdConfig } from '../../src/lib/config/bfd/schema';
import { fhrpArea } from '../../src/lib/config/fhrp/area';
import {
  type FhrpConfig,
  type FhrpProtocol,
  getGroupKey,
  setFhrpGroup,
} from '../../src/lib/config/fhrp/schema';
import { ipSlaArea } from '../../src/lib/config/ipsla/area';
import {
  getDefaultSettings,
  type IpSlaConfig,
  type SlaOperation,
  type SlaProbe,
} from '../../src/lib/config/ipsla/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { createNodeBody } from '../../src/lib/config/shared/iosxe/planning';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';
import type { RestconfWrite } from '../../src/lib/drivers/operation';
import type { Platform } from '../../src/lib/model/platform';
import { applyConfigChange } from '../applyConfigChange';
import type { TestConnection } from '../createTestEnvironment';
import type { AreaScenario } from './runAreaScenario';

function createPut(path: string, value: unknown): RestconfWrite {
  return {
    method: 'PUT',
    path: `${NATIVE_PATH}/${path}`,
    body: createNodeBody(`${NATIVE_PATH}/${path}`, value),
  };
}

/** Adds Vlan77 with 10.77.0.2/24, which is not on the management path. */
export function addGatewayInterface(
  { simulatedSwitch }: Pick<TestConnection, 'simulatedSwitch'>,
  platform: Platform,
): void {
  simulatedSwitch.device.applyOperatorEdit(
    platform === 'nxos'
      ? ['interface Vlan77', 'ip address 10.77.0.2/24']
      : [
          createPut('interface/Vlan=77', {
            name: 77,
            ip: { address: { primary: { address: '10.77.0.2', mask: '255.255.255.0' } } },
          }),
        ],
  );
}

const hsrpGroup = {
  protocol: 'hsrp',
  interfaceName: 'Vlan77',
  groupId: 300,
  virtualAddress: '10.77.0.1',
  hsrpVersion: 2,
} as const;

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

export function createSlaOperation(probeFields: Partial<SlaProbe> = {}): SlaOperation {
  const probe: SlaProbe = {
    type: 'icmp-echo',
    target: '198.51.100.1',
    port: null,
    sourceAddress: null,
    usesResponder: false,
    ...probeFields,
  };
  return {
    probe,
    settings: getDefaultSettings(probe.type),
    schedule: { type: 'forever' },
    unmodelledLines: [],
  };
}

function createSlaScenario(probeFields: Partial<SlaProbe>): AreaScenario<IpSlaConfig> {
  const operation = createSlaOperation(probeFields);
  const setFields = (config: IpSlaConfig, fields: Partial<SlaOperation>) =>
    setObject(config, 'operations', '5', { ...operation, ...config.operations[5], ...fields });
  return {
    name: `an IP SLA ${operation.probe.type} operation`,
    area: ipSlaArea,
    steps: [
      { name: 'create', editConfig: (config) => setFields(config, operation), isDestructive: false },
      {
        name: 'edit while it runs',
        editConfig: (config, platform) =>
          setFields(config, {
            settings: {
              vrfName: platform === 'nxos' ? 'management' : 'Mgmt-vrf',
              frequencySeconds: 2,
              timeoutMs: 1000,
              thresholdMs: 500,
            },
            schedule: { type: 'limited', lifeSeconds: 3600 },
          }),
        isDestructive: false,
      },
      {
        name: 'stop',
        editConfig: (config) => setFields(config, { schedule: { type: 'stopped' } }),
        isDestructive: true,
      },
      {
        name: 'restart with the defaults',
        editConfig: (config) =>
          setFields(config, { settings: operation.settings, schedule: operation.schedule }),
        isDestructive: false,
        unmodelledSetting: {
          nxos: { operations: ['ip sla 5', 'tag WAN-CHECK'], expectedText: 'WAN-CHECK' },
          iosxe: {
            operations: [
              createPut(`ip/Cisco-IOS-XE-sla:sla/entry=5/${operation.probe.type}/tag`, 'WAN-CHECK'),
            ],
            expectedText: 'WAN-CHECK',
          },
        },
      },
      {
        name: 'delete',
        editConfig: (config) => removeObject(config, 'operations', '5'),
        isDestructive: true,
      },
    ],
  };
}

export const ipSlaScenarios = [
  createSlaScenario({ sourceAddress: '198.51.100.2' }),
  createSlaScenario({ type: 'udp-jitter', port: 5000, usesResponder: true }),
  createSlaScenario({ type: 'tcp-connect', port: 443 }),
];
