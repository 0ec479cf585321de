import { expandInterfaceName } from '../../../../src/lib/model/interfaceName';
import { getEntries, hasNode, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';

function listPortNames(sessions: JsonObject[], role: 'source' | 'destination'): string[] {
  return sessions
    .flatMap((session) => getEntries(session, `${role}/interface`))
    .map(({ name }) => expandInterfaceName(String(name), 'iosxe'));
}

export const monitorModule: DeviceModule = {
  subtrees: {
    'monitor/session': {
      keys: ['id'],
      children: {
        'destination/interface': { keys: ['name'] },
        'source/interface': { keys: ['name'] },
        'source/vlan-list': { keys: ['vlan_set'], since: '17.15' },
        'type/erspan-source': { isPresence: true },
      },
    },
  },

  validateChange({ config }) {
    const sessions = getEntries(config, 'monitor/session');
    for (const { id, source } of sessions) {
      if (hasNode(source, 'interface') && (hasNode(source, 'vlan') || hasNode(source, 'vlan-list'))) {
        throw createRefusalError(`session ${id} cannot have both port and VLAN sources`);
      }
    }
    const usedNames = new Set(listPortNames(sessions, 'source'));
    for (const name of listPortNames(sessions, 'destination')) {
      if (usedNames.has(name)) throw createRefusalError(`${name} is already a source or a destination`);
      usedNames.add(name);
    }
  },
};
