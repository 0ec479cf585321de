import { describeAreaLifecycle } from '../../../../test/areas/describeAreaLifecycle';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { stpScenarios } from '../../../../test/areas/layer2Scenarios';
import { planOnBothPlatforms } from '../../../../test/areas/plannerFixtures';
import {
  createFixedIosxeReader,
  createFixedNxosReader,
  createRelease,
} from '../../../../test/fakes/fixedConfigReaders';
import { buildLiveState } from '../../../../test/modelBuilders';
import { setPorts } from '../shared/layer2Ports';
import { stpArea } from './area';
import { assignPriorities, createPriorityFormSchema, createStpPortFormSchema } from './schema';
import { listStpProblems } from './status';

const MODULE = 'Cisco-IOS-XE-spanning-tree';

function readNxos(text = 'interface Ethernet1/1') {
  return stpArea.nxos.readConfig(createFixedNxosReader(text));
}

function setPriority(config, treeIds, priority) {
  return { ...config, priorities: assignPriorities(config.priorities, [{ treeIds, priority }]) };
}

function buildTree(overrides = {}) {
  const ports = [{ interfaceName: 'Ethernet1/1', role: 'root' }];
  const addresses = { rootMacAddress: '0000.5e00.5302', bridgeMacAddress: '0000.5e00.5303' };
  return {
    instances: [{ name: 'VLAN0010', isRoot: false, rootPriority: 8202, ports, ...addresses, ...overrides }],
  };
}

stpScenarios.forEach(describeAreaLifecycle);

describe('on NX-OS', () => {
  it('changes only the VLANs whose priority differs', async () => {
    const config = await readNxos('spanning-tree vlan 10-11 priority 4096');
    expect(stpArea.nxos.planChange(config, setPriority(config, [11, 12, 13], 4096))).toEqual([
      'spanning-tree vlan 12-13 priority 4096',
    ]);
  });

  it('restores the default priority of MST instance 0', async () => {
    const config = await readNxos('spanning-tree mode mst\nspanning-tree mst 0-1 priority 4096');
    expect(stpArea.nxos.planChange(config, setPriority(config, [0], 32_768))).toEqual([
      'no spanning-tree mst 0 priority',
    ]);
  });

  it('sets a cost and root guard', async () => {
    const config = await readNxos();
    expect(
      stpArea.nxos.planChange(config, setPorts(config, ['Ethernet1/1'], { cost: 10, guard: 'root' })),
    ).toEqual(['interface Ethernet1/1', '  spanning-tree cost 10', '  spanning-tree guard root']);
  });

  it('offers neither channel members nor routed ports', async () => {
    const config = await readNxos(
      'interface port-channel1\ninterface Ethernet1/1\n  channel-group 1\ninterface Ethernet1/2\n  no switchport',
    );
    expect(Object.keys(config.ports)).toEqual(['port-channel1']);
  });

  it('scopes an MST instance to its VLANs', async () => {
    const config = await readNxos(
      'spanning-tree mode mst\nspanning-tree mst configuration\n  instance 1 vlan 10-11\n  instance 1 vlan 30',
    );
    expect(stpArea.describeChange(config, setPriority(config, [1], 0)).scope.vlanIds).toEqual([10, 11, 30]);
  });
});

describe('on IOS-XE', () => {
  it.each([
    [12, 'rapid-pvst', { [`${MODULE}:vlan`]: [{ id: '10', priority: 4096 }] }],
    [18, 'rapid-pvst', { [`${MODULE}:vlan-v2`]: { 'vlan-v2': [{ id: 10, priority: 4096 }] } }],
    [12, 'mst', { [`${MODULE}:mst`]: { 'instance-range': [{ id: 10, priority: 4096 }] } }],
    [
      15,
      'mst',
      { [`${MODULE}:mst`]: { 'instance-range': [{ id: 10, 'priority-root': { priority: 4096 } }] } },
    ],
  ])('sets a priority on 17.%d in %s mode', async (minor, mode, expectedMembers) => {
    const config = await stpArea.iosxe.readConfig(
      createFixedIosxeReader({ 'spanning-tree': { [`${MODULE}:mode`]: mode } }),
    );
    expect(stpArea.iosxe.planChange(config, setPriority(config, [10], 4096), createRelease(minor))).toEqual([
      {
        method: 'PATCH',
        path: '/restconf/data/Cisco-IOS-XE-native:native/spanning-tree',
        body: { 'Cisco-IOS-XE-native:spanning-tree': expectedMembers },
      },
    ]);
  });

  it('never deletes a VLAN entry, which would disable STP', async () => {
    const config = await stpArea.iosxe.readConfig(
      createFixedIosxeReader({ 'spanning-tree': { [`${MODULE}:vlan`]: [{ id: '10', priority: 0 }] } }),
    );
    expect(
      stpArea.iosxe.planChange(config, setPriority(config, [10], 32_768), createRelease(15)),
    ).toMatchObject([{ method: 'PATCH' }]);
  });

  it('lets the entry of one VLAN override a range', async () => {
    const entries = [
      { id: '10', priority: 0 },
      { id: '9-10', priority: 4096 },
    ];
    const config = await stpArea.iosxe.readConfig(
      createFixedIosxeReader({ 'spanning-tree': { [`${MODULE}:vlan`]: entries } }),
    );
    expect(config.priorities).toEqual({ 9: 4096, 10: 0 });
  });
});

