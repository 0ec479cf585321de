import { getInterfaceKind } from '../../../model/interfaceName';
import type { InterfaceCounters, InterfaceStatus, SwitchInterface } from '../../../model/interfaces';
import { describeStatusReason } from '../../describeStatusReason';
import { readBigInt, readNumber, readString, type ReplyObject } from '../../replyValues';
import { parseRows, readBodyTable, readInterfaceName, readKeyword, readMacAddress } from '../nxosValues';
import { readDurationSeconds } from '../readDurationSeconds';

function readStatus(row: ReplyObject, reason: string): InterfaceStatus {
  const state = readKeyword(row.state ?? row.svi_line_proto);
  if (state === 'up') return 'up';
  if (/err(or)?[ -]?dis|udld/i.test(`${state} ${reason}`)) return 'errDisabled';
  // Older releases omit `admin_state`, and give only the reason.
  const isShutDown = readKeyword(row.admin_state ?? row.svi_admin_state) === 'down' || /^admin/i.test(reason);
  return isShutDown ? 'disabled' : 'down';
}

function readSpeedMbps(value: unknown): number | null {
  const [, count, unit] = /^(\d+(?:\.\d+)?) ?([mg])/.exec(readKeyword(value)) ?? [];
  return count ? Number(count) * (unit === 'g' ? 1000 : 1) : null;
}

function readSviOctets(row: ReplyObject, direction: 'in' | 'out'): bigint | null {
  const unicastOctets = readBigInt(row[`svi_ucast_bytes_${direction}`]);
  return unicastOctets === null
    ? null
    : unicastOctets + (readBigInt(row[`svi_mcast_bytes_${direction}`]) ?? 0n);
}

function readCounters(row: ReplyObject): InterfaceCounters {
  return {
    inOctets:
      readBigInt(row.eth_inbytes ?? row.vdc_lvl_in_bytes ?? row.mgmt_in_bytes ?? row.loop_in_bytes) ??
      readSviOctets(row, 'in'),
    outOctets:
      readBigInt(row.eth_outbytes ?? row.vdc_lvl_out_bytes ?? row.mgmt_out_bytes ?? row.loop_out_bytes) ??
      readSviOctets(row, 'out'),
    inErrors: readBigInt(row.eth_inerr ?? row.loop_in_errors),
    outErrors: readBigInt(row.eth_outerr ?? row.loop_out_errors),
    crcErrors: readBigInt(row.eth_crc),
    inDiscards: readBigInt(row.eth_indiscard),
    outDiscards: readBigInt(row.eth_outdiscard),
    inBroadcasts: readBigInt(row.eth_inbcast ?? row.vdc_lvl_in_bcast),
  };
}

function parseInterface(row: ReplyObject): SwitchInterface | null {
  const name = readInterfaceName(row.interface);
  if (!name || !(row.state ?? row.svi_line_proto ?? row.svi_admin_state)) return null;
  const reason = readString(row.state_rsn_desc ?? row.svi_rsn_desc ?? row.state_rsn) ?? 'none';
  const status = readStatus(row, reason);
  const hasReason = (status === 'down' || status === 'errDisabled') && reason !== 'none';
  const duplex = readKeyword(row.eth_duplex);
  return {
    name,
    kind: getInterfaceKind(name),
    description: readString(row.desc ?? row.svi_desc),
    status,
    statusReason: hasReason ? describeStatusReason(reason) : null,
    speedMbps: readSpeedMbps(row.eth_speed),
    duplex: duplex === 'full' || duplex === 'half' ? duplex : null,
    mtu: readNumber(row.eth_mtu ?? row.svi_mtu),
    macAddress: readMacAddress(row.eth_hw_addr ?? row.svi_mac),
    secondsSinceLastFlap: readDurationSeconds(row.eth_link_flapped),
    counters: readCounters(row),
    inBitsPerSecond: readNumber(row.eth_inrate1_bits ?? row.vdc_lvl_in_avg_bits),
    outBitsPerSecond: readNumber(row.eth_outrate1_bits ?? row.vdc_lvl_out_avg_bits),
  };
}

export function parseInterfaces(body: unknown): SwitchInterface[] {
  return parseRows(readBodyTable(body, 'interface'), parseInterface);
}
