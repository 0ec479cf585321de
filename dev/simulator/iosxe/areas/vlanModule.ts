import { MAX_VLAN_ID } from '../../../../src/lib/model/vlanList';
import { getEntries, getNumber, type JsonObject } from '../datastore/json';
import { createInvalidValueError, createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';
import { listInterfaces, type InterfaceState } from '../state/interfaceStates';
import { DEFAULT_VLANS, listVlans, VLAN_LIST_PATH } from '../state/vlans';

/** Captures list a trunk under VLAN 1 only, whatever it carries. */
function isListedInVlan({ switchport, channelGroupId }: InterfaceState, vlanId: number): boolean {
  if (!switchport || channelGroupId !== undefined) return false;
  if (switchport.mode === 'trunk') return vlanId === 1;
  return vlanId === switchport.accessVlanId || vlanId === switchport.voiceVlanId;
}

function createVlanData(state: DeviceState): JsonObject {
  const interfaces = listInterfaces(state);
  return {
    vlan: listVlans(state.config).map(({ id, name, isActive }) => ({
      id,
      name,
      status: isActive ? 'active' : 'suspend',
      'vlan-interfaces': interfaces
        .filter((port) => isListedInVlan(port, id))
        .map((port) => ({ interface: port.name, subinterface: 0 })),
    })),
  };
}

export const vlanModule: DeviceModule = {
  subtrees: { [VLAN_LIST_PATH]: { keys: ['id'] } },

  createInitialConfig: ({ vlans }) => ({
    vlan: {
      'Cisco-IOS-XE-vlan:vlan-list': vlans.filter(({ id }) => id !== 1).map(({ id, name }) => ({ id, name })),
    },
  }),

  validateChange({ config }) {
    for (const { id, ...settings } of getEntries(config, VLAN_LIST_PATH)) {
      const vlanId = Number(id);
      if (!Number.isInteger(vlanId) || vlanId < 1 || vlanId > MAX_VLAN_ID) {
        throw createInvalidValueError(`invalid value for: id: "${id}" is out of range.`);
      }
      if (DEFAULT_VLANS.some((vlan) => vlan.id === vlanId) && Object.keys(settings).length > 0) {
        throw createRefusalError(`default VLAN ${vlanId} cannot be changed`);
      }
    }

    const maxNameLength = getNumber(config, 'vtp/version') === 3 ? 128 : 32;
    const names = listVlans(config).map(({ name }) => name);
    if (names.some((name) => name.length > maxNameLength)) {
      throw createInvalidValueError(`VLAN name longer than ${maxNameLength} characters`);
    }
    if (new Set(names).size < names.length)
      throw createInvalidValueError('different VLANs have an identical name');
  },

  operationalData: { 'Cisco-IOS-XE-vlan-oper:vlans': createVlanData },
};
