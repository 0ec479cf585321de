import { parseHost } from '../model/host';
import type { SwitchEndpoint } from '../transport/SwitchTransport';

export const DEFAULT_PORT = 443;

/** Accepts a host, `host:port`, `[IPv6]:port` or a URL. `port` is null where the text has none. */
export function parseEndpoint(text: string): { host: string; port: number | null } | null {
  const authority = text
    .trim()
    .replace(/^https?:\/\//i, '')
    .replace(/[/?#].*$/, '');
  const bareHost = parseHost(authority);
  if (bareHost) return { host: bareHost, port: null };

  const [, bracketedHost, plainHost, portText] = /^(?:\[(.+)\]|([^:]+))(?::(\d+))?$/.exec(authority) ?? [];
  const host = parseHost(bracketedHost ?? plainHost ?? '');
  const port = portText === undefined ? null : Number(portText);
  if (!host || (port !== null && (port < 1 || port > 65_535))) return null;
  return { host, port };
}

/** Omits the default port. */
export function formatEndpoint({ host, port }: SwitchEndpoint): string {
  if (port === DEFAULT_PORT) return host;
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export function isSameEndpoint(left: SwitchEndpoint, right: SwitchEndpoint): boolean {
  return left.host === right.host && left.port === right.port;
}
