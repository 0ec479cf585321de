import { removeObject } from '../../src/lib/config/objectChanges';
import { prefixListArea } from '../../src/lib/config/prefixlist/area';
import {
  type PrefixListConfig,
  type PrefixListEntryValues,
  removePrefixListEntry,
  setPrefixListEntry,
} from '../../src/lib/config/prefixlist/schema';
import { routeMapArea } from '../../src/lib/config/routemap/area';
import {
  removeRouteMapEntry,
  type RouteMapConfig,
  type RouteMapEntryValues,
  setRouteMapEntry,
} from '../../src/lib/config/routemap/schema';
import { staticRouteArea } from '../../src/lib/config/staticroute/area';
import {
  getRouteKey,
  setStaticRoute,
  type StaticRoute,
  type StaticRouteConfig,
} from '../../src/lib/config/staticroute/schema';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';
import type { AreaScenario, ScenarioStep } from './runAreaScenario';

export function createStaticRoute(fields: Partial<StaticRoute> = {}): StaticRoute {
  return {
    vrfName: 'default',
    prefix: '10.20.0.0/16',
    interfaceName: null,
    nextHop: '198.51.100.9',
    distance: 1,
    name: null,
    tag: null,
    unmodelledLines: [],
    ...fields,
  };
}

function createRouteScenario(
  name: string,
  fields: Partial<StaticRoute>,
  movedFields: Partial<StaticRoute>,
): AreaScenario<StaticRouteConfig> {
  const route = createStaticRoute(fields);
  const movedRoute = { ...route, ...movedFields };
  return {
    name,
    area: staticRouteArea,
    steps: [
      { name: 'create', editConfig: (config) => setStaticRoute(config, route), isDestructive: false },
      {
        name: 'set the options',
        editConfig: (config) => setStaticRoute(config, { ...route, distance: 200, name: 'BACKUP', tag: 7 }),
        isDestructive: false,
      },
      {
        name: 'clear the options',
        editConfig: (config) => setStaticRoute(config, route),
        isDestructive: true,
      },
      {
        name: 'replace the next hop',
        editConfig: (config) => setStaticRoute(config, movedRoute, getRouteKey(route)),
        isDestructive: true,
      },
      {
        name: 'delete',
        editConfig: (config) => removeObject(config, 'routes', getRouteKey(movedRoute)),
        isDestructive: true,
      },
    ],
  };
}

export const staticRouteScenarios: AreaScenario<StaticRouteConfig>[] = [
  createRouteScenario('an IPv4 route', {}, { interfaceName: 'Null0', nextHop: null }),
  createRouteScenario(
    'a route through an interface',
    { interfaceName: 'Vlan99', nextHop: null },
    { nextHop: '198.51.100.9' },
  ),
  createRouteScenario(
    'an IPv6 route',
    { prefix: '2001:db8:50::/48', interfaceName: 'Vlan99', nextHop: 'fe80::1' },
    { nextHop: 'fe80::2' },
  ),
  {
    ...createRouteScenario('a route in a VRF', { vrfName: 'LAB' }, { nextHop: '203.0.113.9' }),
    platforms: ['nxos'],
  },
  {
    ...createRouteScenario('a route in a VRF', { vrfName: 'Mgmt-vrf' }, { nextHop: '203.0.113.9' }),
    platforms: ['iosxe'],
  },
];

function createPrefixListScenario(
  family: string,
  prefix: string,
  otherPrefix: string,
): AreaScenario<PrefixListConfig> {
  const key = `${family} BRANCHES`;
  const keyword = family === 'ipv4' ? 'ip' : 'ipv6';
  const setEntry = (fields: Partial<PrefixListEntryValues>) => (config: PrefixListConfig) =>
    setPrefixListEntry(config, {
      name: 'BRANCHES',
      sequence: 10,
      action: 'permit',
      prefix,
      minLength: null,
      maxLength: null,
      ...fields,
    });
  return {
    name: `an ${family} prefix-list`,
    area: prefixListArea,
    steps: [
      { name: 'create', editConfig: setEntry({ minLength: 20, maxLength: 32 }), isDestructive: false },
      {
        name: 'edit the only entry',
        editConfig: setEntry({ minLength: 24, maxLength: 24 }),
        isDestructive: true,
        unmodelledSetting: {
          nxos: {
            operations: [`${keyword} prefix-list BRANCHES description Branch offices`],
            expectedText: 'Branch offices',
          },
          iosxe: {
            operations: [
              {
                method: 'PUT',
                path: `${NATIVE_PATH}/${keyword}/prefix-lists/prefix-list-description=BRANCHES`,
                body: {
                  'Cisco-IOS-XE-native:prefix-list-description': [
                    { name: 'BRANCHES', description: 'Branch offices' },
                  ],
                },
              },
            ],
            expectedText: 'Branch offices',
          },
        },
      },
      {
        name: 'add an entry',
        editConfig: setEntry({ sequence: 5, action: 'deny', prefix: otherPrefix }),
        isDestructive: false,
      },
      {
        name: 'remove an entry',
        editConfig: (config) =>
          config.prefixLists[key] ? removePrefixListEntry(config, config.prefixLists[key], 10) : config,
        isDestructive: true,
      },
      {
        name: 'delete',
        editConfig: (config) => removeObject(config, 'prefixLists', key),
        isDestructive: true,
      },
    ],
  };
}

