export const MAX_REPLY_BYTES = 1024 * 1024;
export const MAX_IMPORT_BYTES = 1024 * 1024;
export const MAX_MINER_COUNT = 500;
export const MAX_MINER_NAME_LENGTH = 40;
export const MAX_ESTIMATED_POWER_W = 20_000;
export const MAX_ALERT_COUNT = 10_000;
/** A /22 holds 1,022 hosts. */
export const MIN_SCAN_PREFIX_LENGTH = 22;
