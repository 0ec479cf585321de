import { computeHitCount } from '../../computeHitCount';
import { refuseIf } from '../engine/cliError';
import { type ConfigNode, listChildren, matchChildren, setChild } from '../engine/configTree';
import { listInterfaceNodes } from '../engine/interfaceNodes';
import type {
  ApplyContext,
  CommandContext,
  CommandRule,
  NxosModule,
  RuleContext,
} from '../engine/NxosModule';

const SEQUENCE_RANGE: [number, number] = [1, 4_294_967_295];
const ENTRY_PATTERN = /^(\d+) (.+)$/;
const PORTS = String.raw`(?: (?:eq|neq|lt|gt|portgroup|range [\w-]+) [\w-]+)?`;
const OPTIONS = String.raw`(?: (?:established|log|fragments|syn|ack|echo|echo-reply|ttl-exceeded|nd-ns|nd-na|(?:dscp|precedence|time-range) \S+))*`;
const ADDRESSES = {
  ip: String.raw`(?:any|addrgroup \S+|host [\d.]+|[\d.]+/\d+|[\d.]+ [\d.]+)`,
  ipv6: String.raw`(?:any|addrgroup \S+|host [\da-f:]+|[\da-f:]+/\d+)`,
};
const PROTOCOLS = {
  ip: 'ip|tcp|udp|icmp|igmp|gre|esp|ahp|eigrp|ospf|nos|pim|pcp',
  ipv6: 'ipv6|tcp|udp|icmp|esp|ahp|pcp|sctp',
};
const PORT_KEYWORDS: Record<string, Record<string, string>> = {
  tcp: {
    20: 'ftp-data',
    21: 'ftp',
    23: 'telnet',
    25: 'smtp',
    49: 'tacacs',
    53: 'domain',
    80: 'www',
    179: 'bgp',
  },
  udp: { 53: 'domain', 67: 'bootps', 68: 'bootpc', 69: 'tftp', 123: 'ntp', 161: 'snmp', 514: 'syslog' },
};

type FamilyKeyword = keyof typeof ADDRESSES;

/** The switch prints a host as a prefix, and a well-known port as its keyword. */
function normalizeEntry({ line, values: [, protocol] }: RuleContext): string {
  const replacePort = (port: string) => PORT_KEYWORDS[protocol]?.[port] ?? port;
  return line
    .replace(/host (\S+)/g, (_, address: string) => `${address}/${address.includes(':') ? 128 : 32}`)
    .replace(/ (eq|neq|lt|gt|range \d+) \d+/g, (ports) => ports.replace(/\d+/g, replacePort));
}

function validateSequence({ parent, values: [sequence], isNegated }: RuleContext): void {
  refuseIf(!isNegated && parent.children.has(sequence), 'ERROR: Duplicate sequence number');
}

function validateEntry(context: RuleContext): void {
  validateSequence(context);
  if (context.isNegated) return;
  const rule = normalizeEntry(context).slice(context.values[0].length);
  for (const { key, text } of context.parent.children.values())
    refuseIf(text.length === key.length + rule.length && text.endsWith(rule), 'ERROR: Duplicate rule');
}

