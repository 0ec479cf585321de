import { execFileSync, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { SwitchTransportModule } from '../../modules/switch-transport';
import { createNativeSwitchTransport } from '../../src/lib/transport/createNativeSwitchTransport';
import type { SwitchEndpoint, SwitchRequest } from '../../src/lib/transport/SwitchTransport';
import { createCertificateAuthority } from './certificates';

const HEADER_PREFIX = 'header.';
const TRUST_STORE_PASSWORD = 'changeit';
const TIMEOUT_MS = 20_000;

/** Replaces the JVM's resolver, so that no test sends a DNS query. */
const HOSTS_FILE = `127.0.0.1 switch.test
::1 dual-stack.test
127.0.0.1 dual-stack.test
`;

type CallFields = Record<string, string | number | boolean | null>;

function spawnBridge(workingDirectory: string, authorityPem: string) {
  writeFileSync(path.join(workingDirectory, 'hosts'), HOSTS_FILE);
  execFileSync(
    'keytool',
    ['-importcert', '-noprompt', '-keystore', 'trust.p12', '-storepass', TRUST_STORE_PASSWORD],
    {
      cwd: workingDirectory,
      input: authorityPem,
      stdio: 'pipe',
    },
  );
  const javaArguments = [
    '-Xmx512m',
    '-Djdk.net.hosts.file=hosts',
    '-Djava.net.preferIPv6Addresses=true',
    '-Djavax.net.ssl.trustStore=trust.p12',
    `-Djavax.net.ssl.trustStorePassword=${TRUST_STORE_PASSWORD}`,
    // No such proxy exists, so every test would fail if the client used the system proxy.
    '-Dhttps.proxyHost=proxy.test',
    '-Dhttp.nonProxyHosts=',
    'app.trunkline.switchtransport.StdioBridgeKt',
  ];
  return spawn('java', javaArguments, { cwd: workingDirectory, stdio: ['pipe', 'pipe', 'inherit'] });
}

function createBridgeModule(bridge: ReturnType<typeof spawnBridge>): SwitchTransportModule {
  const results = new EventEmitter();
  createInterface({ input: bridge.stdout }).on('line', (line) => {
    const result = Object.fromEntries(new URLSearchParams(line));
    results.emit(String(result.requestId), result);
  });

  function writeCall(fields: CallFields): void {
    const entries = Object.entries(fields).filter(([, value]) => value !== null);
    bridge.stdin.write(`${new URLSearchParams(entries.map(([name, value]) => [name, String(value)]))}\n`);
  }

  async function awaitResult(requestId: number, fields: CallFields): Promise<Record<string, string>> {
    writeCall({ requestId, ...fields });
    const [result] = await once(results, String(requestId));
    if (result.code) throw Object.assign(new Error(result.message), { code: result.code });
    return result;
  }

  return {
    async sendRequest(requestId, { headers, ...request }) {
      const headerFields = Object.entries(headers).map(([name, value]) => [HEADER_PREFIX + name, value]);
      const result = await awaitResult(requestId, {
        function: 'sendRequest',
        ...request,
        ...Object.fromEntries(headerFields),
      });
      const responseHeaders = Object.entries(result)
        .filter(([name]) => name.startsWith(HEADER_PREFIX))
        .map(([name, value]) => [name.slice(HEADER_PREFIX.length), value]);
      return {
        status: Number(result.status),
        headers: Object.fromEntries(responseHeaders),
        body: String(result.body),
      };
    },
    async fetchCertificate(requestId, url, timeoutMs) {
      return String((await awaitResult(requestId, { function: 'fetchCertificate', url, timeoutMs })).body);
    },
    async cancelRequest(requestId) {
      writeCall({ function: 'cancelRequest', requestId });
    },
  };
}

/** The app's TypeScript transport on top of the Kotlin client, which runs in a JVM that trusts `authority`. */
export async function startKotlinClient() {
  const authority = await createCertificateAuthority();
  const workingDirectory = mkdtempSync(path.join(tmpdir(), 'trunkline-jvm-'));
  const bridge = spawnBridge(workingDirectory, authority.cert);
  const nativeModule = createBridgeModule(bridge);
  const transport = createNativeSwitchTransport(nativeModule);

  function createSender(isRead: boolean) {
    return (endpoint: SwitchEndpoint, overrides: Partial<SwitchRequest> = {}) =>
      transport.sendRequest({
        endpoint,
        trustPolicy: { mode: 'lab' },
        method: 'POST',
        path: '/ins',
        headers: {},
        isRead,
        timeoutMs: TIMEOUT_MS,
        ...overrides,
      });
  }

  return {
    authority,
    nativeModule,
    sendRead: createSender(true),
    sendWrite: createSender(false),
    fetchCertificate: (endpoint: SwitchEndpoint) =>
      transport.fetchCertificate({ endpoint, timeoutMs: TIMEOUT_MS }),
    async stopClient() {
      bridge.stdin.end();
      await once(bridge, 'exit');
      rmSync(workingDirectory, { recursive: true });
    },
  };
}

export type KotlinClient = Awaited<ReturnType<typeof startKotlinClient>>;
