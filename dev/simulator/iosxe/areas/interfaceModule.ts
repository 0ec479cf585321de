import { getInterfaceKind } from '../../../../src/lib/model/interfaceName';
import {
  formatSubnetMask,
  getAddressFamily,
  isAddressInPrefix,
  splitIpPrefix,
} from '../../../../src/lib/model/ipAddress';
import type { InterfaceDefinition } from '../../SwitchDefinition';
import { encodeEmptyLeaf, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { ConfigChange, DeviceModule } from '../DeviceModule';
import {
  createInterfaceConfig,
  isLayer2Interface,
  listInterfaceEntries,
  readAddresses,
  readVrfName,
} from '../state/interfaceConfig';

function createInterfaceMembers({
  description,
  isShutdown,
  addresses = [],
}: InterfaceDefinition): JsonObject {
  const [primary, ...secondaries] = addresses
    .filter((prefix) => getAddressFamily(prefix) === 'ipv4')
    .map(splitIpPrefix)
    .map(({ address, length }) => ({ address, mask: formatSubnetMask(length) }));
  const ipv6Prefixes = addresses.filter((prefix) => getAddressFamily(prefix) === 'ipv6');
  return {
    description,
    shutdown: encodeEmptyLeaf(isShutdown),
    ip: primary && {
      address: { primary, secondary: secondaries.map((entry) => ({ ...entry, secondary: [null] })) },
    },
    ipv6: ipv6Prefixes[0] && { address: { 'prefix-list': ipv6Prefixes.map((prefix) => ({ prefix })) } },
  };
}

function validateHardwarePorts({ state }: ConfigChange, entries: Map<string, JsonObject>): void {
  for (const name of new Set([...entries.keys(), ...state.interfaces.keys()])) {
    const isCreatedOrDeleted = entries.has(name) !== state.interfaces.has(name);
    if (isCreatedOrDeleted && ['physical', 'management'].includes(getInterfaceKind(name))) {
      throw createRefusalError(`${name} is a hardware port and cannot be created or deleted`);
    }
  }
}

function validateAddresses(entries: Map<string, JsonObject>): void {
  const addresses = [...entries].flatMap(([name, entry]) =>
    readAddresses(entry).map((prefix) => ({ name, entry, prefix, vrfName: readVrfName(entry) })),
  );
  for (const { name, entry, prefix, vrfName } of addresses) {
    if (isLayer2Interface(name, entry))
      throw createRefusalError(`${name} is a switchport and cannot have ${prefix}`);
    const { address } = splitIpPrefix(prefix);
    const overlap = addresses.find(
      (other) => other.name !== name && other.vrfName === vrfName && isAddressInPrefix(address, other.prefix),
    );
    if (overlap) throw createRefusalError(`${prefix} on ${name} overlaps with ${overlap.name}`);
  }
}

export const interfaceModule: DeviceModule = {
  subtrees: {
    'interface/*/description': {},
    'interface/*/shutdown': {},
    'interface/*/mtu': {},
    'interface/*/Cisco-IOS-XE-ethernet:duplex': {},
    'interface/*/Cisco-IOS-XE-ethernet:speed': {
      choices: [
        [
          'auto',
          'nonegotiate',
          ...[10, 100, 1000, 2500, 5000, 10_000, 25_000, 40_000, 100_000].map((speed) => `value-${speed}`),
        ],
      ],
    },
    'interface/*/ip/address': { children: { secondary: { keys: ['address'] } } },
    'interface/*/ipv6/enable': {},
    'interface/*/ipv6/address': {
      children: { 'prefix-list': { keys: ['prefix'] }, 'link-local-address': { keys: ['address'] } },
    },
  },

  createInitialConfig: (definition) => createInterfaceConfig(definition, createInterfaceMembers),

  validateChange(change) {
    const entries = listInterfaceEntries(change.config);
    validateHardwarePorts(change, entries);
    validateAddresses(entries);
  },
};
