import { parseInterfaceConfigs } from '../../drivers/iosxe/parsers/parseInterfaceConfigs';
import { getSwitchportNode } from '../../drivers/iosxe/parsers/parseSwitchports';
import { encodeKeys, getInterfacePath, NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH, VLAN_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import type { RestconfWrite } from '../../drivers/operation';
import { getMember, readNumber, readRows, readString, type ReplyObject } from '../../drivers/replyValues';
import { formatVlanList, parseVlanList } from '../../model/vlanList';
import type { IosxePlanner } from '../ConfigArea';
import { listObjectChanges, type ObjectChange } from '../objectChanges';
import { EMPTY_LEAF, planEmptyLeaf, planNode } from '../shared/iosxe/planning';
import { indexPorts, listAccessPortNames, parseIosxePorts } from '../shared/layer2Ports';
import { formatNativeLines } from '../shared/unmodelledOptions';
import { parseVtpMode } from '../vlan/iosxe';
import { PRIVATE_PORT_MODES, PRIVATE_VLAN_TYPES, type PrivatePort, type PrivateVlanConfig } from './schema';
import { listVlanSteps, type VlanStep } from './vlanSteps';

const VTP_PATH = `${NATIVE_PATH}/vtp`;
const PORT_CONTAINERS = { host: 'host-association', promiscuous: 'mapping' };

function readVlanIds(value: unknown): number[] {
  return parseVlanList(readString(value) ?? '') ?? [];
}

function parseVlans(vlanList: unknown): PrivateVlanConfig['vlans'] {
  const vlans: PrivateVlanConfig['vlans'] = {};
  for (const { id, 'private-vlan': node } of readRows(vlanList, 'vlan-list')) {
    const type = PRIVATE_VLAN_TYPES.find((name) => getMember(node, name));
    if (type) vlans[String(id)] = { type, secondaryVlanIds: readVlanIds(getMember(node, 'association')) };
  }
  return vlans;
}

function parsePort(portConfig: ReplyObject): PrivatePort | null {
  const mode = PRIVATE_PORT_MODES.find((name) =>
    getMember(getSwitchportNode(portConfig, 'mode'), 'private-vlan', name),
  );
  if (!mode) return null;
  const vlansNode = getMember(getSwitchportNode(portConfig, 'private-vlan'), PORT_CONTAINERS[mode]);
  return {
    mode,
    primaryVlanId: readNumber(getMember(vlansNode, 'primary-range')),
    secondaryVlanIds: readVlanIds(getMember(vlansNode, 'secondary-range')),
  };
}

/** Private VLAN trunks, and the mappings of VLAN interfaces. */
function listUnmodelledLines(interfaceNode: unknown): string[] {
  return parseInterfaceConfigs(interfaceNode)
    .filter(({ config }) => parsePort(config) === null)
    .flatMap(({ interfaceName, config }) =>
      formatNativeLines({
        [`interface ${interfaceName} private-vlan`]:
          config['Cisco-IOS-XE-switch:private-vlan'] ?? getSwitchportNode(config, 'private-vlan'),
      }),
    );
}

function parseVtpEffect(vtpNode: unknown): PrivateVlanConfig['context']['vtpEffect'] {
  const mode = parseVtpMode(getMember(vtpNode, 'Cisco-IOS-XE-vtp:mode'));
  if (mode === 'transparent' || mode === 'off') return 'none';
  return mode === 'server' && getMember(vtpNode, 'Cisco-IOS-XE-vtp:version') === 3 ? 'propagates' : 'refuses';
}

function planVlanStep({ kind, vlanId, before, after }: VlanStep): RestconfWrite[] {
  const path = `${VLAN_CONFIG_PATH}=${encodeKeys(vlanId)}/private-vlan`;
  if (kind === 'association') {
    return planNode(`${path}/association`, formatVlanList(before) || null, formatVlanList(after) || null);
  }
  return [
    ...(before ? planEmptyLeaf(`${path}/${before}`, true, false) : []),
    ...(after ? planEmptyLeaf(`${path}/${after}`, false, true) : []),
  ];
}

function createModeNode(port: PrivatePort | undefined): object {
  return port ? { 'private-vlan': { [port.mode]: EMPTY_LEAF } } : { access: {} };
}

/** `secondary-range` is a number in a host association and a string in a mapping. */
function createVlansNode(port: PrivatePort | undefined, mode: PrivatePort['mode']): object | null {
  if (port?.mode !== mode || port.primaryVlanId === null) return null;
  return {
    'primary-range': port.primaryVlanId,
    'secondary-range': mode === 'host' ? port.secondaryVlanIds[0] : formatVlanList(port.secondaryVlanIds),
  };
}

function planPort({ key, before, after }: ObjectChange<PrivatePort>): RestconfWrite[] {
  const switchportPath = `${getInterfacePath(key)}/switchport-config/switchport`;
  return [
    ...PRIVATE_PORT_MODES.flatMap((mode) =>
      planNode(
        `${switchportPath}/Cisco-IOS-XE-switch:private-vlan/${PORT_CONTAINERS[mode]}`,
        createVlansNode(before, mode),
        createVlansNode(after, mode),
      ),
    ),
    ...planNode(`${switchportPath}/Cisco-IOS-XE-switch:mode`, createModeNode(before), createModeNode(after)),
  ];
}

export const iosxePrivateVlanPlanner: IosxePlanner<PrivateVlanConfig> = {
  async readConfig(reader) {
    const [vlanList, interfaceNode, vtpNode] = await Promise.all([
      reader.readNode(VLAN_CONFIG_PATH),
      reader.readNode(INTERFACE_CONFIG_PATH),
      reader.readNode(VTP_PATH),
    ]);
    const ports = parseIosxePorts(interfaceNode);
    return {
      vlans: parseVlans(vlanList),
      ports: indexPorts(ports, parsePort),
      context: {
        enabledFeatures: [],
        accessPortNames: listAccessPortNames(ports),
        vtpEffect: parseVtpEffect(vtpNode),
        unmodelledLines: listUnmodelledLines(interfaceNode),
      },
    };
  },

  planChange({ vlans, ports }, desiredConfig) {
    return [
      ...listVlanSteps(vlans, desiredConfig.vlans).flatMap(planVlanStep),
      ...listObjectChanges(ports, desiredConfig.ports).flatMap(planPort),
    ];
  },
};
