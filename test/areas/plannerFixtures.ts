import type { ConfigArea } from '../../src/lib/config/ConfigArea';
import { NATIVE_PATH } from '../../src/lib/drivers/iosxe/paths';

export const RELEASE_17_15 = { major: 17, minor: 15, patch: 1 };

/** The request that merges `members` into the native model. */
export function createNativePatch(members: object) {
  return { method: 'PATCH' as const, path: NATIVE_PATH, body: { 'Cisco-IOS-XE-native:native': members } };
}

export function planOnBothPlatforms<Config extends object>(
  area: ConfigArea<Config>,
  currentConfig: Config,
  desiredConfig: Config,
) {
  return [
    ...(area.nxos?.planChange(currentConfig, desiredConfig) ?? []),
    ...(area.iosxe?.planChange(currentConfig, desiredConfig, RELEASE_17_15) ?? []),
  ];
}
