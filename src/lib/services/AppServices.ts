import type { EntitlementStore } from '../entitlement/EntitlementStore';
import type { SyncApi } from '../sync/SyncApi';
import type { SwitchTransport } from '../transport/SwitchTransport';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

/** The part of MMKV that the app uses. Writes are synchronous and throw on failure. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

export interface NetworkMonitor {
  /**
   * Reports link state, never internet reachability, which a management network often lacks.
   * Returns a function that removes the listener.
   */
  addLinkListener(listener: (isLinkUp: boolean) => void): () => void;
}

export interface Clock {
  /** Epoch milliseconds. */
  getCurrentTime(): number;
  /** Also completes in the background, where Android stops JavaScript timers. */
  waitForDelay(delayMs: number): Promise<void>;
}

export interface ShareService {
  shareText(text: string): Promise<void>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
}

export type PickedFile =
  { status: 'picked'; fileName: string; text: string } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FilePicker {
  /** A file over `maxByteCount` is not read. Rejects when the file cannot be read as text. */
  pickTextFile(maxByteCount: number): Promise<PickedFile>;
}

export type AuthenticationResult = 'authenticated' | 'refused' | 'noDeviceLock';

export interface DeviceAuthenticator {
  /** Asks for biometrics, with the device passcode as the fallback. */
  authenticateUser(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. */
  setSnapshotCovered(isCovered: boolean): Promise<void>;
}

/** Everything that differs between a phone and a test. The entry point supplies it. */
export interface AppServices {
  switchTransport: SwitchTransport;
  secureStore: SecureStore;
  keyValueStorage: KeyValueStorage;
  entitlementStore: EntitlementStore;
  networkMonitor: NetworkMonitor;
  deviceAuthenticator: DeviceAuthenticator;
  shareService: ShareService;
  filePicker: FilePicker;
  /** Null in a build without a sync server. */
  syncApi: SyncApi | null;
  /** Shown in the device list of linked devices. */
  deviceName: string;
  clock: Clock;
  createUuid(): string;
  /** Keeps the screen on, and the app running in the background, until `runTask` settles. */
  runUninterrupted<Result>(runTask: () => Promise<Result>): Promise<Result>;
}
