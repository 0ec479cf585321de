import { useMutation } from '@tanstack/react-query';
import type { SwitchProfile } from '../lib/profiles/SwitchProfile';
import {
  acceptPendingChange,
  deleteProfile,
  type ProfileEdit,
  replaceCredential,
  saveProfile,
} from '../lib/store/profileCommands';
import { pinFingerprint, selectProfile } from '../lib/store/profilesSlice';
import type { Credential } from '../lib/transport/credential';
import { useAppSelector } from './useAppStore';
import { useRuntime } from './useRuntime';

export function useProfile(profileId: string | undefined): SwitchProfile | undefined {
  return useAppSelector((state) => selectProfile(state, profileId));
}

export function useSaveProfile() {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (edit: ProfileEdit) => saveProfile(runtime, edit) });
}

export function useDeleteProfile() {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (profile: SwitchProfile) => deleteProfile(runtime, profile) });
}

export function useAcceptPendingChange() {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (profile: SwitchProfile) => acceptPendingChange(runtime, profile) });
}

export function useReplaceCredential(profile: SwitchProfile) {
  const runtime = useRuntime();
  return useMutation({
    mutationFn: (credential: Credential) => replaceCredential(runtime, profile, credential),
  });
}

export function usePinFingerprint(): (profile: SwitchProfile, fingerprint: string) => void {
  const { store, services } = useRuntime();
  return (profile, fingerprint) =>
    store.dispatch(pinFingerprint({ profile, fingerprint, time: services.clock.getCurrentTime() }));
}
