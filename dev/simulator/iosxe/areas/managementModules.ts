import type { DeviceModule } from '../DeviceModule';
import { aaaModule } from './aaaModule';
import { bootModule } from './bootModule';
import { loggingModule } from './loggingModule';
import { ntpModule } from './ntpModule';
import { snmpModule } from './snmpModule';
import { systemModule } from './systemModule';
import { userModule } from './userModule';

export const managementModules: DeviceModule[] = [
  systemModule,
  userModule,
  bootModule,
  snmpModule,
  loggingModule,
  ntpModule,
  aaaModule,
];
