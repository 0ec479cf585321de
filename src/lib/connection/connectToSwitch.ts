import type { Overview } from '../model/overview';
import { hasErrorKind, SwitchError } from '../model/switchError';
import type { SwitchProfile } from '../profiles/SwitchProfile';
import type { StoreContext } from '../store/profileCommands';
import { recordConnection } from '../store/profilesSlice';
import type { PeerCertificate } from '../transport/SwitchTransport';
import { READ_TIMEOUT_MS } from '../transport/timeouts';
import { createSwitchConnection, type SwitchConnection } from './createSwitchConnection';

export type ConnectResult =
  | { outcome: 'connected'; connection: SwitchConnection; overview: Overview }
  | { outcome: 'untrusted' | 'certificateChanged'; certificate: PeerCertificate }
  | { outcome: 'missingCredential' | 'loginRefused' }
  | { outcome: 'failed'; error: unknown };

/** Connects and reads the first overview, or returns what the user must decide first. Never rejects. */
export async function connectToSwitch(
  context: StoreContext,
  profile: SwitchProfile,
  signal?: AbortSignal,
): Promise<ConnectResult> {
  const { services, store } = context;
  try {
    if (!store.getState().connection.isLinkUp)
      throw new SwitchError('offline', 'The phone has no network link');
    const connection = await createSwitchConnection(context, profile, signal);
    const overview = await connection.driver.getOverview();
    const { platform } = connection.driver;
    store.dispatch(recordConnection({ profile, platform, time: services.clock.getCurrentTime() }));
    return { outcome: 'connected', connection, overview };
  } catch (error) {
    if (hasErrorKind(error, 'missingCredential')) return { outcome: 'missingCredential' };
    if (hasErrorKind(error, 'unauthorized')) return { outcome: 'loginRefused' };
    if (
      hasErrorKind(error, 'apiUnavailable') &&
      profile.apiType === 'auto' &&
      profile.platform !== 'unknown'
    ) {
      // The switch at this address may have been replaced by one of the other platform.
      return connectToSwitch(context, { ...profile, platform: 'unknown' }, signal);
    }
    if (!hasErrorKind(error, 'untrusted', 'pinMismatch')) return { outcome: 'failed', error };

    const outcome = error.kind === 'untrusted' ? 'untrusted' : 'certificateChanged';
    const endpoint = { host: profile.host, port: profile.port };
    return services.switchTransport.fetchCertificate({ endpoint, timeoutMs: READ_TIMEOUT_MS, signal }).then(
      (certificate) => ({ outcome, certificate }),
      (handshakeError: unknown) => ({ outcome: 'failed', error: handshakeError }),
    );
  }
}
