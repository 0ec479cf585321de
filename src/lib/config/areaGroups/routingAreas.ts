import { bfdArea } from '../bfd/area';
import type { ConfigArea } from '../ConfigArea';
import { fhrpArea } from '../fhrp/area';
import { ipSlaArea } from '../ipsla/area';
import { prefixListArea } from '../prefixlist/area';
import { routeMapArea } from '../routemap/area';
import { staticRouteArea } from '../staticroute/area';

export const routingAreas: ConfigArea[] = [
  staticRouteArea,
  prefixListArea,
  routeMapArea,
  fhrpArea,
  bfdArea,
  ipSlaArea,
];
