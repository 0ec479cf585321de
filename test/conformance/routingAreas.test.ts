import { readFileSync } from 'node:fs';
import path from 'node:path';
import { bfdArea } from '../../src/lib/config/bfd/area';
import { readNxosBfdConfig } from '../../src/lib/config/bfd/nxosReading';
import { readBfdSessions } from '../../src/lib/config/bfd/status';
import { fhrpArea } from '../../src/lib/config/fhrp/area';
import { parseNxosFhrpConfig } from '../../src/lib/config/fhrp/nxosReading';
import { setFhrpGroup } from '../../src/lib/config/fhrp/schema';
import { readFhrpStatus } from '../../src/lib/config/fhrp/status';
import { ipSlaArea } from '../../src/lib/config/ipsla/area';
import { readSlaResults } from '../../src/lib/config/ipsla/status';
import { setObject } from '../../src/lib/config/objectChanges';
import { prefixListArea } from '../../src/lib/config/prefixlist/area';
import { parseNxosPrefixLists } from '../../src/lib/config/prefixlist/nxos';
import { setPrefixListEntry } from '../../src/lib/config/prefixlist/schema';
import { routeMapArea } from '../../src/lib/config/routemap/area';
import { parseNxosRouteMaps } from '../../src/lib/config/routemap/nxos';
import { setRouteMapEntry } from '../../src/lib/config/routemap/schema';
import { createNodeBody } from '../../src/lib/config/shared/iosxe/planning';
import { staticRouteArea } from '../../src/lib/config/staticroute/area';
import { parseNxosStaticRoutes } from '../../src/lib/config/staticroute/nxos';
import { setStaticRoute } from '../../src/lib/config/staticroute/schema';
import { parseConfigTree } from '../../src/lib/drivers/nxos/configTree';
import { applyConfigChange } from '../applyConfigChange';
import {
  bfdScenarios,
  createSlaOperation,
  fhrpScenarios,
  ipSlaScenarios,
} from '../areas/redundancyScenarios';
import {
  bgpRouteMapScenario,
  createStaticRoute,
  prefixListScenarios,
  routeMapScenario,
  staticRouteScenarios,
} from '../areas/routingScenarios';
import { runAreaScenario } from '../areas/runAreaScenario';
import { createTestConnection } from '../createTestEnvironment';
import { parseWithAnsible } from './ansibleParse';
import { PLAYBOOK_TIMEOUT_MS } from './ansiblePlaybook';
import { describeAreaYang } from './describeAreaYang';
import { iosxeCaptureParsers } from './iosxeCaptureParsers';
import { parseCapture, readCapture } from './nxosCaptures';
import { validateYang } from './validateYang';

const YANG_TIMEOUT_MS = 120_000;
const timers = { transmitMs: 300, receiveMs: 400, multiplier: 5 };
const gateway = { interfaceName: 'Vlan99', groupId: 7, virtualAddress: '198.51.100.7' };

function parseIosxeCapture(moduleName, fileName) {
  const filePath = path.join(process.env.CONFORMANCE_DATA_DIRECTORY, 'iosxe/captures', moduleName, fileName);
  return iosxeCaptureParsers[moduleName](readFileSync(filePath, 'utf8'));
}

describeAreaYang([
  ...staticRouteScenarios,
  ...prefixListScenarios,
  routeMapScenario,
  ...fhrpScenarios,
  ...bfdScenarios,
  ...ipSlaScenarios,
]);

