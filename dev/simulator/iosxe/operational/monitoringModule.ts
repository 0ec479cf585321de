import type { DeviceModule } from '../DeviceModule';

export const monitoringModule: DeviceModule = {
  operationalData: {
    // Edits commit synchronously, so `running` never holds a lock between requests.
    'ietf-netconf-monitoring:netconf-state': () => ({ datastores: { datastore: [{ name: 'running' }] } }),
    'ietf-restconf-monitoring:restconf-state': () => ({
      capabilities: {
        capability: [
          'urn:ietf:params:restconf:capability:defaults:1.0?basic-mode=explicit',
          'urn:ietf:params:restconf:capability:fields:1.0',
        ],
      },
    }),
  },
};
