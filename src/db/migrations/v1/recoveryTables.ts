export const RECOVERY_TABLES = ``;
