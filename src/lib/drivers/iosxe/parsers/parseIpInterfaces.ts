import type { IpInterface } from '../../../model/interfaces';
import { isAddressInPrefix, parseIpPrefix, splitIpPrefix } from '../../../model/ipAddress';
import { getMember, readRows, readString, readStrings } from '../../replyValues';
import { isInternalVrf, readIpAddress, readVrfName, requireInterfaceName } from './leafValues';
import type { InterfaceConfig } from './parseInterfaceConfigs';

/** Secondary IPv4 addresses and IPv6 prefix lengths exist only in `interfaceConfigs`. */
export function parseIpInterfaces(interfaces: unknown, interfaceConfigs: InterfaceConfig[]): IpInterface[] {
  const configs = new Map(interfaceConfigs.map(({ interfaceName, config }) => [interfaceName, config]));

  return readRows(interfaces, 'interface')
    .map((row): IpInterface => {
      const interfaceName = requireInterfaceName(row.name, 'interface/name');
      const config = configs.get(interfaceName);
      const secondaryRows = readRows(getMember(config, 'ip', 'address', 'secondary'), 'address/secondary');
      return {
        interfaceName,
        vrfName: readVrfName(row.vrf),
        isUp: row['oper-status'] === undefined ? null : row['oper-status'] === 'if-oper-state-ready',
        ipv4Addresses: [
          formatIpv4Address(row.ipv4, row['ipv4-subnet-mask']),
          ...secondaryRows.map(({ address, mask }) => formatIpv4Address(address, mask)),
        ].filter((address) => address !== null),
        ipv6Addresses: parseIpv6Addresses(row['ipv6-addrs'], config),
      };
    })
    .filter(({ vrfName }) => !isInternalVrf(vrfName))
    .filter(({ ipv4Addresses, ipv6Addresses }) => ipv4Addresses.length + ipv6Addresses.length > 0);
}

function formatIpv4Address(addressLeaf: unknown, maskLeaf: unknown): string | null {
  const address = readIpAddress(addressLeaf);
  return address && (parseIpPrefix(`${address} ${readIpAddress(maskLeaf) ?? ''}`) ?? address);
}

function parseIpv6Addresses(addresses: unknown, config: unknown): string[] {
  const configuredPrefixes = readRows(
    getMember(config, 'ipv6', 'address', 'prefix-list'),
    'prefix-list',
  ).flatMap(({ prefix }) => parseIpPrefix(readString(prefix) ?? '') ?? []);
  return readStrings(addresses)
    .flatMap((text) => readIpAddress(text) ?? [])
    .map((address) => {
      // An EUI-64 address is configured as its prefix, so the match is by containment.
      const prefix = configuredPrefixes.find((candidate) => isAddressInPrefix(address, candidate));
      return prefix ? `${address}/${splitIpPrefix(prefix).length}` : address;
    });
}
