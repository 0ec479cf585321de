import type { RestconfWrite } from '../../src/lib/drivers/operation';
import {
  type AreaScenario,
  listScenarioSwitches,
  runAreaScenario,
  type StepResult,
} from '../areas/runAreaScenario';
import { validateYang } from './validateYang';

const WRITABLE_RELEASES = ['17.12.1', '17.15.1', '17.18.1'];
const TIMEOUT_MS = 300_000;

/**
 * validate-yang takes the key of a request without a body from its path, and reads this leafref key as a string,
 * which it then rejects. Supplying the key as a number lets it check the same path.
 */
function addScheduleKey(write: RestconfWrite): RestconfWrite {
  const entryNumber = /Cisco-IOS-XE-sla:sla\/schedule=(\d+)$/.exec(write.path)?.[1];
  if (write.method !== 'DELETE' || !entryNumber) return write;
  return { ...write, body: { 'Cisco-IOS-XE-sla:schedule': [{ 'entry-number': Number(entryNumber) }] } };
}

/** Holds the scenarios' IOS-XE requests, and the datastore after each step, to Cisco's YANG modules. */
export function describeAreaYang(scenarios: AreaScenario[]): void {
  describe.each(WRITABLE_RELEASES)('on IOS-XE %s', (release) => {
    const results: StepResult[] = [];
    beforeAll(async () => {
      for (const scenario of scenarios) {
        const iosxeSwitch = listScenarioSwitches(scenario).find(({ platform }) => platform === 'iosxe');
        if (iosxeSwitch) results.push(...(await runAreaScenario(scenario, iosxeSwitch.switchName, release)));
      }
    }, TIMEOUT_MS);

    it(
      'sends valid configuration requests',
      () => {
        const writes = results.flatMap(({ plan }) =>
          plan.operations.filter((operation) => typeof operation === 'object'),
        );
        const readPaths = new Set(results.flatMap(({ nativeReadPaths }) => nativeReadPaths));
        const documents = [
          ...writes.map(addScheduleKey),
          ...[...readPaths].map((path) => ({ method: 'GET', path })),
        ];
        expect(writes).not.toEqual([]);
        expect(validateYang({ mode: 'config', release, documents })).toEqual([]);
      },
      TIMEOUT_MS,
    );

    it(
      'leaves a complete and valid datastore',
      () => {
        const documents = results.map(({ configAfter }) => JSON.parse(configAfter) as object);
        expect(validateYang({ mode: 'config', release, documents, isComplete: true })).toEqual([]);
      },
      TIMEOUT_MS,
    );
  });
}
