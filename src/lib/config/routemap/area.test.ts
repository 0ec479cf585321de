import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { bgpRouteMapScenario, routeMapScenario } from '../../../../test/areas/routingScenarios';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { routeMapArea } from './area';
import { createRouteMapFormSchema, getRouteMapFormValues } from './formSchema';
import { ENTRY_LIST } from './iosxeModel';
import { parseIosxeRouteMaps } from './iosxeReading';
import { parseNxosRouteMaps } from './nxos';
import { setRouteMapEntry } from './schema';

const { nxos, iosxe } = routeMapArea;
const RELEASE = { major: 17, minor: 15, patch: 1 };
const parseConfig = (...lines) => parseNxosRouteMaps(parseConfigTree(lines.join('\n')));
const parseEntryConfig = (...lines) =>
  parseConfig('route-map OUT permit 10', ...lines.map((line) => `  ${line}`));

[routeMapScenario, bgpRouteMapScenario].forEach(describeAreaLifecycle);

describe('on NX-OS', () => {
  it('adds the new prefix-list before it removes the old one', () => {
    expect(
      nxos.planChange(
        parseEntryConfig('match ip address prefix-list A'),
        parseEntryConfig('match ip address prefix-list B'),
      ),
    ).toEqual([
      'route-map OUT permit 10',
      '  match ip address prefix-list B',
      '  no match ip address prefix-list A',
    ]);
  });

  it('names the sequence when it removes one entry', () => {
    expect(
      nxos.planChange(parseConfig('route-map OUT permit 10', 'route-map OUT deny 20'), parseEntryConfig()),
    ).toEqual(['no route-map OUT deny 20']);
  });

  it('makes a clause read-only when the form cannot represent its value', () => {
    expect(parseEntryConfig('set metric +10').routeMaps.OUT.entries[10]).toMatchObject({
      readOnlyClauseIds: ['setMetric'],
      unmodelledLines: ['set metric +10'],
    });
  });

  it('does not count a QoS policy of the same name as a use', () => {
    const { context } = parseConfig(
      'route-map OUT permit 10',
      'policy-map type qos OUT',
      'interface Vlan10',
      '  service-policy type qos input OUT',
      '  ip policy route-map OUT',
    );
    expect(context.references.filter(({ name }) => name === 'OUT')).toEqual([
      { name: 'OUT', location: 'interface Vlan10', line: 'ip policy route-map OUT' },
    ]);
  });
});

describe('on IOS-XE', () => {
  it.each([
    [12, { 'prefix-list': ['A'] }, { 'local-preference': 200 }],
    [
      15,
      { 'prefix-list-ordered': ['A'] },
      { 'Cisco-IOS-XE-bgp:bgp-route-map-set': { 'local-preference': 200 } },
    ],
  ])('creates an entry in one request with the nodes of 17.%i', (minor, address, set) => {
    const desiredConfig = parseEntryConfig('match ip address prefix-list A', 'set local-preference 200');
    const entry = { seq_no: 10, operation: 'permit', match: { ip: { address } }, set };
    expect(iosxe.planChange(parseConfig(), desiredConfig, { ...RELEASE, minor })).toEqual([
      {
        method: 'PATCH',
        path: NATIVE_PATH,
        body: { 'Cisco-IOS-XE-native:native': { 'route-map': [{ name: 'OUT', [ENTRY_LIST]: [entry] }] } },
      },
    ]);
  });

  it('reads a community that is printed as one number', () => {
    const set = { community: { 'community-well-known': { 'community-list': [4227858532] } } };
    const [routeMap] = parseIosxeRouteMaps([{ name: 'OUT', [ENTRY_LIST]: [{ seq_no: 10, set }] }], RELEASE);
    expect(routeMap.entries[10].clauses).toEqual({ setCommunities: '64512:100' });
  });

  it('finds the BGP process that uses a route-map', async () => {
    const neighbor = [{ id: '192.0.2.1', 'route-map': [{ inout: 'out', 'route-map-name': 'OUT' }] }];
    const nodes = {
      'route-map': [{ name: 'OUT' }],
      router: { 'Cisco-IOS-XE-bgp:bgp': [{ id: 64512, neighbor }] },
    };
    const reader = {
      getRelease: async () => RELEASE,
      readNode: async (path) => nodes[path.split('/').at(-1)] ?? null,
    };
    expect((await iosxe.readConfig(reader)).context.references).toContainEqual(
      expect.objectContaining({ name: 'OUT', location: 'router bgp 64512' }),
    );
  });
});

it.each([
  [['route-map OUT permit 10', 'route-map OUT deny 20'], 'Entry 20 is never reached'],
  [['route-map OUT deny 10', '  match tag 7'], 'This route-map denies every route'],
])('warns about %j', (lines, title) => {
  expect(routeMapArea.assessImpact(parseConfig(), parseConfig(...lines))).toMatchObject([{ title }]);
});

it.each([
  ['a new entry', ['route-map OUT permit 20']],
  ['a replaced access list', ['route-map OUT permit 10', '  match ip address A']],
])('warns that %s of a map in use briefly matches every route', (_description, lines) => {
  const config = parseConfig(...lines, 'interface Vlan10', '  ip policy route-map OUT');
  expect(routeMapArea.assessImpact(config, parseEntryConfig('match ip address B'))).toMatchObject([
    { title: 'Used by interface Vlan10' },
    { title: 'Entry 10 briefly matches every route' },
  ]);
});

it('has a policy-routed interface in its scope', () => {
  const config = parseConfig('route-map OUT permit 10', 'interface Vlan10', '  ip policy route-map OUT');
  expect(routeMapArea.describeChange(config, parseConfig()).scope).toEqual({ interfaceNames: ['Vlan10'] });
});

describe('the form', () => {
  const formSchema = createRouteMapFormSchema(parseConfig());
  const emptyValues = { ...getRouteMapFormValues(), name: 'OUT' };

  it('spells communities as a switch prints them', () => {
    const { clauses } = formSchema.parse({
      ...emptyValues,
      setCommunities: 'NO-EXPORT, 64512:020  64512:3',
      isAdditive: true,
    });
    expect(clauses).toEqual({ setCommunities: '64512:3 64512:20 no-export additive' });
  });

  it.each([
    [{ setCommunities: '70000:1' }, 'Enter communities'],
    [{ setAsPathPrepend: '64512 x' }, 'Enter AS numbers'],
    [{ matchAccessList: 'GUESTS', matchIpv4PrefixLists: ['LAN'] }, 'not both'],
  ])('refuses %j', (values, expectedMessage) => {
    expect(formSchema.safeParse({ ...emptyValues, ...values }).error.issues[0].message).toContain(
      expectedMessage,
    );
  });

  it('keeps typed text as text', () => {
    const textValues = {
      name: 'OUT',
      sequence: '10',
      description: 'To WAN',
      matchAccessList: 'GUESTS',
      matchTags: '7',
      setLocalPreference: '1',
      setWeight: '1',
      setMetric: '1',
      setTag: '1',
      setAsPathPrepend: '64512',
      setCommunities: '64512:1',
      setNextHop: '192.0.2.1',
    };
    expectTextStaysText({
      formSchema,
      validValues: { ...emptyValues, ...textValues },
      textFieldNames: Object.keys(textValues),
      planOperations: (values) =>
        [nxos, iosxe].flatMap((planner) =>
          planner.planChange(parseConfig(), setRouteMapEntry(parseConfig(), values), RELEASE),
        ),
    });
  });
});
