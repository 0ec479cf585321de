import { NTP_SERVER_ADDRESSES, simulateNtpPeers, UNSYNCHRONISED_STRATUM } from '../../managementServers';
import { getEntries, getObject, getText, hasNode, type JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';

const SERVER_LIST = { 'server-list': { keys: ['ip-address'] } };

function getStatusInfo({ config }: DeviceState): JsonObject | undefined {
  const servers = [getObject(config, 'ntp/server'), ...getEntries(config, 'ntp/server/vrf')].flatMap(
    (parent) =>
      getEntries(parent, 'server-list').map((entry) => ({
        host: String(entry['ip-address']),
        vrfName: getText(parent, 'name') ?? 'default',
        isPreferred: hasNode(entry, 'prefer'),
      })),
  );
  if (servers.length === 0) return undefined;
  const peers = simulateNtpPeers(servers);
  const selectedPeer = peers.find(({ isSelected }) => isSelected);
  return {
    stratum: selectedPeer ? selectedPeer.stratum + 1 : UNSYNCHRONISED_STRATUM,
    'ntp-associations': peers.map(({ address, vrfName, isReachable, isSelected, stratum }, index) => ({
      'assoc-id': 41_000 + index,
      'peer-reach': isReachable ? 255 : 0,
      'peer-stratum': stratum,
      'ntp-address': { 'ip-addr': address, 'vrf-name': vrfName },
      'peer-selection-status': isSelected
        ? 'ntp-peer-sys-peer'
        : `ntp-peer-${isReachable ? 'candidate' : 'rejected'}`,
    })),
  };
}

export const ntpModule: DeviceModule = {
  subtrees: {
    'ntp/Cisco-IOS-XE-ntp:server': {
      children: { ...SERVER_LIST, vrf: { keys: ['name'], children: SERVER_LIST } },
    },
    'ntp/Cisco-IOS-XE-ntp:source': {},
  },

  createInitialConfig: () => ({
    ntp: {
      'Cisco-IOS-XE-ntp:server': {
        'server-list': NTP_SERVER_ADDRESSES.map((address) => ({ 'ip-address': address })),
      },
    },
  }),

  operationalData: {
    'Cisco-IOS-XE-ntp-oper:ntp-oper-data': (state) => ({ 'ntp-status-info': getStatusInfo(state) }),
  },
};
