export const HS_PER_MHS = 1e6;
export const HS_PER_GHS = 1e9;
export const HS_PER_THS = 1e12;
