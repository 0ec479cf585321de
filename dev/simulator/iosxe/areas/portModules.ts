import type { DeviceModule } from '../DeviceModule';
import { etherChannelModule } from './etherChannelModule';
import { interfaceModule } from './interfaceModule';
import { poeModule } from './poeModule';
import { switchportModule } from './switchportModule';

export const portModules: DeviceModule[] = [interfaceModule, switchportModule, etherChannelModule, poeModule];
