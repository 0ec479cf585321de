import { type CsvColumn, formatCsv } from '../format/formatCsv';
import { PLATFORM_NAMES } from '../model/platform';
import type { SwitchProfile } from './SwitchProfile';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Headings and values are not translated, because `parseProfileCsv` reads them back. */
const COLUMNS: CsvColumn<SwitchProfile>[] = [
  { header: 'Name', getValue: ({ name }) => name },
  { header: 'Host', getValue: ({ host }) => host },
  { header: 'Port', getValue: ({ port }) => port },
  { header: 'Site', getValue: ({ site }) => site },
  {
    header: 'Platform',
    getValue: ({ platform }) => (platform === 'unknown' ? '' : PLATFORM_NAMES[platform]),
  },
  { header: 'API type', getValue: ({ apiType }) => apiType },
  { header: 'Trust mode', getValue: ({ trustMode }) => trustMode },
  { header: 'VRF note', getValue: ({ vrfNote }) => vrfNote },
  { header: 'Sync', getValue: ({ syncEnabled }) => (syncEnabled ? 'yes' : 'no') },
];

export function formatProfileCsv(profiles: readonly SwitchProfile[]): string {
  return BYTE_ORDER_MARK + formatCsv(profiles, COLUMNS);
}
