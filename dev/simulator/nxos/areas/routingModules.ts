import type { NxosModule } from '../engine/NxosModule';
import { arpTableModule } from './arpTable';
import { routeTableModule } from './routeTable';
import { staticRoutesModule } from './staticRoutes';
import { vrfsModule } from './vrfs';

export const routingModules: NxosModule[] = [
  vrfsModule,
  staticRoutesModule,
  routeTableModule,
  arpTableModule,
];
