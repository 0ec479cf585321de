export type Platform = 'nxos' | 'iosxe';

export const PLATFORM_NAMES: Record<Platform, string> = { nxos: 'NX-OS', iosxe: 'IOS-XE' };

export interface PlatformInfo {
  /** null on IOS-XE, whose hardware model omits it. */
  hostname: string | null;
  model: string | null;
  /** As the vendor writes it: `10.3(5)`, `17.15.1`. */
  osVersion: string | null;
  serial: string | null;
  uptimeSeconds: number | null;
  lastReloadReason: string | null;
}

export type SavedState = 'saved' | 'unsaved' | 'unknown';
