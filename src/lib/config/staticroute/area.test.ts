import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { createStaticRoute, staticRouteScenarios } from '../../../../test/areas/routingScenarios';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { staticRouteArea } from './area';
import { parseIosxeStaticRoutes } from './iosxeReading';
import { parseNxosStaticRoutes } from './nxos';
import { createStaticRouteFormSchema, indexRoutes, setStaticRoute } from './schema';

const { nxos, iosxe } = staticRouteArea;
const createConfig = (...routes) => ({
  routes: indexRoutes(routes.map(createStaticRoute)),
  context: { forwardingPaths: {} },
});
const formValues = {
  vrfName: 'LAB',
  prefix: '10.20.0.0/16',
  interfaceName: 'Vlan10',
  nextHop: '192.0.2.9',
  distance: '20',
  name: 'WAN',
  tag: '7',
};

staticRouteScenarios.forEach(describeAreaLifecycle);

describe('on NX-OS', () => {
  it('plans a route inside its VRF', () => {
    expect(
      nxos.planChange(
        createConfig(),
        createConfig({ vrfName: 'LAB', interfaceName: 'Vlan10', name: 'WAN', tag: 7, distance: 20 }),
      ),
    ).toEqual(['vrf context LAB', '  ip route 10.20.0.0/16 Vlan10 198.51.100.9 name WAN tag 7 20', 'exit']);
  });

  it('adds the new next hop before it removes the old one', () => {
    expect(nxos.planChange(createConfig({}), createConfig({ nextHop: '198.51.100.10' }))).toEqual([
      'ip route 10.20.0.0/16 198.51.100.10',
      'no ip route 10.20.0.0/16 198.51.100.9',
    ]);
  });

  it('keeps the track of an edited route', () => {
    const [route] = parseNxosStaticRoutes(parseConfigTree('ip route 0.0.0.0/0 192.0.2.1 track 3 name ISP 5'));
    expect(nxos.planChange(createConfig(route), createConfig({ ...route, distance: 9 }))).toEqual([
      'ip route 0.0.0.0/0 192.0.2.1 track 3 name ISP 9',
    ]);
  });

  it('does not read an IPv6 next hop that starts with letters as an interface', () => {
    expect(parseNxosStaticRoutes(parseConfigTree('ipv6 route ::/0 fd00::1'))).toMatchObject([
      { interfaceName: null, nextHop: 'fd00::1' },
    ]);
  });
});

describe('on IOS-XE', () => {
  it('resets a distance without a DELETE', () => {
    const prefixRow = {
      prefix: '10.20.0.0',
      mask: '255.255.0.0',
      'fwd-list': [{ fwd: '198.51.100.9', metric: 200 }],
    };
    const config = parseIosxeStaticRoutes({ ipv4: { 'ip-route-interface-forwarding-list': [prefixRow] } });
    expect(iosxe.planChange(config, createConfig({}))).toMatchObject([
      { method: 'PUT', body: { 'Cisco-IOS-XE-native:metric': 1 } },
    ]);
  });

  it('nests a next hop below its interface', () => {
    const entry = { fwd: 'Vlan10', 'interface-next-hop': [{ 'ip-address': '198.51.100.9', metric: 20 }] };
    const route = {
      'ip-route-interface-forwarding-list': [
        { prefix: '10.20.0.0', mask: '255.255.0.0', 'fwd-list': [entry] },
      ],
    };
    expect(iosxe.planChange(createConfig(), createConfig({ interfaceName: 'Vlan10', distance: 20 }))).toEqual(
      [{ method: 'PATCH', path: NATIVE_PATH, body: { 'Cisco-IOS-XE-native:native': { ip: { route } } } }],
    );
  });

  it('deletes an IPv6 route by the upper-case keys that the switch sent', () => {
    const config = parseIosxeStaticRoutes({
      ipv6: { 'ipv6-route-list': [{ prefix: '2001:DB8::/32', 'ipv6-fwd-list': [{ fwd: 'FD00::1' }] }] },
    });
    expect(iosxe.planChange(config, createConfig())).toEqual([
      {
        method: 'DELETE',
        path: `${NATIVE_PATH}/ipv6/route/ipv6-route-list=2001%3ADB8%3A%3A%2F32/ipv6-fwd-list=FD00%3A%3A1`,
      },
    ]);
  });
});

describe('the form', () => {
  const formSchema = createStaticRouteFormSchema(createConfig({}), undefined);

  it.each([
    [{ prefix: '10.20.1.0/16' }, 'The network is 10.20.0.0/16'],
    [{ interfaceName: '', nextHop: '' }, 'Enter a next hop or choose an interface'],
    [{ nextHop: '2001:db8::1' }, 'same IP version'],
    [{ prefix: '::/0', interfaceName: '', nextHop: 'FE80::1' }, 'needs an interface'],
    [{ interfaceName: 'Null0' }, 'has no next hop'],
    [{ vrfName: 'default', interfaceName: '', nextHop: '198.51.100.9' }, 'already exists'],
    [{ prefix: 'nonsense' }, 'prefix length'],
  ])('refuses %j', (values, expectedMessage) => {
    expect(formSchema.safeParse({ ...formValues, ...values }).error.issues[0].message).toContain(
      expectedMessage,
    );
  });

  it('keeps typed text as text', () => {
    expectTextStaysText({
      formSchema,
      validValues: formValues,
      textFieldNames: ['prefix', 'nextHop', 'distance', 'name', 'tag'],
      planOperations: (values) =>
        [nxos, iosxe].flatMap((planner) =>
          planner.planChange(createConfig(), setStaticRoute(createConfig(), values)),
        ),
    });
  });
});

describe('the preview', () => {
  const liveState = {
    ipInterfaces: [{ vrfName: 'default', ipv4Addresses: ['198.51.100.2/28'], ipv6Addresses: [] }],
  };

  it.each([
    [[{ prefix: '0.0.0.0/0' }], [], 'danger', 'No static route to 0.0.0.0/0 remains'],
    [[], [{ nextHop: '10.9.9.9' }], 'warning', '10.9.9.9 is not directly connected'],
    [[], [{ interfaceName: 'Null0', nextHop: null }], 'warning', 'Traffic to 10.20.0.0/16 is discarded'],
    [[{}], [{}, { nextHop: '198.51.100.10' }], 'warning', '2 next hops share the traffic'],
  ])('assesses a change from %j to %j', (currentRoutes, desiredRoutes, severity, title) => {
    expect(
      staticRouteArea.assessImpact(createConfig(...currentRoutes), createConfig(...desiredRoutes), liveState),
    ).toMatchObject([{ severity, title }]);
  });

  it.each([
    [{}, { distance: 255 }],
    [{ name: 'WAN' }, {}],
    [{ tag: 7 }, {}],
  ])('treats an edit from %j to %j as destructive', (before, after) => {
    expect(staticRouteArea.describeChange(createConfig(before), createConfig(after)).isDestructive).toBe(
      true,
    );
  });

  it('leaves a renamed route out of the scope', () => {
    expect(staticRouteArea.describeChange(createConfig({}), createConfig({ name: 'WAN' })).scope).toEqual({
      routes: [],
    });
  });

  it('refuses routes with and without a next hop through one interface', () => {
    const route = { interfaceName: 'Vlan10' };
    expect(
      staticRouteArea.findRefusal(createConfig(route), createConfig(route, { ...route, nextHop: null })),
    ).toContain('Edit that route');
  });
});
