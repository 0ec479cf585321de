import { getNetworkPrefix, splitIpPrefix } from '../model/ipAddress';
import type { Route } from '../model/layer3';
import { createPrefixKey } from './createPrefixKey';

/** Returns a lookup of the routes that contain a valid address, longest prefix first. It indexes on first use. */
export function createRouteLookup(routes: readonly Route[]) {
  let cachedKeys: string[] | undefined;

  return function findCoveringRoutes(address: string): Route[] {
    const routeKeys = (cachedKeys ??= routes.map(({ prefix }) => createPrefixKey(prefix)));
    const coveringKeys = new Set<string | undefined>();
    for (let length = splitIpPrefix(address).length; length >= 0; length--)
      coveringKeys.add(createPrefixKey(getNetworkPrefix(`${address}/${length}`)));
    return routes
      .filter((_route, index) => coveringKeys.has(routeKeys[index]))
      .sort((left, right) => splitIpPrefix(right.prefix).length - splitIpPrefix(left.prefix).length);
  };
}
