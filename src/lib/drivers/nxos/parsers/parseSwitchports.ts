import type { Switchport } from '../../../model/interfaces';
import { ALL_VLANS } from '../../../model/vlanList';
import { readNumber, readStrings, type ReplyObject } from '../../replyValues';
import { parseRows, readBodyTable, readInterfaceName, readKeyword } from '../nxosValues';

function readAllowedVlans(value: unknown): string | null {
  const ranges = readStrings(value).flatMap((list) => list.toLowerCase().match(/[^\s,]+/g) ?? []);
  if (ranges[0] === 'none') return '';
  if (ranges[0] === 'all') return ALL_VLANS;
  return ranges.length > 0 && ranges.every((range) => /^\d+(-\d+)?$/.test(range)) ? ranges.join(',') : null;
}

function parseSwitchport(row: ReplyObject): Switchport | null {
  const interfaceName = readInterfaceName(row.interface);
  if (!interfaceName) return null;
  const mode = readKeyword(row.oper_mode);
  return {
    interfaceName,
    mode: mode === 'access' || mode === 'trunk' ? mode : 'other',
    accessVlanId: readNumber(row.access_vlan),
    voiceVlanId: readNumber(row.voice_vlan) || null,
    nativeVlanId: readNumber(row.native_vlan),
    allowedVlans: readAllowedVlans(row.trunk_vlans),
  };
}

export function parseSwitchports(body: unknown): Switchport[] {
  const rows = readBodyTable(body, 'interface').filter((row) => readKeyword(row.switchport) !== 'disabled');
  return parseRows(rows, parseSwitchport);
}
