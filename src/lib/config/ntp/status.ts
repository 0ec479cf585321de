import { readVrfName, requireString } from '../../drivers/iosxe/parsers/leafValues';
import { DATA_PATH } from '../../drivers/iosxe/paths';
import { parseRows, readBodyTable } from '../../drivers/nxos/nxosValues';
import { getMember, readNumber, readRows, readString, requireObject } from '../../drivers/replyValues';
import type { SwitchDriver } from '../../drivers/SwitchDriver';
import { t } from '../../i18n/i18n';
import { parseIpAddress } from '../../model/ipAddress';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';
import type { NtpServer } from './schema';

export const NTP_STATUS_PATH = `${DATA_PATH}/Cisco-IOS-XE-ntp-oper:ntp-oper-data/ntp-status-info`;
const UNSYNCHRONISED_STRATUM = 16;

export interface NtpPeer {
  address: string;
  vrfName: string;
  /** The clock follows the `selected` peer. */
  state: 'selected' | 'reachable' | 'unreachable';
  /** null while the peer has no time to offer. */
  stratum: number | null;
}

function readPeerState(isSelected: boolean, reach: unknown): NtpPeer['state'] {
  // `reach` has one bit for each of the last eight polls.
  if (readNumber(reach) === 0) return 'unreachable';
  return isSelected ? 'selected' : 'reachable';
}

function readStratum(value: unknown): number | null {
  const stratum = readNumber(value);
  return stratum === UNSYNCHRONISED_STRATUM ? null : stratum;
}

export function parseNxosNtpPeers(body: unknown): NtpPeer[] {
  const { totalpeers, ...tables } = requireObject(body, 'The command body');
  return parseRows(readBodyTable(tables, 'peersstatus'), (row) => {
    const address = readString(row.remote);
    if (!address) return null;
    return {
      address,
      vrfName: readString(row.vrf) ?? DEFAULT_VRF_NAME,
      state: readPeerState(readString(row.syncmode) === '*', row.reach),
      stratum: readStratum(row.st),
    };
  });
}

export function parseIosxeNtpPeers(statusInfo: unknown): NtpPeer[] {
  const rows = readRows(
    requireObject(statusInfo ?? {}, 'ntp-status-info')['ntp-associations'],
    'ntp-associations',
  );
  return rows.map((row) => ({
    address: requireString(getMember(row, 'ntp-address', 'ip-addr'), 'ntp-address/ip-addr'),
    vrfName: readVrfName(getMember(row, 'ntp-address', 'vrf-name')),
    state: readPeerState(row['peer-selection-status'] === 'ntp-peer-sys-peer', row['peer-reach']),
    stratum: readStratum(row['peer-stratum']),
  }));
}

export async function readNtpPeers(driver: SwitchDriver): Promise<NtpPeer[]> {
  if (driver.platform === 'iosxe')
    return parseIosxeNtpPeers(await driver.configReader.readNode(NTP_STATUS_PATH));
  const [result] = await driver.configReader.readStructuredResults(['show ntp peer-status']);
  // Without a server the command can fail with "No NTP peers configured".
  if (result?.error?.kind === 'featureDisabled' || /no ntp peers/i.test(result?.error?.switchMessage ?? ''))
    return [];
  if (result?.error) throw result.error;
  return parseNxosNtpPeers(result?.data);
}

export function findSelectedPeer(peers: NtpPeer[]): NtpPeer | undefined {
  return peers.find(({ state }) => state === 'selected');
}

/** A server that is configured by name has no match, because the switch reports only its address. */
export function findServerPeer(peers: NtpPeer[], { host, vrfName }: NtpServer): NtpPeer | undefined {
  const address = parseIpAddress(host);
  return peers.find(
    (peer) => address && parseIpAddress(peer.address) === address && peer.vrfName === vrfName,
  );
}

export function listNtpProblems(peers: NtpPeer[]): AreaProblem[] {
  if (peers.length === 0) return [];
  const unreachablePeers = peers.filter(({ state }) => state === 'unreachable');
  if (!findSelectedPeer(peers)) {
    const cause = unreachablePeers.length === peers.length ? 'noneReachable' : 'noneSelected';
    return [
      {
        severity: 'warning',
        title: t('managementAreas.ntp.unsynchronised'),
        evidence: t(`managementAreas.ntp.${cause}`),
      },
    ];
  }
  return unreachablePeers.map(({ address, vrfName }) =>
    createProblem('warning', 'managementAreas.ntp.peerUnreachable', { address, vrfName }),
  );
}
