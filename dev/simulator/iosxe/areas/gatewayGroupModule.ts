import { splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import { getEntries, getNumber, getObject, getText, hasNode, type JsonObject } from '../datastore/json';
import { createRefusalError } from '../datastore/RestconfError';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import { listInterfaceEntries } from '../state/interfaceConfig';
import type { InterfaceState } from '../state/interfaceStates';

const HSRP_LIST_PATH = 'standby/standby-list';
const VRRP_LIST_PATH = 'vrrp/vrrp-group';
const TIMER_UNITS = { choices: [['seconds', 'msec']] };

/** No peer is simulated, so a running group is active. */
function getActiveAddress({ isUp, addresses: [address] }: InterfaceState): string {
  return isUp && address ? splitIpPrefix(address).address : '0.0.0.0';
}

function listHsrpStates(port: InterfaceState): JsonObject[] {
  return getEntries(port.config, HSRP_LIST_PATH).map((group) => ({
    'group-id': group['group-number'],
    'if-name': port.name,
    priority: getNumber(group, 'priority') ?? 100,
    preempt: hasNode(group, 'preempt'),
    state: port.isUp ? 'hsrp-state-active' : 'hsrp-state-init',
    'active-ip': getActiveAddress(port),
    'standby-ip': '0.0.0.0',
    'virtual-ip': getText(group, 'ip-config/address'),
  }));
}

function listVrrpStates(port: InterfaceState): JsonObject[] {
  return getEntries(port.config, VRRP_LIST_PATH).flatMap((entry) => {
    const group = getObject(entry, 'address-family/ipv4');
    if (!group) return [];
    return {
      'if-number': port.ifIndex,
      'group-id': entry['group-id'],
      'addr-type': 'ipv4-address',
      version: 'vrrp-v3',
      'virtual-ip': getText(group, 'address/primary/address'),
      'if-name': port.name,
      'vrrp-state': port.isUp && !hasNode(group, 'shutdown') ? 'proto-state-master' : 'proto-state-init',
      'master-ip': getActiveAddress(port),
      priority: getNumber(group, 'priority') ?? 100,
    };
  });
}

export const gatewayGroupModule: DeviceModule = {
  subtrees: {
    fhrp: {},
    'interface/*/standby': {
      children: {
        'standby-list': {
          keys: ['group-number'],
          children: {
            'ip-config': { isPresence: true, since: '17.8' },
            preempt: { isPresence: true },
            'timers/hello-interval': TIMER_UNITS,
            'timers/hold-time': TIMER_UNITS,
          },
        },
      },
    },
    'interface/*/Cisco-IOS-XE-vrrp:vrrp': {
      children: {
        'vrrp-group': { keys: ['group-id'], children: { 'address-family/ipv4': { isPresence: true } } },
      },
    },
  },

  validateChange({ config }) {
    for (const [name, entry] of listInterfaceEntries(config)) {
      const hasHighGroup = getEntries(entry, HSRP_LIST_PATH).some(
        (group) => Number(group['group-number']) > 255,
      );
      if (hasHighGroup && getText(entry, 'standby/version') !== '2') {
        throw createRefusalError(`a group above 255 on ${name} requires HSRP version 2`);
      }
      if (hasNode(entry, VRRP_LIST_PATH) && getText(config, 'fhrp/version/vrrp') !== 'v3') {
        throw createRefusalError(`the VRRP groups of ${name} require fhrp version vrrp v3`);
      }
    }
  },

  operationalData: {
    'Cisco-IOS-XE-hsrp-oper:hsrp-oper-data': ({ definition, interfaces }) =>
      includeSince(definition, '17.1', {
        'hsrp-group-info': [...interfaces.values()].flatMap(listHsrpStates),
      }),
    'Cisco-IOS-XE-vrrp-oper:vrrp-oper-data': ({ interfaces }) => ({
      'vrrp-oper-state': [...interfaces.values()].flatMap(listVrrpStates),
    }),
  },
};
