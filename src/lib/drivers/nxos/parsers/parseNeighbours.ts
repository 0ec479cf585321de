import { parseIpAddress } from '../../../model/ipAddress';
import type { Neighbour, NeighbourCapability } from '../../../model/layer2';
import { readString, readStrings } from '../../replyValues';
import { parseRows, readBodyTable, readInterfaceName, readLabel } from '../nxosValues';

/** LLDP's letters and CDP's words. */
const CAPABILITIES = new Map<string, NeighbourCapability>([
  ['B', 'switch'],
  ['R', 'router'],
  ['T', 'phone'],
  ['W', 'accessPoint'],
  ['S', 'host'],
  ['switch', 'switch'],
  ['router', 'router'],
  ['phone', 'phone'],
  ['voip-phone', 'phone'],
  ['host', 'host'],
]);

function parseCapabilities(codes: string[]): NeighbourCapability[] {
  return codes.flatMap((code) => CAPABILITIES.get(code) ?? []);
}

/** LLDP's management address can also be a MAC address or `not advertised`. */
function findIpAddress(candidates: unknown[]): string | null {
  return (
    candidates
      .flatMap(readStrings)
      .map(parseIpAddress)
      .find((address) => address && address !== '0.0.0.0') ?? null
  );
}

export function parseLldpNeighbours(body: unknown): Neighbour[] {
  return parseRows<Neighbour>(readBodyTable(body, 'nbor_detail'), (row) => {
    const localInterfaceName = readInterfaceName(row.l_port_id);
    const deviceName = readLabel(row.sys_name) ?? readLabel(row.chassis_id);
    if (!localInterfaceName || !deviceName) return null;
    return {
      protocol: 'lldp',
      localInterfaceName,
      deviceName,
      remoteInterfaceName: readLabel(row.port_id),
      managementAddress: findIpAddress([row.mgmt_addr, row.mgmt_addr_ipv6]),
      description: readString(readLabel(row.sys_desc)?.split('\n')[0]),
      capabilities: parseCapabilities([...(readLabel(row.enabled_capability) ?? '')]),
    };
  });
}

export function parseCdpNeighbours(body: unknown): Neighbour[] {
  return parseRows<Neighbour>(readBodyTable(body, 'cdp_neighbor_detail_info'), (row) => {
    const localInterfaceName = readInterfaceName(row.intf_id);
    const deviceName = readLabel(row.sysname) ?? readLabel(row.device_id)?.replace(/\(\w+\)$/, '');
    if (!localInterfaceName || !deviceName) return null;
    return {
      protocol: 'cdp',
      localInterfaceName,
      deviceName,
      remoteInterfaceName: readLabel(row.port_id),
      managementAddress: findIpAddress([row.v4mgmtaddr, row.v4addr, row.v6mgmtaddr, row.v6addr]),
      description: readLabel(row.platform_id),
      capabilities: parseCapabilities(readStrings(row.capability).map((word) => word.toLowerCase())),
    };
  });
}
