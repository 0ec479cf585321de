import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { spanScenarios } from '../../../../test/areas/spanScenarios';
import {
  createFixedIosxeReader,
  createFixedNxosReader,
  createRelease,
} from '../../../../test/fakes/fixedConfigReaders';
import { buildLiveState } from '../../../../test/modelBuilders';
import { removeObject } from '../objectChanges';
import { spanArea } from './area';
import { applySessionForm, createSessionFormSchema, createSessionFormValues } from './formSchema';
import { listSessionProblems, parseSessionStates } from './status';

const NATIVE = '/restconf/data/Cisco-IOS-XE-native:native';
const CONFIGURED_TEXT = `interface Ethernet1/5
interface Ethernet1/6
  switchport monitor
monitor session 1
  source interface Ethernet1/1 rx
  source interface Ethernet1/2 tx
  filter vlan 10
  destination interface Ethernet1/6
  no shut
monitor session 2 type erspan-destination
  erspan-id 9`;
const PORT_SOURCE = { portNames: ['Ethernet1/3'], vlanIds: [], direction: 'rx' };
const LOCAL_VALUES = { sources: PORT_SOURCE, destinationPortNames: ['Ethernet1/5'] };
const ERSPAN_VALUES = {
  type: 'erspanSource',
  sources: PORT_SOURCE,
  destinationAddress: '203.0.113.9',
  originAddress: '192.0.2.1',
};

function readNxos() {
  return spanArea.nxos.readConfig(createFixedNxosReader(CONFIGURED_TEXT));
}

function readIosxe(session = [], minor = 15) {
  return spanArea.iosxe.readConfig(createFixedIosxeReader({ monitor: { session } }, createRelease(minor)));
}

function submitForm(config, values, sessionId) {
  const output = createSessionFormSchema(config, sessionId).parse({
    ...createSessionFormValues(config, sessionId),
    ...values,
  });
  return applySessionForm(config, output);
}

spanScenarios.forEach(describeAreaLifecycle);

describe('on NX-OS', () => {
  it('prepares the destination and takes the first free session number', async () => {
    const config = await readNxos();
    expect(spanArea.nxos.planChange(config, submitForm(config, LOCAL_VALUES))).toEqual([
      'interface Ethernet1/5',
      '  switchport monitor',
      'monitor session 3',
      '  source interface Ethernet1/3 rx',
      '  destination interface Ethernet1/5',
      '  no shut',
    ]);
  });

  it('creates an ERSPAN session with its origin address', async () => {
    const config = await readNxos();
    expect(spanArea.nxos.planChange(config, submitForm(config, ERSPAN_VALUES))).toEqual([
      'monitor erspan origin ip-address 192.0.2.1 global',
      'monitor session 3 type erspan-source',
      '  source interface Ethernet1/3 rx',
      '  destination ip 203.0.113.9',
      '  vrf default',
      '  erspan-id 3',
      '  no shut',
    ]);
  });

  it('returns the destination to forwarding when its session is deleted', async () => {
    const config = await readNxos();
    expect(spanArea.nxos.planChange(config, removeObject(config, 'sessions', '1'))).toEqual([
      'no monitor session 1',
      'interface Ethernet1/6',
      '  no switchport monitor',
    ]);
  });

  it('keeps mixed directions through the form', async () => {
    const config = await readNxos();
    expect(spanArea.nxos.planChange(config, submitForm(config, { isEnabled: false }, 1))).toEqual([
      'monitor session 1',
      '  shut',
    ]);
  });

  it('shows filters and other session types as text', async () => {
    expect((await readNxos()).context.unmodelledLines).toEqual({
      1: ['filter vlan 10'],
      2: ['monitor session 2 type erspan-destination', '  erspan-id 9'],
    });
  });
});

