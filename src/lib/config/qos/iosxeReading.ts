import { formatConfigOutline } from '../../drivers/iosxe/parsers/formatConfigOutline';
import { requireString } from '../../drivers/iosxe/parsers/leafValues';
import { parseInterfaceConfigs } from '../../drivers/iosxe/parsers/parseInterfaceConfigs';
import {
  getMember,
  isReplyObject,
  readNumber,
  readRows,
  readString,
  readStrings,
  type ReplyObject,
} from '../../drivers/replyValues';
import { getInterfaceKind } from '../../model/interfaceName';
import { listAclNodes } from '../acl/iosxeReading';
import { ACL_KINDS } from '../acl/schema';
import { DIRECTIONS } from '../shared/direction';
import {
  type ClassMap,
  createClassMap,
  createPolicyMap,
  getSpellingKey,
  indexAttachments,
  type PolicyClass,
  type PolicyMap,
  type QosConfig,
} from './schema';
import { parseMarking } from './values';

export const CLASS_MAP_LIST = 'Cisco-IOS-XE-policy:class-map';
export const POLICY_MAP_LIST = 'Cisco-IOS-XE-policy:policy-map';
export const SERVICE_POLICY = 'Cisco-IOS-XE-policy:service-policy';

function getName(node: ReplyObject): string {
  return requireString(node.name, 'A map or class name');
}

/** False for control plane policing, and for maps of other types, such as those of 802.1X. */
function isQosMap(node: ReplyObject): boolean {
  return node.type === undefined && !/^system-cpp-|^non-client-nrt-class$/.test(getName(node));
}

function omitMembers(node: unknown, ...names: (string | false)[]): ReplyObject {
  return Object.fromEntries(
    Object.entries(isReplyObject(node) ? node : {}).filter(([name]) => !names.includes(name)),
  );
}

/** One line for each member. */
function formatMembers(members: ReplyObject, prefix = ''): string[] {
  return Object.entries(members).map(
    ([name, value]) => prefix + formatConfigOutline({ [name]: value }).replace(/\s+/g, ' '),
  );
}

function readDscpSpellings(classMapNode: ReplyObject): string[] {
  return readStrings(getMember(classMapNode, 'match', 'dscp'));
}

function parseClassMap(node: ReplyObject): ClassMap {
  const accessGroup = getMember(node, 'match', 'access-group');
  return createClassMap({
    matchType: node.prematch === 'match-any' ? 'any' : 'all',
    dscpValues: readDscpSpellings(node).flatMap((text) => parseMarking(text) ?? []),
    cosValues: readStrings(getMember(node, 'match', 'cos')).map(Number),
    aclNames: readStrings(getMember(accessGroup, 'name')),
    unmodelledLines: [
      ...formatMembers(omitMembers(node, 'name', 'prematch', 'match')),
      ...formatMembers(omitMembers(node.match, 'dscp', 'cos', 'access-group'), 'match '),
      ...formatMembers(omitMembers(accessGroup, 'name'), 'match access-group '),
    ],
  });
}

/** Returns null unless the policer has default bursts and actions. `police cir N` and `police N` are separate nodes. */
function parsePoliceRate(action: unknown): number | null {
  const policer =
    getMember(action, 'police-policy-map', 'police') ?? getMember(action, 'police-target-bitrate', 'police');
  const otherSettings = {
    ...omitMembers(policer, 'cir', 'bit-rate', 'actions'),
    ...omitMembers(getMember(policer, 'actions'), 'conform-transmit', 'exceed-drop'),
  };
  if (Object.keys(otherSettings).length > 0) return null;
  return readNumber(getMember(policer, 'cir') ?? getMember(policer, 'bit-rate'));
}

function parsePolicyClass(node: ReplyObject): PolicyClass {
  const actions = readRows(node['action-list'], 'action-list');
  const setAction = actions.find((action) => action['action-type'] === 'set');
  const policeAction = actions.find((action) => action['action-type'] === 'police');
  const dscp = parseMarking(readString(getMember(setAction, 'set', 'dscp', 'dscp-val')) ?? '');
  const cos = readNumber(getMember(setAction, 'set', 'cos', 'val'));
  const policeBitsPerSecond = parsePoliceRate(policeAction);
  const otherActions = actions.filter(
    (action) => action !== setAction && (action !== policeAction || policeBitsPerSecond === null),
  );
  return {
    className: getName(node),
    dscp,
    cos,
    policeBitsPerSecond,
    unmodelledLines: [
      ...formatMembers(omitMembers(node, 'name', 'action-list')),
      ...formatMembers(omitMembers(setAction?.set, dscp !== null && 'dscp', cos !== null && 'cos'), 'set '),
      ...otherActions.flatMap(({ 'action-type': actionType, ...parameters }) =>
        Object.keys(parameters).length > 0 ? formatMembers(parameters) : String(actionType),
      ),
    ],
  };
}

function parsePolicyMap(node: ReplyObject): PolicyMap {
  const classes = readRows(node.class, 'class').map(parsePolicyClass);
  return createPolicyMap(classes, formatMembers(omitMembers(node, 'name', 'class')));
}

/** Child policies, and the classes of policies that the area hides. */
function listReferencedNames(policyMapNode: ReplyObject): string[] {
  const classes = readRows(policyMapNode.class, 'class');
  const actions = classes.flatMap((node) => readRows(node['action-list'], 'action-list'));
  return [
    ...actions.flatMap((action) => readStrings(action['service-policy'])),
    ...(isQosMap(policyMapNode) ? [] : classes.map(getName)),
  ];
}

export function parseIosxeQosConfig(native: unknown): QosConfig {
  const classMapNodes = readRows(getMember(native, 'policy', CLASS_MAP_LIST), CLASS_MAP_LIST);
  const policyMapNodes = readRows(getMember(native, 'policy', POLICY_MAP_LIST), POLICY_MAP_LIST);
  const interfaces = parseInterfaceConfigs(getMember(native, 'interface'));
  const attachments = interfaces.flatMap(({ interfaceName, config }) =>
    DIRECTIONS.flatMap((direction) => {
      const policyName = readString(getMember(config, SERVICE_POLICY, `${direction}put`));
      return policyName ? { interfaceName, direction, policyName } : [];
    }),
  );
  // A Catalyst takes a policy on the members of an EtherChannel, not on its port-channel.
  const attachableNames = interfaces
    .map(({ interfaceName }) => interfaceName)
    .filter((name) => ['physical', 'svi'].includes(getInterfaceKind(name)));
  const aclNames = ACL_KINDS.flatMap((kind) => listAclNodes(native, kind).map(getName));

  return {
    classMaps: Object.fromEntries(
      classMapNodes.filter(isQosMap).map((node) => [getName(node), parseClassMap(node)]),
    ),
    policyMaps: Object.fromEntries(
      policyMapNodes.filter(isQosMap).map((node) => [getName(node), parsePolicyMap(node)]),
    ),
    attachments: indexAttachments(attachments),
    context: {
      // A numbered ACL is matched through another leaf, which the area does not model.
      aclNames: aclNames.filter((name) => !/^\d+$/.test(name)),
      attachableInterfaces: { in: attachableNames, out: attachableNames },
      reservedNames: [...classMapNodes, ...policyMapNodes].filter((node) => !isQosMap(node)).map(getName),
      referencedNames: policyMapNodes.flatMap(listReferencedNames),
      maxDscpCount: 8,
      maxCosCount: 4,
      spellings: Object.fromEntries(
        classMapNodes
          .filter(isQosMap)
          .map((node) => [getSpellingKey('dscp', getName(node)), readDscpSpellings(node)]),
      ),
    },
  };
}
