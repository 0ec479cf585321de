import { useEffect } from 'react';
import type { ChangePlan } from '../lib/changes/ChangeDefinition';
import { compareHealth, readHealth, summarizeHealth } from '../lib/changes/compareHealth';
import { type ChangeRecord, mayHaveChangedSwitch } from '../lib/changes/history/ChangeRecord';
import { useRuntime } from './useRuntime';
import { useSwitchQuery } from './useSwitchQuery';

/** Links, LACP and STP converge within a minute, which the usual poll interval would sample once or twice. */
const CONVERGENCE_SECONDS = 60;
const CONVERGENCE_POLL_INTERVAL_MS = 6000;

/** Compares the switch with its state at the preview. Returns null where there is nothing to compare. */
export function useChangeHealth(plan: ChangePlan, record: ChangeRecord) {
  const { clock } = useRuntime().services;
  const { finishedAt } = record;
  const isApplicable =
    plan.liveState.interfaces !== null &&
    finishedAt !== null &&
    record.state !== 'rolledBack' &&
    mayHaveChangedSwitch(record);
  const { data, isError, isEnabled, refetch } = useSwitchQuery(
    ['changeHealth', record.id],
    async (driver) => {
      const health = await readHealth(driver, plan.liveState);
      return {
        findings: compareHealth(plan.liveState, health, plan),
        summary: summarizeHealth(health),
        elapsedSeconds: Math.max(1, (clock.getCurrentTime() - (finishedAt ?? 0)) / 1000),
      };
    },
    { isEnabled: isApplicable },
  );

  useEffect(() => {
    if (!isEnabled || !data || data.elapsedSeconds >= CONVERGENCE_SECONDS) return;
    const timer = setTimeout(() => void refetch({ cancelRefetch: false }), CONVERGENCE_POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, data, refetch]);

  return isApplicable ? { comparison: data, isError } : null;
}
