import { dhcp } from './areas/dhcp';
import { pvlan } from './areas/pvlan';
import { span } from './areas/span';
import { stp } from './areas/stp';

export const layer2Areas = {
  ports: 'Ports',
  choosePorts: 'Choose at least one port.',
  portCount_one: '{{count}} port',
  portCount_other: '{{count}} ports',
  stp,
  span,
  pvlan,
  dhcp,
} as const;
