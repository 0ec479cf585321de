import { listHardwareParts } from './hardwareParts';

const EMPTY_ENVIRONMENT = { fans: [], powerSupplies: [], temperatureSensors: [] };

it('lists a failed fan before the working ones', () => {
  const fans = [
    { name: 'Fan1', status: 'ok' },
    { name: 'Fan2', status: 'failed' },
  ];
  expect(listHardwareParts({ ...EMPTY_ENVIRONMENT, fans })).toMatchObject([
    { name: 'Fan2' },
    { name: 'Fan1' },
  ]);
});

it('lists the busiest process first', () => {
  const processes = [null, 0.5, 12].map((cpuPercent, processId) => ({ processId, name: 'bgp', cpuPercent }));
  expect(listHardwareParts(null, undefined, processes).map(({ reading }) => reading)).toEqual([
    '12.0%',
    '0.5%',
    null,
  ]);
});

it('draws no load for a supply whose capacity is 0 W', () => {
  const powerSupplies = [{ name: 'PSU 1', model: null, status: 'ok', outputWatts: 90, capacityWatts: 0 }];
  expect(listHardwareParts({ ...EMPTY_ENVIRONMENT, powerSupplies })[0].loadPercent).toBeUndefined();
});
