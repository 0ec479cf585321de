import type { IosxeRelease } from './release';

/** The read-only part of the RESTCONF client that configuration areas use. */
export interface IosxeConfigReader {
  /** Read once per connection. */
  getRelease(): Promise<IosxeRelease>;
  /**
   * GETs a path that starts with `/restconf/data/` and returns the value of the reply's single member.
   * Returns null for 204 and 404, which both mean "not configured".
   */
  readNode(path: string): Promise<unknown>;
}
