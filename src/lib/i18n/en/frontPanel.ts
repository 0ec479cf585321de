export const frontPanel = {} as const;
