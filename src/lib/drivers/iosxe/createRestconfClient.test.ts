import { createResponse, createScriptedSwitch } from '../../../../test/fakes/scriptedNxapi';
import { createDataResponse, createErrorResponse } from '../../../../test/fakes/scriptedRestconf';
import { SwitchError } from '../../model/switchError';
import { createRestconfClient } from './createRestconfClient';
import { NATIVE_PATH } from './paths';
import { probeRestconf } from './probeRestconf';

const HOSTNAME_PATH = `${NATIVE_PATH}/hostname`;
const hostnameWrite = { method: 'PUT', path: HOSTNAME_PATH, body: { hostname: 'access-1' } };
const hostnameResponse = createDataResponse('hostname', 'access-1');
const noContentResponse = createResponse(204, '');
const accessDeniedResponse = createErrorResponse(401, 'access-denied');
const hostMetaResponse = createResponse(200, "<XRD><Link rel='restconf' href='/restconf'/></XRD>");

/** The switch sends `responses` in order and repeats the last one. */
function createClient(responses, overrides = {}) {
  const { options, requests } = createScriptedSwitch(
    (_request, index) => responses[index] ?? responses.at(-1),
    overrides,
  );
  return { client: createRestconfClient(options), options, requests };
}

describe('reads', () => {
  it('returns the single member of the reply', async () => {
    expect(await createClient([hostnameResponse]).client.readNode(HOSTNAME_PATH)).toBe('access-1');
  });

  it('shares one request between concurrent reads of a path', async () => {
    const { client, requests } = createClient([hostnameResponse]);
    await Promise.all([client.readNode(HOSTNAME_PATH), client.readNode(HOSTNAME_PATH)]);
    expect(requests).toHaveLength(1);
  });

  it('does not share a read that started before a write', async () => {
    const unansweredResponse = new Promise(() => undefined);
    const { client } = createClient([
      noContentResponse,
      unansweredResponse,
      noContentResponse,
      hostnameResponse,
    ]);
    await client.readNode(HOSTNAME_PATH);
    void client.readNode(HOSTNAME_PATH);
    await client.sendWrite(hostnameWrite);
    expect(await client.readNode(HOSTNAME_PATH)).toBe('access-1');
  });

  it.each([
    ['204', [noContentResponse]],
    ['404', [createErrorResponse(404, 'invalid-value', 'uri keypath not found')]],
    ['404 without a body on a host with RESTCONF', [createResponse(404, ''), hostMetaResponse]],
  ])('treats %s as not configured', async (_name, responses) => {
    expect(await createClient(responses).client.readNode(HOSTNAME_PATH)).toBeNull();
  });

  it.each([
    ['a web page', createResponse(200, '<html></html>')],
    ['an HTML 404', createResponse(404, '<html></html>')],
    ['404 without a body on every path', createResponse(404, '')],
    ['the JSON of another API', createResponse(200, '{"status":"ok"}')],
    ['405', createResponse(405, '')],
  ])('reports apiUnavailable for %s before the first success', async (_name, response) => {
    await expect(createClient([response]).client.readNode(HOSTNAME_PATH)).rejects.toMatchObject({
      kind: 'apiUnavailable',
    });
  });

  it.each([
    ['htmlReply', createResponse(502, '<html>Bad Gateway</html>')],
    ['htmlReply', createResponse(404, '<html>Not Found</html>')],
    ['truncatedReply', createResponse(200, '{"example-module:hostname":"acc')],
    ['truncatedReply', createResponse(200, '')],
    ['unexpectedReply', createResponse(200, '[]')],
    ['privilege', createResponse(403, '')],
  ])('reports %s after the first success (%#)', async (kind, response) => {
    const { client } = createClient([hostnameResponse, response]);
    await client.readNode(HOSTNAME_PATH);
    await expect(client.readNode(HOSTNAME_PATH)).rejects.toMatchObject({ kind });
  });
});

