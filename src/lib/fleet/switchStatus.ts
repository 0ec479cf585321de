import { createSelector } from '@reduxjs/toolkit';
import type { FailureReason } from '../model/failureReason';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { AppState } from '../store/createAppStore';
import { findHealthCheck, type HealthCheck } from '../store/healthSlice';
import { selectProfiles } from '../store/profilesSlice';
import { getSkipReason } from './runFleetOperation';

export type SwitchStatus =
  | { type: 'failure'; reason: FailureReason }
  | { type: 'alarms'; alarmCount: number; isCritical: boolean }
  | { type: 'unsaved' | 'incomplete' | 'healthy' };

/** Most urgent first. Empty for a usable switch that has not been checked. */
export function listSwitchStatuses(profile: SwitchProfile, check: HealthCheck | undefined): SwitchStatus[] {
  const skipReason = getSkipReason(profile);
  if (check && 'failureReason' in check) return [{ type: 'failure', reason: check.failureReason }];
  if (skipReason) return [{ type: 'failure', reason: skipReason }];
  if (!check) return [];

  const { alarmCount, hasCriticalAlarm, hasUnsavedChanges, isComplete } = check.health;
  const statuses: SwitchStatus[] = [];
  if (alarmCount > 0) statuses.push({ type: 'alarms', alarmCount, isCritical: hasCriticalAlarm });
  if (hasUnsavedChanges) statuses.push({ type: 'unsaved' });
  if (!isComplete) statuses.push({ type: 'incomplete' });
  return statuses.length > 0 ? statuses : [{ type: 'healthy' }];
}

export const selectProfilesNeedingAttention = createSelector(
  [selectProfiles, (state: AppState) => state.health],
  (profiles, healthState) =>
    profiles.filter((profile) =>
      listSwitchStatuses(profile, findHealthCheck(healthState, profile)).some(
        ({ type }) => type !== 'healthy',
      ),
    ),
);