describe('on IOS-XE', () => {
  it.each([
    [12, { vlan: { vlan: 10, direction: 'rx' } }],
    [15, { 'vlan-list': [{ vlan_set: 10, direction_set: 'rx' }] }],
  ])('marks the RSPAN VLAN and then creates the session on 17.%d', async (minor, source) => {
    const config = await readIosxe([], minor);
    const values = {
      type: 'rspanSource',
      remoteVlanId: 1900,
      sources: { portNames: [], vlanIds: [10], direction: 'rx' },
    };
    expect(spanArea.iosxe.planChange(config, submitForm(config, values), createRelease(minor))).toEqual([
      {
        method: 'PUT',
        path: `${NATIVE}/vlan/Cisco-IOS-XE-vlan:vlan-list=1900/remote-span`,
        body: { 'Cisco-IOS-XE-vlan:remote-span': [null] },
      },
      {
        method: 'PUT',
        path: `${NATIVE}/monitor/session=1`,
        body: { 'Cisco-IOS-XE-native:session': [{ id: 1, destination: { remote: { vlan: 1900 } }, source }] },
      },
    ]);
  });

  it('rejects sending to a normal-range VLAN on 17.12, whose model lacks that range', async () => {
    const config = await readIosxe([], 12);
    expect(() =>
      submitForm(config, { type: 'rspanSource', remoteVlanId: 900, sources: PORT_SOURCE }),
    ).toThrow('from 1006 up');
  });

  it('deletes a destination by the key that the switch stores', async () => {
    const config = await readIosxe([
      {
        id: 1,
        source: { interface: [{ name: 'Gi1/0/1' }] },
        destination: { interface: [{ name: 'GigabitEthernet1/0/2' }, { name: 'Gi1/0/3' }] },
      },
    ]);
    expect(
      spanArea.iosxe.planChange(
        config,
        submitForm(config, { destinationPortNames: ['GigabitEthernet1/0/3'] }, 1),
        createRelease(15),
      ),
    ).toEqual([
      {
        method: 'DELETE',
        path: `${NATIVE}/monitor/session=1/destination/interface=GigabitEthernet1%2F0%2F2`,
      },
    ]);
  });

  it('reads the ports that the switch has joined into one key', async () => {
    const { sessions } = await readIosxe([
      { id: 1, source: { interface: [{ name: 'Gi1/0/11 - 12 , Gi2/0/7', direction: 'rx' }] } },
    ]);
    expect(sessions[1].sourcePorts).toEqual({
      'GigabitEthernet1/0/11': 'rx',
      'GigabitEthernet1/0/12': 'rx',
      'GigabitEthernet2/0/7': 'rx',
    });
  });

  it('keeps the other ports of a destination range, with their options', async () => {
    const config = await readIosxe([
      {
        id: 1,
        source: { interface: [{ name: 'Gi1/0/1' }] },
        destination: { interface: [{ name: 'Gi1/0/2-3', encapsulation: 'replicate' }] },
      },
    ]);
    const desiredConfig = submitForm(config, { destinationPortNames: ['GigabitEthernet1/0/3'] }, 1);
    const listPath = `${NATIVE}/monitor/session=1/destination/interface`;
    expect(spanArea.iosxe.planChange(config, desiredConfig, createRelease(15))).toEqual([
      { method: 'DELETE', path: `${listPath}=Gi1%2F0%2F2-3` },
      {
        method: 'PUT',
        path: `${listPath}=Gi1%2F0%2F3`,
        body: { 'Cisco-IOS-XE-native:interface': [{ name: 'Gi1/0/3', encapsulation: 'replicate' }] },
      },
    ]);
  });

  it.each([
    [15, { ...PORT_SOURCE, vlanIds: [10] }, 'either ports or VLANs'],
    [12, { portNames: [], vlanIds: [10, 20], direction: 'rx' }, 'Choose one VLAN'],
    [15, { ...PORT_SOURCE, portNames: [] }, 'Choose a port or VLAN'],
  ])('rejects on 17.%d the sources %j', async (minor, sources, expectedMessage) => {
    const config = await readIosxe([], minor);
    expect(() => submitForm(config, { ...LOCAL_VALUES, sources })).toThrow(expectedMessage);
  });
});

it('keeps typed text from becoming a command', async () => {
  const config = await readNxos();
  expectTextStaysText({
    formSchema: createSessionFormSchema(config),
    validValues: { ...createSessionFormValues(config), ...ERSPAN_VALUES },
    textFieldNames: ['sessionId', 'destinationAddress', 'originAddress', 'erspanId', 'vrfName'],
    planOperations: (values) => spanArea.nxos.planChange(config, applySessionForm(config, values)),
  });
});

it.each([
  ['Ethernet1/6', 'already the destination'],
  ['Ethernet1/1', 'both a source and a destination'],
])('refuses %s as a destination', async (interfaceName, expectedMessage) => {
  const config = await readNxos();
  expect(
    spanArea.findRefusal(
      config,
      submitForm(config, { ...LOCAL_VALUES, destinationPortNames: [interfaceName] }),
    ),
  ).toMatch(expectedMessage);
});

it.each([
  ['that is unused', {}, 'warning'],
  ['with a learned address', { macEntries: [{ interfaceName: 'Ethernet1/5' }] }, 'danger'],
  [
    'with a neighbour',
    { neighbours: [{ localInterfaceName: 'Ethernet1/5', deviceName: 'db-01' }] },
    'danger',
  ],
  ['whose addresses could not be read', { macEntries: null }, 'danger'],
])('warns that a destination %s stops forwarding', async (_description, liveState, severity) => {
  const config = await readNxos();
  expect(
    spanArea.assessImpact(config, submitForm(config, LOCAL_VALUES), buildLiveState(liveState)),
  ).toMatchObject([{ severity, title: 'Eth1/5 will stop forwarding' }]);
});

it('reports a session that is down, but not one that is shut down', () => {
  const rows = [
    { session_number: '1', state: 'down', state_reason: 'Session admin shut' },
    { session_number: '2', state: 'down', state_reason: 'No operational src/dst' },
    { session_number: '3', state: 'up' },
  ];
  expect(listSessionProblems(parseSessionStates({ TABLE_session: { ROW_session: rows } }))).toMatchObject([
    { title: 'SPAN session 2 is down' },
  ]);
});
