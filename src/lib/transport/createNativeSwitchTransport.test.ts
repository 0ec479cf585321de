import { createNativeSwitchTransport } from './createNativeSwitchTransport';

// These tests cover the TypeScript side only. `npm run test:native` runs it over the Kotlin client.

const response = { status: 200, headers: {}, body: 'ok' };
const writeRequest = {
  endpoint: { host: '192.0.2.1', port: 443 },
  trustPolicy: { mode: 'strict' },
  method: 'POST',
  path: '/ins',
  headers: {},
  timeoutMs: 15_000,
};
const readRequest = { ...writeRequest, isRead: true };

let nativeModule;
let transport;

function createNativeError(code) {
  return Object.assign(new Error('Native failure'), { code });
}

function getNativeRequests() {
  return nativeModule.sendRequest.mock.calls.map(([, request]) => request);
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule = { sendRequest: jest.fn().mockResolvedValue(response), cancelRequest: jest.fn() };
  transport = createNativeSwitchTransport(nativeModule);
});

afterEach(() => jest.useRealTimers());

describe('the URL', () => {
  it.each([
    ['192.0.2.1', 'https://192.0.2.1:8443/ins'],
    ['2001:db8::1', 'https://[2001:db8::1]:8443/ins'],
    ['leaf-101.example', 'https://leaf-101.example:8443/ins'],
  ])('for %s is %s', async (host, expectedUrl) => {
    await transport.sendRequest({ ...readRequest, endpoint: { host, port: 8443 } });
    expect(getNativeRequests()[0].url).toBe(expectedUrl);
  });

  it.each(['', 'admin@leaf.example', 'leaf.example/ins', 'leaf 101'])(
    'refuses the host "%s"',
    async (host) => {
      const result = transport.sendRequest({ ...readRequest, endpoint: { host, port: 443 } });
      await expect(result).rejects.toMatchObject({ kind: 'nameLookup' });
      expect(getNativeRequests()).toEqual([]);
    },
  );

  it('refuses a relative path', async () => {
    await expect(transport.sendRequest({ ...readRequest, path: 'ins' })).rejects.toMatchObject({
      kind: 'unsafeText',
    });
  });
});

describe('a lost connection', () => {
  beforeEach(() => nativeModule.sendRequest.mockRejectedValue(createNativeError('connectionLost')));

  it('resends a read once, on a new connection', async () => {
    await expect(transport.sendRequest(readRequest)).rejects.toMatchObject({ kind: 'connectionLost' });
    expect(getNativeRequests().map((request) => request.canReuseConnection)).toEqual([true, false]);
  });

  it('does not resend a write', async () => {
    await expect(transport.sendRequest(writeRequest)).rejects.toMatchObject({ kind: 'connectionLost' });
    expect(getNativeRequests()).toHaveLength(1);
  });

  it('gives the resent read only the remaining time', async () => {
    const result = transport.sendRequest(readRequest);
    jest.advanceTimersByTime(10_000);
    await Promise.allSettled([result]);
    expect(getNativeRequests().map((request) => request.timeoutMs)).toEqual([15_000, 5_000]);
  });
});

describe('a native error', () => {
  it.each(['tls', 'pinMismatch', 'localNetworkDenied', 'timeout', 'responseTooLarge'])(
    'with the code %s keeps that kind and is not retried',
    async (kind) => {
      nativeModule.sendRequest.mockRejectedValueOnce(createNativeError(kind));
      await expect(transport.sendRequest(readRequest)).rejects.toMatchObject({ name: 'SwitchError', kind });
    },
  );

  it('with an unknown code loses its message, which may quote the request', async () => {
    nativeModule.sendRequest.mockRejectedValue(createNativeError('ERR_ARGUMENT_CAST'));
    await expect(transport.sendRequest(writeRequest)).rejects.toMatchObject({
      kind: 'connectionLost',
      message: expect.not.stringContaining('Native failure'),
    });
  });
});

describe('a pending request', () => {
  beforeEach(() => {
    nativeModule.sendRequest.mockReturnValue(new Promise(() => undefined));
  });

  it('is cancelled natively at its timeout', async () => {
    const result = transport.sendRequest(readRequest);
    jest.advanceTimersByTime(15_000);
    await expect(result).rejects.toMatchObject({ kind: 'timeout' });
    expect(nativeModule.cancelRequest.mock.calls).toEqual([[nativeModule.sendRequest.mock.calls[0][0]]]);
  });

  it('is cancelled natively by its signal', async () => {
    const controller = new AbortController();
    const result = transport.sendRequest({ ...readRequest, signal: controller.signal });
    controller.abort();
    await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
    expect(nativeModule.cancelRequest.mock.calls).toEqual([[nativeModule.sendRequest.mock.calls[0][0]]]);
  });
});

it('does not send a request whose signal is already aborted', async () => {
  const result = transport.sendRequest({ ...readRequest, signal: AbortSignal.abort() });
  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
  expect(getNativeRequests()).toEqual([]);
});

it('releases the timer and the abort listener of a finished request', async () => {
  const controller = new AbortController();
  await transport.sendRequest({ ...readRequest, signal: controller.signal });
  controller.abort();
  jest.runAllTimers();
  expect(nativeModule.cancelRequest).not.toHaveBeenCalled();
});
