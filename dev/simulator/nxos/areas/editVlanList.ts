import { formatVlanList, subtractVlanIds } from '../../../../src/lib/model/vlanList';
import type { ConfigNode } from '../engine/configTree';
import type { ApplyContext } from '../engine/NxosModule';
import { requireVlanList } from './vlans';

interface EditOptions {
  isRemoval: boolean;
  /** Defaults to the key followed by the list. */
  formatLine?(vlanList: string): string;
}

/** Reads the last VLAN list in the line stored under `key`. */
export function readListedVlanIds(parent: ConfigNode | undefined, key: string): number[] {
  const words = parent?.children.get(key)?.text.split(' ') ?? [];
  return requireVlanList(words.findLast((word) => /^\d/.test(word)) ?? '');
}

/** For a command whose VLANs accumulate on one line. Removing an empty list removes the line. */
export function editVlanList(
  { parent, storeLine }: ApplyContext,
  key: string,
  typedList: string,
  { isRemoval, formatLine = (vlanList) => `${key} ${vlanList}` }: EditOptions,
): void {
  const storedIds = readListedVlanIds(parent, key);
  const typedIds = requireVlanList(typedList);
  const vlanIds = isRemoval ? subtractVlanIds(storedIds, typedIds) : [...storedIds, ...typedIds];
  if (typedList === '' || vlanIds.length === 0) parent.children.delete(key);
  else storeLine(formatLine(formatVlanList(vlanIds)));
}
