import { snmpCommunity } from '../../../testCredentials';
import type { DeviceModule } from '../DeviceModule';
import { isReleaseAtLeast } from '../release';

export const snmpModule: DeviceModule = {
  subtrees: {
    'snmp-server/Cisco-IOS-XE-snmp:community': { keys: ['name'], obsoleteSince: '17.15' },
    'snmp-server/Cisco-IOS-XE-snmp:community-config': { keys: ['name'], since: '17.3' },
    'snmp-server/Cisco-IOS-XE-snmp:contact': {},
    'snmp-server/Cisco-IOS-XE-snmp:location': {},
    'snmp-server/Cisco-IOS-XE-snmp:user/names': { keys: ['username', 'grpname'] },
    'snmp-server/Cisco-IOS-XE-snmp:group': {
      keys: ['id'],
      children: {
        'v3/security-level-list': { keys: ['security-level'] },
        'v3/security-level-list-config': { keys: ['security-level'], since: '17.15' },
      },
    },
    'snmp-server/Cisco-IOS-XE-snmp:host-config': {
      since: '17.3',
      children: {
        'ip-community': { keys: ['ip-address', 'community-or-user'] },
        'ip-community-port': { keys: ['ip-address', 'community-or-user', 'udp-port'] },
        'ip-vrf-community': { keys: ['ip-address', 'vrf', 'community-or-user'] },
        'ip-vrf-community-port': { keys: ['ip-address', 'vrf', 'community-or-user', 'udp-port'] },
      },
    },
  },

  createInitialConfig: (definition) => ({
    'snmp-server': isReleaseAtLeast(definition, '17.3')
      ? { 'Cisco-IOS-XE-snmp:community-config': [{ name: snmpCommunity, permission: 'ro' }] }
      : { 'Cisco-IOS-XE-snmp:community': [{ name: snmpCommunity, RO: [null] }] },
  }),
};