describe('login', () => {
  it('sends one request when concurrent reads have a wrong password', async () => {
    const { client, requests } = createClient([accessDeniedResponse]);
    const results = await Promise.allSettled(
      ['vlan', 'ntp', 'aaa'].map((name) => client.readNode(`${NATIVE_PATH}/${name}`)),
    );
    expect(results.map(({ reason }) => reason.kind)).toEqual(Array(3).fill('unauthorized'));
    expect(requests).toHaveLength(1);
  });

  it('reports unauthorized at once when a path that was readable returns 401', async () => {
    const { client, requests } = createClient([hostnameResponse, accessDeniedResponse]);
    await client.readNode(HOSTNAME_PATH);
    await expect(client.readNode(HOSTNAME_PATH)).rejects.toMatchObject({ kind: 'unauthorized' });
    expect(requests).toHaveLength(2);
  });

  it.each([accessDeniedResponse, createResponse(401, '')])(
    'reports privilege for 401 while the login still works (%#)',
    async (response) => {
      const { client } = createClient([hostnameResponse, response, hostnameResponse]);
      await client.readNode(HOSTNAME_PATH);
      await expect(client.sendWrite(hostnameWrite)).rejects.toMatchObject({ kind: 'privilege' });
    },
  );

  it('reports unauthorized for a write after the password changed', async () => {
    const { client } = createClient([hostnameResponse, accessDeniedResponse]);
    await client.readNode(HOSTNAME_PATH);
    await expect(client.sendWrite(hostnameWrite)).rejects.toMatchObject({ kind: 'unauthorized' });
  });

  it('counts a refused read as a working connection', async () => {
    const onRequestSettled = jest.fn();
    const { client } = createClient([createResponse(403, '')], { onRequestSettled });
    await expect(client.readNode(HOSTNAME_PATH)).rejects.toThrow();
    expect(onRequestSettled.mock.calls).toEqual([[null]]);
  });

  it('passes a failed login to onRequestSettled', async () => {
    const onRequestSettled = jest.fn();
    const { client } = createClient([accessDeniedResponse], { onRequestSettled });
    await expect(client.readNode(HOSTNAME_PATH)).rejects.toThrow();
    expect(onRequestSettled).toHaveBeenCalledWith(expect.objectContaining({ kind: 'unauthorized' }));
  });
});

