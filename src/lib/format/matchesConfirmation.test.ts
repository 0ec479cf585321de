import { matchesConfirmation } from './matchesConfirmation';

it.each(['VLAN 30', 'vlan 30', '  VLAN   30 '])('accepts "%s" for VLAN 30', (typedText) => {
  expect(matchesConfirmation(typedText, 'VLAN 30')).toBe(true);
});

it.each(['VLAN 3', 'VLAN 300', 'VLAN 3 0', '30'])('rejects "%s" for VLAN 30', (typedText) => {
  expect(matchesConfirmation(typedText, 'VLAN 30')).toBe(false);
});

it('rejects blank text even when expectedText is blank', () => {
  expect(matchesConfirmation('', '')).toBe(false);
});
