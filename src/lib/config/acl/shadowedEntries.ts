import { getAddressBits } from './addressMatch';
import { type AclRule, listRuleEntries, parseRule } from './entryText';
import { coversPorts } from './portMatch';
import { ANY_PROTOCOLS } from './protocols';
import { type Acl, getAclFamily } from './schema';

interface NumberedRule {
  sequence: number;
  rule: AclRule;
}

/** Maps each address match to those among `addressMatches` that cover it, with one lookup per distinct mask. */
function indexCoveringAddresses(addressMatches: string[]): Map<string, string[]> {
  const addresses = [...new Set(addressMatches)].map((text) => ({ text, bits: getAddressBits(text) }));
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

/**
 * Maps the sequence of each rule that can never match to that of an earlier rule which covers all of its traffic.
 * Earlier rules are indexed by addresses and single destination port, because comparing all pairs is quadratic.
 */
export function findShadowedEntries({ kind, entries }: Pick<Acl, 'kind' | 'entries'>): Map<number, number> {
  const numberedRules = listRuleEntries(entries).flatMap(({ sequence, text }) => {
    const rule = parseRule(text, kind);
    return rule ? { sequence, rule } : [];
  });
  const anyProtocol = ANY_PROTOCOLS[getAclFamily(kind)];
  const coveringSources = indexCoveringAddresses(numberedRules.map(({ rule }) => rule.source));
  const coveringDestinations = indexCoveringAddresses(numberedRules.map(({ rule }) => rule.destination));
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
