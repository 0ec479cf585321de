import type { NxosModule } from '../engine/NxosModule';
import { vpcModule } from './vpc';

export const fabricModules: NxosModule[] = [vpcModule];
