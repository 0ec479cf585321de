import type { ConfigArea } from '../ConfigArea';
import { vlanArea } from '../vlan/area';

export const layer2Areas: ConfigArea[] = [vlanArea];
