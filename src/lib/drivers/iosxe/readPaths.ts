import { DEFAULT_VRF_NAME, type AddressFamily } from '../../model/layer3';
import { DATA_PATH, encodeKeys, NATIVE_PATH } from './paths';
import { isReleaseAtLeast, type IosxeRelease } from './release';

/** Every path that the driver reads. `fields` must name list keys too, or the reply omits them. */
const CISCO_PREFIX = `${DATA_PATH}/Cisco-IOS-XE`;
const HARDWARE_DATA_PATH = `${CISCO_PREFIX}-device-hardware-oper:device-hardware-data`;
const INTERFACE_LIST_PATH = `${CISCO_PREFIX}-interfaces-oper:interfaces/interface`;
const CPU_UTILIZATION_PATH = `${CISCO_PREFIX}-process-cpu-oper:cpu-usage/cpu-utilization`;
const FILE_SYSTEM_LIST_PATH = `${CISCO_PREFIX}-platform-software-oper:cisco-platform-software/q-filesystem`;

export const DEVICE_HARDWARE_PATH = `${HARDWARE_DATA_PATH}/device-hardware`;
export const ENTITIES_PATH = `${HARDWARE_DATA_PATH}/entity-information`;
export const CPU_PATH = `${CPU_UTILIZATION_PATH}?fields=five-seconds;one-minute;five-minutes`;
export const PROCESSES_PATH = `${CPU_UTILIZATION_PATH}/cpu-usage-processes/cpu-usage-process?fields=pid;name;five-seconds`;
export const MEMORY_PATH = `${CISCO_PREFIX}-memory-oper:memory-statistics/memory-statistic`;
export const SENSORS_PATH = `${CISCO_PREFIX}-environment-oper:environment-sensors/environment-sensor`;
export const STACK_PATH = `${CISCO_PREFIX}-stack-oper:stack-oper-data/stack-node?fields=chassis-number;priority;serial-number;role;node-state`;
export const LINK_STATES_PATH = `${INTERFACE_LIST_PATH}?fields=name;admin-status;oper-status`;
export const IP_INTERFACES_PATH = `${INTERFACE_LIST_PATH}?fields=name;oper-status;vrf;ipv4;ipv4-subnet-mask;ipv6-addrs`;
export const SWITCHPORTS_PATH = `${CISCO_PREFIX}-switchport-oper:switchport-oper-data/switchport-info`;
export const TRANSCEIVERS_PATH = `${CISCO_PREFIX}-transceiver-oper:transceiver-oper-data/transceiver`;
export const LACP_PATH = `${CISCO_PREFIX}-lacp-oper:lag-oper-data`;
export const VLANS_PATH = `${CISCO_PREFIX}-vlan-oper:vlans/vlan`;
export const SPANNING_TREE_PATH = `${CISCO_PREFIX}-spanning-tree-oper:stp-details?fields=stp-detail(instance;bridge-priority;bridge-address;designated-root-priority;designated-root-address;root-port;root-cost;topology-changes;time-of-last-topology-change;interfaces(interface(name;cost;port-num;role;state)));stp-global`;
export const CDP_PATH = `${CISCO_PREFIX}-cdp-oper:cdp-neighbor-details/cdp-neighbor-detail?fields=device-id;device-name;local-intf-name;port-id;capability;platform-name;mgmt-address;ip-address`;
export const LLDP_DETAILS_PATH = `${CISCO_PREFIX}-lldp-oper:lldp-entries/lldp-intf-details`;
export const LLDP_ENTRIES_PATH = `${CISCO_PREFIX}-lldp-oper:lldp-entries/lldp-entry`;
export const IPV6_NEIGHBOURS_PATH = `${CISCO_PREFIX}-ipv6-oper:ipv6-data/nd6-info`;
export const VRFS_PATH = `${CISCO_PREFIX}-vrf-oper:vrf-oper-data/vrf-entry`;
export const PARTITIONS_PATH = `${FILE_SYSTEM_LIST_PATH}?fields=fru;slot;bay;chassis;partitions(name;total-size;used-size;is-primary)`;
export const SYSLOG_PATH = `${DATA_PATH}/CISCO-SYSLOG-MIB:CISCO-SYSLOG-MIB`;
export const DATASTORES_PATH = `${DATA_PATH}/ietf-netconf-monitoring:netconf-state/datastores/datastore`;
export const INTERFACE_CONFIG_PATH = `${NATIVE_PATH}/interface`;
export const VLAN_CONFIG_PATH = `${NATIVE_PATH}/vlan/Cisco-IOS-XE-vlan:vlan-list`;
export const VRF_CONFIG_PATH = `${NATIVE_PATH}/vrf`;
export const BOOT_CONFIG_PATH = `${NATIVE_PATH}/boot/system`;
export const SNMP_CONFIG_PATH = `${NATIVE_PATH}/snmp-server`;

