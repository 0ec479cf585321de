import type { DeviceModule } from '../DeviceModule';
import { bfdModule } from './bfdModule';
import { gatewayGroupModule } from './gatewayGroupModule';
import { ipSlaModule } from './ipSlaModule';
import { routingPolicyModule } from './routingPolicyModule';
import { staticRouteModule } from './staticRouteModule';
import { vrfModule } from './vrfModule';

export const routingModules: DeviceModule[] = [
  vrfModule,
  staticRouteModule,
  routingPolicyModule,
  gatewayGroupModule,
  bfdModule,
  ipSlaModule,
];
