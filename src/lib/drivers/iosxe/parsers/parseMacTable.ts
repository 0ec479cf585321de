import { expandInterfaceName } from '../../../model/interfaceName';
import type { MacEntry } from '../../../model/layer2';
import { parseMacAddress } from '../../../model/macAddress';
import { createShapeError, memoizeReader, readRows, readString } from '../../replyValues';
import { requireNumber } from './leafValues';

const CANONICAL_MAC_PATTERN = /^[0-9a-f]{2}(?::[0-9a-f]{2}){5}$/;
const DOT_CODE = '.'.charCodeAt(0);

export function parseMacTable(tables: unknown): MacEntry[] {
  const entries: MacEntry[] = [];
  const readInterfaceName = memoizeReader((value) => {
    const port = readString(value);
    return port && expandInterfaceName(port, 'iosxe');
  });

  for (const table of readRows(tables, 'matm-table')) {
    // The CPU's addresses belong to every VLAN, although their table is keyed with VLAN 1.
    const isCpuTable = table['table-type'] === 'mat-vlan-independent';
    const vlanId = isCpuTable ? null : requireNumber(table['vlan-id-number'], 'matm-table/vlan-id-number');
    for (const row of readRows(table['matm-mac-entry'], 'matm-mac-entry')) {
      entries.push({
        macAddress: requireMacAddress(row.mac),
        vlanId,
        interfaceName: readInterfaceName(row.port),
        type: row['mat-addr-type'] === 'static' ? 'static' : 'dynamic',
      });
    }
  }
  return entries;
}

function requireMacAddress(value: unknown): string {
  const text = typeof value === 'string' ? value : '';
  if (CANONICAL_MAC_PATTERN.test(text)) return formatCanonicalMacAddress(text);
  const macAddress = parseMacAddress(text);
  if (!macAddress) throw createShapeError('matm-mac-entry/mac', 'a MAC address');
  return macAddress;
}

/** `00:00:5e:00:53:a7` becomes `0000.5e00.53a7` in one allocation, which takes half the time of slicing. */
function formatCanonicalMacAddress(text: string): string {
  // prettier-ignore
  return String.fromCharCode(
    text.charCodeAt(0), text.charCodeAt(1), text.charCodeAt(3), text.charCodeAt(4), DOT_CODE,
    text.charCodeAt(6), text.charCodeAt(7), text.charCodeAt(9), text.charCodeAt(10), DOT_CODE,
    text.charCodeAt(12), text.charCodeAt(13), text.charCodeAt(15), text.charCodeAt(16),
  );
}
