import type { SwitchReads } from '../SwitchDriver';
import type { DriverContext } from './DriverContext';
import type { IosxeConfigReader } from './IosxeConfigReader';
import { parseInterfaceConfigs } from './parsers/parseInterfaceConfigs';
import { parseInterfaces } from './parsers/parseInterfaces';
import { parseIpInterfaces } from './parsers/parseIpInterfaces';
import { parsePoePorts } from './parsers/parsePoePorts';
import { parsePortChannels } from './parsers/parsePortChannels';
import { parseSwitchportConfigs, parseSwitchportStates } from './parsers/parseSwitchports';
import { parseTransceivers } from './parsers/parseTransceivers';
import * as paths from './readPaths';
import { isReleaseAtLeast } from './release';

export function createPortReads({ client, system }: DriverContext) {
  const readInterfaceConfigs = async () =>
    parseInterfaceConfigs(await client.readNode(paths.INTERFACE_CONFIG_PATH));

  return {
    getTransceivers: async () => parseTransceivers(await client.readNode(paths.TRANSCEIVERS_PATH)),
    getPortChannels: () => readPortChannels({ getRelease: system.getRelease, readNode: client.readNode }),
    getPoePorts: async () =>
      parsePoePorts(await client.readNode(paths.getPoePath(await system.getRelease()))),

    async getInterfaces() {
      const rows = await client.readNode(paths.getInterfacesPath(await system.getRelease()));
      return parseInterfaces(rows, (await system.getClock()).currentTime);
    },

    async getSwitchports() {
      const hasStateModule = isReleaseAtLeast(await system.getRelease(), 17, 14);
      // Some chassis have no data in that module even where the release includes it.
      const states = hasStateModule ? await client.readNode(paths.SWITCHPORTS_PATH) : null;
      return states === null
        ? parseSwitchportConfigs(await readInterfaceConfigs())
        : parseSwitchportStates(states);
    },

    async getIpInterfaces() {
      const [rows, interfaceConfigs] = await Promise.all([
        client.readNode(paths.IP_INTERFACES_PATH),
        readInterfaceConfigs(),
      ]);
      return parseIpInterfaces(rows, interfaceConfigs);
    },
  } satisfies Partial<SwitchReads>;
}

export async function readPortChannels({ getRelease, readNode }: IosxeConfigReader) {
  const hasLacpModule = isReleaseAtLeast(await getRelease(), 17, 7);
  const [lacpData, interfaceConfigs, linkStates] = await Promise.all([
    hasLacpModule ? readNode(paths.LACP_PATH) : null,
    readNode(paths.INTERFACE_CONFIG_PATH).then(parseInterfaceConfigs),
    readNode(paths.LINK_STATES_PATH),
  ]);
  return parsePortChannels(lacpData, interfaceConfigs, parseInterfaces(linkStates, null));
}
