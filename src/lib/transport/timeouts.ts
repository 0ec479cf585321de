export const READ_TIMEOUT_MS = 15_000;
export const WRITE_TIMEOUT_MS = 120_000;
export const ROLLBACK_TIMEOUT_MS = 300_000;
