import type { NxosModule } from '../engine/NxosModule';
import { bootModule } from './boot';
import { usersModule } from './users';

export const managementModules: NxosModule[] = [usersModule, bootModule];
