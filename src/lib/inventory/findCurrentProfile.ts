import { isSameEndpoint } from '../profiles/endpoint';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { AppStore } from '../store/createAppStore';
import { selectProfile } from '../store/profilesSlice';

/** The stored version of `profile`, unless it was deleted or given another address during a bulk operation. */
export function findCurrentProfile(store: AppStore, profile: SwitchProfile): SwitchProfile | undefined {
  const currentProfile = selectProfile(store.getState(), profile.id);
  return currentProfile && isSameEndpoint(currentProfile, profile) ? currentProfile : undefined;
}
