import type { Platform } from '../model/platform';
import { createIosxeDriver } from './iosxe/createIosxeDriver';
import { createNxosDriver } from './nxos/createNxosDriver';
import type { DriverOptions, SwitchDriver } from './SwitchDriver';

export function createDriver(platform: Platform, options: DriverOptions): SwitchDriver {
  return platform === 'nxos' ? createNxosDriver(options) : createIosxeDriver(options);
}
