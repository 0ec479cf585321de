import type { NxosModule } from '../engine/NxosModule';
import { checkpointsModule } from './checkpoints';
import { configFilesModule } from './configFiles';
import { featuresModule } from './features';
import { hardwareModule } from './hardware';
import { systemModule } from './system';

export const systemModules: NxosModule[] = [
  systemModule,
  hardwareModule,
  featuresModule,
  configFilesModule,
  checkpointsModule,
];
