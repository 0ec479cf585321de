import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { vpcDomainScenario, vpcMemberScenario } from '../../../../test/areas/vpcScenarios';
import { buildInterface, buildLiveState } from '../../../../test/modelBuilders';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { removeObject, setObject } from '../objectChanges';
import { vpcArea } from './area';
import { parseVpcConfig } from './nxos';
import { createMemberFormSchema, domainFormSchema, setDomain } from './schema';
import { listVpcProblems } from './status';

const config = parseVpcConfig(
  parseConfigTree(`
feature vpc
vpc domain 10
  peer-keepalive destination 192.0.2.2 source 192.0.2.1 vrf KEEPALIVE interval 500 timeout 3
interface port-channel1
  switchport mode trunk
  vpc peer-link
interface port-channel2
  switchport mode trunk
interface port-channel10
  vpc 10
interface port-channel20
  vpc orphan-port suspend
`),
  {},
);
const emptyConfig = parseVpcConfig([], {});
const formValues = {
  domainId: '10',
  rolePriority: '100',
  destination: '192.0.2.2',
  source: '192.0.2.1',
  vrfName: 'management',
  peerLinkName: 'port-channel1',
  hasPeerGateway: true,
  hasAutoRecovery: false,
};

function editDomain(fields) {
  return setObject(config, 'domains', '10', { ...config.domains[10], ...fields });
}

function addMember(vpcId, interfaceName) {
  return setObject(config, 'members', vpcId, { interfaceName });
}

function assessImpact(desiredConfig, liveState = {}) {
  return vpcArea.assessImpact(config, desiredConfig, buildLiveState(liveState));
}

const keepaliveEdit = editDomain({
  keepalive: { ...config.domains[10].keepalive, destination: '192.0.2.3' },
});

describeAreaLifecycle(vpcDomainScenario);
describeAreaLifecycle(vpcMemberScenario);

describe('the planner', () => {
  it('creates a domain before its peer link, with prompts suppressed', () => {
    expect(
      vpcArea.nxos.planChange(emptyConfig, setDomain(emptyConfig, domainFormSchema.parse(formValues))),
    ).toEqual([
      'feature vpc',
      'terminal dont-ask',
      'vpc domain 10',
      '  role priority 100',
      '  peer-keepalive destination 192.0.2.2 source 192.0.2.1 vrf management',
      '  peer-gateway',
      '  no auto-recovery',
      'interface port-channel1',
      '  vpc peer-link',
      'no terminal dont-ask',
    ]);
  });

  it('repeats the keepalive timers when an address changes', () => {
    expect(vpcArea.nxos.planChange(config, keepaliveEdit)).toContain(
      '  peer-keepalive destination 192.0.2.3 source 192.0.2.1 vrf KEEPALIVE interval 500 timeout 3',
    );
  });

  it('releases a vPC number before moving it', () => {
    expect(vpcArea.nxos.planChange(config, addMember('10', 'port-channel20'))).toEqual([
      'interface port-channel10',
      '  no vpc',
      'interface port-channel20',
      '  vpc 10',
    ]);
  });

  it('reads auto-recovery from the status where it is a hidden default', () => {
    const { domains } = parseVpcConfig(parseConfigTree('vpc domain 1'), {
      'vpc-auto-recovery-status': 'Enabled (timeout = 240 seconds)',
    });
    expect(domains[1].hasAutoRecovery).toBe(true);
  });
});

describe('the offer to change the peer', () => {
  it.each([
    ['peer gateway', editDomain({ hasPeerGateway: true })],
    ['auto-recovery', editDomain({ hasAutoRecovery: true })],
    ['a vPC numbered like its port-channel', addMember('20', 'port-channel20')],
    ['the deletion of such a vPC', removeObject(config, 'members', '10')],
  ])('is made for %s', (_, desiredConfig) => {
    expect(assessImpact(desiredConfig).some(({ needsVpcPeerChange }) => needsVpcPeerChange)).toBe(true);
  });

  it.each([
    ['a keepalive address', keepaliveEdit],
    ['the role priority', editDomain({ rolePriority: 1 })],
    ['peer gateway together with the role priority', editDomain({ hasPeerGateway: true, rolePriority: 1 })],
    ['the peer link', editDomain({ peerLinkName: 'port-channel2' })],
    ['a vPC numbered unlike its port-channel', addMember('7', 'port-channel20')],
  ])('is not made for %s', (_, desiredConfig) => {
    expect(assessImpact(desiredConfig).some(({ needsVpcPeerChange }) => needsVpcPeerChange)).toBe(false);
  });
});

