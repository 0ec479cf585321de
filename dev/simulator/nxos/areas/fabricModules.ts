import type { NxosModule } from '../engine/NxosModule';
import { evpnModule } from './evpn';
import { fexModule } from './fex';
import { multicastModule } from './multicast';
import { vpcModule } from './vpc';
import { vxlanModule } from './vxlan';

export const fabricModules: NxosModule[] = [vpcModule, vxlanModule, evpnModule, fexModule, multicastModule];
