import { unescapeFormula } from '../format/formatCsv';
import { t } from '../i18n/i18n';
import { createParsedSchema } from '../validation/fieldSchemas';
import { DEFAULT_PORT, formatEndpoint } from './endpoint';
import { type ColumnIndexes, normalizeKeyword } from './profileCsvColumns';
import { MAX_NAME_LENGTH, profileFieldsSchema } from './profileFormSchema';
import type { CsvRecord } from './readCsvTable';
import type { ProfileFields, SwitchProfile, TrustMode } from './SwitchProfile';

type ProfilePlatform = SwitchProfile['platform'];

export interface ImportedFields extends Omit<ProfileFields, 'trustMode'> {
  platform: ProfilePlatform;
  /** `default` is the trust mode chosen in Settings. */
  trustMode: Exclude<TrustMode, 'lab'> | 'default';
}

export interface RowError {
  /** Null where the error concerns the whole row. */
  column: keyof ProfileFields | null;
  message: string;
}

type RowOutcome =
  | { status: 'ready'; fields: ImportedFields; isLabModeIgnored: boolean }
  | { status: 'invalid'; errors: RowError[] }
  | { status: 'duplicate'; firstRowNumber: number }
  | { status: 'alreadySaved'; savedName: string }
  | { status: 'unsupported'; product: string }
  | { status: 'noAddress' };

/** `name`, `address` and `site` identify the row in the preview, whether or not it is valid. */
export interface ProfileCsvRow {
  rowNumber: number;
  name: string;
  address: string;
  site: string;
  outcome: RowOutcome;
}

/** How spreadsheets and scripts write a missing value. Some would otherwise parse as host names. */
const MISSING_VALUE_PATTERN = /^(?:#?n\/a|nan?|none|null|tbd|[-–—?]+)$/i;

/** Matched in order against normalised text. Inventories often file IOS-XE under plain IOS, which is auto-detected. */
const PLATFORM_PATTERNS: [RegExp, ProfilePlatform][] = [
  [/nxos|nexus|^(cisco)?n[3579]k/, 'nxos'],
  [/iosxe|^(cisco)?(xe|(catalyst|cat|c)9(\d{3}|k))/, 'iosxe'],
  [/^(cisco)?(ios)*(\d|$)|catalyst|^(unknown|auto)$/, 'unknown'],
];

function createKeywordSchema<const Value>(valuesByKeyword: Record<string, Value>, message: string) {
  const values = new Map(Object.entries(valuesByKeyword));
  return createParsedSchema((text) => values.get(normalizeKeyword(text)) ?? null, message);
}

const rowSchema = profileFieldsSchema.pick({ host: true, port: true, site: true, vrfNote: true }).extend({
  name: profileFieldsSchema.shape.name.optional(),
  apiType: createKeywordSchema(
    { auto: 'auto', autodetect: 'auto', nxapi: 'nxapi', restconf: 'restconf' },
    t('inventory.rowErrors.apiType'),
  ).default('auto'),
  trustMode: createKeywordSchema(
    {
      default: 'default',
      strict: 'strict',
      tofu: 'tofu',
      trustonfirstuse: 'tofu',
      lab: 'lab',
      laboverride: 'lab',
    },
    t('inventory.rowErrors.trustMode'),
  ).default('default'),
  syncEnabled: createKeywordSchema(
    {
      yes: true,
      y: true,
      true: true,
      on: true,
      1: true,
      no: false,
      n: false,
      false: false,
      off: false,
      0: false,
    },
    t('inventory.rowErrors.syncEnabled'),
  ).default(true),
});

function cleanCell(cell: string): string {
  const text = cell.trim();
  // Papa Parse keeps the quotation marks of a cell that follows `, `.
  const isStillQuoted = cell.startsWith(' ') && text.startsWith('"') && text.endsWith('"');
  return unescapeFormula(isStillQuoted ? text.slice(1, -1) : text);
}

function readValues(cells: readonly string[], columns: ColumnIndexes) {
  const listCells = (indexes: number[]) => indexes.map((index) => cleanCell(cells[index] ?? ''));
  const readText = (indexes: number[]) => listCells(indexes).find(Boolean);
  // NFKC turns full-width letters and digits into ASCII. Free text stays as it was written.
  const readValue = (indexes: number[]) =>
    listCells(indexes)
      .find((cell) => cell && !MISSING_VALUE_PATTERN.test(cell))
      ?.normalize('NFKC');
  return {
    name: readText(columns.name),
    site: readText(columns.site) ?? '',
    vrfNote: readText(columns.vrfNote) ?? '',
    host: readValue(columns.host) ?? '',
    // pandas writes 443.0 in a column that has empty cells.
    port: readValue(columns.port)?.replace(/\.00?$/, '') ?? String(DEFAULT_PORT),
    platform: readValue(columns.platform) ?? '',
    manufacturer: readValue(columns.manufacturer),
    apiType: readValue(columns.apiType),
    trustMode: readValue(columns.trustMode),
    syncEnabled: readValue(columns.syncEnabled),
  };
}

/** Returns null for any other operating system. */
function parsePlatform(text: string): ProfilePlatform | null {
  const keyword = normalizeKeyword(text);
  return PLATFORM_PATTERNS.find(([pattern]) => pattern.test(keyword))?.[1] ?? null;
}

function parseValues(values: ReturnType<typeof readValues>): RowOutcome {
  const platform = parsePlatform(values.platform);
  if (platform === null) return { status: 'unsupported', product: values.platform };
  if (platform === 'unknown' && values.manufacturer && !/cisco/i.test(values.manufacturer))
    return { status: 'unsupported', product: values.manufacturer };
  if (values.host === '') return { status: 'noAddress' };

  const { data, error } = rowSchema.safeParse(values);
  if (error) {
    const errors = error.issues.map(({ path, message }) => ({
      column: path[0] as keyof ProfileFields,
      message,
    }));
    return { status: 'invalid', errors };
  }

  const fields: ImportedFields = {
    name: data.name ?? data.host.host.slice(0, MAX_NAME_LENGTH),
    host: data.host.host,
    port: data.host.port ?? data.port,
    site: data.site,
    platform,
    apiType: data.apiType,
    trustMode: data.trustMode === 'lab' ? 'default' : data.trustMode,
    vrfNote: data.vrfNote,
    syncEnabled: data.syncEnabled,
  };
  return { status: 'ready', fields, isLabModeIgnored: data.trustMode === 'lab' };
}

export function parseProfileCsvRow(
  { rowNumber, cells }: CsvRecord,
  columns: ColumnIndexes,
  headingCount: number,
): ProfileCsvRow {
  const values = readValues(cells, columns);
  // An unquoted delimiter moves every later cell under the wrong heading.
  if (cells.slice(headingCount).some((cell) => cell.trim() !== '')) {
    const errors = [{ column: null, message: t('inventory.rowErrors.extraCells') }];
    return {
      rowNumber,
      name: values.name ?? '',
      address: '',
      site: '',
      outcome: { status: 'invalid', errors },
    };
  }

  const outcome = parseValues(values);
  if (outcome.status !== 'ready')
    return { rowNumber, name: values.name ?? '', address: values.host, site: values.site, outcome };
  const { fields } = outcome;
  return { rowNumber, name: fields.name, address: formatEndpoint(fields), site: fields.site, outcome };
}
