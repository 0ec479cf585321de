import {
  getAddressFamily,
  getNetworkPrefix,
  isAddressInPrefix,
  splitIpPrefix,
} from '../../../../src/lib/model/ipAddress';
import type { AddressFamily } from '../../../../src/lib/model/layer3';
import { sortNaturally } from '../../../../src/lib/model/naturalSort';
import { isFeatureEnabled } from '../engine/configTree';
import type { NxosModule } from '../engine/NxosModule';
import { createTable, formatIsoDuration } from '../formatting';
import { readInterfaceStates, type InterfaceState } from '../interfaceStates';
import type { NxosState } from '../NxosState';
import { getKeywordFamily } from './interfaceAddresses';
import { readStaticRoutes } from './staticRoutes';
import { getVrfNode, selectVrfNames } from './vrfs';

interface RoutePath {
  prefix: string;
  nextHop: string;
  interfaceName: string;
  client: string;
  distance: number;
  metric?: number;
  type?: string;
}

const DYNAMIC_PROTOCOLS = {
  ospf: { client: 'ospf-1', type: 'intra', distance: 110, metric: 41 },
  bgp: { client: 'bgp-64500', type: 'external', distance: 20 },
};

function listConnectedPaths({ name: interfaceName, addresses }: InterfaceState): RoutePath[] {
  return addresses.flatMap((address) => {
    const nextHop = splitIpPrefix(address).address;
    const path = { nextHop, interfaceName, distance: 0 };
    return [
      { ...path, prefix: getNetworkPrefix(address), client: 'direct' },
      { ...path, prefix: `${nextHop}/${splitIpPrefix(nextHop).length}`, client: 'local' },
    ];
  });
}

/** A path is installed only while its next hop or interface is reachable. */
function listPaths(state: NxosState, vrfName: string): RoutePath[] {
  const ports = readInterfaceStates(state).filter(
    (port) => port.isUp && port.vrfName === vrfName && port.mode === 'routed',
  );

  function findEgressName(nextHop: string): string | undefined {
    return ports.find(({ addresses }) => addresses.some((address) => isAddressInPrefix(nextHop, address)))
      ?.name;
  }
  const staticPaths = readStaticRoutes(getVrfNode(state.config, vrfName))
    .filter(({ interfaceName, nextHop }) =>
      interfaceName
        ? interfaceName === 'Null0' || ports.some(({ name }) => name === interfaceName)
        : findEgressName(nextHop),
    )
    .map((route) => ({ ...route, client: 'static' }));

  const routes = state.definition.routes.filter(
    (route) => route.vrfName === vrfName && isFeatureEnabled(state.config, route.protocol),
  );
  const egressNames = new Map(
    Array.from(new Set(routes.flatMap(({ nextHops }) => nextHops)), (nextHop) => [
      nextHop,
      findEgressName(nextHop),
    ]),
  );
  const dynamicPaths = routes.flatMap(({ prefix, protocol, nextHops }) =>
    nextHops.flatMap((nextHop) => {
      const interfaceName = egressNames.get(nextHop);
      return protocol !== 'static' && interfaceName
        ? [{ prefix, nextHop, interfaceName, ...DYNAMIC_PROTOCOLS[protocol] }]
        : [];
    }),
  );
  return [...ports.flatMap(listConnectedPaths), ...staticPaths, ...dynamicPaths];
}

function createPrefixRow(state: NxosState, prefix: string, paths: RoutePath[]): object {
  const bestDistance = Math.min(...paths.map(({ distance }) => distance));
  const pathRows = paths.map(({ nextHop, interfaceName, client, type, distance, metric = 0 }) => ({
    ipnexthop: nextHop || undefined,
    ifname: interfaceName || undefined,
    uptime: formatIsoDuration(
      (state.getCurrentTime() - (state.linkHistory.get(interfaceName)?.changedAt ?? state.bootedAt)) / 1000,
    ),
    pref: distance,
    metric,
    clientname: client,
    type,
    ubest: String(distance === bestDistance),
  }));
  return {
    // NX-OS prints the IPv6 default route as 0::/0.
    ipprefix: prefix.replace(/^::/, '0::'),
    'ucast-nhops': paths.filter(({ distance }) => distance === bestDistance).length,
    'mcast-nhops': 0,
    attached: String(bestDistance === 0),
    ...createTable('path', pathRows),
  };
}

function createVrfRow(state: NxosState, vrfName: string, family: AddressFamily): object {
  const pathsByPrefix = new Map<string, RoutePath[]>();
  for (const path of listPaths(state, vrfName)) {
    if (getAddressFamily(path.prefix) === family)
      pathsByPrefix.set(path.prefix, [...(pathsByPrefix.get(path.prefix) ?? []), path]);
  }
  const rows = sortNaturally([...pathsByPrefix], ([prefix]) => prefix).map(([prefix, paths]) =>
    createPrefixRow(state, prefix, paths),
  );
  return {
    'vrf-name-out': vrfName,
    ...createTable('addrf', [{ addrf: family, ...createTable('prefix', rows) }]),
  };
}

export const routeTableModule: NxosModule = {
  showCommands: [
    {
      pattern: /^show (ip|ipv6) route(?: vrf (\S+))?$/,
      getJson: ({ state, values: [keyword, vrfArgument] }) =>
        createTable(
          'vrf',
          selectVrfNames(state.config, vrfArgument).map((vrfName) =>
            createVrfRow(state, vrfName, getKeywordFamily(keyword)),
          ),
        ),
    },
  ],
};
