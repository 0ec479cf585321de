import type { DeviceModule } from '../DeviceModule';

export const fabricModules: DeviceModule[] = [];
