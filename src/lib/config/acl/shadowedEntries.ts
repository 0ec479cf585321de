import { memoizeReader } from '../../drivers/replyValues';
import { type AddressBits, getAddressBits } from './addressMatch';
import { type AclRule, listRuleEntries, parseRule } from './entryText';
import { coversPorts } from './portMatch';
import { ANY_PROTOCOLS } from './protocols';
import { type AclEntry, type AclKind, getAclFamily } from './schema';

interface NumberedRule {
  sequence: number;
  rule: AclRule;
}

type BitsReader = (addressMatch: string) => AddressBits;

/** Maps each address match to those among `addressMatches` that cover it, with one lookup per distinct mask. */
function indexCoveringAddresses(addressMatches: string[], readBits: BitsReader): Map<string, string[]> {
  const addresses = [...new Set(addressMatches)].map((text) => ({ text, bits: readBits(text) }));
  const textsByMask = new Map<bigint, Map<bigint, string>>();
  for (const { text, bits } of addresses) {
    textsByMask.set(bits.mask, (textsByMask.get(bits.mask) ?? new Map()).set(bits.value, text));
  }
  return new Map(
    addresses.map(({ text, bits }) => {
      const coveringTexts: string[] = [];
      textsByMask.forEach((textsByValue, mask) => {
        const coveringText = (bits.mask & mask) === mask && textsByValue.get(bits.value & mask);
        if (coveringText) coveringTexts.push(coveringText);
      });
      return [text, coveringTexts];
    }),
  );
}

function coversService(outerRule: AclRule, innerRule: AclRule, anyProtocol: string): boolean {
  return (
    (outerRule.protocol === anyProtocol || outerRule.protocol === innerRule.protocol) &&
    (!outerRule.isEstablished || innerRule.isEstablished) &&
    coversPorts(outerRule.destinationPorts, innerRule.destinationPorts) &&
    coversPorts(outerRule.sourcePorts, innerRule.sourcePorts)
  );
}

/** Earlier rules are indexed by addresses and single destination port, because comparing all pairs is quadratic. */
function findCoveringSequences(
  numberedRules: NumberedRule[],
  kind: AclKind,
  readBits: BitsReader,
): Map<number, number> {
  const anyProtocol = ANY_PROTOCOLS[getAclFamily(kind)];
  const sources = numberedRules.map(({ rule }) => rule.source);
  const destinations = numberedRules.map(({ rule }) => rule.destination);
  const coveringSources = indexCoveringAddresses(sources, readBits);
  const coveringDestinations = indexCoveringAddresses(destinations, readBits);
  const earlierRules = new Map<string, NumberedRule[]>();

  function findCoveringRule(rule: AclRule, portKey: string): NumberedRule | undefined {
    for (const source of coveringSources.get(rule.source) ?? []) {
      for (const destination of coveringDestinations.get(rule.destination) ?? []) {
        for (const port of portKey ? [portKey, ''] : ['']) {
          const candidates = earlierRules.get(`${source},${destination},${port}`);
          const coveringRule = candidates?.find((earlier) => coversService(earlier.rule, rule, anyProtocol));
          if (coveringRule) return coveringRule;
        }
      }
    }
    return undefined;
  }

  const coveringSequences = new Map<number, number>();
  for (const { sequence, rule } of numberedRules) {
    const portKey = rule.destinationPorts?.startsWith('eq ') ? rule.destinationPorts : '';
    const coveringRule = findCoveringRule(rule, portKey);
    const key = `${rule.source},${rule.destination},${portKey}`;
    if (coveringRule) coveringSequences.set(sequence, coveringRule.sequence);
    else earlierRules.set(key, [...(earlierRules.get(key) ?? []), { sequence, rule }]);
  }
  return coveringSequences;
}

/**
 * Returns a search that maps the sequence of each rule that can never match to that of an earlier rule which covers
 * all of its traffic. Parsing dominates its cost, so a search after an edit parses only the new rules.
 */
export function createShadowSearch(kind: AclKind) {
  const readRule = memoizeReader((text) => parseRule(String(text), kind));
  const readBits = memoizeReader((addressMatch) => getAddressBits(String(addressMatch)));

  return function findShadowedEntries(entries: AclEntry[]): Map<number, number> {
    const numberedRules = listRuleEntries(entries).flatMap(({ sequence, text }) => {
      const rule = readRule(text);
      return rule ? { sequence, rule } : [];
    });
    return findCoveringSequences(numberedRules, kind, readBits);
  };
}
