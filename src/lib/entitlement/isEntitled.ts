import type { Entitlement } from './EntitlementStore';

const OFFLINE_GRACE_MS = 3 * 24 * 60 * 60 * 1000;

/** A cached active entitlement holds until 3 days after it expires, because a renewal cannot be verified offline. */
export function isEntitled(entitlement: Entitlement | null, currentTime: number): boolean {
  if (!entitlement?.active || entitlement.expiresAt === null) return false;
  return currentTime <= Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS;
}
