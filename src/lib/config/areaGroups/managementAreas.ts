import type { ConfigArea } from '../ConfigArea';

export const managementAreas: ConfigArea[] = [];
