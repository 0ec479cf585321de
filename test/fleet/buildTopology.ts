import type {
  InterfaceDefinition,
  LinkDefinition,
  SwitchDefinition,
} from '../../dev/simulator/SwitchDefinition';
import { createLink, createRange, createVlans } from '../../dev/simulator/topology/builders';
import type { Platform } from '../../src/lib/model/platform';

export const DEVICE_KINDS = ['computer', 'phone', 'accessPoint', 'server', 'unmanagedSwitch'] as const;
type DeviceKind = (typeof DEVICE_KINDS)[number];
type Protocols = ('cdp' | 'lldp')[];

export interface SwitchPlan {
  platform: Platform;
  /** Applies to IOS-XE only. */
  stackMemberCount: number;
  /** A vPC goes to both core switches; the others go to the switch at `parentIndex`, modulo the earlier ones. */
  uplinkType: 'vpc' | 'portChannel' | 'singleLink';
  parentIndex: number;
  uplinkProtocols: Protocols;
  deviceKinds: DeviceKind[];
}

export interface TopologyHost {
  ipAddresses: [ipv4: string, ipv6: string];
  macAddress: string;
  vlanId: number;
  /** Two for a host on a vPC. */
  attachments: { switchName: string; interfaceName: string }[];
  /** False behind an unmanaged switch. */
  isConfirmable: boolean;
}

interface SwitchNode {
  definition: SwitchDefinition;
  freePorts: InterfaceDefinition[];
  uplinkName: string;
  /** The port that leads here on each switch above this one. */
  portNamesByAncestor: Map<SwitchNode, string>;
}

const VLAN_IDS = [10, 20, 120] as const;
const TRUNK = { mode: 'trunk' } as const;
const ACCESS = { mode: 'access', vlanId: 10 } as const;
const PEER_LINK_NAME = 'port-channel1';

/** Each inner list holds the VLANs of one MAC address. */
const DEVICES: Record<
  DeviceKind,
  Pick<InterfaceDefinition, 'switchport'> & { vlanIdsPerAddress: number[][] }
> = {
  computer: { switchport: ACCESS, vlanIdsPerAddress: [[10]] },
  phone: { switchport: { ...ACCESS, voiceVlanId: 120 }, vlanIdsPerAddress: [[120], [10]] },
  accessPoint: { switchport: TRUNK, vlanIdsPerAddress: [[10], [20]] },
  server: { switchport: TRUNK, vlanIdsPerAddress: [[10, 20]] },
  unmanagedSwitch: { switchport: ACCESS, vlanIdsPerAddress: [[10], [10]] },
};
const NEIGHBOUR_KINDS = {
  computer: undefined,
  unmanagedSwitch: undefined,
  phone: 'phone',
  accessPoint: 'accessPoint',
  server: 'host',
} as const;

export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new Error(`index ${index} is outside ${items.length} items`);
  return item;
}

function createSwitchNode(
  index: number,
  platform: Platform,
  stackMemberCount: number,
  portCount: number,
): SwitchNode {
  const portNames = createRange(1, portCount).flatMap((portNumber) =>
    platform === 'nxos'
      ? `Ethernet1/${portNumber}`
      : createRange(1, stackMemberCount).map((member) => `GigabitEthernet${member}/0/${portNumber}`),
  );
  const ports = portNames.map((name): InterfaceDefinition => ({ name, switchport: ACCESS }));
  const definition: SwitchDefinition = {
    name: `sw-${index}`,
    site: `Site ${1 + Math.floor(index / 10)}`,
    host: `192.0.2.${1 + index}`,
    platform,
    model: platform === 'nxos' ? 'N9K-C93180YC-FX' : 'C9300-48P',
    osVersion: platform === 'nxos' ? '10.3(5)' : '17.15.1',
    serial: `FDO${index}`,
    uptimeSeconds: 1_000_000,
    cpuPercent: 10,
    memoryPercent: 40,
    vlans: createVlans(...VLAN_IDS),
    interfaces: ports,
    macEntries: [],
    arpEntries: [],
    routes: [],
    bridgeMacAddress: formatMacAddress(1, index),
  };
  return { definition, freePorts: [...ports], uplinkName: PEER_LINK_NAME, portNamesByAncestor: new Map() };
}

