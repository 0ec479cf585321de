import type { BootInfo } from '../../model/system';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';

export type ImageUse = 'running' | 'nextReload' | 'configured';

/** The earliest boot that uses the file, or null. */
export function findImageUse(fileName: string, bootInfo: BootInfo): ImageUse | null {
  if (bootInfo.activePackages.includes(fileName)) return 'running';
  const uses = ['running', 'nextReload', 'configured'] as const;
  return uses.find((use) => Object.values(bootInfo[use]).includes(fileName)) ?? null;
}

export function listBootProblems({ running, nextReload, isInstallMode }: BootInfo): AreaProblem[] {
  const runningImage = running.systemImage;
  const nextImage = nextReload.systemImage;
  if (nextImage === null) {
    // Before 17.14 IOS-XE does not report its boot variable, and install mode needs no boot statement.
    if (isInstallMode) return [];
    return [createProblem('warning', 'boot.problem.unset')];
  }
  if (runningImage === null || runningImage === nextImage) return [];
  return [createProblem('warning', 'boot.problem.otherImage', { runningImage, nextImage })];
}
