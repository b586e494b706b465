export const CONTROL_TABLES = ``;
