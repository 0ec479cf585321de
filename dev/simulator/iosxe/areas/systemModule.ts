import type { DeviceModule } from '../DeviceModule';

export const systemModule: DeviceModule = {
  subtrees: { version: {}, hostname: {}, 'ip/Cisco-IOS-XE-http:http': {}, 'Cisco-IOS-XE-lldp:lldp': {} },

  createInitialConfig: ({ name, osVersion }) => ({
    version: osVersion.split('.').slice(0, 2).join('.'),
    hostname: name,
    ip: {
      'Cisco-IOS-XE-http:http': { authentication: { local: [null] }, server: false, 'secure-server': true },
    },
    'Cisco-IOS-XE-lldp:lldp': { run: [null] },
  }),
};
