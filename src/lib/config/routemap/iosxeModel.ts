import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { ClauseId } from './clauses';

export const ENTRY_LIST = 'Cisco-IOS-XE-route-map:route-map-without-order-seq';
const BGP_SET = 'set/Cisco-IOS-XE-bgp:bgp-route-map-set';

interface ClauseNode {
  encoding: 'number' | 'string' | 'numberList' | 'stringList';
  /** Below a route-map entry. */
  path: string;
  /** The node to write before release 17.`untilMinor`. */
  legacy?: { path: string; untilMinor: number };
  /** Nodes that hold other forms of the same command. */
  otherFormPaths?: string[];
}

export const CLAUSE_NODES: Record<ClauseId, ClauseNode> = {
  matchIpv4PrefixLists: {
    encoding: 'stringList',
    path: 'match/ip/address/prefix-list-ordered',
    legacy: { path: 'match/ip/address/prefix-list', untilMinor: 13 },
  },
  matchIpv6PrefixList: { encoding: 'string', path: 'match/ipv6/address/prefix-list' },
  matchAccessList: {
    encoding: 'stringList',
    path: 'match/ip/address/access-list-ordered',
    legacy: { path: 'match/ip/address/access-list', untilMinor: 14 },
  },
  matchTags: {
    encoding: 'numberList',
    path: 'match/tag/tag-val',
    legacy: { path: 'match/tag/tag_value', untilMinor: 11 },
  },
  setLocalPreference: {
    encoding: 'number',
    path: `${BGP_SET}/local-preference`,
    legacy: { path: 'set/local-preference', untilMinor: 15 },
  },
  setWeight: {
    encoding: 'number',
    path: `${BGP_SET}/weight`,
    legacy: { path: 'set/weight', untilMinor: 15 },
  },
  setMetric: {
    encoding: 'number',
    path: 'set/metric/values/value',
    otherFormPaths: ['set/metric/metric-change', 'set/metric/values/delay'],
  },
  setTag: { encoding: 'number', path: 'set/tag-val', legacy: { path: 'set/tag/tag-val', untilMinor: 11 } },
  setAsPathPrepend: {
    encoding: 'string',
    path: `${BGP_SET}/as-path/prepend/as-container/as-number`,
    legacy: { path: 'set/as-path/prepend/as-container/as-number', untilMinor: 15 },
    otherFormPaths: [`${BGP_SET}/as-path/prepend/last-as-cont`, 'set/as-path/prepend/last-as-cont'],
  },
  setCommunities: {
    encoding: 'stringList',
    path: `${BGP_SET}/bgp-community/community-well-known/community-list-v2`,
    legacy: { path: 'set/community/community-well-known/community-list', untilMinor: 15 },
    otherFormPaths: [`${BGP_SET}/bgp-community/none`, 'set/community/none'],
  },
  setNextHop: {
    encoding: 'stringList',
    path: 'set/ip/next-hop/address-ordered',
    legacy: { path: 'set/ip/next-hop/address', untilMinor: 15 },
    otherFormPaths: ['set/ip/next-hop/peer-address', 'set/ip/next-hop/self', 'set/ip/next-hop/unchanged'],
  },
};

/** A deprecated copy of the communities that a reply holds beside `community-list-v2`. */
export const DEPRECATED_COMMUNITIES_PATH = `${BGP_SET}/bgp-community/community-well-known/community-list`;

export function getClausePath(clauseId: ClauseId, release: IosxeRelease): string {
  const { path, legacy } = CLAUSE_NODES[clauseId];
  return legacy && !isReleaseAtLeast(release, 17, legacy.untilMinor) ? legacy.path : path;
}

/** `additive` is a leaf beside the list of communities. */
export function getAdditivePath(communitiesPath: string): string {
  return communitiesPath.replace(/[^/]+$/, 'additive');
}
