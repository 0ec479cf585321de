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
}

const CREDENTIAL_COUNT_KEY = 'credentialCount';
const INSTALL_MARKER_KEY = 'isInstalled';

const storedCredentialSchema = z.object({
  username: z.string(),
  password: z.string(),
  host: z.string(),
  port: z.number(),
});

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
    for (let index = 0; index < credentialCount; index++) await secureStore.deleteItem(`credential.${index}`);
    storage.set(INSTALL_MARKER_KEY, 'true');
  }

  async function allocateCredentialRef(): Promise<string> {
    // If the deletion at launch failed, a later launch would otherwise delete this credential too.
    await deleteOrphanedCredentials();
    const credentialCount = await readCredentialCount();
    await secureStore.setItem(CREDENTIAL_COUNT_KEY, String(credentialCount + 1));
    return `credential.${credentialCount}`;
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
      const key = credentialRef ?? (await enqueueTask(allocateCredentialRef));
      await secureStore.setItem(key, JSON.stringify({ username, password, host, port }));
      return key;
    },
    async deleteCredential({ credentialRef }) {
      if (credentialRef) await secureStore.deleteItem(credentialRef);
    },
  };
}
