import { formatFingerprint } from './formatFingerprint';

it.each(['9f2c41d87a0be355', '9F:2C:41:D8:7A:0B:E3:55'])('groups %s into lines', (hexDigest) => {
  expect(formatFingerprint(hexDigest, 2)).toBe('9F2C 41D8\n7A0B E355');
});
