import type { JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { DEFAULT_VRF } from '../state/interfaceConfig';
import { listInstalledRoutes, listVrfNames, type InstalledRoute } from '../state/routingTable';
import { formatDateTime } from './leafValues';

const INTERNAL_VRF = '__Platform_iVRF:_ID00_';
const FAMILIES = [
  { family: 'ipv4', label: 'IPv4', unspecifiedAddress: '0.0.0.0', hostLength: 32 },
  { family: 'ipv6', label: 'IPv6', unspecifiedAddress: '::', hostLength: 128 },
];
const SOURCE_PROTOCOLS = {
  connected: 'ietf-routing:direct',
  local: 'ietf-routing:direct',
  static: 'ietf-routing:static',
  ospf: 'ietf-ospf:ospfv2',
  bgp: 'cisco-routing-ext:bgp',
};

function createRibRoute(state: DeviceState, route: InstalledRoute, unspecifiedAddress: string): JsonObject {
  const nextHops = route.paths.map(({ protocol, interfaceName = '', nextHopAddress = unspecifiedAddress }) =>
    protocol === 'local'
      ? { 'special-next-hop': 'receive' }
      : { 'outgoing-interface': interfaceName, 'next-hop-address': nextHopAddress },
  );
  return {
    'destination-prefix': route.prefix,
    'route-preference': route.distance,
    metric: route.protocol === 'ospf' ? 20 : 0,
    'next-hop': {
      ...nextHops[0],
      ...includeSince(state.definition, '17.14', {
        'cisco-xe-ietf-routing-ext:next-hop-list': nextHops.map((nextHop, index) => ({
          index: index + 1,
          ...nextHop,
        })),
      }),
    },
    'source-protocol': SOURCE_PROTOCOLS[route.protocol],
    active: [null],
    'last-updated': formatDateTime(route.protocol === 'local' ? 0 : state.bootTime),
  };
}

function createRoutingState(state: DeviceState): JsonObject {
  return {
    'routing-instance': [...listVrfNames(state.config), INTERNAL_VRF].map((name) => ({
      name,
      type: `ietf-routing:${name === DEFAULT_VRF ? 'default' : 'vrf'}-routing-instance`,
      'router-id': '0.0.0.0',
      ribs: {
        rib: FAMILIES.map(({ family, unspecifiedAddress }) => ({
          name: `${family}-default`,
          'address-family': `ietf-routing:${family}`,
          'default-rib': false,
          routes: {
            route: listInstalledRoutes(state, name, family).map((route) =>
              createRibRoute(state, route, unspecifiedAddress),
            ),
          },
        })),
      },
    })),
  };
}

function createFibData(state: DeviceState): JsonObject {
  return {
    'fib-ni-entry': listVrfNames(state.config).flatMap((vrfName) =>
      FAMILIES.map(({ family, label, unspecifiedAddress, hostLength }) => {
        const routes = listInstalledRoutes(state, vrfName, family);
        return {
          'instance-name': `${label}:${vrfName === DEFAULT_VRF ? 'Default' : vrfName}`,
          af: `fib-addr-fam-${family}`,
          'num-pfx': routes.length,
          'fib-entries': routes.map(({ prefix, paths }) => ({
            'ip-addr': prefix,
            'fib-nexthop-entries': paths.map(
              ({ nextHopAddress = unspecifiedAddress, interfaceName = '' }) => ({
                'nh-addr': `${nextHopAddress}/${hostLength}`,
                ifname: interfaceName,
              }),
            ),
          })),
        };
      }),
    ),
  };
}

export const routingStateModule: DeviceModule = {
  operationalData: {
    'ietf-routing:routing-state': createRoutingState,
    'Cisco-IOS-XE-fib-oper:fib-oper-data': createFibData,
  },
};
