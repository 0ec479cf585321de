import type { InterfaceDefinition } from '../../SwitchDefinition';
import { getInterfaceName, isShutdownByDefault, requireInterfaceNode } from '../engine/interfaceNodes';
import type { InterfaceType, NxosModule } from '../engine/NxosModule';
import { recordLinkChanges } from '../systemLog';

export function createNumberCheck(minimum: number, maximum: number): InterfaceType['isValidNumber'] {
  return (number) => Number(number) >= minimum && Number(number) <= maximum;
}

function listInitialCommands({ name, description, isShutdown, addresses }: InterfaceDefinition): string[] {
  const isRoutedPort = addresses && /^(Ethernet|port-channel)/.test(name);
  return [
    `interface ${name}`,
    ...(description ? [`description ${description}`] : []),
    ...(isRoutedPort ? ['no switchport'] : []),
    ...(isShutdown ? ['shutdown'] : []),
    ...(!isShutdown && name.startsWith('Vlan') ? ['no shutdown'] : []),
  ];
}

export const interfacesModule: NxosModule = {
  features: [{ name: 'interface-vlan' }],
  interfaceTypes: [
    {
      prefix: 'Vlan',
      order: 10,
      feature: 'interface-vlan',
      isShutdownByDefault: true,
      isValidNumber: createNumberCheck(1, 4094),
    },
    {
      prefix: 'Ethernet',
      order: 40,
      isPhysical: true,
      isSwitchable: true,
      isValidNumber: (number, { definition }) =>
        definition.interfaces.some(({ name }) => name === `Ethernet${number}`),
    },
    { prefix: 'mgmt', order: 50, isPhysical: true, isValidNumber: createNumberCheck(0, 0) },
    { prefix: 'loopback', order: 60, isValidNumber: createNumberCheck(0, 1023) },
  ],
  rules: [
    { mode: 'interface', pattern: /^description (.{1,254})$/, key: 'description', order: 1 },
    {
      mode: 'interface',
      pattern: /^shutdown$/,
      key: 'shutdown',
      order: 6,
      apply({ state, parent, isNegated, storeLine }) {
        if (isNegated === isShutdownByDefault(parent)) storeLine(isNegated ? 'no shutdown' : 'shutdown');
        else parent.children.delete('shutdown');
        if (isNegated) return;
        const name = getInterfaceName(parent);
        state.errDisabledNames.delete(name);
        // Recorded now, because the same request may enable the port again.
        if (state.linkHistory.get(name)?.isUp) recordLinkChanges(state);
      },
    },
    {
      mode: 'interface',
      interfaceTypes: ['Ethernet', 'port-channel', 'Vlan'],
      pattern: /^mtu (\d+)$/,
      key: 'mtu',
      ranges: [[576, 9216]],
      defaultLine: 'mtu 1500',
      isChannelWide: true,
      order: 30,
    },
    {
      mode: 'interface',
      interfaceTypes: ['Ethernet', 'port-channel', 'mgmt'],
      pattern: /^speed (auto|100|1000|10000|25000|40000|100000)$/,
      key: 'speed',
      defaultLine: 'speed auto',
      isChannelWide: true,
      order: 31,
    },
    {
      mode: 'interface',
      interfaceTypes: ['Ethernet', 'port-channel', 'mgmt'],
      pattern: /^duplex (auto|full|half)$/,
      key: 'duplex',
      defaultLine: 'duplex auto',
      isChannelWide: true,
      order: 32,
    },
  ],
  execCommands: [
    {
      pattern: /^clear counters(?: interface (?:all|(.+)))?$/,
      kind: 'action',
      execute({ state, values: [name] }) {
        state.counters.clearCounters(
          name ? getInterfaceName(requireInterfaceNode(state.config, name)) : undefined,
        );
        return '';
      },
    },
  ],
  createInitialConfig: ({ interfaces }) => [
    ...(interfaces.some(({ name }) => name.startsWith('Vlan')) ? ['feature interface-vlan'] : []),
    ...interfaces.flatMap(listInitialCommands),
  ],
};
