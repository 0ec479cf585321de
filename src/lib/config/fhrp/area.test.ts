import { applyConfigChange } from '../../../../test/applyConfigChange';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { fhrpScenarios } from '../../../../test/areas/fhrpScenarios';
import { createTestConnection } from '../../../../test/createTestEnvironment';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { fhrpArea } from './area';
import { createFhrpFormSchema } from './formSchema';
import { parseIosxeFhrpConfig } from './iosxeReading';
import { parseNxosFhrpConfig } from './nxosReading';
import { setFhrpGroup } from './schema';
import { listFhrpProblems, parseIosxeHsrpStatus } from './status';

const { nxos, iosxe } = fhrpArea;
const parseConfig = (...lines) =>
  parseNxosFhrpConfig(
    parseConfigTree(['feature hsrp', 'interface Vlan10', ' ip address 10.0.0.2/24', ...lines].join('\n')),
  );
const group = { protocol: 'hsrp', interfaceName: 'Vlan10', groupId: 10, virtualAddress: '10.0.0.1' };
const GROUP_LINES = [' hsrp 10', '  ip 10.0.0.1'];

fhrpScenarios.forEach(describeAreaLifecycle);

describe('on NX-OS', () => {
  const planGroup = (config, fields) =>
    nxos.planChange(config, setFhrpGroup(config, { ...group, ...fields })).map((line) => line.trim());

  it.each([
    [
      { priority: 110, isPreemptEnabled: true, helloIntervalMs: 250, holdTimeMs: 750 },
      ['interface Vlan10', 'hsrp 10', 'priority 110', 'preempt', 'timers msec 250 msec 750', 'ip 10.0.0.1'],
    ],
    [
      { protocol: 'vrrp', helloIntervalMs: 2000 },
      [
        'feature vrrp',
        'interface Vlan10',
        'vrrp 10',
        'advertisement-interval 2',
        'address 10.0.0.1',
        'no shutdown',
      ],
    ],
    [
      { protocol: 'vrrpv3', helloIntervalMs: 200 },
      [
        'feature vrrpv3',
        'interface Vlan10',
        'vrrpv3 10 address-family ipv4',
        'timers advertise 200',
        'address 10.0.0.1 primary',
      ],
    ],
  ])('creates %j', (fields, expectedCommands) => {
    expect(planGroup(parseConfig(), fields)).toEqual(expectedCommands);
  });

  it('keeps the vPC thresholds when the priority changes', () => {
    const config = parseConfig(...GROUP_LINES, '  priority 110 forwarding-threshold lower 1 upper 105');
    expect(planGroup(config, { priority: 120 })).toContain(
      'priority 120 forwarding-threshold lower 1 upper 105',
    );
  });

  it('does not repeat default vPC thresholds, which would exceed a lower priority', () => {
    const config = parseConfig(...GROUP_LINES, '  priority 150 forwarding-threshold lower 1 upper 150');
    expect(planGroup(config, { priority: 90 })).toContain('priority 90');
  });

  it('verifies turning preemption off for a group with a preempt delay', async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    testConnection.simulatedSwitch.device.applyOperatorEdit([
      'interface Vlan110',
      'hsrp 110',
      'preempt delay minimum 180',
    ]);
    const { record } = await applyConfigChange(testConnection, fhrpArea, (config) =>
      setFhrpGroup(config, {
        protocol: 'hsrp',
        interfaceName: 'Vlan110',
        groupId: 110,
        isPreemptEnabled: false,
      }),
    );
    expect(record.readBack).toBe('matches');
  });

  it('masks the authentication text of a group', () => {
    expect(JSON.stringify(parseConfig(...GROUP_LINES, '  authentication text hunter22'))).not.toContain(
      'hunter22',
    );
  });

  it('offers only the VRRP version that is already enabled', () => {
    expect(parseConfig('feature vrrpv3').context.protocols).toEqual(['hsrp', 'vrrpv3']);
  });
});

