import type { ArpEntry } from '../../../model/layer3';
import { memoizeReader, readString } from '../../replyValues';
import { parseRows, readBodyTable, readInterfaceName, readMacAddress, readTable } from '../nxosValues';
import { readDurationSeconds } from '../readDurationSeconds';

/**
 * Parses `show ip arp` or `show ipv6 neighbor`. With `vrf all`, many releases list every ARP entry under
 * one VRF named `all`; `vrfNameByInterface` then supplies the real one.
 */
export function parseArpEntries(body: unknown, vrfNameByInterface = new Map<string, string>()): ArpEntry[] {
  const readName = memoizeReader(readInterfaceName);
  const readAgeSeconds = memoizeReader(readDurationSeconds);

  return readBodyTable(body, 'vrf').flatMap((vrf) => {
    const tableVrfName = vrf['vrf-name-out'] === 'all' ? null : readString(vrf['vrf-name-out']);
    const rows = [vrf, ...readTable(vrf, 'afi')].flatMap((parent) => readTable(parent, 'adj'));
    return parseRows(rows, (row) => {
      const ipAddress = readString(row['ip-addr-out'] ?? row['ipv6-addr']);
      if (!ipAddress) return null;
      const interfaceName = readName(row['intf-out']);
      return {
        ipAddress,
        macAddress: readMacAddress(row.mac),
        interfaceName,
        vrfName:
          readString(row['adj-vrf-name']) ??
          tableVrfName ??
          vrfNameByInterface.get(interfaceName ?? '') ??
          null,
        ageSeconds: readAgeSeconds(row['time-stamp']),
      };
    });
  });
}
