import { expandInterfaceName } from '../../../../src/lib/model/interfaceName';
import { parseIpAddress, parseIpPrefix } from '../../../../src/lib/model/ipAddress';
import { getEntries, getNumber, getObject, getText, type JsonObject } from '../datastore/json';
import { DEFAULT_VRF } from './interfaceConfig';

/** One next hop of one prefix. */
export interface RoutePath {
  vrfName: string;
  prefix: string;
  protocol: 'connected' | 'local' | 'static' | 'ospf' | 'bgp';
  distance: number;
  nextHopAddress?: string;
  interfaceName?: string;
}

type NextHop = Pick<RoutePath, 'distance' | 'nextHopAddress' | 'interfaceName'>;

/** The IPv4 model calls the administrative distance `metric`. */
function readDistance(entry: JsonObject): number {
  return getNumber(entry, 'metric') ?? getNumber(entry, 'distance') ?? 1;
}

/** `fwd` is an address or an interface, and an interface may have addresses below it. */
function readNextHops(entry: JsonObject): NextHop[] {
  const nextHopAddress = parseIpAddress(String(entry.fwd));
  if (nextHopAddress) return [{ nextHopAddress, distance: readDistance(entry) }];

  const interfaceName = expandInterfaceName(String(entry.fwd), 'iosxe');
  const addressEntries = getEntries(entry, 'interface-next-hop');
  return (addressEntries.length > 0 ? addressEntries : [entry]).map((addressEntry) => ({
    interfaceName,
    nextHopAddress: getText(addressEntry, 'ip-address') ?? getText(addressEntry, 'ipv6-address'),
    distance: readDistance(addressEntry),
  }));
}

function readRouteTable(table: JsonObject): RoutePath[] {
  const vrfName = getText(table, 'name') ?? DEFAULT_VRF;
  const routes = [
    ...getEntries(table, 'ip-route-interface-forwarding-list'),
    ...getEntries(table, 'ipv6-route-list'),
  ];
  return routes.flatMap((route) => {
    const prefixText = `${route.prefix} ${route.mask ?? ''}`;
    const prefix = parseIpPrefix(prefixText) ?? prefixText;
    return [...getEntries(route, 'fwd-list'), ...getEntries(route, 'ipv6-fwd-list')]
      .flatMap(readNextHops)
      .map((nextHop): RoutePath => ({ vrfName, prefix, protocol: 'static', ...nextHop }));
  });
}

/** Lists the configured paths, whether or not their next hops are reachable. */
export function listStaticRoutes(config: JsonObject): RoutePath[] {
  return ['ip/route', 'ipv6/route']
    .flatMap((path) => [getObject(config, path) ?? {}, ...getEntries(config, `${path}/vrf`)])
    .flatMap(readRouteTable);
}
