import type { ConfigNode } from '../../drivers/nxos/configTree';
import type { CliCommand } from '../../drivers/operation';
import { getAddressFamily, parseIpAddress, parseIpPrefix } from '../../model/ipAddress';
import type { NxosPlanner } from '../ConfigArea';
import { listObjectChanges } from '../objectChanges';
import { joinKeywords } from '../shared/commandText';
import { listVrfBlocks, planInVrf } from '../shared/nxos/vrfBlocks';
import {
  DEFAULT_DISTANCE,
  FAMILY_KEYWORDS,
  indexRoutes,
  losesNameOrTag,
  type StaticRoute,
  type StaticRouteConfig,
} from './schema';

const ROUTE_PATTERN =
  /^(?:ip|ipv6) route (\S+\/\d+)(?: ([a-z][a-z-]+\d[\d/.]*)(?= |$))?(?: ([\da-f]*[.:]\S+))?(.*)$/i;

function parseRoute(vrfName: string, line: string): StaticRoute | null {
  const [, prefixText = '', interfaceName, nextHop, optionText = ''] = ROUTE_PATTERN.exec(line) ?? [];
  const prefix = parseIpPrefix(prefixText);
  if (!prefix) return null;

  // Each option is a keyword with a value, except the distance, which is a bare number.
  const options: string[] = optionText.match(/[a-z]\S* \S+|\S+/g) ?? [];
  const findOption = (keyword: string) =>
    options.find((option) => option.startsWith(`${keyword} `))?.split(' ')[1];
  return {
    vrfName,
    prefix,
    interfaceName: interfaceName ?? null,
    // A next hop may also be written with a prefix length, and must then be removed in that form.
    nextHop: nextHop ? (parseIpAddress(nextHop) ?? nextHop) : null,
    distance: Number(options.find((option) => /^\d+$/.test(option)) ?? DEFAULT_DISTANCE),
    name: findOption('name') ?? null,
    tag: Number(findOption('tag')) || null,
    unmodelledLines: options.filter((option) => !/^(name |tag |\d+$)/.test(option)),
  };
}

export function parseNxosStaticRoutes(runningConfig: ConfigNode[]): StaticRoute[] {
  return listVrfBlocks(runningConfig).flatMap(({ vrfName, nodes }) =>
    nodes.flatMap(({ line }) => parseRoute(vrfName, line) ?? []),
  );
}

export function formatRouteCommand(route: StaticRoute): CliCommand {
  return joinKeywords(
    `${FAMILY_KEYWORDS[getAddressFamily(route.prefix)]} route ${route.prefix}`,
    route.interfaceName,
    route.nextHop,
    ...route.unmodelledLines,
    route.name && `name ${route.name}`,
    route.tag && `tag ${route.tag}`,
    route.distance !== DEFAULT_DISTANCE && route.distance,
  );
}

/** Entering a route again updates it in place, but no command removes its name or tag alone. */
function planRoute(before: StaticRoute | undefined, after: StaticRoute): CliCommand[] {
  const command = formatRouteCommand(after);
  if (!before) return [command];
  if (losesNameOrTag(before, after)) return [`no ${formatRouteCommand(before)}`, command];
  const resetsDistance = before.distance !== DEFAULT_DISTANCE && after.distance === DEFAULT_DISTANCE;
  return [resetsDistance ? `${command} ${DEFAULT_DISTANCE}` : command];
}

export const nxosStaticRoutePlanner: NxosPlanner<StaticRouteConfig> = {
  async readConfig(reader) {
    const routes = parseNxosStaticRoutes(await reader.readRunningConfig());
    return { routes: indexRoutes(routes), context: { forwardingPaths: {} } };
  },

  /** Additions come first, so that a prefix keeps a next hop while one is replaced. */
  planChange(currentConfig, desiredConfig) {
    const changes = listObjectChanges(currentConfig.routes, desiredConfig.routes);
    const steps = [
      ...changes.flatMap(({ before, after }) =>
        after ? { vrfName: after.vrfName, commands: planRoute(before, after) } : [],
      ),
      ...changes.flatMap(({ before, after }) =>
        before && !after ? { vrfName: before.vrfName, commands: [`no ${formatRouteCommand(before)}`] } : [],
      ),
    ];
    return [...new Set(steps.map(({ vrfName }) => vrfName))].flatMap((vrfName) =>
      planInVrf(
        vrfName,
        steps.flatMap((step) => (step.vrfName === vrfName ? step.commands : [])),
      ),
    );
  },
};
