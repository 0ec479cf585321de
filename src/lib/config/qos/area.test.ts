import { z } from 'zod';
import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { qosScenario } from '../../../../test/areas/qosScenarios';
import { buildLiveState } from '../../../../test/modelBuilders';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { removeObject, setObject } from '../objectChanges';
import { qosArea } from './area';
import { createClassMapFormSchema, createPolicyMapFormSchema } from './formSchemas';
import { parseIosxeQosConfig } from './iosxeReading';
import { parseNxosQosConfig } from './nxosReading';
import { createClassMap, createPolicyClass, createPolicyMap, removePolicyMap, setPolicyMap } from './schema';

const NATIVE_PATH = '/restconf/data/Cisco-IOS-XE-native:native';
const UNATTACHED = { in: [], out: [] };

const nxosConfig = parseNxosQosConfig(
  parseConfigTree(`
class-map type qos match-any VOICE
  match dscp 40-41,46
class-map type qos match-all BULK
  match cos 1
class-map type network-qos match-any JUMBO
policy-map type qos EDGE
  class VOICE
    set cos 5
    police cir 5000 kbps bc 200 ms conform transmit violate drop
  class BULK
    police cir percent 10 bc 200 ms conform transmit violate drop
policy-map type qos SYSTEM
system qos
  service-policy type qos input SYSTEM
interface Ethernet1/1
  service-policy type qos input EDGE no-stats
`),
);
const [voiceClass, bulkClass] = nxosConfig.policyMaps.EDGE.classes;

const iosxeConfig = parseIosxeQosConfig({
  interface: { GigabitEthernet: [{ name: '1/0/1' }] },
  policy: {
    'Cisco-IOS-XE-policy:class-map': [
      { name: 'VOICE', prematch: 'match-any', match: { dscp: ['cs5', 'ef'] } },
      { name: 'system-cpp-police-data', prematch: 'match-any' },
      { name: 'DOT1X', type: 'control', subscriber: [null], prematch: 'match-all' },
    ],
  },
});

function setEdgeClasses(classes) {
  return setObject(nxosConfig, 'policyMaps', 'EDGE', createPolicyMap(classes));
}

describeAreaLifecycle(qosScenario);

describe('the readers', () => {
  it('expands an NX-OS DSCP range', () => {
    expect(nxosConfig.classMaps.VOICE.dscpValues).toEqual([40, 41, 46]);
  });

  it('leaves a percentage policer unmodelled', () => {
    expect(bulkClass).toMatchObject({
      policeBitsPerSecond: null,
      unmodelledLines: [expect.stringMatching(/^police/)],
    });
  });

  it('hides the control plane and 802.1X class-maps of IOS-XE', () => {
    expect(Object.keys(iosxeConfig.classMaps)).toEqual(['VOICE']);
  });
});

describe('the NX-OS planner', () => {
  it('creates a class-map with numeric DSCP values', () => {
    const desiredConfig = setObject(
      nxosConfig,
      'classMaps',
      'WEB',
      createClassMap({ dscpValues: [12, 10], aclNames: ['HTTP'] }),
    );
    expect(qosArea.nxos.planChange(nxosConfig, desiredConfig)).toEqual([
      'class-map type qos match-any WEB',
      '  match dscp 10,12',
      '  match access-group name HTTP',
    ]);
  });

  it('removes actions with their whole lines', () => {
    expect(
      qosArea.nxos.planChange(nxosConfig, setEdgeClasses([createPolicyClass('VOICE'), bulkClass])),
    ).toEqual([
      'policy-map type qos EDGE',
      '  class VOICE',
      '    no set cos 5',
      '    no police cir 5000 kbps bc 200 ms conform transmit violate drop',
    ]);
  });

  it('recreates a class that moves behind another', () => {
    expect(qosArea.nxos.planChange(nxosConfig, setEdgeClasses([bulkClass, voiceClass]))).toEqual([
      'policy-map type qos EDGE',
      '  no class VOICE',
      '  class VOICE',
      '    set cos 5',
      '    police cir 5 mbps conform transmit violate drop',
    ]);
  });

  it('detaches a policy-map before deleting it', () => {
    expect(qosArea.nxos.planChange(nxosConfig, removePolicyMap(nxosConfig, 'EDGE'))).toEqual([
      'interface Ethernet1/1',
      '  no service-policy type qos input EDGE',
      'no policy-map type qos EDGE',
    ]);
  });
});

