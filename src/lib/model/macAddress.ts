/** Accepts dotted, colon, hyphen, space and bare spellings. Returns `0000.5e00.53a7`, or null. */
export function parseMacAddress(text: string): string | null {
  const groups = text
    .trim()
    .toLowerCase()
    .split(/[\s.:-]+/);
  // BSD's arp prints octets without a leading zero: 0:0:5e:0:53:a7.
  const hasSixOctets = groups.length === 6 && groups.every((group) => group.length > 0);
  const hexDigits = (hasSixOctets ? groups.map((group) => group.padStart(2, '0')) : groups).join('');
  const isIpv4Address = /^\d+(\.\d+){3}$/.test(text.trim());
  if (isIpv4Address || !/^[0-9a-f]{12}$/.test(hexDigits)) return null;
  return `${hexDigits.slice(0, 4)}.${hexDigits.slice(4, 8)}.${hexDigits.slice(8)}`;
}
