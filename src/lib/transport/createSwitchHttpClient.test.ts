import { SwitchError } from '../model/switchError';
import { createSwitchHttpClient } from './createSwitchHttpClient';

const readRequest = { method: 'GET', path: '/restconf/data/native' };
const writeRequest = { method: 'PATCH', path: '/restconf/data/native', body: '{}' };

function createClient(options = {}) {
  const transport = { sendRequest: jest.fn().mockResolvedValue({ status: 200, headers: {}, body: '' }) };
  const client = createSwitchHttpClient({
    transport,
    endpoint: { host: '192.0.2.1', port: 443 },
    trustPolicy: { mode: 'strict' },
    isReadRequest: ({ method }) => method === 'GET',
    assertWriteAllowed: () => undefined,
    ...options,
  });
  return { client, transport };
}

async function captureTransportRequest(request, options) {
  const { client, transport } = createClient(options);
  await client.sendRequest(request);
  return transport.sendRequest.mock.calls[0][0];
}

function throwReadOnly() {
  throw new SwitchError('readOnly', 'No entitlement');
}

describe('the write guard', () => {
  it('blocks a write before it reaches the transport', async () => {
    const { client, transport } = createClient({ assertWriteAllowed: throwReadOnly });
    await expect(client.sendRequest(writeRequest)).rejects.toMatchObject({ kind: 'readOnly' });
    expect(transport.sendRequest).not.toHaveBeenCalled();
  });

  it('does not block a read', async () => {
    const { client } = createClient({ assertWriteAllowed: throwReadOnly });
    await expect(client.sendRequest(readRequest)).resolves.toMatchObject({ status: 200 });
  });

  it('is consulted again for each write', async () => {
    const assertWriteAllowed = jest.fn(throwReadOnly).mockReturnValueOnce(undefined);
    const { client } = createClient({ assertWriteAllowed });
    await client.sendRequest(writeRequest);
    await expect(client.sendRequest(writeRequest)).rejects.toMatchObject({ kind: 'readOnly' });
  });
});

describe('the transport request', () => {
  const { signal } = new AbortController();

  it('of a read is repeatable, cancellable and limited to 15 s', async () => {
    const request = await captureTransportRequest(readRequest, { signal });
    expect(request).toMatchObject({ isRead: true, timeoutMs: 15_000 });
    expect(request.signal).toBe(signal);
  });

  it('of a write is not repeatable, not cancellable and limited to 120 s', async () => {
    const request = await captureTransportRequest(writeRequest, { signal });
    expect(request).toMatchObject({ isRead: false, timeoutMs: 120_000 });
    expect(request.signal).toBeUndefined();
  });

  it('keeps an explicit timeout', async () => {
    expect((await captureTransportRequest({ ...writeRequest, timeoutMs: 300_000 })).timeoutMs).toBe(300_000);
  });

  it('keeps a percent-encoded path', async () => {
    const path = '/restconf/data/native/GigabitEthernet=1%2F0%2F1?fields=name;ip(address)';
    expect((await captureTransportRequest({ ...readRequest, path })).path).toBe(path);
  });

  it.each(['content-type', 'Content-Type'])('has the %s header under a lower-case name', async (name) => {
    const { headers } = await captureTransportRequest({
      ...writeRequest,
      headers: { [name]: 'application/json-rpc' },
    });
    expect(headers['content-type']).toBe('application/json-rpc');
  });

  it('of a POST without a body has no content type', async () => {
    const { headers } = await captureTransportRequest({ method: 'POST', path: '/restconf/operations/save' });
    expect(headers).not.toHaveProperty('content-type');
  });
});

describe('the result', () => {
  it('is the unparsed response at any status', async () => {
    const { client, transport } = createClient();
    const response = { status: 500, headers: {}, body: '{"octets":18446744073709551615}' };
    transport.sendRequest.mockResolvedValue(response);
    await expect(client.sendRequest(readRequest)).resolves.toEqual(response);
  });

  it("is the transport's own error", async () => {
    const { client, transport } = createClient();
    const error = new SwitchError('pinMismatch', 'Fingerprints differ');
    transport.sendRequest.mockRejectedValue(error);
    await expect(client.sendRequest(readRequest)).rejects.toBe(error);
  });
});
