export const fabricAreas = {} as const;
