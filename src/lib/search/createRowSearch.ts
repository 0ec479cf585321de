import { parseSearchTerms, type SearchTerm } from './parseSearchTerms';

/** The searchable values of one row, as the model spells them. */
export type SearchFields = (string | number | null | undefined)[];

interface IndexEntry<Row> {
  row: Row;
  text: string;
  /** The row's MAC addresses without their dots. */
  macDigits: string;
}

const MAC_ADDRESS_PATTERN = /[0-9a-f]{4}\.[0-9a-f]{4}\.[0-9a-f]{4}/g;

function createIndexEntry<Row>(row: Row, fields: SearchFields): IndexEntry<Row> {
  const text = fields.join('\n').toLowerCase();
  return { row, text, macDigits: text.match(MAC_ADDRESS_PATTERN)?.join().replace(/\./g, '') ?? '' };
}

/**
 * Returns a search in which every term must match. The index is built on the first search.
 * With `isInVlan`, `vlan 20` selects that VLAN's rows; without it, the rows that name Vlan20.
 */
export function createRowSearch<Row>(
  rows: readonly Row[],
  getSearchFields: (row: Row) => SearchFields,
  isInVlan?: (row: Row, vlanId: number) => boolean,
) {
  let searchIndex: IndexEntry<Row>[] | undefined;

  function filterEntries(entries: IndexEntry<Row>[], term: SearchTerm): IndexEntry<Row>[] {
    const { substring, identifierPattern, macDigits, vlanId } = term;
    if (isInVlan && vlanId) return entries.filter(({ row }) => isInVlan(row, vlanId));
    return entries.filter(
      (entry) =>
        (macDigits !== null && entry.macDigits.includes(macDigits)) ||
        (substring !== null && entry.text.includes(substring)) ||
        identifierPattern?.test(entry.text),
    );
  }

  return function searchRows(searchText: string): readonly Row[] {
    const terms = parseSearchTerms(searchText);
    if (terms.length === 0) return rows;
    searchIndex ??= rows.map((row) => createIndexEntry(row, getSearchFields(row)));
    return terms.reduce(filterEntries, searchIndex).map(({ row }) => row);
  };
}
