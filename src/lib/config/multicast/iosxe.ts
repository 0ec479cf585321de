import { encodeKeys, getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import type { RestconfWrite } from '../../drivers/operation';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { EMPTY_LEAF, encodeUnion, planEmptyLeaf, planNativeMerge, planNode } from '../shared/iosxe/planning';
import { MODE_KEYWORDS } from './formatConfig';
import { MULTICAST_PREFIX, parseMulticastNodes } from './iosxeReading';
import {
  listPimVrfNames,
  type MulticastConfig,
  type PimInterface,
  type RendezvousPoint,
  type SsmRange,
} from './schema';

const IP_PATH = `${NATIVE_PATH}/ip`;
const PIM_PATH = `${IP_PATH}/pim`;
const ROUTING_PATH = `${IP_PATH}/${MULTICAST_PREFIX}mcr-conf`;
const VRF_ROUTING_PATH = `${IP_PATH}/${MULTICAST_PREFIX}multicast-routing`;
const IGMP_PATH = `${IP_PATH}/Cisco-IOS-XE-igmp:igmp`;
const ACCESS_LISTS_PATH = `${IP_PATH}/access-list/Cisco-IOS-XE-acl:standard`;

function mergePimNode(vrfName: string, nodeName: string, value: object): RestconfWrite {
  const pim =
    vrfName === DEFAULT_VRF_NAME
      ? { [MULTICAST_PREFIX + nodeName]: value }
      : { [`${MULTICAST_PREFIX}vrf`]: [{ id: vrfName, [nodeName]: value }] };
  return planNativeMerge(PIM_PATH, pim);
}

function deletePimNode(vrfName: string, nodePath: string): RestconfWrite {
  const vrfSegment = vrfName === DEFAULT_VRF_NAME ? '' : `vrf=${encodeKeys(vrfName)}/`;
  return { method: 'DELETE', path: `${PIM_PATH}/${MULTICAST_PREFIX}${vrfSegment}${nodePath}` };
}

function planRendezvousPoint({ before, after }: ObjectChange<RendezvousPoint>): RestconfWrite[] {
  if (before)
    return [
      deletePimNode(
        before.vrfName,
        before.groups ? `rp-address-list=${encodeKeys(before.groups)}` : 'rp-address-conf',
      ),
    ];
  if (!after) return [];
  const { vrfName, address, groups } = after;
  return [
    groups
      ? mergePimNode(vrfName, 'rp-address-list', [
          { 'access-list': encodeUnion(groups), 'rp-address': address },
        ])
      : mergePimNode(vrfName, 'rp-address-conf', { address }),
  ];
}

/** `range` and `default` are not a YANG choice, so writing one would keep the other. */
function planSsmRange({ key: vrfName, before, after }: ObjectChange<SsmRange>): RestconfWrite[] {
  const writes = before && before.mode !== after?.mode ? [deletePimNode(vrfName, 'ssm')] : [];
  if (!after) return writes;
  return [
    ...writes,
    mergePimNode(
      vrfName,
      'ssm',
      after.groups ? { range: encodeUnion(after.groups) } : { default: EMPTY_LEAF },
    ),
  ];
}

function encodeMode(pimInterface: PimInterface | undefined): object | null {
  if (!pimInterface) return null;
  const { mode } = pimInterface;
  return { [MODE_KEYWORDS[mode]]: mode === 'sparse' || mode === 'dense' ? {} : EMPTY_LEAF };
}

function planInterface({ key: interfaceName, before, after }: ObjectChange<PimInterface>): RestconfWrite[] {
  const pathPrefix = `${getInterfacePath(interfaceName)}/ip/pim/${MULTICAST_PREFIX}`;
  return [
    ...planNode(`${pathPrefix}dr-priority`, before?.drPriority ?? null, after?.drPriority ?? null),
    ...planNode(`${pathPrefix}pim-mode-choice-cfg`, encodeMode(before), encodeMode(after)),
  ];
}

/** Turns routing on for each VRF that gains its first PIM setting. */
function planVrfRouting(currentConfig: MulticastConfig, desiredConfig: MulticastConfig): RestconfWrite[] {
  const knownNames = [
    DEFAULT_VRF_NAME,
    ...listPimVrfNames(currentConfig),
    ...(currentConfig.context.routedVrfNames ?? []),
  ];
  return listPimVrfNames(desiredConfig)
    .filter((name) => !knownNames.includes(name))
    .map((name) => planNativeMerge(VRF_ROUTING_PATH, { vrf: [{ name }] }));
}

export const iosxeMulticastPlanner: IosxePlanner<MulticastConfig> = {
  async readConfig(reader) {
    const [interfaces, pim, routing, vrfRouting, igmp, accessLists] = await Promise.all(
      [INTERFACE_CONFIG_PATH, PIM_PATH, ROUTING_PATH, VRF_ROUTING_PATH, IGMP_PATH, ACCESS_LISTS_PATH].map(
        (path) => reader.readNode(path),
      ),
    );
    return parseMulticastNodes({ interfaces, pim, routing, vrfRouting, igmp, accessLists });
  },

  planChange(currentConfig, desiredConfig) {
    const { settings, interfaces, rendezvousPoints, ssmRanges } = currentConfig;
    return [
      ...planEmptyLeaf(
        `${ROUTING_PATH}/multicast-routing`,
        settings.isRoutingEnabled,
        desiredConfig.settings.isRoutingEnabled,
      ),
      ...planVrfRouting(currentConfig, desiredConfig),
      ...planNode(
        `${IGMP_PATH}/snooping-conf/snooping`,
        settings.isSnoopingEnabled,
        desiredConfig.settings.isSnoopingEnabled,
      ),
      ...listObjectChanges(rendezvousPoints, desiredConfig.rendezvousPoints).flatMap(planRendezvousPoint),
      ...listObjectChanges(ssmRanges, desiredConfig.ssmRanges).flatMap(planSsmRange),
      ...listObjectChanges(interfaces, desiredConfig.interfaces).flatMap(planInterface),
    ];
  },
};
