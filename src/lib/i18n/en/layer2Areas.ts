export const layer2Areas = {} as const;
