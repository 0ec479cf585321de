export const managementAreas = {} as const;
