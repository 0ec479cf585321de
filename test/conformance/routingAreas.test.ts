import { bfdArea } from '../../src/lib/config/bfd/area';
import { readBfdSessions } from '../../src/lib/config/bfd/status';
import { fhrpArea } from '../../src/lib/config/fhrp/area';
import { parseNxosFhrpConfig } from '../../src/lib/config/fhrp/nxosReading';
import { setFhrpGroup } from '../../src/lib/config/fhrp/schema';
import { readFhrpStatus } from '../../src/lib/config/fhrp/status';
import { ipSlaArea } from '../../src/lib/config/ipsla/area';
import { readSlaResults } from '../../src/lib/config/ipsla/status';
import { setObject } from '../../src/lib/config/objectChanges';
import { prefixListArea } from '../../src/lib/config/prefixlist/area';
import { setPrefixListEntry } from '../../src/lib/config/prefixlist/schema';
import { routeMapArea } from '../../src/lib/config/routemap/area';
import { setRouteMapEntry } from '../../src/lib/config/routemap/schema';
import { createNodeBody } from '../../src/lib/config/shared/iosxe/planning';
import { staticRouteArea } from '../../src/lib/config/staticroute/area';
import { setStaticRoute } from '../../src/lib/config/staticroute/schema';
import { applyConfigChange } from '../applyConfigChange';
import { bfdScenarios } from '../areas/bfdScenarios';
import { fhrpScenarios } from '../areas/fhrpScenarios';
import { createSlaOperation, ipSlaScenarios } from '../areas/ipSlaScenarios';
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
import { validateYang } from './validateYang';

const YANG_TIMEOUT_MS = 120_000;
const timers = { transmitMs: 300, receiveMs: 400, multiplier: 5 };
const gateway = { interfaceName: 'Vlan99', groupId: 7, virtualAddress: '198.51.100.7' };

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