it('merges a new HSRP group into its IOS-XE interface', () => {
  const standby = {
    'standby-list': [
      { 'group-number': 10, 'ip-config': { address: '10.0.0.1' }, preempt: {}, priority: 110 },
    ],
  };
  expect(
    iosxe.planChange(
      parseConfig(),
      setFhrpGroup(parseConfig(), { ...group, priority: 110, isPreemptEnabled: true }),
    ),
  ).toEqual([
    {
      method: 'PATCH',
      path: `${NATIVE_PATH}/interface/Vlan=10`,
      body: { 'Cisco-IOS-XE-native:Vlan': [{ name: 10, standby }] },
    },
  ]);
});

it('does not read an IOS-XE IPv6 HSRP group as an IPv4 one', () => {
  const standby = { 'standby-list': [{ 'group-number': 6, 'ipv6-config': { autoconfig: [null] } }] };
  expect(parseIosxeFhrpConfig({ Vlan: [{ name: 10, standby }] }, null).groups).toEqual({});
});

describe('VRRP version 2 on IOS-XE', () => {
  const entry = {
    'group-id': 10,
    ip: { primary: { address: '10.0.0.1' } },
    timers: { advertise: { msec: 200 } },
  };
  const ip = { address: { primary: { address: '10.0.0.2', mask: '255.255.255.0' } } };
  const config = parseIosxeFhrpConfig(
    { Vlan: [{ name: 10, ip, 'Cisco-IOS-XE-vrrp:vrrp': { 'vrrp-group-v2': [entry] } }] },
    null,
  );
  const vrrpGroup = { ...group, protocol: 'vrrp' };
  const interfacePath = `${NATIVE_PATH}/interface/Vlan=10`;
  const entryPath = `${interfacePath}/Cisco-IOS-XE-vrrp:vrrp/vrrp-group-v2=10`;

  it('is the version offered while a group uses it', () => {
    expect(config.context.protocols).toEqual(['hsrp', 'vrrp']);
  });

  it('creates a group without selecting version 3', () => {
    const desiredConfig = setFhrpGroup(config, { ...vrrpGroup, groupId: 11, virtualAddress: '10.0.0.11' });
    const vrrp = { 'vrrp-group-v2': [{ 'group-id': 11, ip: { primary: { address: '10.0.0.11' } } }] };
    expect(iosxe.planChange(config, desiredConfig)).toEqual([
      {
        method: 'PATCH',
        path: interfacePath,
        body: { 'Cisco-IOS-XE-native:Vlan': [{ name: 10, 'Cisco-IOS-XE-vrrp:vrrp': vrrp }] },
      },
    ]);
  });

  it('edits the priority of a group whose interval the form does not offer', () => {
    const values = createFhrpFormSchema(config, 'Vlan10 vrrp 10').parse({
      ...vrrpGroup,
      hsrpVersion: 1,
      groupId: '10',
      priority: '90',
      isPreemptEnabled: true,
      helloIntervalMs: '200',
      holdTimeMs: '',
      isShutdown: false,
    });
    expect(iosxe.planChange(config, setFhrpGroup(config, values))).toEqual([
      {
        method: 'PATCH',
        path: entryPath,
        body: { 'Cisco-IOS-XE-vrrp:vrrp-group-v2': [{ 'group-id': 10, priority: 90 }] },
      },
    ]);
  });

  it('deletes a group', () => {
    expect(iosxe.planChange(config, { ...config, groups: {} })).toEqual([
      { method: 'DELETE', path: entryPath },
    ]);
  });

  it('treats a new interval as dangerous', () => {
    const desiredConfig = setFhrpGroup(config, { ...vrrpGroup, helloIntervalMs: 2000 });
    expect(fhrpArea.assessImpact(config, desiredConfig, { vpcStatus: null })[0]).toMatchObject({
      severity: 'danger',
      title: 'Both gateways will become active',
    });
  });
});

