import { parseInterfaceName } from '../model/interfaceName';
import { parseIpAddress } from '../model/ipAddress';
import { parseMacAddress } from '../model/macAddress';

/** A word, or a keyword with the number after it, which may be an interface name such as `gi 1/0/1`. */
const TERM_PATTERN = /[a-z-]+\s+\d[\d/.]*(?!\S)|\S+/gi;

/** Lets a keyword be abbreviated as on the command line: `sw acc vlan`. */
const WORD_SEPARATOR = '[a-z-]{0,30}\\s+';

function escapeText(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function createTermSource(term: string): string {
  const typedSource = term.split(/\s+/).map(escapeText).join(WORD_SEPARATOR);
  const address = parseIpAddress(term) ?? parseMacAddress(term);
  if (address)
    return `${/^\w/.test(term) ? '\\b' : ''}(?:${typedSource}|${escapeText(address)})${/\w$/.test(term) ? '\\b' : ''}`;

  const interfaceName = parseInterfaceName(term);
  if (!interfaceName) return typedSource;
  const { type, number } = interfaceName;
  // The IOS-XE outline has a space between an interface's type and its number.
  const nameSource = `\\b(?:${type.longName}|${type.shortName}) ?${escapeText(number)}`;
  return `(?:${nameSource}|\\b${typedSource})${/\d$/.test(number) ? '(?!\\d)' : ''}`;
}

/** Matches `searchText` as a phrase, or is null for blank text. Its one capture group is the whole match. */
export function createSearchPattern(searchText: string): RegExp | null {
  const terms = searchText.match(TERM_PATTERN);
  return terms && new RegExp(`(${terms.map(createTermSource).join(WORD_SEPARATOR)})`, 'i');
}
