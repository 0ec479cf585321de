import { formatEndpoint, parseEndpoint } from './endpoint';

it.each([
  [' Leaf-01.Example.COM ', 'leaf-01.example.com', null],
  ['192.0.2.11:8443', '192.0.2.11', 8443],
  ['HTTPS://leaf.example.com:8443/ins?x=1', 'leaf.example.com', 8443],
  ['2001:DB8::1', '2001:db8::1', null],
  ['https://[2001:db8::1]:8443/restconf', '2001:db8::1', 8443],
  ['192.0.2.11/24', '192.0.2.11', null],
])('parses %s', (text, host, port) => {
  expect(parseEndpoint(text)).toEqual({ host, port });
});

it.each([
  '',
  'two words',
  '192.0.2',
  '192.0.2.300',
  'leaf:0',
  'leaf:70000',
  'admin:secret@leaf',
  'ssh://leaf',
])('rejects "%s"', (text) => {
  expect(parseEndpoint(text)).toBeNull();
});

it('brackets an IPv6 address before a port', () => {
  expect(formatEndpoint({ host: '2001:db8::1', port: 8443 })).toBe('[2001:db8::1]:8443');
});
