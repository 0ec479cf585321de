import { sortNaturally } from '../../model/naturalSort';

interface ClauseSyntax {
  keywords: string;
  /** The values that the form can represent. */
  valuePattern: RegExp;
  /** What a second command does: add alternatives to the first, replace it, or need the first removed. */
  update: 'merge' | 'replace' | 'recreate';
}

const COMMUNITY = '(\\d+:\\d+|internet|local-AS|no-advertise|no-export)';

/** Each value is the text after the keywords, which both platforms spell alike. */
export const CLAUSE_SYNTAXES = {
  matchIpv4PrefixLists: { keywords: 'match ip address prefix-list', valuePattern: /./, update: 'merge' },
  matchIpv6PrefixList: { keywords: 'match ipv6 address prefix-list', valuePattern: /^\S+$/, update: 'merge' },
  matchAccessList: { keywords: 'match ip address', valuePattern: /^\S+$/, update: 'recreate' },
  matchTags: { keywords: 'match tag', valuePattern: /^[\d ]+$/, update: 'merge' },
  setLocalPreference: { keywords: 'set local-preference', valuePattern: /^\d+$/, update: 'replace' },
  setWeight: { keywords: 'set weight', valuePattern: /^\d+$/, update: 'replace' },
  setMetric: { keywords: 'set metric', valuePattern: /^\d+$/, update: 'replace' },
  setTag: { keywords: 'set tag', valuePattern: /^\d+$/, update: 'replace' },
  setAsPathPrepend: { keywords: 'set as-path prepend', valuePattern: /^[\d. ]+$/, update: 'recreate' },
  setCommunities: {
    keywords: 'set community',
    valuePattern: new RegExp(`^${COMMUNITY}( ${COMMUNITY})*( additive)?$`),
    update: 'recreate',
  },
  setNextHop: { keywords: 'set ip next-hop', valuePattern: /^[\d.]+$/, update: 'recreate' },
} satisfies Record<string, ClauseSyntax>;

export type ClauseId = keyof typeof CLAUSE_SYNTAXES;
export type Clauses = Partial<Record<ClauseId, string>>;

export const CLAUSE_IDS = Object.keys(CLAUSE_SYNTAXES) as ClauseId[];

export function splitWords(text = ''): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

/** The words of `value` that `otherValue` lacks. */
function subtractWords(value: string | undefined, otherValue: string | undefined): string[] {
  const otherWords = splitWords(otherValue);
  return splitWords(value).filter((word) => !otherWords.includes(word));
}

/** IOS prints a community as one number unless `ip bgp-community new-format` is set. */
function formatCommunity(word: string): string {
  return /^\d+$/.test(word) ? `${Math.floor(Number(word) / 65536)}:${Number(word) % 65536}` : word;
}

/** Switches print unordered values in their own order, so these are sorted. */
export function formatClauseValue(clauseId: ClauseId, words: string[]): string {
  if (clauseId === 'setCommunities') {
    const communities = new Set(words.filter((word) => word !== 'additive').map(formatCommunity));
    return [...sortNaturally([...communities]), ...(words.includes('additive') ? ['additive'] : [])].join(
      ' ',
    );
  }
  return (CLAUSE_SYNTAXES[clauseId].update === 'merge' ? sortNaturally([...new Set(words)]) : words).join(
    ' ',
  );
}

export function formatClauseLines(clauses: Clauses): string[] {
  return CLAUSE_IDS.flatMap((id) => (clauses[id] ? `${CLAUSE_SYNTAXES[id].keywords} ${clauses[id]}` : []));
}

/** Removes `value` from a clause, or adds it. */
export interface ClauseStep {
  type: 'add' | 'remove';
  clauseId: ClauseId;
  value: string;
}

/**
 * An entry without a match clause matches every route, so new alternatives are added before old ones are removed.
 * An access list and a prefix-list exclude each other, so recreated clauses are removed first and added last.
 */
export function listClauseSteps(before: Clauses, after: Clauses): ClauseStep[] {
  const listChangedIds = (update: ClauseSyntax['update']) =>
    CLAUSE_IDS.filter((id) => before[id] !== after[id] && CLAUSE_SYNTAXES[id].update === update);
  const createSteps = (
    type: ClauseStep['type'],
    clauseId: ClauseId,
    value: string | undefined,
  ): ClauseStep[] => (value ? [{ type, clauseId, value }] : []);

  return [
    ...listChangedIds('recreate').flatMap((id) => createSteps('remove', id, before[id])),
    ...listChangedIds('merge').flatMap((id) => [
      ...createSteps('add', id, subtractWords(after[id], before[id]).join(' ')),
      ...createSteps('remove', id, subtractWords(before[id], after[id]).join(' ')),
    ]),
    ...listChangedIds('recreate').flatMap((id) => createSteps('add', id, after[id])),
    ...listChangedIds('replace').flatMap((id) =>
      createSteps(after[id] ? 'add' : 'remove', id, after[id] ?? before[id]),
    ),
  ];
}
