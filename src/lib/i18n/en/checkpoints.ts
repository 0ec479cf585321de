export const checkpoints = {} as const;
