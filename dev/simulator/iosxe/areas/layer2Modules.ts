import type { DeviceModule } from '../DeviceModule';
import { spanningTreeModule } from './spanningTreeModule';
import { vlanModule } from './vlanModule';
import { vtpModule } from './vtpModule';

export const layer2Modules: DeviceModule[] = [vlanModule, vtpModule, spanningTreeModule];
