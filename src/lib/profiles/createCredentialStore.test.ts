import { adminCredential } from '../../../dev/testCredentials';
import { FakeKeyValueStorage } from '../../../test/fakes/FakeKeyValueStorage';
import { FakeSecureStore } from '../../../test/fakes/FakeSecureStore';
import { createCredentialStore } from './createCredentialStore';

const newProfile = { host: '192.0.2.11', port: 443, credentialRef: null };

async function createStoreWithCredential() {
  const secureStore = new FakeSecureStore();
  const storage = new FakeKeyValueStorage();
  const credentialStore = createCredentialStore(secureStore, storage);
  const profile = {
    ...newProfile,
    credentialRef: await credentialStore.saveCredential(newProfile, adminCredential),
  };
  return { secureStore, storage, credentialStore, profile };
}

it('loads a credential after a restart', async () => {
  const { secureStore, storage, profile } = await createStoreWithCredential();
  const restartedStore = createCredentialStore(secureStore, storage);
  await new Promise(setImmediate);
  expect(await restartedStore.loadCredential(profile)).toEqual(adminCredential);
});

it.each([{ host: '192.0.2.12' }, { port: 8443 }])('withholds a credential from %j', async (endpoint) => {
  const { credentialStore, profile } = await createStoreWithCredential();
  expect(await credentialStore.loadCredential({ ...profile, ...endpoint })).toBeNull();
});

it('deletes keychain items that outlived a reinstall', async () => {
  const { secureStore, profile } = await createStoreWithCredential();
  createCredentialStore(secureStore, new FakeKeyValueStorage());
  await new Promise(setImmediate);
  expect(secureStore.items.has(profile.credentialRef)).toBe(false);
});

it('gives concurrent saves distinct keys', async () => {
  const { credentialStore } = await createStoreWithCredential();
  const keys = await Promise.all(
    [1, 2, 3].map(() => credentialStore.saveCredential(newProfile, adminCredential)),
  );
  expect(new Set(keys).size).toBe(3);
});
