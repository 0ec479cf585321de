import { parseInterfaceName } from '../model/interfaceName';

/** The searchable values of one row, as the model spells them. */
export type SearchFields = (string | number | null | undefined)[];

/** A term, and the long interface name that it may abbreviate. */
function listSpellings(term: string): string[] {
  const interfaceName = parseInterfaceName(term);
  return interfaceName ? [term, interfaceName.type.longName.toLowerCase() + interfaceName.number] : [term];
}

/** Returns a search in which every term must match. The index is built on the first search. */
export function createRowSearch<Row>(rows: readonly Row[], getSearchFields: (row: Row) => SearchFields) {
  let cachedIndex: string[] | undefined;

  return function searchRows(searchText: string): readonly Row[] {
    const terms = searchText.toLowerCase().split(/\s+/).filter(Boolean).map(listSpellings);
    if (terms.length === 0) return rows;
    const searchIndex = (cachedIndex ??= rows.map((row) => getSearchFields(row).join('\n').toLowerCase()));
    return rows.filter((_row, rowIndex) =>
      terms.every((spellings) => spellings.some((spelling) => searchIndex[rowIndex]?.includes(spelling))),
    );
  };
}
