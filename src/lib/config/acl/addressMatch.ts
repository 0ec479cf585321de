import ipaddr from 'ipaddr.js';
import {
  getAddressFamily,
  getNetworkPrefix,
  parseIpAddress,
  parseIpPrefix,
  splitIpPrefix,
} from '../../model/ipAddress';
import type { AddressFamily } from '../../model/layer3';

export const ANY_ADDRESS = 'any';

/** An address matches when its bits under `mask` equal `value`. */
export interface AddressBits {
  value: bigint;
  mask: bigint;
}

function invertMask(mask: ipaddr.IPv4): ipaddr.IPv4 {
  return new ipaddr.IPv4(mask.octets.map((octet) => 255 - octet));
}

function formatPrefix(prefix: string): string {
  const { address, length } = splitIpPrefix(prefix);
  if (length === 0) return ANY_ADDRESS;
  return length === splitIpPrefix(address).length ? `host ${address}` : getNetworkPrefix(prefix);
}

function parseWildcardMatch(address: string, wildcard: string): string | null {
  if (![address, wildcard].every((text) => ipaddr.IPv4.isValidFourPartDecimal(text))) return null;
  const mask = invertMask(ipaddr.IPv4.parse(wildcard));
  const prefixLength = mask.prefixLengthFromSubnetMask();
  if (prefixLength !== null) return formatPrefix(`${address}/${prefixLength}`);
  const octets = ipaddr.IPv4.parse(address).octets.map((octet, index) => octet & (mask.octets[index] ?? 0));
  return `${octets.join('.')} ${wildcard}`;
}

/**
 * Returns `any`, `host ADDRESS`, `NETWORK/LENGTH`, or `ADDRESS WILDCARD` for a non-contiguous mask, with ignored
 * bits cleared. Returns null for other text.
 */
export function parseAddressMatch(text: string, family: AddressFamily): string | null {
  if (text === ANY_ADDRESS) return text;
  const [address = '', wildcard, ...remainder] = text.replace(/^host /, '').split(' ');
  if (getAddressFamily(address) !== family || remainder.length > 0) return null;
  if (wildcard !== undefined) return parseWildcardMatch(address, wildcard);
  const prefix = address.includes('/') ? parseIpPrefix(address) : parseIpAddress(address);
  return prefix && formatPrefix(prefix);
}

/** True for `192.0.2.0 255.255.255.0`, which as a wildcard would match every address that ends in `.0`. */
export function hasSubnetMask(text: string): boolean {
  const prefix = text.includes(' ') ? parseIpPrefix(text) : null;
  return prefix !== null && !getNetworkPrefix(prefix).startsWith('0.0.0.0/');
}

/** Splits a canonical IPv4 network into its address and wildcard mask. */
export function splitWildcardMatch(addressMatch: string): string[] {
  if (!addressMatch.includes('/')) return addressMatch.split(' ');
  const { address, length } = splitIpPrefix(addressMatch);
  return [address, invertMask(ipaddr.IPv4.subnetMaskFromPrefixLength(length)).toString()];
}

export function removeHostKeyword(addressMatch: string): string {
  return addressMatch.replace('host ', '');
}

function parseAddressValue(address: string): bigint {
  const bytes = ipaddr.parse(address).toByteArray();
  return bytes.reduce((value, byte) => (value << 8n) | BigInt(byte), 0n);
}

export function getAddressBits(addressMatch: string): AddressBits {
  if (addressMatch === ANY_ADDRESS) return { value: 0n, mask: 0n };
  const [prefix = '', wildcard] = removeHostKeyword(addressMatch).split(' ');
  const { address, length } = splitIpPrefix(prefix);
  const bitCount = splitIpPrefix(address).length;
  const ignoredBits = wildcard ? parseAddressValue(wildcard) : (1n << BigInt(bitCount - length)) - 1n;
  return { value: parseAddressValue(address), mask: ((1n << BigInt(bitCount)) - 1n) ^ ignoredBits };
}
