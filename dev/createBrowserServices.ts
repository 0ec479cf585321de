import { randomUUID } from 'expo-crypto';
import type { KeyValueStorage, SecureStore, ShareService } from '../src/lib/services/AppServices';
import { browserFilePicker } from './browserFilePicker';
import { FakeDeviceAuthenticator } from './FakeDeviceAuthenticator';

function createBrowserStorage(keyPrefix: string): KeyValueStorage {
  return {
    getString: (key) => localStorage.getItem(keyPrefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(keyPrefix + key, value),
    remove: (key) => localStorage.removeItem(keyPrefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length)),
  };
}

async function downloadFile(fileName: string, content: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Stand-ins for the native services. The secure store is not secure; a browser reaches only simulated switches. */
export function createBrowserServices() {
  const secureStorage = createBrowserStorage('secureStore/');
  const secureStore: SecureStore = {
    getItem: async (key) => secureStorage.getString(key) ?? null,
    setItem: async (key, value) => secureStorage.set(key, value),
    deleteItem: async (key) => void secureStorage.remove(key),
  };
  const shareService: ShareService = {
    shareText: (text) => downloadFile('trunkline.txt', text),
    shareCsvFile: downloadFile,
  };
  return {
    secureStore,
    shareService,
    filePicker: browserFilePicker,
    keyValueStorage: createBrowserStorage('mmkv/'),
    deviceAuthenticator: new FakeDeviceAuthenticator(),
    deviceName: 'Browser',
    createUuid: randomUUID,
    runUninterrupted: <Result>(runTask: () => Promise<Result>) => runTask(),
  };
}
