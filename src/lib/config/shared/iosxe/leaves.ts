import isEqual from 'fast-deep-equal';
import { formatConfigOutline } from '../../../drivers/iosxe/parsers/formatConfigOutline';
import { removeModulePrefix } from '../../../drivers/iosxe/paths';
import { getMember, isReplyObject, type ReplyObject, requireObject } from '../../../drivers/replyValues';

/** Values by their path below one node, such as `timers/advertise`. An absent node is null. */
export type Leaves = Record<string, unknown>;

export function getLeaf(node: unknown, leafPath: string): unknown {
  return getMember(node, ...leafPath.split('/'));
}

/** Builds the containers that the paths name. */
export function nestLeaves(leaves: Leaves): ReplyObject {
  const root: ReplyObject = {};
  for (const [leafPath, value] of Object.entries(leaves)) {
    if (value === null) continue;
    const names = leafPath.split('/');
    const leafName = names.pop() ?? leafPath;
    let parent = root;
    for (const name of names) {
      const child = parent[name];
      parent = parent[name] = isReplyObject(child) ? child : {};
    }
    parent[leafName] = value;
  }
  return root;
}

export function pickChangedLeaves(before: Leaves, after: Leaves): Leaves {
  return Object.fromEntries(
    Object.entries(after).filter(([leafPath, value]) => !isEqual(value, before[leafPath] ?? null)),
  );
}

function omitLeaves(node: ReplyObject, leafPaths: string[]): ReplyObject {
  const members = Object.entries(node).flatMap(([name, value]): [string, unknown][] => {
    if (leafPaths.includes(name)) return [];
    const childPaths = leafPaths.flatMap((path) =>
      path.startsWith(`${name}/`) ? path.slice(name.length + 1) : [],
    );
    if (childPaths.length === 0 || !isReplyObject(value)) return [[name, value]];
    const remainder = omitLeaves(value, childPaths);
    return Object.keys(remainder).length > 0 ? [[name, remainder]] : [];
  });
  return Object.fromEntries(members);
}

/** Everything in `node` outside `modelledPaths`, as text with secrets masked. */
export function formatUnmodelledLeaves(node: ReplyObject, modelledPaths: string[]): string[] {
  return formatConfigOutline(omitLeaves(node, modelledPaths)).split('\n').filter(Boolean);
}

/** The members of an optional container, by their names without a module prefix. */
export function readUnprefixedMembers(container: unknown, containerName: string): ReplyObject {
  const members = Object.entries(requireObject(container ?? {}, containerName));
  return Object.fromEntries(members.map(([name, value]) => [removeModulePrefix(name), value]));
}
