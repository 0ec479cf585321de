import type { ChangeScope, LiveState } from '../config/impact';
import type { SwitchDriver } from '../drivers/SwitchDriver';
import type { MacEntry } from '../model/layer2';
import { readOptional } from './readOptional';

/** Past this many filtered reads, one read of the whole MAC table is cheaper. */
const MAX_MAC_FILTER_COUNT = 3;

export const UNREAD_LIVE_STATE: LiveState = {
  interfaces: null,
  switchports: null,
  ipInterfaces: null,
  portChannels: null,
  neighbours: null,
  spanningTree: null,
  vpcStatus: null,
  macEntries: null,
};

async function readScopeMacEntries(driver: SwitchDriver, scope: ChangeScope): Promise<MacEntry[]> {
  const { vlanIds = [], interfaceNames = [], trunkVlans = [] } = scope;
  const portNames = [
    ...new Set([...interfaceNames, ...trunkVlans.map(({ interfaceName }) => interfaceName)]),
  ];
  const filters = [
    ...[...new Set(vlanIds)].map((vlanId) => ({ vlanId })),
    ...portNames.map((interfaceName) => ({ interfaceName })),
  ];
  const canFiltersOverlap = vlanIds.length > 0 && portNames.length > 0;
  if (canFiltersOverlap || filters.length > MAX_MAC_FILTER_COUNT) return driver.getMacEntries();
  return (await Promise.all(filters.map((filter) => driver.getMacEntries(filter)))).flat();
}

export async function readLiveState(driver: SwitchDriver, scope: ChangeScope): Promise<LiveState> {
  const [
    interfaces,
    switchports,
    ipInterfaces,
    portChannels,
    cdp,
    lldp,
    spanningTree,
    vpcStatus,
    macEntries,
  ] = await Promise.all([
    readOptional(driver.getInterfaces()),
    readOptional(driver.getSwitchports()),
    readOptional(driver.getIpInterfaces()),
    readOptional(driver.getPortChannels()),
    readOptional(driver.getNeighbours('cdp')),
    readOptional(driver.getNeighbours('lldp')),
    readOptional(driver.getSpanningTree()),
    readOptional(driver.getVpcStatus()),
    readOptional(readScopeMacEntries(driver, scope)),
  ]);
  const neighbours = cdp || lldp ? [...(cdp ?? []), ...(lldp ?? [])] : null;
  return {
    interfaces,
    switchports,
    ipInterfaces,
    portChannels,
    neighbours,
    spanningTree,
    vpcStatus,
    macEntries,
  };
}
