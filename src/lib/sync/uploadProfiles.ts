import pLimit from 'p-limit';
import { applyPendingChange } from '../profiles/pendingChange';
import { getNextUpdatedAt } from '../profiles/profileEdits';
import { storeSyncedProfiles } from '../store/profilesSlice';
import type { RefusalReason } from '../store/syncRunSlice';
import { receiveRecords } from './downloadProfiles';
import { pickSyncedFields } from './pickSyncedFields';
import { isAwaitingUpload, selectPendingUploads } from './profileVersions';
import { type SyncedProfile, SyncError, type SyncErrorKind } from './SyncApi';
import type { SyncContext } from './SyncContext';

type Refusals = Record<string, RefusalReason>;

const CONCURRENT_UPLOAD_COUNT = 4;
/** Replies are stored per batch, because each store update persists every profile. */
const BATCH_SIZE = 200;

/** The errors that concern one record. Any other error ends the sync. */
const REFUSAL_REASONS: Partial<Record<SyncErrorKind, RefusalReason>> = {
  timestampInFuture: 'clockAhead',
  profileLimitExceeded: 'groupFull',
  invalidRequest: 'invalidProfile',
  bodyTooLarge: 'invalidProfile',
};

/** Reads the profile when its turn comes, since it may have been edited or excluded since it was queued. */
async function uploadProfile(
  { store, syncApi, installId }: SyncContext,
  profileId: string,
): Promise<SyncedProfile | null> {
  const { profiles, sync } = store.getState();
  const profile = profiles[profileId];
  if (!sync.isEnabled || !profile || !isAwaitingUpload(profile, sync.serverVersions[profileId])) return null;
  // Without its pending change, an unrelated edit would undo that change on the other devices.
  return syncApi.putProfile(installId, { id: profileId, ...pickSyncedFields(applyPendingChange(profile)) });
}

/** Settles only when no request is in flight, so that none can follow an erase. */
async function uploadBatch(context: SyncContext, profileIds: string[]): Promise<Refusals> {
  const winningRecords: SyncedProfile[] = [];
  const refusals: Refusals = {};
  const errors: unknown[] = [];

  async function collectOutcome(profileId: string): Promise<void> {
    if (errors.length > 0) return;
    try {
      const winningRecord = await uploadProfile(context, profileId);
      if (winningRecord) winningRecords.push(winningRecord);
    } catch (error) {
      const reason = error instanceof SyncError && REFUSAL_REASONS[error.kind];
      if (reason) refusals[profileId] = reason;
      else errors.push(error);
    }
  }

  const limitConcurrency = pLimit(CONCURRENT_UPLOAD_COUNT);
  await Promise.all(profileIds.map((profileId) => limitConcurrency(collectOutcome, profileId)));
  receiveRecords(context.store, winningRecords);
  if (errors.length > 0) throw errors[0];
  return refusals;
}

/** An edit made while the clock was ahead would otherwise stay refused after the clock is corrected. */
function correctFutureTimestamps({ store, services }: SyncContext, refusals: Refusals): void {
  const { profiles, sync } = store.getState();
  const currentTime = services.clock.getCurrentTime();
  const correctedProfiles = Object.values(profiles)
    .filter(({ id }) => refusals[id] === 'clockAhead')
    .flatMap((profile) => {
      const serverVersion = sync.serverVersions[profile.id];
      const updatedAt = serverVersion
        ? getNextUpdatedAt(serverVersion, currentTime)
        : new Date(currentTime).toISOString();
      return updatedAt < profile.updatedAt ? { ...profile, updatedAt } : [];
    });
  store.dispatch(storeSyncedProfiles(correctedProfiles));
}

export async function uploadProfiles(context: SyncContext): Promise<Refusals> {
  // Deletions are uploaded first, because they free capacity in a full group.
  const profileIds = [...selectPendingUploads(context.store.getState())]
    .sort((left, right) => Number(right.deleted) - Number(left.deleted))
    .map(({ id }) => id);
  const refusals: Refusals = {};
  for (let startIndex = 0; startIndex < profileIds.length; startIndex += BATCH_SIZE) {
    Object.assign(
      refusals,
      await uploadBatch(context, profileIds.slice(startIndex, startIndex + BATCH_SIZE)),
    );
  }
  correctFutureTimestamps(context, refusals);
  return refusals;
}
