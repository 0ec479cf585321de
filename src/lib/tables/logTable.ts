import { SEVERITIES } from '../config/logging/schema';
import type { CsvColumn } from '../format/formatCsv';
import { t } from '../i18n/i18n';
import { abbreviateInterfaceName, getInterfaceKind } from '../model/interfaceName';
import type { LogEntry } from '../model/system';
import { listInterfaceMentions, listPortLogEntries } from '../ports/portRelations';
import type { SearchFields } from '../search/createRowSearch';

export const SEVERITY_GROUPS = ['errors', 'warnings', 'information'] as const;
export type SeverityGroup = (typeof SEVERITY_GROUPS)[number];

/** The switch's interfaces: each long name by its short name. */
export type InterfaceNameIndex = ReadonlyMap<string, string>;

const WARNING_SEVERITY = SEVERITIES.indexOf('warnings');

export function getSeverityGroup({ severity }: LogEntry): SeverityGroup {
  if (severity === null || severity > WARNING_SEVERITY) return 'information';
  return severity === WARNING_SEVERITY ? 'warnings' : 'errors';
}

export function formatSeverity({ severity }: LogEntry): string | null {
  const severityName = severity === null ? undefined : SEVERITIES[severity];
  return severityName ? t(`diagnostics.logs.severities.${severityName}`) : null;
}

/** As the switch prints it: `2027 Jan 8 07:30:00 %ETHPORT-5-IF_UP: Interface Ethernet1/1 is up`. */
export function formatLogLine({ timestamp, facility, severity, mnemonic, message }: LogEntry): string {
  const code = mnemonic && `%${[facility, severity, mnemonic].filter((part) => part !== null).join('-')}:`;
  return [timestamp, code, message].filter(Boolean).join(' ');
}

export function getLogSearchFields(entry: LogEntry): SearchFields {
  return [formatLogLine(entry), formatSeverity(entry), ...listInterfaceMentions(entry.message)];
}

/** Omits a name that the switch lacks, such as a neighbour's port. */
export function listMentionedInterfaces({ message }: LogEntry, interfaceNames: InterfaceNameIndex): string[] {
  return listInterfaceMentions(message).flatMap((shortName) => interfaceNames.get(shortName) ?? []);
}

/**
 * Keeps the entries that name each port in `searchText`, because a text search for Eth1/1 also finds its
 * breakouts and subinterfaces. `vlan 10` is left to the text search, since it rarely means the SVI alone.
 */
export function filterBySearchedPorts(
  entries: readonly LogEntry[],
  searchText: string,
  interfaceNames: InterfaceNameIndex,
): readonly LogEntry[] {
  return searchText
    .trim()
    .split(/\s+(?=[a-z])/i)
    .flatMap((term) => interfaceNames.get(abbreviateInterfaceName(term)) ?? [])
    .filter((interfaceName) => getInterfaceKind(interfaceName) !== 'svi')
    .reduce(listPortLogEntries, entries);
}

export function listLogColumns(): CsvColumn<LogEntry>[] {
  return [
    { header: t('diagnostics.logs.fields.time'), getValue: ({ timestamp }) => timestamp },
    { header: t('diagnostics.logs.fields.severity'), getValue: formatSeverity },
    { header: t('diagnostics.logs.fields.facility'), getValue: ({ facility }) => facility },
    { header: t('diagnostics.logs.fields.mnemonic'), getValue: ({ mnemonic }) => mnemonic },
    { header: t('diagnostics.logs.fields.message'), getValue: ({ message }) => message },
  ];
}
