import { removeObject, setObject } from '../../src/lib/config/objectChanges';
import { snmpArea } from '../../src/lib/config/snmp/area';
import { editCommunity } from '../../src/lib/config/snmp/communities';
import type { SnmpCommunity, SnmpConfig, SnmpUser, TrapHost } from '../../src/lib/config/snmp/schema';
import type { AreaScenario } from './runAreaScenario';
import { HOST, MANAGEMENT_VRFS, createStep, createDestructiveStep, mergeNative } from './managementSteps';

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

export const snmpScenario: AreaScenario<SnmpConfig> = {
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
export const snmpUserScenarios = (['nxos', 'iosxe'] as const).map((platform): AreaScenario<SnmpConfig> => ({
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
