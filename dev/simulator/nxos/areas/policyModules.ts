import type { NxosModule } from '../engine/NxosModule';
import { accessListsModule } from './accessLists';
import { qosModule } from './qos';

export const policyModules: NxosModule[] = [accessListsModule, qosModule];
