import type { AddressFamily, ArpEntry } from '../../model/layer3';
import type { SwitchReads } from '../SwitchDriver';
import type { DriverContext } from './DriverContext';
import { parseArpEntries, parseIpv6Neighbours } from './parsers/parseArpEntries';
import { parseIpInterfaces } from './parsers/parseIpInterfaces';
import { parseFibEntries, parseRoutes } from './parsers/parseRoutes';
import { parseVrfDefinitions, parseVrfs } from './parsers/parseVrfs';
import * as paths from './readPaths';
import { isReleaseAtLeast } from './release';

export function createLayer3Reads({ client, system }: DriverContext) {
  async function readArpEntries(family: AddressFamily): Promise<ArpEntry[]> {
    if (family === 'ipv6') return parseIpv6Neighbours(await client.readNode(paths.IPV6_NEIGHBOURS_PATH));
    const vrfs = await client.readNode(paths.getArpPath(await system.getRelease()));
    return parseArpEntries(vrfs, (await system.getClock()).currentTime);
  }

  return {
    async getArpEntries(family, { ipAddress } = {}) {
      const entries = await readArpEntries(family);
      return ipAddress ? entries.filter((entry) => entry.ipAddress === ipAddress) : entries;
    },

    async getVrfs() {
      const [entries, vrfConfig, interfaces] = await Promise.all([
        client.readNode(paths.VRFS_PATH),
        client.readNode(paths.VRF_CONFIG_PATH),
        client.readNode(paths.IP_INTERFACES_PATH),
      ]);
      return parseVrfs(entries, parseVrfDefinitions(vrfConfig), parseIpInterfaces(interfaces, []));
    },

    async getRoutes(vrfName, family) {
      const routesPath = paths.getRoutesPath(vrfName, family);
      if (isReleaseAtLeast(await system.getRelease(), 17, 14))
        return parseRoutes(await client.readNode(routesPath));

      const [routes, fibEntries] = await Promise.all([
        client.readNode(routesPath),
        client.readNode(paths.getFibPath(vrfName, family)),
      ]);
      const multipathEntries = parseFibEntries(fibEntries).filter(({ nextHops }) => nextHops.length > 1);
      const nextHopsByPrefix = new Map(multipathEntries.map(({ prefix, nextHops }) => [prefix, nextHops]));
      return parseRoutes(routes).map((route) => {
        const nextHops = nextHopsByPrefix.get(route.prefix);
        return nextHops ? { ...route, nextHops } : route;
      });
    },
  } satisfies Partial<SwitchReads>;
}