export const prefixListScenarios = [
  createPrefixListScenario('ipv4', '10.0.0.0/8', '10.9.0.0/16'),
  createPrefixListScenario('ipv6', 'fd00::/8', 'fd00:9::/32'),
];

function setRouteMapFields(fields: Partial<RouteMapEntryValues>): ScenarioStep<RouteMapConfig>['editConfig'] {
  return (config) =>
    setRouteMapEntry(config, {
      name: 'FROM-WAN',
      sequence: 10,
      action: 'permit',
      description: null,
      clauses: {},
      ...fields,
    });
}

export const routeMapScenario: AreaScenario<RouteMapConfig> = {
  name: 'a route-map',
  area: routeMapArea,
  steps: [
    {
      name: 'create',
      editConfig: setRouteMapFields({
        description: 'Branch routes',
        clauses: {
          matchIpv4PrefixLists: 'EAST WEST',
          matchTags: '7 20',
          setMetric: '50',
          setTag: '9',
          setNextHop: '192.0.2.9',
        },
      }),
      isDestructive: false,
    },
    {
      name: 'edit every clause',
      editConfig: setRouteMapFields({
        description: 'Eastern routes',
        clauses: {
          matchIpv4PrefixLists: 'CENTRAL EAST',
          matchTags: '20',
          setMetric: '60',
          setNextHop: '192.0.2.10',
        },
      }),
      isDestructive: true,
      unmodelledSetting: {
        nxos: {
          operations: ['route-map FROM-WAN permit 10', 'set origin igp'],
          expectedText: 'set origin igp',
        },
        iosxe: {
          operations: [
            {
              method: 'PUT',
              path: `${NATIVE_PATH}/route-map=FROM-WAN/Cisco-IOS-XE-route-map:route-map-without-order-seq=10/set/metric-type`,
              body: { 'Cisco-IOS-XE-route-map:metric-type': 'type-1' },
            },
          ],
          expectedText: 'type-1',
        },
      },
    },
    {
      name: 'deny by access list',
      editConfig: setRouteMapFields({ action: 'deny', clauses: { matchAccessList: 'GUESTS' } }),
      isDestructive: true,
    },
    {
      name: 'add an entry',
      editConfig: setRouteMapFields({ sequence: 20, clauses: { matchIpv6PrefixList: 'EAST' } }),
      isDestructive: false,
    },
    {
      name: 'replace the IPv6 prefix-list',
      editConfig: setRouteMapFields({ sequence: 20, clauses: { matchIpv6PrefixList: 'WEST' } }),
      isDestructive: true,
    },
    {
      name: 'remove an entry',
      editConfig: (config) =>
        config.routeMaps['FROM-WAN'] ? removeRouteMapEntry(config, config.routeMaps['FROM-WAN'], 10) : config,
      isDestructive: true,
    },
    {
      name: 'delete',
      editConfig: (config) => removeObject(config, 'routeMaps', 'FROM-WAN'),
      isDestructive: true,
    },
  ],
};

export const bgpRouteMapScenario: AreaScenario<RouteMapConfig> = {
  name: 'the BGP attributes of a route-map',
  area: routeMapArea,
  steps: [
    {
      name: 'create',
      editConfig: setRouteMapFields({
        clauses: {
          setLocalPreference: '200',
          setWeight: '10',
          setAsPathPrepend: '64512 64512',
          setCommunities: '64512:7 no-export additive',
        },
      }),
      isDestructive: false,
    },
    {
      name: 'edit',
      editConfig: setRouteMapFields({
        clauses: { setLocalPreference: '0', setAsPathPrepend: '64512', setCommunities: '64512:8' },
      }),
      isDestructive: true,
    },
    { name: 'clear', editConfig: setRouteMapFields({}), isDestructive: true },
  ],
};
