import { getAddressFamily, getNetworkPrefix, parseIpAddress } from '../../../../src/lib/model/ipAddress';
import { INVALID_ADDRESS, INVALID_COMMAND, refuseIf } from '../engine/cliError';
import { matchChildren, type ConfigNode } from '../engine/configTree';
import { getInterfaceName, requireInterfaceNode } from '../engine/interfaceNodes';
import type { NxosModule, RuleContext } from '../engine/NxosModule';
import { requireIpPrefix } from './interfaceAddresses';

const ROUTE_PATTERN =
  /^(ip|ipv6) route ([\da-f.:]+\/\d+|[\d.]+ [\d.]+)(?: ([a-z][a-z-]+ ?[\d/]+))?(?: ([\da-f]*[.:][\da-f.:]+))?((?: (?:name|tag|track) \S+)*)(?: (\d+))?$/i;

/** `interfaceName` and `nextHop` are empty when absent. */
export function readStaticRoutes(vrfNode: ConfigNode | undefined) {
  return matchChildren(vrfNode, ROUTE_PATTERN).map(
    ({ values: [, prefix, interfaceName, nextHop, , distance] }) => ({
      prefix,
      interfaceName,
      nextHop,
      distance: Number(distance || 1),
    }),
  );
}

function normalizeInterfaceName(root: ConfigNode, name: string): string {
  return /^null ?0$/i.test(name) ? 'Null0' : getInterfaceName(requireInterfaceNode(root, name));
}

function normalizeRoute({
  state,
  values: [keyword, prefixText, interfaceText, nextHopText, options, distance],
}: RuleContext): string {
  refuseIf(!interfaceText && !nextHopText, INVALID_COMMAND);
  const prefix = getNetworkPrefix(requireIpPrefix(prefixText, keyword));
  const nextHop = nextHopText && parseIpAddress(nextHopText);
  refuseIf(
    nextHop === null || (nextHop && getAddressFamily(nextHop) !== getAddressFamily(prefix)),
    INVALID_ADDRESS,
  );
  const interfaceName = interfaceText && normalizeInterfaceName(state.config, interfaceText);
  return [keyword, 'route', prefix, interfaceName, nextHop, options.trim(), distance !== '1' && distance]
    .filter(Boolean)
    .join(' ');
}

export const staticRoutesModule: NxosModule = {
  section: 'routes',
  rules: [
    {
      mode: ['config', 'vrf'],
      pattern: ROUTE_PATTERN,
      key: '$1 route $2 $3 $4',
      ranges: [null, null, null, null, null, [1, 255]],
      normalize: normalizeRoute,
    },
  ],
  createInitialConfig: ({ routes }) =>
    routes
      .filter(({ protocol }) => protocol === 'static')
      .flatMap(({ vrfName, prefix, nextHops }) => [
        ...(vrfName === 'default' ? [] : [`vrf context ${vrfName}`]),
        ...nextHops.map(
          (nextHop) => `${getAddressFamily(prefix) === 'ipv4' ? 'ip' : 'ipv6'} route ${prefix} ${nextHop}`,
        ),
        'end',
      ]),
};
