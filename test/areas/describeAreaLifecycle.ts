import { type AreaScenario, listScenarioSwitches, runAreaScenario, type StepResult } from './runAreaScenario';

/** The tests that every area passes. The simulator refuses operations that arrive in the wrong order. */
export function describeAreaLifecycle(scenario: AreaScenario): void {
  describe.each(listScenarioSwitches(scenario))(
    `${scenario.name} on $platform`,
    ({ platform, switchName }) => {
      let results: StepResult[] = [];
      beforeAll(async () => {
        results = await runAreaScenario(scenario, switchName);
      });

      describe.each(scenario.steps)('$name', (step) => {
        function getResult(): StepResult {
          const result = results[scenario.steps.indexOf(step)];
          if (!result) throw new Error(`Step "${step.name}" did not run`);
          return result;
        }

        it('reads back as desired', () => {
          expect(getResult().readBackConfig).toEqual(getResult().desiredConfig);
        });

        it('plans nothing a second time', () => {
          expect(getResult().secondOperations).toEqual([]);
        });

        it('is reverted exactly by a rollback', () => {
          expect(getResult().configAfterRollback).toBe(getResult().configBefore);
        });

        it(`is ${step.isDestructive ? '' : 'not '}flagged as destructive`, () => {
          expect(getResult().plan.isDestructive).toBe(step.isDestructive);
        });

        const unmodelledSetting = step.unmodelledSetting?.[platform];
        if (unmodelledSetting) {
          it('keeps a setting that the form does not model', () => {
            expect(getResult().configAfter).toContain(unmodelledSetting.expectedText);
          });
        }
      });
    },
  );
}
