import { isConnectionError, SwitchError } from './switchError';

/** One part of a combined read. A refused or malformed part degrades its own card only. */
export type ReadResult<Data> = { data: Data; error: null } | { data: null; error: SwitchError };

/** Captures a failure of one resource. Connection errors propagate, because they fail every part. */
export async function captureReadResult<Data>(
  readData: () => Data | Promise<Data>,
): Promise<ReadResult<Data>> {
  try {
    return { data: await readData(), error: null };
  } catch (error) {
    if (isConnectionError(error) || !(error instanceof SwitchError)) throw error;
    return { data: null, error };
  }
}
