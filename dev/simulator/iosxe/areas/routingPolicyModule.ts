import isEqual from 'fast-deep-equal';
import { getEntries } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { NodeDeclarations } from '../datastore/schema';
import type { DeviceModule } from '../DeviceModule';

const PREFIX_LIST_NODES: NodeDeclarations = {
  prefixes: { keys: ['name', 'no'] },
  'prefix-list-description': { keys: ['name'] },
};

const ROUTE_MAP_ENTRY_NODES: NodeDeclarations = {
  description: { obsoleteSince: '17.18' },
  descriptions: { keys: ['description-leaf'], since: '17.11' },
  'match/ip/address/prefix-list-ordered': { isUserOrdered: true, since: '17.13' },
  'match/ip/address/access-list-ordered': { isUserOrdered: true, since: '17.14' },
  'set/local-preference': { obsoleteSince: '17.15' },
  'set/weight': { obsoleteSince: '17.15' },
  'set/as-path': { obsoleteSince: '17.15' },
  'set/community': { obsoleteSince: '17.15' },
};

export const routingPolicyModule: DeviceModule = {
  subtrees: {
    'ip/prefix-lists': { since: '17.1', children: PREFIX_LIST_NODES },
    'ipv6/prefix-lists': { since: '17.1', children: PREFIX_LIST_NODES },
    'route-map': {
      keys: ['name'],
      children: {
        'Cisco-IOS-XE-route-map:route-map-without-order-seq': {
          keys: ['seq_no'],
          children: ROUTE_MAP_ENTRY_NODES,
        },
      },
    },
  },

  validateChange({ state, config }) {
    for (const path of ['ip/prefix-lists/prefixes', 'ipv6/prefix-lists/prefixes']) {
      const previousEntries = getEntries(state.config, path);
      for (const entry of getEntries(config, path)) {
        const previousEntry = previousEntries.find(({ name, no }) => name === entry.name && no === entry.no);
        if (previousEntry && !isEqual(previousEntry, entry)) {
          throw createRefusalError(
            `sequence ${entry.no} of prefix-list ${entry.name} exists with a different policy`,
          );
        }
      }
    }
  },
};
