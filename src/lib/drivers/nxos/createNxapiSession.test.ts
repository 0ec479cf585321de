import {
  createResponse,
  createRpcResponse,
  createScriptedSwitch,
  createShowResponse,
} from '../../../../test/fakes/scriptedNxapi';
import { SwitchError } from '../../model/switchError';
import { createNxosDriver } from './createNxosDriver';

const LOGIN_REFUSAL = createResponse(401, '<html>401 Authorization Required</html>');
const EMPTY_TABLE = createShowResponse([{ body: {} }]);

function createLoginResponse(sessionId = 1) {
  return { ...EMPTY_TABLE, headers: { 'set-cookie': `nxapi_auth=admin:${sessionId}; Secure; HttpOnly` } };
}

/** The last response repeats. */
function createSession(...responses) {
  const onRequestSettled = jest.fn();
  const { options, requests } = createScriptedSwitch(
    (_request, index) => responses[index] ?? responses.at(-1),
    { onRequestSettled },
  );
  const listCookies = () => requests.map(({ headers }) => headers.cookie);
  return { driver: createNxosDriver(options), requests, listCookies, onRequestSettled };
}

afterEach(() => jest.restoreAllMocks());

describe('the session cookie', () => {
  it('accompanies later requests', async () => {
    const { driver, listCookies } = createSession(createLoginResponse());
    await Promise.all([driver.getVlans(), driver.getCheckpoints()]);
    expect(listCookies()).toEqual([undefined, 'nxapi_auth=admin:1']);
  });

  it('is left out of a write after 600 seconds', async () => {
    const { driver, listCookies } = createSession(createLoginResponse(), createRpcResponse([null]));
    await driver.getVlans();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);
    await driver.sendOperations(['vlan 30']);
    expect(listCookies()).toEqual([undefined, undefined]);
  });

  it('is renewed without a login error when the switch has forgotten it', async () => {
    const { driver, listCookies, onRequestSettled } = createSession(
      createLoginResponse(1),
      LOGIN_REFUSAL,
      createLoginResponse(2),
    );
    for (let readCount = 0; readCount < 3; readCount++) await driver.getVlans();
    expect(listCookies()).toEqual([undefined, 'nxapi_auth=admin:1', undefined, 'nxapi_auth=admin:2']);
    expect(onRequestSettled.mock.calls).toEqual([[null], [null], [null]]);
  });

  it('is renewed by one login however many reads were refused', async () => {
    const { driver, listCookies } = createSession(createLoginResponse(), LOGIN_REFUSAL);
    await driver.getVlans();
    await Promise.allSettled([driver.getVlans(), driver.getCheckpoints()]);
    expect(
      listCookies()
        .slice(1)
        .filter((cookie) => !cookie),
    ).toHaveLength(1);
  });

  it('survives a refused verifyLogin', async () => {
    const { driver, listCookies } = createSession(createLoginResponse(), LOGIN_REFUSAL, EMPTY_TABLE);
    await driver.getVlans();
    expect(await driver.verifyLogin()).toBe(false);
    await driver.getVlans();
    expect(listCookies()).toEqual([undefined, undefined, 'nxapi_auth=admin:1']);
  });
});

describe('HTTP 401', () => {
  it('causes one failed login for any number of reads', async () => {
    const { driver, requests } = createSession(LOGIN_REFUSAL);
    const results = await Promise.allSettled([
      driver.getOverview(),
      driver.getVlans(),
      driver.getSavedState(),
    ]);
    expect(results.map(({ reason }) => reason.kind)).toEqual(Array(3).fill('unauthorized'));
    expect(requests).toHaveLength(1);
  });

  it('never resends a write', async () => {
    const { driver, requests } = createSession(createLoginResponse(), LOGIN_REFUSAL);
    await driver.getVlans();
    await driver.sendOperations(['vlan 30']);
    expect(requests).toHaveLength(2);
  });

  it('is a privilege refusal of one read when its body is JSON', async () => {
    const { driver } = createSession(
      createShowResponse([{ code: '401', msg: 'Permission denied' }], 401),
      EMPTY_TABLE,
    );
    await expect(driver.getRunningConfig()).rejects.toMatchObject({ kind: 'privilege' });
    expect(await driver.getVlans()).toEqual([]);
  });
});

describe('a reply that is not from NX-API', () => {
  it.each([
    [200, '<html>Web UI</html>'],
    [200, '{"errors": {}}'],
    [400, '<?xml version="1.0"?><error/>'],
    [404, ''],
    [405, 'Not Allowed'],
  ])('is apiUnavailable before the first success: %d %j', async (status, body) => {
    const { driver } = createSession(createResponse(status, body));
    await expect(driver.getVlans()).rejects.toMatchObject({ kind: 'apiUnavailable' });
  });

  it.each([
    ['<html>502</html>', 'htmlReply'],
    ['{"ins_api": {"outputs"', 'truncatedReply'],
  ])('fails only that read afterwards: %j', async (body, kind) => {
    const { driver, onRequestSettled } = createSession(EMPTY_TABLE, createResponse(200, body));
    await driver.getVlans();
    await expect(driver.getVlans()).rejects.toMatchObject({ kind });
    expect(onRequestSettled).toHaveBeenLastCalledWith(null);
  });
});

it('reports a transport error to onRequestSettled', async () => {
  const timeoutError = new SwitchError('timeout', 'No reply');
  const onRequestSettled = jest.fn();
  const { options } = createScriptedSwitch(
    () => {
      throw timeoutError;
    },
    { onRequestSettled },
  );
  await expect(createNxosDriver(options).getVlans()).rejects.toBe(timeoutError);
  expect(onRequestSettled).toHaveBeenCalledWith(timeoutError);
});
