import { getNetworkPrefix, splitIpPrefix } from '../../../../src/lib/model/ipAddress';
import { refuseIf } from '../engine/cliError';
import { getValue, listChildren } from '../engine/configTree';
import type { ApplyContext, CommandRule, NxosModule, RuleContext } from '../engine/NxosModule';
import { requireIpPrefix } from './interfaceAddresses';

function normalizePrefixListEntry({
  values: [keyword, name, sequence, action, text, ge, le],
}: RuleContext): string {
  const lengths = ge && ge === le ? [`eq ${ge}`] : [ge && `ge ${ge}`, le && `le ${le}`];
  const prefix = getNetworkPrefix(requireIpPrefix(text, keyword));
  return [keyword, 'prefix-list', name, 'seq', sequence, action, prefix, ...lengths]
    .filter(Boolean)
    .join(' ');
}

function validatePrefixListEntry({
  parent,
  isNegated,
  values: [keyword, name, sequence, , text, ge, le],
}: RuleContext): void {
  if (isNegated) return;
  const { length } = splitIpPrefix(requireIpPrefix(text, keyword));
  refuseIf(
    (ge && Number(ge) <= length) || (le && Number(le) < Number(ge || length)),
    `Invalid prefix range for ${text}, make sure len < ge <= le`,
  );
  refuseIf(
    parent.children.has(`${keyword} prefix-list ${name} seq ${sequence}`),
    'Insertion failed - seq # exists with different policy',
  );
}

function removeWholePolicy({ parent, line, isNegated }: ApplyContext): void {
  refuseIf(!isNegated, "% Incomplete command at '^' marker.");
  for (const { key } of listChildren(parent, `${line} `)) parent.children.delete(key);
}

/** A repeated command adds its values to the line, and `no` removes only those that it names. */
function createListRule(keywords: string): CommandRule {
  return {
    mode: 'routeMap',
    pattern: new RegExp(`^${keywords} (.+)$`),
    key: keywords,
    apply({ parent, isNegated, values: [text], storeLine }) {
      const typedWords = text.split(' ');
      const otherWords = (getValue(parent, keywords)?.split(' ') ?? []).filter(
        (word) => text && !typedWords.includes(word),
      );
      const words = isNegated ? otherWords : [...otherWords, ...typedWords];
      if (words.length > 0) storeLine(`${keywords} ${words.join(' ')}`);
      else parent.children.delete(keywords);
    },
  };
}

const LIST_KEYWORDS = [
  'match ip address prefix-list',
  'match ipv6 address prefix-list',
  'match tag',
  'match community',
  'set community',
  'set ip next-hop',
];

export const routingPoliciesModule: NxosModule = {
  section: 'routeMaps',
  rules: [
    {
      mode: 'config',
      section: 'prefixLists',
      pattern: /^(ip|ipv6) prefix-list (\S{1,63}) seq (\d+) (permit|deny) (\S+)(?: ge (\d+))?(?: le (\d+))?$/,
      key: '$1 prefix-list $2 seq $3',
      ranges: [null, null, [1, 4294967294]],
      validate: validatePrefixListEntry,
      normalize: normalizePrefixListEntry,
    },
    {
      mode: 'config',
      section: 'prefixLists',
      pattern: /^((?:ip|ipv6) prefix-list \S+ description) .+$/,
      key: '$1',
    },
    {
      mode: 'config',
      pattern: /^route-map (\S{1,63}) (?:permit|deny) (\d+)$/,
      key: 'route-map $1 $2',
      ranges: [null, [0, 65535]],
      subMode: 'routeMap',
    },
    {
      mode: 'config',
      pattern: /^(route-map|ip prefix-list|ipv6 prefix-list) \S+$/,
      apply: removeWholePolicy,
    },
    { mode: 'routeMap', pattern: /^description .+$/, key: 'description' },
    { mode: 'routeMap', pattern: /^match ip address \S+$/, key: 'match ip address' },
    ...LIST_KEYWORDS.map(createListRule),
    {
      mode: 'routeMap',
      pattern: /^(set (?:local-preference|weight|metric|tag|origin|as-path prepend)) .+$/,
      key: '$1',
    },
  ],
  createInitialConfig: ({ routes }) =>
    routes.some(({ protocol }) => protocol === 'bgp')
      ? [
          'ip prefix-list SERVER-NETS seq 10 permit 192.0.2.0/24 ge 25 le 26',
          'ip prefix-list SERVER-NETS seq 20 permit 198.51.100.0/24 le 28',
          'route-map TO-EDGE permit 10',
          'description Server networks',
          'match ip address prefix-list SERVER-NETS',
          'set community 64512:100',
          'route-map TO-EDGE deny 20',
          'end',
        ]
      : [],
};
