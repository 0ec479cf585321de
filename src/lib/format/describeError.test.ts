import { SwitchError } from '../model/switchError';
import { describeError } from './describeError';

it.each([
  ['privilege', 'Account lacks privilege'],
  ['apiUnavailable', 'No management API reachable'],
  ['offline', 'Disconnected'],
])('titles the %s error "%s"', (kind, expectedTitle) => {
  expect(describeError(new SwitchError(kind, 'request failed')).title).toBe(expectedTitle);
});

it("appends the switch's own message", () => {
  const error = new SwitchError('rejected', 'command 1 failed', '% Invalid range\n');
  expect(describeError(error).detail).toMatch(/The switch said: % Invalid range$/);
});

it('omits the developer message of an unexpected error', () => {
  expect(JSON.stringify(describeError(new TypeError('rows is undefined')))).not.toContain('rows');
});