describe('the impact', () => {
  it('puts every member channel in the scope of a peer link change', () => {
    expect(vpcArea.describeChange(config, editDomain({ peerLinkName: null })).scope.interfaceNames).toEqual([
      'port-channel1',
      'port-channel10',
    ]);
  });

  it('is dangerous when the keepalive source is not a local address', () => {
    expect(assessImpact(keepaliveEdit)[0]).toMatchObject({
      severity: 'danger',
      title: '192.0.2.1 is not this switch’s address',
    });
  });

  it('is dangerous when an active trunk becomes the first peer link', () => {
    const liveState = buildLiveState({ interfaces: [buildInterface({ name: 'port-channel1' })] });
    expect(vpcArea.assessImpact(editDomain({ peerLinkName: null }), config, liveState)[0]).toMatchObject({
      severity: 'danger',
      title: 'Po1 may stop forwarding',
    });
  });

  it('is dangerous when the keepalive changes while the peer link is down', () => {
    const liveState = { ipInterfaces: null, vpcStatus: { isPeerUp: false, isKeepaliveUp: true } };
    expect(assessImpact(keepaliveEdit, liveState)).toMatchObject([
      { severity: 'danger', title: 'Both switches may become primary' },
    ]);
  });

  it('is dangerous when an active port-channel joins a vPC', () => {
    const interfaces = [buildInterface({ name: 'port-channel20' })];
    expect(assessImpact(addMember('20', 'port-channel20'), { interfaces })[0]).toMatchObject({
      severity: 'danger',
      title: 'Po20 will go down while it joins',
    });
  });
});

it.each([
  [
    'deleting a domain that has vPCs',
    removeObject(config, 'domains', '10'),
    'Delete the domain’s vPCs first',
  ],
  ['a peer link that is not a trunk', editDomain({ peerLinkName: 'port-channel20' }), 'must be a trunk'],
  ['a vPC on the peer link', addMember('5', 'port-channel1'), 'already the peer link'],
  ['a vPC on a missing port-channel', addMember('5', 'port-channel5'), 'does not exist'],
])('refuses %s', (_, desiredConfig, expectedText) => {
  expect(vpcArea.findRefusal(config, desiredConfig)).toContain(expectedText);
});

describe('the forms', () => {
  it('require a keepalive source outside the management VRF', () => {
    expect(
      domainFormSchema.safeParse({ ...formValues, source: '', vrfName: 'default' }).error.issues[0].path,
    ).toEqual(['source']);
  });

  it('keep the text of a domain as text', () => {
    expectTextStaysText({
      formSchema: domainFormSchema,
      validValues: formValues,
      textFieldNames: ['domainId', 'rolePriority', 'destination', 'source'],
      planOperations: (values) => vpcArea.nxos.planChange(emptyConfig, setDomain(emptyConfig, values)),
    });
  });

  it('keep the text of a member as text', () => {
    expectTextStaysText({
      formSchema: createMemberFormSchema(config),
      validValues: { vpcId: '20', interfaceName: 'port-channel20' },
      textFieldNames: ['vpcId'],
      planOperations: ({ vpcId, interfaceName }) =>
        vpcArea.nxos.planChange(config, addMember(vpcId, interfaceName)),
    });
  });
});

describe('listVpcProblems', () => {
  const vpc = { id: 10, interfaceName: 'port-channel10', isUp: true, isConsistent: true };
  const status = { domainId: 10, isPeerUp: true, isKeepaliveUp: true, isConsistent: true, vpcs: [vpc] };

  it.each([
    ['a healthy domain', {}, []],
    ['a lost peer', { isPeerUp: false, isConsistent: false }, ['The vPC peer is unreachable']],
    ['a lost keepalive', { isKeepaliveUp: false }, ['The vPC keepalive is down']],
    [
      'an inconsistent vPC',
      { vpcs: [{ ...vpc, isUp: false, isConsistent: false }] },
      ['vPC 10 differs between the peers'],
    ],
  ])('describes %s', (_, overrides, expectedTitles) => {
    expect(listVpcProblems({ ...status, ...overrides }).map(({ title }) => title)).toEqual(expectedTitles);
  });
});
