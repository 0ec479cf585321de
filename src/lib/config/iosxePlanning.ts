import isEqual from 'fast-deep-equal';
import type { RestconfWrite } from '../drivers/operation';

/** The JSON encoding of a YANG leaf of type `empty` that is set. */
export const EMPTY_LEAF = [null];

/**
 * PUTs a node whose value changed, or DELETEs it when `after` is null. PUT replaces the whole subtree, so `path`
 * must name a leaf, or a container or list entry that the area models completely.
 */
export function planNode(path: string, before: unknown, after: unknown): RestconfWrite[] {
  if (isEqual(before, after)) return [];
  return [
    after === null ? { method: 'DELETE', path } : { method: 'PUT', path, body: createNodeBody(path, after) },
  ];
}

export function planEmptyLeaf(path: string, wasSet: boolean, isSet: boolean): RestconfWrite[] {
  return planNode(path, wasSet ? EMPTY_LEAF : null, isSet ? EMPTY_LEAF : null);
}

/** Wraps `value` in the module-qualified name of the node at `path`. A list entry becomes a one-element array. */
export function createNodeBody(path: string, value: unknown): object {
  const segments = path.split('/');
  const nodeNames = segments.map((segment) => segment.replace(/=.*/, ''));
  const moduleName = nodeNames.findLast((name) => name.includes(':'))?.replace(/:.*/, '');
  const nodeName = nodeNames.at(-1)?.replace(/.*:/, '');
  return { [`${moduleName}:${nodeName}`]: segments.at(-1)?.includes('=') ? [value] : value };
}
