import type { IosxeConfigReader } from '../../drivers/iosxe/IosxeConfigReader';
import { readIpAddress, requireInterfaceName, requireString } from '../../drivers/iosxe/parsers/leafValues';
import { NATIVE_PATH } from '../../drivers/iosxe/paths';
import { INTERFACE_CONFIG_PATH } from '../../drivers/iosxe/readPaths';
import { getMember, readNumber, readRows, readString } from '../../drivers/replyValues';
import { DEFAULT_VRF_NAME } from '../../model/layer3';
import { getLeaf } from '../shared/iosxe/leaves';
import { listIosxeTransitInterfaces } from '../shared/transitInterfaces';
import {
  parseIosxeStaticRoutes,
  readRouteContainers,
  type RouteContainers,
} from '../staticroute/iosxeReading';
import { type BfdConfig, type BfdNextHop, type BfdTimers, indexNextHops } from './schema';

export const TEMPLATE_LIST_PATH = 'bfd-template/Cisco-IOS-XE-bfd:single-hop';
export const TEMPLATE_TIMERS_PATH = 'interval-singlehop-v2/mill-unit';
export const INTERFACE_TIMERS_PATH = 'bfd/Cisco-IOS-XE-bfd:interval-interface';
export const INTERFACE_TEMPLATE_PATH = 'bfd/Cisco-IOS-XE-bfd:template';
export const HSRP_BINDING_PATH = 'standby/bfd-config';

/** Interfaces and templates name the same three values differently. */
function parseTimers(node: unknown): BfdTimers | null {
  const readLeaf = (name: string) => readNumber(getMember(node, name));
  const transmitMs = readLeaf('msecs') ?? readLeaf('min-tx') ?? readLeaf('both');
  const receiveMs = readLeaf('min_rx') ?? readLeaf('min-rx') ?? readLeaf('both');
  return transmitMs && receiveMs ? { transmitMs, receiveMs, multiplier: readLeaf('multiplier') ?? 3 } : null;
}

/** The IPv4 command has no VRF; it takes that of its interface. */
function parseNextHops({ ipv4, ipv6 }: RouteContainers, interfaceVrfs: Record<string, string>): BfdNextHop[] {
  const rows = [
    ...readRows(getLeaf(ipv4, 'static/bfd/interface'), 'static/bfd/interface'),
    ...readRows(getLeaf(ipv6, 'static/bfd/iface_name'), 'static/bfd/iface_name'),
    ...readRows(getLeaf(ipv6, 'static/bfd/vrf'), 'static/bfd/vrf'),
  ];
  return rows.map((row) => {
    const interfaceName = requireInterfaceName(row.interface ?? row.name, 'The interface of a BFD neighbour');
    const nextHop = requireString(
      readIpAddress(row.gateway_ip ?? row.ipv6),
      'The address of a BFD neighbour',
    );
    return { vrfName: interfaceVrfs[interfaceName] ?? DEFAULT_VRF_NAME, interfaceName, nextHop };
  });
}

export async function readIosxeBfdConfig(reader: IosxeConfigReader): Promise<BfdConfig> {
  const [interfaceLists, templateRows, routeContainers] = await Promise.all([
    reader.readNode(INTERFACE_CONFIG_PATH),
    reader.readNode(`${NATIVE_PATH}/${TEMPLATE_LIST_PATH}`),
    readRouteContainers(reader),
  ]);

  const interfaces: BfdConfig['interfaces'] = {};
  const hsrpBindings: BfdConfig['hsrpBindings'] = {};
  const interfaceVrfs: Record<string, string> = {};
  for (const { interfaceName, vrfName, isRouted, config } of listIosxeTransitInterfaces(interfaceLists)) {
    const timers = parseTimers(
      getLeaf(config, INTERFACE_TIMERS_PATH) ?? getLeaf(config, 'bfd/Cisco-IOS-XE-bfd:interval'),
    );
    const templateName = readString(getLeaf(config, INTERFACE_TEMPLATE_PATH));
    if (timers || templateName) interfaces[interfaceName] = { timers, templateName };
    if (isRouted || interfaceName in interfaces) interfaceVrfs[interfaceName] = vrfName;
    // HSRP uses BFD by default wherever the interface has timers.
    if (getLeaf(config, 'standby/standby-list'))
      hsrpBindings[interfaceName] = getLeaf(config, HSRP_BINDING_PATH) !== false;
  }

  return {
    global: { timers: null },
    templates: Object.fromEntries(
      readRows(templateRows, 'single-hop').map((row) => [
        requireString(row.name, 'single-hop/name'),
        parseTimers(getLeaf(row, TEMPLATE_TIMERS_PATH)),
      ]),
    ),
    interfaces,
    nextHops: indexNextHops(parseNextHops(routeContainers, interfaceVrfs)),
    hsrpBindings,
    context: {
      interfaceVrfs,
      staticRoutes: Object.values(parseIosxeStaticRoutes(routeContainers).routes),
      maxIntervalMs: 9999,
      minMultiplier: 3,
      enabledFeatures: [],
      redirectingInterfaceNames: [],
    },
  };
}
