import type { IosxeConfigReader } from '../../drivers/iosxe/IosxeConfigReader';
import { requireString } from '../../drivers/iosxe/parsers/leafValues';
import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import {
  getMember,
  readNumber,
  readRows,
  readString,
  readStrings,
  type ReplyObject,
} from '../../drivers/replyValues';
import { expandInterfaceName } from '../../model/interfaceName';
import { parseIpAddress, parseIpPrefix } from '../../model/ipAddress';
import { type AddressFamily, DEFAULT_VRF_NAME } from '../../model/layer3';
import { formatUnmodelledLeaves } from '../shared/iosxe/leaves';
import { getRouteListPath, ROUTE_MODELS } from './iosxeModel';
import {
  DEFAULT_DISTANCE,
  getRouteKey,
  indexRoutes,
  type StaticRoute,
  type StaticRouteConfig,
} from './schema';

/** `fwd` is an address or an interface, and an interface may have addresses below it. */
function parseForwardingEntry(
  entry: ReplyObject,
  family: AddressFamily,
): Omit<StaticRoute, 'vrfName' | 'prefix'>[] {
  const { addressKey, distanceLeaf } = ROUTE_MODELS[family];
  const target = requireString(entry.fwd, 'fwd');
  const address = parseIpAddress(target);
  const addressEntries = readRows(entry['interface-next-hop'], 'interface-next-hop');
  return (addressEntries.length > 0 ? addressEntries : [entry]).map((node) => ({
    interfaceName: address ? null : expandInterfaceName(target, 'iosxe'),
    nextHop: address ?? parseIpAddress(readString(node[addressKey]) ?? ''),
    distance: readNumber(node[distanceLeaf]) ?? DEFAULT_DISTANCE,
    name: readString(node.name),
    tag: readNumber(node.tag) || null,
    unmodelledLines: formatUnmodelledLeaves(node, ['fwd', addressKey, distanceLeaf, 'name', 'tag']),
  }));
}

function parseRouteTable(table: unknown, family: AddressFamily) {
  const { routeList, forwardingList } = ROUTE_MODELS[family];
  const vrfName = readString(getMember(table, 'name')) ?? DEFAULT_VRF_NAME;
  return readRows(getMember(table, routeList), routeList).flatMap((row) => {
    const keys = readStrings([row.prefix, row.mask]);
    const prefix = requireString(parseIpPrefix(keys.join(' ')), `${routeList}/prefix`);
    const prefixPath = `${getRouteListPath(family, vrfName)}=${encodeKeys(...keys)}`;
    // A tracked route can be in both lists. The later entry wins.
    return [forwardingList, 'fwd-list-with-track'].flatMap((listName) =>
      readRows(row[listName], listName).flatMap((entry) =>
        parseForwardingEntry(entry, family).map((settings) => ({
          route: { vrfName, prefix, ...settings },
          path: `${prefixPath}/${listName}=${encodeKeys(String(entry.fwd))}`,
        })),
      ),
    );
  });
}

export type RouteContainers = Record<AddressFamily, unknown>;

export async function readRouteContainers(reader: IosxeConfigReader): Promise<RouteContainers> {
  const readContainer = (family: AddressFamily) =>
    reader.readNode(`${NATIVE_PATH}/${ROUTE_MODELS[family].container}`);
  const [ipv4, ipv6] = await Promise.all([readContainer('ipv4'), readContainer('ipv6')]);
  return { ipv4, ipv6 };
}

export function parseIosxeStaticRoutes(containers: RouteContainers): StaticRouteConfig {
  const entries = (['ipv4', 'ipv6'] as const).flatMap((family) => {
    const tables = [containers[family], ...readRows(getMember(containers[family], 'vrf'), 'route/vrf')];
    return tables.flatMap((table) => parseRouteTable(table, family));
  });
  return {
    routes: indexRoutes(entries.map(({ route }) => route)),
    context: {
      forwardingPaths: Object.fromEntries(entries.map(({ route, path }) => [getRouteKey(route), path])),
    },
  };
}
