import { groupProfilesBySite } from './groupProfilesBySite';

function listLabels(...sites) {
  const items = groupProfilesBySite(sites.map((site, index) => ({ id: `switch${index}`, site })));
  return items.map((item) => (item.type === 'site' ? `[${item.site}]` : item.key));
}

it('orders sites naturally, with the switches that have none last', () => {
  expect(listLabels('', 'DC 10', 'DC 2')).toEqual([
    '[DC 2]',
    'switch2',
    '[DC 10]',
    'switch1',
    '[]',
    'switch0',
  ]);
});

it('joins sites that differ only in case or outer spaces', () => {
  expect(listLabels('Head office', ' head Office ')).toEqual(['[Head office]', 'switch0', 'switch1']);
});

it('has no heading when no switch has a site', () => {
  expect(listLabels('', '')).toEqual(['switch0', 'switch1']);
});
