import type { FlashReader } from './createFlashReader';
import type { RestconfClient } from './createRestconfClient';
import type { SystemReader } from './createSystemReader';

/** What the driver's read and write methods share for one connection. */
export interface DriverContext {
  client: RestconfClient;
  system: SystemReader;
  flash: FlashReader;
  getCurrentTime(): number;
}