describe('typed text', () => {
  it('stays text in the priority form', async () => {
    const config = await readNxos();
    expectTextStaysText({
      formSchema: createPriorityFormSchema(config),
      validValues: { treeIds: '10', priority: 0 },
      textFieldNames: ['treeIds'],
      planOperations: ({ treeIds, priority }) =>
        planOnBothPlatforms(stpArea, config, setPriority(config, treeIds, priority)),
    });
  });

  it('stays text in the port form', async () => {
    const config = await readNxos();
    expectTextStaysText({
      formSchema: createStpPortFormSchema(config),
      validValues: { interfaceNames: ['Ethernet1/1'], cost: '4', guard: 'root' },
      textFieldNames: ['cost'],
      planOperations: ({ interfaceNames, ...port }) =>
        planOnBothPlatforms(stpArea, config, setPorts(config, interfaceNames, port)),
    });
  });
});

describe('impact', () => {
  it.each([
    ['below the root', 4096, buildTree(), ['This switch will become the root bridge']],
    ['above the root', 12_288, buildTree(), []],
    ['tied, with a higher MAC address', 8192, buildTree(), []],
    [
      'tied, with a lower MAC address',
      8192,
      buildTree({ bridgeMacAddress: '0000.5e00.5301' }),
      ['This switch will become the root bridge'],
    ],
    [
      'raised on the root',
      61_440,
      buildTree({ isRoot: true }),
      ['This switch may stop being the root bridge'],
    ],
    ['lowered on the root', 0, buildTree({ isRoot: true }), []],
    ['set without live state', 0, null, ['The root bridge may change']],
  ])('judges a priority %s', async (_description, priority, spanningTree, expectedTitles) => {
    const config = await readNxos();
    const impacts = stpArea.assessImpact(
      config,
      setPriority(config, [10], priority),
      buildLiveState({ spanningTree }),
    );
    expect(impacts).toMatchObject(expectedTitles.map((title) => ({ severity: 'danger', title })));
  });

  it.each([
    [
      { cost: null, guard: 'root' },
      { severity: 'danger', title: 'Root guard will block Eth1/1' },
    ],
    [
      { cost: 99, guard: null },
      { severity: 'warning', title: 'Traffic may move to or from Eth1/1' },
    ],
  ])('warns about %j on the root port', async (port, expectedImpact) => {
    const config = await readNxos();
    const liveState = buildLiveState({ spanningTree: buildTree() });
    expect(stpArea.assessImpact(config, setPorts(config, ['Ethernet1/1'], port), liveState)).toMatchObject([
      expectedImpact,
    ]);
  });

  it('treats the guard of a vPC as a type-1 parameter', async () => {
    const config = await readNxos('interface port-channel10');
    const liveState = buildLiveState({ vpcStatus: { vpcs: [{ interfaceName: 'port-channel10' }] } });
    expect(
      stpArea.assessImpact(
        config,
        setPorts(config, ['port-channel10'], { cost: null, guard: 'loop' }),
        liveState,
      ),
    ).toMatchObject([{ severity: 'danger', needsVpcPeerChange: true }]);
  });
});

it('reports an inconsistent port', () => {
  const ports = [
    { interfaceName: 'Ethernet1/1', state: 'broken' },
    { interfaceName: 'Ethernet1/2', state: 'blocking' },
  ];
  expect(listStpProblems(buildTree({ ports }))).toMatchObject([
    { title: 'Spanning Tree has blocked Eth1/1 as inconsistent' },
  ]);
});
