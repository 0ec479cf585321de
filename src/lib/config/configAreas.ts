import { aaaArea } from './aaa/area';
import { aclArea } from './acl/area';
import { bfdArea } from './bfd/area';
import { bootArea } from './boot/area';
import type { ConfigArea, ConfigAreaId } from './ConfigArea';
import { dhcpSnoopingArea } from './dhcpsnoop/area';
import { fexArea } from './fex/area';
import { fhrpArea } from './fhrp/area';
import { interfaceArea } from './interface/area';
import { ipSlaArea } from './ipsla/area';
import { loggingArea } from './logging/area';
import { multicastArea } from './multicast/area';
import { ntpArea } from './ntp/area';
import { portChannelArea } from './portchannel/area';
import { prefixListArea } from './prefixlist/area';
import { privateVlanArea } from './pvlan/area';
import { qosArea } from './qos/area';
import { routeMapArea } from './routemap/area';
import { snmpArea } from './snmp/area';
import { spanArea } from './span/area';
import { staticRouteArea } from './staticroute/area';
import { stpArea } from './stp/area';
import { vlanArea } from './vlan/area';
import { vpcArea } from './vpc/area';
import { vxlanArea } from './vxlan/area';

const areasById: Record<ConfigAreaId, ConfigArea> = {
  vlan: vlanArea,
  interface: interfaceArea,
  portchannel: portChannelArea,
  stp: stpArea,
  span: spanArea,
  pvlan: privateVlanArea,
  dhcpsnoop: dhcpSnoopingArea,
  acl: aclArea,
  qos: qosArea,
  staticroute: staticRouteArea,
  prefixlist: prefixListArea,
  routemap: routeMapArea,
  fhrp: fhrpArea,
  bfd: bfdArea,
  ipsla: ipSlaArea,
  vpc: vpcArea,
  vxlan: vxlanArea,
  fex: fexArea,
  multicast: multicastArea,
  snmp: snmpArea,
  ntp: ntpArea,
  logging: loggingArea,
  aaa: aaaArea,
  boot: bootArea,
};

export const configAreas = Object.values(areasById);

export function getConfigArea(areaId: ConfigAreaId): ConfigArea {
  return areasById[areaId];
}
