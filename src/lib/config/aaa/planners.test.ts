import fc from 'fast-check';
import { expectTextStaysText } from '../../../../test/areas/expectTextStaysText';
import { setAaaServer } from '../../../../test/areas/aaaScenarios';
import {
  createNativePatch,
  planOnBothPlatforms,
  RELEASE_17_15,
} from '../../../../test/areas/plannerFixtures';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { parseConfigTree } from '../../drivers/nxos/configTree';
import { setObject } from '../objectChanges';
import { aaaArea } from './area';
import {
  createAaaServerFormSchema,
  createGroupFormSchema,
  createMethodListFormSchema,
  createUserFormSchema,
} from './formSchemas';
import { parseIosxeAaaConfig } from './iosxeReading';
import { listMemberSteps } from './memberSteps';
import { parseNxosAaaConfig } from './nxosReading';
import { getServerKey } from './schema';

const parseNxos = (...lines) => parseNxosAaaConfig(parseConfigTree(lines.join('\n')));

describe('NX-OS', () => {
  it('adds a role before it removes the last one', () => {
    const config = parseNxos('username ops password 5 $5$a$b  role network-operator');
    const desiredConfig = setObject(config, 'users', 'ops', {
      ...config.users.ops,
      roles: ['network-admin'],
    });
    expect(aaaArea.nxos.planChange(config, desiredConfig)).toEqual([
      'username ops role network-admin',
      'no username ops role network-operator',
    ]);
  });

  it('enables TACACS+ for its first server', () => {
    expect(
      aaaArea.nxos.planChange(
        parseNxos(),
        setAaaServer(parseNxos(), 'tacacs', '192.0.2.40', { port: 4949, timeoutSeconds: 9 }),
      ),
    ).toEqual(['feature tacacs+', 'tacacs-server host 192.0.2.40 key 0 Shared-Key-1 port 4949 timeout 9']);
  });

  it('edits a RADIUS port without resending the key', () => {
    const config = parseNxos('radius-server host 192.0.2.40 key 7 "a timeout 3" authentication accounting');
    expect(
      aaaArea.nxos.planChange(
        config,
        setAaaServer(config, 'radius', '192.0.2.40', { port: 1645, timeoutSeconds: null }),
      ),
    ).toEqual(['radius-server host 192.0.2.40 auth-port 1645']);
  });

  it('reads the local fallback that the configuration leaves out', () => {
    expect(parseNxos('aaa authentication login default group A B ').methodLists.default).toEqual([
      'group A',
      'group B',
      'local',
    ]);
  });

  it('switches the fallback off for a list without one', () => {
    expect(
      aaaArea.nxos.planChange(
        parseNxos(),
        setObject(parseNxos(), 'methodLists', 'default', ['group A', 'group B']),
      ),
    ).toEqual([
      'aaa authentication login default group A B',
      'no aaa authentication login default fallback error local',
    ]);
  });

  it('reads no hash or key', () => {
    const config = parseNxos(
      'username ops password 5 $5$Sealed1  role network-admin',
      'tacacs-server key 7 "Sealed2"',
      'tacacs-server host 192.0.2.40 key 7 "Sealed3"',
      'tacacs-server host 192.0.2.40 test username probe password Sealed4 idle-time 5',
    );
    expect(JSON.stringify(config)).not.toContain('Sealed');
  });
});

