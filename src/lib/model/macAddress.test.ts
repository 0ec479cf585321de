import { parseMacAddress } from './macAddress';

it.each(['0000.5E00.53A7', '00:00:5e:00:53:a7', '00-00-5E-00-53-A7', ' 00005e0053a7 ', '0:0:5e:0:53:a7'])(
  'normalises %s',
  (text) => {
    expect(parseMacAddress(text)).toBe('0000.5e00.53a7');
  },
);

it.each(['0000.5e00.53', '0000.5e00.53zz', '192.168.100.100'])('rejects %s', (text) => {
  expect(parseMacAddress(text)).toBeNull();
});
