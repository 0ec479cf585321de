import { parseIosxeAaaConfig } from '../../src/lib/config/aaa/iosxeReading';
import { parseIosxeAclConfig } from '../../src/lib/config/acl/iosxeReading';
import { parseIosxeHitCounts } from '../../src/lib/config/acl/status';
import { parseIosxeBfdSessions } from '../../src/lib/config/bfd/status';
import { parseIosxeFhrpConfig } from '../../src/lib/config/fhrp/iosxeReading';
import { parseIosxeHsrpStatus, parseIosxeVrrpStatus } from '../../src/lib/config/fhrp/status';
import { parseIosxeInterfaces } from '../../src/lib/config/interface/iosxeReading';
import { parseIosxeSlaResults } from '../../src/lib/config/ipsla/status';
import { parseIosxeLoggingConfig } from '../../src/lib/config/logging/iosxe';
import { parseMulticastNodes } from '../../src/lib/config/multicast/iosxeReading';
import { parseIosxePimState } from '../../src/lib/config/multicast/status';
import { parseIosxeNtpConfig } from '../../src/lib/config/ntp/iosxe';
import { parseIosxeNtpPeers } from '../../src/lib/config/ntp/status';
import { parseIosxeQosConfig } from '../../src/lib/config/qos/iosxeReading';
import { parseIosxeRouteMaps } from '../../src/lib/config/routemap/iosxeReading';
import { parseIosxeSnmpConfig } from '../../src/lib/config/snmp/iosxeReading';
import { parseIosxeStaticRoutes } from '../../src/lib/config/staticroute/iosxeReading';
import { parseVxlanNodes } from '../../src/lib/config/vxlan/iosxeReading';
import { parseIosxeNveState } from '../../src/lib/config/vxlan/status';
import { formatConfigOutline } from '../../src/lib/drivers/iosxe/parsers/formatConfigOutline';
import { isInternalVrf, requireString } from '../../src/lib/drivers/iosxe/parsers/leafValues';
import { parseArpEntries, parseIpv6Neighbours } from '../../src/lib/drivers/iosxe/parsers/parseArpEntries';
import {
  parseConfiguredImage,
  parseInstallState,
  parseNextReloadImage,
} from '../../src/lib/drivers/iosxe/parsers/parseBoot';
import { parseComponents } from '../../src/lib/drivers/iosxe/parsers/parseComponents';
import { isDatastoreLocked } from '../../src/lib/drivers/iosxe/parsers/parseDatastores';
import { parseDeviceHardware } from '../../src/lib/drivers/iosxe/parsers/parseDeviceHardware';
import { parseEnvironment } from '../../src/lib/drivers/iosxe/parsers/parseEnvironment';
import { parseFlashFiles, parseFlashPartition } from '../../src/lib/drivers/iosxe/parsers/parseFlash';
import { parseInterfaceConfigs } from '../../src/lib/drivers/iosxe/parsers/parseInterfaceConfigs';
import { parseInterfaces } from '../../src/lib/drivers/iosxe/parsers/parseInterfaces';
import { parseIpInterfaces } from '../../src/lib/drivers/iosxe/parsers/parseIpInterfaces';
import { parseLogs } from '../../src/lib/drivers/iosxe/parsers/parseLogs';
import { parseMacTable } from '../../src/lib/drivers/iosxe/parsers/parseMacTable';
import {
  parseCdpNeighbours,
  parseLldpDetails,
  parseLldpEntries,
} from '../../src/lib/drivers/iosxe/parsers/parseNeighbours';
import { parsePoePorts } from '../../src/lib/drivers/iosxe/parsers/parsePoePorts';
import { parsePortChannels } from '../../src/lib/drivers/iosxe/parsers/parsePortChannels';
import {
  parseCpuPercent,
  parseMemory,
  parseProcesses,
} from '../../src/lib/drivers/iosxe/parsers/parseResources';
import { parseFibEntries, parseRoutes } from '../../src/lib/drivers/iosxe/parsers/parseRoutes';
import { parseRpcResult } from '../../src/lib/drivers/iosxe/parsers/parseRpcResult';
import { parseSpanningTree } from '../../src/lib/drivers/iosxe/parsers/parseSpanningTree';
import { parseStackMembers } from '../../src/lib/drivers/iosxe/parsers/parseStackMembers';
import {
  parseSwitchportConfigs,
  parseSwitchportStates,
} from '../../src/lib/drivers/iosxe/parsers/parseSwitchports';
import { parseTransceivers } from '../../src/lib/drivers/iosxe/parsers/parseTransceivers';
import { parseVlans } from '../../src/lib/drivers/iosxe/parsers/parseVlans';
import { parseVrfDefinitions, parseVrfs } from '../../src/lib/drivers/iosxe/parsers/parseVrfs';
import { DATA_PATH, removeModulePrefix } from '../../src/lib/drivers/iosxe/paths';
import { parseRestconfReply } from '../../src/lib/drivers/iosxe/restconfReply';
import { parseJsonReply } from '../../src/lib/drivers/parseJsonReply';
import { getMember, readRows, requireObject } from '../../src/lib/drivers/replyValues';
import { maskSecrets } from '../../src/lib/model/secret';

