import { getNetworkPrefix, isAddressInPrefix, parseIpAddress, parseIpPrefix } from './ipAddress';

it('returns the canonical spelling of an IPv6 address', () => {
  expect(parseIpAddress(' 2001:0DB8:0:0::1 ')).toBe('2001:db8::1');
});

it.each(['192.0.2.010', '10.1', '0xc0.0.2.1', '192.0.2.256'])(
  'rejects the ambiguous or invalid address %s',
  (text) => {
    expect(parseIpAddress(text)).toBeNull();
  },
);

it.each(['192.0.2.1/24', '192.0.2.1 / 24', '192.0.2.1 255.255.255.0'])('parses the prefix %s', (text) => {
  expect(parseIpPrefix(text)).toBe('192.0.2.1/24');
});

it.each(['192.0.2.1', '192.0.2.1/33', '192.0.2.1 255.0.255.0'])('rejects the prefix %s', (text) => {
  expect(parseIpPrefix(text)).toBeNull();
});

it('clears host bits', () => {
  expect(getNetworkPrefix('2001:db8:0:1::5/64')).toBe('2001:db8:0:1::/64');
});

it('does not match an address against a prefix of the other family', () => {
  expect(isAddressInPrefix('2001:db8::1', '0.0.0.0/0')).toBe(false);
});
