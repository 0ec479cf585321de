import { expandInterfaceName } from '../../model/interfaceName';
import { parseMacAddress } from '../../model/macAddress';
import {
  createShapeError,
  readNumber,
  readRows,
  readString,
  requireObject,
  type ReplyObject,
} from '../replyValues';

/** What remains of a body whose table is empty: headings and totals. */
const EMPTY_BODY_KEY_PATTERN = /header|hdr|count|cnt|last_updated/;

/** The rows of `TABLE_<name>.ROW_<name>`. The table and its rows can each be one object or an array. */
export function readTable(parent: ReplyObject, name: string): ReplyObject[] {
  return readTableRows(parent[`TABLE_${name}`], `ROW_${name}`);
}

/** As readTable, without building member names, which is too slow inside a large table. */
export function readTableRows(table: unknown, rowKey: string): ReplyObject[] {
  if (!table) return [];
  if (Array.isArray(table)) return table.flatMap((part) => readTableRows(part, rowKey));
  return readRows(requireObject(table, 'A TABLE member')[rowKey], rowKey);
}

/** A command's outermost table. Any other content is an error, not an empty list. */
export function readBodyTable(body: unknown, name: string): ReplyObject[] {
  const parent = requireObject(body, 'The command body');
  if (!(`TABLE_${name}` in parent) && !Object.keys(parent).every((key) => EMPTY_BODY_KEY_PATTERN.test(key))) {
    throw createShapeError(`TABLE_${name}`, 'present');
  }
  return readTable(parent, name);
}

/** Skips rows that `parseRow` cannot identify, such as headings. A table of only such rows is an error. */
export function parseRows<Item>(
  rows: ReplyObject[],
  parseRow: (row: ReplyObject, index: number) => Item | null,
): Item[] {
  const items = rows.map(parseRow).filter((item) => item !== null);
  if (items.length === 0 && rows.length > 0) throw createShapeError('The key of a row', 'present');
  return items;
}

/** Lower case for comparison; empty when the value is missing. */
export function readKeyword(value: unknown): string {
  return readString(value)?.toLowerCase() ?? '';
}

/** Removes literal quotes, and reads placeholders such as `--` and `not advertised` as null. */
export function readLabel(value: unknown): string | null {
  const text = readString(value)
    ?.replace(/^"(.*)"$/, '$1')
    .trim();
  return text && !/^(-+|n\/a|null|not advertised)$/i.test(text) ? text : null;
}

/** A number that may be followed by its unit: `650 W`, `-3.20 dBm`, `0.5%`. */
export function readQuantity(value: unknown): number | null {
  return readNumber(readString(value)?.replace(/[a-z%]+$/i, ''));
}

export function readIsUp(value: unknown): boolean | null {
  const state = readKeyword(value);
  return state === '' ? null : state === 'up';
}

export function readInterfaceName(value: unknown): string | null {
  const name = readString(value);
  return name && expandInterfaceName(name, 'nxos');
}

export function readMacAddress(value: unknown): string | null {
  if (typeof value !== 'string') return null;
  // Nearly every address already has the model's spelling.
  return /^[0-9a-f]{4}\.[0-9a-f]{4}\.[0-9a-f]{4}$/.test(value) ? value : parseMacAddress(value);
}