// The simulator and the complete datastore follow the Catalyst 9000, which has only version 3.
it.each(['17.12.1', '17.15.1', '17.18.1'])(
  'sends valid VRRP version 2 requests on IOS-XE %s',
  (release) => {
    const group = { protocol: 'vrrp', interfaceName: 'Vlan10', groupId: 10, virtualAddress: '192.0.2.1' };
    const emptyConfig = parseNxosFhrpConfig([]);
    const createdConfig = setFhrpGroup(emptyConfig, { ...group, priority: 110, isShutdown: true });
    const editedConfig = setFhrpGroup(createdConfig, {
      ...group,
      isPreemptEnabled: false,
      helloIntervalMs: 2000,
      isShutdown: false,
    });
    const documents = [
      ...fhrpArea.iosxe.planChange(emptyConfig, createdConfig),
      ...fhrpArea.iosxe.planChange(createdConfig, editedConfig),
      ...fhrpArea.iosxe.planChange(editedConfig, emptyConfig),
    ];
    expect(validateYang({ mode: 'config', release, documents })).toEqual([]);
  },
  YANG_TIMEOUT_MS,
);

// From 17.15 these clauses belong to Cisco-IOS-XE-bgp, which is not among the validator's modules.
it(
  'sends valid BGP clauses on IOS-XE 17.12',
  async () => {
    const results = await runAreaScenario(bgpRouteMapScenario, 'hq-floor2', '17.12.1');
    const documents = results.flatMap(({ plan }) => plan.operations);
    expect(validateYang({ mode: 'config', release: '17.12.1', documents })).toEqual([]);
  },
  YANG_TIMEOUT_MS,
);

describe.each(['17.12.1', '17.15.1', '17.18.1'])('the operational state of IOS-XE %s', (release) => {
  const replies = [];
  let statuses;

  beforeAll(async () => {
    const testConnection = await createTestConnection('hq-floor2', { definition: { osVersion: release } });
    const nextHop = { vrfName: 'default', interfaceName: 'Vlan99', nextHop: '198.51.100.1' };
    await applyConfigChange(testConnection, fhrpArea, (config) =>
      setFhrpGroup(config, { ...gateway, protocol: 'hsrp' }),
    );
    await applyConfigChange(testConnection, fhrpArea, (config) =>
      setFhrpGroup(config, { ...gateway, protocol: 'vrrpv3', virtualAddress: '198.51.100.8' }),
    );
    await applyConfigChange(testConnection, staticRouteArea, (config) =>
      setStaticRoute(config, createStaticRoute(nextHop)),
    );
    await applyConfigChange(testConnection, bfdArea, (config) => ({
      ...config,
      interfaces: { Vlan99: { timers, templateName: null } },
      nextHops: { 'Vlan99 198.51.100.1': nextHop },
    }));
    await applyConfigChange(testConnection, ipSlaArea, (config) =>
      setObject(config, 'operations', '5', createSlaOperation()),
    );

    async function readNode(nodePath) {
      const value = await testConnection.connection.driver.configReader.readNode(nodePath);
      replies.push({ method: 'GET', path: nodePath, body: createNodeBody(nodePath, value) });
      return value;
    }
    const driver = { platform: 'iosxe', configReader: { readNode } };
    statuses = await Promise.all([readFhrpStatus(driver), readBfdSessions(driver), readSlaResults(driver)]);
  }, YANG_TIMEOUT_MS);

  it(
    'has valid paths and replies',
    () => expect(validateYang({ mode: 'state', release, documents: replies })).toEqual([]),
    YANG_TIMEOUT_MS,
  );

  it('parses to roles, sessions and results', () => {
    expect(statuses).toMatchObject([
      [
        { protocol: 'hsrp', role: 'active' },
        { protocol: 'vrrpv3', role: 'active' },
      ],
      [{ neighbourAddress: '198.51.100.1', state: 'up' }],
      [{ operationId: 5, outcome: 'ok', roundTripMs: 1 }],
    ]);
  });
});

