import { and, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { QueryRunner } from '../database/connection';
import { devices, profiles } from '../database/tables';
import { deleteGroup, setGroupClock } from './membership';
import { assertGroupWithinLimits, isWinningVersion } from './profileRules';

interface GroupMerge {
  sourceGroupId: string;
  targetGroupId: string;
  /** Later than the clocks of both groups. */
  nextChangeTime: Date;
}

async function deleteProfiles(
  transaction: QueryRunner,
  groupId: string,
  profileIds: string[],
): Promise<void> {
  await transaction
    .delete(profiles)
    .where(and(eq(profiles.groupId, groupId), inArray(profiles.id, profileIds)));
}

/** Leaves one version of each profile ID that both groups hold. */
async function deleteLosingVersions(
  transaction: QueryRunner,
  { sourceGroupId, targetGroupId }: GroupMerge,
): Promise<void> {
  const source = alias(profiles, 'source');
  const target = alias(profiles, 'target');
  const conflicts = await transaction
    .select({
      id: source.id,
      sourceVersion: { updatedAt: source.updatedAt, deleted: source.deleted },
      targetVersion: { updatedAt: target.updatedAt, deleted: target.deleted },
    })
    .from(source)
    .innerJoin(target, eq(source.id, target.id))
    .where(and(eq(source.groupId, sourceGroupId), eq(target.groupId, targetGroupId)));

  const losingSourceIds: string[] = [];
  const losingTargetIds: string[] = [];
  for (const { id, sourceVersion, targetVersion } of conflicts) {
    if (isWinningVersion(sourceVersion, targetVersion)) losingTargetIds.push(id);
    else losingSourceIds.push(id);
  }
  await deleteProfiles(transaction, sourceGroupId, losingSourceIds);
  await deleteProfiles(transaction, targetGroupId, losingTargetIds);
}

/**
 * The target's own records get new change times too. A joining device's `since` comes from the source
 * group's clock and would otherwise skip them.
 */
async function moveProfiles(
  transaction: QueryRunner,
  { sourceGroupId, targetGroupId, nextChangeTime }: GroupMerge,
): Promise<void> {
  const numbered = transaction
    .select({
      groupId: profiles.groupId,
      id: profiles.id,
      rowNumber: sql`row_number() over (order by ${profiles.changedAt})`.as('row_number'),
    })
    .from(profiles)
    .where(inArray(profiles.groupId, [sourceGroupId, targetGroupId]))
    .as('numbered');
  const { rowCount } = await transaction
    .update(profiles)
    .set({
      groupId: targetGroupId,
      changedAt: sql`${nextChangeTime.toISOString()}::timestamptz + ${numbered.rowNumber} * interval '1 millisecond'`,
    })
    .from(numbered)
    .where(and(eq(profiles.groupId, numbered.groupId), eq(profiles.id, numbered.id)));
  await setGroupClock(transaction, targetGroupId, new Date(nextChangeTime.getTime() + (rowCount ?? 0)));
}

/** Moves every profile and device of the source group to the target. Both groups must be locked. */
export async function mergeGroups(transaction: QueryRunner, merge: GroupMerge): Promise<void> {
  await deleteLosingVersions(transaction, merge);
  await moveProfiles(transaction, merge);
  await assertGroupWithinLimits(transaction, merge.targetGroupId);
  await transaction
    .update(devices)
    .set({ groupId: merge.targetGroupId, linkedAt: new Date() })
    .where(eq(devices.groupId, merge.sourceGroupId));
  await deleteGroup(transaction, merge.sourceGroupId);
}
