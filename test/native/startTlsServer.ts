import { once } from 'node:events';
import type { IncomingHttpHeaders, ServerResponse } from 'node:http';
import { createServer, type ServerOptions } from 'node:https';
import type { AddressInfo, Server, Socket } from 'node:net';
import { text } from 'node:stream/consumers';
import type { TestContext } from 'node:test';
import type { SwitchEndpoint } from '../../src/lib/transport/SwitchTransport';
import { createCertificate, type TestCertificate } from './certificates';

interface ReceivedRequest {
  method?: string;
  url?: string;
  headers: IncomingHttpHeaders;
  body: string;
}

interface TlsServerOptions {
  certificate?: TestCertificate;
  host?: string;
  tlsOptions?: ServerOptions;
  sendResponse?(response: ServerResponse): void;
}

/** Listens on a free loopback port until the test ends. */
export async function listenOnLoopback(context: TestContext, server: Server, host = '127.0.0.1') {
  const sockets: Socket[] = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, host), 'listening');
  const endpoint: SwitchEndpoint = { host, port: (server.address() as AddressInfo).port };

  function closeConnections() {
    for (const socket of sockets) socket.destroy();
  }
  context.after(() => {
    closeConnections();
    server.close();
  });
  return { endpoint, sockets, closeConnections };
}

export async function startTlsServer(context: TestContext, options: TlsServerOptions = {}) {
  const { host, tlsOptions, sendResponse = (response) => response.end('ok') } = options;
  const certificate = options.certificate ?? (await createCertificate());
  const requests: ReceivedRequest[] = [];
  const httpsServer = createServer({ ...certificate, ...tlsOptions }, async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    sendResponse(response);
  });
  const pinnedPolicy = { mode: 'pinned', fingerprint: certificate.fingerprint } as const;
  return { ...(await listenOnLoopback(context, httpsServer, host)), httpsServer, requests, pinnedPolicy };
}
