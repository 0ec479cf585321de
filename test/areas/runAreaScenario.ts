import { planAreaChange, readAreaConfig } from '../../src/lib/config/areaAccess';
import type { ConfigArea } from '../../src/lib/config/ConfigArea';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';
import type { Operation } from '../../src/lib/drivers/operation';
import type { Platform } from '../../src/lib/model/platform';
import { maskSecrets } from '../../src/lib/model/secret';
import { applyConfigChange, applyRequest } from '../applyConfigChange';
import { createTestConnection, PLATFORM_SWITCHES, type TestConnection } from '../createTestEnvironment';

export interface ScenarioStep<Config> {
  name: string;
  /** Returns the desired configuration, as the form would. It must be idempotent. */
  editConfig(config: Config, platform: Platform): Config;
  isDestructive: boolean;
  /** Another operator's setting that the form does not model, made just before this step. It must survive. */
  unmodelledSetting?: Partial<Record<Platform, { operations: Operation[]; expectedText: string }>>;
}

/** The life of one object on the default topology, usually create, edit and delete. */
export interface AreaScenario<Config extends object = object> {
  name: string;
  area: ConfigArea<Config>;
  /** Defaults to every platform that has the area. */
  platforms?: Platform[];
  prepareSwitch?(testConnection: TestConnection, platform: Platform): unknown;
  steps: ScenarioStep<Config>[];
}

export function listScenarioSwitches({ area, platforms }: AreaScenario) {
  return PLATFORM_SWITCHES.filter(
    ({ platform }) => area[platform] && (platforms?.includes(platform) ?? true),
  );
}

export type StepResult = Awaited<ReturnType<typeof runStep>>;

/** Applies the step, rolls it back, and applies it again for the next step to build on. */
async function runStep(testConnection: TestConnection, area: ConfigArea, step: ScenarioStep<object>) {
  const { driver } = testConnection.connection;
  const { device, requestLog } = testConnection.simulatedSwitch;
  const editConfig = (config: object) => step.editConfig(config, driver.platform);
  const unmodelledOperations = step.unmodelledSetting?.[driver.platform]?.operations;
  if (unmodelledOperations) device.applyOperatorEdit(unmodelledOperations);

  const configBefore = device.getRunningConfig();
  const { plan, record } = await applyConfigChange(testConnection, area, editConfig);
  if (record.state !== 'applied' || !record.checkpointName) {
    throw new Error(`Step "${step.name}" was not applied: ${JSON.stringify(record, null, 2)}`);
  }
  const configAfter = device.getRunningConfig();
  const readBackConfig = maskSecrets(await readAreaConfig(area, driver));
  const desiredConfig = maskSecrets(editConfig(readBackConfig));
  const secondOperations = await planAreaChange(area, driver, readBackConfig, desiredConfig);

  await applyRequest(testConnection, { type: 'rollback', checkpointName: record.checkpointName });
  const configAfterRollback = device.getRunningConfig();
  await applyConfigChange(testConnection, area, editConfig);
  const nativeReadPaths = requestLog
    .filter(({ method, path }) => method === 'GET' && path.startsWith(NATIVE_PATH))
    .map(({ path }) => path);
  return {
    plan,
    nativeReadPaths,
    configBefore,
    configAfter,
    configAfterRollback,
    readBackConfig,
    desiredConfig,
    secondOperations,
  };
}

export async function runAreaScenario(
  scenario: AreaScenario,
  switchName: string,
  osVersion?: string,
): Promise<StepResult[]> {
  const testConnection = await createTestConnection(switchName, {
    definition: osVersion ? { osVersion } : {},
  });
  await scenario.prepareSwitch?.(testConnection, testConnection.connection.driver.platform);
  const results: StepResult[] = [];
  for (const step of scenario.steps) results.push(await runStep(testConnection, scenario.area, step));
  return results;
}
