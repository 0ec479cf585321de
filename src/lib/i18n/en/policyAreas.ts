export const policyAreas = {} as const;