describe('IOS-XE', () => {
  const enabledAaa = { 'Cisco-IOS-XE-aaa:new-model': [null] };

  it.each(['secret', 'password'])('replaces a %s in its own node, with the encryption type', (nodeName) => {
    const config = parseIosxeAaaConfig({ username: [{ name: 'ops', [nodeName]: { encryption: '7' } }] });
    const desiredConfig = setObject(config, 'users', 'ops', {
      ...config.users.ops,
      password: { secret: 'Phrase-1' },
    });
    expect(aaaArea.iosxe.planChange(config, desiredConfig, RELEASE_17_15)).toEqual([
      createNativePatch({
        username: [{ name: 'ops', [nodeName]: { encryption: '0', [nodeName]: 'Phrase-1' } }],
      }),
    ]);
  });

  it('enables AAA together with local login and authorisation', () => {
    const config = parseIosxeAaaConfig({});
    const localList = [{ name: 'default', a1: { local: [null] } }];
    expect(
      aaaArea.iosxe.planChange(config, setAaaServer(config, 'tacacs', '192.0.2.40'), RELEASE_17_15)[0],
    ).toEqual(
      createNativePatch({
        aaa: {
          ...enabledAaa,
          'Cisco-IOS-XE-aaa:authentication': { login: localList },
          'Cisco-IOS-XE-aaa:authorization': { exec: localList },
        },
      }),
    );
  });

  it('replaces a method list in one request', () => {
    const config = parseIosxeAaaConfig({ aaa: enabledAaa });
    expect(
      aaaArea.iosxe.planChange(
        config,
        setObject(config, 'methodLists', 'default', ['group OPS', 'local']),
        RELEASE_17_15,
      ),
    ).toEqual([
      {
        method: 'PUT',
        path: `${NATIVE_PATH}/aaa/Cisco-IOS-XE-aaa:authentication/login=default`,
        body: {
          'Cisco-IOS-XE-aaa:login': [{ name: 'default', a1: { group: 'OPS' }, a2: { local: [null] } }],
        },
      },
    ]);
  });

  it('reads no hash or key', () => {
    const privateServers = [{ name: '192.0.2.41', key: { encryption: '7', key: 'Sealed3' } }];
    const config = parseIosxeAaaConfig({
      username: [{ name: 'ops', secret: { secret: 'Sealed1' } }],
      radius: { 'Cisco-IOS-XE-aaa:server': [{ id: 'ISE', key: { key: 'Sealed2' } }] },
      aaa: {
        'Cisco-IOS-XE-aaa:group': {
          server: { tacacsplus: [{ name: 'OPS', 'server-private': privateServers }] },
        },
        'Cisco-IOS-XE-aaa:server': {
          radius: {
            'dynamic-author': { client: [{ ip: '192.0.2.42', 'server-key': { string: 'Sealed4' } }] },
          },
        },
      },
    });
    expect(JSON.stringify(config)).not.toContain('Sealed');
  });
});

it('reaches any order of group members without emptying the group', () => {
  const namesArbitrary = fc.shuffledSubarray(['a', 'b', 'c', 'd'], { minLength: 1 });
  const property = fc.property(namesArbitrary, namesArbitrary, (currentNames, desiredNames) => {
    let names = currentNames;
    for (const { action, serverName } of listMemberSteps(currentNames, desiredNames)) {
      names = action === 'add' ? [...names, serverName] : names.filter((name) => name !== serverName);
      expect(names).not.toEqual([]);
    }
    expect(names).toEqual(desiredNames);
  });
  fc.assert(property, { seed: 1 });
});

describe('forms', () => {
  const config = setAaaServer(parseIosxeAaaConfig({}), 'tacacs', '192.0.2.40');

  it.each([
    {
      name: 'user',
      formSchema: createUserFormSchema(config),
      validValues: { username: 'ops', password: 'Phrase-1', roles: [], privilege: '1' },
      textFieldNames: ['username', 'password', 'privilege'],
      editConfig: ({ username, ...user }) => setObject(config, 'users', username, user),
    },
    {
      name: 'server',
      formSchema: createAaaServerFormSchema(config),
      validValues: {
        protocol: 'radius',
        name: 'ISE',
        host: 'ise',
        key: 'Key-1',
        port: '1',
        accountingPort: '2',
        timeoutSeconds: '3',
      },
      textFieldNames: ['name', 'host', 'key', 'port', 'accountingPort', 'timeoutSeconds'],
      editConfig: (server) => setObject(config, 'servers', getServerKey(server), server),
    },
    {
      name: 'group',
      formSchema: createGroupFormSchema(config),
      validValues: {
        name: 'OPS',
        protocol: 'tacacs',
        members: { tacacs: ['192.0.2.40'], radius: [] },
        vrfName: 'OOB',
        sourceInterface: 'Vlan9',
      },
      textFieldNames: ['name'],
      editConfig: ({ name, ...group }) => setObject(config, 'groups', name, group),
    },
    {
      name: 'method list',
      formSchema: createMethodListFormSchema(config),
      validValues: { name: 'VTY', leadingMethods: ['group OPS'], hasFallback: true },
      textFieldNames: ['name'],
      editConfig: ({ name, methods }) => setObject(config, 'methodLists', name, methods),
    },
  ])('keeps text in the $name form as text', ({ editConfig, ...form }) => {
    expectTextStaysText({
      ...form,
      planOperations: (values) => planOnBothPlatforms(aaaArea, config, editConfig(values)),
    });
  });
});
