import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import type { RestconfWrite } from '../../drivers/operation';
import { formatSubnetMask, getAddressFamily, splitIpPrefix } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges } from '../objectChanges';
import { type Leaves, nestLeaves } from '../shared/iosxe/leaves';
import { planNativeMerge, planNode } from '../shared/iosxe/planning';
import { ROUTE_MODELS } from './iosxeModel';
import { parseIosxeStaticRoutes, readRouteContainers } from './iosxeReading';
import { DEFAULT_DISTANCE, isSameDestination, type StaticRoute, type StaticRouteConfig } from './schema';

function getOptionLeaves({ prefix, distance, name, tag }: StaticRoute): Leaves {
  const { distanceLeaf } = ROUTE_MODELS[getAddressFamily(prefix)];
  return { [distanceLeaf]: distance === DEFAULT_DISTANCE ? null : distance, name, tag };
}

/** Merges from the root, because any of the route's ancestors may not exist yet. */
function planCreation(route: StaticRoute): RestconfWrite {
  const { vrfName, prefix, interfaceName, nextHop } = route;
  const family = getAddressFamily(prefix);
  const { container, routeList, forwardingList, addressKey } = ROUTE_MODELS[family];
  const { address, length } = splitIpPrefix(prefix);
  const prefixKeys = family === 'ipv4' ? { prefix: address, mask: formatSubnetMask(length) } : { prefix };
  const options = nestLeaves(getOptionLeaves(route));
  const entry =
    interfaceName && nextHop
      ? { fwd: interfaceName, 'interface-next-hop': [{ [addressKey]: nextHop, ...options }] }
      : { fwd: interfaceName ?? nextHop, ...options };
  const table = { [routeList]: [{ ...prefixKeys, [forwardingList]: [entry] }] };
  return planNativeMerge(
    `${NATIVE_PATH}/${container}`,
    vrfName === DEFAULT_VRF_NAME ? table : { vrf: [{ name: vrfName, ...table }] },
  );
}

function getRoutePath(forwardingPath: string, { interfaceName, nextHop }: StaticRoute): string {
  return interfaceName && nextHop
    ? `${forwardingPath}/interface-next-hop=${encodeKeys(nextHop)}`
    : forwardingPath;
}

/** The default distance is written as a value, because a DELETE becomes `no ip route` with the whole route. */
function planOptions(routePath: string, before: StaticRoute, after: StaticRoute): RestconfWrite[] {
  const { distanceLeaf } = ROUTE_MODELS[getAddressFamily(after.prefix)];
  const getLeaves = (route: StaticRoute): Leaves => ({
    ...getOptionLeaves(route),
    [distanceLeaf]: route.distance,
  });
  const currentLeaves = getLeaves(before);
  return Object.entries(getLeaves(after)).flatMap(([name, value]) =>
    planNode(`${routePath}/${name}`, currentLeaves[name], value),
  );
}

export const iosxeStaticRoutePlanner: IosxePlanner<StaticRouteConfig> = {
  readConfig: async (reader) => parseIosxeStaticRoutes(await readRouteContainers(reader)),

  /** Deletions come last, so that a prefix keeps a next hop while one is replaced. */
  planChange({ routes, context }, desiredConfig) {
    const writes: RestconfWrite[] = [];
    const deletions: RestconfWrite[] = [];
    for (const { key, before, after } of listObjectChanges(routes, desiredConfig.routes)) {
      const forwardingPath = context.forwardingPaths[key];
      if (!before || !forwardingPath) {
        if (after) writes.push(planCreation(after));
      } else if (after) {
        writes.push(...planOptions(getRoutePath(forwardingPath, before), before, after));
      } else {
        // The routes of one prefix through one interface share a forwarding entry.
        const sibling = Object.values(desiredConfig.routes).find(
          (route) =>
            route.interfaceName &&
            route.interfaceName === before.interfaceName &&
            isSameDestination(route, before),
        );
        if (!sibling) deletions.push({ method: 'DELETE', path: forwardingPath });
        else if (sibling.nextHop && before.nextHop)
          deletions.push({ method: 'DELETE', path: getRoutePath(forwardingPath, before) });
        else writes.unshift({ method: 'DELETE', path: forwardingPath });
      }
    }
    return [...writes, ...deletions];
  },
};
