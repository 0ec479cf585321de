import { encodeKeys, getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import { requireObject } from '../../drivers/replyValues';
import type { IosxePlanner } from '../ConfigArea';
import { EMPTY_LEAF, encodeUnion, planPatch, planPut } from '../shared/iosxe/planning';
import { getRuleLine, listRemarks, parseRule } from './entryText';
import { ACL_NODES, ENTRY_LIST, parseIosxeAclConfig } from './iosxeReading';
import { createRuleNode } from './iosxeRules';
import { type AclStep, planAclSteps } from './planSteps';
import type { AclBinding, AclConfig, AclEntry, AclKind } from './schema';

type PlanningContext = AclConfig['context'] & { release: IosxeRelease };

function createRemarkLeaves(remarks: string[], kind: AclKind, release: IosxeRelease): object {
  if (remarks.length === 0) return {};
  // 17.18 deprecates `remark` in extended ACLs.
  const hasRemarkList = remarks.length > 1 || (kind === 'extended' && isReleaseAtLeast(release, 17, 18));
  return hasRemarkList ? { remarks } : { remark: remarks[0] };
}

function createEntryNode({ sequence, text }: AclEntry, kind: AclKind, context: PlanningContext): object {
  const node = {
    sequence: String(sequence),
    ...createRemarkLeaves(listRemarks(text), kind, context.release),
  };
  const ruleLine = getRuleLine(text);
  if (!ruleLine) return node;
  const rule = parseRule(ruleLine, kind);
  const ruleNode = rule ? createRuleNode(rule, kind) : context.unmodelledRuleNodes?.[ruleLine];
  if (!ruleNode) throw new Error(`An unmodelled rule must exist on the switch; received "${ruleLine}"`);
  return { ...node, ...ruleNode };
}

function planBinding(
  { interfaceName, family, direction, aclName }: AclBinding,
  isBound: boolean,
): RestconfWrite {
  const [nodePath, node] =
    family === 'ipv4'
      ? [`ip/access-group/${direction}/acl`, { 'acl-name': encodeUnion(aclName), [direction]: EMPTY_LEAF }]
      : [`ipv6/traffic-filter=${direction}`, { direction, 'access-list': aclName }];
  const path = `${getInterfacePath(interfaceName)}/${nodePath}`;
  return isBound ? planPut(path, node) : { method: 'DELETE', path };
}

/** Entries are only created and deleted whole. The switch refuses to move one or to edit its leaves. */
function planWrites(step: AclStep, context: PlanningContext): RestconfWrite[] {
  if ('binding' in step) return [planBinding(step.binding, step.type === 'bind')];
  const { name, kind } = step.acl;
  const { container, list } = ACL_NODES[kind];
  const path = `${NATIVE_PATH}/${container}/access-list/${list}=${encodeKeys(name)}`;
  switch (step.type) {
    case 'create':
    case 'addEntries': {
      const entryNodes = step.entries.map((entry) => createEntryNode(entry, kind, context));
      const node = { name: encodeUnion(name), ...(entryNodes.length > 0 && { [ENTRY_LIST]: entryNodes }) };
      return [step.type === 'create' ? planPut(path, node) : planPatch(path, node)];
    }
    case 'removeEntries':
      return step.entries.map(({ sequence }) => ({
        method: 'DELETE',
        path: `${path}/${ENTRY_LIST}=${sequence}`,
      }));
    case 'delete':
      return [{ method: 'DELETE', path }];
    default:
      throw new Error(`step.type ${step.type} does not exist on IOS-XE`);
  }
}

export const iosxeAclPlanner: IosxePlanner<AclConfig> = {
  async readConfig(reader) {
    // Almost any feature can refer to an ACL, so no smaller set of subtrees shows whether one is in use.
    return parseIosxeAclConfig(requireObject(await reader.readNode(NATIVE_PATH), 'native'));
  },

  planChange(currentConfig, desiredConfig, release) {
    const context = { ...currentConfig.context, release };
    return planAclSteps(currentConfig, desiredConfig).flatMap((step) => planWrites(step, context));
  },
};
