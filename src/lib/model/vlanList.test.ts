import fc from 'fast-check';
import { formatVlanList, isVlanInList, parseVlanList } from './vlanList';

it('parses the separators that people type', () => {
  expect(parseVlanList(' 30; 10 , 20 – 22 10')).toEqual([10, 20, 21, 22, 30]);
});

it.each(['0', '4095', '20-10', 'ten'])('rejects %s', (text) => {
  expect(parseVlanList(text)).toBeNull();
});

it('finds no VLAN in an empty list', () => {
  expect(isVlanInList(1, '')).toBe(false);
});

it('parses every formatted list back to its IDs', () => {
  const property = fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 40 })), (vlanIds) => {
    expect(new Set(parseVlanList(formatVlanList(vlanIds)))).toEqual(new Set(vlanIds));
  });
  fc.assert(property, { seed: 1 });
});
