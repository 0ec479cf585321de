import type { ChangeDefinition } from '../ChangeDefinition';

export const portActions: ChangeDefinition[] = [];
