import { SwitchError } from '../../../model/switchError';
import type { FlashFile, FlashListing } from '../../../model/system';
import { readNumber, readRows } from '../../replyValues';
import { readTime, requireString } from './leafValues';

export interface FlashPartition extends Omit<FlashListing, 'files'> {
  /** The keys of the `q-filesystem` entry that holds the partition. */
  locationKeys: string[];
}

const BYTES_PER_KILOBYTE = 1024;

/** Finds the active supervisor's flash: `flash:` on a stackable switch and `bootflash:` on a chassis. */
export function parseFlashPartition(locations: unknown): FlashPartition {
  const candidates = readRows(locations, 'q-filesystem').flatMap((location) =>
    readRows(location.partitions, 'partitions')
      .map((partition) => ({ location, partition, name: requireString(partition.name, 'partitions/name') }))
      .filter(({ name }) => name === 'flash:' || name === 'bootflash:'),
  );
  const flash = candidates.find(({ partition }) => partition['is-primary'] === true) ?? candidates[0];
  if (!flash) throw new SwitchError('unsupported', 'q-filesystem has no flash: or bootflash: partition');

  const totalKilobytes = readNumber(flash.partition['total-size']);
  const usedKilobytes = readNumber(flash.partition['used-size']);
  return {
    locationKeys: ['fru', 'slot', 'bay', 'chassis'].map((key) =>
      requireString(flash.location[key], `q-filesystem/${key}`),
    ),
    fileSystem: flash.name,
    totalBytes: totalKilobytes === null ? null : totalKilobytes * BYTES_PER_KILOBYTE,
    freeBytes:
      totalKilobytes === null || usedKilobytes === null
        ? null
        : (totalKilobytes - usedKilobytes) * BYTES_PER_KILOBYTE,
  };
}

/** Returns the top directory, as `dir` does. The reply is recursive, below a mount point that varies by chassis. */
export function parseFlashFiles(content: unknown): FlashFile[] {
  const entries = readRows(content, 'partition-content').map((row) => ({
    row,
    segments: requireString(row['full-path'], 'partition-content/full-path').split('/'),
  }));
  const topDepth = entries.reduce((depth, { segments }) => Math.min(depth, segments.length), Infinity);
  return entries
    .filter(({ segments }) => segments.length === topDepth)
    .map(({ row, segments }) => ({
      name: segments.at(-1) ?? '',
      sizeBytes: readNumber(row.size),
      modifiedAt: readTime(row['modified-time']),
      isDirectory: row.type === 'directory',
    }));
}
