import { buildInterface, buildOverview } from '../../../test/modelBuilders';
import { listAlarms } from './alarms';
import { appendOverview } from './overviewHistory';

function listAlarmTypes(...overviews) {
  return listAlarms(overviews.reduce(appendOverview, undefined)).map(({ type }) => type);
}

function buildEnvironmentOverview(environment) {
  const data = { fans: [], powerSupplies: [], temperatureSensors: [], ...environment };
  return buildOverview([], { environment: { data, error: null } });
}

it('lists critical alarms before warnings', () => {
  const overview = buildEnvironmentOverview({
    powerSupplies: [{ status: 'unpowered' }],
    fans: [{ status: 'failed' }],
    temperatureSensors: [{ status: 'minor' }],
  });
  expect(listAlarmTypes(overview)).toEqual(['fan', 'powerSupply', 'temperature']);
});

it('raises no alarm for an empty bay', () => {
  expect(listAlarmTypes(buildEnvironmentOverview({ powerSupplies: [{ status: 'absent' }] }))).toEqual([]);
});

it('raises an alarm for an err-disabled port', () => {
  expect(listAlarmTypes(buildOverview([buildInterface({ status: 'errDisabled' })]))).toEqual(['errDisabled']);
});

it.each([
  [500n, []],
  [501n, ['risingErrors']],
])('compares an error count of %s with the previous 500', (inErrors, expectedTypes) => {
  const firstPoll = buildOverview([buildInterface({ counters: { inErrors: 500n } })]);
  const secondPoll = buildOverview([buildInterface({ counters: { inErrors } })], { capturedAt: 30_000 });
  expect(listAlarmTypes(firstPoll, secondPoll)).toEqual(expectedTypes);
});
