import { createHash } from 'node:crypto';
import { createCertificate } from '../../../test/native/certificates';
import { decodeCertificate } from './decodeCertificate';

describe('decodeCertificate', () => {
  it.each([
    ['UTCTime', '2030-01-01T00:00:00Z'],
    ['GeneralizedTime', '2099-05-14T20:25:42Z'],
  ])('decodes a certificate whose expiry is a %s', async (_encoding, expiry) => {
    const { base64Der, fingerprint } = await createCertificate({
      notBeforeDate: new Date('2020-01-01'),
      notAfterDate: new Date(expiry),
    });
    expect(decodeCertificate(base64Der)).toEqual({
      fingerprint,
      subject: 'CN=leaf-101, O=Example',
      expiresAt: Date.parse(expiry),
    });
  });

  it('returns only the fingerprint of an undecodable certificate', async () => {
    const truncatedDer = Buffer.from((await createCertificate()).base64Der, 'base64').subarray(0, 100);
    expect(decodeCertificate(truncatedDer.toString('base64'))).toEqual({
      fingerprint: createHash('sha256').update(truncatedDer).digest('hex'),
      subject: null,
      expiresAt: null,
    });
  });
});
