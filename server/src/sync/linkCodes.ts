import { and, eq, gt, lte } from 'drizzle-orm';
import { ApiError } from '../ApiError';
import { computeSha256 } from '../computeSha256';
import type { Database, QueryRunner } from '../database/connection';
import { devices, linkCodes, type DeviceRow } from '../database/tables';
import { LINK_CODE_LIFETIME_MS } from '../limits';
import type { DeviceList, LinkCode, RedemptionRequest } from '../schemas';
import { listDevices, renameDevice } from './devices';
import { generateLinkCode, normalizeLinkCode } from './linkCodeFormat';
import { findOrRegisterDevice, lockGroups, runGroupTransaction } from './membership';
import { mergeGroups } from './mergeGroups';

function hashLinkCode(code: string): string {
  return computeSha256(normalizeLinkCode(code));
}

function createInvalidCodeError(): ApiError {
  return new ApiError('linkCodeInvalid', 'code is unknown, expired or already redeemed');
}

async function getIssuingDevice(transaction: QueryRunner, codeHash: string): Promise<DeviceRow> {
  const [row] = await transaction
    .select({ device: devices })
    .from(linkCodes)
    .innerJoin(devices, eq(devices.id, linkCodes.deviceId))
    .where(and(eq(linkCodes.codeHash, codeHash), gt(linkCodes.expiresAt, new Date())));
  if (!row) throw createInvalidCodeError();
  return row.device;
}

/** Replaces the device's previous code. */
export async function createLinkCode(
  database: Database,
  installIdHash: string,
  deviceName: string,
): Promise<LinkCode> {
  const code = generateLinkCode();
  const codeHash = hashLinkCode(code);
  const expiresAt = new Date(Date.now() + LINK_CODE_LIFETIME_MS);
  await runGroupTransaction(database, async (transaction) => {
    const device = await findOrRegisterDevice(transaction, installIdHash);
    await lockGroups(transaction, [device]);
    await renameDevice(transaction, device.id, deviceName);
    await transaction
      .insert(linkCodes)
      .values({ deviceId: device.id, codeHash, expiresAt })
      .onConflictDoUpdate({ target: linkCodes.deviceId, set: { codeHash, expiresAt } });
  });
  return { code, expiresAt: expiresAt.toISOString() };
}

/** A refusal rolls the transaction back, so the code remains valid. */
export function redeemLinkCode(
  database: Database,
  installIdHash: string,
  { code, deviceName }: RedemptionRequest,
): Promise<DeviceList> {
  const codeHash = hashLinkCode(code);
  return runGroupTransaction(database, async (transaction) => {
    const issuingDevice = await getIssuingDevice(transaction, codeHash);
    const joiningDevice = await findOrRegisterDevice(transaction, installIdHash);
    const { nextChangeTime } = await lockGroups(transaction, [issuingDevice, joiningDevice]);

    // Another device may have redeemed the code while this transaction waited for the locks.
    const { rowCount } = await transaction.delete(linkCodes).where(eq(linkCodes.codeHash, codeHash));
    if (rowCount === 0) throw createInvalidCodeError();
    if (issuingDevice.groupId === joiningDevice.groupId) {
      throw new ApiError('alreadyLinked', "code belongs to the caller's own group");
    }

    await mergeGroups(transaction, {
      sourceGroupId: joiningDevice.groupId,
      targetGroupId: issuingDevice.groupId,
      nextChangeTime,
    });
    await renameDevice(transaction, joiningDevice.id, deviceName);
    return listDevices(transaction, installIdHash);
  });
}

export async function deleteExpiredLinkCodes(database: Database): Promise<void> {
  await database.delete(linkCodes).where(lte(linkCodes.expiresAt, new Date()));
}
