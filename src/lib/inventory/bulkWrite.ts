import type { CredentialStore } from '../profiles/createCredentialStore';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { Credential } from '../transport/credential';

export interface BulkWriteState {
  status: 'running' | 'done' | 'cancelled' | 'failed' | 'usernameMissing';
  finishedCount: number;
  switchCount: number;
}

export interface BulkWriteOptions {
  signal?: AbortSignal;
  onProgress?(state: BulkWriteState): void;
}

/**
 * Writes one secure-store item per profile and stops at the first failure. Never rejects.
 * `writtenProfiles` carry their credentialRef; the caller stores them or releases the reserved refs.
 */
export async function writeCredentials(
  credentialStore: CredentialStore,
  profiles: readonly SwitchProfile[],
  getCredential: (profile: SwitchProfile) => Credential,
  { signal, onProgress }: BulkWriteOptions,
): Promise<{ status: 'done' | 'cancelled' | 'failed'; writtenProfiles: SwitchProfile[] }> {
  const writtenProfiles: SwitchProfile[] = [];
  const reportProgress = () =>
    onProgress?.({ status: 'running', finishedCount: writtenProfiles.length, switchCount: profiles.length });

  reportProgress();
  try {
    for (const profile of await credentialStore.reserveCredentialRefs(profiles)) {
      if (signal?.aborted) return { status: 'cancelled', writtenProfiles };
      await credentialStore.saveCredential(profile, getCredential(profile));
      writtenProfiles.push(profile);
      reportProgress();
    }
    return { status: 'done', writtenProfiles };
  } catch {
    return { status: 'failed', writtenProfiles };
  }
}
