import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { setConnectionError } from './connectionSlice';
import { setCredentialRef, storeProfiles } from './profilesSlice';

/** `oneSwitch` when other switches had just accepted the login; otherwise its password may be stale everywhere. */
type RefusalScope = 'oneSwitch' | 'allSwitches';

/**
 * The profiles whose saved login was refused, until that login is replaced or accepted. Without this, each
 * repeated search would add a failed login.
 */
export const loginRefusalsSlice = createSlice({
  name: 'loginRefusals',
  initialState: {} as Record<string, RefusalScope>,
  reducers: {
    recordLoginRefusal(state, { payload }: PayloadAction<{ profileId: string; scope: RefusalScope }>) {
      state[payload.profileId] = payload.scope;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(setConnectionError, (state, { payload: { profileId, kind } }) => {
        if (kind === 'unauthorized') state[profileId] ??= 'allSwitches';
        if (kind === null) delete state[profileId];
      })
      .addCase(setCredentialRef, (state, { payload }) => {
        delete state[payload.profile.id];
      })
      .addCase(storeProfiles, (state, { payload: profiles }) => {
        for (const { id } of profiles) delete state[id];
      }),
});

export const { recordLoginRefusal } = loginRefusalsSlice.actions;
