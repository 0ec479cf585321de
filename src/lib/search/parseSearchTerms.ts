import { parseInterfaceName } from '../model/interfaceName';
import { parseIpAddress } from '../model/ipAddress';
import { parseMacAddress } from '../model/macAddress';

/** One term of a search, in lower case, with each reading of it. */
export interface SearchTerm {
  /** Matches anywhere in a row. null for a complete interface name or IP address. */
  substring: string | null;
  /** Matches the spellings of an interface name or IP address. */
  identifierPattern: RegExp | null;
  /** The hexadecimal digits of a term that may be part of a MAC address. */
  macDigits: string | null;
  vlanId: number | null;
}

const SPACED_OCTETS_PATTERN = /(^| )([0-9a-f]{2}(?: [0-9a-f]{2}){2,})(?= |$)/g;
const INTERFACE_NUMBER_PATTERN = /^\d[\d/]*(\.\d+)?$/;
const PARTIAL_IPV4_PATTERN = /^\d{0,3}(\.\d{0,3})+$/;
/** A shorter run without a separator is more likely a VLAN or port number. */
const MAC_FRAGMENT_PATTERN = /^(?:[0-9a-f]{4,}|[.:-]?(?:[0-9a-f]+[.:-])+[0-9a-f]*|[.:-][0-9a-f]+)$/;

/** Splits at spaces, except inside `gi 1/0/1` and `00 00 5e`. */
function splitTerms(searchText: string): string[] {
  const words = searchText
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(
      SPACED_OCTETS_PATTERN,
      (_match, start: string, octets: string) => start + octets.replace(/ /g, ':'),
    )
    .split(' ')
    .filter(Boolean);
  const terms: string[] = [];
  for (const word of words) {
    const joinedTerm = `${terms.at(-1) ?? ''} ${word}`;
    if (INTERFACE_NUMBER_PATTERN.test(word) && parseInterfaceName(joinedTerm))
      terms[terms.length - 1] = joinedTerm;
    else terms.push(word);
  }
  return terms;
}

function parseMacDigits(text: string): string | null {
  const fragment = parseMacAddress(text) ?? text;
  if (!MAC_FRAGMENT_PATTERN.test(fragment) || PARTIAL_IPV4_PATTERN.test(fragment)) return null;
  // A single digit between colons is an octet without its leading zero, as BSD's arp prints it.
  return fragment.replace(/:(?=[0-9a-f]:)/g, ':0').replace(/[.:-]/g, '');
}

/** `gigabitethernet1/1` matches neither `gigabitethernet1/10` nor `tengigabitethernet1/1`. */
function createIdentifierPattern(spellings: string[]): RegExp {
  // A dot is the only pattern character that a parsed name or address can contain.
  const alternatives = spellings.map((spelling) =>
    spelling.replace(/\./g, '\\.').replace(/\d$/, '$&(?!\\d)'),
  );
  return new RegExp(`\\b(?:${[...new Set(alternatives)].join('|')})`);
}

function parseTerm(text: string): SearchTerm {
  const ipAddress = parseIpAddress(text);
  if (ipAddress)
    return {
      substring: null,
      identifierPattern: createIdentifierPattern([ipAddress, text]),
      macDigits: null,
      vlanId: null,
    };

  const macDigits = parseMacDigits(text);
  const interfaceName = parseInterfaceName(text);
  if (!interfaceName) return { substring: text, identifierPattern: null, macDigits, vlanId: null };

  const { type, number } = interfaceName;
  const spellings = [type.longName, type.shortName].map((name) => name.toLowerCase() + number);
  // Every Ethernet port's number has a slash, so `ap1` is more likely the start of a host name.
  const isIncomplete = /Ethernet|GigE/.test(type.longName) && !number.includes('/');
  return {
    substring: isIncomplete ? text : null,
    identifierPattern: createIdentifierPattern([...spellings, text]),
    macDigits,
    vlanId: type.kind === 'svi' ? Number(number) : null,
  };
}

export function parseSearchTerms(searchText: string): SearchTerm[] {
  return splitTerms(searchText).map(parseTerm);
}