describe('the IOS-XE planner', () => {
  it('deletes a DSCP value by the keyword that the switch holds', () => {
    const desiredConfig = setObject(iosxeConfig, 'classMaps', 'VOICE', createClassMap({ dscpValues: [46] }));
    expect(qosArea.iosxe.planChange(iosxeConfig, desiredConfig)).toEqual([
      { method: 'DELETE', path: `${NATIVE_PATH}/policy/Cisco-IOS-XE-policy:class-map=VOICE/match/dscp=cs5` },
    ]);
  });

  it('creates a policy-map before attaching it', () => {
    const policyMap = createPolicyMap([{ ...createPolicyClass('VOICE'), dscp: 46 }]);
    const desiredConfig = setPolicyMap(iosxeConfig, 'EDGE', policyMap, {
      in: [],
      out: ['GigabitEthernet1/0/1'],
    });
    const actions = [{ 'action-type': 'set', set: { dscp: { 'dscp-val': 'ef' } } }];
    expect(qosArea.iosxe.planChange(iosxeConfig, desiredConfig)).toEqual([
      {
        method: 'PUT',
        path: `${NATIVE_PATH}/policy/Cisco-IOS-XE-policy:policy-map=EDGE`,
        body: {
          'Cisco-IOS-XE-policy:policy-map': [
            { name: 'EDGE', class: [{ name: 'VOICE', 'action-list': actions }] },
          ],
        },
      },
      {
        method: 'PUT',
        path: `${NATIVE_PATH}/interface/GigabitEthernet=1%2F0%2F1/Cisco-IOS-XE-policy:service-policy/output`,
        body: { 'Cisco-IOS-XE-policy:output': 'EDGE' },
      },
    ]);
  });
});

describe('the forms', () => {
  const policyFormSchema = createPolicyMapFormSchema(nxosConfig);
  const buildPolicyValues = ({ name = 'NEW', rate }) => ({
    name,
    classes: [{ ...createPolicyClass('VOICE'), policeBitsPerSecond: rate }],
    interfaceNames: UNATTACHED,
  });
  const planCreation = (section, name, value) => [
    ...qosArea.nxos.planChange(nxosConfig, setObject(nxosConfig, section, name, value)),
    ...qosArea.iosxe.planChange(iosxeConfig, setObject(iosxeConfig, section, name, value)),
  ];

  it.each([
    ['10 Mbps', 10e6],
    [' 1.5g ', 1.5e9],
    ['500 kb/s', 500e3],
    ['64000 bps', 64e3],
    ['', null],
  ])('reads the rate "%s"', (rate, expectedRate) => {
    expect(policyFormSchema.parse(buildPolicyValues({ rate })).classes[0].policeBitsPerSecond).toBe(
      expectedRate,
    );
  });

  it.each(['10000', '7 kbps', '101 Gbps', '1,5 Mbps', '10 MB/s'])('rejects the rate "%s"', (rate) => {
    expect(policyFormSchema.safeParse(buildPolicyValues({ rate })).success).toBe(false);
  });

  it.each([{ name: 'DOT1X' }, { name: 'class-default' }, { cosValues: [] }, { cosValues: [0, 1, 2, 3, 4] }])(
    'rejects an IOS-XE class-map with %j',
    (invalidValues) => {
      const values = { name: 'NEW', ...createClassMap({ cosValues: [1] }), ...invalidValues };
      expect(createClassMapFormSchema(iosxeConfig).safeParse(values).success).toBe(false);
    },
  );

  it('keeps a typed class-map name from becoming a command or a path', () => {
    expectTextStaysText({
      formSchema: createClassMapFormSchema(nxosConfig),
      validValues: { name: 'NEW', ...createClassMap({ cosValues: [1] }) },
      textFieldNames: ['name'],
      planOperations: (values) => planCreation('classMaps', values.name, createClassMap(values)),
    });
  });

  it('keeps text typed into a policy-map from becoming a command or a path', () => {
    expectTextStaysText({
      formSchema: z.preprocess(buildPolicyValues, policyFormSchema),
      validValues: { name: 'NEW', rate: '10 Mbps' },
      textFieldNames: ['name', 'rate'],
      planOperations: ({ name, classes }) => planCreation('policyMaps', name, createPolicyMap(classes)),
    });
  });
});

describe('refusals and impact', () => {
  it('refuses to delete a class-map that a policy-map uses', () => {
    expect(qosArea.findRefusal(nxosConfig, removeObject(nxosConfig, 'classMaps', 'VOICE'))).toMatch(
      'class of EDGE',
    );
  });

  it('refuses to delete a policy-map that is applied to the whole system', () => {
    expect(qosArea.findRefusal(nxosConfig, removePolicyMap(nxosConfig, 'SYSTEM'))).toMatch(
      'in use elsewhere',
    );
  });

  it('scopes a class-map edit to the interfaces of the policy-maps that use it', () => {
    const desiredConfig = setObject(nxosConfig, 'classMaps', 'VOICE', createClassMap({ cosValues: [5] }));
    expect(qosArea.describeChange(nxosConfig, desiredConfig).scope).toEqual({
      interfaceNames: ['Ethernet1/1'],
    });
  });

  it('warns that an attached policer drops traffic', () => {
    const desiredConfig = setEdgeClasses([{ ...voiceClass, policeBitsPerSecond: 1e6 }, bulkClass]);
    expect(qosArea.assessImpact(nxosConfig, desiredConfig, buildLiveState())).toMatchObject([
      { title: 'VOICE traffic above 1 Mbps will be dropped', detail: 'The limit applies inbound on Eth1/1.' },
    ]);
  });
});
