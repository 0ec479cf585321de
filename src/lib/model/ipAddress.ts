import ipaddr from 'ipaddr.js';
import type { AddressFamily } from './layer3';

/** Returns the canonical spelling, or null. Octal, hexadecimal and shortened IPv4 forms are ambiguous and refused. */
export function parseIpAddress(text: string): string | null {
  const address = text.trim();
  // ipaddr.js rejects other text by throwing internally, which is slow over thousands of host names.
  if (/^[\d.]+$/.test(address) && ipaddr.IPv4.isValidFourPartDecimal(address)) return address;
  const isIpv6 = !address.includes('%') && ipaddr.IPv6.isValid(address);
  return isIpv6 ? ipaddr.IPv6.parse(address).toRFC5952String() : null;
}

/** Accepts `192.0.2.1/24` and `192.0.2.1 255.255.255.0`. Returns `address/length` with the host bits kept, or null. */
export function parseIpPrefix(text: string): string | null {
  const [addressText = '', lengthText = '', ...remainder] = text.trim().split(/\s*\/\s*|\s+/);
  const address = parseIpAddress(addressText);
  if (!address || remainder.length > 0) return null;
  const isIpv4 = getAddressFamily(address) === 'ipv4';
  if (isIpv4 && ipaddr.IPv4.isValidFourPartDecimal(lengthText)) {
    const maskLength = ipaddr.IPv4.parse(lengthText).prefixLengthFromSubnetMask();
    return maskLength === null ? null : `${address}/${maskLength}`;
  }
  const isValidLength = /^\d+$/.test(lengthText) && Number(lengthText) <= (isIpv4 ? 32 : 128);
  return isValidLength ? `${address}/${Number(lengthText)}` : null;
}

export function getAddressFamily(addressOrPrefix: string): AddressFamily {
  return addressOrPrefix.includes(':') ? 'ipv6' : 'ipv4';
}

/** An address without a `/length` suffix is a host prefix. */
export function splitIpPrefix(prefix: string): { address: string; length: number } {
  const [address = '', lengthText] = prefix.split('/');
  const hostLength = getAddressFamily(address) === 'ipv4' ? 32 : 128;
  return { address, length: lengthText === undefined ? hostLength : Number(lengthText) };
}

/** Clears the host bits of a valid prefix. */
export function getNetworkPrefix(prefix: string): string {
  const addressClass = getAddressFamily(prefix) === 'ipv4' ? ipaddr.IPv4 : ipaddr.IPv6;
  return `${addressClass.networkAddressFromCIDR(prefix).toString()}/${splitIpPrefix(prefix).length}`;
}

export function formatSubnetMask(prefixLength: number): string {
  return ipaddr.IPv4.subnetMaskFromPrefixLength(prefixLength).toString();
}

export function isAddressInPrefix(address: string, prefix: string): boolean {
  const network = splitIpPrefix(prefix);
  if (!ipaddr.isValid(address) || !ipaddr.isValid(network.address)) return false;
  if (getAddressFamily(address) !== getAddressFamily(prefix)) return false;
  return ipaddr.parse(address).match(ipaddr.parse(network.address), network.length);
}
