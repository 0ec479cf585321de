import { expandInterfaceName } from '../../../model/interfaceName';
import type { Vlan } from '../../../model/layer2';
import { getMember, readNumber, readString, readStrings, type ReplyObject } from '../../replyValues';
import { parseRows, readBodyTable, readKeyword } from '../nxosValues';

/** Expands `Ethernet1/4-6` or `port-channel17-18`. */
function expandPortRange(range: string): string[] {
  const [, prefix, first, last] = /^(.*\D)(\d{1,4})-(\d{1,4})$/.exec(range) ?? [];
  if (!prefix) return [range];
  return Array.from(
    { length: Number(last) - Number(first) + 1 },
    (_, offset) => `${prefix}${Number(first) + offset}`,
  );
}

function readVlanState(row: ReplyObject): Vlan['state'] {
  if (readKeyword(row['vlanshowbr-vlanstate']).startsWith('sus')) return 'suspended';
  return readKeyword(row['vlanshowbr-shutstate']) === 'shutdown' ? 'shutdown' : 'active';
}

function parseVlan(row: ReplyObject): Vlan | null {
  // `vlanshowbr-vlanid` is byte-swapped on some releases.
  const id = readNumber(row['vlanshowbr-vlanid-utf'] ?? row['vlanshowbr-vlanid']);
  if (!id) return null;
  const portRanges = readStrings(row['vlanshowplist-ifidx']).flatMap((list) => list.match(/[^\s,]+/g) ?? []);
  return {
    id,
    name: readString(row['vlanshowbr-vlanname']),
    state: readVlanState(row),
    interfaceNames: portRanges.flatMap(expandPortRange).map((name) => expandInterfaceName(name, 'nxos')),
  };
}

/** Parses `show vlan brief` or `show vlan`, whose tables differ only in name. */
export function parseVlans(body: unknown): Vlan[] {
  const tableName = getMember(body, 'TABLE_vlanbrief') ? 'vlanbrief' : 'vlanbriefxbrief';
  return parseRows(readBodyTable(body, tableName), parseVlan);
}
