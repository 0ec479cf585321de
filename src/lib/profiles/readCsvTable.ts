import { parse } from 'papaparse';
import { t } from '../i18n/i18n';
import { findColumnIndexes } from './profileCsvColumns';

export const MAX_CSV_BYTE_COUNT = 5 * 1024 * 1024;
const MAX_CSV_ROW_COUNT = 5000;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 32_768;

export interface CsvRecord {
  /** As a spreadsheet numbers it: from 1, counting the title, the header and empty rows. */
  rowNumber: number;
  cells: string[];
}

export interface CsvRefusal {
  /** User-facing text. */
  errorMessage: string;
}

/** Returns the header's cells and the non-empty records below it. */
export function readCsvTable(rawText: string): { headings: string[]; records: CsvRecord[] } | CsvRefusal {
  if (rawText.length > MAX_CSV_BYTE_COUNT || new TextEncoder().encode(rawText).length > MAX_CSV_BYTE_COUNT)
    return { errorMessage: t('inventory.fileErrors.tooLarge') };
  if (rawText.includes('\0') || rawText.includes('\uFFFD'))
    return { errorMessage: t('inventory.fileErrors.notUtf8') };
  if (rawText.trim() === '') return { errorMessage: t('inventory.fileErrors.noRows') };

  // Papa Parse accepts one kind of line ending per file.
  const text = rawText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  if (!header) return { errorMessage: t('inventory.fileErrors.noHeader') };

  const records: CsvRecord[] = [];
  let rowNumber = 0;
  let errorMessage: string | undefined;
  parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber++;
      if (rowNumber > header.rowNumber && isDataRow(cells, header.cells)) records.push({ rowNumber, cells });
      // An open quotation merges the following rows into one cell, so no later row can be trusted.
      if (errors.length > 0) errorMessage = t('inventory.fileErrors.unbalancedQuote', { rowNumber });
      if (records.length > MAX_CSV_ROW_COUNT) errorMessage = t('inventory.fileErrors.tooManyRows');
      if (errorMessage) parser.abort();
    },
  });

  if (errorMessage) return { errorMessage };
  if (records.length === 0) return { errorMessage: t('inventory.fileErrors.noRows') };
  return { headings: header.cells, records };
}

/**
 * The header is the row, under any delimiter, that names an address and the most other fields.
 * Papa Parse's own delimiter detection is misled by a title row.
 */
function findHeader(text: string): (CsvRecord & { delimiter: string }) | null {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH);
  let header = null;
  let maxFieldCount = 0;
  for (const delimiter of DELIMITERS) {
    const { data } = parse<string[]>(leadingText, {
      delimiter,
      newline: '\n',
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    for (const [index, cells] of data.entries()) {
      const columnIndexes = findColumnIndexes(cells);
      const fieldCount = Object.values(columnIndexes).filter((indexes) => indexes.length > 0).length;
      if (columnIndexes.host.length === 0 || fieldCount <= maxFieldCount) continue;
      header = { rowNumber: index + 1, cells, delimiter };
      maxFieldCount = fieldCount;
    }
  }
  return header;
}

/** False for an empty row, a rule or code fence, and the header repeated where two exports were joined. */
function isDataRow(cells: readonly string[], headings: readonly string[]): boolean {
  return cells.some((cell, index) => /[^\s`=-]/.test(cell) && cell.trim() !== headings[index]?.trim());
}
