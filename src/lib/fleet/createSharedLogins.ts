import { SwitchError } from '../model/switchError';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import { recordLoginRefusal } from '../store/loginRefusalsSlice';
import type { StoreContext } from '../store/profileCommands';
import { selectProfiles } from '../store/profilesSlice';

/** One username and password, during one operation over the switches on which it is saved. */
export interface SharedLogin {
  isRefused(): boolean;
  /** Until the login is accepted or refused, admits one caller at a time. Returns the function that admits the next. */
  acquireLock(): Promise<() => void>;
  recordAcceptance(): void;
  recordRefusal(profileId: string): void;
}

function createSharedLogin({ store }: StoreContext, wasRefused: boolean): SharedLogin {
  let state: 'unproven' | 'accepted' | 'refused' = wasRefused ? 'refused' : 'unproven';
  let lastRelease = Promise.resolve();

  return {
    isRefused: () => state === 'refused',
    async acquireLock() {
      const previousRelease = lastRelease;
      let releaseLock = () => {};
      lastRelease = new Promise((resolve) => (releaseLock = resolve));
      await previousRelease;
      if (state !== 'unproven') releaseLock();
      return releaseLock;
    },
    recordAcceptance() {
      if (state === 'unproven') state = 'accepted';
    },
    recordRefusal(profileId) {
      store.dispatch(
        recordLoginRefusal({ profileId, scope: state === 'accepted' ? 'oneSwitch' : 'allSwitches' }),
      );
      state = 'refused';
    },
  };
}

/** Returns a lookup that gives the same SharedLogin for equal credentials, or rejects with `missingCredential`. */
export function createSharedLogins(context: StoreContext): (profile: SwitchProfile) => Promise<SharedLogin> {
  const loginsByKey = new Map<string, SharedLogin>();

  async function loadLoginKey(profile: SwitchProfile): Promise<string> {
    const credential = await context.credentialStore.loadCredential(profile);
    if (!credential) throw new SwitchError('missingCredential', `profile ${profile.id} has no credential`);
    // AAA servers commonly ignore the case of a username, so both spellings count against one account.
    return `${credential.username.toLowerCase()}:${credential.password}`;
  }

  const state = context.store.getState();
  const refusedKeys = Promise.all(
    selectProfiles(state)
      .filter(({ id }) => state.loginRefusals[id] === 'allSwitches')
      .map((profile) => loadLoginKey(profile).catch(() => null)),
  );

  return async function getSharedLogin(profile) {
    const key = await loadLoginKey(profile);
    const wasRefused = (await refusedKeys).includes(key);
    const login = loginsByKey.get(key) ?? createSharedLogin(context, wasRefused);
    loginsByKey.set(key, login);
    return login;
  };
}
