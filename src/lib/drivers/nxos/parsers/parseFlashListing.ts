import type { FlashFile, FlashListing } from '../../../model/system';
import { createShapeError, readNumber } from '../../replyValues';
import { parseSwitchTime } from './parseSwitchTime';

export const FLASH_FILE_SYSTEM = 'bootflash:';

const FILE_LINE_PATTERN = /^[ \t]*(\d+) +(\w{3} +\d+ [\d:]+ \d{4}) +(.*\S)/gm;

function parseFile([, size, time, name = '']: RegExpMatchArray): FlashFile {
  return {
    name: name.replace(/\/$/, ''),
    sizeBytes: readNumber(size),
    modifiedAt: parseSwitchTime(time, 'MMM D HH:mm:ss YYYY'),
    isDirectory: name.endsWith('/'),
  };
}

export function parseFlashListing(text: string): FlashListing {
  const files = Array.from(text.matchAll(FILE_LINE_PATTERN), parseFile);
  const totalBytes = readNumber(/(\d+) bytes total/.exec(text)?.[1]);
  if (files.length === 0 && totalBytes === null) throw createShapeError('The dir output', 'a file listing');
  return {
    fileSystem: FLASH_FILE_SYSTEM,
    totalBytes,
    freeBytes: readNumber(/(\d+) bytes free/.exec(text)?.[1]),
    files,
  };
}
