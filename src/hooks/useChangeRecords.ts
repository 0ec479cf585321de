import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { type ChangeRecord, isAwaitingReadBack } from '../lib/changes/history/ChangeRecord';
import { recoverChanges } from '../lib/changes/recoverChanges';
import { useRuntime } from './useRuntime';
import { getSwitchQueryKey, useSwitchQuery } from './useSwitchQuery';
import { useSwitchSession } from './useSwitchSession';

/** Newest first. It needs no connection. */
export function useChangeRecords(profileId: string): ChangeRecord[] {
  const { records } = useRuntime().changeStore;
  return useSyncExternalStore(records.addListener, () => records.listDocuments(profileId));
}

export function useChangeRecord(profileId: string, recordId: string | undefined): ChangeRecord | undefined {
  return useChangeRecords(profileId).find(({ id }) => id === recordId);
}

/** While an outcome is unknown, reads it back on connecting, on returning to the foreground and at each poll. */
export function useChangeRecovery(): void {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { connection } = useSwitchSession();
  const { profileId } = connection;
  const hasUnknownOutcome = useChangeRecords(profileId).some(isAwaitingReadBack);
  useSwitchQuery(['changeRecovery'], () => recoverChanges(runtime, connection).then(() => null), {
    isEnabled: hasUnknownOutcome,
  });

  useEffect(() => {
    if (!hasUnknownOutcome) return;
    // The write may have finished after the views were last read.
    return () => void queryClient.invalidateQueries({ queryKey: getSwitchQueryKey(profileId) });
  }, [hasUnknownOutcome, queryClient, profileId]);
}
