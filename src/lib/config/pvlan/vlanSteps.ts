import isEqual from 'fast-deep-equal';
import { listObjectChanges } from '../objectChanges';
import type { PrivateVlan, PrivateVlanConfig } from './schema';

export type VlanStep =
  | { kind: 'type'; vlanId: string; before?: PrivateVlan['type']; after?: PrivateVlan['type'] }
  | { kind: 'association'; vlanId: string; before: number[]; after: number[] };

/** A VLAN's type cannot change while it is associated, so the order is: dissociate, change types, associate. */
export function listVlanSteps(
  currentVlans: PrivateVlanConfig['vlans'],
  desiredVlans: PrivateVlanConfig['vlans'],
): VlanStep[] {
  const associations = Object.keys({ ...currentVlans, ...desiredVlans }).map((vlanId) => {
    const currentIds = currentVlans[vlanId]?.secondaryVlanIds ?? [];
    const desiredIds = desiredVlans[vlanId]?.secondaryVlanIds ?? [];
    const keptIds = currentIds.filter(
      (id) => desiredIds.includes(id) && currentVlans[id]?.type === desiredVlans[id]?.type,
    );
    return { vlanId, currentIds, keptIds, desiredIds };
  });
  return [
    ...associations.map(({ vlanId, currentIds, keptIds }): VlanStep => ({
      kind: 'association',
      vlanId,
      before: currentIds,
      after: keptIds,
    })),
    ...listObjectChanges(currentVlans, desiredVlans).map(({ key, before, after }): VlanStep => ({
      kind: 'type',
      vlanId: key,
      before: before?.type,
      after: after?.type,
    })),
    ...associations.map(({ vlanId, keptIds, desiredIds }): VlanStep => ({
      kind: 'association',
      vlanId,
      before: keptIds,
      after: desiredIds,
    })),
  ].filter(({ before, after }) => !isEqual(before, after));
}
