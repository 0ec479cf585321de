import type { components } from './api.generated';

type Schemas = components['schemas'];

export type SyncedFields = Schemas['ProfileFields'];
export type SyncedProfile = Schemas['Profile'];
export type ProfilePage = Schemas['ProfilePage'];
export type LinkCode = Schemas['LinkCode'];
export type LinkedDevice = Schemas['Device'];
export type ServerErrorCode = Schemas['ErrorResponse']['error']['code'];

/** `unreachable` and `timeout` mean that no reply arrived, so a write may or may not have been stored. */
export type SyncErrorKind = ServerErrorCode | 'unreachable' | 'timeout' | 'unexpectedReply';

/** Every failure of a SyncApi method. `message` is for developers and never contains the install ID. */
export class SyncError extends Error {
  readonly kind: SyncErrorKind;
  /** Set for `rateLimited`. */
  readonly retryAfterSeconds: number | null;

  constructor(kind: SyncErrorKind, message: string, retryAfterSeconds: number | null = null) {
    super(message);
    this.name = 'SyncError';
    this.kind = kind;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** An unknown `installId` has no group until it stores a profile, or creates or redeems a link code. */
export interface SyncApi {
  /** `since` is the `nextSince` of the previous page, or null for the first page. */
  listProfiles(installId: string, since: string | null): Promise<ProfilePage>;
  /** Sends the synced fields only, and returns the winning record, which may be another device's. */
  putProfile(installId: string, profile: SyncedProfile): Promise<SyncedProfile>;
  /** Replaces this device's previous code. */
  createLinkCode(installId: string, deviceName: string): Promise<LinkCode>;
  /** Merges this device's group into the code's group. Letter case and separators in `code` are ignored. */
  redeemLinkCode(installId: string, code: string, deviceName: string): Promise<LinkedDevice[]>;
  /** Empty when this device has no group, including after it was unlinked or the group was erased. */
  listDevices(installId: string): Promise<LinkedDevice[]>;
  /** Unlinking the last device erases the group. */
  unlinkDevice(installId: string, deviceId: string): Promise<void>;
  /** Erases the group's profiles, devices and link codes from the server. */
  eraseGroup(installId: string): Promise<void>;
}
