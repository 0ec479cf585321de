export const MAX_BODY_BYTES = 16 * 1024;
export const PAGE_SIZE = 500;
export const MAX_PROFILES_PER_GROUP = 5000;
/** Profiles plus tombstones. Pruning a tombstone would let an offline device restore its profile. */
export const MAX_RECORDS_PER_GROUP = 50_000;
export const MAX_CLOCK_SKEW_MS = 5 * 60_000;
export const LINK_CODE_LIFETIME_MS = 10 * 60_000;
export const LINK_ATTEMPT_WINDOW_MS = 10 * 60_000;
