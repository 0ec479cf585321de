import { parseIpAddress } from '../model/ipAddress';
import { parseMacAddress } from '../model/macAddress';
import { parseEndpoint } from '../profiles/endpoint';

const MIN_QUERY_LENGTH = 2;
/** The length of the longest port description. */
const MAX_QUERY_LENGTH = 254;

const IPV4_SHAPE_PATTERN = /^\d+(\.\d+){3,}(\/\d+)?$/;
const MAC_SHAPE_PATTERN = /^(([0-9a-f]{2}[:-]){3,}|([0-9a-f]{4}\.){2})\w*$/i;
const IPV6_SHAPE_PATTERN = /^([0-9a-f]{0,4}:){3,}\w*$/i;

/** `value` is canonical: an address as the model spells it, or text with single spaces. */
export interface HostQuery {
  type: 'ipAddress' | 'macAddress' | 'text';
  value: string;
}

export type QueryError = 'tooShort' | 'tooLong' | 'invalidIpAddress' | 'invalidMacAddress';

/** A mistyped address is refused, because searching for it as text would wrongly report the device as absent. */
export function parseHostQuery(input: string): HostQuery | { error: QueryError } {
  const text = input.trim().replace(/\s+/g, ' ');
  if (text.length < MIN_QUERY_LENGTH) return { error: 'tooShort' };
  if (text.length > MAX_QUERY_LENGTH) return { error: 'tooLong' };

  // An address is often pasted with its zone, prefix length, port or URL.
  const ipAddress = parseIpAddress(parseEndpoint(text.replace(/%\w+/, ''))?.host ?? '');
  if (ipAddress) return { type: 'ipAddress', value: ipAddress };
  if (IPV4_SHAPE_PATTERN.test(text) && text.split('.').length !== 6) return { error: 'invalidIpAddress' };

  const macAddress = parseMacAddress(text);
  if (macAddress) return { type: 'macAddress', value: macAddress };
  if (MAC_SHAPE_PATTERN.test(text)) return { error: 'invalidMacAddress' };
  if (IPV6_SHAPE_PATTERN.test(text)) return { error: 'invalidIpAddress' };
  return { type: 'text', value: text };
}
