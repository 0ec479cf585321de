import type { CounterBank } from '../../counters';
import type { DeviceOptions } from '../../SimulatedDevice';
import type { JsonObject } from '../datastore/json';
import type { FlashFile } from './flashFiles';
import type { InterfaceState } from './interfaceStates';
import type { LogMessage } from './syslog';

/** Times are epoch milliseconds. Maps are keyed by interface or file name. */
export interface DeviceState extends DeviceOptions {
  bootTime: number;
  /** The members of `native`. It is replaced, never mutated, so a reference to it is a snapshot. */
  config: JsonObject;
  startupConfig: JsonObject;
  /** Derived from `config` and the cabling after each change. */
  interfaces: Map<string, InterfaceState>;
  errDisabledNames: Set<string>;
  linkChanges: Map<string, { changedAt: number; flapCount: number }>;
  topologyChanges: { changedAt: number; count: number };
  stpDisabledVlanIds: Set<number>;
  counters: CounterBank;
  counterClearTimes: Map<string, number>;
  files: Map<string, FlashFile>;
  /** Oldest first. */
  log: LogMessage[];
  /** Replaces the running configuration as a rollback does: with side effects, without validation. */
  restoreConfig(config: JsonObject): void;
}
