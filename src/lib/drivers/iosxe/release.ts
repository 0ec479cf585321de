import { t } from '../../i18n/i18n';
import { SwitchError } from '../../model/switchError';

export interface IosxeRelease {
  major: number;
  minor: number;
  patch: number;
}

export function isReleaseAtLeast(release: IosxeRelease, major: number, minor: number): boolean {
  return release.major > major || (release.major === major && release.minor >= minor);
}

/** Reads `17.15.6`, `16.12.3a` and the zero-padded `26.01.01.0.340`. */
export function parseRelease(version: string): IosxeRelease | null {
  const match = /^(\d+)\.(\d+)\.(\d+)/.exec(version);
  return match ? { major: Number(match[1]), minor: Number(match[2]), patch: Number(match[3]) } : null;
}

export function isSameRelease(left: IosxeRelease, right: IosxeRelease | null): boolean {
  return left.major === right?.major && left.minor === right.minor && left.patch === right.patch;
}

export function assertReleaseAtLeast(release: IosxeRelease, major: number, minor: number): void {
  if (isReleaseAtLeast(release, major, minor)) return;
  const requiredRelease = `${major}.${minor}`;
  throw new SwitchError(
    'unsupported',
    `release must be at least ${requiredRelease}; received ${release.major}.${release.minor}`,
    t('drivers.requiresIosxeRelease', { requiredRelease }),
  );
}
