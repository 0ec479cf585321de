import { readOnlyCredential } from '../../testCredentials';
import { createTestClient } from './createTestClient';

const NATIVE = 'data/Cisco-IOS-XE-native:native';
const VLAN_LIST = 'Cisco-IOS-XE-vlan:vlan-list';
const VLAN_30 = `${NATIVE}/vlan/${VLAN_LIST}=30`;
const PORT = `${NATIVE}/interface/GigabitEthernet=1%2F0%2F1`;
const SWITCHPORT = `${PORT}/switchport-config/switchport`;
const usersVlan = { [VLAN_LIST]: [{ id: 30, name: 'USERS' }] };

function getError({ status, body }) {
  const [error] = body['ietf-restconf:errors'].error;
  return `${status} ${error['error-tag']}: ${error['error-message']}`;
}

let client;
beforeEach(() => {
  client = createTestClient();
});

describe('write methods', () => {
  it('creates an entry with POST', () => {
    expect(client.sendRequest('POST', `${NATIVE}/vlan`, usersVlan).status).toBe(201);
    expect(client.sendRequest('GET', VLAN_30).body).toEqual(usersVlan);
  });

  it('refuses a POST of an existing entry', () => {
    client.sendRequest('POST', `${NATIVE}/vlan`, usersVlan);

    expect(getError(client.sendRequest('POST', `${NATIVE}/vlan`, usersVlan))).toMatch('409 data-exists');
  });

  it('answers a PUT with 201 when it creates and 204 when it replaces', () => {
    expect(client.sendRequest('PUT', VLAN_30, usersVlan).status).toBe(201);
    expect(client.sendRequest('PUT', VLAN_30, usersVlan).status).toBe(204);
  });

  it('drops omitted leaves on PUT', () => {
    client.sendRequest('PUT', VLAN_30, usersVlan);
    client.sendRequest('PUT', VLAN_30, { [VLAN_LIST]: [{ id: 30, state: 'suspend' }] });

    expect(client.readValue(VLAN_30)).toEqual([{ id: 30, state: 'suspend' }]);
  });

  it('keeps omitted leaves on PATCH', () => {
    client.sendRequest('PUT', VLAN_30, usersVlan);
    client.sendRequest('PATCH', VLAN_30, { [VLAN_LIST]: { id: 30, state: 'suspend' } });

    expect(client.readValue(VLAN_30)).toEqual([{ id: 30, name: 'USERS', state: 'suspend' }]);
  });

  it.each([
    [
      'a PATCH of an absent target',
      'PATCH',
      VLAN_30,
      usersVlan,
      '400 invalid-value: patch to a nonexistent resource',
    ],
    [
      'a DELETE of an absent leaf',
      'DELETE',
      `${PORT}/shutdown`,
      undefined,
      '404 invalid-value: uri keypath not found',
    ],
    [
      'a key after another member',
      'PUT',
      VLAN_30,
      { [VLAN_LIST]: [{ name: 'A', id: 30 }] },
      'missing element: id',
    ],
    [
      'a key that differs from the path',
      'PUT',
      VLAN_30,
      { [VLAN_LIST]: [{ id: 31 }] },
      'mismatched keypaths',
    ],
    [
      'a body for another node',
      'PUT',
      `${PORT}/shutdown`,
      { description: 'a' },
      'unknown element: description',
    ],
    ['an unknown member', 'PATCH', NATIVE, { native: { vlans: {} } }, 'unknown element: vlans'],
    ['an unknown path', 'PUT', `${PORT}/shutdwn`, { shutdwn: [null] }, '404 invalid-value'],
    ['a write below an absent entry', 'PUT', `${VLAN_30}/name`, { name: 'A' }, '404 invalid-value'],
    ['a write without a body', 'PUT', VLAN_30, undefined, '400 malformed-message'],
    ['a change of a list key', 'PATCH', `${NATIVE}/vlan/${VLAN_LIST}=10/id`, { id: 11 }, 'id is a list key'],
    [
      'a write to operational data',
      'DELETE',
      'data/Cisco-IOS-XE-vlan-oper:vlans',
      undefined,
      '405 operation-not-supported',
    ],
    [
      'an unknown RPC',
      'POST',
      'operations/cisco-ia:reload',
      undefined,
      '400 malformed-message: invalid path',
    ],
  ])('refuses %s', (_description, method, path, body, expectedError) => {
    expect(getError(client.sendRequest(method, path, body))).toMatch(expectedError);
  });

  it('applies no part of a refused edit', () => {
    client.sendRequest('PATCH', `${NATIVE}/vlan`, { vlan: { [VLAN_LIST]: [{ id: 30 }, { id: 5000 }] } });

    expect(client.device.getRunningConfig()).toBe(client.device.getStartupConfig());
  });
});

