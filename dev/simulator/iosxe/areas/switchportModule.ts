import { getInterfaceKind } from '../../../../src/lib/model/interfaceName';
import { parseVlanList } from '../../../../src/lib/model/vlanList';
import type { InterfaceDefinition, SwitchDefinition } from '../../SwitchDefinition';
import type { JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { NodeDeclarations } from '../datastore/schema';
import type { DeviceModule } from '../DeviceModule';
import { isReleaseAtLeast } from '../release';
import {
  createInterfaceConfig,
  getSwitchportNode,
  isLayer2Interface,
  listInterfaceEntries,
  readSwitchport,
} from '../state/interfaceConfig';

const SWITCHPORT_NODES: NodeDeclarations = {
  'Cisco-IOS-XE-switch:access': {},
  'Cisco-IOS-XE-switch:voice': {},
  'Cisco-IOS-XE-switch:mode': {
    choices: [['access', 'dot1q-tunnel', 'dynamic', 'private-vlan', 'trunk']],
    children: {
      access: { isPresence: true },
      'dot1q-tunnel': { isPresence: true },
      trunk: { isPresence: true },
    },
  },
  'Cisco-IOS-XE-switch:trunk/allowed/vlan': {
    choices: [['vlans', 'all', 'none', 'add', 'except', 'remove']],
  },
  'Cisco-IOS-XE-switch:trunk/allowed/vlan-v2': {
    since: '17.13',
    children: {
      'vlan-choices': { choices: [['vlans', 'none', 'all']] },
      'add-vlans/add': { keys: ['vlans'] },
    },
  },
};

function createSwitchportMembers(
  definition: SwitchDefinition,
  { name, switchport, addresses }: InterfaceDefinition,
): JsonObject | undefined {
  if (!switchport) {
    const kind = getInterfaceKind(name);
    const isRoutedPort = kind === 'management' || (addresses && ['physical', 'portChannel'].includes(kind));
    return isRoutedPort ? { 'switchport-conf': { switchport: false } } : undefined;
  }

  const hasWrapper = isReleaseAtLeast(definition, '17.4');
  const members: JsonObject = { 'Cisco-IOS-XE-switch:mode': { [switchport.mode]: {} } };
  if (switchport.mode === 'access') {
    const { vlanId, voiceVlanId } = switchport;
    if (vlanId !== 1) members['Cisco-IOS-XE-switch:access'] = { vlan: { vlan: vlanId } };
    if (voiceVlanId) members['Cisco-IOS-XE-switch:voice'] = { vlan: { vlan: voiceVlanId } };
  } else {
    const { allowedVlans: vlans, nativeVlanId } = switchport;
    members['Cisco-IOS-XE-switch:trunk'] = {
      // The older leaf is a union, which encodes a single VLAN as a number.
      allowed: isReleaseAtLeast(definition, '17.13')
        ? { 'vlan-v2': { 'vlan-choices': { vlans } } }
        : { vlan: { vlans: Number(vlans) || vlans } },
      native: { [hasWrapper ? 'vlan' : 'vlan-id']: { 'vlan-id': nativeVlanId } },
    };
  }
  return hasWrapper ? { 'switchport-config': { switchport: members } } : { switchport: members };
}

export const switchportModule: DeviceModule = {
  subtrees: {
    'interface/*/switchport-conf': {},
    'interface/*/switchport-config': {
      since: '17.4',
      children: { switchport: { children: SWITCHPORT_NODES } },
    },
    'interface/*/switchport': { obsoleteSince: '17.18', children: SWITCHPORT_NODES },
  },

  createInitialConfig: (definition) =>
    createInterfaceConfig(definition, (port) => createSwitchportMembers(definition, port)),

  validateChange({ state, config }) {
    for (const [name, entry] of listInterfaceEntries(config)) {
      if (!getSwitchportNode(entry)) continue;
      const previousSwitchport = state.interfaces.get(name)?.switchport;
      if (!previousSwitchport && !isLayer2Interface(name, entry)) {
        throw createRefusalError(`${name} is not a switchport`);
      }
      const { allowedVlans } = readSwitchport(entry);
      if (allowedVlans !== previousSwitchport?.allowedVlans && !parseVlanList(allowedVlans)) {
        throw createRefusalError(`allowed VLANs of ${name} must be a VLAN list; received ${allowedVlans}`);
      }
    }
  },

  /** `no switchport` discards the port's layer 2 settings. */
  applySideEffects({ config }) {
    for (const [name, entry] of listInterfaceEntries(config)) {
      if (isLayer2Interface(name, entry)) continue;
      delete entry['switchport-config'];
      delete entry.switchport;
    }
  },
};
