import { isConnectionError, SwitchError } from '../model/switchError';

/** Resolves with null when the switch refuses the read or takes too long over it. A lost connection rejects. */
export async function readOptional<Data>(pendingRead: Promise<Data>): Promise<Data | null> {
  try {
    return await pendingRead;
  } catch (error) {
    if (error instanceof SwitchError && (error.kind === 'timeout' || !isConnectionError(error))) return null;
    throw error;
  }
}
