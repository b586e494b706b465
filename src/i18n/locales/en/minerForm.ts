export const minerForm = {} as const;
