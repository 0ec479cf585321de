import { and, eq, gt } from 'drizzle-orm';
import { ApiError } from '../ApiError';
import type { Database } from '../database/connection';
import { devices, profiles, type ProfileRow } from '../database/tables';
import { MAX_CLOCK_SKEW_MS, PAGE_SIZE } from '../limits';
import type { Profile, ProfilePage } from '../schemas';
import { findOrRegisterDevice, lockGroups, runGroupTransaction, setGroupClock } from './membership';
import { assertGroupWithinLimits, isWinningVersion } from './profileRules';

function serializeProfile({ groupId, changedAt, updatedAt, ...fields }: ProfileRow): Profile {
  return { ...fields, updatedAt: updatedAt.toISOString() };
}

export async function listProfiles(
  database: Database,
  installIdHash: string,
  since: Date,
): Promise<ProfilePage> {
  // A subquery, so that the membership and the records come from one snapshot.
  const groupId = database
    .select({ groupId: devices.groupId })
    .from(devices)
    .where(eq(devices.installIdHash, installIdHash));
  const rows = await database
    .select()
    .from(profiles)
    .where(and(eq(profiles.groupId, groupId), gt(profiles.changedAt, since)))
    .orderBy(profiles.changedAt)
    .limit(PAGE_SIZE + 1);

  const pageRows = rows.slice(0, PAGE_SIZE);
  return {
    profiles: pageRows.map(serializeProfile),
    nextSince: (pageRows.at(-1)?.changedAt ?? since).toISOString(),
    hasMore: rows.length > PAGE_SIZE,
  };
}

/** Stores `profile` if it wins against the stored version, and returns the winner. */
export async function putProfile(
  database: Database,
  installIdHash: string,
  profile: Profile,
): Promise<Profile> {
  const updatedAt = new Date(profile.updatedAt);
  if (updatedAt.getTime() > Date.now() + MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      'timestampInFuture',
      `updatedAt must be at most ${MAX_CLOCK_SKEW_MS} ms after the server time ${new Date().toISOString()}; received ${profile.updatedAt}`,
    );
  }

  return runGroupTransaction(database, async (transaction) => {
    const device = await findOrRegisterDevice(transaction, installIdHash);
    const { groupId } = device;
    const { nextChangeTime } = await lockGroups(transaction, [device]);

    const candidate = { ...profile, groupId, updatedAt, changedAt: nextChangeTime };
    const [stored] = await transaction
      .select()
      .from(profiles)
      .where(and(eq(profiles.groupId, groupId), eq(profiles.id, profile.id)));
    if (stored && !isWinningVersion(candidate, stored)) return serializeProfile(stored);

    await transaction
      .insert(profiles)
      .values(candidate)
      .onConflictDoUpdate({ target: [profiles.groupId, profiles.id], set: candidate });
    await setGroupClock(transaction, groupId, nextChangeTime);
    if (!stored || stored.deleted) await assertGroupWithinLimits(transaction, groupId);
    return serializeProfile(candidate);
  });
}