describe('datastore', () => {
  it('removes the other cases of a choice', () => {
    client.sendRequest('PATCH', SWITCHPORT, { switchport: { 'Cisco-IOS-XE-switch:mode': { trunk: {} } } });

    expect(client.readValue(`${SWITCHPORT}/Cisco-IOS-XE-switch:mode`)).toEqual({ trunk: {} });
  });

  it('refuses two cases of one choice', () => {
    const body = { switchport: { mode: { trunk: {}, access: {} } } };

    expect(client.sendRequest('PATCH', SWITCHPORT, body).status).toBe(400);
  });

  it('removes a non-presence container with its last leaf', () => {
    client.sendRequest('DELETE', `${SWITCHPORT}/Cisco-IOS-XE-switch:access/vlan/vlan`);

    expect(Object.keys(client.readValue(SWITCHPORT))).not.toContain('Cisco-IOS-XE-switch:access');
  });

  it('adds omitted module prefixes', () => {
    client.sendRequest('PUT', `${NATIVE}/vlan/vlan-list=30`, { 'vlan-list': [{ id: 30, name: 'USERS' }] });

    expect(client.sendRequest('GET', VLAN_30).body).toEqual(usersVlan);
  });

  it('gives equal text for equal configurations written in different orders', () => {
    const { device: otherDevice } = createTestClient();
    for (const vlanId of [30, 4]) client.device.setVlanName(vlanId, `V${vlanId}`);
    for (const vlanId of [4, 30]) otherDevice.setVlanName(vlanId, `V${vlanId}`);

    expect(client.device.getRunningConfig()).toBe(otherDevice.getRunningConfig());
  });

  it.each([
    ['17.12.1', 400],
    ['17.15.1', 204],
  ])('answers a write of vlan-v2 on %s with %i', (osVersion, expectedStatus) => {
    const body = { switchport: { trunk: { allowed: { 'vlan-v2': { 'vlan-choices': { vlans: '10' } } } } } };

    expect(createTestClient({ osVersion }).sendRequest('PATCH', SWITCHPORT, body).status).toBe(
      expectedStatus,
    );
  });
});

describe('GET', () => {
  it.each([
    ['an empty list', `${NATIVE}/interface/Loopback`, 204],
    ['an absent entry', VLAN_30, 404],
    ['an unknown module', 'data/Cisco-IOS-XE-wireless-oper:data', 404],
    ['an unencoded key', `${NATIVE}/interface/GigabitEthernet=1/0/1`, 404],
    ['a key encoded twice', `${NATIVE}/interface/GigabitEthernet=1%252F0%252F1`, 404],
    ['unbalanced fields', `${NATIVE}?fields=vlan(id`, 400],
  ])('answers a read of %s', (_description, path, expectedStatus) => {
    expect(client.sendRequest('GET', path).status).toBe(expectedStatus);
  });

  it('omits a key that fields does not name', () => {
    expect(client.readValue('data/Cisco-IOS-XE-vlan-oper:vlans/vlan=10?fields=name;status')).toEqual([
      { name: 'WEB', status: 'active' },
    ]);
  });

  it('selects nested fields', () => {
    expect(client.readValue(`${NATIVE}?fields=vrf/definition(name);hostname`)).toEqual({
      hostname: 'hq-floor2',
      vrf: { definition: [{ name: 'Mgmt-vrf' }] },
    });
  });

  it('omits an augmented node that fields names without its prefix', () => {
    const path = `${NATIVE}/interface/TenGigabitEthernet=1%2F1%2F1?fields=name;channel-group`;

    expect(client.readValue(path)).toEqual([{ name: '1/1/1' }]);
  });

  it('returns one entry as a bare object on 17.12', () => {
    const { readValue } = createTestClient({ osVersion: '17.12.1' });

    expect(readValue(`${NATIVE}/vlan/${VLAN_LIST}=10`)).toEqual({ id: 10, name: 'WEB' });
  });
});

describe('authentication', () => {
  const operator = { username: 'operator', password: 'Operator-1' };
  const operatorBody = {
    username: [{ name: 'operator', privilege: 15, secret: { encryption: '0', secret: operator.password } }],
  };

  it('refuses a wrong password', () => {
    expect(client.sendRequest('GET', NATIVE, undefined, { username: 'admin', password: 'x' }).status).toBe(
      401,
    );
  });

  it('lets the read-only account read', () => {
    expect(client.sendRequest('GET', NATIVE, undefined, readOnlyCredential).status).toBe(200);
  });

  it('refuses a write by the read-only account', () => {
    expect(getError(client.sendRequest('PUT', VLAN_30, usersVlan, readOnlyCredential))).toMatch(
      '403 access-denied',
    );
  });

  it('accepts a newly configured user', () => {
    client.sendRequest('POST', NATIVE, operatorBody);

    expect(client.sendRequest('PUT', VLAN_30, usersVlan, operator).status).toBe(201);
  });

  it('stores a plain secret as a type 9 hash', () => {
    client.sendRequest('POST', NATIVE, operatorBody);

    expect(client.readValue(`${NATIVE}/username=operator/secret`)).toEqual({
      encryption: '9',
      secret: expect.stringMatching(/^\$9\$/),
    });
  });

  it('refuses a new secret without its encryption type', () => {
    const response = client.sendRequest('PATCH', `${NATIVE}/username=admin/secret`, {
      secret: { secret: 'Changed-1' },
    });

    expect(getError(response)).toMatch('Device refused one or more commands');
  });
});
