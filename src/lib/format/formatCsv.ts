import { unparse } from 'papaparse';

export interface CsvColumn<Row> {
  header: string;
  getValue: (row: Row) => string | number | bigint | null | undefined;
}

/**
 * Papa Parse's own pattern misses leading spaces, full-width signs and a value with a line break.
 * Text that already looks escaped is escaped again, so that `unescapeFormula` can restore it.
 */
const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function formatCsv<Row>(rows: readonly Row[], columns: readonly CsvColumn<Row>[]): string {
  const headers = columns.map(({ header }) => header);
  const records = rows.map((row) => columns.map(({ getValue }) => getValue(row)));
  return unparse([headers, ...records], { escapeFormulae: FORMULA_PATTERN });
}

/** Removes the apostrophe that `formatCsv` adds. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
