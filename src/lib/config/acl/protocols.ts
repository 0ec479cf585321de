import type { AddressFamily } from '../../model/layer3';
import { getObject } from '../objectChanges';

export const ANY_PROTOCOLS = { ipv4: 'ip', ipv6: 'ipv6' } as const;

const COMMON_KEYWORDS = { tcp: 6, udp: 17, esp: 50, ahp: 51, pcp: 108 };

/** The keywords that both platforms accept. */
const KEYWORDS: Record<AddressFamily, Record<string, number>> = {
  ipv4: { ...COMMON_KEYWORDS, icmp: 1, igmp: 2, gre: 47, eigrp: 88, ospf: 89, nos: 94, pim: 103 },
  ipv6: { ...COMMON_KEYWORDS, icmp: 58, sctp: 132 },
};

/** Keywords that only some platforms or families have. They are read, and written as numbers. */
const OTHER_KEYWORDS = { ...KEYWORDS.ipv4, ipinip: 4, sctp: 132 };

/** Returns the protocol's keyword, its number where the family has no keyword for it, or null. */
export function parseProtocol(word: string, family: AddressFamily): string | null {
  const keywords = KEYWORDS[family];
  if (word === ANY_PROTOCOLS[family] || Object.hasOwn(keywords, word)) return word;
  const number = /^\d+$/.test(word) ? Number(word) : getObject(OTHER_KEYWORDS, word);
  if (!number || number > 255) return null;
  return Object.keys(keywords).find((keyword) => keywords[keyword] === number) ?? String(number);
}

export function hasPorts(protocol: string): boolean {
  return protocol === 'tcp' || protocol === 'udp';
}
