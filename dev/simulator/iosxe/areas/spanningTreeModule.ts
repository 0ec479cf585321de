import { getNumber } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { createInterfaceConfig } from '../state/interfaceConfig';
import { listStpVlanEntries } from '../state/vlans';

const PRIORITY_INCREMENT = 4096;

export const spanningTreeModule: DeviceModule = {
  subtrees: {
    'spanning-tree/Cisco-IOS-XE-spanning-tree:mode': {},
    'spanning-tree/Cisco-IOS-XE-spanning-tree:vlan': { keys: ['id'] },
    'spanning-tree/Cisco-IOS-XE-spanning-tree:vlan-v2': {
      since: '17.18',
      children: { 'vlan-v2': { keys: ['id'] } },
    },
    'spanning-tree/Cisco-IOS-XE-spanning-tree:mst/instance-range': { keys: ['id'] },
    'interface/*/Cisco-IOS-XE-spanning-tree:spanning-tree': {
      children: {
        bpduguard: { choices: [['enable', 'disable']] },
        portfast: { isPresence: true },
        vlan: { keys: ['vlan-ids'] },
      },
    },
  },

  createInitialConfig(definition) {
    const { vlans, stpPriority: priority } = definition;
    return {
      'spanning-tree': {
        'Cisco-IOS-XE-spanning-tree:mode': 'rapid-pvst',
        'Cisco-IOS-XE-spanning-tree:vlan':
          priority === undefined ? [] : vlans.map(({ id }) => ({ id: String(id), priority })),
      },
      ...createInterfaceConfig(definition, ({ link }) =>
        link?.errDisabledCause === 'bpduGuard'
          ? { 'Cisco-IOS-XE-spanning-tree:spanning-tree': { bpduguard: { enable: [null] } } }
          : undefined,
      ),
    };
  },

  validateChange({ config }) {
    for (const entry of listStpVlanEntries(config)) {
      const priority = getNumber(entry, 'priority') ?? 0;
      if (priority % PRIORITY_INCREMENT !== 0) {
        throw createRefusalError(
          `priority must be a multiple of ${PRIORITY_INCREMENT}; received ${priority}`,
        );
      }
    }
  },

  /** Deleting a VLAN's entry becomes `no spanning-tree vlan`, which disables STP instead of restoring defaults. */
  applySideEffects({ state, config, isRollback }) {
    if (isRollback) {
      state.stpDisabledVlanIds.clear();
      return;
    }
    for (const { id } of listStpVlanEntries(state.config)) state.stpDisabledVlanIds.add(Number(id));
    for (const { id } of listStpVlanEntries(config)) state.stpDisabledVlanIds.delete(Number(id));
  },
};
