import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { FailureReason } from '../model/failureReason';
import type { SwitchHealth } from '../model/switchHealth';
import { isSameEndpoint } from '../profiles/endpoint';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import { pinFingerprint, setCredentialRef, storeProfiles } from './profilesSlice';

export type HealthOutcome = { health: SwitchHealth } | { failureReason: FailureReason };

export type HealthCheck = HealthOutcome & {
  /** The profile as it was when the check started. */
  profile: SwitchProfile;
  /** Epoch milliseconds. */
  checkedAt: number;
};

type HealthState = Record<string, HealthCheck>;

/** A cancellation or a phone without a link says nothing about the switch, so its previous result stays. */
function isConclusive(check: HealthCheck): boolean {
  return 'health' in check || !['cancelled', 'offline'].includes(check.failureReason);
}

/** An edit, a new pin or a new password may have removed the cause of a failure. */
function deleteFailedCheck(state: HealthState, profileId: string): void {
  const check = state[profileId];
  if (check && 'failureReason' in check) delete state[profileId];
}

/** Ignores a check of the profile's previous address. */
export function findHealthCheck(state: HealthState, profile: SwitchProfile): HealthCheck | undefined {
  const check = state[profile.id];
  return check && isSameEndpoint(check.profile, profile) ? check : undefined;
}

/** The latest check of each switch. It is never persisted. */
export const healthSlice = createSlice({
  name: 'health',
  initialState: {} as HealthState,
  reducers: {
    recordHealthChecks(state, { payload: checks }: PayloadAction<HealthCheck[]>) {
      for (const check of checks.filter(isConclusive)) state[check.profile.id] = check;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(storeProfiles, (state, { payload }) =>
        payload.forEach(({ id }) => deleteFailedCheck(state, id)),
      )
      .addMatcher(isAnyOf(pinFingerprint, setCredentialRef), (state, { payload }) =>
        deleteFailedCheck(state, payload.profile.id),
      ),
});

export const { recordHealthChecks } = healthSlice.actions;
