import { diffConfigLines } from './diffConfigLines';

const MARKERS = { added: '+', removed: '-', context: ' ' };
const formatDiff = (currentLines, desiredLines) =>
  diffConfigLines(currentLines, desiredLines).map(({ kind, text }) => MARKERS[kind] + text);

it('shows an edited line under its parent and omits the rest', () => {
  expect(formatDiff(['vlan 1', 'vlan 2', '  name A'], ['vlan 1', 'vlan 2', '  name B'])).toEqual([
    ' vlan 2',
    '-  name A',
    '+  name B',
  ]);
});

it('does not match equal lines under different parents', () => {
  expect(formatDiff(['vlan 1', '  shutdown'], ['vlan 2', '  shutdown'])).toEqual([
    '-vlan 1',
    '-  shutdown',
    '+vlan 2',
    '+  shutdown',
  ]);
});

it('lists every line of a rewrite that is too large to align', () => {
  const createAcl = (offset) => [
    'ip access-list A',
    ...Array.from({ length: 500 }, (_, index) => `  ${index + offset} permit ip any any`),
  ];

  expect(formatDiff(createAcl(1), createAcl(1001))).toHaveLength(1001);
});
