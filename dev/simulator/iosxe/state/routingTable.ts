import {
  getAddressFamily,
  getNetworkPrefix,
  isAddressInPrefix,
  splitIpPrefix,
} from '../../../../src/lib/model/ipAddress';
import { getEntries, type JsonObject } from '../datastore/json';
import type { DeviceState } from './DeviceState';
import { DEFAULT_VRF } from './interfaceConfig';
import { listInterfaces } from './interfaceStates';
import { listStaticRoutes, type RoutePath } from './staticRoutes';

export interface InstalledRoute extends Pick<RoutePath, 'prefix' | 'protocol' | 'distance'> {
  paths: RoutePath[];
}

const PROTOCOL_DISTANCES = { ospf: 110, bgp: 20 };

/** Starts with the global VRF. */
export function listVrfNames(config: JsonObject): string[] {
  return [DEFAULT_VRF, ...getEntries(config, 'vrf/definition').map(({ name }) => String(name))];
}

function listDirectPaths(state: DeviceState, vrfName: string): RoutePath[] {
  return listInterfaces(state)
    .filter((port) => port.isUp && port.vrfName === vrfName)
    .flatMap(({ name: interfaceName, addresses }) =>
      addresses.flatMap((prefix): RoutePath[] => {
        const hostPrefix = `${splitIpPrefix(prefix).address}/${getAddressFamily(prefix) === 'ipv4' ? 32 : 128}`;
        const path: RoutePath = {
          vrfName,
          prefix: getNetworkPrefix(prefix),
          protocol: 'connected',
          distance: 0,
          interfaceName,
        };
        return prefix === hostPrefix ? [path] : [path, { ...path, prefix: hostPrefix, protocol: 'local' }];
      }),
    );
}

function listLearnedPaths({ definition }: DeviceState): RoutePath[] {
  return definition.routes.flatMap(({ vrfName, prefix, protocol, nextHops }) => {
    if (protocol === 'static') return [];
    const distance = PROTOCOL_DISTANCES[protocol];
    return nextHops.map((nextHopAddress) => ({ vrfName, prefix, protocol, distance, nextHopAddress }));
  });
}

/** Returns null for an unusable path. Next hops resolve through connected subnets only, never recursively. */
function resolvePath(state: DeviceState, path: RoutePath, directPaths: RoutePath[]): RoutePath | null {
  const { interfaceName, nextHopAddress = '', protocol } = path;
  if (interfaceName)
    return interfaceName === 'Null0' || state.interfaces.get(interfaceName)?.isUp ? path : null;
  const directPath = directPaths.find(({ prefix }) => isAddressInPrefix(nextHopAddress, prefix));
  if (!directPath) return null;
  return protocol === 'static' ? path : { ...path, interfaceName: directPath.interfaceName };
}

/** Each prefix keeps its usable paths of the lowest administrative distance. */
export function listInstalledRoutes(state: DeviceState, vrfName: string, family: string): InstalledRoute[] {
  const directPaths = listDirectPaths(state, vrfName);
  const routes = new Map<string, InstalledRoute>();
  for (const candidatePath of [
    ...directPaths,
    ...listStaticRoutes(state.config),
    ...listLearnedPaths(state),
  ]) {
    if (candidatePath.vrfName !== vrfName || getAddressFamily(candidatePath.prefix) !== family) continue;
    const path = resolvePath(state, candidatePath, directPaths);
    if (!path) continue;
    const { prefix, protocol, distance } = path;
    const route = routes.get(prefix);
    if (!route || distance < route.distance)
      routes.set(prefix, { prefix, protocol, distance, paths: [path] });
    else if (distance === route.distance) route.paths.push(path);
  }
  return [...routes.values()];
}
