import type { DeviceModule } from '../DeviceModule';

export const dhcpSnoopingModule: DeviceModule = {
  subtrees: {
    'ip/dhcp/Cisco-IOS-XE-dhcp:snooping': {},
    'ip/dhcp/Cisco-IOS-XE-dhcp:snooping-conf/snooping': {
      children: {
        'vlan-list': { keys: ['id'], obsoleteSince: '17.18' },
        'vlan-v2': { keys: ['id'], since: '17.14' },
      },
    },
    'interface/*/ip/dhcp/Cisco-IOS-XE-dhcp:snooping': {},
  },
};
