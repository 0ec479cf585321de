import type { ConfigArea } from '../ConfigArea';

export const fabricAreas: ConfigArea[] = [];
