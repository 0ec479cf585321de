import type { BootImageSet, BootInfo } from '../../../model/system';
import { createShapeError } from '../../replyValues';

/** Removes `bootflash:/`, `bootflash:///` or `bootflash://sup-1/`. An image elsewhere keeps its file system. */
function findImageName(text: string, pattern: RegExp): string | null {
  return pattern.exec(text)?.[1]?.replace(/^bootflash:(\/\/[\w-]+(?=\/))?\/*/, '') ?? null;
}

/** With two supervisors, the first one's variables are used. */
function parseVariables(section: string): BootImageSet {
  return {
    systemImage: findImageName(section, /(?:nxos|system) variable = ([^\s;]+)/i),
    kickstartImage: findImageName(section, /kickstart variable = ([^\s;]+)/i),
  };
}

/** Parses the text of `show boot`. */
export function parseBootVariables(text: string): Pick<BootInfo, 'configured' | 'nextReload'> {
  if (!/boot variables/i.test(text))
    throw createShapeError('The show boot output', 'a list of boot variables');
  const [currentSection = '', nextReloadSection = ''] = text.split(/Boot Variables on next reload/i);
  return { configured: parseVariables(currentSection), nextReload: parseVariables(nextReloadSection) };
}

/** Parses the text of `show version`. An unknown running image is an error, because it could then be deleted. */
export function parseRunningImages(text: string): BootImageSet {
  const systemImage = findImageName(text, /(?:nxos|system) image file is: *(\S+)/i);
  if (!systemImage) throw createShapeError('The image file in show version', 'present');
  return { systemImage, kickstartImage: findImageName(text, /kickstart image file is: *(\S+)/i) };
}
