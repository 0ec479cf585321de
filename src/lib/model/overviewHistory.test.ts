import { buildInterface, buildOverview } from '../../../test/modelBuilders';
import { appendOverview, MAX_HISTORY_LENGTH } from './overviewHistory';

function listActivities(polls, intervalMs = 30_000) {
  const overviews = polls.map((overrides, index) =>
    buildOverview([buildInterface(overrides)], { capturedAt: index * intervalMs }),
  );
  return overviews.reduce(appendOverview, undefined).interfaceHistories['Ethernet1/1'].activities;
}

it('computes a rate as octet delta × 8 / seconds, exactly above 2^53', () => {
  const activities = listActivities([
    { counters: { inOctets: 2n ** 60n } },
    { counters: { inOctets: 2n ** 60n + 30n } },
  ]);
  expect(activities.at(-1).inBitsPerSecond).toBe(8);
});

it("uses the switch's own rate without a 64-bit octet counter", () => {
  const poll = { outBitsPerSecond: 5000, counters: { outOctets: null } };
  expect(listActivities([poll, poll]).at(-1).outBitsPerSecond).toBe(5000);
});

it('computes an error delta as current minus previous', () => {
  const activities = listActivities([{ counters: { inErrors: 10n } }, { counters: { inErrors: 24n } }]);
  expect(activities.at(-1).inErrorDelta).toBe(14);
});

it('reports a counter reset instead of a negative delta', () => {
  const activities = listActivities([{ counters: { inErrors: 10n } }, { counters: { inErrors: 2n } }]);
  expect(activities.at(-1)).toMatchObject({ wereCountersReset: true, inErrorDelta: null });
});

it('ignores a sample taken one second after the previous one', () => {
  expect(listActivities([{}, {}], 1000)).toHaveLength(1);
});

it('bounds the history', () => {
  expect(listActivities(Array(100).fill({}))).toHaveLength(MAX_HISTORY_LENGTH);
});
