import { and, eq } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ApiError } from '../ApiError';
import type { Database, QueryRunner } from '../database/connection';
import { devices } from '../database/tables';
import type { DeviceList } from '../schemas';
import { deleteGroup, findDevice, lockGroups, runGroupTransaction } from './membership';

export async function listDevices(queryRunner: QueryRunner, installIdHash: string): Promise<DeviceList> {
  const caller = alias(devices, 'caller');
  const rows = await queryRunner
    .select({ id: devices.id, name: devices.name, linkedAt: devices.linkedAt, callerId: caller.id })
    .from(devices)
    .innerJoin(caller, eq(caller.groupId, devices.groupId))
    .where(eq(caller.installIdHash, installIdHash))
    .orderBy(devices.linkedAt, devices.id);
  return {
    devices: rows.map(({ id, name, linkedAt, callerId }) => ({
      id,
      name,
      linkedAt: linkedAt.toISOString(),
      isCurrent: id === callerId,
    })),
  };
}

export async function renameDevice(transaction: QueryRunner, deviceId: string, name: string): Promise<void> {
  await transaction.update(devices).set({ name }).where(eq(devices.id, deviceId));
}

/** Unlinking the last device deletes the group, since no install could read or erase it afterwards. */
export async function unlinkDevice(
  database: Database,
  installIdHash: string,
  deviceId: string,
): Promise<void> {
  const notFoundError = new ApiError('notFound', `The group has no device with id ${deviceId}`);
  await runGroupTransaction(database, async (transaction) => {
    const caller = await findDevice(transaction, installIdHash);
    if (!caller) throw notFoundError;
    await lockGroups(transaction, [caller]);

    const isInGroup = eq(devices.groupId, caller.groupId);
    const { rowCount } = await transaction.delete(devices).where(and(isInGroup, eq(devices.id, deviceId)));
    if (rowCount === 0) throw notFoundError;
    if ((await transaction.$count(devices, isInGroup)) === 0) await deleteGroup(transaction, caller.groupId);
  });
}

export async function eraseGroup(database: Database, installIdHash: string): Promise<void> {
  await runGroupTransaction(database, async (transaction) => {
    const caller = await findDevice(transaction, installIdHash);
    if (!caller) return;
    await lockGroups(transaction, [caller]);
    await deleteGroup(transaction, caller.groupId);
  });
}
