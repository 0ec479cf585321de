import type { ConfigArea } from '../ConfigArea';

export const policyAreas: ConfigArea[] = [];
