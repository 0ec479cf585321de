import { hashKey, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type FailureReason, getFailureReason } from '../lib/model/failureReason';
import type { OverviewWithHistory } from '../lib/model/overviewHistory';
import type { SavedState } from '../lib/model/platform';
import { summarizeHealth } from '../lib/model/switchHealth';
import { type HealthOutcome, recordHealthChecks } from '../lib/store/healthSlice';
import { selectProfile } from '../lib/store/profilesSlice';
import { OVERVIEW_KEY, SAVED_STATE_KEY } from './useOverview';
import { useRuntime } from './useRuntime';
import type { ConnectStep } from './useSwitchConnector';
import { getSwitchQueryKey } from './useSwitchQuery';

const FAILURE_REASONS_BY_OUTCOME = {
  untrusted: 'untrusted',
  certificateChanged: 'pinMismatch',
  missingCredential: 'missingCredential',
  loginRefused: 'unauthorized',
} satisfies Record<string, FailureReason>;

/** Updates the switch's card in the Switch List from what its session reads anyway. It sends no request. */
export function useRecordSessionHealth(profileId: string, step: ConnectStep): void {
  const { store, services } = useRuntime();
  const queryClient = useQueryClient();

  useEffect(() => {
    const profile = selectProfile(store.getState(), profileId);
    const overviewKey = getSwitchQueryKey(profileId, OVERVIEW_KEY);
    const savedStateKey = getSwitchQueryKey(profileId, SAVED_STATE_KEY);

    function recordOutcome(outcome: HealthOutcome, checkedAt = services.clock.getCurrentTime()): void {
      if (profile) store.dispatch(recordHealthChecks([{ ...outcome, profile, checkedAt }]));
    }

    function recordOverview(): void {
      const {
        data: overview,
        error,
        isInvalidated,
      } = queryClient.getQueryState<OverviewWithHistory>(overviewKey) ?? {};
      if (error) return recordOutcome({ failureReason: getFailureReason(error) });
      if (!overview) return;
      // A change invalidates both queries, and each is read again only by a screen that shows it.
      const savedStateQuery = queryClient.getQueryState<SavedState>(savedStateKey);
      const isOutdated = isInvalidated || savedStateQuery?.isInvalidated;
      const savedState = isOutdated ? null : (overview.savedState ?? savedStateQuery?.data ?? null);
      recordOutcome({ health: summarizeHealth(overview, savedState) }, overview.capturedAt);
    }

    if (step.outcome === 'connecting') return;
    if (step.outcome === 'failed') return recordOutcome({ failureReason: getFailureReason(step.error) });
    if (step.outcome !== 'connected')
      return recordOutcome({ failureReason: FAILURE_REASONS_BY_OUTCOME[step.outcome] });

    recordOverview();
    const queryHashes = [overviewKey, savedStateKey].map(hashKey);
    return queryClient.getQueryCache().subscribe((event) => {
      const hasChanged =
        event.type === 'updated' && ['success', 'error', 'invalidate'].includes(event.action.type);
      if (hasChanged && queryHashes.includes(event.query.queryHash)) recordOverview();
    });
  }, [profileId, step, store, services, queryClient]);
}