describe('captures', () => {
  const runningConfig = parseConfigTree(readCapture('show_running-config/suzieq-evpn_leaf.txt'));

  it('reads the static route of a VRF', () => {
    expect(parseNxosStaticRoutes(runningConfig)).toEqual([
      createStaticRoute({ vrfName: 'management', prefix: '0.0.0.0/0', nextHop: '10.255.4.1' }),
    ]);
  });

  it('reads a prefix-list and its use', () => {
    expect(parseNxosPrefixLists(runningConfig)).toMatchObject({
      prefixLists: {
        'ipv4 ATTACHED_SVIS': {
          entries: { 10: { prefix: '172.16.0.0/16', minLength: 24, maxLength: null } },
        },
      },
      context: { references: [{ location: 'route-map ADV_SVIS permit 10' }] },
    });
  });

  it('reads an NX-OS route-map and its use', () => {
    expect(parseNxosRouteMaps(runningConfig)).toMatchObject({
      routeMaps: { ADV_SVIS: { entries: { 10: { clauses: { matchIpv4PrefixLists: 'ATTACHED_SVIS' } } } } },
      context: {
        references: [{ location: 'router bgp 64520', line: 'redistribute direct route-map ADV_SVIS' }],
      },
    });
  });

  it('finds the interfaces that can hold a gateway group', () => {
    expect(Object.keys(parseNxosFhrpConfig(runningConfig).context.interfaceAddresses)).toEqual([
      'Vlan10',
      'Vlan30',
      'Vlan3960',
    ]);
  });

  it('finds the VRF of each interface that can run BFD', async () => {
    const { context } = await readNxosBfdConfig({
      readRunningConfig: async () => runningConfig,
      readStructuredResults: async () => [],
    });
    expect(context.interfaceVrfs).toMatchObject({ Vlan10: 'evpn-vrf', 'Ethernet1/1': 'default' });
  });

  it.each([
    [
      'show_hsrp/nxray-9.3.16.json',
      [
        {
          interfaceName: 'Ethernet1/54',
          groupId: 10,
          family: 'ipv4',
          role: 'down',
          virtualAddress: '192.0.2.254',
          priority: 110,
          activeAddress: null,
        },
        { groupId: 20, family: 'ipv6', virtualAddress: 'fe80::5:73ff:fea0:14', standbyAddress: null },
      ],
    ],
    [
      'show_vrrp/nxray-single_row.json',
      [{ groupId: 30, role: 'down', virtualAddress: '192.0.2.253', priority: 120 }],
    ],
    [
      'show_vrrpv3/nxray-9.3.16.json',
      [
        { groupId: 40, role: 'down', virtualAddress: '192.0.2.252', priority: 115 },
        { groupId: 41, family: 'ipv6' },
      ],
    ],
  ])('reads the groups of %s', (capturePath, expectedGroups) => {
    expect(parseCapture(capturePath)).toMatchObject(expectedGroups);
  });

  it.each([
    [9001, null],
    [9008, 0],
  ])('reads IP SLA %i, which has not started', (operationId, successCount) => {
    expect(parseCapture('show_ip_sla_statistics_details/nxray-9.3.16.json')).toContainEqual({
      operationId,
      outcome: 'notRunning',
      roundTripMs: null,
      successCount,
      failureCount: successCount,
    });
  });

  it('reads an IOS-XE VRRP master', () => {
    expect(parseIosxeCapture('Cisco-IOS-XE-vrrp-oper', 'testsuite-all.json')).toMatchObject([
      {
        protocol: 'vrrpv3',
        interfaceName: 'Vlan4',
        groupId: 4,
        role: 'active',
        virtualAddress: '198.18.4.1',
        activeAddress: '198.18.4.2',
      },
    ]);
  });

  it('reads IOS-XE route-maps', () => {
    expect(parseIosxeCapture('Cisco-IOS-XE-native', 'startnow-route-map.json').routeMaps).toMatchObject([
      {
        name: 'CLA_IN_PRI',
        entries: {
          10: {
            clauses: { matchIpv4PrefixLists: 'CLA_IN', setLocalPreference: '3602' },
            unmodelledLines: [],
          },
          65535: { action: 'deny' },
        },
      },
      { name: 'CLA_IN_SEC' },
      { name: 'CLA_OUT_PRI' },
      { entries: { 10: { clauses: { setAsPathPrepend: '345549 345549 345549' } } } },
    ]);
  });
});

