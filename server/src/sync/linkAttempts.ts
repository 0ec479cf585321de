import { lte, sql } from 'drizzle-orm';
import { computeSha256 } from '../computeSha256';
import type { Database } from '../database/connection';
import { linkAttempts } from '../database/tables';
import { LINK_ATTEMPT_WINDOW_MS } from '../limits';

/** Increments the counter of `clientAddress` atomically, starting a new window if the last one expired. */
export async function recordLinkAttempt(
  database: Database,
  clientAddress: string,
): Promise<{ attemptCount: number; expiresAt: Date }> {
  const firstAttempt = {
    addressHash: computeSha256(clientAddress),
    attemptCount: 1,
    expiresAt: new Date(Date.now() + LINK_ATTEMPT_WINDOW_MS),
  };
  const isExpired = lte(linkAttempts.expiresAt, new Date());
  const [counter = firstAttempt] = await database
    .insert(linkAttempts)
    .values(firstAttempt)
    .onConflictDoUpdate({
      target: linkAttempts.addressHash,
      set: {
        attemptCount: sql`case when ${isExpired} then 1 else ${linkAttempts.attemptCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${linkAttempts.expiresAt} end`,
      },
    })
    .returning();
  return counter;
}

export async function deleteExpiredLinkAttempts(database: Database): Promise<void> {
  await database.delete(linkAttempts).where(lte(linkAttempts.expiresAt, new Date()));
}
