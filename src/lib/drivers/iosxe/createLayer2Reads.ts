import type { MacEntry, Neighbour } from '../../model/layer2';
import { hasErrorKind, SwitchError } from '../../model/switchError';
import type { SwitchReads } from '../SwitchDriver';
import type { DriverContext } from './DriverContext';
import { parseMacTable } from './parsers/parseMacTable';
import { parseCdpNeighbours, parseLldpDetails, parseLldpEntries } from './parsers/parseNeighbours';
import { parseSpanningTree } from './parsers/parseSpanningTree';
import { parseVlans } from './parsers/parseVlans';
import * as paths from './readPaths';
import { isSameRelease } from './release';

/** An LLDP read is reported to have reloaded a Catalyst 9300 on this release. */
const LLDP_RELOAD_RELEASE = { major: 26, minor: 1, patch: 1 };

export function createLayer2Reads({ client, system }: DriverContext) {
  const getVlans = async () => parseVlans(await client.readNode(paths.VLANS_PATH));
  const readMacTable = async (vlanId?: number) =>
    parseMacTable(await client.readNode(paths.getMacTablePath(vlanId)));

  async function readAllMacEntries(): Promise<MacEntry[]> {
    try {
      return await readMacTable();
    } catch (error) {
      if (!hasErrorKind(error, 'responseTooLarge')) throw error;
    }
    const tables: MacEntry[][] = [];
    for (const vlan of await getVlans()) tables.push(await readMacTable(vlan.id));
    return tables.flat();
  }

  async function readLldpNeighbours(isRiskConfirmed: boolean): Promise<Neighbour[]> {
    if (!isRiskConfirmed && isSameRelease(await system.getRelease(), LLDP_RELOAD_RELEASE)) {
      throw new SwitchError('confirmationRequired', 'isRiskConfirmed must be set to read LLDP on 26.1.1');
    }
    // The two lists are read separately, because the reload followed a read of their parent container.
    const neighbours = parseLldpDetails(await client.readNode(paths.LLDP_DETAILS_PATH));
    return neighbours.length > 0
      ? neighbours
      : parseLldpEntries(await client.readNode(paths.LLDP_ENTRIES_PATH));
  }

  return {
    getVlans,
    getSpanningTree: async () => parseSpanningTree(await client.readNode(paths.SPANNING_TREE_PATH)),

    async getMacEntries({ macAddress, vlanId, interfaceName } = {}) {
      // The VLAN is the first list key, so it is the only filter that the switch can apply by itself.
      const entries = await (vlanId === undefined ? readAllMacEntries() : readMacTable(vlanId));
      if (!macAddress && !interfaceName) return entries;
      return entries.filter(
        (entry) =>
          (!macAddress || entry.macAddress === macAddress) &&
          (!interfaceName || entry.interfaceName === interfaceName),
      );
    },

    async getNeighbours(protocol, { isRiskConfirmed = false } = {}) {
      if (protocol === 'lldp') return readLldpNeighbours(isRiskConfirmed);
      return parseCdpNeighbours(await client.readNode(paths.CDP_PATH));
    },
  } satisfies Partial<SwitchReads>;
}
