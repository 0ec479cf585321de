import { compareHealth, summarizeHealth } from './compareHealth';

function createSnapshot({
  status = 'up',
  memberState = 'bundled',
  stpState = 'forwarding',
  rootMacAddress = 'a',
  isPeerUp = true,
} = {}) {
  const interfaceName = 'Ethernet1/1';
  return {
    interfaces: [{ name: interfaceName, kind: 'physical', status }],
    portChannels: [{ name: 'port-channel1', members: [{ interfaceName, state: memberState }] }],
    spanningTree: {
      instances: [
        { name: 'VLAN0010', vlanId: 10, rootMacAddress, ports: [{ interfaceName, state: stpState }] },
      ],
    },
    vpcStatus: { isPeerUp, isKeepaliveUp: true, isConsistent: true, vpcs: [] },
  };
}

const UNRELATED_CHANGE = { scope: {}, isDestructive: false };

it.each([
  [{ status: 'down', memberState: 'down' }, 'Eth1/1 went down'],
  [{ status: 'errDisabled' }, 'Eth1/1 became err-disabled'],
  [{ memberState: 'suspended' }, 'Eth1/1 left the port-channel'],
  [{ stpState: 'blocking' }, 'Spanning Tree now blocks Eth1/1'],
  [{ rootMacAddress: 'b' }, 'The spanning-tree root of VLAN0010 changed'],
  [{ isPeerUp: false }, 'The vPC peer is down'],
])('reports %j as unexpected', (overrides, text) => {
  expect(compareHealth(createSnapshot(), createSnapshot(overrides), UNRELATED_CHANGE)).toEqual([
    { text, isExpected: false },
  ]);
});

it.each([true, false])(
  'expects a member of the edited channel to go down only if isDestructive (%s)',
  (isDestructive) => {
    const change = { scope: { interfaceNames: ['port-channel1'] }, isDestructive };

    expect(compareHealth(createSnapshot(), createSnapshot({ status: 'down' }), change)[0].isExpected).toBe(
      isDestructive,
    );
  },
);

it('expects the access ports of a deleted VLAN to go down', () => {
  const before = {
    ...createSnapshot(),
    switchports: [{ interfaceName: 'Ethernet1/1', mode: 'access', accessVlanId: 10 }],
  };

  const [finding] = compareHealth(before, createSnapshot({ status: 'down' }), {
    scope: { vlanIds: [10] },
    isDestructive: true,
  });

  expect(finding.isExpected).toBe(true);
});

it('reports nothing for a table that could not be read again', () => {
  expect(
    compareHealth(createSnapshot(), { ...createSnapshot(), portChannels: null }, UNRELATED_CHANGE),
  ).toEqual([]);
});

it('summarises only what was compared', () => {
  expect(summarizeHealth({ ...createSnapshot(), vpcStatus: null })).toBe('1 port up; STP unchanged');
});
