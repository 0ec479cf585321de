export const boot = {} as const;
