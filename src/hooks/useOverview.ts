import { type QueryClient, useQueryClient } from '@tanstack/react-query';
import type { Overview } from '../lib/model/overview';
import { appendOverview, type OverviewWithHistory } from '../lib/model/overviewHistory';
import type { SavedState } from '../lib/model/platform';
import { getSwitchQueryKey, type SwitchQueryOptions, useSwitchQuery } from './useSwitchQuery';
import { useConnectionStatus, useSwitchSession } from './useSwitchSession';

export const OVERVIEW_KEY = ['overview'];
export const SAVED_STATE_KEY = ['savedState'];

/** Stores the overview that connecting read, so that the Dashboard needs no request of its own. */
export function seedOverview(queryClient: QueryClient, profileId: string, overview: Overview): void {
  queryClient.setQueryData<OverviewWithHistory>(getSwitchQueryKey(profileId, OVERVIEW_KEY), (previous) =>
    appendOverview(previous, overview),
  );
}

/** One query serves the Dashboard and every view of interfaces. */
export function useOverview(options?: SwitchQueryOptions) {
  const queryClient = useQueryClient();
  const { profile } = useSwitchSession();
  return useSwitchQuery(
    OVERVIEW_KEY,
    async (driver) => {
      const overview = await driver.getOverview();
      return appendOverview(queryClient.getQueryData(getSwitchQueryKey(profile.id, OVERVIEW_KEY)), overview);
    },
    options,
  );
}

/** Polls while the switch is unreachable, so that a screen without a query of its own recovers too. */
export function useReconnectPolling(): void {
  useOverview({ isEnabled: useConnectionStatus() === 'disconnected' });
}

/** `data` is undefined until the first read succeeds. */
export function useSavedStateRead(): { data: SavedState | undefined; error: unknown } {
  const overviewSavedState = useOverview().data?.savedState;
  const query = useSwitchQuery(SAVED_STATE_KEY, (driver) => driver.getSavedState(), {
    isEnabled: overviewSavedState === null,
  });
  return { data: overviewSavedState ?? query.data, error: query.error };
}

export function useSavedState(): SavedState {
  return useSavedStateRead().data ?? 'unknown';
}
