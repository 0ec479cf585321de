import { parseIpAddress } from './ipAddress';

const LABEL_PATTERN = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;

/** Returns a canonical IP address or a lower-case host name, or null. */
export function parseHost(text: string): string | null {
  const ipAddress = parseIpAddress(text);
  if (ipAddress) return ipAddress;
  const hostName = text.trim().toLowerCase().replace(/\.$/, '');
  const labels = hostName.split('.');
  // A resolver reads a numeric last label as an abbreviated or octal IPv4 address: 10.1 is 10.0.0.1.
  const isMistypedAddress = /^(\d+|0x[0-9a-f]*)$/.test(labels.at(-1) ?? '');
  const isHostName = hostName.length <= 253 && labels.every((label) => LABEL_PATTERN.test(label));
  return isHostName && !isMistypedAddress ? hostName : null;
}
