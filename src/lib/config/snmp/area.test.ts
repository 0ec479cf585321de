import { snmpCommunity } from '../../../../dev/testCredentials';
import { applyConfigChange, prepareConfigChange } from '../../../../test/applyConfigChange';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import {
  createNativePatch,
  planOnBothPlatforms,
  RELEASE_17_15,
} from '../../../../test/areas/plannerFixtures';
import { createTestConnection, PLATFORM_SWITCHES } from '../../../../test/createTestEnvironment';
import { prepareChange } from '../../changes/prepareChange';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { collectSecrets, maskSecrets } from '../../model/secret';
import { readAreaConfig } from '../areaAccess';
import { removeObject, setObject } from '../objectChanges';
import { snmpArea } from './area';
import { editCommunity } from './communities';
import {
  createCommunityFormSchema,
  createSnmpSettingsFormSchema,
  createSnmpUserFormSchema,
  createTrapHostFormSchema,
} from './formSchemas';
import { parseIosxeSnmpConfig } from './iosxeReading';
import { parseNxosSnmpConfig } from './nxosReading';

const parseNxos = (...lines) => parseNxosSnmpConfig(parseConfigTree(lines.join('\n')));
const parseIosxe = (node) => parseIosxeSnmpConfig(node, null);
const createCommunity = (secret) => ({ string: { secret }, access: 'ro', aclName: null });
const referToCommunity = ({ context }, number) => ({ number, revision: context.communityRevision });
const user = {
  groupName: 'network-operator',
  authAlgorithm: 'sha-256',
  authPassword: { secret: 'Auth-Phrase-1' },
  privacyAlgorithm: 'aes-128',
  privacyPassword: { secret: 'Privacy-Phrase-1' },
};

describe('NX-OS', () => {
  it('creates a community with its role and ACL', () => {
    const config = parseNxos();
    const community = { ...createCommunity('Alpha1'), access: 'rw', aclName: 'NMS' };
    expect(snmpArea.nxos.planChange(config, editCommunity(config, undefined, community))).toEqual([
      'snmp-server community Alpha1 group network-admin',
      'snmp-server community Alpha1 use-ipv4acl NMS',
    ]);
  });

  it('creates a user', () => {
    expect(snmpArea.nxos.planChange(parseNxos(), setObject(parseNxos(), 'users', 'poller', user))).toEqual([
      'snmp-server user poller network-operator auth sha-256 Auth-Phrase-1 priv aes-128 Privacy-Phrase-1',
    ]);
  });

  it('removes the VRF of a trap host before the host', () => {
    const config = parseNxos(
      'snmp-server host 192.0.2.40 traps version 2c Alpha1',
      'snmp-server host 192.0.2.40 use-vrf management',
    );
    expect(snmpArea.nxos.planChange(config, parseNxos())).toEqual([
      'no snmp-server host 192.0.2.40 use-vrf management',
      'no snmp-server host 192.0.2.40 traps version 2c Alpha1',
    ]);
  });

  it('keeps the source interface of a trap host whose port changes', () => {
    const config = parseNxos(
      'snmp-server host 192.0.2.40 traps version 2c Alpha1',
      'snmp-server host 192.0.2.40 source-interface loopback0',
    );
    const desiredConfig = setObject(config, 'hosts', '192.0.2.40', {
      ...config.hosts['192.0.2.40'],
      port: 1162,
    });
    expect(snmpArea.nxos.planChange(config, desiredConfig)).toEqual([
      'no snmp-server host 192.0.2.40 source-interface loopback0',
      'no snmp-server host 192.0.2.40 traps version 2c Alpha1',
      'snmp-server host 192.0.2.40 traps version 2c Alpha1 udp-port 1162',
      'snmp-server host 192.0.2.40 source-interface loopback0 udp-port 1162',
    ]);
  });

  it('leaves no secret in a masked configuration', () => {
    const config = parseNxos(
      'snmp-server community Sealed1 group network-operator',
      'snmp-server community Sealed1 use-ipv4acl NMS use-ipv6acl NMS6',
      'snmp-server mib community-map Sealed1 context LAB',
      'snmp-server host 192.0.2.40 traps version 2c Sealed2',
      'snmp-server host 192.0.2.40 traps version 2c Sealed3 udp-port 1162',
      'snmp-server user poller network-operator auth md5 0xSealed4 priv 0xSealed5 localizedkey',
      'snmp-server user remote auth sha 0xSealed6 priv aes-128 0xSealed7 localizedV2key engineID 128:0:0:9',
    );
    expect(JSON.stringify(maskSecrets(config))).not.toContain('Sealed');
  });

  it('refuses to delete the SNMP user of the logged-in account', () => {
    const config = parseNxos('snmp-server user ops network-admin auth md5 0x1 localizedkey');
    expect(snmpArea.findRefusal(config, removeObject(config, 'users', 'ops'), { username: 'ops' })).toMatch(
      /logged in as ops/,
    );
  });

  it('adopts the login password that an edit of the own SNMP user sets', async () => {
    const testConnection = await createTestConnection('dc1-leaf-01');
    const { record } = await applyConfigChange(testConnection, snmpArea, (config) =>
      setObject(config, 'users', 'admin', { ...user, groupName: 'network-admin' }),
    );
    expect(record.loginCheck).toBe('passwordUpdated');
  });
});

