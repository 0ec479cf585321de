import { encodeKeys, getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import { type IosxeRelease, isReleaseAtLeast } from '../../drivers/iosxe/release';
import type { RestconfWrite } from '../../drivers/operation';
import { getMember, readNumber, readRows, readStrings, requireObject } from '../../drivers/replyValues';
import { formatVlanList, parseVlanList, subtractVlanIds } from '../../model/vlanList';
import type { IosxePlanner } from '../ConfigArea';
import { planEmptyLeaf, planNativeMerge, planNode } from '../shared/iosxe/planning';
import { indexPorts, parseIosxePorts } from '../shared/layer2Ports';
import { formatNativeLines } from '../shared/unmodelledOptions';
import { orderOperations } from './orderOperations';
import type { DhcpSnoopingConfig, SnoopingPort } from './schema';

const DHCP_PATH = `${NATIVE_PATH}/ip/dhcp`;
const SNOOPING_NODE = 'Cisco-IOS-XE-dhcp:snooping';
const SETTINGS_CONTAINER = 'Cisco-IOS-XE-dhcp:snooping-conf';
const SETTINGS_PATH = `${DHCP_PATH}/${SETTINGS_CONTAINER}/snooping`;

function expandKeys(vlanListKeys: string[]): number[] {
  return parseVlanList(vlanListKeys.join(',')) ?? [];
}

/** The keys that hold a VLAN outside `desiredVlanIds`. */
export function listObsoleteKeys(vlanListKeys: string[], desiredVlanIds: number[]): string[] {
  const desiredSet = new Set(desiredVlanIds);
  return vlanListKeys.filter((key) => expandKeys([key]).some((vlanId) => !desiredSet.has(vlanId)));
}

/** An entry can only be deleted whole, so its remaining VLANs are added again. */
function planVlans(vlanListKeys: string[], desiredVlanIds: number[], release: IosxeRelease): RestconfWrite[] {
  const listName = isReleaseAtLeast(release, 17, 14) ? 'vlan-v2' : 'vlan-list';
  const obsoleteKeys = listObsoleteKeys(vlanListKeys, desiredVlanIds);
  const writes: RestconfWrite[] = obsoleteKeys.map((key) => ({
    method: 'DELETE',
    path: `${SETTINGS_PATH}/${listName}=${encodeKeys(key)}`,
  }));

  const keptVlanIds = subtractVlanIds(expandKeys(vlanListKeys), expandKeys(obsoleteKeys));
  const addedVlanIds = subtractVlanIds(desiredVlanIds, keptVlanIds);
  if (addedVlanIds.length === 0) return writes;
  const addedKeys = listName === 'vlan-v2' ? addedVlanIds : formatVlanList(addedVlanIds).split(',');
  return [...writes, planNativeMerge(SETTINGS_PATH, { [listName]: addedKeys.map((id) => ({ id })) })];
}

function planPort(interfaceName: string, before: SnoopingPort, after: SnoopingPort): RestconfWrite[] {
  const path = `${getInterfacePath(interfaceName)}/ip/dhcp/${SNOOPING_NODE}`;
  return [
    ...planEmptyLeaf(`${path}/trust`, before.isTrusted, after.isTrusted),
    ...planNode(`${path}/limit/rate`, before.rateLimit, after.rateLimit),
  ];
}

export const iosxeSnoopingPlanner: IosxePlanner<DhcpSnoopingConfig> = {
  async readConfig(reader) {
    const [dhcpNode, interfaceNode] = await Promise.all([
      reader.readNode(DHCP_PATH),
      reader.readNode(INTERFACE_CONFIG_PATH),
    ]);
    const ports = parseIosxePorts(interfaceNode);
    const settingsNode = requireObject(getMember(dhcpNode, SETTINGS_CONTAINER, 'snooping') ?? {}, 'snooping');
    const { 'vlan-v2': idList, 'vlan-list': rangeList, vlan, information, ...otherMembers } = settingsNode;
    const vlanListKeys = readRows(idList ?? rangeList ?? vlan, 'snooping VLAN list').flatMap(({ id }) =>
      readStrings(id),
    );
    return {
      settings: {
        global: {
          isEnabled: getMember(dhcpNode, SNOOPING_NODE) !== undefined,
          vlanIds: expandKeys(vlanListKeys),
          insertsOption82: getMember(information, 'option') !== false,
        },
      },
      ports: indexPorts(ports, (portConfig) => {
        const snoopingNode = getMember(portConfig, 'ip', 'dhcp', SNOOPING_NODE);
        return {
          isTrusted: getMember(snoopingNode, 'trust') !== undefined,
          rateLimit: readNumber(getMember(snoopingNode, 'limit', 'rate')),
        };
      }),
      context: {
        enabledFeatures: [],
        supportsRateLimit: true,
        vlanListKeys,
        unmodelledLines: formatNativeLines({
          ...otherMembers,
          information: getMember(information, 'options'),
        }),
      },
    };
  },

  planChange(currentConfig, desiredConfig, release) {
    const before = currentConfig.settings.global;
    const after = desiredConfig.settings.global;
    return orderOperations(currentConfig, desiredConfig, {
      planPort,
      settingOperations: [
        ...planNode(`${SETTINGS_PATH}/information/option`, before.insertsOption82, after.insertsOption82),
        ...planVlans(currentConfig.context.vlanListKeys, after.vlanIds, release),
      ],
      stateOperations: planEmptyLeaf(`${DHCP_PATH}/${SNOOPING_NODE}`, before.isEnabled, after.isEnabled),
    });
  },
};
