import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SwitchErrorKind } from '../model/switchError';

export type ConnectionStatus = 'connected' | 'disconnected' | 'loginRefused' | 'certificateChanged';

interface ConnectionState {
  isLinkUp: boolean;
  /** The connection error of each profile's latest request. */
  errorKinds: Record<string, SwitchErrorKind | null>;
}

const initialState: ConnectionState = { isLinkUp: true, errorKinds: {} };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    setLinkState(state, { payload: isLinkUp }: PayloadAction<boolean>) {
      state.isLinkUp = isLinkUp;
    },
    setConnectionError(
      state,
      { payload }: PayloadAction<{ profileId: string; kind: SwitchErrorKind | null }>,
    ) {
      state.errorKinds[payload.profileId] = payload.kind;
    },
  },
  selectors: {
    selectConnectionStatus(state, profileId: string): ConnectionStatus {
      const errorKind = state.errorKinds[profileId];
      if (errorKind === 'unauthorized') return 'loginRefused';
      if (errorKind === 'pinMismatch') return 'certificateChanged';
      // One slow view can time out on a reachable switch, so a timeout only marks that view's data as stale.
      return !state.isLinkUp || (errorKind && errorKind !== 'timeout') ? 'disconnected' : 'connected';
    },
  },
});

export const { setLinkState, setConnectionError } = connectionSlice.actions;
export const { selectConnectionStatus } = connectionSlice.selectors;
