import isDeepEqual from 'fast-deep-equal';
import { getEntries, getNode, getObject, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';
import {
  createInterfaceConfig,
  DEFAULT_VRF,
  isLayer2Interface,
  listInterfaceEntries,
  readVrfName,
} from '../state/interfaceConfig';
import { listInterfaces } from '../state/interfaceStates';
import { listVrfNames } from '../state/routingTable';

/** The global VRF is not listed. */
function createVrfData(state: DeviceState): JsonObject {
  return {
    'vrf-entry': getEntries(state.config, 'vrf/definition').map((vrf) => ({
      'vrf-name': vrf.name,
      interface: listInterfaces(state).flatMap(({ name, vrfName }) => (vrfName === vrf.name ? name : [])),
      'address-family-entry': Object.keys(getObject(vrf, 'address-family') ?? {}).map((family) => ({
        'address-family': `${family}-unicast`,
      })),
    })),
  };
}

export const vrfModule: DeviceModule = {
  subtrees: {
    'vrf/definition': {
      keys: ['name'],
      children: { 'address-family/ipv4': { isPresence: true }, 'address-family/ipv6': { isPresence: true } },
    },
    'interface/*/vrf/forwarding': {},
  },

  createInitialConfig(definition) {
    const vrfNames = new Set(
      [...definition.interfaces, ...definition.routes].flatMap(({ vrfName }) => vrfName ?? []),
    );
    vrfNames.delete(DEFAULT_VRF);
    return {
      vrf: { definition: [...vrfNames].map((name) => ({ name, 'address-family': { ipv4: {}, ipv6: {} } })) },
      ...createInterfaceConfig(definition, ({ vrfName = DEFAULT_VRF }) =>
        vrfName === DEFAULT_VRF ? undefined : { vrf: { forwarding: vrfName } },
      ),
    };
  },

  validateChange({ config }) {
    const vrfNames = listVrfNames(config);
    for (const [name, entry] of listInterfaceEntries(config)) {
      const vrfName = readVrfName(entry);
      if (vrfName === DEFAULT_VRF) continue;
      if (isLayer2Interface(name, entry))
        throw createRefusalError(`${name} is a switchport and cannot join a VRF`);
      if (!vrfNames.includes(vrfName))
        throw createRefusalError(`VRF ${vrfName} of ${name} is not configured`);
    }
  },

  /** IOS removes an interface's addresses when its VRF changes. Addresses changed by the same edit are applied. */
  applySideEffects({ state, config, isRollback }) {
    if (isRollback) return;
    for (const [name, entry] of listInterfaceEntries(config)) {
      const previous = state.interfaces.get(name);
      if (!previous || previous.vrfName === readVrfName(entry)) continue;
      for (const family of ['ip', 'ipv6']) {
        const settings = getObject(entry, family);
        if (settings && isDeepEqual(settings.address, getNode(previous.config, `${family}/address`)))
          delete settings.address;
      }
    }
  },

  operationalData: { 'Cisco-IOS-XE-vrf-oper:vrf-oper-data': createVrfData },
};
