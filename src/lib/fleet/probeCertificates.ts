import pLimit from 'p-limit';
import type { PeerCertificate, SwitchEndpoint, SwitchTransport } from '../transport/SwitchTransport';

/** With the sockets of the switches being read, this stays below the 256 descriptors that iOS gives an app. */
const MAX_CONCURRENT_PROBE_COUNT = 64;
/** Shorter than a read's timeout, because a handshake runs no command on the switch. */
export const PROBE_TIMEOUT_MS = 5000;

export type CertificateProbe<Target> = { target: Target } & (
  { certificate: PeerCertificate; error: null } | { certificate: null; error: unknown }
);

interface ProbeOptions<Target> {
  signal?: AbortSignal;
  /** Called as each target answers or fails. */
  onResult?(probe: CertificateProbe<Target>): void;
}

/**
 * Performs one TLS handshake per target and sends no credential. Never rejects; results are in the order of
 * `targets`. After `signal` aborts, the remaining targets fail with `cancelled`.
 */
export function probeCertificates<Target extends SwitchEndpoint>(
  transport: SwitchTransport,
  targets: readonly Target[],
  { signal, onResult }: ProbeOptions<Target> = {},
): Promise<CertificateProbe<Target>[]> {
  const limitConcurrency = pLimit(MAX_CONCURRENT_PROBE_COUNT);

  async function probeTarget(target: Target): Promise<CertificateProbe<Target>> {
    const endpoint = { host: target.host, port: target.port };
    const probe = await transport.fetchCertificate({ endpoint, timeoutMs: PROBE_TIMEOUT_MS, signal }).then(
      (certificate) => ({ target, certificate, error: null }),
      (error: unknown) => ({ target, certificate: null, error }),
    );
    onResult?.(probe);
    return probe;
  }

  return Promise.all(targets.map((target) => limitConcurrency(probeTarget, target)));
}
