import { requireNumber, requireString } from '../../drivers/iosxe/parsers/leafValues';
import {
  type InterfaceConfig,
  parseInterfaceConfigs,
} from '../../drivers/iosxe/parsers/parseInterfaceConfigs';
import { getMember, readRows, readString, readStrings, type ReplyObject } from '../../drivers/replyValues';
import { getInterfaceKind } from '../../model/interfaceName';
import { DIRECTIONS } from '../shared/direction';
import { indexAcls, indexBindings } from './aclObjects';
import { formatRule, joinEntryText, parseRule } from './entryText';
import { findIosxeReferences } from './iosxeReferences';
import { formatRuleNode } from './iosxeRules';
import { type Acl, ACL_KINDS, type AclBinding, type AclConfig, type AclEntry, type AclKind } from './schema';

/** The list of each kind is `native/<container>/access-list/<list>`. */
export const ACL_NODES = {
  standard: { container: 'ip', list: 'Cisco-IOS-XE-acl:standard' },
  extended: { container: 'ip', list: 'Cisco-IOS-XE-acl:extended' },
  ipv6: { container: 'ipv6', list: 'Cisco-IOS-XE-acl:named-acl' },
};

export const ENTRY_LIST = 'access-list-seq-rule';

/** Interfaces that getInterfacePath can address. An ACL on any other is a reference instead of a binding. */
const ADDRESSABLE_NAME_PATTERN = /^(\w+(Ethernet|GigE)[\d/.]+|(Port-channel|Vlan|Loopback|Tunnel)\d+)$/;

export function listAclNodes(native: unknown, kind: AclKind): ReplyObject[] {
  const { container, list } = ACL_NODES[kind];
  return readRows(getMember(native, container, 'access-list', list), list);
}

function parseBindings({ interfaceName, config }: InterfaceConfig): AclBinding[] {
  if (!ADDRESSABLE_NAME_PATTERN.test(interfaceName)) return [];
  const trafficFilters = readRows(getMember(config, 'ipv6', 'traffic-filter'), 'traffic-filter');
  return DIRECTIONS.flatMap((direction) => {
    const aclNames = {
      ipv4: getMember(config, 'ip', 'access-group', direction, 'acl', 'acl-name'),
      ipv6: trafficFilters.find((filter) => filter.direction === direction)?.['access-list'],
    };
    return (['ipv4', 'ipv6'] as const).flatMap((family) => {
      const aclName = readString(aclNames[family]);
      return aclName ? { interfaceName, direction, family, aclName } : [];
    });
  });
}

function isBindable({ interfaceName, config }: InterfaceConfig): boolean {
  const isChannelMember = 'Cisco-IOS-XE-ethernet:channel-group' in config;
  return (
    !isChannelMember &&
    ['physical', 'management', 'portChannel', 'svi'].includes(getInterfaceKind(interfaceName))
  );
}

export function parseIosxeAclConfig(native: unknown): AclConfig {
  const unmodelledRuleNodes: Record<string, object> = {};

  function parseEntry({ sequence, remark, remarks, ...ruleNode }: ReplyObject, kind: AclKind): AclEntry {
    const ruleLine = formatRuleNode(ruleNode, kind);
    const rule = ruleLine && parseRule(ruleLine, kind);
    if (ruleLine && !rule) unmodelledRuleNodes[ruleLine] = ruleNode;
    return {
      sequence: requireNumber(sequence, `${ENTRY_LIST}/sequence`),
      text: joinEntryText(readStrings(remarks ?? remark), rule ? formatRule(rule, kind) : ruleLine),
    };
  }

  const acls = ACL_KINDS.flatMap((kind) =>
    listAclNodes(native, kind).map((node): Acl => ({
      name: requireString(node.name, 'access-list/name'),
      kind,
      hasStatistics: false,
      unmodelledLines: [],
      entries: readRows(node[ENTRY_LIST], ENTRY_LIST).map((entryNode) => parseEntry(entryNode, kind)),
    })),
  );
  const interfaces = parseInterfaceConfigs(getMember(native, 'interface'));
  const bindableNames = interfaces.filter(isBindable).map(({ interfaceName }) => interfaceName);

  return {
    ...indexAcls(acls),
    bindings: indexBindings(interfaces.flatMap(parseBindings)),
    context: {
      maxSequences: { standard: 2_147_483_647, extended: 2_147_483_647, ipv6: 4_294_967_294 },
      hasStatisticsSetting: false,
      hasResequenceCommand: false,
      acceptsDuplicateRules: false,
      hasNumberedLists: true,
      bindableInterfaces: { in: bindableNames, out: bindableNames },
      references: findIosxeReferences(native),
      unmodelledRuleNodes,
    },
  };
}
