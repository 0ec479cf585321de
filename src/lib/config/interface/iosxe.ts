import { DATA_PATH, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import { getMember, readNumber, readRows, readString } from '../../drivers/replyValues';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges } from '../objectChanges';
import { createInterfaceConfig } from './editableFields';
import { planIosxeInterfaces } from './iosxePlanning';
import { parseIosxeInterfaces } from './iosxeReading';
import { type ConfiguredInterface, type InterfaceConfig, STANDARD_MTU } from './schema';

export const POE_MODULES_PATH = `${DATA_PATH}/Cisco-IOS-XE-poe-oper:poe-oper-data/poe-module`;
const SYSTEM_MTU_PATH = `${NATIVE_PATH}/system/Cisco-IOS-XE-switch:mtu`;
const LEGACY_VRFS_PATH = `${NATIVE_PATH}/ip/vrf`;

/** The switch lists only the ports that deliver power, so the others follow from their module. Uplinks are not in bay 0. */
export function listPoePortNames(interfaces: ConfiguredInterface[], poeModules: unknown): string[] {
  const moduleNumbers = readRows(poeModules, 'poe-module').map((row) => readNumber(row.module));
  return interfaces
    .filter(
      ({ name, settings }) =>
        settings.poeMode !== 'auto' || moduleNumbers.includes(Number(/(\d+)\/0\/\d+$/.exec(name)?.[1])),
    )
    .map(({ name }) => name);
}

export const iosxeInterfacePlanner: IosxePlanner<InterfaceConfig> = {
  async readConfig(reader) {
    const [release, interfaceNode, poeModules, systemMtu, legacyVrfs] = await Promise.all([
      reader.getRelease(),
      reader.readNode(INTERFACE_CONFIG_PATH),
      reader.readNode(POE_MODULES_PATH),
      reader.readNode(SYSTEM_MTU_PATH),
      reader.readNode(LEGACY_VRFS_PATH),
    ]);
    const interfaces = parseIosxeInterfaces(interfaceNode, release);
    return createInterfaceConfig(interfaces, {
      poePortNames: listPoePortNames(interfaces, poeModules),
      speedsMbps: [10, 100, 1000, 2500, 5000, 10_000, 25_000, 40_000, 100_000],
      isSpeedChannelWide: false,
      voiceVlanEnablesEdge: true,
      minMtu: STANDARD_MTU,
      defaultMtu: readNumber(getMember(systemMtu, 'size')) ?? STANDARD_MTU,
      enabledFeatures: [],
      legacyVrfNames: readRows(legacyVrfs, 'ip/vrf').flatMap(({ name }) => readString(name) ?? []),
    });
  },

  planChange({ interfaces, context }, desiredConfig, release) {
    return planIosxeInterfaces(listObjectChanges(interfaces, desiredConfig.interfaces), context, release);
  },
};
