import { eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { ApiError } from '../ApiError';
import { runTransaction, type Database, type QueryRunner } from '../database/connection';
import { devices, syncGroups, type DeviceRow } from '../database/tables';

const MAX_TRANSACTION_ATTEMPTS = 5;

/** A concurrent transaction registered, linked or unlinked a device after this one read it. */
class StaleMembershipError extends Error {}

/** Repeats `runQueries` when `findOrRegisterDevice` or `lockGroups` detects a concurrent membership change. */
export async function runGroupTransaction<Result>(
  database: Database,
  runQueries: (transaction: QueryRunner) => Promise<Result>,
): Promise<Result> {
  for (let attemptIndex = 0; attemptIndex < MAX_TRANSACTION_ATTEMPTS; attemptIndex++) {
    try {
      return await runTransaction(database, runQueries);
    } catch (error) {
      if (!(error instanceof StaleMembershipError)) throw error;
    }
  }
  throw new ApiError('unavailable', `Group membership changed during ${MAX_TRANSACTION_ATTEMPTS} attempts`);
}

export async function findDevice(
  queryRunner: QueryRunner,
  installIdHash: string,
): Promise<DeviceRow | undefined> {
  const [device] = await queryRunner.select().from(devices).where(eq(devices.installIdHash, installIdHash));
  return device;
}

/** An unknown install starts an empty group. */
export async function findOrRegisterDevice(
  transaction: QueryRunner,
  installIdHash: string,
): Promise<DeviceRow> {
  const knownDevice = await findDevice(transaction, installIdHash);
  if (knownDevice) return knownDevice;

  const groupId = randomUUID();
  await transaction.insert(syncGroups).values({ id: groupId, clock: new Date(0) });
  const [device] = await transaction
    .insert(devices)
    .values({ groupId, installIdHash, linkedAt: new Date() })
    .onConflictDoNothing()
    .returning();
  if (!device) throw new StaleMembershipError();
  return device;
}

/**
 * Locks the groups of `members` until the transaction ends, and returns the next change time: the current
 * time, or 1 ms after the greatest of their clocks. Every write to a group takes this lock first, so its
 * changes commit in the order of their change times.
 */
export async function lockGroups(
  transaction: QueryRunner,
  members: DeviceRow[],
): Promise<{ nextChangeTime: Date }> {
  const groupIds = members.map((member) => member.groupId);
  const groups = await transaction
    .select()
    .from(syncGroups)
    .where(inArray(syncGroups.id, groupIds))
    // A fixed order prevents a deadlock between two devices that redeem each other's codes.
    .orderBy(syncGroups.id)
    .for('update');

  for (const member of members) {
    const currentDevice = await findDevice(transaction, member.installIdHash);
    if (currentDevice?.id !== member.id || currentDevice.groupId !== member.groupId)
      throw new StaleMembershipError();
  }
  return {
    nextChangeTime: new Date(Math.max(Date.now(), ...groups.map(({ clock }) => clock.getTime() + 1))),
  };
}

export async function setGroupClock(transaction: QueryRunner, groupId: string, clock: Date): Promise<void> {
  await transaction.update(syncGroups).set({ clock }).where(eq(syncGroups.id, groupId));
}

/** Cascades to the group's profiles, devices and link codes. */
export async function deleteGroup(transaction: QueryRunner, groupId: string): Promise<void> {
  await transaction.delete(syncGroups).where(eq(syncGroups.id, groupId));
}
