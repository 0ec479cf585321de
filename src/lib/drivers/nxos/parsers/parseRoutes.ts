import type { NextHop, Route } from '../../../model/layer3';
import { memoizeReader, readNumber, readString, type ReplyObject } from '../../replyValues';
import {
  parseRows,
  readBodyTable,
  readInterfaceName,
  readKeyword,
  readTable,
  readTableRows,
} from '../nxosValues';

/** `ospf-UNDERLAY` is the protocol and its process tag. */
function readProtocolName(value: unknown): string | null {
  const [protocol] = readKeyword(value).split('-');
  return protocol === 'direct' ? 'connected' : protocol || null;
}

/** An IPv6 next hop can carry `/128` or a `%vrf` suffix. */
function readNextHopAddress(value: unknown): string | null {
  return (
    readString(value)
      ?.replace(/[/%].*/, '')
      .replace(/^0::/, '::') ?? null
  );
}

function isBestPath({ ubest }: ReplyObject): boolean {
  return ubest === 'true' || ubest === 'TRUE' || ubest === true;
}

/** Omits backup paths, which forward nothing, and the `direct` duplicate of a loopback's `local` path. */
function selectForwardingPaths(paths: ReplyObject[]): ReplyObject[] {
  const bestPath = paths.length > 1 && paths.find(isBestPath);
  return bestPath
    ? paths.filter((path) => isBestPath(path) && path.clientname === bestPath.clientname)
    : paths;
}

export function parseRoutes(body: unknown): Route[] {
  const readProtocol = memoizeReader(readProtocolName);
  const readAddress = memoizeReader(readNextHopAddress);
  const readName = memoizeReader(readInterfaceName);
  const readCost = memoizeReader(readNumber);

  function parseNextHop(path: ReplyObject): NextHop {
    return {
      ipAddress: readAddress(path.ipnexthop ?? path.ipv6nexthop),
      interfaceName: readName(path.ifname),
    };
  }

  function parseRoute(row: ReplyObject): Route | null {
    const prefix = readString(row.ipprefix ?? row.ipv6prefix);
    if (!prefix) return null;
    const paths = selectForwardingPaths(readTableRows(row.TABLE_path, 'ROW_path'));
    const firstPath = paths[0];
    return {
      prefix: prefix.startsWith('0::') ? prefix.slice(1) : prefix,
      protocol: readProtocol(firstPath?.clientname),
      distance: readCost(firstPath?.pref),
      metric: readCost(firstPath?.metric),
      // A prefix without a path has one empty ROW_path.
      nextHops:
        (firstPath?.clientname ?? firstPath?.ipnexthop ?? firstPath?.ifname) ? paths.map(parseNextHop) : [],
    };
  }

  return readBodyTable(body, 'vrf')
    .flatMap((vrf) => readTable(vrf, 'addrf'))
    .flatMap((family) => parseRows(readTable(family, 'prefix'), parseRoute));
}
