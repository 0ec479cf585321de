import type { NxosModule } from '../engine/NxosModule';
import { dhcpSnoopingModule } from './dhcpSnooping';
import { macTableModule } from './macTable';
import { monitorSessionsModule } from './monitorSessions';
import { privateVlansModule } from './privateVlans';
import { spanningTreeModule } from './spanningTree';
import { vlansModule } from './vlans';

export const layer2Modules: NxosModule[] = [
  vlansModule,
  macTableModule,
  spanningTreeModule,
  monitorSessionsModule,
  privateVlansModule,
  dhcpSnoopingModule,
];
