import type { ConfigArea } from '../ConfigArea';

export const portAreas: ConfigArea[] = [];
