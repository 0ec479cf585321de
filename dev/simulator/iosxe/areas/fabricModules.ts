import type { DeviceModule } from '../DeviceModule';
import { multicastModule } from './multicastModule';
import { vxlanModule } from './vxlanModule';

export const fabricModules: DeviceModule[] = [vxlanModule, multicastModule];
