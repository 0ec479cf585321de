import { formatMaskedHost } from './formatConfig';
import type { TrapHost } from './schema';

/** Entries of one host can differ in their community alone, so a host with several is left as text. */
export function indexTrapHosts(entries: [string, TrapHost][]) {
  const isRepeated = ([host]: [string, TrapHost]) =>
    entries.filter(([otherHost]) => otherHost === host).length > 1;
  const repeatedEntries = entries.filter(isRepeated);
  return {
    hosts: Object.fromEntries(entries.filter((entry) => !isRepeated(entry))),
    unmodelledHosts: [...new Set(repeatedEntries.map(([host]) => host))],
    unmodelledHostLines: repeatedEntries.map(formatMaskedHost),
  };
}
