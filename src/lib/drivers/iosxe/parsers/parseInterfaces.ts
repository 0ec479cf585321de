import { t } from '../../../i18n/i18n';
import { getInterfaceKind } from '../../../model/interfaceName';
import type { InterfaceCounters, InterfaceStatus, SwitchInterface } from '../../../model/interfaces';
import { describeStatusReason } from '../../describeStatusReason';
import {
  getMember,
  readBigInt,
  readNumber,
  readRows,
  readString,
  requireObject,
  type ReplyObject,
} from '../../replyValues';
import { readElapsedSeconds, readEnum, readMacAddress, requireInterfaceName } from './leafValues';

const DUPLEX_MODES: Record<string, SwitchInterface['duplex']> = {
  'full-duplex': 'full',
  'half-duplex': 'half',
};

export function parseInterfaces(interfaces: unknown, switchTime: number | null): SwitchInterface[] {
  return (
    readRows(interfaces, 'interface')
      // The switch lists the ports of every uplink module that could be installed.
      .filter((row) => row['oper-status'] !== 'if-oper-state-not-present')
      .map((row) => parseInterface(row, switchTime))
  );
}

function parseInterface(row: ReplyObject, switchTime: number | null): SwitchInterface {
  const name = requireInterfaceName(row.name, 'interface/name');
  const kind = getInterfaceKind(name);
  const status = parseStatus(row);
  const statistics = requireObject(row.statistics ?? {}, 'interface/statistics');
  // Without a link the switch reports the port's maximum speed and its configured duplex.
  const isUp = status === 'up';
  return {
    name,
    kind,
    description: readString(row.description),
    status,
    statusReason: parseStatusReason(row, status, kind),
    speedMbps: isUp ? parseSpeedMbps(row) : null,
    duplex: isUp ? readEnum(getMember(row, 'ether-state', 'negotiated-duplex-mode'), DUPLEX_MODES) : null,
    mtu: readNumber(row.mtu),
    macAddress: readMacAddress(row['phys-address']),
    secondsSinceLastFlap: readElapsedSeconds(row['last-change'], switchTime),
    counters: parseCounters(statistics),
    inBitsPerSecond: readBitsPerSecond(statistics['rx-kbps']),
    outBitsPerSecond: readBitsPerSecond(statistics['tx-kbps']),
  };
}

function parseStatus(row: ReplyObject): InterfaceStatus {
  if (row['oper-status'] === 'if-oper-state-ready') return 'up';
  if (getMember(row, 'intf-ext-state', 'error-type') === 'port-error-disable') return 'errDisabled';
  return row['admin-status'] === 'if-state-down' ? 'disabled' : 'down';
}

function parseStatusReason(
  row: ReplyObject,
  status: InterfaceStatus,
  kind: SwitchInterface['kind'],
): string | null {
  if (status === 'errDisabled') {
    const reason = readString(getMember(row, 'intf-ext-state', 'port-error-reason'))?.replace(
      'port-err-',
      '',
    );
    return reason && reason !== 'none' ? describeStatusReason(reason) : null;
  }
  if (status !== 'down' || row['oper-status'] !== 'if-oper-state-lower-layer-down') return null;
  // The lower layer of a physical port is its cable.
  return kind === 'physical' || kind === 'management'
    ? t('drivers.statusReasons.notConnected')
    : t('drivers.statusReasons.lowerLayerDown');
}

/** Prefers the negotiated speed, because `speed` is a bandwidth estimate. */
function parseSpeedMbps(row: ReplyObject): number | null {
  const negotiatedSpeed = readString(getMember(row, 'ether-state', 'negotiated-port-speed')) ?? '';
  const [, amount, unit] = /^speed-(\d+)(mb|gb)$/.exec(negotiatedSpeed) ?? [];
  if (amount) return Number(amount) * (unit === 'gb' ? 1000 : 1);
  const bitsPerSecond = readNumber(row.speed);
  return bitsPerSecond ? bitsPerSecond / 1e6 : null;
}

/** `out-octets` is never used: it has 32 bits and wraps in 34 seconds at 1 Gbit/s. */
function parseCounters(statistics: ReplyObject): InterfaceCounters {
  return {
    inOctets: readBigInt(statistics['in-octets']),
    outOctets: readBigInt(statistics['out-octets-64']),
    inErrors: readBigInt(statistics['in-errors-64'] ?? statistics['in-errors']),
    outErrors: readBigInt(statistics['out-errors']),
    crcErrors: readBigInt(statistics['in-crc-errors']),
    inDiscards: readBigInt(statistics['in-discards-64'] ?? statistics['in-discards']),
    outDiscards: readBigInt(statistics['out-discards']),
    inBroadcasts: readBigInt(statistics['in-broadcast-pkts']),
  };
}

function readBitsPerSecond(value: unknown): number | null {
  const kilobitsPerSecond = readNumber(value);
  return kilobitsPerSecond === null ? null : kilobitsPerSecond * 1000;
}
