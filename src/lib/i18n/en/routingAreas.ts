import { bfd } from './routing/bfd';
import { fhrp } from './routing/fhrp';
import { ipSla } from './routing/ipSla';
import { policy, prefixList, routeMap } from './routing/policies';
import { staticRoute } from './routing/staticRoute';

export const routingAreas = {
  interface: 'Interface',
  chooseInterface: 'Choose an interface that has an IP address.',
  vrf: 'VRF',
  vrfName: 'VRF {{vrfName}}',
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
