import isDeepEqual from 'fast-deep-equal';
import { getEntries, getObject, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { VLAN_LIST_PATH } from '../state/vlans';

const VTP_MODES = ['client', 'off', 'server', 'transparent'];
const MAX_NORMAL_RANGE_VLAN_ID = 1005;

function readVtpMode(config: JsonObject): string {
  return Object.keys(getObject(config, 'vtp/mode') ?? {})[0] ?? 'server';
}

function isNormalRangeVlan({ id }: JsonObject): boolean {
  return Number(id) <= MAX_NORMAL_RANGE_VLAN_ID;
}

export const vtpModule: DeviceModule = {
  subtrees: {
    'vtp/Cisco-IOS-XE-vtp:domain': {},
    'vtp/Cisco-IOS-XE-vtp:version': {},
    'vtp/Cisco-IOS-XE-vtp:mode': {
      choices: [VTP_MODES],
      children: Object.fromEntries(VTP_MODES.map((mode) => [mode, { isPresence: true }])),
    },
  },

  // Server is the default mode, and a switch omits defaults.
  createInitialConfig: ({ vtpMode = 'transparent' }) =>
    vtpMode === 'server' ? {} : { vtp: { 'Cisco-IOS-XE-vtp:mode': { [vtpMode]: {} } } },

  validateChange({ state, config }) {
    if (readVtpMode(config) !== 'client') return;
    if (!isDeepEqual(getEntries(config, VLAN_LIST_PATH), getEntries(state.config, VLAN_LIST_PATH))) {
      throw createRefusalError('VLANs cannot be changed in VTP client mode');
    }
  },

  /** Servers and clients keep normal-range VLANs in vlan.dat, which a configuration file does not restore. */
  applySideEffects({ state, config, isRollback }) {
    if (!isRollback || !['server', 'client'].includes(readVtpMode(config))) return;
    config.vlan = {
      ...getObject(config, 'vlan'),
      'Cisco-IOS-XE-vlan:vlan-list': [
        ...getEntries(state.config, VLAN_LIST_PATH).filter(isNormalRangeVlan),
        ...getEntries(config, VLAN_LIST_PATH).filter((entry) => !isNormalRangeVlan(entry)),
      ],
    };
  },
};
