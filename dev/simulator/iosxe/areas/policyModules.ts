import type { DeviceModule } from '../DeviceModule';

export const policyModules: DeviceModule[] = [];
