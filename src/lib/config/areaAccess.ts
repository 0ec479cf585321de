import { isReleaseAtLeast } from '../drivers/iosxe/release';
import type { Operation } from '../drivers/operation';
import type { SwitchDriver } from '../drivers/SwitchDriver';
import { LicenceError, SwitchError } from '../model/switchError';
import type { ConfigArea } from './ConfigArea';
import { hasEssentialsLicence } from './shared/iosxe/licence';

/** `releaseTooOld` areas can be viewed but not changed. */
export type AreaSupport = 'supported' | 'otherPlatform' | 'releaseTooOld';

export async function getAreaSupport(area: ConfigArea, driver: SwitchDriver): Promise<AreaSupport> {
  if (!area[driver.platform]) return 'otherPlatform';
  if (driver.platform === 'nxos') return 'supported';
  return isReleaseAtLeast(await driver.configReader.getRelease(), 17, 12) ? 'supported' : 'releaseTooOld';
}

/** The result holds readable secrets. Mask it before it is cached or stored. */
export async function readAreaConfig<Config extends object>(
  area: ConfigArea<Config>,
  driver: SwitchDriver,
): Promise<Config> {
  if (driver.platform === 'nxos' && area.nxos) return area.nxos.readConfig(driver.configReader);
  if (driver.platform === 'iosxe' && area.iosxe) return area.iosxe.readConfig(driver.configReader);
  throw createUnsupportedError(area, driver);
}

/** For screens. A read-back must not check the licence, or deleting an area's last object could not be verified. */
export async function readLicensedAreaConfig<Config extends object>(
  area: ConfigArea<Config>,
  driver: SwitchDriver,
): Promise<Config> {
  const config = await readAreaConfig(area, driver);
  const needsCheck = driver.platform === 'iosxe' && area.iosxe?.needsLicenceCheck?.(config);
  if (needsCheck && (await hasEssentialsLicence(driver.configReader))) throw new LicenceError(area.id);
  return config;
}

export async function planAreaChange<Config extends object>(
  area: ConfigArea<Config>,
  driver: SwitchDriver,
  currentConfig: Config,
  desiredConfig: Config,
): Promise<Operation[]> {
  if (driver.platform === 'nxos' && area.nxos) return area.nxos.planChange(currentConfig, desiredConfig);
  if (driver.platform === 'iosxe' && area.iosxe) {
    return area.iosxe.planChange(currentConfig, desiredConfig, await driver.configReader.getRelease());
  }
  throw createUnsupportedError(area, driver);
}

function createUnsupportedError(area: ConfigArea, driver: SwitchDriver): SwitchError {
  return new SwitchError('unsupported', `area ${area.id} does not exist on platform ${driver.platform}`);
}
