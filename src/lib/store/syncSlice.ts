import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { switchProfileSchema } from '../profiles/SwitchProfile';

export const linkedDeviceSchema = z.object({
  id: z.guid(),
  name: z.string().nullable(),
  linkedAt: z.iso.datetime(),
  isCurrent: z.boolean(),
});

const profileVersionSchema = switchProfileSchema.pick({ updatedAt: true, deleted: true });

export const syncStateSchema = z.object({
  isEnabled: z.boolean(),
  /** Sync turned itself off, because this device was unlinked or its group was erased. */
  wasRemoved: z.boolean(),
  /** The group's devices at the last contact; empty while this device has no group. */
  devices: z.array(linkedDeviceSchema),
  since: z.iso.datetime().nullable(),
  /** The server's version of each profile. A local version that differs is a pending upload. */
  serverVersions: z.record(z.string(), profileVersionSchema),
  /** Epoch milliseconds. */
  lastSyncedAt: z.number().nullable(),
});

export type ProfileVersion = z.infer<typeof profileVersionSchema>;
type SyncState = z.infer<typeof syncStateSchema>;

export const initialSyncState: SyncState = {
  isEnabled: false,
  wasRemoved: false,
  devices: [],
  since: null,
  serverVersions: {},
  lastSyncedAt: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState: initialSyncState,
  reducers: {
    updateSyncState(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
    recordServerVersions(state, { payload: records }: PayloadAction<(ProfileVersion & { id: string })[]>) {
      for (const { id, updatedAt, deleted } of records) state.serverVersions[id] = { updatedAt, deleted };
    },
    resetSyncState: (_state, { payload }: PayloadAction<Pick<SyncState, 'wasRemoved'>>) => ({
      ...initialSyncState,
      ...payload,
    }),
  },
});

export const { updateSyncState, recordServerVersions, resetSyncState } = syncSlice.actions;
