import { setImmediate as flushPromises } from 'node:timers/promises';
import { SwitchError } from '../model/switchError';
import { createLoginGate } from './createLoginGate';

/** Queues requests that stay pending until the test settles them through `sentRequests`. */
async function queueRequests(passLoginGate, requestCount) {
  const sentRequests = [];
  const results = Promise.allSettled(
    Array.from({ length: requestCount }, () =>
      passLoginGate(() => new Promise((resolve, reject) => sentRequests.push({ resolve, reject }))),
    ),
  );
  await flushPromises();
  return { sentRequests, results };
}

describe('createLoginGate', () => {
  it('sends one request while the login is unproven', async () => {
    const { sentRequests } = await queueRequests(createLoginGate(), 3);
    expect(sentRequests).toHaveLength(1);
  });

  it('sends the queued requests together once one has succeeded', async () => {
    const { sentRequests } = await queueRequests(createLoginGate(), 3);
    sentRequests[0].resolve();
    await flushPromises();
    expect(sentRequests).toHaveLength(3);
  });

  it('sends only the next request after a failure that says nothing about the login', async () => {
    const { sentRequests } = await queueRequests(createLoginGate(), 3);
    sentRequests[0].reject(new SwitchError('htmlReply', 'HTTP 502'));
    await flushPromises();
    expect(sentRequests).toHaveLength(2);
  });

  it.each(['unauthorized', 'timeout'])('fails the queued requests unsent after %s', async (kind) => {
    const { sentRequests, results } = await queueRequests(createLoginGate(), 3);
    sentRequests[0].reject(new SwitchError(kind, kind));
    expect((await results).map(({ reason }) => reason.kind)).toEqual([kind, kind, kind]);
    expect(sentRequests).toHaveLength(1);
  });

  it('sends a later request after a timeout', async () => {
    const passLoginGate = createLoginGate();
    await Promise.allSettled([passLoginGate(() => Promise.reject(new SwitchError('timeout', 'timeout')))]);
    await expect(passLoginGate(async () => 'reply')).resolves.toBe('reply');
  });

  it('sends nothing more once a proven login is refused', async () => {
    const passLoginGate = createLoginGate();
    await passLoginGate(async () => 'reply');
    await Promise.allSettled([passLoginGate(() => Promise.reject(new SwitchError('unauthorized', '401')))]);
    const sendRequest = jest.fn();
    await expect(passLoginGate(sendRequest)).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(sendRequest).not.toHaveBeenCalled();
  });
});

it('keeps at most four requests in flight after the login is proven', async () => {
  const passLoginGate = createLoginGate();
  await passLoginGate(async () => undefined);
  const { sentRequests } = await queueRequests(passLoginGate, 10);
  expect(sentRequests).toHaveLength(4);
});
