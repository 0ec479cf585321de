import type { ReadResult } from '../../model/readResult';
import type { ConfigNode } from './configTree';

/** The read-only part of the NX-API client that configuration areas use. Each call is one request. */
export interface NxosConfigReader {
  /** The top-level lines of `show running-config`, secrets included. */
  readRunningConfig(): Promise<ConfigNode[]>;
  /** The `cli_show` body of each command; `{}` for empty output. Rejects if any command fails. */
  readStructured(commands: string[]): Promise<unknown[]>;
  /** As readStructured, but a failed command, such as one of a disabled feature, fails only its own entry. */
  readStructuredResults(commands: string[]): Promise<ReadResult<unknown>[]>;
  /** The `cli_show_ascii` text of each command. Rejects if any command fails. */
  readText(commands: string[]): Promise<string[]>;
}
