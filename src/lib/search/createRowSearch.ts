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

const isDigit = (character = '') => character >= '0' && character <= '9';
const isLetter = (character = '') => character >= 'a' && character <= 'z';

/** `gigabitethernet1/1` is in neither `gigabitethernet1/10` nor `tengigabitethernet1/1`. */
function includesIdentifier(text: string, identifier: string): boolean {
  for (let start = text.indexOf(identifier); start !== -1; start = text.indexOf(identifier, start + 1)) {
    const end = start + identifier.length;
    const startsInsideWord = isLetter(text[start - 1]) || isDigit(text[start - 1]);
    const endsInsideNumber = isDigit(text[end]) && isDigit(text[end - 1]);
    if (!startsInsideWord && !endsInsideNumber) return true;
  }
  return false;
}

function matchesTerm({ text, macDigits }: IndexEntry<unknown>, term: SearchTerm): boolean {
  if (term.substring !== null && text.includes(term.substring)) return true;
  if (term.macDigits !== null && macDigits.includes(term.macDigits)) return true;
  // An indexed loop, because an iterator or a closure per row doubles the time without a JIT.
  for (let index = 0; index < term.identifiers.length; index++) {
    if (includesIdentifier(text, term.identifiers[index]!)) return true;
  }
  return false;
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
    const { vlanId } = term;
    if (isInVlan && vlanId) return entries.filter(({ row }) => isInVlan(row, vlanId));
    return entries.filter((entry) => matchesTerm(entry, term));
  }

  return function searchRows(searchText: string): readonly Row[] {
    const terms = parseSearchTerms(searchText);
    if (terms.length === 0) return rows;
    searchIndex ??= rows.map((row) => createIndexEntry(row, getSearchFields(row)));
    return terms.reduce(filterEntries, searchIndex).map(({ row }) => row);
  };
}