function formatMacAddress(blockNumber: number, index: number): string {
  return `0200.000${blockNumber}.${index.toString(16).padStart(4, '0')}`;
}

function allocatePort(node: SwitchNode, settings: Partial<InterfaceDefinition>): InterfaceDefinition {
  const port = node.freePorts.shift();
  if (!port) throw new Error(`${node.definition.name} has no free port`);
  return Object.assign(port, settings);
}

function addPortChannel(
  { definition }: SwitchNode,
  id: number,
  settings: Partial<InterfaceDefinition> = {},
): string {
  const name = `${definition.platform === 'nxos' ? 'port' : 'Port'}-channel${id}`;
  definition.interfaces.push({ name, switchport: TRUNK, ...settings });
  return name;
}

/** Returns the names of the two ports. */
function connectSwitches(
  nodes: [SwitchNode, SwitchNode],
  protocols: Protocols,
  channelGroupId?: number,
): string[] {
  const ports = nodes.map((node) => allocatePort(node, { switchport: TRUNK, channelGroupId }));
  return ports.map((port, index) => {
    const { name: deviceName, host: managementAddress } = getItem(nodes, 1 - index).definition;
    const neighbour = {
      deviceName,
      managementAddress,
      interfaceName: getItem(ports, 1 - index).name,
      protocols,
    };
    port.link = createLink(1000, 1, 1, { neighbour: { ...neighbour, kind: 'switch' } });
    return port.name;
  });
}

function createCorePair(portCount: number): [SwitchNode, SwitchNode] {
  const cores: [SwitchNode, SwitchNode] = [
    createSwitchNode(0, 'nxos', 1, portCount),
    createSwitchNode(1, 'nxos', 1, portCount),
  ];
  connectSwitches(cores, ['cdp', 'lldp'], 1);
  cores.forEach((core, index) => {
    addPortChannel(core, 1);
    const role = index === 0 ? 'primary' : 'secondary';
    const peerAddress = getItem(cores, 1 - index).definition.host;
    core.definition.vpc = { domainId: 1, role, peerAddress, peerLinkName: PEER_LINK_NAME };
    for (const vlanId of VLAN_IDS) {
      const addresses = [`10.${vlanId}.0.${index + 1}/16`, `2001:db8:${vlanId}::${index + 1}/64`];
      core.definition.interfaces.push({ name: `Vlan${vlanId}`, addresses });
    }
  });
  return cores;
}

function addUplink(node: SwitchNode, earlierNodes: SwitchNode[], plan: SwitchPlan): void {
  const { uplinkType, uplinkProtocols, parentIndex } = plan;
  const parents =
    uplinkType === 'vpc'
      ? earlierNodes.slice(0, 2)
      : [getItem(earlierNodes, parentIndex % earlierNodes.length)];
  const channelId = uplinkType === 'singleLink' ? undefined : earlierNodes.length;
  node.portNamesByAncestor = new Map(parents[0]?.portNamesByAncestor);
  for (const parent of parents) {
    const portNames = connectSwitches([parent, node], uplinkProtocols, channelId);
    const vpcId = uplinkType === 'vpc' ? channelId : undefined;
    node.portNamesByAncestor.set(
      parent,
      channelId ? addPortChannel(parent, channelId, { vpcId }) : getItem(portNames, 0),
    );
    node.uplinkName = getItem(portNames, 1);
  }
  if (channelId) node.uplinkName = addPortChannel(node, channelId);
}

/**
 * A vPC pair that routes three VLANs, and a tree of switches below it in which every switch has learned every
 * host. It always has a host on a vPC, and one MAC address on two switches in two VLANs.
 */
