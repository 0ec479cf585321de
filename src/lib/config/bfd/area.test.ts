import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { bfdScenarios } from '../../../../test/areas/bfdScenarios';
import { createTestConnection } from '../../../../test/createTestEnvironment';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { setObject } from '../objectChanges';
import { bfdArea } from './area';
import {
  createBfdInterfaceFormSchema,
  createBfdNextHopFormSchema,
  createBfdTemplateFormSchema,
  getTimerFieldValues,
} from './formSchemas';
import { indexNextHops } from './schema';
import { parseNxosBfdSessions } from './status';

const { nxos, iosxe } = bfdArea;
const timers = { transmitMs: 300, receiveMs: 400, multiplier: 5 };
const nextHop = { vrfName: 'LAB', interfaceName: 'Vlan10', nextHop: '10.0.0.9' };
const config = {
  global: { timers: null },
  templates: {},
  interfaces: {},
  nextHops: {},
  hsrpBindings: { Vlan10: false },
  context: {
    interfaceVrfs: { Vlan10: 'LAB' },
    staticRoutes: [{ ...nextHop, prefix: '0.0.0.0/0' }],
    maxIntervalMs: 999,
    minMultiplier: 3,
    enabledFeatures: [],
    redirectingInterfaceNames: ['Vlan10'],
  },
};
const addNextHop = (fields) => ({ ...config, nextHops: indexNextHops([{ ...nextHop, ...fields }]) });

bfdScenarios.forEach(describeAreaLifecycle);

it('plans the prerequisites of a monitored NX-OS next hop', () => {
  expect(nxos.planChange(config, addNextHop())).toEqual([
    'feature bfd',
    'interface Vlan10',
    '  no ip redirects',
    'vrf context LAB',
    '  ip route static bfd Vlan10 10.0.0.9',
    'exit',
  ]);
});

it('sets NX-OS timers before it binds HSRP', () => {
  const desiredConfig = { ...config, interfaces: { Vlan10: { timers } }, hsrpBindings: { Vlan10: true } };
  expect(nxos.planChange(config, desiredConfig).slice(-2)).toEqual([
    '  bfd interval 300 min_rx 400 multiplier 5',
    '  hsrp bfd',
  ]);
});

it('writes the three IOS-XE timers together', () => {
  expect(iosxe.planChange(config, { ...config, interfaces: { Vlan10: { timers } } })).toEqual([
    {
      method: 'PUT',
      path: `${NATIVE_PATH}/interface/Vlan=10/bfd/Cisco-IOS-XE-bfd:interval-interface`,
      body: { 'Cisco-IOS-XE-bfd:interval-interface': { msecs: 300, min_rx: 400, multiplier: 5 } },
    },
  ]);
});

it('refuses a next hop whose interface has no timers', () => {
  expect(bfdArea.findRefusal(config, addNextHop())).toBe('Add BFD timers to Vlan10 first.');
});

it('refuses to delete a template in use', () => {
  const desiredConfig = { ...config, interfaces: { Vlan10: { templateName: 'CORE' } } };
  expect(bfdArea.findRefusal({ ...desiredConfig, templates: { CORE: timers } }, desiredConfig)).toBe(
    'Remove this template from Vlan10 first.',
  );
});

it.each([
  ['10.0.0.9', 'danger', '10.0.0.9 must run BFD too'],
  ['10.0.0.8', 'warning', 'No session starts yet'],
])('assesses the monitoring of %s', (address, severity, title) => {
  expect(bfdArea.assessImpact(config, addNextHop({ nextHop: address }))).toMatchObject([{ severity, title }]);
});

it('puts the monitored routes in the scope', () => {
  expect(bfdArea.describeChange(config, addNextHop()).scope.routes).toEqual([
    { vrfName: 'LAB', prefix: '0.0.0.0/0' },
  ]);
});

it.each([
  [
    'template',
    createBfdTemplateFormSchema,
    { name: 'CORE', ...getTimerFieldValues(timers) },
    ({ name, ...values }) => setObject(config, 'templates', name, values),
  ],
  [
    'interface',
    createBfdInterfaceFormSchema,
    getTimerFieldValues(timers),
    ({ settings }) => setObject(config, 'interfaces', 'Vlan10', settings),
  ],
  ['next hop', createBfdNextHopFormSchema, { nextHop: '10.0.0.9' }, addNextHop],
])('keeps text typed into the %s form as text', (_name, createFormSchema, textValues, buildDesiredConfig) => {
  expectTextStaysText({
    formSchema: createFormSchema(config),
    validValues: { interfaceName: 'Vlan10', templateName: '', ...textValues },
    textFieldNames: Object.keys(textValues),
    planOperations: (values) =>
      [nxos, iosxe].flatMap((planner) => planner.planChange(config, buildDesiredConfig(values))),
  });
});

it('reports no problem while the feature is disabled', async () => {
  const { connection } = await createTestConnection('dc1-leaf-01');
  expect(await bfdArea.readProblems(connection.driver)).toEqual([]);
});

it('reports a session to a silent neighbour', async () => {
  const { connection, simulatedSwitch } = await createTestConnection('dc1-leaf-01');
  simulatedSwitch.device.applyOperatorEdit([
    'feature bfd',
    'ip route 10.0.0.0/8 Vlan99 198.51.100.9',
    'ip route static bfd Vlan99 198.51.100.9',
  ]);
  expect(await bfdArea.readProblems(connection.driver)).toMatchObject([
    { title: 'BFD to 198.51.100.9 is down' },
  ]);
});

it('reads the IPv6 neighbour of an NX-OS session whose IPv4 address is unspecified', () => {
  const row = { local_disc: '1', dest_ip_addr: '0.0.0.0', dest_ipv6_addr: '2001:db8::1' };
  expect(parseNxosBfdSessions({ TABLE_bfdNeighbor: { ROW_bfdNeighbor: row } })).toMatchObject([
    { neighbourAddress: '2001:db8::1' },
  ]);
});
