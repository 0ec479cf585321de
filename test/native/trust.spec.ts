import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createCertificate, createCertificateAuthority, EXPIRED_VALIDITY } from './certificates';
import { startKotlinClient, type KotlinClient } from './startKotlinClient';
import { startTlsServer } from './startTlsServer';

const STRICT_POLICY = { mode: 'strict' } as const;
const OTHER_PIN_POLICY = { mode: 'pinned', fingerprint: '0'.repeat(64) } as const;

let client: KotlinClient;

/** Expired, self-signed and for another address, like a switch's factory certificate. */
function createFactoryCertificate() {
  return createCertificate({
    ...EXPIRED_VALIDITY,
    keyType: 'rsa',
    algorithm: 'sha1',
    ipAddress: '192.0.2.1',
  });
}

describe('trust', () => {
  before(async () => {
    client = await startKotlinClient();
  });
  after(() => client.stopClient());

  describe('strict mode', () => {
    it('accepts a certificate from a trusted authority', async (context) => {
      const server = await startTlsServer(context, {
        certificate: await createCertificate({ ca: client.authority }),
      });
      const response = await client.sendRead(server.endpoint, { trustPolicy: STRICT_POLICY });
      assert.equal(response.body, 'ok');
    });

    const refusedCertificates = {
      'a self-signed certificate': () => createCertificate(),
      'an unknown authority': async () => createCertificate({ ca: await createCertificateAuthority() }),
      'an expired certificate': () => createCertificate({ ca: client.authority, ...EXPIRED_VALIDITY }),
      'a certificate for another host': () =>
        createCertificate({ ca: client.authority, ipAddress: '192.0.2.1' }),
    };
    for (const [description, createRefusedCertificate] of Object.entries(refusedCertificates)) {
      it(`refuses ${description} before sending the request`, async (context) => {
        const server = await startTlsServer(context, { certificate: await createRefusedCertificate() });
        await assert.rejects(client.sendRead(server.endpoint, { trustPolicy: STRICT_POLICY }), {
          kind: 'tls',
        });
        assert.deepEqual(server.requests, []);
      });
    }
  });

  for (const maxVersion of ['TLSv1.2', 'TLSv1.3'] as const) {
    const tlsOptions = { maxVersion };

    describe(`pinned mode over ${maxVersion}`, () => {
      it('accepts the pinned certificate whatever its expiry and host', async (context) => {
        const server = await startTlsServer(context, {
          tlsOptions,
          certificate: await createFactoryCertificate(),
        });
        const response = await client.sendRead(server.endpoint, { trustPolicy: server.pinnedPolicy });
        assert.equal(response.body, 'ok');
      });

      it('refuses another certificate before sending the request', async (context) => {
        const server = await startTlsServer(context, { tlsOptions });
        const result = client.sendWrite(server.endpoint, { trustPolicy: OTHER_PIN_POLICY });
        await assert.rejects(result, { kind: 'pinMismatch' });
        assert.deepEqual(server.requests, []);
      });

      it('sends nothing more after the certificate is replaced', async (context) => {
        const server = await startTlsServer(context, { tlsOptions });
        await client.sendRead(server.endpoint, { trustPolicy: server.pinnedPolicy });
        server.httpsServer.setSecureContext({ ...(await createCertificate()), ...tlsOptions });
        server.closeConnections();

        const result = client.sendRead(server.endpoint, { trustPolicy: server.pinnedPolicy });
        await assert.rejects(result, { kind: 'pinMismatch' });
        assert.equal(server.requests.length, 1);
      });

      it('refuses a chain in which the pinned certificate is not the leaf', async (context) => {
        const leaf = await createCertificate({ ca: client.authority });
        const certificate = { ...leaf, cert: `${leaf.cert}\n${client.authority.cert}` };
        const server = await startTlsServer(context, { tlsOptions, certificate });
        const trustPolicy = { mode: 'pinned', fingerprint: client.authority.fingerprint } as const;
        await assert.rejects(client.sendRead(server.endpoint, { trustPolicy }), { kind: 'pinMismatch' });
      });

      it('refuses a new certificate for the pinned key', async (context) => {
        const { key, publicKey, fingerprint } = await createCertificate();
        const certificate = await createCertificate({ keyPair: { privateKey: key, publicKey } });
        const server = await startTlsServer(context, { tlsOptions, certificate });
        const result = client.sendRead(server.endpoint, { trustPolicy: { mode: 'pinned', fingerprint } });
        await assert.rejects(result, { kind: 'pinMismatch' });
      });
    });

    describe(`fetchCertificate over ${maxVersion}`, () => {
      it('returns the fingerprint, subject and expiry of an untrusted leaf', async (context) => {
        const certificate = await createFactoryCertificate();
        const server = await startTlsServer(context, { tlsOptions, certificate });
        assert.deepEqual(await client.fetchCertificate(server.endpoint), {
          fingerprint: certificate.fingerprint,
          subject: 'CN=leaf-101, O=Example',
          expiresAt: EXPIRED_VALIDITY.notAfterDate.getTime(),
        });
      });

      it('sends no HTTP request', async (context) => {
        const server = await startTlsServer(context, { tlsOptions });
        await client.fetchCertificate(server.endpoint);
        assert.deepEqual(server.requests, []);
      });
    });
  }

  describe('lab mode', () => {
    it('accepts an expired, self-signed certificate for another host', async (context) => {
      const server = await startTlsServer(context, { certificate: await createFactoryCertificate() });
      const response = await client.sendRead(server.endpoint, { trustPolicy: { mode: 'lab' } });
      assert.equal(response.body, 'ok');
    });
  });

  describe('an open connection', () => {
    it('made in lab mode is not reused in strict mode', async (context) => {
      const { endpoint } = await startTlsServer(context);
      await client.sendRead(endpoint, { trustPolicy: { mode: 'lab' } });
      await assert.rejects(client.sendRead(endpoint, { trustPolicy: STRICT_POLICY }), { kind: 'tls' });
    });

    it('made in lab mode is not reused under a pin', async (context) => {
      const { endpoint } = await startTlsServer(context);
      await client.sendRead(endpoint, { trustPolicy: { mode: 'lab' } });
      await assert.rejects(client.sendRead(endpoint, { trustPolicy: OTHER_PIN_POLICY }), {
        kind: 'pinMismatch',
      });
    });

    it('made under one pin is not reused under another', async (context) => {
      const { endpoint, pinnedPolicy } = await startTlsServer(context);
      await client.sendRead(endpoint, { trustPolicy: pinnedPolicy });
      await assert.rejects(client.sendRead(endpoint, { trustPolicy: OTHER_PIN_POLICY }), {
        kind: 'pinMismatch',
      });
    });
  });
});
