import type { IpInterface } from '../../../model/interfaces';
import { DEFAULT_VRF_NAME, type AddressFamily } from '../../../model/layer3';
import { readString, readStrings, requireObject, type ReplyObject } from '../../replyValues';
import {
  parseRows,
  readBodyTable,
  readInterfaceName,
  readIsUp,
  readTable,
  readTableRows,
} from '../nxosValues';

/** The primary address is `prefix` and `masklen`; secondary ones have a numeric suffix. */
function readIpv4Addresses(row: ReplyObject): string[] {
  return [row, ...readTable(row, 'secondary_address')].flatMap((addressRow) =>
    Object.keys(addressRow)
      .filter((key) => /^prefix\d*$/.test(key))
      .flatMap((key) => {
        const length = readString(addressRow[key.replace('prefix', 'masklen')]);
        return readStrings(addressRow[key]).map((address) => (length ? `${address}/${length}` : address));
      }),
  );
}

/** An unnumbered interface uses another interface's primary address. */
function readBorrowedAddress(row: ReplyObject, rows: ReplyObject[]): string[] {
  if (!row['unnum-intf']) return [];
  const sourceRow = rows.find((candidate) => candidate['intf-name'] === row['unnum-intf']);
  return readIpv4Addresses(sourceRow ?? {}).slice(0, 1);
}

function readIpv6Addresses(row: ReplyObject): string[] {
  // Older releases give the primary address's length only in its subnet, `prefix`.
  const primaryLength = readString(row.prefix)?.split('/')[1];
  const addresses = [
    ...[row, ...readTable(row, 'addr')].flatMap(({ addr }) => readStrings(addr)),
    ...readTable(row, 'sec_addr').flatMap((secondary) => readStrings(secondary['sec-prefix'])),
  ].map((address, index) =>
    index === 0 && primaryLength && !address.includes('/') ? `${address}/${primaryLength}` : address,
  );
  return addresses.length > 0 ? addresses : readStrings(row['linklocal-addr']);
}

function parseFamily(body: unknown, family: AddressFamily): IpInterface[] {
  // Older releases list the VRFs in a table of their own, parallel to the interfaces.
  const { TABLE_vrf: vrfTable, ...interfaceBody } = requireObject(body, `The ${family} interface body`);
  const vrfRows = readTableRows(vrfTable, 'ROW_vrf');
  const rows = readBodyTable(interfaceBody, 'intf');
  return parseRows(rows, (row, index) => {
    const interfaceName = readInterfaceName(row['intf-name']);
    if (!interfaceName) return null;
    const vrfRow = vrfRows[index] ?? vrfRows.at(-1);
    return {
      interfaceName,
      vrfName: readString(row['vrf-name-out'] ?? vrfRow?.['vrf-name-out']) ?? DEFAULT_VRF_NAME,
      isUp: readIsUp(row['proto-state']),
      ipv4Addresses: family === 'ipv4' ? [...readIpv4Addresses(row), ...readBorrowedAddress(row, rows)] : [],
      ipv6Addresses: family === 'ipv6' ? readIpv6Addresses(row) : [],
    };
  });
}

export function parseIpInterfaces(ipv4Body: unknown, ipv6Body: unknown): IpInterface[] {
  const interfaceByName = new Map(parseFamily(ipv4Body, 'ipv4').map((entry) => [entry.interfaceName, entry]));
  for (const entry of parseFamily(ipv6Body, 'ipv6')) {
    const ipv4Entry = interfaceByName.get(entry.interfaceName);
    interfaceByName.set(entry.interfaceName, { ...(ipv4Entry ?? entry), ipv6Addresses: entry.ipv6Addresses });
  }
  return [...interfaceByName.values()];
}
