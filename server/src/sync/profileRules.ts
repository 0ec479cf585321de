import { count, eq, sql } from 'drizzle-orm';
import { ApiError } from '../ApiError';
import type { QueryRunner } from '../database/connection';
import { profiles, type ProfileRow } from '../database/tables';
import { MAX_PROFILES_PER_GROUP, MAX_RECORDS_PER_GROUP } from '../limits';

type ProfileVersion = Pick<ProfileRow, 'updatedAt' | 'deleted'>;

/** The later `updatedAt` wins. A tie goes to the tombstone, otherwise to the stored record. */
export function isWinningVersion(candidate: ProfileVersion, stored: ProfileVersion): boolean {
  const differenceMs = candidate.updatedAt.getTime() - stored.updatedAt.getTime();
  return differenceMs === 0 ? candidate.deleted && !stored.deleted : differenceMs > 0;
}

/** Call after writing, in the same transaction: the error rolls the write back. */
export async function assertGroupWithinLimits(transaction: QueryRunner, groupId: string): Promise<void> {
  const [{ profileCount, recordCount } = { profileCount: 0, recordCount: 0 }] = await transaction
    .select({
      profileCount: sql`count(*) filter (where not ${profiles.deleted})`.mapWith(Number),
      recordCount: count(),
    })
    .from(profiles)
    .where(eq(profiles.groupId, groupId));

  if (profileCount > MAX_PROFILES_PER_GROUP) {
    throw new ApiError(
      'profileLimitExceeded',
      `A group holds at most ${MAX_PROFILES_PER_GROUP} profiles; this request requires ${profileCount}`,
    );
  }
  if (recordCount > MAX_RECORDS_PER_GROUP) {
    throw new ApiError(
      'profileLimitExceeded',
      `A group holds at most ${MAX_RECORDS_PER_GROUP} records including tombstones; this request requires ${recordCount}`,
    );
  }
}
