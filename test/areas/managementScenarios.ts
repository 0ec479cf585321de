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
import { loggingArea } from '../../src/lib/config/logging/area';
import type { LoggingConfig, LoggingSettings, Severity } from '../../src/lib/config/logging/schema';
import { ntpArea } from '../../src/lib/config/ntp/area';
import type { NtpConfig } from '../../src/lib/config/ntp/schema';
import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { type RemoteServer, setServer } from '../../src/lib/config/shared/remoteServers';
import { snmpArea } from '../../src/lib/config/snmp/area';
import { editCommunity } from '../../src/lib/config/snmp/communities';
import type { SnmpCommunity, SnmpConfig, SnmpUser, TrapHost } from '../../src/lib/config/snmp/schema';
import type { Operation } from '../../src/lib/drivers/operation';
import type { Platform } from '../../src/lib/model/platform';
import { applyConfigChange } from '../applyConfigChange';
import type { TestConnection } from '../createTestEnvironment';
import { createNativePatch } from './plannerFixtures';
import type { AreaScenario, ScenarioStep } from './runAreaScenario';

const HOST = '192.0.2.40';
const SECOND_HOST = '192.0.2.41';
const MANAGEMENT_PORTS = { nxos: 'mgmt0', iosxe: 'GigabitEthernet0/0' };
const MANAGEMENT_VRFS = { nxos: 'management', iosxe: 'Mgmt-vrf' };

function createStep<Config>(
  name: string,
  editConfig: ScenarioStep<Config>['editConfig'],
  unmodelledSetting?: ScenarioStep<Config>['unmodelledSetting'],
): ScenarioStep<Config> {
  return { name, editConfig, unmodelledSetting, isDestructive: false };
}

function createDestructiveStep<Config>(
  ...parameters: Parameters<typeof createStep<Config>>
): ScenarioStep<Config> {
  return { ...createStep(...parameters), isDestructive: true };
}

function mergeNative(members: object): Operation[] {
  return [createNativePatch(members)];
}

function findServerKey({ servers }: { servers: Record<string, RemoteServer> }): string {
  return Object.keys(servers).find((key) => key.startsWith(`${HOST} `)) ?? '';
}

function setNtpServer(config: NtpConfig, vrfName: string, isPreferred: boolean): NtpConfig {
  return setServer(config, { host: HOST, vrfName, isPreferred }, findServerKey(config));
}

const ntpScenario: AreaScenario<NtpConfig> = {
  name: 'NTP',
  area: ntpArea,
  steps: [
    createStep('add a preferred server', (config) => setNtpServer(config, 'default', true)),
    createStep('stop preferring it', (config) => setNtpServer(config, 'default', false)),
    createDestructiveStep(
      'move it to another VRF',
      (config, platform) => setNtpServer(config, MANAGEMENT_VRFS[platform], false),
      {
        nxos: { operations: [`ntp server ${HOST} use-vrf default minpoll 5`], expectedText: 'minpoll 5' },
        iosxe: {
          operations: mergeNative({
            ntp: { 'Cisco-IOS-XE-ntp:server': { 'server-list': [{ 'ip-address': HOST, minpoll: 5 }] } },
          }),
          expectedText: 'minpoll',
        },
      },
    ),
    createDestructiveStep('delete it', (config) => removeObject(config, 'servers', findServerKey(config))),
    createStep('set the source', (config) => setObject(config, 'settings', 'sourceInterface', 'Vlan99')),
    createStep('clear the source', (config) => setObject(config, 'settings', 'sourceInterface', null)),
  ],
};

function setLoggingServer(config: LoggingConfig, vrfName: string, severity: Severity): LoggingConfig {
  const server = { host: HOST, vrfName, severity: config.settings.serverSeverity ? null : severity };
  return setServer(config, server, findServerKey(config));
}

function setLoggingSettings(config: LoggingConfig, settings: Partial<LoggingSettings>): LoggingConfig {
  return { ...config, settings: { ...config.settings, ...settings } };
}

const loggingScenario: AreaScenario<LoggingConfig> = {
  name: 'logging',
  area: loggingArea,
  steps: [
    createStep('add a server', (config) => setLoggingServer(config, 'default', 'notifications')),
    createDestructiveStep(
      'move it to another VRF',
      (config, platform) => setLoggingServer(config, MANAGEMENT_VRFS[platform], 'errors'),
      {
        nxos: {
          operations: [`logging server ${HOST} 5 port 1514 facility local3`],
          expectedText: 'port 1514 facility local3',
        },
        iosxe: { operations: mergeNative({ logging: { facility: 'local3' } }), expectedText: 'local3' },
      },
    ),
    createDestructiveStep('delete it', (config) => removeObject(config, 'servers', findServerKey(config))),
    createStep('change every setting', (config) =>
      setLoggingSettings(config, {
        serverSeverity: config.settings.serverSeverity && 'warnings',
        sourceInterface: 'Vlan99',
        bufferBytes: 65_536,
        bufferSeverity: 'informational',
        historySize: 300,
        historySeverity: 'notifications',
      }),
    ),
    createStep('restore the defaults', (config) =>
      setLoggingSettings(config, { sourceInterface: null, ...config.context.defaults }),
    ),
    createDestructiveStep('keep only a server in the management VRF', (config, platform) =>
      setLoggingServer({ ...config, servers: {} }, MANAGEMENT_VRFS[platform], 'errors'),
    ),
    createStep('send from the management port', (config, platform) =>
      setLoggingSettings(config, { sourceInterface: MANAGEMENT_PORTS[platform] }),
    ),
    createStep('clear that source', (config) => setLoggingSettings(config, { sourceInterface: null })),
  ],
};

