import { NTP_SERVER_ADDRESSES, simulateNtpPeers } from '../../managementServers';
import { type ConfigNode, getValue, matchChildren } from '../engine/configTree';
import type { NxosModule } from '../engine/NxosModule';
import { createTable } from '../formatting';

const SERVER_PATTERN =
  /^ntp server (\S+)( prefer)?(?: use-vrf (\S+))?((?: key \d+)?(?: minpoll \d+)?(?: maxpoll \d+)?)$/;

function getPeerStatus(root: ConfigNode): object {
  const peers = simulateNtpPeers(
    matchChildren(root, SERVER_PATTERN).map(({ values: [host, prefer, vrfName] }) => ({
      host,
      vrfName,
      isPreferred: prefer !== '',
    })),
  );
  const rows = peers.map(({ address, vrfName, isSelected, isReachable, stratum }) => ({
    syncmode: isSelected ? '*' : '=',
    remote: address,
    local: '0.0.0.0',
    st: String(stratum),
    poll: '64',
    reach: isReachable ? '377' : '0',
    delay: isReachable ? '0.00064' : '0.00000',
    vrf: vrfName,
  }));
  return { totalpeers: `Total peers : ${rows.length}`, ...createTable('peersstatus', rows) };
}

export const ntpModule: NxosModule = {
  section: 'ntp',
  rules: [
    {
      mode: 'config',
      pattern: SERVER_PATTERN,
      key: 'ntp server $1',
      // Repeating the command without `prefer` does not clear it.
      normalize({ parent, values: [host, prefer, vrfName, options] }) {
        const wasPreferred = getValue(parent, `ntp server ${host}`)?.startsWith('prefer');
        return `ntp server ${host}${wasPreferred ? ' prefer' : prefer} use-vrf ${vrfName || 'default'}${options}`;
      },
    },
    { mode: 'config', pattern: /^ntp source-interface (\S+)$/, key: () => 'ntp source-interface' },
    {
      mode: 'config',
      pattern: /^ntp (authenticate|logging|trusted-key \d+|authentication-key \d+ md5 \S+ 7)$/,
    },
  ],
  showCommands: [{ pattern: /^show ntp peer-status$/, getJson: ({ state }) => getPeerStatus(state.config) }],
  createInitialConfig: () =>
    NTP_SERVER_ADDRESSES.map(
      (address, index) => `ntp server ${address}${index === 0 ? ' prefer' : ''} use-vrf management`,
    ),
};
