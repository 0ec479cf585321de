import type { DeviceAlarm, Environment, SystemResources } from './hardware';
import type { SwitchInterface } from './interfaces';
import type { PlatformInfo, SavedState } from './platform';
import type { ReadResult } from './readResult';

/** One poll of a switch, shared by the Dashboard and the interface views. */
export interface Overview {
  /** Epoch milliseconds on the phone's clock. */
  capturedAt: number;
  platformInfo: ReadResult<PlatformInfo>;
  interfaces: ReadResult<SwitchInterface[]>;
  resources: ReadResult<SystemResources>;
  environment: ReadResult<Environment>;
  deviceAlarms: DeviceAlarm[];
  /** null where the platform needs a request of its own; see SwitchDriver.getSavedState. */
  savedState: SavedState | null;
}
