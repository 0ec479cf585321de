import type { NxosModule } from '../engine/NxosModule';
import { arpTableModule } from './arpTable';
import { bfdModule } from './bfd';
import { gatewayGroupsModule } from './gatewayGroups';
import { ipSlaModule } from './ipSla';
import { routeTableModule } from './routeTable';
import { routingPoliciesModule } from './routingPolicies';
import { staticRoutesModule } from './staticRoutes';
import { vrfsModule } from './vrfs';

export const routingModules: NxosModule[] = [
  vrfsModule,
  staticRoutesModule,
  routeTableModule,
  arpTableModule,
  routingPoliciesModule,
  gatewayGroupsModule,
  bfdModule,
  ipSlaModule,
];
