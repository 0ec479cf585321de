import type { DeviceModule } from '../DeviceModule';
import { addressTableModule } from './addressTableModule';
import { checkpointModule } from './checkpointModule';
import { environmentModule } from './environmentModule';
import { flashModule } from './flashModule';
import { hardwareModule } from './hardwareModule';
import { interfaceStateModule } from './interfaceStateModule';
import { monitoringModule } from './monitoringModule';
import { neighbourModule } from './neighbourModule';
import { resourceUsageModule } from './resourceUsageModule';
import { routingStateModule } from './routingStateModule';
import { spanningTreeStateModule } from './spanningTreeStateModule';
import { switchportStateModule } from './switchportStateModule';
import { syslogHistoryModule } from './syslogHistoryModule';
import { transceiverModule } from './transceiverModule';

export const operationalModules: DeviceModule[] = [
  addressTableModule,
  checkpointModule,
  environmentModule,
  flashModule,
  hardwareModule,
  interfaceStateModule,
  monitoringModule,
  neighbourModule,
  resourceUsageModule,
  routingStateModule,
  spanningTreeStateModule,
  switchportStateModule,
  syslogHistoryModule,
  transceiverModule,
];
