import type { SwitchDefinition } from '../../SwitchDefinition';
import type { JsonObject } from '../datastore/json';
import type { DeviceState } from './DeviceState';

export interface FlashFile {
  sizeBytes: number;
  modifiedAt: number;
  /** Present in a copy of a configuration. */
  config?: JsonObject;
}

/** File names pad every part of the version: 17.15.01. */
export function formatImageVersion(osVersion: string): string {
  return osVersion.replace(/\d+/g, (digits) => digits.padStart(2, '0'));
}

/** The running release's packages, in bytes by file name. */
export function getPackageSizes(osVersion: string): Record<string, number> {
  const version = formatImageVersion(osVersion);
  return {
    [`cat9k-rpbase.${version}.SPA.pkg`]: 1_105_154_048,
    [`cat9k-rpboot.${version}.SPA.pkg`]: 58_714_302,
    [`cat9k-srdriver.${version}.SPA.pkg`]: 38_843_392,
    [`cat9k-webui.${version}.SPA.pkg`]: 19_275_776,
  };
}

/** The flash of a switch in install mode, with an earlier release's image left behind. */
export function createFlashFiles(
  { osVersion }: SwitchDefinition,
  modifiedAt: number,
): Map<string, FlashFile> {
  const sizesByName = {
    'packages.conf': 7_585,
    ...getPackageSizes(osVersion),
    [`cat9k_iosxe.${formatImageVersion(osVersion)}.SPA.bin`]: 1_279_438_112,
    'cat9k_iosxe.16.09.08.SPA.bin': 704_318_215,
    nvram_config: 2_097_152,
    'vlan.dat': 1_036,
  };
  return new Map(Object.entries(sizesByName).map(([name, sizeBytes]) => [name, { sizeBytes, modifiedAt }]));
}

/** Returns the file name in `flash:name` or `flash:/name`, or null for another file system. */
export function parseFlashUrl(url: string): string | null {
  return /^(?:boot)?flash:\/?(.+)$/.exec(url)?.[1] ?? null;
}

export function writeConfigFile(state: DeviceState, fileName: string, config: JsonObject): void {
  const sizeBytes = JSON.stringify(config).length;
  state.files.set(fileName, { sizeBytes, modifiedAt: state.getCurrentTime(), config });
}