type NodeParser = (value: unknown) => unknown;
type CaptureParser = (text: string, fileName: string) => unknown;

/** `nodeParsers` is keyed by the node that a reply is rooted at. A file name such as `x-404-y.json` gives the status. */
function createCaptureParser(nodeParsers: Record<string, NodeParser>): CaptureParser {
  const parsersByNodeName = new Map(Object.entries(nodeParsers));
  return (text, fileName) => {
    const [rootName = ''] = Object.keys(requireObject(parseJsonReply(text), 'RESTCONF reply')).map(
      removeModulePrefix,
    );
    const status = rootName === 'errors' ? Number(/\b[45]\d\d\b/.exec(fileName)?.[0] ?? 400) : 200;
    const value = parseRestconfReply({ method: 'GET', path: DATA_PATH }, { status, headers: {}, body: text });
    return value === null ? null : parsersByNodeName.get(rootName)?.(value);
  };
}

/** Accepts a reply rooted at any of `nodeNames`, which lead from the top container to the parsed node. */
function createPathParsers(nodeNames: string[], parseNode: NodeParser): Record<string, NodeParser> {
  return Object.fromEntries(
    nodeNames.map((name, index) => [
      name,
      (value: unknown) =>
        parseNode(
          nodeNames
            .slice(index + 1)
            .reduce((parent, childName) => requireObject(parent ?? {}, name)[childName], value),
        ),
    ]),
  );
}

function createPathCaptureParser(nodeNames: string[], parseNode: NodeParser): CaptureParser {
  return createCaptureParser(createPathParsers(nodeNames, parseNode));
}

function parseRibs(ribs: unknown) {
  return readRows(ribs, 'rib').flatMap((rib) => parseRoutes(getMember(rib, 'routes', 'route')));
}

function parseRoutingInstances(instances: unknown) {
  return readRows(instances, 'routing-instance')
    .map((instance) => ({
      vrfName: requireString(instance.name, 'routing-instance/name'),
      routes: parseRibs(getMember(instance, 'ribs', 'rib')),
    }))
    .filter(({ vrfName }) => !isInternalVrf(vrfName));
}

function parseFileSystems(locations: unknown) {
  const partition = parseFlashPartition(locations);
  const content = readRows(locations, 'q-filesystem')
    .flatMap(({ partitions }) => readRows(partitions, 'partitions'))
    .find(({ name }) => name === partition.fileSystem)?.['partition-content'];
  return { ...partition, files: parseFlashFiles(content) };
}

function parseNativeCapture(text: string): unknown {
  const document = requireObject(parseJsonReply(text), 'RESTCONF reply');
  const [rootName = ''] = Object.keys(document).map(removeModulePrefix);
  const value = parseRestconfReply(
    { method: 'GET', path: DATA_PATH },
    { status: 200, headers: {}, body: text },
  );
  const native = rootName === 'native' ? value : { [rootName]: value };
  const interfaceConfigs = parseInterfaceConfigs(getMember(native, 'interface'));
  // A capture does not record its release, which only decides between nodes that are both present.
  const release = { major: 17, minor: 15, patch: 1 };
  return {
    outline: formatConfigOutline(native),
    interfaces: parseIosxeInterfaces(getMember(native, 'interface'), release),
    switchports: parseSwitchportConfigs(interfaceConfigs),
    portChannels: parsePortChannels(null, interfaceConfigs, []),
    acl: parseIosxeAclConfig(native),
    qos: parseIosxeQosConfig(native),
    vrfDefinitions: parseVrfDefinitions(getMember(native, 'vrf')),
    vxlan: parseVxlanNodes({
      interfaces: getMember(native, 'interface'),
      vlan: getMember(native, 'vlan'),
      l2vpn: getMember(native, 'l2vpn'),
      vrf: getMember(native, 'vrf'),
    }),
    multicast: parseMulticastNodes({
      interfaces: getMember(native, 'interface'),
      pim: getMember(native, 'ip', 'pim'),
      routing: getMember(native, 'ip', 'Cisco-IOS-XE-multicast:mcr-conf'),
      vrfRouting: getMember(native, 'ip', 'Cisco-IOS-XE-multicast:multicast-routing'),
      igmp: getMember(native, 'ip', 'Cisco-IOS-XE-igmp:igmp'),
      accessLists: getMember(native, 'ip', 'access-list', 'Cisco-IOS-XE-acl:standard'),
    }),
    aaa: parseIosxeAaaConfig(requireObject(native, 'native')),
    logging: parseIosxeLoggingConfig(getMember(native, 'logging')),
    ntp: parseIosxeNtpConfig(getMember(native, 'ntp')),
    snmp: maskSecrets(parseIosxeSnmpConfig(getMember(native, 'snmp-server'), null)),
    staticRoutes: parseIosxeStaticRoutes({
      ipv4: getMember(native, 'ip', 'route'),
      ipv6: getMember(native, 'ipv6', 'route'),
    }).routes,
    routeMaps: parseIosxeRouteMaps(getMember(native, 'route-map'), release),
    gatewayGroups: parseIosxeFhrpConfig(getMember(native, 'interface'), getMember(native, 'fhrp')).groups,
    configuredImage: parseConfiguredImage(getMember(native, 'boot', 'system')),
  };
}

