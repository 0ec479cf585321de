import { createTestSwitch } from '../../../test/createTestEnvironment';
import { NewerSchemaError } from '../storage/versionedDocument';
import { createAppStore } from './createAppStore';
import { STATE_KEY } from './persistedState';
import { updateSettings } from './settingsSlice';

async function createStoredState(editDocument = () => undefined) {
  const { runtime, services, profile } = await createTestSwitch('dc1-leaf-01');
  await runtime.persistor.flush();
  const storage = services.keyValueStorage;
  const document = JSON.parse(storage.getString(STATE_KEY));
  editDocument(document);
  storage.set(STATE_KEY, JSON.stringify(document));
  return { storage, profile };
}

it('restores profiles after a restart', async () => {
  const { storage, profile } = await createStoredState();
  expect(createAppStore(storage).store.getState().profiles).toEqual({ [profile.id]: profile });
});

it('keeps the valid profiles beside an invalid one', async () => {
  const { storage, profile } = await createStoredState(({ data }) => (data.profiles.invalid = { name: 7 }));
  expect(createAppStore(storage).store.getState().profiles).toEqual({ [profile.id]: profile });
});

it('keeps the valid settings beside an invalid one', async () => {
  const { storage } = await createStoredState(({ data }) =>
    Object.assign(data.settings, { defaultTrustMode: 'lab', pollIntervalSeconds: 60 }),
  );
  expect(createAppStore(storage).store.getState().settings).toMatchObject({
    defaultTrustMode: 'tofu',
    pollIntervalSeconds: 60,
  });
});

it('keeps unreadable text after later writes', async () => {
  const { storage } = await createStoredState();
  const truncatedText = storage.getString(STATE_KEY).slice(0, -20);
  storage.set(STATE_KEY, truncatedText);

  const { store, persistor } = createAppStore(storage);
  await new Promise(setImmediate);
  store.dispatch(updateSettings({ pollIntervalSeconds: 60 }));
  await persistor.flush();

  expect([...storage.values.values()]).toContain(truncatedText);
});

it('refuses to open data from a later release', async () => {
  const { storage } = await createStoredState((document) => (document.schemaVersion = 999));
  expect(() => createAppStore(storage)).toThrow(NewerSchemaError);
});

it('reports a failed write', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  const { runtime, services } = await createTestSwitch('dc1-leaf-01');
  services.keyValueStorage.isFull = true;
  runtime.store.dispatch(updateSettings({ pollIntervalSeconds: 60 }));
  await runtime.persistor.flush();
  expect(runtime.store.getState().storageNotice).toBe('writeFailed');
});

it.each([9, 301])('rejects pollIntervalSeconds %d', async (pollIntervalSeconds) => {
  const { runtime } = await createTestSwitch('dc1-leaf-01');
  expect(() => runtime.store.dispatch(updateSettings({ pollIntervalSeconds }))).toThrow();
});
