import type { DeviceModule } from '../DeviceModule';

export const loggingModule: DeviceModule = {
  subtrees: { 'logging/history': {} },

  createInitialConfig: () => ({ logging: { history: { size: 200, 'severity-level': 'informational' } } }),
};
