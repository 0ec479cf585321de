import version1 from '../dev/storedData/version1.json';
import { adminCredential } from '../dev/testCredentials';
import { createAppRuntime } from '../src/lib/createAppRuntime';
import { parseDocument, serializeDocument } from '../src/lib/storage/versionedDocument';
import { PERSISTED_SLICE_NAMES } from '../src/lib/store/persistedState';
import { createTestEnvironment } from './createTestEnvironment';

/** The fixture holds JSON values parsed, for readability. */
function serializeValue(value) {
  return typeof value === 'string' ? value : JSON.stringify(value);
}

async function openFixture(fixture) {
  const { services, runtime } = createTestEnvironment({ definitions: [] });
  await new Promise(setImmediate);
  await runtime.persistor.flush();
  for (const [key, value] of Object.entries(fixture.keyValueStorage))
    services.keyValueStorage.set(key, serializeValue(value));
  for (const [key, value] of Object.entries(fixture.secureStore))
    await services.secureStore.setItem(key, serializeValue(value));
  return createAppRuntime(services);
}

describe('data stored in format version 1', () => {
  const storedState = version1.keyValueStorage.state.data;
  const storedProfiles = Object.values(storedState.profiles);

  it.each(PERSISTED_SLICE_NAMES)('opens %s whole', async (sliceName) => {
    const { store } = await openFixture(version1);
    expect(store.getState()[sliceName]).toEqual(storedState[sliceName]);
  });

  it.each([
    ['change', 'records'],
    ['checkpoint', 'labels'],
  ])('opens every %s document whole', async (keyPrefix, collectionName) => {
    const { changeStore } = await openFixture(version1);
    const expectedDocuments = Object.entries(version1.keyValueStorage)
      .filter(([key]) => key.startsWith(`${keyPrefix}/`))
      .map(([, { data }]) => data);

    const documents = expectedDocuments.map(({ profileId, id }) =>
      changeStore[collectionName].findDocument(profileId, id),
    );

    expect(documents).not.toHaveLength(0);
    expect(documents).toEqual(expectedDocuments);
  });

  it.each(storedProfiles.filter(({ credentialRef }) => credentialRef))(
    'opens the credential of $name',
    async (profile) => {
      const { credentialStore } = await openFixture(version1);
      expect(await credentialStore.loadCredential(profile)).toEqual(adminCredential);
    },
  );

  it('syncs with the stored install ID', async () => {
    const { services, syncEngine } = await openFixture(version1);
    const listDevices = jest.spyOn(services.syncApi, 'listDevices');
    await syncEngine.syncProfiles();
    expect(listDevices).toHaveBeenCalledWith(version1.secureStore.installId);
  });
});

it('runs only the migrations after the stored version, in order', () => {
  const migrations = [2, 3, 4].map((version) => (data) => [...data, version]);
  const version2Text = serializeDocument([], migrations.slice(0, 1));
  expect(parseDocument(version2Text, migrations)).toEqual([3, 4]);
});
