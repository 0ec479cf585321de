import {
  getAddressFamily,
  getNetworkPrefix,
  isAddressInPrefix,
  parseIpPrefix,
  splitIpPrefix,
} from '../../../../src/lib/model/ipAddress';
import type { AddressFamily } from '../../../../src/lib/model/layer3';
import type { InterfaceDefinition } from '../../SwitchDefinition';
import { CliError, INVALID_ADDRESS, refuseIf } from '../engine/cliError';
import { getValue, listChildren, removeDescendants } from '../engine/configTree';
import { getInterfaceName } from '../engine/interfaceNodes';
import type { CommandContext, NxosModule, RuleContext } from '../engine/NxosModule';
import { createTable } from '../formatting';
import { readInterfaceStates, type InterfaceState } from '../interfaceStates';
import { formatUpOrDown } from './interfaceStatus';
import { selectVrfNames } from './vrfs';

/** `keyword` is the first word of a command: `ip` or `ipv6`. */
export function getKeywordFamily(keyword: string): AddressFamily {
  return keyword === 'ip' ? 'ipv4' : 'ipv6';
}

/** Returns `address/length`, or refuses the command. */
export function requireIpPrefix(text: string, keyword: string): string {
  const prefix = parseIpPrefix(text);
  if (!prefix || getAddressFamily(prefix) !== getKeywordFamily(keyword)) throw new CliError(INVALID_ADDRESS);
  return prefix;
}

function refuseOverlap({ state, parent, isNegated, values: [text] }: RuleContext): void {
  if (isNegated) return;
  const prefix = requireIpPrefix(text, 'ip');
  for (const node of state.config.children.values()) {
    const otherPrefix = getValue(node, 'ip address');
    if (!otherPrefix || node === parent || getValue(node, 'vrf member') !== getValue(parent, 'vrf member'))
      continue;
    const isOverlapping =
      isAddressInPrefix(splitIpPrefix(prefix).address, otherPrefix) ||
      isAddressInPrefix(splitIpPrefix(otherPrefix).address, prefix);
    refuseIf(
      isOverlapping,
      `% IP address ${prefix} overlaps with address configured on ${getInterfaceName(node)}`,
    );
  }
}

function createIpv4Fields(addresses: string[]): object {
  const [primaryFields, ...secondaryFields] = addresses.map((prefix, index) => ({
    [`prefix${index || ''}`]: splitIpPrefix(prefix).address,
    [`subnet${index || ''}`]: splitIpPrefix(getNetworkPrefix(prefix)).address,
    [`masklen${index || ''}`]: splitIpPrefix(prefix).length,
  }));
  return {
    ...primaryFields,
    ...createTable('secondary_address', secondaryFields),
    'num-addr': addresses.length,
  };
}

function createIpv6Fields(addresses: string[]): object {
  return {
    prefix: addresses.map(getNetworkPrefix)[0],
    'linklocal-addr': 'fe80::200:5eff:fe00:5301',
    ...createTable(
      'addr',
      addresses.map((addr) => ({ addr })),
    ),
  };
}

function createAddressRows(port: InterfaceState, family: AddressFamily): object[] {
  const addresses = port.addresses.filter((address) => getAddressFamily(address) === family);
  if (addresses.length === 0) return [];
  const row = {
    'vrf-name-out': port.vrfName,
    'intf-name': port.name,
    'proto-state': formatUpOrDown(port.isUp),
    'link-state': formatUpOrDown(port.isUp),
    'admin-state': formatUpOrDown(port.isAdminUp),
    ...(family === 'ipv4' ? createIpv4Fields(addresses) : createIpv6Fields(addresses)),
    mtu: Number(getValue(port.node, 'mtu') ?? 1500),
  };
  return [row];
}

function getIpInterfaces({ state, values: [keyword, vrfName] }: CommandContext): object {
  const vrfNames = selectVrfNames(state.config, vrfName);
  const ports = readInterfaceStates(state).filter((port) => vrfNames.includes(port.vrfName));
  return createTable(
    'intf',
    ports.flatMap((port) => createAddressRows(port, getKeywordFamily(keyword))),
  );
}

function listInitialCommands({ name, vrfName, addresses = [] }: InterfaceDefinition): string[] {
  if (!vrfName && addresses.length === 0) return [];
  const ipv4Addresses = addresses.filter((address) => getAddressFamily(address) === 'ipv4');
  return [
    `interface ${name}`,
    ...(vrfName ? [`vrf member ${vrfName}`] : []),
    ...ipv4Addresses.map((address, index) => `ip address ${address}${index > 0 ? ' secondary' : ''}`),
    ...addresses
      .filter((address) => !ipv4Addresses.includes(address))
      .map((address) => `ipv6 address ${address}`),
  ];
}

/** `no ip address` and `no ipv6 address` remove every address of the family. */
function removeAllAddresses({ parent, line }: RuleContext): void {
  if (!/^ip(v6)? address$/.test(line)) return;
  for (const { key } of listChildren(parent, line)) parent.children.delete(key);
}

export const interfaceAddressesModule: NxosModule = {
  rules: [
    {
      mode: 'interface',
      layer: 'routed',
      pattern: /^vrf member (\S{1,32})$/,
      key: 'vrf member',
      defaultLine: 'vrf member default',
      order: 35,
      apply({ parent, isNegated, storeLine, values: [typedName] }) {
        const vrfName = isNegated ? 'default' : typedName;
        if (vrfName === (getValue(parent, 'vrf member') ?? 'default')) return;
        // A switch deletes all layer 3 configuration of an interface that changes VRF.
        removeDescendants(parent, ({ rule }) => rule?.layer === 'routed');
        storeLine(`vrf member ${vrfName}`);
      },
    },
    {
      mode: 'interface',
      layer: 'routed',
      pattern: /^ip address ([\d.]+[ /][\d.]+)$/,
      key: 'ip address',
      order: 40,
      validate: refuseOverlap,
      normalize: ({ values: [text] }) => `ip address ${requireIpPrefix(text, 'ip')}`,
      afterApply: removeAllAddresses,
    },
    {
      mode: 'interface',
      layer: 'routed',
      pattern: /^ip address ([\d.]+[ /][\d.]+) secondary$/,
      order: 40,
      normalize: ({ values: [text] }) => `ip address ${requireIpPrefix(text, 'ip')} secondary`,
    },
    {
      mode: 'interface',
      layer: 'routed',
      pattern: /^ipv6 address (\S+\/\d+)$/,
      noPattern: /^ipv6 address$/,
      order: 41,
      normalize: ({ values: [text] }) => `ipv6 address ${requireIpPrefix(text, 'ipv6')}`,
      afterApply: removeAllAddresses,
    },
  ],
  showCommands: [{ pattern: /^show (ip|ipv6) interface(?: vrf (\S+))?$/, getJson: getIpInterfaces }],
  createInitialConfig: ({ interfaces }) => interfaces.flatMap(listInitialCommands),
};