describe('writes', () => {
  it('sends nothing when the write guard refuses', async () => {
    const assertWriteAllowed = () => {
      throw new SwitchError('readOnly', 'entitlement is not active');
    };
    const { client, requests } = createClient([noContentResponse], { assertWriteAllowed });
    await expect(client.sendWrite(hostnameWrite)).rejects.toMatchObject({ kind: 'readOnly' });
    expect(requests).toEqual([]);
  });

  it.each([
    createErrorResponse(409, 'lock-denied'),
    createErrorResponse(409, 'in-use'),
    createErrorResponse(400, 'invalid-value', 'Failed to acquire datastore lock'),
  ])('sends a write again after a lock refusal (%#)', async (lockResponse) => {
    const { client, requests } = createClient([lockResponse, noContentResponse]);
    await client.sendWrite(hostnameWrite);
    expect(requests).toHaveLength(2);
  });

  it('reports busy after waiting two minutes for the lock', async () => {
    let totalDelayMs = 0;
    const waitForDelay = async (delayMs) => {
      totalDelayMs += delayMs;
    };
    const { client } = createClient([createErrorResponse(409, 'lock-denied')], { waitForDelay });
    await expect(client.sendWrite(hostnameWrite)).rejects.toMatchObject({ kind: 'busy' });
    expect(totalDelayMs).toBe(120_000);
  });

  it('does not send a write again when the app resumes long after the lock refusal', async () => {
    let currentTime = 0;
    const { client, requests } = createClient([createErrorResponse(409, 'lock-denied'), noContentResponse], {
      getCurrentTime: () => currentTime,
      waitForDelay: async () => void (currentTime += 3_600_000),
    });
    await expect(client.sendWrite(hostnameWrite)).rejects.toMatchObject({ kind: 'busy' });
    expect(requests).toHaveLength(1);
  });

  it('holds a second write until the first has passed the lock', async () => {
    const { client, requests } = createClient([
      hostnameResponse,
      createErrorResponse(409, 'lock-denied'),
      noContentResponse,
    ]);
    await client.readNode(HOSTNAME_PATH);
    await Promise.all([
      client.sendWrite(hostnameWrite),
      client.sendWrite({ method: 'DELETE', path: HOSTNAME_PATH }),
    ]);
    expect(requests.map(({ method }) => method)).toEqual(['GET', 'PUT', 'PUT', 'DELETE']);
  });

  it.each([createErrorResponse(409, 'data-exists'), createResponse(503, '')])(
    'never repeats a write after status $status without a lock',
    async (response) => {
      const { client, requests } = createClient([response]);
      await expect(client.sendWrite(hostnameWrite)).rejects.toThrow();
      expect(requests).toHaveLength(1);
    },
  );

  it('keeps the order of body members, so list keys stay first', async () => {
    const { client, requests } = createClient([noContentResponse]);
    await client.sendWrite({ method: 'PATCH', path: NATIVE_PATH, body: { name: '1/0/1', description: 'a' } });
    expect(requests[0].body).toBe('{"name":"1/0/1","description":"a"}');
  });

  it.each(['ietf-restconf:errors', 'errors'])(
    'reads a multi-line message from the envelope %s',
    async (envelopeName) => {
      const response = createErrorResponse(
        400,
        'invalid-value',
        'inconsistent value:\r\n% Invalid input',
        envelopeName,
      );
      await expect(createClient([response]).client.sendWrite(hostnameWrite)).rejects.toMatchObject({
        kind: 'rejected',
        switchMessage: 'inconsistent value:\n% Invalid input',
      });
    },
  );

  it('reports an RPC that the release lacks as unsupported', async () => {
    const { client } = createClient([createErrorResponse(400, 'malformed-message', 'invalid path')]);
    await expect(
      client.sendWrite({ method: 'POST', path: '/restconf/operations/cisco-ia:save-config' }),
    ).rejects.toMatchObject({ kind: 'unsupported' });
  });

  it.each([
    ['a line break in a leaf', { ...hostnameWrite, body: { list: [{ name: 'a\nreload' }] } }],
    ['a pipe in a leaf', { ...hostnameWrite, body: { hostname: 'a|b' } }],
    ['an encoded semicolon in a key', { method: 'DELETE', path: `${NATIVE_PATH}/route-map=a%3Bb` }],
  ])('refuses %s without a request', async (_name, request) => {
    const { client, requests } = createClient([noContentResponse]);
    await expect(client.sendWrite(request)).rejects.toMatchObject({ kind: 'unsafeText' });
    expect(requests).toEqual([]);
  });

  it.each([
    [
      'a community in the path',
      { method: 'DELETE', path: `${NATIVE_PATH}/snmp-server/Cisco-IOS-XE-snmp:community-config=Zq7%40x` },
    ],
    [
      'a trap host in the path',
      {
        method: 'DELETE',
        path: `${NATIVE_PATH}/snmp-server/Cisco-IOS-XE-snmp:host-config/ip-community=192.0.2.9,Zq7%40x`,
      },
    ],
    [
      'a password in the body',
      {
        method: 'PATCH',
        path: NATIVE_PATH,
        body: { username: [{ name: 'ops', secret: { encryption: '0', secret: 'Zq7@x' } }] },
      },
    ],
  ])('keeps %s out of the error', async (_name, request) => {
    const { client } = createClient([createErrorResponse(400, 'invalid-value', '"Zq7@x" (Zq7%40x) is bad')]);
    const error = await client.sendWrite(request).catch((reason) => reason);
    expect(error.message).not.toContain('Zq7');
    expect(error.switchMessage).toBe('"********" (********) is bad');
  });
});

describe('probeRestconf', () => {
  it('accepts a host that advertises RESTCONF', async () => {
    await expect(probeRestconf(createClient([hostMetaResponse]).options)).resolves.toBeUndefined();
  });

  it.each([
    ['apiUnavailable', createResponse(200, '<html></html>')],
    ['apiUnavailable', createResponse(404, '')],
    ['unauthorized', accessDeniedResponse],
  ])('rejects with %s (%#)', async (kind, response) => {
    await expect(probeRestconf(createClient([response]).options)).rejects.toMatchObject({ kind });
  });
});
