export const vlans = {} as const;
