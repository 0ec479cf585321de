import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';
import { SwitchError } from '../../src/lib/model/switchError';
import type { SimulatedSwitch } from './SimulatedSwitch';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface SimulatorServer {
  port: number;
  closeServer(): void;
}

async function forwardRequest(
  simulatedSwitch: SimulatedSwitch,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  try {
    const { status, headers, body } = await simulatedSwitch.receiveRequest({
      method: request.method ?? 'GET',
      path: request.url ?? '/',
      headers: Object.fromEntries(
        Object.entries(request.headers).map(([name, value]) => [name, String(value)]),
      ),
      body: (await readText(request)) || undefined,
    });
    response.writeHead(status, headers).end(body);
  } catch (error) {
    // A SwitchError is an injected fault, which the client sees as a closed connection.
    if (!(error instanceof SwitchError)) console.error(error);
    response.destroy();
  }
}

/** Listens on loopback with a new self-signed certificate. Port 0 selects a free port. */
export async function serveOverHttps(
  simulatedSwitch: SimulatedSwitch,
  port: number,
): Promise<SimulatorServer> {
  const { cert, private: key } = await generateCertificate(
    [{ name: 'commonName', value: simulatedSwitch.definition.name }],
    { keyType: 'ec', algorithm: 'sha256' },
  );
  const server = createServer({ cert, key }, (request, response) =>
    forwardRequest(simulatedSwitch, request, response),
  );
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    closeServer: () => server.close().closeAllConnections(),
  };
}
