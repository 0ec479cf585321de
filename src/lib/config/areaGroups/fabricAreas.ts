import type { ConfigArea } from '../ConfigArea';
import { fexArea } from '../fex/area';
import { multicastArea } from '../multicast/area';
import { vpcArea } from '../vpc/area';
import { vxlanArea } from '../vxlan/area';

export const fabricAreas: ConfigArea[] = [vpcArea, vxlanArea, fexArea, multicastArea];
