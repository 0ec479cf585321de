import { parseInterfaceName } from '../model/interfaceName';

/** The searchable values of one row, as the model spells them. */
export type SearchFields = (string | number | null | undefined)[];

const VLAN_TERM_PATTERN = /(?:^|\s)vlan\s*(\d+)(?!\S)/i;

/** A term, and the long interface name that it may abbreviate. */
function listSpellings(term: string): string[] {
  const interfaceName = parseInterfaceName(term);
  return interfaceName ? [term, interfaceName.type.longName.toLowerCase() + interfaceName.number] : [term];
}

/**
 * Returns a search in which every term must match. The index is built on the first search.
 * With `isInVlan`, `vlan 20` selects that VLAN's rows instead of matching text such as VLAN 200 or port 20.
 */
export function createRowSearch<Row>(
  rows: readonly Row[],
  getSearchFields: (row: Row) => SearchFields,
  isInVlan?: (row: Row, vlanId: number) => boolean,
) {
  let cachedIndex: string[] | undefined;

  function matchTerms(searchText: string): readonly Row[] {
    const terms = searchText.toLowerCase().split(/\s+/).filter(Boolean).map(listSpellings);
    if (terms.length === 0) return rows;
    const searchIndex = (cachedIndex ??= rows.map((row) => getSearchFields(row).join('\n').toLowerCase()));
    return rows.filter((_row, rowIndex) =>
      terms.every((spellings) => spellings.some((spelling) => searchIndex[rowIndex]?.includes(spelling))),
    );
  }

  return function searchRows(searchText: string): readonly Row[] {
    const vlanId = Number(VLAN_TERM_PATTERN.exec(searchText)?.[1]);
    if (!isInVlan || !vlanId) return matchTerms(searchText);
    return matchTerms(searchText.replace(VLAN_TERM_PATTERN, '')).filter((row) => isInVlan(row, vlanId));
  };
}
