import type { DeviceModule } from '../DeviceModule';
import { staticRouteModule } from './staticRouteModule';
import { vrfModule } from './vrfModule';

export const routingModules: DeviceModule[] = [vrfModule, staticRouteModule];
