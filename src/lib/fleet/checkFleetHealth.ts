import { appendOverview } from '../model/overviewHistory';
import { hasErrorKind } from '../model/switchError';
import { summarizeHealth } from '../model/switchHealth';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import { recordHealthChecks } from '../store/healthSlice';
import type { StoreContext } from '../store/profileCommands';
import {
  type FleetOptions,
  type FleetProgress,
  type FleetSwitch,
  runFleetOperation,
} from './runFleetOperation';

/** Comparing a large NX-OS configuration can time out on a switch that is otherwise answering. */
function ignoreTimeout(error: unknown): null {
  if (hasErrorKind(error, 'timeout')) return null;
  throw error;
}

/** Stores each switch's health, or why it was not read, as the switches answer. */
export function checkFleetHealth(
  context: StoreContext,
  profiles: readonly SwitchProfile[],
  { signal, onProgress }: FleetOptions = {},
): Promise<FleetProgress> {
  const { services, store } = context;
  let storedFailureCount = 0;

  async function checkHealth({ profile, driver }: FleetSwitch): Promise<void> {
    const overview = await driver.getOverview();
    const savedState = overview.savedState ?? (await driver.getSavedState().catch(ignoreTimeout));
    const health = summarizeHealth(appendOverview(undefined, overview), savedState);
    store.dispatch(recordHealthChecks([{ profile, checkedAt: overview.capturedAt, health }]));
  }

  function storeNewFailures(progress: FleetProgress): void {
    const checkedAt = services.clock.getCurrentTime();
    const checks = progress.failures
      .slice(storedFailureCount)
      .map(({ profile, reason }) => ({ profile, checkedAt, failureReason: reason }));
    storedFailureCount = progress.failures.length;
    if (checks.length > 0) store.dispatch(recordHealthChecks(checks));
    onProgress?.(progress);
  }

  return runFleetOperation(context, profiles, checkHealth, { signal, onProgress: storeNewFailures });
}
