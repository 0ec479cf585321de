import type { FlashFile, FlashListing } from '../../model/system';
import type { RestconfClient } from './createRestconfClient';
import type { SystemReader } from './createSystemReader';
import { parseFlashFiles, parseFlashPartition, type FlashPartition } from './parsers/parseFlash';
import { encodeKeys } from './paths';
import { getPartitionContentPath, PARTITIONS_PATH } from './readPaths';
import { assertReleaseAtLeast, isReleaseAtLeast } from './release';

export const CHECKPOINT_SUFFIX = '.cfg';

export interface FlashReader {
  /** Read once per connection. */
  getFileSystem(): Promise<string>;
  readListing(): Promise<FlashListing>;
  /** Looks up one file. A whole listing is slow and floods the switch's log with SELinux alerts. */
  findFile(fileName: string): Promise<FlashFile | null>;
}

export function createFlashReader(client: RestconfClient, system: SystemReader): FlashReader {
  let knownPartition: FlashPartition | null = null;

  async function readPartition(): Promise<FlashPartition> {
    knownPartition = parseFlashPartition(await client.readNode(PARTITIONS_PATH));
    return knownPartition;
  }

  async function getPartition(): Promise<FlashPartition> {
    return knownPartition ?? readPartition();
  }

  return {
    getFileSystem: async () => (await getPartition()).fileSystem,

    async readListing() {
      const release = await system.getRelease();
      assertReleaseAtLeast(release, 17, 5);
      const { locationKeys, ...partition } = await readPartition();
      const files = parseFlashFiles(
        await client.readNode(getPartitionContentPath(locationKeys, partition.fileSystem)),
      );
      const isSizeInBytes = isReleaseAtLeast(release, 17, 9);
      return {
        ...partition,
        files: isSizeInBytes ? files : files.map((file) => ({ ...file, sizeBytes: null })),
      };
    },

    async findFile(fileName) {
      const { locationKeys, fileSystem } = await getPartition();
      const filePath = `${getPartitionContentPath(locationKeys, fileSystem)}=${encodeKeys(fileName)}`;
      return parseFlashFiles(await client.readNode(filePath))[0] ?? null;
    },
  };
}