/** Keyed by YANG module. Each parser returns undefined for a reply that the app never requests. */
export const iosxeCaptureParsers: Record<string, CaptureParser> = {
  'Cisco-IOS-XE-acl-oper': createPathCaptureParser(['access-lists', 'access-list'], parseIosxeHitCounts),
  'Cisco-IOS-XE-arp-oper': createPathCaptureParser(['arp-data', 'arp-vrf'], (vrfs) =>
    parseArpEntries(vrfs, null),
  ),
  'Cisco-IOS-XE-bfd-oper': createPathCaptureParser(['bfd-state', 'sessions'], parseIosxeBfdSessions),
  'Cisco-IOS-XE-cdp-oper': createPathCaptureParser(
    ['cdp-neighbor-details', 'cdp-neighbor-detail'],
    parseCdpNeighbours,
  ),
  'Cisco-IOS-XE-device-hardware-oper': createCaptureParser({
    'device-hardware-data': (value) => ({
      ...parseDeviceHardware(getMember(value, 'device-hardware')),
      nextReloadImage: parseNextReloadImage(getMember(value, 'entity-information')),
    }),
    'device-hardware': parseDeviceHardware,
    'device-inventory': (value) => parseDeviceHardware({ 'device-inventory': value }),
    'device-system-data': (value) => parseDeviceHardware({ 'device-system-data': value }),
    'device-alarm': (value) => parseDeviceHardware({ 'device-alarm': value }),
    'entity-information': (value) => ({ nextReloadImage: parseNextReloadImage(value) }),
  }),
  'Cisco-IOS-XE-environment-oper': createPathCaptureParser(
    ['environment-sensors', 'environment-sensor'],
    (sensors) => parseEnvironment(sensors, []),
  ),
  'Cisco-IOS-XE-fib-oper': createCaptureParser({
    ...createPathParsers(['fib-oper-data', 'fib-ni-entry'], (instances) =>
      readRows(instances, 'fib-ni-entry').map((instance) => ({
        instanceName: instance['instance-name'],
        entries: parseFibEntries(instance['fib-entries']),
      })),
    ),
    'fib-entries': parseFibEntries,
  }),
  'Cisco-IOS-XE-hsrp-oper': createCaptureParser({ 'hsrp-oper-data': parseIosxeHsrpStatus }),
  'Cisco-IOS-XE-install-oper': createPathCaptureParser(
    ['install-oper-data', 'install-location-information'],
    parseInstallState,
  ),
  'Cisco-IOS-XE-interfaces-oper': createPathCaptureParser(['interfaces', 'interface'], (rows) => ({
    interfaces: parseInterfaces(rows, null),
    ipInterfaces: parseIpInterfaces(rows, []),
  })),
  'Cisco-IOS-XE-ip-sla-oper': createPathCaptureParser(
    ['ip-sla-stats', 'sla-oper-entry'],
    parseIosxeSlaResults,
  ),
  'Cisco-IOS-XE-ipv6-oper': createPathCaptureParser(['ipv6-data', 'nd6-info'], parseIpv6Neighbours),
  'Cisco-IOS-XE-lacp-oper': createCaptureParser({
    'lag-oper-data': (value) => parsePortChannels(value, [], []),
    'lag-info': (value) => parsePortChannels({ 'lag-info': value }, [], []),
    'lacp-port-channel': (value) => parsePortChannels({ 'lacp-port-channel': value }, [], []),
  }),
  'Cisco-IOS-XE-lldp-oper': createCaptureParser({
    'lldp-entries': (value) => ({
      details: parseLldpDetails(getMember(value, 'lldp-intf-details')),
      entries: parseLldpEntries(getMember(value, 'lldp-entry')),
    }),
    'lldp-intf-details': parseLldpDetails,
    'lldp-entry': parseLldpEntries,
  }),
  'Cisco-IOS-XE-matm-oper': createPathCaptureParser(['matm-oper-data', 'matm-table'], parseMacTable),
  'Cisco-IOS-XE-memory-oper': createPathCaptureParser(['memory-statistics', 'memory-statistic'], parseMemory),
  'Cisco-IOS-XE-native': parseNativeCapture,
  'Cisco-IOS-XE-nve-oper': createPathCaptureParser(['nve-oper-data', 'nve-oper'], parseIosxeNveState),
  'Cisco-IOS-XE-pim-oper': createCaptureParser({ 'pim-oper-data': parseIosxePimState }),
  'Cisco-IOS-XE-ntp-oper': createPathCaptureParser(['ntp-oper-data', 'ntp-status-info'], parseIosxeNtpPeers),
  'Cisco-IOS-XE-platform-oper': createPathCaptureParser(['components', 'component'], parseComponents),
  'Cisco-IOS-XE-platform-software-oper': createCaptureParser({
    ...createPathParsers(['cisco-platform-software', 'q-filesystem'], parseFileSystems),
    partitions: (value) =>
      readRows(value, 'partitions').flatMap((partition) => parseFlashFiles(partition['partition-content'])),
    'partition-content': parseFlashFiles,
  }),
  'Cisco-IOS-XE-poe-oper': createCaptureParser({
    'poe-oper-data': parsePoePorts,
    'poe-port-detail': (value) => parsePoePorts({ 'poe-port-detail': value }),
    'poe-port': (value) => parsePoePorts({ 'poe-port': value }),
  }),
  'Cisco-IOS-XE-process-cpu-oper': createCaptureParser({
    ...createPathParsers(['cpu-usage', 'cpu-utilization'], (value) => ({
      cpuPercent: parseCpuPercent(value),
      processes: parseProcesses(getMember(value, 'cpu-usage-processes', 'cpu-usage-process')),
    })),
    ...createPathParsers(['cpu-usage-processes', 'cpu-usage-process'], parseProcesses),
  }),
  'Cisco-IOS-XE-rpc': createCaptureParser({ output: parseRpcResult }),
  'Cisco-IOS-XE-spanning-tree-oper': createCaptureParser({
    'stp-details': parseSpanningTree,
    'stp-detail': (value) => parseSpanningTree({ 'stp-detail': value }),
    'stp-global': (value) => parseSpanningTree({ 'stp-global': value }),
  }),
  'Cisco-IOS-XE-stack-oper': createPathCaptureParser(['stack-oper-data', 'stack-node'], parseStackMembers),
  'Cisco-IOS-XE-switchport-oper': createPathCaptureParser(
    ['switchport-oper-data', 'switchport-info'],
    parseSwitchportStates,
  ),
  'Cisco-IOS-XE-transceiver-oper': createPathCaptureParser(
    ['transceiver-oper-data', 'transceiver'],
    parseTransceivers,
  ),
  'Cisco-IOS-XE-vlan-oper': createPathCaptureParser(['vlans', 'vlan'], parseVlans),
  'Cisco-IOS-XE-vrf-oper': createPathCaptureParser(['vrf-oper-data', 'vrf-entry'], (entries) =>
    parseVrfs(entries, [], []),
  ),
  'Cisco-IOS-XE-vrrp-oper': createCaptureParser({ 'vrrp-oper-data': parseIosxeVrrpStatus }),
  'CISCO-SYSLOG-MIB': createCaptureParser({
    'CISCO-SYSLOG-MIB': (value) => parseLogs(value, { bootTime: null, currentTime: null }),
    ...createPathParsers(['clogHistoryTable', 'clogHistoryEntry'], (clogHistoryEntry) =>
      parseLogs({ clogHistoryTable: { clogHistoryEntry } }, { bootTime: null, currentTime: null }),
    ),
  }),
  'cisco-ia': createCaptureParser({ output: parseRpcResult }),
  'ietf-netconf-monitoring': createPathCaptureParser(
    ['netconf-state', 'datastores', 'datastore'],
    isDatastoreLocked,
  ),
  'ietf-restconf': createCaptureParser({}),
  'ietf-routing': createCaptureParser({
    ...createPathParsers(['routing-state', 'routing-instance'], parseRoutingInstances),
    ...createPathParsers(['ribs', 'rib'], parseRibs),
    ...createPathParsers(['routes', 'route'], parseRoutes),
  }),
};
