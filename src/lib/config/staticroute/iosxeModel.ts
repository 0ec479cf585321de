import { encodeKeys, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { type AddressFamily, DEFAULT_VRF_NAME } from '../../model/layer3';

/** The two families have the same structure under different names. */
export const ROUTE_MODELS = {
  ipv4: {
    container: 'ip/route',
    routeList: 'ip-route-interface-forwarding-list',
    forwardingList: 'fwd-list',
    addressKey: 'ip-address',
    distanceLeaf: 'metric',
  },
  ipv6: {
    container: 'ipv6/route',
    routeList: 'ipv6-route-list',
    forwardingList: 'ipv6-fwd-list',
    addressKey: 'ipv6-address',
    distanceLeaf: 'distance',
  },
};

export function getRouteListPath(family: AddressFamily, vrfName: string): string {
  const { container, routeList } = ROUTE_MODELS[family];
  const vrfSegment = vrfName === DEFAULT_VRF_NAME ? '' : `/vrf=${encodeKeys(vrfName)}`;
  return `${NATIVE_PATH}/${container}${vrfSegment}/${routeList}`;
}
