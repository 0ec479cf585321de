import { isReplyObject, readString, type ReplyObject, requireObject } from '../../drivers/replyValues';
import { joinKeywords } from '../shared/commandText';
import { EMPTY_LEAF, encodeUnion } from '../shared/iosxe/planning';
import { ANY_ADDRESS, removeHostKeyword, splitWildcardMatch } from './addressMatch';
import type { AclRule } from './entryText';
import { PORT_OPERATORS } from './portMatch';
import type { AclKind } from './schema';

/** The leaves of a rule's source or destination. A second name is the deprecated one, which is only read. */
interface AddressLeaves {
  any: string;
  host: [string, ...string[]];
  network: [string, ...string[]];
  wildcard?: string;
}

const SOURCE_LEAVES: Record<AclKind, AddressLeaves> = {
  standard: {
    any: 'any',
    host: ['host-address', 'host'],
    network: ['ipv4-address-prefix', 'ipv4-prefix'],
    wildcard: 'mask',
  },
  extended: { any: 'any', host: ['host-address', 'host'], network: ['ipv4-address'], wildcard: 'mask' },
  ipv6: { any: 'any', host: ['source-host'], network: ['source-prefix'] },
};

const DESTINATION_LEAVES: Record<'extended' | 'ipv6', AddressLeaves> = {
  extended: {
    any: 'dst-any',
    host: ['dst-host-address', 'dst-host'],
    network: ['dest-ipv4-address'],
    wildcard: 'dest-mask',
  },
  ipv6: { any: 'destination-any', host: ['destination-host'], network: ['destination-prefix'] },
};

/** Removes the leaves from `leaves`, and returns the first one's value. */
function takeLeaf(leaves: ReplyObject, ...names: string[]): string | null {
  let value: string | null = null;
  for (const name of names) {
    if (leaves[name] === undefined) continue;
    value ??= readString(leaves[name]) ?? '';
    leaves[name] = undefined;
  }
  return value;
}

function takeAddress(leaves: ReplyObject, names: AddressLeaves): string | null {
  if (takeLeaf(leaves, names.any) !== null) return ANY_ADDRESS;
  const host = takeLeaf(leaves, ...names.host);
  const address = takeLeaf(leaves, ...names.network) ?? host;
  if (!address || address.includes('/')) return address;
  const wildcard = names.wildcard && takeLeaf(leaves, names.wildcard);
  return wildcard ? `${address} ${wildcard}` : `host ${address}`;
}

function takeObjectGroup(leaves: ReplyObject, ...names: string[]): string | null {
  const groupName = takeLeaf(leaves, ...names);
  return groupName && `object-group ${groupName}`;
}

function takePorts(leaves: ReplyObject, side: 'src' | 'dst'): string | null {
  const firstPort = takeLeaf(leaves, `${side}-range1`);
  if (firstPort) return `range ${firstPort} ${takeLeaf(leaves, `${side}-range2`)}`;
  const operator = PORT_OPERATORS.find((name) => `${side}-${name}` in leaves);
  return operator ? `${operator} ${takeLeaf(leaves, `${side}-${operator}`)}` : null;
}

function listRemainingWords(leaves: ReplyObject): (string | null)[] {
  return Object.keys(leaves).flatMap((name) => {
    const value = leaves[name];
    if (value === undefined) return [];
    if (name === 'named-msg-type') return [readString(value)];
    return [name, ...(isReplyObject(value) ? listRemainingWords(value) : [readString(value)])];
  });
}

/**
 * Renders the rule of one `access-list-seq-rule` in command-line style, or returns null for a remark. Every leaf
 * contributes, so parseRule accepts the line only when the form can represent all of them.
 */
export function formatRuleNode(node: ReplyObject, kind: AclKind): string | null {
  const standardAction = ['permit', 'deny'].find((action) => action in node);
  const ruleNode = standardAction
    ? requireObject(node[standardAction], standardAction)['std-ace']
    : node['ace-rule'];
  if (ruleNode === undefined) return null;
  const leaves = { ...requireObject(ruleNode, 'An ACL rule') };
  const sourceGroupLeaf = kind === 'ipv6' ? 'source-object-group' : 'object-group';
  const source = takeAddress(leaves, SOURCE_LEAVES[kind]) ?? takeObjectGroup(leaves, sourceGroupLeaf);
  const words =
    kind === 'standard'
      ? [standardAction, source]
      : [
          takeLeaf(leaves, 'action'),
          takeLeaf(leaves, 'protocol'),
          takeLeaf(leaves, 'object-group-str'),
          source,
          takePorts(leaves, 'src'),
          takeAddress(leaves, DESTINATION_LEAVES[kind]) ??
            takeObjectGroup(leaves, 'dst-object-group', 'destination-object-group'),
          takePorts(leaves, 'dst'),
          takeLeaf(leaves, 'established') !== null && 'established',
        ];
  return joinKeywords(...words, ...listRemainingWords(leaves));
}

function createAddressLeaves(addressMatch: string, names: AddressLeaves): object {
  if (addressMatch === ANY_ADDRESS) return { [names.any]: EMPTY_LEAF };
  if (addressMatch.startsWith('host ')) return { [names.host[0]]: removeHostKeyword(addressMatch) };
  if (!names.wildcard) return { [names.network[0]]: addressMatch };
  const [address, wildcard] = splitWildcardMatch(addressMatch);
  return { [names.network[0]]: address, [names.wildcard]: wildcard };
}

function createPortLeaves(portMatch: string | null, side: 'src' | 'dst'): object {
  if (!portMatch) return {};
  const [operator, firstPort, lastPort] = portMatch.split(' ');
  return operator === 'range'
    ? { [`${side}-range1`]: Number(firstPort), [`${side}-range2`]: Number(lastPort) }
    : { [`${side}-${operator}`]: Number(firstPort) };
}

/** The members of an `access-list-seq-rule` that hold its rule. */
export function createRuleNode(rule: AclRule, kind: AclKind): object {
  const source = createAddressLeaves(rule.source, SOURCE_LEAVES[kind]);
  const log = rule.isLogged && { log: EMPTY_LEAF };
  if (kind === 'standard') return { [rule.action]: { 'std-ace': { ...source, ...log } } };
  return {
    'ace-rule': {
      action: rule.action,
      protocol: encodeUnion(rule.protocol),
      ...source,
      ...createPortLeaves(rule.sourcePorts, 'src'),
      ...createAddressLeaves(rule.destination, DESTINATION_LEAVES[kind]),
      ...createPortLeaves(rule.destinationPorts, 'dst'),
      ...(rule.isEstablished && { established: EMPTY_LEAF }),
      ...log,
    },
  };
}
