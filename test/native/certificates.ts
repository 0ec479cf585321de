import { createHash, randomUUID, X509Certificate } from 'node:crypto';
import { generate } from 'selfsigned';

export interface TestCertificate {
  cert: string;
  key: string;
  publicKey: string;
  base64Der: string;
  fingerprint: string;
}

type GenerateOptions = NonNullable<Parameters<typeof generate>[1]>;

export const EXPIRED_VALIDITY = {
  notBeforeDate: new Date('2019-01-01'),
  notAfterDate: new Date('2020-01-01'),
};

/** Self-signed for 127.0.0.1 unless the options say otherwise. */
export async function createCertificate({
  ipAddress = '127.0.0.1',
  commonName = 'leaf-101',
  ...options
}: GenerateOptions & { ipAddress?: string; commonName?: string } = {}): Promise<TestCertificate> {
  const subject = [
    { name: 'commonName', value: commonName },
    { name: 'organizationName', value: 'Example' },
  ];
  const pems = await generate(subject, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: ipAddress }] }],
    ...options,
  });
  const der = new X509Certificate(pems.cert).raw;
  return {
    cert: pems.cert,
    key: pems.private,
    publicKey: pems.public,
    base64Der: der.toString('base64'),
    fingerprint: createHash('sha256').update(der).digest('hex'),
  };
}

export function createCertificateAuthority(): Promise<TestCertificate> {
  return createCertificate({
    commonName: `Test CA ${randomUUID()}`,
    extensions: [{ name: 'basicConstraints', cA: true, critical: true }],
  });
}