describe('IOS-XE', () => {
  it('creates a group before the first user', () => {
    const config = parseIosxe(null);
    const authConfig = {
      'sha-2': '256',
      password: 'Auth-Phrase-1',
      'priv-config': { aes: { algorithm: '128', password: 'Privacy-Phrase-1' } },
    };
    expect(
      snmpArea.iosxe.planChange(
        config,
        setObject(config, 'users', 'poller', { ...user, groupName: 'READ-ONLY' }),
        RELEASE_17_15,
      ),
    ).toEqual([
      createNativePatch({
        'snmp-server': {
          'Cisco-IOS-XE-snmp:group': [
            { id: 'READ-ONLY', v3: { 'security-level-list-config': [{ 'security-level': 'priv' }] } },
          ],
        },
      }),
      createNativePatch({
        'snmp-server': {
          'Cisco-IOS-XE-snmp:user': {
            names: [{ username: 'poller', grpname: 'READ-ONLY', v3: { 'auth-config': authConfig } }],
          },
        },
      }),
    ]);
  });

  it('repeats the encryption type of a community that it edits', () => {
    const config = parseIosxe({ 'Cisco-IOS-XE-snmp:community-config': [{ name: 'a/b', encryption: '6' }] });
    const desiredConfig = editCommunity(config, referToCommunity(config, '1'), { aclName: '10' });
    expect(snmpArea.iosxe.planChange(config, desiredConfig, RELEASE_17_15)).toEqual([
      {
        method: 'PUT',
        path: `${NATIVE_PATH}/snmp-server/Cisco-IOS-XE-snmp:community-config=a%2Fb`,
        body: {
          'Cisco-IOS-XE-snmp:community-config': [
            { name: 'a/b', encryption: '6', permission: 'ro', 'access-list-name': 10 },
          ],
        },
      },
    ]);
  });

  it('leaves no secret in a masked configuration', () => {
    const host = { 'ip-address': '192.0.2.40', 'community-or-user': 'Sealed2', version: '2c' };
    const config = parseIosxe({
      'Cisco-IOS-XE-snmp:community': [{ name: 'Sealed1', RO: [null] }],
      'Cisco-IOS-XE-snmp:community-config': [{ name: 'Sealed1', view: 'ALL' }],
      'Cisco-IOS-XE-snmp:host': [host],
      'Cisco-IOS-XE-snmp:host-config': {
        'ip-community': [host, { ...host, 'community-or-user': 'Sealed3' }],
      },
    });
    expect(JSON.stringify(maskSecrets(config))).not.toContain('Sealed');
  });

  it('refuses an unencrypted user in a group that requires privacy', () => {
    const config = parseIosxe({
      group: [{ id: 'NMS', v3: { 'security-level-list': [{ 'security-level': 'priv' }] } }],
    });
    const desiredConfig = setObject(config, 'users', 'poller', {
      ...user,
      groupName: 'NMS',
      privacyAlgorithm: null,
    });
    expect(snmpArea.findRefusal(config, desiredConfig, { username: 'ops' })).toMatch(
      /only encrypted requests/,
    );
  });
});

