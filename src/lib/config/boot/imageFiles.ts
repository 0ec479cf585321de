import type { FlashFile } from '../../model/system';

/** A `package` is software that a boot variable cannot name. */
export const IMAGE_KINDS = ['system', 'kickstart', 'package'] as const;
export type ImageKind = (typeof IMAGE_KINDS)[number];

/** null for a file that is not software. */
export function getImageKind({ name, isDirectory }: FlashFile): ImageKind | null {
  if (isDirectory) return null;
  if (/\.(pkg|rpm|img|smu\.bin)$/i.test(name)) return 'package';
  if (/\.g?bin$/i.test(name)) return /kickstart/i.test(name) ? 'kickstart' : 'system';
  return /(^packages|\.SPA)\.conf$/i.test(name) ? 'system' : null;
}

/** `n5000-uk9-kickstart.7.3.8.N1.1.bin` gives `7.3.8.N1.1`; a renamed file gives null. */
export function getImageVersion(imageName: string | null): string | null {
  return /\.(\d+\.\d+.*)\.g?bin$/.exec(imageName ?? '')?.[1] ?? null;
}

/** An image outside `fileSystem` already has its own prefix. */
export function formatImageUrl(imageName: string | null, fileSystem: string): string | null {
  return imageName === null || imageName.includes(':') ? imageName : fileSystem + imageName;
}
