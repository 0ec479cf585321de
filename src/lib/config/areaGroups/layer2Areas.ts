import type { ConfigArea } from '../ConfigArea';
import { dhcpSnoopingArea } from '../dhcpsnoop/area';
import { privateVlanArea } from '../pvlan/area';
import { spanArea } from '../span/area';
import { stpArea } from '../stp/area';
import { vlanArea } from '../vlan/area';

export const layer2Areas: ConfigArea[] = [vlanArea, stpArea, spanArea, privateVlanArea, dhcpSnoopingArea];
