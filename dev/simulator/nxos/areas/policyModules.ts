import type { NxosModule } from '../engine/NxosModule';

export const policyModules: NxosModule[] = [];
