import type { SwitchDefinition } from './SwitchDefinition';

export interface SimulatorRequest {
  method: string;
  path: string;
  /** Names are lower case. */
  headers: Record<string, string>;
  body?: string;
}

export interface SimulatorResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** `checkpoint` creates one. `action` is any other write that edits no configuration, such as a deletion. */
export type RequestKind = 'read' | 'checkpoint' | 'config' | 'rollback' | 'save' | 'action';

/** Faults inside the switch's software. Each lasts until it is reset, unless its comment says otherwise. */
export interface DeviceFaults {
  failCheckpoint: boolean;
  failRollback: boolean;
  failSave: boolean;
  /** Accepts this many configuration commands or edits, refuses the next one, then resets to null. */
  failAfterOperationCount: number | null;
  /** Configuration is acknowledged and then dropped, so only a read-back notices. */
  discardConfig: boolean;
}

export interface DeviceOptions {
  definition: SwitchDefinition;
  /** Read on every request; the owner mutates it. */
  faults: DeviceFaults;
  /** Epoch milliseconds. */
  getCurrentTime(): number;
}

/** One platform's software, from HTTP request to HTTP response. Network faults are applied around it. */
export interface SimulatedDevice {
  handleRequest(request: SimulatorRequest): SimulatorResponse;
  classifyRequest(request: SimulatorRequest): RequestKind;
  /** CLI text on NX-OS and the native datastore as JSON on IOS-XE. Equal configurations give equal strings. */
  getRunningConfig(): string;
  getStartupConfig(): string;
  getCheckpointNames(): string[];
  /** Creates a checkpoint as another operator. */
  addCheckpoint(name: string): void;
  /** Creates or renames a VLAN as another operator. */
  setVlanName(vlanId: number, name: string): void;
  /** Edits as another operator: CLI commands on NX-OS, RESTCONF writes on IOS-XE. Throws if one is refused. */
  applyOperatorEdit(operations: (string | { method: string; path: string; body?: object })[]): void;
  clearCounters(): void;
}
