import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { Client } from 'pg';

/** A loopback proxy to PostgreSQL. Stopping it looks like a database crash to the server. */
export async function startTcpProxy(targetDatabaseUrl: string) {
  const { host, port } = new Client({ connectionString: targetDatabaseUrl });
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true };
  const sockets = new Set<Socket>();
  const proxy = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (proxy.address() as AddressInfo).port;

  const databaseUrl = new URL(targetDatabaseUrl);
  databaseUrl.searchParams.set('host', '127.0.0.1');
  databaseUrl.searchParams.set('port', String(proxyPort));
  return {
    databaseUrl: databaseUrl.href,
    stopProxy(): void {
      proxy.close();
      for (const socket of sockets) socket.destroy();
    },
    async restartProxy(): Promise<void> {
      await once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
    },
  };
}
