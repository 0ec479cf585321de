import { formatEndpoint } from './endpoint';
import { type ImportedFields, parseProfileCsvRow, type ProfileCsvRow } from './parseProfileCsvRow';
import { findColumnIndexes, isSecretHeading } from './profileCsvColumns';
import { type CsvRefusal, readCsvTable } from './readCsvTable';
import type { SwitchProfile } from './SwitchProfile';

export interface ProfileCsv {
  rows: ProfileCsvRow[];
  /** The file has a password or similar column. Its cells are not part of `rows`. */
  hasSecretColumn: boolean;
}

/** Never throws. A problem with one row is that row's outcome; a problem with the file is a refusal. */
export function parseProfileCsv(text: string): ProfileCsv | CsvRefusal {
  const table = readCsvTable(text);
  if ('errorMessage' in table) return table;

  const { headings, records } = table;
  const columns = findColumnIndexes(headings);
  const rows = records.map((record) => parseProfileCsvRow(record, columns, headings.length));
  return { rows: markDuplicateRows(rows), hasSecretColumn: headings.some(isSecretHeading) };
}

function markDuplicateRows(rows: readonly ProfileCsvRow[]): ProfileCsvRow[] {
  const rowNumbersByAddress = new Map<string, number>();
  return rows.map((row) => {
    if (row.outcome.status !== 'ready') return row;
    const firstRowNumber = rowNumbersByAddress.get(row.address);
    if (firstRowNumber !== undefined) return { ...row, outcome: { status: 'duplicate', firstRowNumber } };
    rowNumbersByAddress.set(row.address, row.rowNumber);
    return row;
  });
}

export function markSavedRows(
  rows: readonly ProfileCsvRow[],
  savedProfiles: readonly SwitchProfile[],
): ProfileCsvRow[] {
  const namesByAddress = new Map(savedProfiles.map((profile) => [formatEndpoint(profile), profile.name]));
  return rows.map((row) => {
    const savedName = row.outcome.status === 'ready' && namesByAddress.get(row.address);
    return savedName ? { ...row, outcome: { status: 'alreadySaved', savedName } } : row;
  });
}

export function listReadyFields(rows: readonly ProfileCsvRow[]): ImportedFields[] {
  return rows.flatMap(({ outcome }) => (outcome.status === 'ready' ? [outcome.fields] : []));
}
