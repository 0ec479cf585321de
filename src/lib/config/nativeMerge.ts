import { NATIVE_PATH } from '../drivers/iosxe/paths';
import type { RestconfWrite } from '../drivers/operation';
import { planMerge } from './iosxeLeaves';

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
