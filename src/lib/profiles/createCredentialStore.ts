import { z } from 'zod';
import type { KeyValueStorage, SecureStore } from '../services/AppServices';
import type { Credential } from '../transport/credential';
import { isSameEndpoint } from './endpoint';
import type { SwitchProfile } from './SwitchProfile';

type CredentialOwner = Pick<SwitchProfile, 'host' | 'port' | 'credentialRef'>;

export interface CredentialStore {
  /** Returns null unless a credential was saved for this host and port. */
  loadCredential(profile: CredentialOwner): Promise<Credential | null>;
  /** Returns the profile's credentialRef. */
  saveCredential(profile: CredentialOwner, credential: Credential): Promise<string>;
  deleteCredential(profile: CredentialOwner): Promise<void>;
  /** Gives a credentialRef to each profile without one, and records the new refs for `releaseReservedRefs`. */
  reserveCredentialRefs(profiles: readonly SwitchProfile[]): Promise<SwitchProfile[]>;
  /** Deletes what an interrupted bulk write left behind: reserved items that no saved profile refers to. */
  releaseReservedRefs(savedProfiles: readonly CredentialOwner[]): Promise<void>;
}

const CREDENTIAL_COUNT_KEY = 'credentialCount';
const INSTALL_MARKER_KEY = 'isInstalled';
const RESERVED_REFS_KEY = 'reservedCredentialRefs';

const storedCredentialSchema = z.object({
  username: z.string(),
  password: z.string(),
  host: z.string(),
  port: z.number(),
});

function formatRef(index: number): string {
  return `credential.${index}`;
}

/**
 * iOS keeps keychain items after the app is deleted, and expo-secure-store cannot list them.
 * Items are therefore numbered, so that the first launch after a reinstall can delete them all.
 */
export function createCredentialStore(secureStore: SecureStore, storage: KeyValueStorage): CredentialStore {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(runTask);
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function readCredentialCount(): Promise<number> {
    return Number((await secureStore.getItem(CREDENTIAL_COUNT_KEY)) ?? 0);
  }

  async function deleteOrphanedCredentials(): Promise<void> {
    if (storage.getString(INSTALL_MARKER_KEY)) return;
    const credentialCount = await readCredentialCount();
    for (let index = 0; index < credentialCount; index++) await secureStore.deleteItem(formatRef(index));
    storage.set(INSTALL_MARKER_KEY, 'true');
  }

  /** Returns the first of `indexCount` consecutive indexes. */
  async function allocateIndexes(indexCount: number): Promise<number> {
    // If the deletion at launch failed, a later launch would otherwise delete this credential too.
    await deleteOrphanedCredentials();
    const credentialCount = await readCredentialCount();
    await secureStore.setItem(CREDENTIAL_COUNT_KEY, String(credentialCount + indexCount));
    return credentialCount;
  }

  function readReservedRefs(): string[] {
    return storage.getString(RESERVED_REFS_KEY)?.split(',') ?? [];
  }

  async function reserveCredentialRefs(profiles: readonly SwitchProfile[]): Promise<SwitchProfile[]> {
    const missingCount = profiles.filter(({ credentialRef }) => credentialRef === null).length;
    if (missingCount === 0) return [...profiles];
    const firstIndex = await allocateIndexes(missingCount);
    const newRefs = Array.from({ length: missingCount }, (_, offset) => formatRef(firstIndex + offset));
    storage.set(RESERVED_REFS_KEY, [...readReservedRefs(), ...newRefs].join(','));
    return profiles.map((profile) => ({
      ...profile,
      credentialRef: profile.credentialRef ?? newRefs.pop() ?? null,
    }));
  }

  async function releaseReservedRefs(savedProfiles: readonly CredentialOwner[]): Promise<void> {
    const usedRefs = new Set(savedProfiles.map(({ credentialRef }) => credentialRef));
    for (const ref of readReservedRefs()) if (!usedRefs.has(ref)) await secureStore.deleteItem(ref);
    storage.remove(RESERVED_REFS_KEY);
  }

  void enqueueTask(deleteOrphanedCredentials);

  return {
    async loadCredential(profile) {
      const storedText = profile.credentialRef && (await secureStore.getItem(profile.credentialRef));
      if (!storedText) return null;
      const { username, password, ...endpoint } = storedCredentialSchema.parse(JSON.parse(storedText));
      return isSameEndpoint(endpoint, profile) ? { username, password } : null;
    },
    async saveCredential({ host, port, credentialRef }, { username, password }) {
      const key = credentialRef ?? formatRef(await enqueueTask(() => allocateIndexes(1)));
      await secureStore.setItem(key, JSON.stringify({ username, password, host, port }));
      return key;
    },
    async deleteCredential({ credentialRef }) {
      if (credentialRef) await secureStore.deleteItem(credentialRef);
    },
    reserveCredentialRefs: (profiles) => enqueueTask(() => reserveCredentialRefs(profiles)),
    releaseReservedRefs: (savedProfiles) => enqueueTask(() => releaseReservedRefs(savedProfiles)),
  };
}
