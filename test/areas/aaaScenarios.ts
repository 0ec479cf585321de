import { aaaArea } from '../../src/lib/config/aaa/area';
import {
  type AaaConfig,
  type AaaProtocol,
  type AaaServer,
  getServerKey,
  type LocalUser,
  type ServerGroup,
  STANDARD_PORTS,
} from '../../src/lib/config/aaa/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import type { Platform } from '../../src/lib/model/platform';
import { applyConfigChange } from '../applyConfigChange';
import type { TestConnection } from '../createTestEnvironment';
import type { AreaScenario } from './runAreaScenario';
import {
  HOST,
  SECOND_HOST,
  MANAGEMENT_PORTS,
  MANAGEMENT_VRFS,
  createStep,
  createDestructiveStep,
  mergeNative,
} from './managementSteps';

function setLocalUser(config: AaaConfig, platform: Platform, role: string, privilege: number): AaaConfig {
  const user: LocalUser = {
    password: config.users.oncall?.password ?? { secret: 'On-Call-Phrase-1' },
    roles: platform === 'nxos' ? [role] : [],
    privilege: platform === 'nxos' ? null : privilege,
  };
  return setObject(config, 'users', 'oncall', user);
}

export const userScenario: AreaScenario<AaaConfig> = {
  name: 'a local user',
  area: aaaArea,
  steps: [
    createStep('create', (config, platform) => setLocalUser(config, platform, 'network-operator', 1)),
    createStep('promote', (config, platform) => setLocalUser(config, platform, 'network-admin', 15), {
      iosxe: {
        operations: mergeNative({ username: [{ name: 'oncall', description: 'Night shift' }] }),
        expectedText: 'Night shift',
      },
    }),
    createStep('change its password', (config) =>
      setObject(config, 'users', 'oncall', {
        roles: [],
        privilege: null,
        ...config.users.oncall,
        password: { secret: 'On-Call-Phrase-2' },
      }),
    ),
    createDestructiveStep('delete', (config) => removeObject(config, 'users', 'oncall')),
  ],
};

export function setAaaServer(
  config: AaaConfig,
  protocol: AaaProtocol,
  host: string,
  overrides: Partial<AaaServer> = {},
): AaaConfig {
  const newServer: AaaServer = {
    protocol,
    name: host,
    host,
    key: { secret: 'Shared-Key-1' },
    port: STANDARD_PORTS[protocol],
    accountingPort: protocol === 'radius' ? STANDARD_PORTS.accounting : null,
    timeoutSeconds: null,
  };
  const serverKey = getServerKey(newServer);
  return setObject(config, 'servers', serverKey, {
    ...(config.servers[serverKey] ?? newServer),
    ...overrides,
  });
}

function setGroup(config: AaaConfig, protocol: AaaProtocol, overrides: Partial<ServerGroup> = {}): AaaConfig {
  return setObject(config, 'groups', 'OPS', {
    protocol,
    serverNames: [HOST],
    vrfName: 'default',
    sourceInterface: null,
    ...overrides,
  });
}

/** Adds the TACACS+ group OPS, with one server. */
export async function addServerGroup(
  testConnection: TestConnection,
  overrides?: Partial<ServerGroup>,
): Promise<void> {
  await applyConfigChange(testConnection, aaaArea, (config) =>
    setGroup(setAaaServer(config, 'tacacs', HOST), 'tacacs', overrides),
  );
}

export const serverScenarios = (['tacacs', 'radius'] as const).map((protocol): AreaScenario<AaaConfig> => ({
  name: `${protocol} servers`,
  area: aaaArea,
  prepareSwitch: (testConnection) =>
    applyConfigChange(testConnection, aaaArea, (config) => setAaaServer(config, protocol, SECOND_HOST)),
  steps: [
    createStep('add a server', (config) => setAaaServer(config, protocol, HOST, { timeoutSeconds: 9 })),
    createStep('change its port and clear its timeout', (config) =>
      setAaaServer(config, protocol, HOST, { port: 4949, timeoutSeconds: null }),
    ),
    createStep('add a group', (config, platform) =>
      setGroup(config, protocol, {
        serverNames: [HOST, SECOND_HOST],
        vrfName: MANAGEMENT_VRFS[platform],
        sourceInterface: MANAGEMENT_PORTS[platform],
      }),
    ),
    createStep(
      'reorder it and clear its VRF and source',
      (config) => setGroup(config, protocol, { serverNames: [SECOND_HOST, HOST] }),
      {
        nxos: {
          operations: [`aaa group server ${protocol === 'tacacs' ? 'tacacs+' : 'radius'} OPS`, 'deadtime 7'],
          expectedText: 'deadtime 7',
        },
      },
    ),
    createDestructiveStep('delete the group', (config) => removeObject(config, 'groups', 'OPS')),
    createDestructiveStep('delete the server', (config) =>
      removeObject(config, 'servers', `${protocol} ${HOST}`),
    ),
  ],
}));

export const newModelScenario: AreaScenario<AaaConfig> = {
  name: 'the first AAA server',
  area: aaaArea,
  platforms: ['iosxe'],
  steps: [createDestructiveStep('create', (config) => setAaaServer(config, 'tacacs', '2001:db8::40'))],
};

export const methodListScenario: AreaScenario<AaaConfig> = {
  name: 'method lists',
  area: aaaArea,
  prepareSwitch: (testConnection) => addServerGroup(testConnection),
  steps: [
    createDestructiveStep('use a group by default', (config) =>
      setObject(config, 'methodLists', 'default', ['group OPS', 'local']),
    ),
    createDestructiveStep('add a list without a fallback', (config) =>
      setObject(config, 'methodLists', 'console', ['group OPS']),
    ),
    createDestructiveStep('make that list local', (config) =>
      setObject(config, 'methodLists', 'console', ['local']),
    ),
    createDestructiveStep('delete it', (config) => removeObject(config, 'methodLists', 'console')),
    createDestructiveStep('return to local logins', (config) =>
      setObject(config, 'methodLists', 'default', ['local']),
    ),
  ],
};
