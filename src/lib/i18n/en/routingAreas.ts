import { bfd } from './areas/bfd';
import { fhrp } from './areas/fhrp';
import { ipSla } from './areas/ipSla';
import { policy, prefixList, routeMap } from './areas/routingPolicies';
import { staticRoute } from './areas/staticRoute';

export const routingAreas = {
  chooseInterface: 'Choose an interface that has an IP address.',
  nextHop: 'Next hop',
  optional: 'Optional',
  families: { ipv4: 'IPv4', ipv6: 'IPv6' },
  staticRoute,
  policy,
  prefixList,
  routeMap,
  fhrp,
  bfd,
  ipSla,
} as const;
