export const portDetail = {} as const;