/** For leaves that were added between 16.12 and 17.12. Naming one that the release lacks fails the request. */
function selectRecentFields(path: string, fields: string, release: IosxeRelease | null): string {
  return release && isReleaseAtLeast(release, 17, 12) ? `${path}?fields=${fields}` : path;
}

export function getInterfacesPath(release: IosxeRelease | null): string {
  const fields = [
    'name;description;admin-status;oper-status;last-change;phys-address;speed;mtu',
    'statistics(in-octets;out-octets-64;in-errors-64;out-errors;in-crc-errors;in-discards-64;out-discards;in-broadcast-pkts;rx-kbps;tx-kbps)',
    'intf-ext-state(error-type;port-error-reason)',
    'ether-state(negotiated-duplex-mode;negotiated-port-speed)',
  ];
  return selectRecentFields(INTERFACE_LIST_PATH, fields.join(';'), release);
}

export function getComponentsPath(release: IosxeRelease | null): string {
  const recentFields = release && isReleaseAtLeast(release, 17, 12) ? ';status-desc' : '';
  return `${CISCO_PREFIX}-platform-oper:components/component?fields=cname;state(type;part-no;empty;status${recentFields})`;
}

export function getPoePath(release: IosxeRelease): string {
  const fields = 'poe-port-detail(intf-name;oper-state;oper-power;power-used;pd-class;device-name);poe-port';
  return selectRecentFields(`${CISCO_PREFIX}-poe-oper:poe-oper-data`, fields, release);
}

export function getInstallStatePath(release: IosxeRelease): string {
  return selectRecentFields(
    `${CISCO_PREFIX}-install-oper:install-oper-data/install-location-information`,
    'fru;slot;bay;chassis;install-version-info(version;current;src-filename;install-package-state-info(pkg-name));oper-state(boot-mode)',
    release,
  );
}

export function getMacTablePath(vlanId?: number): string {
  const keys = vlanId === undefined ? '' : `=${encodeKeys('mat-vlan', vlanId)}`;
  return `${CISCO_PREFIX}-matm-oper:matm-oper-data/matm-table${keys}?fields=table-type;vlan-id-number;matm-mac-entry(mac;port;mat-addr-type)`;
}

export function getArpPath(release: IosxeRelease): string {
  const listName = isReleaseAtLeast(release, 17, 6) ? 'arp-entry' : 'arp-oper';
  return `${CISCO_PREFIX}-arp-oper:arp-data/arp-vrf?fields=vrf;${listName}(address;interface;hardware;mode;time)`;
}

export function getRoutesPath(vrfName: string, family: AddressFamily): string {
  const instancePath = `${DATA_PATH}/ietf-routing:routing-state/routing-instance=${encodeKeys(vrfName)}`;
  return `${instancePath}/ribs/rib=${family}-default/routes/route?fields=destination-prefix;route-preference;metric;source-protocol;next-hop`;
}

export function getFibPath(vrfName: string, family: AddressFamily): string {
  const instanceName = `${family === 'ipv4' ? 'IPv4' : 'IPv6'}:${vrfName === DEFAULT_VRF_NAME ? 'Default' : vrfName}`;
  return `${CISCO_PREFIX}-fib-oper:fib-oper-data/fib-ni-entry=${encodeKeys(instanceName)}/fib-entries?fields=ip-addr;fib-nexthop-entries(nh-addr;ifname)`;
}

export function getPartitionContentPath(locationKeys: string[], fileSystem: string): string {
  return `${FILE_SYSTEM_LIST_PATH}=${encodeKeys(...locationKeys)}/partitions=${encodeKeys(fileSystem)}/partition-content`;
}
