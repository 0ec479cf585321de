import { getAddressFamily } from '../../../../src/lib/model/ipAddress';
import { abbreviateInterfaceName } from '../../../../src/lib/model/interfaceName';
import { isResponsiveHost } from '../../isResponsiveHost';
import { listChildren, matchChildren } from '../engine/configTree';
import { getInterfaceName, requireInterfaceNode } from '../engine/interfaceNodes';
import type { CommandContext, CommandRule, NxosModule } from '../engine/NxosModule';
import { createTable, joinLines } from '../formatting';
import { readInterfaceStates } from '../interfaceStates';
import { readStaticRoutes } from './staticRoutes';

const DEFAULT_TIMERS_LINE = 'bfd interval 50 min_rx 50 multiplier 3';
const NEXT_HOP_PATTERN = /^(ip|ipv6) route static bfd (\S+) (\S+)$/;

const timersRule: Omit<CommandRule, 'mode'> = {
  feature: 'bfd',
  pattern: /^bfd interval (\d+) min_rx (\d+) multiplier (\d+)$/,
  key: 'bfd interval',
  ranges: [
    [50, 999],
    [50, 999],
    [1, 50],
  ],
};

/** Each session is two rows with one discriminator: its addresses, then its state. */
function listSessionRows({ state, values: [ipv6Keyword] }: CommandContext): object[] {
  const interfaces = readInterfaceStates(state);
  return [state.config, ...listChildren(state.config, 'vrf context ')]
    .flatMap((vrfNode) =>
      matchChildren(vrfNode, NEXT_HOP_PATTERN)
        .map(({ values: [, interfaceName, nextHop] }) => ({ interfaceName, nextHop }))
        .filter(({ interfaceName, nextHop }) =>
          readStaticRoutes(vrfNode).some(
            (route) => route.interfaceName === interfaceName && route.nextHop === nextHop,
          ),
        ),
    )
    .filter(({ nextHop }) => (getAddressFamily(nextHop) === 'ipv6') === Boolean(ipv6Keyword))
    .flatMap(({ interfaceName, nextHop }, index) => {
      const isUp = isResponsiveHost(
        state.definition,
        interfaces.filter(({ name }) => name === interfaceName),
        nextHop,
      );
      const discriminator = 0x41000001 + index;
      return [
        { local_disc: discriminator, [ipv6Keyword ? 'dest_ipv6_addr' : 'dest_ip_addr']: nextHop },
        {
          local_disc: discriminator,
          local_state: isUp ? 'Up' : 'Down',
          intf: abbreviateInterfaceName(interfaceName),
        },
      ];
    });
}

export const bfdModule: NxosModule = {
  features: [{ name: 'bfd' }],
  rules: [
    { ...timersRule, mode: 'config', defaultLine: DEFAULT_TIMERS_LINE },
    { ...timersRule, mode: 'interface', layer: 'routed' },
    { mode: 'interface', layer: 'routed', pattern: /^ip redirects$/, isOnByDefault: true },
    { mode: 'interface', layer: 'routed', feature: 'bfd', pattern: /^bfd echo$/, isOnByDefault: true },
    { mode: 'interface', layer: 'routed', feature: 'bfd', pattern: /^hsrp bfd$/, order: 81 },
    {
      mode: ['config', 'vrf'],
      section: 'routes',
      feature: 'bfd',
      pattern: NEXT_HOP_PATTERN,
      normalize: ({ state, values: [keyword, interfaceText, nextHop] }) =>
        `${keyword} route static bfd ${getInterfaceName(requireInterfaceNode(state.config, interfaceText))} ${nextHop}`,
    },
  ],
  showCommands: [
    {
      pattern: /^show bfd (ipv6 )?neighbors vrf all$/,
      feature: 'bfd',
      getJson: (context) => createTable('bfdNeighbor', listSessionRows(context)),
    },
    {
      pattern: /^show running-config bfd all$/,
      feature: 'bfd',
      requiresAdmin: true,
      getText: ({ state }) =>
        joinLines(['feature bfd', state.config.children.get('bfd interval')?.text ?? DEFAULT_TIMERS_LINE]),
    },
  ],
};
