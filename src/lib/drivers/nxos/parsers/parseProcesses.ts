import type { ProcessUsage } from '../../../model/hardware';
import { readNumber, readString } from '../../replyValues';
import { parseRows, readBodyTable, readQuantity } from '../nxosValues';

export function parseProcesses(body: unknown): ProcessUsage[] {
  return parseRows(readBodyTable(body, 'process_cpu'), (row) => {
    const processId = readNumber(row.pid);
    const name = readString(row.process);
    if (processId === null || !name) return null;
    return {
      processId,
      name,
      cpuPercent: readQuantity(row.onesec ?? row.onesec_percent),
    };
  });
}
