import { sortNaturally } from './naturalSort';

it('orders embedded numbers by value', () => {
  expect(sortNaturally(['Eth1/10', 'eth1/2', 'Eth2/1'])).toEqual(['eth1/2', 'Eth1/10', 'Eth2/1']);
});
