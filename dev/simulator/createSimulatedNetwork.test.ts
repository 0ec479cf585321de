import { formatBasicAuthorization } from '../../src/lib/transport/credential';
import { adminCredential } from '../testCredentials';
import { createSimulatedNetwork } from './createSimulatedNetwork';

let network, leaf;

beforeEach(() => {
  network = createSimulatedNetwork();
  leaf = network.getSwitch('dc1-leaf-01');
});

afterEach(() => jest.useRealTimers());

function requestCheckpoint(overrides = {}) {
  return network.transport.sendRequest({
    endpoint: { host: '192.0.2.11', port: 443 },
    trustPolicy: { mode: 'lab' },
    method: 'POST',
    path: '/ins',
    headers: {
      authorization: formatBasicAuthorization(adminCredential),
      'content-type': 'application/json-rpc',
    },
    body: JSON.stringify({ jsonrpc: '2.0', method: 'cli_ascii', params: { cmd: 'checkpoint first' }, id: 1 }),
    timeoutMs: 15_000,
    ...overrides,
  });
}

it.each([
  ['tls', { trustPolicy: { mode: 'strict' } }],
  ['pinMismatch', { trustPolicy: { mode: 'pinned', fingerprint: '0'.repeat(64) } }],
  ['nameLookup', { endpoint: { host: 'missing.example', port: 443 } }],
  ['unreachable', { endpoint: { host: '198.51.100.3', port: 443 } }],
  ['connectionRefused', { endpoint: { host: 'dc1-leaf-01', port: 8443 } }],
  ['cancelled', { signal: AbortSignal.abort() }],
])('fails with %s before the switch receives the request', async (kind, overrides) => {
  await expect(requestCheckpoint(overrides)).rejects.toMatchObject({ kind });
  expect(leaf.requestLog).toEqual([]);
});

it('accepts a fingerprint that was pinned before a restart', async () => {
  const { fingerprint } = createSimulatedNetwork().getSwitch('dc1-leaf-01').getCertificate();
  await expect(requestCheckpoint({ trustPolicy: { mode: 'pinned', fingerprint } })).resolves.toMatchObject({
    status: 200,
  });
});

it('changes the fingerprint when the certificate is replaced', () => {
  const { fingerprint } = leaf.getCertificate();
  leaf.replaceCertificate();
  expect(leaf.getCertificate().fingerprint).not.toBe(fingerprint);
});

it.each([
  ['timeout', null, []],
  ['http403', 403, []],
  ['htmlBody', 200, []],
  ['truncatedBody', 200, ['first']],
  ['lostReply', null, ['first']],
])('applies the fault %s with status %s and leaves checkpoints %j', async (fault, status, expectedNames) => {
  leaf.faults.selectRequestFault = () => fault;
  await Promise.allSettled([requestCheckpoint()]);
  expect(leaf.requestLog).toMatchObject([{ kind: 'checkpoint', fault, status }]);
  expect(leaf.device.getCheckpointNames()).toEqual(expectedNames);
});

it('times out when latencyMs exceeds timeoutMs', async () => {
  jest.useFakeTimers();
  leaf.faults.latencyMs = 20_000;
  const outcome = requestCheckpoint().catch((error) => error.kind);
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toBe('timeout');
});
