import isEqual from 'fast-deep-equal';
import { NATIVE_PATH } from '../../../drivers/iosxe/paths';
import type { RestconfWrite } from '../../../drivers/operation';
import { type Leaves, nestLeaves, pickChangedLeaves } from './leaves';

/** The JSON encoding of a YANG leaf of type `empty` that is set. */
export const EMPTY_LEAF = [null];

/** The JSON encoding of a YANG union of a number and a string, such as an ACL's name. */
export function encodeUnion(text: string): string | number {
  return /^\d+$/.test(text) ? Number(text) : text;
}

/** Wraps `value` in the module-qualified name of the node at `path`. A list entry becomes a one-element array. */
export function createNodeBody(path: string, value: unknown): object {
  const segments = path.split('/');
  const nodeNames = segments.map((segment) => segment.replace(/=.*/, ''));
  const moduleName = nodeNames.findLast((name) => name.includes(':'))?.replace(/:.*/, '');
  const nodeName = nodeNames.at(-1)?.replace(/.*:/, '');
  return { [`${moduleName}:${nodeName}`]: segments.at(-1)?.includes('=') ? [value] : value };
}

/** Creates the node, or replaces its whole subtree. */
export function planPut(path: string, value: unknown): RestconfWrite {
  return { method: 'PUT', path, body: createNodeBody(path, value) };
}

/** Merges `value` into a node that exists. */
export function planPatch(path: string, value: unknown): RestconfWrite {
  return { method: 'PATCH', path, body: createNodeBody(path, value) };
}

/**
 * PUTs a node whose value changed, or DELETEs it when `after` is null. PUT replaces the whole subtree, so `path`
 * must name a leaf, or a container or list entry that the area models completely.
 */
export function planNode(path: string, before: unknown, after: unknown): RestconfWrite[] {
  if (isEqual(before, after)) return [];
  return [after === null ? { method: 'DELETE', path } : planPut(path, after)];
}

export function planEmptyLeaf(path: string, wasSet: boolean, isSet: boolean): RestconfWrite[] {
  return planNode(path, wasSet ? EMPTY_LEAF : null, isSet ? EMPTY_LEAF : null);
}

/** PATCHes an existing node. The keys of a list entry must come first in `leaves`. */
export function planMerge(path: string, leaves: Leaves): RestconfWrite {
  return planPatch(path, nestLeaves(leaves));
}

/** Edits a list entry with one DELETE per removed leaf and one PATCH for the others. */
export function planEntryEdit(
  entryPath: string,
  keys: Leaves,
  before: Leaves,
  after: Leaves,
): RestconfWrite[] {
  const changedLeaves = pickChangedLeaves(before, after);
  const changedPaths = Object.keys(changedLeaves);
  const writes = changedPaths
    .filter((leafPath) => changedLeaves[leafPath] === null)
    .map((leafPath): RestconfWrite => ({ method: 'DELETE', path: `${entryPath}/${leafPath}` }));
  if (writes.length < changedPaths.length) writes.push(planMerge(entryPath, { ...keys, ...changedLeaves }));
  return writes;
}

/**
 * Merges `value` into the node at `path`, which has no list keys. The request targets `native` itself,
 * because a PATCH of a container that is not configured yet fails.
 */
export function planNativeMerge(path: string, value: unknown): RestconfWrite {
  return planMerge(NATIVE_PATH, { [path.slice(NATIVE_PATH.length + 1)]: value });
}

/** Sets a leaf whose parents may be absent, or deletes it when `value` is null. */
export function planNativeLeaf(path: string, value: unknown): RestconfWrite {
  return value === null ? { method: 'DELETE', path } : planNativeMerge(path, value);
}
