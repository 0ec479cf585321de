import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import type { FollowUpOffer } from '../lib/changes/ChangeDefinition';
import { type ChangeRecord, isAwaitingReadBack } from '../lib/changes/history/ChangeRecord';
import { findFollowUpOffer } from '../lib/changes/history/recordOffers';
import { recoverChanges } from '../lib/changes/recoverChanges';
import { readBackUntil } from '../lib/changes/verifyChange';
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

/** The record's offer, unless the switch shows that nothing is left to restore. A late write can bring it back. */
export function useFollowUpOffer(record: ChangeRecord): FollowUpOffer | null {
  const runtime = useRuntime();
  const { connection } = useSwitchSession();
  const offer = findFollowUpOffer(record);
  const { data: readBack, isLoading } = useSwitchQuery(
    ['followUp', record.id],
    () => readBackUntil({ runtime, connection }, record, 0),
    { isEnabled: offer !== null },
  );
  return isLoading || (readBack && readBack !== 'differs') ? null : offer;
}
