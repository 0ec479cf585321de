export interface SwitchEndpoint {
  /** A host name, an IPv4 address, or an IPv6 address without brackets. */
  host: string;
  port: number;
}

/** `fingerprint` is the SHA-256 of the leaf certificate as 64 lower-case hexadecimal digits. */
export type TrustPolicy = { mode: 'strict' } | { mode: 'pinned'; fingerprint: string } | { mode: 'lab' };

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface SwitchRequest {
  endpoint: SwitchEndpoint;
  trustPolicy: TrustPolicy;
  method: HttpMethod;
  /** Path and query, already percent-encoded. The transport must not encode it again. */
  path: string;
  /** Names are lower case. */
  headers: Record<string, string>;
  body?: string;
  /** True when the request changes nothing, so that it is safe to resend. */
  isRead?: boolean;
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface SwitchResponse {
  status: number;
  /** Names are lower case. */
  headers: Record<string, string>;
  /** On iOS it is empty for a 401 that has a WWW-Authenticate header. */
  body: string;
}

export interface PeerCertificate {
  fingerprint: string;
  subject: string | null;
  /** Epoch milliseconds. */
  expiresAt: number | null;
}

export interface CertificateRequest {
  endpoint: SwitchEndpoint;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** HTTPS to a switch. Both methods reject with a SwitchError; neither repeats a write or follows a redirect. */
export interface SwitchTransport {
  /** Resolves at every HTTP status. */
  sendRequest(request: SwitchRequest): Promise<SwitchResponse>;
  /** Performs a TLS handshake only and sends no HTTP request. */
  fetchCertificate(request: CertificateRequest): Promise<PeerCertificate>;
}
