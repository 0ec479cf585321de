import type { Neighbour, NeighbourCapability } from '../../../model/layer2';
import { getMember, readRows, readString } from '../../replyValues';
import { readIpAddress, requireInterfaceName, requireString } from './leafValues';

const CDP_CAPABILITIES: [string, NeighbourCapability][] = [
  ['Router', 'router'],
  ['Switch', 'switch'],
  ['Phone', 'phone'],
  // Cisco access points advertise themselves as transparent bridges.
  ['Trans-Bridge', 'accessPoint'],
  ['Host', 'host'],
];

const LLDP_CAPABILITIES: [string, NeighbourCapability][] = [
  ['router', 'router'],
  ['bridge', 'switch'],
  ['telephone', 'phone'],
  ['access-point', 'accessPoint'],
  ['station', 'host'],
];

export function parseCdpNeighbours(neighbours: unknown): Neighbour[] {
  return readRows(neighbours, 'cdp-neighbor-detail').map((neighbour) => {
    const capabilityNames = readString(neighbour.capability)?.split(/\s+/) ?? [];
    return {
      protocol: 'cdp',
      localInterfaceName: requireInterfaceName(neighbour['local-intf-name'], 'local-intf-name'),
      // A Nexus appends its serial number in parentheses.
      deviceName: requireString(neighbour['device-name'], 'device-name').replace(/\b\(\w+\)$/, ''),
      remoteInterfaceName: readString(neighbour['port-id']),
      managementAddress: readIpAddress(neighbour['mgmt-address']) ?? readIpAddress(neighbour['ip-address']),
      description: readString(neighbour['platform-name']),
      capabilities: CDP_CAPABILITIES.filter(([name]) => capabilityNames.includes(name)).map(
        ([, capability]) => capability,
      ),
    };
  });
}

export function parseLldpDetails(interfaces: unknown): Neighbour[] {
  return readRows(interfaces, 'lldp-intf-details').flatMap((localInterface) => {
    const localInterfaceName = requireInterfaceName(localInterface['if-name'], 'lldp-intf-details/if-name');
    return readRows(localInterface['lldp-neighbor-details'], 'lldp-neighbor-details').map((neighbour) => {
      const addresses = readRows(neighbour['mgmt-addrs'], 'mgmt-addrs').flatMap(
        (row) => readIpAddress(row['mgmt-addr']) ?? [],
      );
      return {
        protocol: 'lldp',
        localInterfaceName,
        deviceName:
          readString(neighbour['system-name']) ??
          readString(neighbour['chassis-id']) ??
          requireString(neighbour.identifier, 'lldp-neighbor-details/identifier'),
        remoteInterfaceName: readString(neighbour['port-id']),
        managementAddress: addresses[0] ?? null,
        description: readString(neighbour['system-desc'])?.split(/\r?\n/)[0] ?? null,
        capabilities: parseLldpCapabilities(neighbour['enabled-capabilities']),
      };
    });
  });
}

/** The summary list has no management address and cuts names at 20 characters. */
export function parseLldpEntries(entries: unknown): Neighbour[] {
  return readRows(entries, 'lldp-entry').map((entry) => ({
    protocol: 'lldp',
    localInterfaceName: requireInterfaceName(entry['local-interface'], 'lldp-entry/local-interface'),
    deviceName: requireString(entry['device-id'], 'lldp-entry/device-id'),
    remoteInterfaceName: readString(entry['connecting-interface']),
    managementAddress: null,
    description: null,
    capabilities: parseLldpCapabilities(entry.capabilities),
  }));
}

function parseLldpCapabilities(flags: unknown): NeighbourCapability[] {
  return LLDP_CAPABILITIES.filter(([name]) => getMember(flags, name)).map(([, capability]) => capability);
}
