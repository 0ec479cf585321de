import type { JsonObject } from '../datastore/json';
import type { PathSegment } from '../datastore/resourcePath';
import type { DeviceModule } from '../DeviceModule';
import { includeSince } from '../release';
import type { DeviceState } from '../state/DeviceState';
import { formatDateTime } from './leafValues';

const MOUNT_DIRECTORY = '/mnt/sd3/user/';
const FLASH_KILOBYTES = 11_087_104;
const SYSTEM_KILOBYTES = 612_480;

function createPartition(name: string, totalKilobytes: number, usedKilobytes: number): JsonObject {
  return {
    name,
    'total-size': String(totalKilobytes),
    'used-size': String(usedKilobytes),
    'used-percent': Math.round((usedKilobytes / totalKilobytes) * 100),
    'is-primary': name === 'flash:',
    'is-writable': true,
  };
}

/** The listing is recursive and has mount paths, yet one file is requested by its bare name. */
function createFlashContent({ files, bootTime }: DeviceState, segments: PathSegment[]): JsonObject[] {
  const requestedPath = segments.find(({ name }) => name === 'partition-content')?.keyValues?.[0];
  const pathPrefix = requestedPath === undefined || requestedPath.startsWith('/') ? MOUNT_DIRECTORY : '';
  return [
    { name: 'core', sizeBytes: 4096, type: 'directory', modifiedAt: bootTime },
    { name: 'core/.callhome', sizeBytes: 1, type: 'file', modifiedAt: bootTime },
    ...[...files].map(([name, { sizeBytes, modifiedAt }]) => ({ name, sizeBytes, type: 'file', modifiedAt })),
  ].map(({ name, sizeBytes, type, modifiedAt }) => ({
    'full-path': pathPrefix + name,
    size: String(sizeBytes),
    type,
    'modified-time': formatDateTime(modifiedAt),
  }));
}

function createFileSystemData(state: DeviceState, segments: PathSegment[]): JsonObject {
  const fileBytes = [...state.files.values()].reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const partitions = [
    createPartition('crashinfo:', 1_612_672, 94_208),
    {
      ...createPartition('flash:', FLASH_KILOBYTES, SYSTEM_KILOBYTES + Math.ceil(fileBytes / 1024)),
      ...includeSince(state.definition, '17.5', { 'partition-content': createFlashContent(state, segments) }),
    },
  ];
  return { 'q-filesystem': [{ fru: 'fru-rp', slot: 0, bay: 0, chassis: -1, partitions }] };
}

export const flashModule: DeviceModule = {
  operationalData: { 'Cisco-IOS-XE-platform-software-oper:cisco-platform-software': createFileSystemData },
};
