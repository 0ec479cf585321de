import { parseHostQuery } from './parseHostQuery';

it.each([
  [' 198.51.100.87 ', '198.51.100.87'],
  ['198.51.100.87/26', '198.51.100.87'],
  ['https://198.51.100.87:8443/status', '198.51.100.87'],
  ['2001:0DB8:0010:0:0:0:0:16', '2001:db8:10::16'],
  ['[2001:db8:10::16]', '2001:db8:10::16'],
  ['fe80::1%en0', 'fe80::1'],
])('reads %s as an IP address', (input, expectedValue) => {
  expect(parseHostQuery(input)).toEqual({ type: 'ipAddress', value: expectedValue });
});

it.each([
  '00:00:5E:00:53:A7',
  '00-00-5e-00-53-a7',
  '0000.5e00.53a7',
  '00005E0053A7',
  '00005e-0053a7',
  '0:0:5e:0:53:a7',
  '00 00 5e 00 53 a7',
])('reads %s as a MAC address', (input) => {
  expect(parseHostQuery(input)).toEqual({ type: 'macAddress', value: '0000.5e00.53a7' });
});

it.each(['room 2.14', 'ap-2-01', '2026-01-15', 'cafe'])('reads %s as text', (input) => {
  expect(parseHostQuery(input)).toEqual({ type: 'text', value: input });
});

it.each([
  [' a ', 'tooShort'],
  ['a'.repeat(255), 'tooLong'],
  ['198.51.100.870', 'invalidIpAddress'],
  ['198.051.100.087', 'invalidIpAddress'],
  ['2001:db8::10::16', 'invalidIpAddress'],
  ['00:00:5e:00:53', 'invalidMacAddress'],
  ['0000.5e00.53g7', 'invalidMacAddress'],
])('refuses input %#', (input, expectedError) => {
  expect(parseHostQuery(input)).toEqual({ error: expectedError });
});
