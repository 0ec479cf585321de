import { createDriver } from '../drivers/createDriver';
import { detectPlatform } from '../drivers/detectPlatform';
import type { DriverOptions, SwitchDriver } from '../drivers/SwitchDriver';
import { isEntitled } from '../entitlement/isEntitled';
import { SwitchError } from '../model/switchError';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import { selectConnectionStatus, setConnectionError } from '../store/connectionSlice';
import type { StoreContext } from '../store/profileCommands';
import type { SwitchEndpoint, TrustPolicy } from '../transport/SwitchTransport';

export interface SwitchConnection {
  profileId: string;
  endpoint: SwitchEndpoint;
  username: string;
  driver: SwitchDriver;
  /** Throws `readOnly` or `offline`. The request layer calls it before every write. */
  assertWriteAllowed(): void;
}

/**
 * Joins a profile, its credential, the entitlement and a driver. It sends a request only to detect an unknown
 * platform. Rejects with `untrusted` or `missingCredential` before any. `signal` cancels the connection's reads.
 */
export async function createSwitchConnection(
  { services, store, credentialStore }: StoreContext,
  profile: SwitchProfile,
  signal?: AbortSignal,
  onLoginAccepted?: () => void,
): Promise<SwitchConnection> {
  const profileId = profile.id;
  const trustPolicy = getTrustPolicy(profile);
  const credential = await credentialStore.loadCredential(profile);
  if (!credential)
    throw new SwitchError('missingCredential', `profile ${profileId} has no credential for its endpoint`);

  function assertWriteAllowed(): void {
    const state = store.getState();
    if (!isEntitled(state.entitlement, services.clock.getCurrentTime())) {
      throw new SwitchError('readOnly', 'A write requires an active entitlement');
    }
    const status = selectConnectionStatus(state, profileId);
    if (status !== 'connected')
      throw new SwitchError('offline', `A write requires status connected; received ${status}`);
  }

  function recordRequestOutcome(connectionError: unknown): void {
    const kind = connectionError instanceof SwitchError ? connectionError.kind : null;
    if (kind !== 'cancelled') store.dispatch(setConnectionError({ profileId, kind }));
    if (connectionError === null) onLoginAccepted?.();
  }

  const options: DriverOptions = {
    transport: services.switchTransport,
    endpoint: { host: profile.host, port: profile.port },
    trustPolicy,
    credential,
    signal,
    assertWriteAllowed,
    onRequestSettled: recordRequestOutcome,
    getCurrentTime: () => services.clock.getCurrentTime(),
    waitForDelay: (delayMs) => services.clock.waitForDelay(delayMs),
  };
  const platform = profile.platform === 'unknown' ? await detectPlatform(options) : profile.platform;
  const driver = createDriver(platform, options);
  return { profileId, endpoint: options.endpoint, username: credential.username, driver, assertWriteAllowed };
}

function getTrustPolicy({ id, trustMode, pinnedFingerprint }: SwitchProfile): TrustPolicy {
  if (trustMode !== 'tofu') return { mode: trustMode };
  if (!pinnedFingerprint) throw new SwitchError('untrusted', `profile ${id} has no pinnedFingerprint`);
  return { mode: 'pinned', fingerprint: pinnedFingerprint };
}
