import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { inspect } from 'node:util';
import { createHttpSyncApi } from './createHttpSyncApi';

const installId = randomUUID();
let server, api;

function stubReply(status, body, headers = {}) {
  server.on('request', (_request, response) => response.writeHead(status, headers).end(body));
}

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  api = createHttpSyncApi(`http://127.0.0.1:${server.address().port}/sync/`);
});

afterEach(() => {
  jest.useRealTimers();
  server.close().closeAllConnections();
});

it('keeps the base path and encodes an ID as one segment', async () => {
  stubReply(204);
  const [[request]] = await Promise.all([once(server, 'request'), api.unlinkDevice(installId, '../group')]);
  expect(request.url).toBe('/sync/devices/..%2Fgroup');
});

it('rejects a reply of the wrong shape', async () => {
  stubReply(
    200,
    JSON.stringify({ profiles: [{ id: 7 }], nextSince: '2025-03-01T12:00:00.000Z', hasMore: false }),
  );
  await expect(api.listProfiles(installId, null)).rejects.toMatchObject({ kind: 'unexpectedReply' });
});

it("does not take a captive portal's page for a completed erase", async () => {
  stubReply(200, '<html>Sign in</html>');
  await expect(api.eraseGroup(installId)).rejects.toMatchObject({ kind: 'unexpectedReply' });
});

it("reports a proxy's 502 page as unavailable", async () => {
  stubReply(502, '<html>Bad Gateway</html>');
  await expect(api.listDevices(installId)).rejects.toMatchObject({ kind: 'unavailable' });
});

it('reports the Retry-After of a rate limit', async () => {
  stubReply(429, JSON.stringify({ error: { code: 'rateLimited', message: '' } }), { 'Retry-After': '42' });
  await expect(api.listDevices(installId)).rejects.toMatchObject({
    kind: 'rateLimited',
    retryAfterSeconds: 42,
  });
});

it('reports a dropped connection as unreachable', async () => {
  server.on('request', (request) => request.socket.destroy());
  await expect(api.listDevices(installId)).rejects.toMatchObject({ kind: 'unreachable' });
});

it('times out after 15 s', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const reply = api.listDevices(installId);
  await once(server, 'request');
  jest.advanceTimersByTime(15_000);
  server.closeAllConnections();
  await expect(reply).rejects.toMatchObject({ kind: 'timeout' });
});

it('keeps the install ID out of its errors', async () => {
  stubReply(500);
  const error = await api.listDevices(installId).catch((reason) => reason);
  expect(inspect(error, { depth: null })).not.toContain(installId);
});
