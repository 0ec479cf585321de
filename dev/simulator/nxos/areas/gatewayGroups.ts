import { getNetworkPrefix } from '../../../../src/lib/model/ipAddress';
import type { SwitchDefinition } from '../../SwitchDefinition';
import { refuseIf } from '../engine/cliError';
import { isFeatureEnabled, matchChildren } from '../engine/configTree';
import type { FeatureDefinition, NxosModule } from '../engine/NxosModule';
import {
  gatewayShowCommands,
  HSRP_PATTERN,
  offsetAddress,
  VRRP_PATTERN,
  VRRPV3_PATTERN,
} from './gatewayGroupStatus';

const INITIAL_GATEWAY_NAMES = ['Vlan110', 'Vlan120', 'Vlan130'];

function createVrrpFeature(name: string, otherName: string): FeatureDefinition {
  return {
    name,
    validate: ({ state, isNegated }) =>
      refuseIf(
        !isNegated && isFeatureEnabled(state.config, otherName),
        `Cannot enable ${name}: ${otherName} is already enabled`,
      ),
  };
}

function createInitialConfig({ vpc, interfaces }: SwitchDefinition): string[] {
  const gateways = interfaces.filter(({ name }) => INITIAL_GATEWAY_NAMES.includes(name));
  if (!vpc || gateways.length === 0) return [];
  return [
    'feature hsrp',
    ...gateways.flatMap(({ name, addresses: [subnet] = [] }) =>
      subnet
        ? [
            `interface ${name}`,
            'hsrp version 2',
            `hsrp ${name.replace('Vlan', '')}`,
            ...(vpc.role === 'primary' ? ['preempt', 'priority 110'] : []),
            `ip ${offsetAddress(getNetworkPrefix(subnet), 62)}`,
            'end',
          ]
        : [],
    ),
  ];
}

export const gatewayGroupsModule: NxosModule = {
  features: [
    { name: 'hsrp', internalName: 'hsrp_engine' },
    createVrrpFeature('vrrp', 'vrrpv3'),
    createVrrpFeature('vrrpv3', 'vrrp'),
  ],
  rules: [
    {
      mode: 'interface',
      layer: 'routed',
      feature: 'hsrp',
      pattern: /^hsrp version ([12])$/,
      key: 'hsrp version',
      defaultLine: 'hsrp version 1',
      order: 80,
      validate: ({ parent, isNegated, values: [version] }) =>
        refuseIf(
          (isNegated || version === '1') &&
            matchChildren(parent, HSRP_PATTERN).some(({ values }) => Number(values[0]) > 255),
          'ERROR: Cannot change to version 1 while groups above 255 exist',
        ),
    },
    {
      mode: 'interface',
      layer: 'routed',
      feature: 'hsrp',
      pattern: HSRP_PATTERN,
      ranges: [[0, 4095]],
      subMode: 'hsrp',
      order: 82,
      validate: ({ parent, values: [groupId] }) =>
        refuseIf(
          Number(groupId) > 255 && !parent.children.has('hsrp version'),
          'ERROR: Group numbers above 255 require HSRP version 2',
        ),
    },
    {
      mode: 'interface',
      layer: 'routed',
      feature: 'vrrp',
      pattern: VRRP_PATTERN,
      ranges: [[1, 255]],
      subMode: 'vrrp',
      order: 82,
    },
    {
      mode: 'interface',
      layer: 'routed',
      feature: 'vrrpv3',
      pattern: VRRPV3_PATTERN,
      ranges: [[1, 255]],
      subMode: 'vrrpv3',
      order: 82,
    },
    { mode: ['hsrp', 'vrrp'], pattern: /^authentication .+$/, key: 'authentication' },
    { mode: 'hsrp', pattern: /^name \S+$/, key: 'name' },
    { mode: 'vrrpv3', pattern: /^description .+$/, key: 'description' },
    { mode: 'hsrp', pattern: /^preempt( delay .+)?$/, key: 'preempt' },
    { mode: ['vrrp', 'vrrpv3'], pattern: /^preempt$/, isOnByDefault: true },
    {
      mode: ['hsrp', 'vrrp', 'vrrpv3'],
      pattern: /^priority (\d+)(?: forwarding-threshold lower \d+ upper \d+)?$/,
      key: 'priority',
      ranges: [[0, 255]],
      defaultLine: 'priority 100',
    },
    {
      mode: 'hsrp',
      pattern: /^timers +(?:msec (\d+)|(\d+)) +(?:msec (\d+)|(\d+))$/,
      key: 'timers',
      ranges: [
        [250, 999],
        [1, 254],
        [750, 3000],
        [3, 255],
      ],
      defaultLine: 'timers  3  10',
      normalize: ({ line }) => line.replace(/(?<!msec) (?=\d)/g, '  '),
    },
    {
      mode: 'vrrp',
      pattern: /^advertisement-interval (\d+)$/,
      key: 'advertisement-interval',
      ranges: [[1, 255]],
      defaultLine: 'advertisement-interval 1',
    },
    {
      mode: 'vrrpv3',
      pattern: /^timers advertise (\d+)$/,
      key: 'timers advertise',
      ranges: [[100, 40950]],
      defaultLine: 'timers advertise 1000',
    },
    { mode: 'hsrp', pattern: /^ip [\d.]+$/, key: 'ip' },
    { mode: 'vrrp', pattern: /^address [\d.]+$/, key: 'address' },
    { mode: 'vrrpv3', pattern: /^address [\d.]+ primary$/, key: 'address' },
    { mode: 'vrrp', pattern: /^shutdown$/, isOnByDefault: true },
    { mode: 'vrrpv3', pattern: /^shutdown$/ },
  ],
  showCommands: gatewayShowCommands,
  createInitialConfig,
};
