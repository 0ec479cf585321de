import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer as createTcpServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { startKotlinClient, type KotlinClient } from './startKotlinClient';
import { listenOnLoopback, startTlsServer } from './startTlsServer';

const MAX_RESPONSE_BYTES = 64 * 1024 * 1024;
const hasIpv6Loopback = Object.values(networkInterfaces())
  .flat()
  .some((networkInterface) => networkInterface?.address === '::1');

let client: KotlinClient;

describe('requests', () => {
  before(async () => {
    client = await startKotlinClient();
  });
  after(() => client.stopClient());

  describe('HTTP', () => {
    it('sends the encoded path and query unchanged', async (context) => {
      const server = await startTlsServer(context);
      const path = '/restconf/data/native/GigabitEthernet=1%2F0%2F1,a%25%20b?fields=name;ip(address/primary)';
      await client.sendRead(server.endpoint, { method: 'GET', path });
      assert.equal(server.requests[0]?.url, path);
    });

    it('adds no charset to the content type', async (context) => {
      const server = await startTlsServer(context);
      const headers = { 'content-type': 'application/yang-data+json' };
      await client.sendWrite(server.endpoint, { headers, body: '{}' });
      assert.equal(server.requests[0]?.headers['content-type'], headers['content-type']);
    });

    it('encodes the body as UTF-8', async (context) => {
      const server = await startTlsServer(context);
      await client.sendWrite(server.endpoint, { body: 'Zürich' });
      assert.equal(server.requests[0]?.body, 'Zürich');
    });

    it('resolves with the body of a 401 after one attempt', async (context) => {
      const server = await startTlsServer(context, {
        sendResponse: (response) =>
          response.writeHead(401, { 'WWW-Authenticate': 'Basic realm="x"' }).end('refusé'),
      });
      const { status, body } = await client.sendRead(server.endpoint);
      assert.deepEqual([status, body, server.requests.length], [401, 'refusé', 1]);
    });

    it('joins repeated headers under a lower-case name', async (context) => {
      const server = await startTlsServer(context, {
        sendResponse: (response) => response.setHeader('Set-Cookie', ['a=1', 'b=2']).end(),
      });
      assert.equal((await client.sendRead(server.endpoint)).headers['set-cookie'], 'a=1, b=2');
    });

    it('keeps no cookie', async (context) => {
      const server = await startTlsServer(context, {
        sendResponse: (response) => response.setHeader('Set-Cookie', 'nxapi_auth=token').end(),
      });
      await client.sendRead(server.endpoint);
      await client.sendRead(server.endpoint);
      assert.deepEqual(
        server.requests.map(({ headers }) => headers.cookie),
        [undefined, undefined],
      );
    });

    for (const status of [301, 302, 307, 308]) {
      it(`returns a ${status} without following it`, async (context) => {
        const server = await startTlsServer(context, {
          sendResponse: (response) => response.writeHead(status, { location: '/webui' }).end(),
        });
        const response = await client.sendRead(server.endpoint, { method: 'GET' });
        assert.deepEqual([response.status, server.requests.length], [status, 1]);
      });
    }
  });

  describe('addresses', () => {
    it(
      'connects to an IPv6 address',
      { skip: !hasIpv6Loopback && 'The host has no ::1' },
      async (context) => {
        const server = await startTlsServer(context, { host: '::1' });
        await client.sendRead(server.endpoint, { trustPolicy: server.pinnedPolicy });
        assert.equal(server.requests[0]?.headers.host, `[::1]:${server.endpoint.port}`);
      },
    );

    it('connects to a host name', async (context) => {
      const { endpoint } = await startTlsServer(context);
      assert.equal((await client.sendRead({ ...endpoint, host: 'switch.test' })).body, 'ok');
    });

    it('tries the IPv4 address of a name whose IPv6 address does not connect', async (context) => {
      const { endpoint } = await startTlsServer(context);
      assert.equal((await client.sendWrite({ ...endpoint, host: 'dual-stack.test' })).body, 'ok');
    });
  });

  describe('connection reuse', () => {
    it('sends consecutive reads over one connection', async (context) => {
      const server = await startTlsServer(context);
      for (let index = 0; index < 5; index++) {
        await client.sendRead(server.endpoint, { trustPolicy: server.pinnedPolicy });
      }
      assert.equal(server.sockets.length, 1);
    });

    it('completes a read after the switch closed every idle connection', async (context) => {
      const server = await startTlsServer(context);
      await Promise.all([1, 2, 3].map(() => client.sendRead(server.endpoint, { method: 'GET' })));
      server.closeConnections();
      assert.equal((await client.sendRead(server.endpoint, { method: 'GET' })).body, 'ok');
    });

    it('opens a connection for each write', async (context) => {
      const server = await startTlsServer(context);
      await client.sendRead(server.endpoint);
      await client.sendWrite(server.endpoint);
      await client.sendWrite(server.endpoint);
      assert.equal(server.sockets.length, 3);
    });
  });

  describe('a write', () => {
    for (const method of ['POST', 'PUT', 'PATCH', 'DELETE'] as const) {
      it(`is not repeated when the reply to its ${method} is lost`, async (context) => {
        const server = await startTlsServer(context, { sendResponse: (response) => response.destroy() });
        await assert.rejects(client.sendWrite(server.endpoint, { method }), { kind: 'connectionLost' });
        assert.deepEqual(
          server.requests.map((request) => request.method),
          [method],
        );
      });
    }

    for (const status of [408, 503]) {
      it(`is not repeated after a ${status} that invites a retry`, async (context) => {
        const server = await startTlsServer(context, {
          sendResponse: (response) => response.writeHead(status, { 'Retry-After': '0' }).end(),
        });
        const response = await client.sendWrite(server.endpoint);
        assert.deepEqual([response.status, server.requests.length], [status, 1]);
      });
    }
  });

  describe('the 64 MB limit', () => {
    it('accepts a body of exactly that size', async (context) => {
      const { endpoint } = await startTlsServer(context, {
        sendResponse: (response) => response.end(Buffer.alloc(MAX_RESPONSE_BYTES, 'a')),
      });
      assert.equal((await client.sendRead(endpoint)).body.length, MAX_RESPONSE_BYTES);
    });

    it('refuses a larger Content-Length without waiting for the body', async (context) => {
      const { endpoint } = await startTlsServer(context, {
        sendResponse: (response) =>
          response.writeHead(200, { 'content-length': MAX_RESPONSE_BYTES + 1 }).write('a'),
      });
      await assert.rejects(client.sendRead(endpoint), { kind: 'responseTooLarge' });
    });

    it('refuses a larger chunked body before it ends', async (context) => {
      const { endpoint } = await startTlsServer(context, {
        sendResponse: (response) => response.write(Buffer.alloc(MAX_RESPONSE_BYTES + 1)),
      });
      await assert.rejects(client.sendRead(endpoint), { kind: 'responseTooLarge' });
    });

    it('refuses a body that is larger once decompressed', async (context) => {
      const body = gzipSync(Buffer.alloc(MAX_RESPONSE_BYTES + 1));
      const { endpoint } = await startTlsServer(context, {
        sendResponse: (response) => response.setHeader('content-encoding', 'gzip').end(body),
      });
      await assert.rejects(client.sendRead(endpoint), { kind: 'responseTooLarge' });
    });
  });

  describe('errors', () => {
    it('reports nameLookup for an unknown name', async () => {
      await assert.rejects(client.sendRead({ host: 'unknown.test', port: 443 }), { kind: 'nameLookup' });
    });

    for (const operation of ['sendRead', 'fetchCertificate'] as const) {
      it(`${operation} reports connectionRefused for a closed port`, async (context) => {
        const server = await startTlsServer(context);
        await once(server.httpsServer.close(), 'close');
        await assert.rejects(client[operation](server.endpoint), { kind: 'connectionRefused' });
      });

      it(`${operation} reports tls for a plain HTTP port`, async (context) => {
        const { endpoint } = await listenOnLoopback(context, createHttpServer());
        await assert.rejects(client[operation](endpoint), { kind: 'tls' });
      });
    }

    it('reports connectionLost for a truncated body', async (context) => {
      const { endpoint } = await startTlsServer(context, {
        sendResponse: (response) => response.write('{"partial', () => response.destroy()),
      });
      await assert.rejects(client.sendRead(endpoint), { kind: 'connectionLost' });
    });

    it('reports timeout for a handshake that gets no answer', async (context) => {
      const { endpoint } = await listenOnLoopback(context, createTcpServer({ pauseOnConnect: true }));
      await assert.rejects(client.sendRead(endpoint, { timeoutMs: 200 }), { kind: 'timeout' });
    });

    it('times out an unfinished body natively, for when JavaScript timers are paused', async (context) => {
      const { endpoint } = await startTlsServer(context, { sendResponse: (response) => response.write('{') });
      const result = client.nativeModule.sendRequest(0, {
        url: `https://${endpoint.host}:${endpoint.port}/`,
        method: 'GET',
        headers: {},
        body: null,
        trustMode: 'lab',
        fingerprint: null,
        timeoutMs: 500,
        canReuseConnection: true,
      });
      await assert.rejects(result, { code: 'timeout' });
    });

    it('closes the connection of a cancelled request', { timeout: 10_000 }, async (context) => {
      const server = await startTlsServer(context, { sendResponse: (response) => response.write('{') });
      const controller = new AbortController();
      const result = client.sendRead(server.endpoint, { signal: controller.signal });
      const [, response] = await once(server.httpsServer, 'request');

      controller.abort();
      await Promise.all([assert.rejects(result, { kind: 'cancelled' }), once(response, 'close')]);
    });
  });
});
