import {
  formatSubnetMask,
  getAddressFamily,
  getNetworkPrefix,
  parseIpPrefix,
  splitIpPrefix,
} from '../../../../src/lib/model/ipAddress';
import type { SwitchDefinition } from '../../SwitchDefinition';
import type { JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { NodeDeclarations } from '../datastore/schema';
import type { DeviceModule } from '../DeviceModule';
import { DEFAULT_VRF } from '../state/interfaceConfig';
import { listVrfNames } from '../state/routingTable';
import { listStaticRoutes } from '../state/staticRoutes';

type RouteDefinition = SwitchDefinition['routes'][number];

const IPV4_ROUTE_NODES: NodeDeclarations = {
  'ip-route-interface-forwarding-list': {
    keys: ['prefix', 'mask'],
    children: { 'fwd-list': { keys: ['fwd'], children: { 'interface-next-hop': { keys: ['ip-address'] } } } },
  },
};
const IPV6_ROUTE_NODES: NodeDeclarations = {
  'ipv6-route-list': {
    keys: ['prefix'],
    children: {
      'ipv6-fwd-list': { keys: ['fwd'], children: { 'interface-next-hop': { keys: ['ipv6-address'] } } },
    },
  },
};

function createRouteList(routes: RouteDefinition[], family: 'ipv4' | 'ipv6'): JsonObject {
  const entries = routes.map(({ prefix, nextHops }) => {
    const forwardingList = nextHops.map((fwd) => ({ fwd }));
    if (family === 'ipv6') return { prefix, 'ipv6-fwd-list': forwardingList };
    const { address, length } = splitIpPrefix(prefix);
    return { prefix: address, mask: formatSubnetMask(length), 'fwd-list': forwardingList };
  });
  return { [family === 'ipv4' ? 'ip-route-interface-forwarding-list' : 'ipv6-route-list']: entries };
}

function createRouteConfig(definition: SwitchDefinition, family: 'ipv4' | 'ipv6'): JsonObject {
  const routes = definition.routes.filter(
    ({ protocol, prefix }) => protocol === 'static' && getAddressFamily(prefix) === family,
  );
  const globalRoutes = routes.filter(({ vrfName }) => vrfName === DEFAULT_VRF);
  const vrfRoutes = routes.filter(({ vrfName }) => vrfName !== DEFAULT_VRF);
  return {
    ...createRouteList(globalRoutes, family),
    vrf: vrfRoutes.map((route) => ({ name: route.vrfName, ...createRouteList([route], family) })),
  };
}

export const staticRouteModule: DeviceModule = {
  subtrees: {
    'ip/route': { children: { ...IPV4_ROUTE_NODES, vrf: { keys: ['name'], children: IPV4_ROUTE_NODES } } },
    'ipv6/route': { children: { ...IPV6_ROUTE_NODES, vrf: { keys: ['name'], children: IPV6_ROUTE_NODES } } },
  },

  createInitialConfig: (definition) => ({
    ip: { route: createRouteConfig(definition, 'ipv4') },
    ipv6: { route: createRouteConfig(definition, 'ipv6') },
  }),

  validateChange({ config }) {
    const vrfNames = listVrfNames(config);
    for (const { vrfName, prefix } of listStaticRoutes(config)) {
      if (!vrfNames.includes(vrfName))
        throw createRefusalError(`VRF ${vrfName} of route ${prefix} is not configured`);
      if (!parseIpPrefix(prefix) || getNetworkPrefix(prefix) !== prefix) {
        throw createRefusalError(`route ${prefix} has an inconsistent address and mask`);
      }
    }
  },
};
