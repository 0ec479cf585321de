import { getEntries, getNode, getText, hasNode, type Json, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { DEFAULT_VRF } from '../state/interfaceConfig';
import { listInterfaces } from '../state/interfaceStates';
import { listVrfNames } from '../state/routingTable';

const PREFIX = 'Cisco-IOS-XE-multicast:';

function createMappingEntry(vrf: Json, settings: Json): JsonObject {
  const defaultAddress = getText(settings, 'rp-address-conf/address');
  const points = [
    ...(defaultAddress ? [{ 'access-list': '224.0.0.0/4', 'rp-address': defaultAddress }] : []),
    ...getEntries(settings, 'rp-address-list'),
  ];
  return {
    vrf,
    'pim-rp-mapping-state': points.map((point) => ({
      acl: getText(point, 'access-list'),
      state: [{ rp: point['rp-address'], 'pim-per-rp-caps': 'pim-rp-static' }],
    })),
  };
}

/** No protocol runs, so no interface has a neighbour. */
function createPimData(state: DeviceState): JsonObject {
  const pim = getNode(state.config, 'ip/pim');
  return {
    'pim-rp-mapping-entry': [
      createMappingEntry('Default', pim),
      ...getEntries(pim, 'vrf').map((vrf) => createMappingEntry(vrf.id, vrf)),
    ],
    'pim-neighbor-entry': listInterfaces(state)
      .filter(({ config }) => hasNode(config, 'ip/pim/pim-mode-choice-cfg'))
      .map(({ name, vrfName }) => ({
        af: 'multicast-af-ipv4',
        vrf: vrfName === DEFAULT_VRF ? 'Default' : vrfName,
        'if-name': name,
      })),
  };
}

export const multicastModule: DeviceModule = {
  subtrees: {
    [`ip/${PREFIX}mcr-conf`]: {},
    [`ip/${PREFIX}multicast-routing`]: { isPresence: true, children: { vrf: { keys: ['name'] } } },
    'ip/Cisco-IOS-XE-igmp:igmp': {},
    'ip/pim': {
      children: {
        [`${PREFIX}rp-address-list`]: { keys: ['access-list'] },
        [`${PREFIX}vrf`]: { keys: ['id'], children: { 'rp-address-list': { keys: ['access-list'] } } },
      },
    },
    'interface/*/ip/pim': {
      children: {
        [`${PREFIX}pim-mode-choice-cfg`]: {
          choices: [['passive', 'dense-mode', 'sparse-mode', 'sparse-dense-mode']],
          children: { 'sparse-mode': { isPresence: true }, 'dense-mode': { isPresence: true } },
        },
      },
    },
  },

  validateChange({ config }) {
    const vrfNames = [
      ...getEntries(config, 'ip/pim/vrf').map(({ id }) => String(id)),
      ...getEntries(config, 'ip/multicast-routing/vrf').map(({ name }) => String(name)),
    ];
    const missingName = vrfNames.find((name) => !listVrfNames(config).includes(name));
    if (missingName) throw createRefusalError(`VRF ${missingName} is not configured`);
  },

  operationalData: {
    'Cisco-IOS-XE-pim-oper:pim-oper-data': (state) =>
      includeSince(state.definition, '17.12', createPimData(state)),
  },
};
