import { parseIpAddress } from '../../src/lib/model/ipAddress';

/** The only NTP servers that answer. Every host name resolves to the first. */
export const NTP_SERVER_ADDRESSES = ['203.0.113.201', '203.0.113.202'] as const;
/** Receives syslog messages and traps. */
export const MONITORING_ADDRESS = '203.0.113.210';
export const UNSYNCHRONISED_STRATUM = 16;

/** The clock follows a preferred server that answers, or else the first that does. */
export function simulateNtpPeers(servers: { host: string; vrfName: string; isPreferred: boolean }[]) {
  const peers = servers.map(({ host, ...server }) => {
    const address = parseIpAddress(host) ?? NTP_SERVER_ADDRESSES[0];
    const isReachable = NTP_SERVER_ADDRESSES.some((candidate) => candidate === address);
    return { ...server, address, isReachable, stratum: isReachable ? 2 : UNSYNCHRONISED_STRATUM };
  });
  const reachablePeers = peers.filter(({ isReachable }) => isReachable);
  const selectedPeer = reachablePeers.find(({ isPreferred }) => isPreferred) ?? reachablePeers[0];
  return peers.map((peer) => ({ ...peer, isSelected: peer === selectedPeer }));
}
