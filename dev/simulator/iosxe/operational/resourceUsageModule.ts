import { computeOscillatingValue } from '../../counters';
import type { JsonObject } from '../datastore/json';
import type { DeviceModule } from '../DeviceModule';
import type { DeviceState } from '../state/DeviceState';

const PROCESSOR_POOL_BYTES = 1_326_519_612;
const PROCESSES = [
  { pid: 9, name: 'Check heaps', loadShare: 0.03 },
  { pid: 38, name: 'ARP Input', loadShare: 0.06 },
  { pid: 84, name: 'IOSD ipc task', loadShare: 0.12 },
  { pid: 131, name: 'IOSXE-RP Punt Service Process', loadShare: 0.18 },
  { pid: 212, name: 'CDP Protocol', loadShare: 0.04 },
  { pid: 226, name: 'IP Input', loadShare: 0.09 },
  { pid: 247, name: 'Spanning Tree', loadShare: 0.27 },
  { pid: 402, name: 'SNMP ENGINE', loadShare: 0.08 },
];

function createCpuData({ definition, bootTime, getCurrentTime }: DeviceState): JsonObject {
  const { cpuPercent, name } = definition;
  const currentPercent = Math.min(computeOscillatingValue(cpuPercent, `cpu ${name}`, getCurrentTime()), 100);
  const minutePercent = (currentPercent + cpuPercent) / 2;
  return {
    'cpu-utilization': {
      'five-seconds': Math.round(currentPercent),
      'five-seconds-intr': 0,
      'one-minute': Math.round(minutePercent),
      'five-minutes': Math.round(cpuPercent),
      'cpu-usage-processes': {
        'cpu-usage-process': PROCESSES.map(({ loadShare, ...keys }) => ({
          ...keys,
          tty: 0,
          'total-run-time': (((getCurrentTime() - bootTime) * cpuPercent * loadShare) / 100).toFixed(0),
          'five-seconds': (currentPercent * loadShare).toFixed(2),
          'one-minute': (minutePercent * loadShare).toFixed(2),
          'five-minutes': (cpuPercent * loadShare).toFixed(2),
        })),
      },
    },
  };
}

function createMemoryPool(name: string, totalBytes: number, usedPercent: number): JsonObject {
  const usedBytes = Math.round((totalBytes * usedPercent) / 100);
  return {
    name,
    'total-memory': String(totalBytes),
    'used-memory': String(usedBytes),
    'free-memory': String(totalBytes - usedBytes),
  };
}

export const resourceUsageModule: DeviceModule = {
  operationalData: {
    'Cisco-IOS-XE-process-cpu-oper:cpu-usage': createCpuData,
    'Cisco-IOS-XE-memory-oper:memory-statistics': ({ definition }) => ({
      'memory-statistic': [
        createMemoryPool('Processor', PROCESSOR_POOL_BYTES, definition.memoryPercent),
        createMemoryPool('reserve Processor', 102_404, 0.1),
        // This pool is almost full on a healthy switch.
        createMemoryPool('lsmpi_io', 6_295_128, 99.98),
      ],
    }),
  },
};
