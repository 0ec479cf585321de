import type { NxosModule } from '../engine/NxosModule';
import { macTableModule } from './macTable';
import { spanningTreeModule } from './spanningTree';
import { vlansModule } from './vlans';

export const layer2Modules: NxosModule[] = [vlansModule, macTableModule, spanningTreeModule];
