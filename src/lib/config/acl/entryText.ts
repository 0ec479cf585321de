import { joinKeywords } from '../shared/commandText';
import { ANY_ADDRESS, parseAddressMatch } from './addressMatch';
import { parsePortMatch } from './portMatch';
import { ANY_PROTOCOLS, hasPorts, parseProtocol } from './protocols';
import { type AclEntry, type AclKind, getAclFamily } from './schema';

/** Addresses and ports are canonical, as parseAddressMatch and parsePortMatch return them. */
export interface AclRule {
  action: 'permit' | 'deny';
  protocol: string;
  source: string;
  sourcePorts: string | null;
  destination: string;
  destinationPorts: string | null;
  isEstablished: boolean;
  isLogged: boolean;
}

const REMARK_PREFIX = 'remark ';
const ADDRESS = String.raw`(any|host \S+|[\d.]+ [\d.]+|\S+/\d+)`;
const PORTS = String.raw`(?: ((?:eq|neq|lt|gt|range \S+) \S+))?`;
const RULE_PATTERN = new RegExp(
  String.raw`^(permit|deny) (\S+) ${ADDRESS}${PORTS} ${ADDRESS}${PORTS}( established)?( log)?$`,
);

/** A standard rule is equivalent to an extended rule for every protocol and destination. */
function expandStandardRule(line: string): string {
  return line.replace(/^(\S+) (.+?)( log)?$/, `$1 ${ANY_PROTOCOLS.ipv4} $2 ${ANY_ADDRESS}$3`);
}

/** Returns null for a remark, and for a rule that the form cannot represent. */
export function parseRule(line: string, kind: AclKind): AclRule | null {
  const match = RULE_PATTERN.exec(kind === 'standard' ? expandStandardRule(line) : line);
  if (!match) return null;
  const [
    ,
    action,
    protocolWord = '',
    sourceText = '',
    sourcePortText,
    destinationText = '',
    destinationPortText,
    established,
    log,
  ] = match;
  const family = getAclFamily(kind);
  const protocol = parseProtocol(protocolWord, family);
  const source = parseAddressMatch(sourceText, family);
  const destination = parseAddressMatch(destinationText, family);
  if (!protocol || !source || !destination) return null;

  const sourcePorts = sourcePortText && hasPorts(protocol) ? parsePortMatch(sourcePortText) : null;
  const destinationPorts =
    destinationPortText && hasPorts(protocol) ? parsePortMatch(destinationPortText) : null;
  if ((sourcePortText && !sourcePorts) || (destinationPortText && !destinationPorts)) return null;
  return {
    action: action === 'permit' ? 'permit' : 'deny',
    protocol,
    source,
    sourcePorts,
    destination,
    destinationPorts,
    isEstablished: established !== undefined,
    isLogged: log !== undefined,
  };
}

export function formatRule(rule: AclRule, kind: AclKind): string {
  const { protocol, source, sourcePorts, destination, destinationPorts } = rule;
  const conditions =
    kind === 'standard'
      ? [source]
      : [protocol, source, sourcePorts, destination, destinationPorts, rule.isEstablished && 'established'];
  return joinKeywords(rule.action, ...conditions, rule.isLogged && 'log');
}

export function joinEntryText(remarks: string[], ruleLine: string | null): string {
  return [...remarks.map((remark) => REMARK_PREFIX + remark), ...(ruleLine ? [ruleLine] : [])].join('\n');
}

export function listRemarks(entryText: string): string[] {
  const remarkLines = entryText.split('\n').filter((line) => line.startsWith(REMARK_PREFIX));
  return remarkLines.map((line) => line.slice(REMARK_PREFIX.length));
}

/** Returns null for an entry that is only a remark. */
export function getRuleLine(entryText: string): string | null {
  const lastLine = entryText.slice(entryText.lastIndexOf('\n') + 1);
  return lastLine.startsWith(REMARK_PREFIX) ? null : lastLine;
}

export function hasRules(entries: AclEntry[]): boolean {
  return entries.some(({ text }) => getRuleLine(text));
}

/** The entries that filter traffic, without their remarks. */
export function listRuleEntries(entries: AclEntry[]): AclEntry[] {
  return entries
    .map(({ sequence, text }) => ({ sequence, text: getRuleLine(text) ?? '' }))
    .filter(({ text }) => text !== '');
}

export function isEntryEditable(entryText: string, kind: AclKind): boolean {
  const ruleLine = getRuleLine(entryText);
  return listRemarks(entryText).length <= 1 && (ruleLine === null || parseRule(ruleLine, kind) !== null);
}
