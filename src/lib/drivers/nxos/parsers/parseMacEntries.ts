import type { MacEntry } from '../../../model/layer2';
import { memoizeReader, readNumber } from '../../replyValues';
import { parseRows, readBodyTable, readInterfaceName, readKeyword, readMacAddress } from '../nxosValues';

export function parseMacEntries(body: unknown): MacEntry[] {
  const readPortName = memoizeReader(readInterfaceName);
  // The gateway address has VLAN `-` or 0.
  const readVlanId = memoizeReader((value) => readNumber(value) || null);
  const readIsStatic = memoizeReader((value) => /^(static|secure|enabled|g)$/.test(readKeyword(value)));

  return parseRows<MacEntry>(readBodyTable(body, 'mac_address'), (row) => {
    const macAddress = readMacAddress(row.disp_mac_addr);
    if (!macAddress) return null;
    return {
      macAddress,
      vlanId: readVlanId(row.disp_vlan),
      interfaceName: readPortName(row.disp_port),
      // On 7.x `disp_type` holds the legend's flag, and `disp_is_static` the type.
      type: readIsStatic(row.disp_is_static ?? row.disp_type) ? 'static' : 'dynamic',
    };
  });
}
