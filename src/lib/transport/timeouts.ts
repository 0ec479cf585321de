export const READ_TIMEOUT_MS = 15_000;
export const WRITE_TIMEOUT_MS = 120_000;
export const ROLLBACK_TIMEOUT_MS = 300_000;
/** A suspended app can resume hours later. A write that has waited longer than this is abandoned unsent. */
export const MAX_WRITE_DELAY_MS = 300_000;
