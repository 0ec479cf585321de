import type { ProcessUsage, SystemResources } from '../../../model/hardware';
import { readNumber, readRows, readString, requireObject } from '../../replyValues';
import { requireNumber } from './leafValues';

/** Uses the one-minute average, because serving the poll itself inflates the five-second figure. */
export function parseCpuPercent(value: unknown): number | null {
  const utilization = requireObject(value ?? {}, 'cpu-utilization');
  return readNumber(utilization['one-minute']) ?? readNumber(utilization['five-seconds']);
}

/** Only the Processor pool counts; `lsmpi_io` is almost full on a healthy switch. */
export function parseMemory(pools: unknown): Omit<SystemResources, 'cpuPercent'> {
  const pool = readRows(pools, 'memory-statistic').find(({ name }) => name === 'Processor');
  return {
    memoryUsedBytes: readNumber(pool?.['used-memory']),
    memoryTotalBytes: readNumber(pool?.['total-memory']),
  };
}

/** Busiest first. */
export function parseProcesses(processes: unknown): ProcessUsage[] {
  return readRows(processes, 'cpu-usage-process')
    .map((process) => {
      const processId = requireNumber(process.pid, 'cpu-usage-process/pid');
      const name = readString(process.name) ?? String(processId);
      return { processId, name, cpuPercent: readNumber(process['five-seconds']) };
    })
    .sort((left, right) => (right.cpuPercent ?? 0) - (left.cpuPercent ?? 0));
}
