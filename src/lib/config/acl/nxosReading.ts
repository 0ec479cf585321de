import { type ConfigNode, findValue, hasLine, matchNodes } from '../../drivers/nxos/configTree';
import { getInterfaceKind } from '../../model/interfaceName';
import { indexAcls, indexBindings } from './aclObjects';
import { formatRule, parseRule } from './entryText';
import type { Acl, AclBinding, AclConfig } from './schema';

export const STATISTICS_COMMAND = 'statistics per-entry';

const MAX_SEQUENCE = 4_294_967_295;
const BINDING_PATTERN = /^(ip|ipv6)(?: port)? (?:access-group|traffic-filter) (\S+) (in|out)$/;
const REFERENCE_PATTERN =
  /(?:access-class|access-group(?: name| peer| serve| serve-only| query-only)?|traffic-filter|use-(?:ipv[46])?acl|source list|redirect-list) (\S+)/g;
const MATCH_PATTERN = /^match (?:ip|ipv6) address (?!prefix-list )(.+)$/;

function parseAcl({ groups: [keyword, name = ''], children }: ConfigNode & { groups: string[] }): Acl {
  const kind = keyword === 'ipv6' ? 'ipv6' : 'extended';
  const hasStatistics = hasLine(children, STATISTICS_COMMAND);
  const acl: Acl = { name, kind, hasStatistics, unmodelledLines: [], entries: [] };
  for (const { line } of children) {
    const [, sequence, text] = /^(\d+) (.+)$/.exec(line) ?? [];
    if (text) {
      const rule = parseRule(text, kind);
      acl.entries.push({ sequence: Number(sequence), text: rule ? formatRule(rule, kind) : text });
    } else if (line !== STATISTICS_COMMAND) acl.unmodelledLines.push(line);
  }
  return acl;
}

function parseBindings(interfaceName: string, nodes: ConfigNode[]): AclBinding[] {
  return matchNodes(nodes, BINDING_PATTERN).map(({ groups: [keyword, aclName = '', direction] }) => ({
    interfaceName,
    direction: direction === 'in' ? 'in' : 'out',
    family: keyword === 'ip' ? 'ipv4' : 'ipv6',
    aclName,
  }));
}

function listReferencedNames({ line, children }: ConfigNode): string[] {
  if (/^(description|(ip|ipv6|mac) access-list) /.test(line)) return [];
  const isInterface = line.startsWith('interface ');
  return [
    ...(MATCH_PATTERN.exec(line)?.[1]?.split(' ') ?? []),
    ...Array.from(line.matchAll(REFERENCE_PATTERN), ([, aclName = '']) => aclName),
    ...children
      .filter((child) => !(isInterface && BINDING_PATTERN.test(child.line)))
      .flatMap(listReferencedNames),
  ];
}

/** A global command is named by its keywords alone, because an `snmp-server` line holds the community. */
function describeLocation({ line, children }: ConfigNode): string {
  if (children.length === 0) return /^(ip |ipv6 )?\S+/.exec(line)?.[0] ?? '';
  return line.replace(/( permit| deny)? \d+$| type \S+| match-(any|all)/g, '');
}

export function parseNxosAclConfig(runningConfig: ConfigNode[], switchportNames: string[]): AclConfig {
  const interfaces = matchNodes(runningConfig, /^interface (\S+)$/)
    .filter(({ children }) => findValue(children, 'channel-group') === null)
    .map(({ groups: [name = ''], children }) => ({ name, children }));
  const bindableNames = interfaces
    .map(({ name }) => name)
    .filter((name) => !['loopback', 'other'].includes(getInterfaceKind(name)));
  // `ip access-list match-local-traffic` is a global setting.
  const aclNodes = matchNodes(runningConfig, /^(ip|ipv6) access-list (?!match-local-traffic$)(\S+)$/);

  return {
    ...indexAcls(aclNodes.map(parseAcl)),
    bindings: indexBindings(interfaces.flatMap(({ name, children }) => parseBindings(name, children))),
    context: {
      maxSequences: { extended: MAX_SEQUENCE, ipv6: MAX_SEQUENCE },
      hasStatisticsSetting: true,
      hasResequenceCommand: true,
      acceptsDuplicateRules: true,
      hasNumberedLists: false,
      bindableInterfaces: {
        in: bindableNames,
        out: bindableNames.filter((name) => !switchportNames.includes(name)),
      },
      references: runningConfig.flatMap((node) =>
        listReferencedNames(node).map((aclName) => ({ aclName, location: describeLocation(node) })),
      ),
      switchportNames,
    },
  };
}
