import pLimit from 'p-limit';
import type { AreaProblem, ConfigAreaId } from '../config/ConfigArea';
import { configAreas } from '../config/configAreas';
import type { SwitchDriver } from '../drivers/SwitchDriver';
import type { PortChannel, Transceiver } from '../model/interfaces';
import type { SpanningTree } from '../model/layer2';
import type { Platform } from '../model/platform';
import { isConnectionError } from '../model/switchError';
import { deduplicateReads } from './deduplicateReads';

/** Leaves the connection free for the overview's poll and for a screen that a finding opens. */
const MAX_CONCURRENT_CHECKS = 2;

/** A read that has neither data nor an error is pending. */
export interface CheckInput<Data> {
  data?: Data | null;
  error?: unknown;
}

type DiagnosticData = Record<ConfigAreaId, AreaProblem[]> & {
  transceivers: Transceiver[];
  portChannels: PortChannel[];
  spanningTree: SpanningTree;
};

export type DiagnosticReads = { [Name in keyof DiagnosticData]?: CheckInput<DiagnosticData[Name]> };

export function listCheckedAreas(platform: Platform) {
  return configAreas.flatMap(({ id, readProblems, [platform]: planner }) =>
    planner && readProblems ? { id, readProblems } : [],
  );
}

/** Reads what the overview lacks, and reports the results so far after each read. It never rejects. */
export async function readDiagnostics(
  switchDriver: SwitchDriver,
  onProgress: (reads: DiagnosticReads) => void,
): Promise<DiagnosticReads> {
  const driver = deduplicateReads(switchDriver);
  const limitConcurrency = pLimit(MAX_CONCURRENT_CHECKS);
  let reads: DiagnosticReads = {};
  let connectionError: unknown;

  async function captureInput<Data>(readData: () => Promise<Data>): Promise<CheckInput<Data>> {
    // Each remaining read would otherwise wait for its own timeout.
    if (connectionError) return { error: connectionError };
    try {
      return { data: await readData() };
    } catch (error) {
      if (isConnectionError(error)) connectionError = error;
      return { error };
    }
  }

  async function readInput<Name extends keyof DiagnosticData>(
    name: Name,
    readData: () => Promise<DiagnosticData[Name]>,
  ): Promise<void> {
    const input = await limitConcurrency(() => captureInput(readData));
    reads = { ...reads, [name]: input };
    onProgress(reads);
  }

  await Promise.all([
    readInput('portChannels', () => driver.getPortChannels()),
    readInput('spanningTree', () => driver.getSpanningTree()),
    readInput('transceivers', () => driver.getTransceivers()),
    ...listCheckedAreas(driver.platform).map(({ id, readProblems }) =>
      readInput(id, () => readProblems(driver)),
    ),
  ]);
  return reads;
}
