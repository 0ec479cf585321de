export const routingAreas = {} as const;
