export const miner = {} as const;
