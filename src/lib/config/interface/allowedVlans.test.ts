import fc from 'fast-check';
import { formatVlanList } from '../../model/vlanList';
import { addVlans, mergeAllowedVlans, subtractVlans } from './allowedVlans';

const vlanIdsArbitrary = fc.array(
  fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 4090, max: 4094 })),
  { maxLength: 20 },
);

function checkListPairs(checkPair) {
  fc.assert(fc.property(vlanIdsArbitrary, vlanIdsArbitrary, checkPair), { seed: 1, numRuns: 300 });
}

it('subtracts ranges as sets of IDs', () => {
  checkListPairs((leftIds, rightIds) => {
    const expectedIds = leftIds.filter((vlanId) => !rightIds.includes(vlanId));
    expect(subtractVlans(formatVlanList(leftIds), formatVlanList(rightIds))).toBe(
      formatVlanList(expectedIds),
    );
  });
});

it('adds ranges as sets of IDs', () => {
  checkListPairs((leftIds, rightIds) => {
    expect(addVlans(formatVlanList(leftIds), formatVlanList(rightIds))).toBe(
      formatVlanList([...leftIds, ...rightIds]),
    );
  });
});

it('allows every VLAN on request, even one that another operator has just removed', () => {
  expect(mergeAllowedVlans('10,20', '1-4094', '10')).toBe('1-4094');
});
