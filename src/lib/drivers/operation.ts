import type { SwitchError } from '../model/switchError';

/** One NX-OS configuration command. Leading spaces indent the preview and are not sent. */
export type CliCommand = string;

export interface RestconfWrite {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Starts with `/restconf/`; keys are percent-encoded once. */
  path: string;
  /** Serialised in member order, so list keys come first. */
  body?: object;
}

export type Operation = CliCommand | RestconfWrite;

export interface WriteResult {
  /** The number of leading operations that the switch accepted. */
  appliedCount: number;
  /** Why the operation at index `appliedCount` was refused or not sent; null when all were accepted. */
  failure: SwitchError | null;
}
