import type { NxosModule } from '../engine/NxosModule';
import { aaaModule } from './aaa';
import { bootModule } from './boot';
import { loggingModule } from './logging';
import { ntpModule } from './ntp';
import { snmpModule } from './snmp';
import { usersModule } from './users';

export const managementModules: NxosModule[] = [
  usersModule,
  aaaModule,
  snmpModule,
  ntpModule,
  loggingModule,
  bootModule,
];
