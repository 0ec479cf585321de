import type { DeviceModule } from '../DeviceModule';
import { aclModule } from './aclModule';
import { qosModule } from './qosModule';

export const policyModules: DeviceModule[] = [aclModule, qosModule];
