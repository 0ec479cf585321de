import { encodeKeys, getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import type { RestconfWrite } from '../../drivers/operation';
import type { IosxePlanner } from '../ConfigArea';
import type { ObjectChange } from '../objectChanges';
import { EMPTY_LEAF, planNode, planPatch } from '../shared/iosxe/planning';
import { CLASS_MAP_LIST, parseIosxeQosConfig, POLICY_MAP_LIST, SERVICE_POLICY } from './iosxeReading';
import { listClassChanges, planQosChange } from './planQosChange';
import {
  type Attachment,
  type ClassMap,
  getSpellingKey,
  type PolicyClass,
  type PolicyMap,
  type QosConfig,
} from './schema';
import { findDscpKeyword, parseMarking } from './values';

const POLICY_PATH = `${NATIVE_PATH}/policy`;

const POLICER_ACTIONS = {
  'conform-transmit': { 'conform-action': { transmit: EMPTY_LEAF } },
  'exceed-drop': { 'exceed-action': { drop: EMPTY_LEAF } },
};

/** The switch replaces a number with its keyword. */
function encodeDscp(dscp: number): string | number {
  return findDscpKeyword(dscp) ?? dscp;
}

function subtractConditions(classMap: ClassMap, otherClassMap: ClassMap): ClassMap {
  return {
    ...classMap,
    dscpValues: classMap.dscpValues.filter((dscp) => !otherClassMap.dscpValues.includes(dscp)),
    cosValues: classMap.cosValues.filter((cos) => !otherClassMap.cosValues.includes(cos)),
    aclNames: classMap.aclNames.filter((name) => !otherClassMap.aclNames.includes(name)),
  };
}

function createClassMapNode(name: string, { matchType, dscpValues, cosValues, aclNames }: ClassMap) {
  const match = {
    ...(aclNames.length > 0 && { 'access-group': { name: aclNames } }),
    ...(cosValues.length > 0 && { cos: cosValues }),
    ...(dscpValues.length > 0 && { dscp: dscpValues.map(encodeDscp) }),
  };
  return { name, prematch: `match-${matchType}`, ...(Object.keys(match).length > 0 && { match }) };
}

function planClassMap(
  { key: name, before, after }: ObjectChange<ClassMap>,
  { spellings }: QosConfig['context'],
): RestconfWrite[] {
  const path = `${POLICY_PATH}/${CLASS_MAP_LIST}=${encodeKeys(name)}`;
  if (!after) return [{ method: 'DELETE', path }];
  if (!before) return planNode(path, null, createClassMapNode(name, after));

  const removed = subtractConditions(before, after);
  const dscpSpellings = spellings[getSpellingKey('dscp', name)] ?? [];
  const writes = [
    ...removed.dscpValues.map(
      (dscp) => `dscp=${dscpSpellings.find((text) => parseMarking(text) === dscp) ?? dscp}`,
    ),
    ...removed.cosValues.map((cos) => `cos=${cos}`),
    ...removed.aclNames.map((aclName) => `access-group/name=${encodeKeys(aclName)}`),
  ].map((leafPath): RestconfWrite => ({ method: 'DELETE', path: `${path}/match/${leafPath}` }));
  const addedNode = createClassMapNode(name, subtractConditions(after, before));
  if (addedNode.match || before.matchType !== after.matchType) writes.push(planPatch(path, addedNode));
  return writes;
}

function createMarkingNodes({ dscp, cos }: PolicyClass) {
  return {
    ...(cos !== null && { cos: { val: cos } }),
    ...(dscp !== null && { dscp: { 'dscp-val': encodeDscp(dscp) } }),
  };
}

function createSetAction(policyClass: PolicyClass): object | null {
  const set = createMarkingNodes(policyClass);
  return Object.keys(set).length > 0 ? { 'action-type': 'set', set } : null;
}

function createPoliceAction({ policeBitsPerSecond }: PolicyClass): object | null {
  if (policeBitsPerSecond === null) return null;
  const police = { cir: String(policeBitsPerSecond), actions: POLICER_ACTIONS };
  return { 'action-type': 'police', 'police-policy-map': { police } };
}

function createClassNode(policyClass: PolicyClass): object {
  const actions = [createSetAction(policyClass), createPoliceAction(policyClass)].filter(Boolean);
  return { name: policyClass.className, ...(actions.length > 0 && { 'action-list': actions }) };
}

/** Every `set` command of a class shares one action, which is replaced whole only when all of it is modelled. */
function planMarkings(actionPath: string, before: PolicyClass, after: PolicyClass): RestconfWrite[] {
  if (!before.unmodelledLines.some((line) => line.startsWith('set ')))
    return planNode(actionPath, createSetAction(before), createSetAction(after));
  const currentNodes = createMarkingNodes(before);
  const desiredNodes = createMarkingNodes(after);
  return (['dscp', 'cos'] as const).flatMap((setting) =>
    planNode(`${actionPath}/set/${setting}`, currentNodes[setting] ?? null, desiredNodes[setting] ?? null),
  );
}

function planClass(
  policyPath: string,
  { key: className, before, after }: ObjectChange<PolicyClass>,
): RestconfWrite[] {
  const path = `${policyPath}/class=${encodeKeys(className)}`;
  if (!after) return [{ method: 'DELETE', path }];
  if (!before) return planNode(path, null, createClassNode(after));
  return [
    ...planMarkings(`${path}/action-list=set`, before, after),
    ...planNode(`${path}/action-list=police`, createPoliceAction(before), createPoliceAction(after)),
  ];
}

function planPolicyMap({ key: name, before, after }: ObjectChange<PolicyMap>): RestconfWrite[] {
  const path = `${POLICY_PATH}/${POLICY_MAP_LIST}=${encodeKeys(name)}`;
  if (!after) return [{ method: 'DELETE', path }];
  if (before)
    return listClassChanges(before.classes, after.classes).flatMap((change) => planClass(path, change));
  return planNode(path, null, {
    name,
    ...(after.classes.length > 0 && { class: after.classes.map(createClassNode) }),
  });
}

function planAttachment(
  { interfaceName, direction, policyName }: Attachment,
  isAttached: boolean,
): RestconfWrite[] {
  const path = `${getInterfacePath(interfaceName)}/${SERVICE_POLICY}/${direction}put`;
  return isAttached ? planNode(path, null, policyName) : [{ method: 'DELETE', path }];
}

export const iosxeQosPlanner: IosxePlanner<QosConfig> = {
  async readConfig(reader) {
    const [policy, interfaces, ipv4Lists, ipv6Lists] = await Promise.all(
      ['policy', 'interface', 'ip/access-list', 'ipv6/access-list'].map((path) =>
        reader.readNode(`${NATIVE_PATH}/${path}`),
      ),
    );
    return parseIosxeQosConfig({
      policy,
      interface: interfaces,
      ip: { 'access-list': ipv4Lists },
      ipv6: { 'access-list': ipv6Lists },
    });
  },

  planChange: (currentConfig, desiredConfig) =>
    planQosChange(currentConfig, desiredConfig, { planClassMap, planPolicyMap, planAttachment }),
};
