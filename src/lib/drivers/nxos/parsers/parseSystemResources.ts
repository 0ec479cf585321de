import type { SystemResources } from '../../../model/hardware';
import { createShapeError, readNumber, requireObject } from '../../replyValues';

function readKibibytes(value: unknown): number | null {
  const kibibytes = readNumber(value);
  return kibibytes === null ? null : kibibytes * 1024;
}

export function parseSystemResources(body: unknown): SystemResources {
  const resources = requireObject(body, 'The show system resources body');
  const idlePercent = readNumber(resources.cpu_state_idle);
  const memoryTotalBytes = readKibibytes(resources.memory_usage_total);
  if (idlePercent === null && memoryTotalBytes === null) {
    throw createShapeError('cpu_state_idle or memory_usage_total', 'a number');
  }
  return {
    cpuPercent: idlePercent === null ? null : Number((100 - idlePercent).toFixed(2)),
    memoryUsedBytes: readKibibytes(resources.memory_usage_used),
    memoryTotalBytes,
  };
}
