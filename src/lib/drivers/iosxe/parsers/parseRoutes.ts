import type { NextHop, Route } from '../../../model/layer3';
import {
  createShapeError,
  isReplyObject,
  memoizeReader,
  readNumber,
  readRows,
  readString,
  type ReplyObject,
} from '../../replyValues';
import { removeModulePrefix } from '../paths';
import { readIpAddress, requireString } from './leafValues';

export function parseRoutes(routes: unknown): Route[] {
  const readProtocol = memoizeReader(parseProtocol);

  return readRows(routes, 'route').map((route) => {
    const prefix = route['destination-prefix'];
    if (typeof prefix !== 'string') throw createShapeError('route/destination-prefix', 'a string');

    const protocol = readProtocol(route['source-protocol']);
    const nextHop = isReplyObject(route['next-hop']) ? route['next-hop'] : {};
    return {
      prefix,
      protocol: protocol === 'connected' && nextHop['special-next-hop'] === 'receive' ? 'local' : protocol,
      distance: readNumber(route['route-preference']),
      metric: readNumber(route.metric),
      nextHops: parseNextHops(nextHop),
    };
  });
}

/** Next hops by prefix from the forwarding table. Before 17.14 the routing table shows only the first. */
export function parseFibEntries(entries: unknown): Pick<Route, 'prefix' | 'nextHops'>[] {
  return readRows(entries, 'fib-entries').map((entry) => ({
    prefix: requireString(entry['ip-addr'], 'fib-entries/ip-addr'),
    nextHops: readRows(entry['fib-nexthop-entries'], 'fib-nexthop-entries').map((nextHop) => ({
      ipAddress: readIpAddress(readString(nextHop['nh-addr'])?.split('/')[0]),
      interfaceName: readString(nextHop.ifname),
    })),
  }));
}

function parseProtocol(identity: unknown): string | null {
  const name = removeModulePrefix(readString(identity) ?? '').toLowerCase();
  if (name === 'direct') return 'connected';
  return name.startsWith('ospf') ? 'ospf' : name || null;
}

function parseNextHops(container: ReplyObject): NextHop[] {
  const nextHops: NextHop[] = [];
  const nextHopList = container['cisco-xe-ietf-routing-ext:next-hop-list'];
  for (const row of nextHopList ? readRows(nextHopList, 'next-hop-list') : [container]) {
    const address = readString(row['next-hop-address']);
    const ipAddress = address === '0.0.0.0' || address === '::' ? null : address;
    const interfaceName =
      row['special-next-hop'] === 'blackhole' ? 'Null0' : readString(row['outgoing-interface']);
    if (ipAddress || interfaceName) nextHops.push({ ipAddress, interfaceName });
  }
  return nextHops;
}
