import type { SwitchDefinition } from '../SwitchDefinition';
import type { JsonObject } from './datastore/json';

type Software = Pick<SwitchDefinition, 'osVersion'>;

function getReleaseRank(version: string): number {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  return major * 100 + minor;
}

/** `release` is `major.minor`. */
export function isReleaseAtLeast({ osVersion }: Software, release: string): boolean {
  return getReleaseRank(osVersion) >= getReleaseRank(release);
}

/** Returns `members` on `release` and later, and undefined before it. */
export function includeSince(
  software: Software,
  release: string,
  members: JsonObject,
): JsonObject | undefined {
  return isReleaseAtLeast(software, release) ? members : undefined;
}
