import type { ConfigArea } from '../ConfigArea';

export const routingAreas: ConfigArea[] = [];
