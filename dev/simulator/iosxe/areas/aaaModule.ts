import { hasNode } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';

const GROUP_LIST = { keys: ['name'], children: { 'server/name': { keys: ['name'], isUserOrdered: true } } };
const ADDRESS = { address: { choices: [['ipv4', 'ipv6', 'fqdn']] } };
const NEW_MODEL_PATHS = ['aaa/group', 'aaa/authentication', 'aaa/authorization', 'tacacs', 'radius'];

export const aaaModule: DeviceModule = {
  subtrees: {
    'aaa/Cisco-IOS-XE-aaa:new-model': {},
    'aaa/Cisco-IOS-XE-aaa:group/server/tacacsplus': GROUP_LIST,
    'aaa/Cisco-IOS-XE-aaa:group/server/radius': GROUP_LIST,
    'aaa/Cisco-IOS-XE-aaa:authentication/login': { keys: ['name'] },
    'aaa/Cisco-IOS-XE-aaa:authorization/exec': { keys: ['name'] },
    'tacacs/Cisco-IOS-XE-aaa:server': { keys: ['name'], children: ADDRESS },
    'tacacs/Cisco-IOS-XE-aaa:server-ordered/server': {
      keys: ['name'],
      children: ADDRESS,
      isUserOrdered: true,
      since: '17.18',
    },
    'radius/Cisco-IOS-XE-aaa:server': { keys: ['id'], children: ADDRESS },
  },

  validateChange({ config }) {
    const path = NEW_MODEL_PATHS.find((candidate) => hasNode(config, candidate));
    if (path && !hasNode(config, 'aaa/new-model')) throw createRefusalError(`${path} requires aaa new-model`);
  },
};
