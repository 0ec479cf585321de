import { selectPortActions } from './selectPortActions';

function selectActions(status, poeStatus) {
  return selectPortActions({ status, kind: 'physical' }, poeStatus && { status: poeStatus });
}

it.each([
  ['up', undefined, 'bouncePort', false],
  ['up', 'off', 'bouncePort', false],
  ['up', 'on', 'cyclePoe', false],
  ['down', 'faulty', 'cyclePoe', true],
  ['errDisabled', 'faulty', 'bouncePort', true],
  ['disabled', 'off', 'enablePort', true],
])('gives status %s with PoE %s the main action %s', (status, poeStatus, mainAction, isMainActionAdvised) => {
  expect(selectActions(status, poeStatus)).toMatchObject({ mainAction, isMainActionAdvised });
});

it('keeps the bounce of a powered port under More', () => {
  expect(selectActions('up', 'on').moreActions).toEqual(['clearCounters', 'bouncePort']);
});

it('offers no restart or shutdown of a port that is shut down', () => {
  expect(selectActions('disabled', 'off')).toMatchObject({
    moreActions: ['clearCounters'],
    canShutDown: false,
  });
});
