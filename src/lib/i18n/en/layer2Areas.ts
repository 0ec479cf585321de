import { dhcpSnoopingArea } from './dhcpSnoopingArea';
import { privateVlanArea } from './privateVlanArea';
import { spanArea } from './spanArea';
import { stpArea } from './stpArea';

export const layer2Areas = {
  ports: 'Ports',
  choosePorts: 'Choose at least one port.',
  portCount_one: '{{count}} port',
  portCount_other: '{{count}} ports',
  stp: stpArea,
  span: spanArea,
  pvlan: privateVlanArea,
  dhcp: dhcpSnoopingArea,
} as const;
