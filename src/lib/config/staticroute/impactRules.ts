import { isAddressInPrefix, splitIpPrefix } from '../../model/ipAddress';
import type { Impact, LiveState } from '../impact';
import { createImpact } from '../shared/findings';
import { listVrfAddresses } from '../shared/liveState';
import { DISCARD_INTERFACE_NAME, isSameDestination, type StaticRoute } from './schema';

export function assessRemovedRoute(route: StaticRoute, remainingRoutes: StaticRoute[]): Impact[] {
  if (remainingRoutes.some((other) => isSameDestination(other, route))) return [];
  const { prefix, vrfName } = route;
  return [
    createImpact(
      splitIpPrefix(prefix).length === 0 ? 'danger' : 'warning',
      'routingAreas.staticRoute.impact.lastRoute',
      { prefix, vrfName },
    ),
  ];
}

export function assessDiscardRoute({ prefix, interfaceName }: StaticRoute): Impact[] {
  if (interfaceName !== DISCARD_INTERFACE_NAME) return [];
  return [createImpact('warning', 'routingAreas.staticRoute.impact.discard', { prefix })];
}

export function assessLoadSharing(route: StaticRoute, desiredRoutes: StaticRoute[]): Impact[] {
  const count = desiredRoutes.filter(
    (other) => isSameDestination(other, route) && other.distance === route.distance,
  ).length;
  if (count < 2) return [];
  return [
    createImpact('warning', 'routingAreas.staticRoute.impact.loadSharing', { count, prefix: route.prefix }),
  ];
}

export function assessNextHop(
  { vrfName, interfaceName, nextHop }: StaticRoute,
  { ipInterfaces }: LiveState,
): Impact[] {
  if (!nextHop || interfaceName || !ipInterfaces) return [];
  const isConnected = listVrfAddresses(ipInterfaces, vrfName).some((subnet) =>
    isAddressInPrefix(nextHop, subnet),
  );
  if (isConnected) return [];
  return [createImpact('warning', 'routingAreas.staticRoute.impact.remoteNextHop', { nextHop, vrfName })];
}