/** Sorts after the simulator's own community, which has no ACL. */
const COMMUNITY: SnmpCommunity = {
  string: { secret: 'An0ther/c0mmunity' },
  access: 'ro',
  aclName: 'POLLERS',
};

/** Unlike a form, a scenario step must change nothing when it is repeated. */
function setSecondCommunity(config: SnmpConfig, access: string | null): SnmpConfig {
  const community = config.communities.byNumber['2'];
  if ((community?.access ?? null) === access) return config;
  const reference = community && { number: '2', revision: config.context.communityRevision };
  return editCommunity(config, reference, access ? { ...(community ?? COMMUNITY), access } : null);
}

function setSnmpUser(config: SnmpConfig, overrides: Partial<SnmpUser>): SnmpConfig {
  return setObject(config, 'users', 'poller', {
    groupName: config.context.groups[0]?.name ?? null,
    authAlgorithm: 'sha',
    authPassword: { secret: 'Auth-Phrase-1' },
    privacyAlgorithm: 'aes-128',
    privacyPassword: { secret: 'Privacy-Phrase-1' },
    ...overrides,
  });
}

function setTrapHost(config: SnmpConfig, overrides: Partial<TrapHost>): SnmpConfig {
  const newHost: TrapHost = {
    version: '2c',
    community: { secret: 'Trap,c0mmunity' },
    user: null,
    usesInforms: false,
    port: 162,
    vrfName: 'default',
  };
  return setObject(config, 'hosts', HOST, { ...(config.hosts[HOST] ?? newHost), ...overrides });
}

const snmpScenario: AreaScenario<SnmpConfig> = {
  name: 'SNMP',
  area: snmpArea,
  steps: [
    createStep('set the location and contact', (config) => ({
      ...config,
      settings: { location: 'Hall 2, rack 7', contact: 'ops@example.net' },
    })),
    createStep('clear the location', (config) => setObject(config, 'settings', 'location', null)),
    createStep('add a community', (config) => setSecondCommunity(config, 'ro')),
    createStep('let it write', (config) => setSecondCommunity(config, 'rw'), {
      nxos: {
        operations: ['snmp-server community An0ther/c0mmunity use-ipv4acl POLLERS use-ipv6acl POLLERS6'],
        expectedText: 'POLLERS6',
      },
      iosxe: {
        operations: mergeNative({
          'snmp-server': {
            'Cisco-IOS-XE-snmp:community-config': [{ name: 'An0ther/c0mmunity', view: 'LIMITED' }],
          },
        }),
        expectedText: 'LIMITED',
      },
    }),
    createDestructiveStep('delete the community', (config) => setSecondCommunity(config, null)),
    createStep('add a trap host', (config) => setTrapHost(config, {})),
    createStep('move it to a VRF and port', (config, platform) =>
      setTrapHost(config, { vrfName: MANAGEMENT_VRFS[platform], port: 1162, usesInforms: true }),
    ),
    createStep('change it to version 3', (config) =>
      setTrapHost(config, {
        version: '3',
        community: null,
        user: { username: 'poller', securityLevel: 'priv' },
        port: 162,
      }),
    ),
    createDestructiveStep('delete the trap host', (config) => removeObject(config, 'hosts', HOST)),
  ],
};

/** On NX-OS an edit also changes a login password, which makes it destructive. */
const snmpUserScenarios = (['nxos', 'iosxe'] as const).map((platform): AreaScenario<SnmpConfig> => ({
  name: 'an SNMP user',
  area: snmpArea,
  platforms: [platform],
  steps: [
    createStep('create', (config) => setSnmpUser(config, {})),
    {
      name: 'change its algorithm',
      editConfig: (config) => setSnmpUser(config, { authAlgorithm: 'sha-256' }),
      isDestructive: platform === 'nxos',
    },
    createDestructiveStep('delete', (config) => removeObject(config, 'users', 'poller')),
  ],
}));

function setLocalUser(config: AaaConfig, platform: Platform, role: string, privilege: number): AaaConfig {
  const user: LocalUser = {
    password: config.users.oncall?.password ?? { secret: 'On-Call-Phrase-1' },
    roles: platform === 'nxos' ? [role] : [],
    privilege: platform === 'nxos' ? null : privilege,
  };
  return setObject(config, 'users', 'oncall', user);
}

const userScenario: AreaScenario<AaaConfig> = {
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

const serverScenarios = (['tacacs', 'radius'] as const).map((protocol): AreaScenario<AaaConfig> => ({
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

const newModelScenario: AreaScenario<AaaConfig> = {
  name: 'the first AAA server',
  area: aaaArea,
  platforms: ['iosxe'],
  steps: [createDestructiveStep('create', (config) => setAaaServer(config, 'tacacs', '2001:db8::40'))],
};

const methodListScenario: AreaScenario<AaaConfig> = {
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

export const managementScenarios: AreaScenario[] = [
  ntpScenario,
  loggingScenario,
  snmpScenario,
  ...snmpUserScenarios,
  userScenario,
  ...serverScenarios,
  newModelScenario,
  methodListScenario,
];
