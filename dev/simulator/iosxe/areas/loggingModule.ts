import { MONITORING_ADDRESS } from '../../managementServers';
import type { NodeDeclarations } from '../datastore/schema';
import type { DeviceModule } from '../DeviceModule';

function declareHostLists(family: string): NodeDeclarations {
  return {
    [`${family}-host-list`]: { keys: [`${family}-host`] },
    [`${family}-host-vrf-list`]: { keys: [`${family}-host`, 'vrf'] },
  };
}

export const loggingModule: DeviceModule = {
  subtrees: {
    'logging/history': {},
    'logging/facility': {},
    'logging/trap': { isPresence: true },
    'logging/buffered': {},
    'logging/buffered-config': { since: '17.15', choices: [['buffered', 'common-config']] },
    'logging/source-interface-conf': { children: { 'source-interface-vrf': { keys: ['vrf'] } } },
    'logging/host': {
      children: { ...declareHostLists('ipv4'), ipv6: { children: declareHostLists('ipv6') } },
    },
  },

  createInitialConfig: () => ({
    logging: {
      history: { size: 200, 'severity-level': 'informational' },
      host: { 'ipv4-host-list': [{ 'ipv4-host': MONITORING_ADDRESS }] },
    },
  }),
};
