import type { DeviceModule } from '../DeviceModule';
import { dhcpSnoopingModule } from './dhcpSnoopingModule';
import { monitorModule } from './monitorModule';
import { privateVlanModule } from './privateVlanModule';
import { spanningTreeModule } from './spanningTreeModule';
import { vlanModule } from './vlanModule';
import { vtpModule } from './vtpModule';

export const layer2Modules: DeviceModule[] = [
  vlanModule,
  vtpModule,
  spanningTreeModule,
  monitorModule,
  privateVlanModule,
  dhcpSnoopingModule,
];
