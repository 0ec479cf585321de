import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { resetSyncState } from './syncSlice';

export type RefusalReason = 'clockAhead' | 'groupFull' | 'invalidProfile';

interface SyncRunState {
  isRunning: boolean;
  failure: 'unavailable' | 'rateLimited' | null;
  /** The profiles that the server refused, by ID. */
  refusals: Record<string, RefusalReason>;
}

const initialState: SyncRunState = { isRunning: false, failure: null, refusals: {} };

/** The progress and outcome of the latest sync. It is never persisted. */
export const syncRunSlice = createSlice({
  name: 'syncRun',
  initialState,
  reducers: {
    updateSyncRun(state, { payload }: PayloadAction<Partial<SyncRunState>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) => builder.addCase(resetSyncState, () => initialState),
});

export const { updateSyncRun } = syncRunSlice.actions;
