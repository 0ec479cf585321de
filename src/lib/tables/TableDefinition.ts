import type { CsvColumn } from '../format/formatCsv';
import type { SearchFields } from '../search/createRowSearch';

/** How the rows of one read-only table are identified, sorted, searched and exported. */
export interface TableDefinition<Row> {
  tableName: string;
  /** Identifies a row across polls. */
  getKey: (row: Row) => string;
  sortRows: (rows: readonly Row[]) => Row[];
  getSearchFields: (row: Row) => SearchFields;
  isInVlan?: (row: Row, vlanId: number) => boolean;
  listColumns: () => CsvColumn<Row>[];
}
