import type { DeviceModule } from '../DeviceModule';
import { isReleaseAtLeast } from '../release';

const COMMUNITY_NAME = 'Simulated-Community-1';

export const snmpModule: DeviceModule = {
  subtrees: {
    'snmp-server/Cisco-IOS-XE-snmp:community': { keys: ['name'], obsoleteSince: '17.15' },
    'snmp-server/Cisco-IOS-XE-snmp:community-config': { keys: ['name'], since: '17.3' },
  },

  createInitialConfig: (definition) => ({
    'snmp-server': isReleaseAtLeast(definition, '17.3')
      ? { 'Cisco-IOS-XE-snmp:community-config': [{ name: COMMUNITY_NAME, permission: 'ro' }] }
      : { 'Cisco-IOS-XE-snmp:community': [{ name: COMMUNITY_NAME, RO: [null] }] },
  }),
};