describe('the form', () => {
  const config = parseConfig(' hsrp 20', '  ip 10.0.0.20');
  const formSchema = createFhrpFormSchema(config, undefined);
  const formValues = {
    ...group,
    hsrpVersion: 1,
    groupId: '10',
    priority: '11',
    isPreemptEnabled: true,
    helloIntervalMs: '1000',
    holdTimeMs: '4000',
    isShutdown: false,
  };

  it.each([
    [{ virtualAddress: '10.0.1.1' }, 'Enter an address in 10.0.0.0/24'],
    [{ virtualAddress: '10.0.0.255' }, 'reserved'],
    [{ virtualAddress: '10.0.0.2' }, 'own address'],
    [{ virtualAddress: '10.0.0.20' }, 'HSRP 20 uses this address'],
    [{ groupId: '20' }, 'already exists'],
    [{ groupId: '256' }, 'needs HSRP version 2'],
    [{ protocol: 'vrrp', groupId: '0' }, 'from 1 to 255'],
    [{ helloIntervalMs: '1500' }, 'whole seconds'],
    [{ holdTimeMs: '1000' }, 'longer than the hello'],
  ])('refuses %j', (values, expectedMessage) => {
    expect(formSchema.safeParse({ ...formValues, ...values }).error.issues[0].message).toContain(
      expectedMessage,
    );
  });

  it.each([{ groupId: '0' }, { groupId: '4095', hsrpVersion: 2 }])('accepts the HSRP group %j', (values) => {
    expect(formSchema.safeParse({ ...formValues, ...values }).success).toBe(true);
  });

  it('keeps typed text as text', () => {
    expectTextStaysText({
      formSchema,
      validValues: formValues,
      textFieldNames: ['groupId', 'virtualAddress', 'priority', 'helloIntervalMs', 'holdTimeMs'],
      planOperations: (values) =>
        [nxos, iosxe].flatMap((planner) => planner.planChange(config, setFhrpGroup(config, values))),
    });
  });
});

describe('the preview', () => {
  const config = parseConfig(...GROUP_LINES);
  const assessEdit = (fields) =>
    fhrpArea.assessImpact(config, setFhrpGroup(config, { ...group, ...fields }), { vpcStatus: {} });

  it('treats a version change as dangerous', () => {
    expect(assessEdit({ hsrpVersion: 2 })).toMatchObject([
      { severity: 'danger', title: 'Every HSRP group on Vlan10 restarts' },
    ]);
  });

  it('offers new timers to the vPC peer', () => {
    expect(assessEdit({ helloIntervalMs: 1000 })).toMatchObject([{ needsVpcPeerChange: true }]);
  });

  it('does not offer a new priority to the vPC peer', () => {
    expect(assessEdit({ priority: 120 })).toEqual([
      expect.not.objectContaining({ needsVpcPeerChange: true }),
    ]);
  });

  it('refuses version 1 while another group is above 255', () => {
    const currentConfig = parseConfig(' hsrp version 2', ' hsrp 300');
    expect(
      fhrpArea.findRefusal(currentConfig, setFhrpGroup(currentConfig, { ...group, hsrpVersion: 1 })),
    ).toBe('Group 300 needs HSRP version 2.');
  });
});

it.each([
  ['hsrp-state-init', '0.0.0.0', ['HSRP 10 on Vlan10 is down']],
  ['hsrp-state-active', '0.0.0.0', ['HSRP 10 on Vlan10 has no standby']],
  ['hsrp-state-active', '10.0.0.3', []],
])('diagnoses a group in %s with standby %s', (state, standbyAddress, expectedTitles) => {
  const statuses = parseIosxeHsrpStatus({
    'hsrp-group-info': [{ 'group-id': 10, 'if-name': 'Vl10', state, 'standby-ip': standbyAddress }],
  });
  expect(listFhrpProblems(statuses).map(({ title }) => title)).toEqual(expectedTitles);
});