function createFamilyRules(keyword: FamilyKeyword): CommandRule[] {
  const mode = `${keyword}-acl`;
  const entryRule = { mode, key: '$1', noPattern: /^(\d+)$/, ranges: [SEQUENCE_RANGE], isSequenced: true };
  const filter = keyword === 'ip' ? 'access-group' : 'traffic-filter';
  return [
    { mode: 'config', pattern: new RegExp(`^${keyword} access-list \\S{1,64}$`), subMode: mode },
    { mode, pattern: /^(statistics per-entry|fragments (?:deny|permit)-all)$/, order: 10 },
    { ...entryRule, pattern: /^(\d+) remark .{1,100}$/, validate: validateSequence },
    {
      ...entryRule,
      pattern: new RegExp(
        `^(\\d+) (?:permit|deny) (${PROTOCOLS[keyword]}|\\d+) ${ADDRESSES[keyword]}${PORTS} ${ADDRESSES[keyword]}${PORTS}${OPTIONS}$`,
      ),
      validate: validateEntry,
      normalize: normalizeEntry,
    },
    {
      mode: 'interface',
      pattern: new RegExp(`^${keyword} ${filter} \\S+ (in|out)$`),
      key: `${keyword} ${filter} $1`,
      layer: 'routed',
      validate: refuseOnChannelMember,
    },
    {
      mode: 'interface',
      pattern: new RegExp(`^${keyword} port ${filter} \\S+ (in)$`),
      key: `${keyword} port ${filter} $1`,
      layer: 'switched',
      validate: refuseOnChannelMember,
    },
  ];
}

export function refuseOnChannelMember({ parent }: RuleContext): void {
  refuseIf(parent.children.has('channel-group'), 'ERROR: Cannot apply a policy to a port-channel member');
}

function resequenceEntries({ state, values: [heading, start, increment] }: ApplyContext): void {
  const acl = state.config.children.get(heading);
  refuseIf(!acl, 'ERROR: ACL does not exist');
  const entries = matchChildren(acl, ENTRY_PATTERN);
  for (const { node } of entries) acl?.children.delete(node.key);
  entries.forEach(({ node: { rule }, values: [, text] }, index) => {
    const sequence = String(Number(start) + index * Number(increment));
    if (acl && rule) setChild(acl, rule, sequence, `${sequence} ${text}`);
  });
}

function isBound(root: ConfigNode, name: string): boolean {
  return listInterfaceNodes(root).some((node) =>
    matchChildren(node, /(?:access-group|traffic-filter) (\S+)/).some(({ values }) => values[0] === name),
  );
}

function formatAccessList({ state, values: [name] }: CommandContext): string {
  const ipv4Acl = state.config.children.get(`ip access-list ${name}`);
  const acl = ipv4Acl ?? state.config.children.get(`ipv6 access-list ${name}`);
  if (!acl) return '';
  const activeMs = isBound(state.config, name) ? state.getCurrentTime() - state.bootedAt : 0;
  const lines = listChildren(acl).map(({ key, text }) => {
    const isCounted = acl.children.has('statistics per-entry') && /^\d+ (permit|deny) /.test(text);
    return `\t${text} ${isCounted ? `[match=${computeHitCount(Number(key), activeMs)}] ` : ''}`;
  });
  return ['', `${ipv4Acl ? 'IP' : 'IPv6'} access list ${name}`, ...lines, ''].join('\n');
}

export const accessListsModule: NxosModule = {
  section: 'accessLists',
  rules: [
    ...createFamilyRules('ip'),
    ...createFamilyRules('ipv6'),
    {
      mode: 'config',
      pattern: /^resequence ((?:ip|ipv6) access-list \S+) (\d+) (\d+)$/,
      apply: resequenceEntries,
    },
    { mode: 'line', pattern: /^((?:ipv6 )?access-class) \S+ (in|out)$/, key: '$1 $2' },
  ],
  showCommands: [{ pattern: /^show access-lists (\S+)$/, getText: formatAccessList }],

  createInitialConfig({ interfaces }) {
    if (!interfaces.some(({ name }) => name === 'Vlan110')) return [];
    return [
      'ip access-list OFFICE-IN',
      'statistics per-entry',
      '5 remark Office clients to the data centre',
      '10 permit udp any host 192.0.2.83 eq 53',
      '20 permit tcp 198.51.100.64/26 192.0.2.64/26 eq 443',
      '30 permit icmp any any echo',
      '40 deny ip any 192.0.2.128/25 log',
      '50 permit ip any any',
      'interface Vlan110',
      'ip access-group OFFICE-IN in',
    ];
  },
};