describe.each(PLATFORM_SWITCHES)('communities on $platform', ({ switchName }) => {
  const addCommunity = (testConnection, secret) =>
    applyConfigChange(testConnection, snmpArea, (config) =>
      editCommunity(config, undefined, createCommunity(secret)),
    );
  const deleteFirstCommunity = (config) => editCommunity(config, referToCommunity(config, '1'), null);

  it('deletes and verifies the chosen one of two that differ only in their strings', async () => {
    const testConnection = await createTestConnection(switchName);
    await addCommunity(testConnection, 'Alpha1');

    const { record } = await applyConfigChange(testConnection, snmpArea, deleteFirstCommunity);

    const { communities } = await readAreaConfig(snmpArea, testConnection.connection.driver);
    expect(collectSecrets(communities)).toEqual([snmpCommunity]);
    expect(record).toMatchObject({ title: 'Delete Community 1', readBack: 'matches' });
  });

  it('does not store the string of a deleted community', async () => {
    const testConnection = await createTestConnection(switchName);
    await applyConfigChange(testConnection, snmpArea, deleteFirstCommunity);
    expect(testConnection.services.keyValueStorage.getAllText()).not.toContain(snmpCommunity);
  });

  it('refuses a deletion after another community has taken its number', async () => {
    const testConnection = await createTestConnection(switchName);
    const { request } = await prepareConfigChange(testConnection, snmpArea, deleteFirstCommunity);
    await addCommunity(testConnection, 'Alpha1');

    await expect(prepareChange(testConnection.runtime, testConnection.connection, request)).rejects.toThrow(
      /communities changed/,
    );
  });

  it('refuses a string that exists', async () => {
    await expect(addCommunity(await createTestConnection(switchName), snmpCommunity)).rejects.toThrow(
      /this string exists/,
    );
  });
});

it('treats a read-write community without an ACL as dangerous', () => {
  const desiredConfig = editCommunity(parseNxos(), undefined, { ...createCommunity('Alpha1'), access: 'rw' });
  expect(snmpArea.assessImpact(parseNxos(), desiredConfig)).toMatchObject([{ severity: 'danger' }]);
});

describe('forms', () => {
  const config = parseNxos();

  it.each(['********', 'vlan@10', '7', 'two words'])('refuses the community %p', (string) => {
    expect(createCommunityFormSchema().safeParse({ string, access: 'ro', aclName: null }).success).toBe(
      false,
    );
  });

  it('accepts an unchanged location that it would not send', () => {
    const formSchema = createSnmpSettingsFormSchema(parseNxos('snmp-server location DC1; rack 4'));
    expect(formSchema.parse({ location: 'DC1; rack 4', contact: ' Night  desk' })).toEqual({
      location: 'DC1; rack 4',
      contact: 'Night desk',
    });
  });

  it.each([
    {
      name: 'settings',
      formSchema: createSnmpSettingsFormSchema(config),
      validValues: { location: 'Hall 2', contact: 'Night desk' },
      textFieldNames: ['location', 'contact'],
      editConfig: (settings) => ({ ...config, settings }),
    },
    {
      name: 'community',
      formSchema: createCommunityFormSchema(),
      validValues: { string: 'Alpha1', access: 'ro', aclName: 'NMS' },
      textFieldNames: ['string'],
      editConfig: (values) => editCommunity(config, undefined, values),
    },
    {
      name: 'user',
      formSchema: createSnmpUserFormSchema(config),
      validValues: {
        ...user,
        username: 'poller',
        authPassword: 'Auth-Phrase-1',
        privacyPassword: 'Privacy-Phrase-1',
      },
      textFieldNames: ['username', 'authPassword', 'privacyPassword'],
      editConfig: ({ username, ...values }) => setObject(config, 'users', username, values),
    },
    {
      name: 'trap host',
      formSchema: createTrapHostFormSchema(config),
      validValues: {
        host: 'nms',
        port: '1162',
        vrfName: 'OOB',
        version: '2c',
        community: 'Alpha1',
        username: '',
        securityLevel: 'priv',
        usesInforms: true,
      },
      textFieldNames: ['host', 'port', 'community'],
      editConfig: ({ host, ...values }) => setObject(config, 'hosts', host, values),
    },
  ])('keeps text in the $name form as text', ({ editConfig, ...form }) => {
    expectTextStaysText({
      ...form,
      planOperations: (values) => planOnBothPlatforms(snmpArea, config, editConfig(values)),
    });
  });
});
