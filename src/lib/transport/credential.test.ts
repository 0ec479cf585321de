import fc from 'fast-check';
import { formatBasicAuthorization } from './credential';

describe('formatBasicAuthorization', () => {
  it('matches the UTF-8 example of RFC 7617', () => {
    expect(formatBasicAuthorization({ username: 'test', password: '123£' })).toBe('Basic dGVzdDoxMjPCow==');
  });

  it('preserves any password, including colons, line breaks and emoji', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (text) => {
      const password = ` :\r\n%${text}`;
      const expectedToken = Buffer.from(`user:${password}`).toString('base64');
      expect(formatBasicAuthorization({ username: 'user', password })).toBe(`Basic ${expectedToken}`);
    });
    fc.assert(property, { seed: 1 });
  });
});
