export interface IosxeRelease {
  major: number;
  minor: number;
  patch: number;
}

export function isReleaseAtLeast(release: IosxeRelease, major: number, minor: number): boolean {
  return release.major > major || (release.major === major && release.minor >= minor);
}
