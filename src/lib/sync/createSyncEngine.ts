import pLimit from 'p-limit';
import type { AppState } from '../store/createAppStore';
import type { StoreContext } from '../store/profileCommands';
import { updateSyncRun } from '../store/syncRunSlice';
import { updateSyncState } from '../store/syncSlice';
import { applyDeletions } from './applyDeletions';
import { downloadProfiles } from './downloadProfiles';
import { createLinkCode, eraseGroup, joinGroup, refreshMembership, unlinkDevice } from './membership';
import { selectPendingUploads } from './profileVersions';
import { type LinkedDevice, SyncError } from './SyncApi';
import { createSyncContext, type SyncContext } from './SyncContext';
import { uploadProfiles } from './uploadProfiles';

const MAX_RATE_LIMIT_RETRY_COUNT = 3;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

/** True when sync was just turned on, the network link returned, or a profile was edited. */
function isSyncDue(state: AppState, previousState: AppState): boolean {
  if (!state.sync.isEnabled) return false;
  if (!previousState.sync.isEnabled) return true;
  if (state.connection.isLinkUp && !previousState.connection.isLinkUp) return true;
  return (
    state.profiles !== previousState.profiles &&
    selectPendingUploads(state).some(
      ({ id, updatedAt }) => updatedAt !== previousState.profiles[id]?.updatedAt,
    )
  );
}

export function createSyncEngine(storeContext: StoreContext) {
  const { store, services } = storeContext;
  const runExclusively = pLimit(1);
  const openProfileIds: string[] = [];
  let activeSync: Promise<void> | null = null;
  let isSyncRequested = false;

  function isEnabled(): boolean {
    return services.syncApi !== null && store.getState().sync.isEnabled;
  }

  /** Operations run one at a time, so that linking or erasing never overlaps an upload. */
  function enqueueOperation<Result>(
    runOperation: (context: SyncContext) => Promise<Result>,
  ): Promise<Result> {
    return runExclusively(async () => runOperation(await createSyncContext(storeContext)));
  }

  /** Downloading first reveals any earlier upload whose reply was lost. */
  async function exchangeProfiles(context: SyncContext): Promise<void> {
    await refreshMembership(context);
    await downloadProfiles(context);
    await applyDeletions(context, openProfileIds);
    const hasUploads = selectPendingUploads(store.getState()).length > 0;
    const refusals = await uploadProfiles(context);
    await applyDeletions(context, openProfileIds);
    if (!isEnabled()) return;
    store.dispatch(updateSyncRun({ failure: null, refusals }));
    store.dispatch(updateSyncState({ lastSyncedAt: services.clock.getCurrentTime() }));
    if (hasUploads) await refreshMembership(context);
  }

  async function exchangeWithRetries(): Promise<void> {
    for (let retryCount = 0; isEnabled(); retryCount++) {
      try {
        return await enqueueOperation(exchangeProfiles);
      } catch (error) {
        const canRetry =
          error instanceof SyncError &&
          error.kind === 'rateLimited' &&
          retryCount < MAX_RATE_LIMIT_RETRY_COUNT;
        store.dispatch(updateSyncRun({ failure: canRetry ? 'rateLimited' : 'unavailable' }));
        if (!canRetry) return;
        await services.clock.waitForDelay((error.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS) * 1000);
      }
    }
  }

  async function runRequestedSyncs(): Promise<void> {
    store.dispatch(updateSyncRun({ isRunning: true }));
    while (isSyncRequested) {
      isSyncRequested = false;
      await exchangeWithRetries();
    }
    activeSync = null;
    store.dispatch(updateSyncRun({ isRunning: false }));
  }

  /** Calls made during a sync share one further sync. Never rejects: the outcome is in `state.syncRun`. */
  async function syncProfiles(): Promise<void> {
    if (!isEnabled()) return;
    isSyncRequested = true;
    activeSync ??= runRequestedSyncs();
    await activeSync;
  }

  return {
    syncProfiles,

    /** Syncs now and whenever one is due. Returns a function that stops it. */
    startAutomaticSync(): () => void {
      void applyDeletions(storeContext, openProfileIds);
      void syncProfiles();
      let previousState = store.getState();
      return store.subscribe(() => {
        const isDue = isSyncDue(store.getState(), previousState);
        previousState = store.getState();
        if (isDue) void syncProfiles();
      });
    },

    setSyncEnabled(isSyncEnabled: boolean): void {
      store.dispatch(updateSyncState({ isEnabled: isSyncEnabled, wasRemoved: false }));
    },

    /** A session needs its profile, login and change records, so a received deletion waits for the returned function. */
    deferDeletion(profileId: string): () => void {
      openProfileIds.push(profileId);
      return () => {
        openProfileIds.splice(openProfileIds.indexOf(profileId), 1);
        void applyDeletions(storeContext, openProfileIds);
      };
    },

    createLinkCode: () => enqueueOperation(createLinkCode),

    async joinGroup(code: string): Promise<void> {
      await enqueueOperation((context) => joinGroup(context, code));
      void syncProfiles();
    },

    unlinkDevice: (device: LinkedDevice) => enqueueOperation((context) => unlinkDevice(context, device)),

    /** Turns sync off first, which also ends an upload in progress. */
    eraseGroup(): Promise<void> {
      store.dispatch(updateSyncState({ isEnabled: false }));
      return enqueueOperation(eraseGroup);
    },
  };
}