export function buildTopology(
  plans: SwitchPlan[],
  portCount: number,
): { definitions: SwitchDefinition[]; hosts: TopologyHost[] } {
  const cores = createCorePair(portCount);
  const nodes = [...cores];
  for (const plan of plans) {
    const node = createSwitchNode(nodes.length, plan.platform, plan.stackMemberCount, portCount);
    addUplink(node, nodes, plan);
    nodes.push(node);
  }

  const hosts: TopologyHost[] = [];
  function addHost(
    ports: [SwitchNode, string][],
    macAddress: string,
    vlanId: number,
    isConfirmable = true,
  ): void {
    const hostNumber = 256 + hosts.length;
    const ipAddresses: TopologyHost['ipAddresses'] = [
      `10.${vlanId}.${Math.floor(hostNumber / 256)}.${hostNumber % 256}`,
      `2001:db8:${vlanId}::${hostNumber}`,
    ];
    const portNamesByNode = new Map([...getItem(ports, 0)[0].portNamesByAncestor, ...ports]);
    for (const node of nodes)
      node.definition.macEntries.push({
        macAddress,
        vlanId,
        interfaceName: portNamesByNode.get(node) ?? node.uplinkName,
      });
    for (const { definition } of cores)
      definition.arpEntries.push(
        ...ipAddresses.map((ipAddress) => ({ ipAddress, macAddress, interfaceName: `Vlan${vlanId}` })),
      );
    const attachments = ports.map(([node, interfaceName]) => ({
      switchName: node.definition.name,
      interfaceName,
    }));
    hosts.push({ ipAddresses, macAddress, vlanId, attachments, isConfirmable });
  }

  function addDevice(node: SwitchNode, deviceKind: DeviceKind): void {
    const { switchport, vlanIdsPerAddress } = DEVICES[deviceKind];
    const kind = NEIGHBOUR_KINDS[deviceKind];
    const deviceName = `${deviceKind}-${hosts.length}`;
    const neighbour: LinkDefinition['neighbour'] = kind && {
      kind,
      deviceName,
      interfaceName: 'eth0',
      protocols: ['lldp', 'cdp'],
    };
    const { name } = allocatePort(node, {
      switchport,
      description: deviceName,
      link: createLink(1000, 1, 1, { neighbour }),
    });
    for (const vlanIds of vlanIdsPerAddress) {
      const macAddress = formatMacAddress(0, hosts.length);
      for (const vlanId of vlanIds)
        addHost([[node, name]], macAddress, vlanId, deviceKind !== 'unmanagedSwitch');
    }
  }

  const vpcPorts = cores.map((core): [SwitchNode, string] => {
    allocatePort(core, { switchport: ACCESS, channelGroupId: 100, link: createLink(1000, 1, 1) });
    return [core, addPortChannel(core, 100, { switchport: ACCESS, vpcId: 100 })];
  });
  addHost(vpcPorts, formatMacAddress(0, 0), 10);
  const lastNode = getItem(nodes, -1);
  const duplicatePort = allocatePort(lastNode, {
    switchport: { mode: 'access', vlanId: 20 },
    link: createLink(1000, 1, 1),
  });
  addHost([[lastNode, duplicatePort.name]], formatMacAddress(0, 0), 20);
  plans.forEach(({ deviceKinds }, index) =>
    deviceKinds.forEach((kind) => addDevice(getItem(nodes, cores.length + index), kind)),
  );

  return { definitions: nodes.map(({ definition }) => definition), hosts };
}

/** 50 switches: the core pair, 14 NX-OS leaves, and 34 IOS-XE switches of which half are stacks of two. */
export function buildCampusTopology(deviceCountPerSwitch: number) {
  const deviceKinds = createRange(1, deviceCountPerSwitch).map((number) => getItem(DEVICE_KINDS, number % 4));
  return buildTopology(
    createRange(0, 47).map((index) => ({
      platform: index < 14 ? 'nxos' : 'iosxe',
      stackMemberCount: 1 + (index % 2),
      // The first four IOS-XE switches are the distribution layer of the other thirty.
      uplinkType: index < 18 ? 'vpc' : index % 2 === 0 ? 'singleLink' : 'portChannel',
      parentIndex: 16 + (index % 4),
      uplinkProtocols: ['cdp', 'lldp'],
      deviceKinds,
    })),
    48,
  );
}
