export const portAreas = {} as const;
