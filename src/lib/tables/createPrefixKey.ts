import ipaddr from 'ipaddr.js';

const IPV6_GROUP_COUNT = 8;

function encodeIpv6Groups(text = ''): string {
  return text && String.fromCharCode(...text.split(':').map((group) => parseInt(group, 16)));
}

function encodeAddress(address: string): string {
  if (!address.includes(':')) return String.fromCharCode(...address.split('.').map(Number));
  if (address.includes('.') && ipaddr.IPv6.isValid(address))
    return String.fromCharCode(...ipaddr.IPv6.parse(address).parts);
  const halves = address.split('::');
  const tail = encodeIpv6Groups(halves[1]);
  return encodeIpv6Groups(halves[0]).padEnd(IPV6_GROUP_COUNT - tail.length, '\0') + tail;
}

/**
 * Encodes an address or prefix with one character per octet or group, so that every spelling has one key and
 * string order is numeric order. Without a JIT, ipaddr.js is too slow to parse each row of a large table.
 */
export function createPrefixKey(addressOrPrefix: string): string {
  const slashIndex = addressOrPrefix.indexOf('/');
  if (slashIndex === -1) return encodeAddress(addressOrPrefix);
  const prefixLength = Number(addressOrPrefix.slice(slashIndex + 1));
  return encodeAddress(addressOrPrefix.slice(0, slashIndex)) + String.fromCharCode(prefixLength);
}