describe('Ansible, parsing the NX-OS configuration that the planners produce', () => {
  let parsed;

  beforeAll(async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    const clauses = {
      matchIpv4PrefixLists: 'BRANCHES',
      matchTags: '7',
      setLocalPreference: '200',
      setAsPathPrepend: '64512 64512',
      setCommunities: '64512:7 additive',
    };
    const edits = [
      [
        staticRouteArea,
        (config) => setStaticRoute(config, createStaticRoute({ name: 'WAN', tag: 7, distance: 20 })),
      ],
      [
        prefixListArea,
        (config) =>
          setPrefixListEntry(config, {
            name: 'BRANCHES',
            sequence: 5,
            action: 'deny',
            prefix: '10.0.0.0/8',
            minLength: 16,
            maxLength: 24,
          }),
      ],
      [
        routeMapArea,
        (config) =>
          setRouteMapEntry(config, {
            name: 'FROM-WAN',
            sequence: 10,
            action: 'permit',
            description: null,
            clauses,
          }),
      ],
      [
        fhrpArea,
        (config) =>
          setFhrpGroup(config, {
            ...gateway,
            protocol: 'hsrp',
            hsrpVersion: 2,
            priority: 120,
            helloIntervalMs: 1000,
            holdTimeMs: 4000,
          }),
      ],
      [bfdArea, (config) => setObject({ ...config, global: { timers } }, 'hsrpBindings', 'Vlan99', true)],
    ];
    for (const [area, editConfig] of edits) await applyConfigChange(testConnection, area, editConfig);
    const configText = testConnection.simulatedSwitch.device.getRunningConfig();
    const extractBlocks = (keywords) =>
      configText.match(new RegExp(`^${keywords} .*(\\n .*)*`, 'gm')).join('\n');
    parsed = await parseWithAnsible({
      nxos_static_routes: extractBlocks('ip route'),
      nxos_prefix_lists: extractBlocks('ip prefix-list BRANCHES'),
      nxos_route_maps: extractBlocks('route-map FROM-WAN'),
      nxos_hsrp_interfaces: extractBlocks('interface'),
    });
  }, PLAYBOOK_TIMEOUT_MS);

  it('finds the static route', () => {
    expect(parsed.nxos_static_routes[0].address_families[0].routes).toContainEqual({
      dest: '10.20.0.0/16',
      next_hops: [{ forward_router_address: '198.51.100.9', route_name: 'WAN', tag: 7, admin_distance: 20 }],
    });
  });

  it('finds the prefix-list', () => {
    expect(parsed.nxos_prefix_lists[0].prefix_lists).toEqual([
      { name: 'BRANCHES', entries: [{ sequence: 5, action: 'deny', prefix: '10.0.0.0/8', ge: 16, le: 24 }] },
    ]);
  });

  it('finds the route-map', () => {
    expect(parsed.nxos_route_maps[0].entries).toEqual([
      {
        action: 'permit',
        sequence: 10,
        match: { ip: { address: { prefix_lists: ['BRANCHES'] } }, tags: [7] },
        set: {
          local_preference: 200,
          as_path: { prepend: { as_number: ['64512', '64512'] } },
          community: { number: ['64512:7'], additive: true },
        },
      },
    ]);
  });

  it('finds the HSRP group and its BFD binding', () => {
    expect(parsed.nxos_hsrp_interfaces.find(({ name }) => name === 'Vlan99')).toMatchObject({
      standby: { version: 2, bfd: true },
      standby_options: [
        {
          group_no: 7,
          ip: [{ virtual_ip: '198.51.100.7' }],
          priority: { level: 120 },
          timer: { hello_interval: 1, hold_time: 4 },
        },
      ],
    });
  });
});
