import { buildOpticalReading, buildTransceiver } from '../../../test/portBuilders';
import { assessOpticalReading, findWorstOpticalFault } from './optics';

describe('assessOpticalReading', () => {
  it.each([
    [-14.1, 'lowAlarm'],
    [-14, 'lowWarning'],
    [-10, 'normal'],
    [-1, 'normal'],
    [0, 'highWarning'],
    [2.1, 'highAlarm'],
  ])('rates %d dBm as %s', (value, expectedLevel) => {
    expect(assessOpticalReading(buildOpticalReading(value))).toBe(expectedLevel);
  });

  it.each([null, 0])('gives no rating when every threshold is %s', (threshold) => {
    const reading = {
      value: -3,
      lowAlarm: threshold,
      lowWarning: threshold,
      highWarning: threshold,
      highAlarm: threshold,
    };
    expect(assessOpticalReading(reading)).toBeNull();
  });
});

describe('findWorstOpticalFault', () => {
  it('prefers an alarm on a later lane to a warning on an earlier one', () => {
    expect(findWorstOpticalFault(buildTransceiver(-11, -3, -30, -3))).toMatchObject({
      laneNumber: 3,
      level: 'lowAlarm',
    });
  });

  it('finds none within the thresholds', () => {
    expect(findWorstOpticalFault(buildTransceiver(-3))).toBeUndefined();
  });
});
