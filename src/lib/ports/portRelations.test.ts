import { groupStpStates, listPortLogEntries, listPortNeighbours } from './portRelations';

describe('listPortLogEntries', () => {
  it.each([
    ['Interface GigabitEthernet1/0/1, changed state to down', 1],
    ['bpduguard error detected on Gi1/0/1.', 1],
    ['Interface GigabitEthernet1/0/10, changed state to down', 0],
    ['Interface GigabitEthernet1/0/1.20, changed state to down', 0],
    ['Interface TenGigabitEthernet1/0/1, changed state to down', 0],
  ])('for Gi1/0/1, selects "%s" %d times', (message, expectedCount) => {
    expect(listPortLogEntries([{ message }], 'GigabitEthernet1/0/1')).toHaveLength(expectedCount);
  });
});

describe('listPortNeighbours', () => {
  it.each([
    ['core-1.example.com', 'CORE-1', 1],
    ['core-1', 'core-10', 2],
    ['0000.5e00.5301', '0000.5e00.5302', 2],
  ])('counts %s and %s as %d', (firstName, secondName, expectedCount) => {
    const neighbours = [firstName, secondName].map((deviceName) => ({
      deviceName,
      localInterfaceName: 'Ethernet1/1',
    }));
    expect(listPortNeighbours(neighbours, ['Ethernet1/1'])).toHaveLength(expectedCount);
  });
});

describe('groupStpStates', () => {
  it('joins the instances in which the port has the same state', () => {
    const instances = ['forwarding', 'blocking', 'forwarding'].map((state, index) => ({
      vlanId: index + 1,
      ports: [{ interfaceName: 'Ethernet1/1', role: null, state }],
    }));
    expect(groupStpStates({ instances }, 'Ethernet1/1')).toMatchObject([
      { state: 'forwarding', instances: [{ vlanId: 1 }, { vlanId: 3 }] },
      { state: 'blocking', instances: [{ vlanId: 2 }] },
    ]);
  });
});
