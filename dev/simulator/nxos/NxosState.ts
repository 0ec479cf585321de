import type { CounterBank } from '../counters';
import type { DeviceOptions } from '../SimulatedDevice';
import type { ConfigNode } from './engine/configTree';
import type { Registry } from './engine/createRegistry';

export interface Checkpoint {
  name: string;
  description: string;
  createdBy: string;
  createdAt: number;
  config: ConfigNode;
  sizeBytes: number;
}

export interface RollbackRecord {
  checkpointName: string;
  username: string;
  startedAt: number;
  patch: string[];
  isSuccessful: boolean;
}

/** The state of one simulated NX-OS switch. Times are epoch milliseconds. */
export interface NxosState extends DeviceOptions {
  registry: Registry;
  /** The running configuration. A rollback replaces the whole tree. */
  config: ConfigNode;
  startupConfig: ConfigNode;
  checkpoints: Checkpoint[];
  lastRollback: RollbackRecord | null;
  bootedAt: number;
  counters: CounterBank;
  errDisabledNames: Set<string>;
  /** The last recorded state of each interface, by name. */
  linkHistory: Map<string, { isUp: boolean; changedAt: number | null }>;
  deletedFileNames: Set<string>;
  logLines: string[];
}
