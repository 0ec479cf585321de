import { SwitchError } from '../model/switchError';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { AppStore } from '../store/createAppStore';
import { recordLoginRefusal } from '../store/loginRefusalsSlice';
import type { StoreContext } from '../store/profileCommands';
import { selectProfile } from '../store/profilesSlice';

/** One username and password, during one operation over the switches on which it is saved. */
export interface SharedLogin {
  isRefused(): boolean;
  /** Until the login is accepted or refused, admits one caller at a time. Returns the function that admits the next. */
  acquireLock(): Promise<() => void>;
  recordAcceptance(): void;
  recordRefusal(profileId: string): void;
}

/** Per app instead of per operation, because a search and a health check can run together. */
const lastReleasesByStore = new WeakMap<AppStore, Map<string, Promise<void>>>();

async function acquireLoginLock(store: AppStore, loginKey: string): Promise<() => void> {
  const lastReleases = lastReleasesByStore.get(store) ?? new Map<string, Promise<void>>();
  lastReleasesByStore.set(store, lastReleases);
  const previousRelease = lastReleases.get(loginKey);
  let resolveRelease: () => void;
  const release = new Promise<void>((resolve) => (resolveRelease = resolve));
  lastReleases.set(loginKey, release);
  await previousRelease;

  return function releaseLock() {
    // The key contains the password, so it is not kept.
    if (lastReleases.get(loginKey) === release) lastReleases.delete(loginKey);
    resolveRelease();
  };
}

/** Returns a lookup that gives the same SharedLogin for equal credentials, or rejects with `missingCredential`. */
export function createSharedLogins({ store, credentialStore }: StoreContext) {
  const loginKeysById = new Map<string, Promise<string>>();
  const loginsByKey = new Map<string, SharedLogin>();

  async function loadLoginKey(profile: SwitchProfile): Promise<string> {
    const credential = await credentialStore.loadCredential(profile);
    if (!credential) throw new SwitchError('missingCredential', `profile ${profile.id} has no credential`);
    // AAA servers commonly ignore the case of a username, so both spellings count against one account.
    return `${credential.username.toLowerCase()}:${credential.password}`;
  }

  function getLoginKey(profile: SwitchProfile): Promise<string> {
    const loginKey = loginKeysById.get(profile.id) ?? loadLoginKey(profile);
    loginKeysById.set(profile.id, loginKey);
    return loginKey;
  }

  async function wasRefusedEarlier(loginKey: string): Promise<boolean> {
    const state = store.getState();
    const refusedKeys = Object.entries(state.loginRefusals)
      .flatMap(([profileId, scope]) => (scope === 'allSwitches' && selectProfile(state, profileId)) || [])
      .map((profile) => getLoginKey(profile).catch(() => null));
    return (await Promise.all(refusedKeys)).includes(loginKey);
  }

  function createSharedLogin(loginKey: string): SharedLogin {
    let status: 'unproven' | 'accepted' | 'refused' = 'unproven';
    return {
      isRefused: () => status === 'refused',
      async acquireLock() {
        const releaseLock = await acquireLoginLock(store, loginKey);
        if (status === 'unproven' && (await wasRefusedEarlier(loginKey))) status = 'refused';
        if (status !== 'unproven') releaseLock();
        return releaseLock;
      },
      recordAcceptance() {
        if (status === 'unproven') status = 'accepted';
      },
      recordRefusal(profileId) {
        store.dispatch(
          recordLoginRefusal({ profileId, scope: status === 'accepted' ? 'oneSwitch' : 'allSwitches' }),
        );
        status = 'refused';
      },
    };
  }

  return async function getSharedLogin(profile: SwitchProfile): Promise<SharedLogin> {
    const loginKey = await getLoginKey(profile);
    const login = loginsByKey.get(loginKey) ?? createSharedLogin(loginKey);
    loginsByKey.set(loginKey, login);
    return login;
  };
}
